import { inviteSchema, teamSchema } from "../../core/api/accountRules.js";
import { findUserByHandle } from "../accounts/queries.js";
import { HttpError } from "../http/errors.js";
import { idParams, idSchema } from "../media/routes.js";
import {
  addMember,
  changeTeam,
  createTeam,
  getOwnTeam,
  leaveTeam,
  listMembers,
  listTeams,
  removeMember,
} from "./queries.js";

export const teamsRoutes = async (app) => {
  const { db } = app;
  const onRequest = app.requireUser;

  const asOwner = ({ params, user }, work) =>
    changeTeam(db, params.id, user.id, (trx, team) => {
      if (team.role === "owner") return work(trx, team);
      throw new HttpError(403, "owner_only", "Only the team's owner can do this.");
    });

  const withMembers = async (team) => ({ ...team, members: await listMembers(db, team) });

  app.onEraseUserData(async ({ userId, deletingAccount }) => {
    if (!deletingAccount) return;
    for (const team of await listTeams(db, userId)) await leaveTeam(db, team.id, userId);
  });

  app.get("/teams", {
    onRequest,
    schema: { summary: "Your teams" },
    handler: ({ user }) => listTeams(db, user.id),
  });

  app.post("/teams", {
    onRequest,
    schema: { summary: "Create a team", body: teamSchema },
    handler: async ({ user, body }, reply) =>
      reply.code(201).send(await withMembers(await createTeam(db, user.id, body.name))),
  });

  app.get("/teams/:id", {
    onRequest,
    schema: { summary: "A team and its members", params: idParams },
    handler: async ({ user, params }) => withMembers(await getOwnTeam(db, params.id, user.id)),
  });

  app.post("/teams/:id/invites", {
    onRequest,
    schema: {
      summary: "Add a member by handle (owner only)",
      params: idParams,
      body: inviteSchema,
    },
    handler: async (request, reply) => {
      const member = await asOwner(request, async (trx, team) => {
        const invited = await findUserByHandle(trx, request.body.handle);
        if (!invited) {
          throw new HttpError(404, "no_such_handle", "Nobody has that handle.", {
            field: "handle",
          });
        }
        await addMember(trx, team, invited.id);
        return { teamId: team.id, userId: invited.id, handle: invited.handle };
      });
      app.bus.accessChanged(member.userId);
      return reply.code(201).send(member);
    },
  });

  app.delete("/teams/:id/members/:userId", {
    onRequest,
    schema: {
      summary: "Remove a member (owner only)",
      params: idParams.extend({ userId: idSchema }),
    },
    handler: async (request, reply) => {
      await asOwner(request, (trx, team) => removeMember(trx, team, request.params.userId));
      app.bus.accessChanged(request.params.id);
      return reply.code(204).send();
    },
  });

  app.post("/teams/:id/leave", {
    onRequest,
    schema: { summary: "Leave a team", params: idParams },
    handler: async ({ user, params }, reply) => {
      await leaveTeam(db, params.id, user.id);
      app.bus.accessChanged(params.id);
      return reply.code(204).send();
    },
  });
};
