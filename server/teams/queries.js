import { randomUUID } from "node:crypto";
import { MAX_TEAM_MEMBERS } from "../../core/api/accountRules.js";
import { lockUser } from "../accounts/queries.js";
import { HttpError, notFound } from "../http/errors.js";

const MAX_OWNED_TEAMS = 50;

const roleOf = (team, userId) => (team.ownerId === userId ? "owner" : "member");

const teamsOf = (db, userId) =>
  db
    .selectFrom("teams")
    .innerJoin("teamMembers", "teamMembers.teamId", "teams.id")
    .select(["teams.id", "name", "ownerId"])
    .where("userId", "=", userId);

export const listTeams = async (db, userId) => {
  const teams = await teamsOf(db, userId)
    .select((eb) =>
      eb
        .selectFrom("teamMembers as others")
        .select(eb.fn.countAll().as("count"))
        .whereRef("others.teamId", "=", "teams.id")
        .as("memberCount"),
    )
    .orderBy("joinedAt")
    .execute();
  return teams.map((team) => ({ ...team, role: roleOf(team, userId) }));
};

/** To anyone but a member, a team does not exist. */
export const getOwnTeam = async (db, teamId, userId) => {
  const team = await teamsOf(db, userId).where("teams.id", "=", teamId).executeTakeFirst();
  if (!team) throw notFound("The team");
  return { ...team, role: roleOf(team, userId) };
};

export const listMembers = async (db, team) => {
  const members = await db
    .selectFrom("teamMembers")
    .innerJoin("users", "users.id", "teamMembers.userId")
    .select(["userId", "handle"])
    .where("teamId", "=", team.id)
    .orderBy("joinedAt")
    .orderBy("handleKey")
    .execute();
  return members.map((member) => ({ ...member, role: roleOf(team, member.userId) }));
};

/** Runs `work(trx, team)` while every other change to the team waits, on any instance. */
export const changeTeam = (db, teamId, userId, work) =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable("teams")
      .set((row) => ({ name: row.ref("name") }))
      .where("id", "=", teamId)
      .execute();
    return work(trx, await getOwnTeam(trx, teamId, userId));
  });

export const addMember = async (trx, team, userId) => {
  const members = await listMembers(trx, team);
  if (members.some((member) => member.userId === userId)) return;
  if (members.length >= MAX_TEAM_MEMBERS) {
    const message = `A team has at most ${MAX_TEAM_MEMBERS} members. Remove one first.`;
    throw new HttpError(409, "team_full", message);
  }
  await trx
    .insertInto("teamMembers")
    .values({ teamId: team.id, userId, joinedAt: Date.now() })
    .execute();
};

export const createTeam = (db, ownerId, name) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, ownerId);
    const owned = await teamsOf(trx, ownerId).where("ownerId", "=", ownerId).execute();
    if (owned.length >= MAX_OWNED_TEAMS) {
      throw new HttpError(409, "too_many_teams", `You can own at most ${MAX_OWNED_TEAMS} teams.`);
    }
    const team = { id: randomUUID(), name, ownerId };
    await trx.insertInto("teams").values(team).execute();
    await addMember(trx, team, ownerId);
    return { ...team, role: "owner" };
  });

/** The member's logs become private again. An owner's team passes to its longest member, or ends. */
export const removeMember = async (trx, team, userId) => {
  const teamId = team.id;
  await trx
    .deleteFrom("teamMembers")
    .where((eb) => eb.and({ teamId, userId }))
    .execute();
  await trx
    .updateTable("sharedLogs")
    .set({ teamId: null })
    .where((eb) => eb.and({ teamId, ownerId: userId }))
    .execute();
  if (userId !== team.ownerId) return;

  const [heir] = await listMembers(trx, team);
  const change = heir
    ? trx.updateTable("teams").set({ ownerId: heir.userId })
    : trx.deleteFrom("teams");
  await change.where("id", "=", teamId).execute();
};

export const leaveTeam = (db, teamId, userId) =>
  changeTeam(db, teamId, userId, (trx, team) => removeMember(trx, team, userId));
