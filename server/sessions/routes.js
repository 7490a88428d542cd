import { z } from "zod";
import { LOGS_PER_PAGE, MAX_ARCHIVE_BYTES, logSummarySchema } from "../../core/api/logSummary.js";
import { baseSchema, downloadQuery, partsSchema } from "../backup/itemFiles.js";
import { changeItems, deleteItems } from "../backup/items.js";
import { notFound } from "../http/errors.js";
import {
  chunkRoute,
  contentSchema,
  idParams,
  idSchema,
  ownItem,
  progressSchema,
  transferRate,
} from "../media/routes.js";
import { deleteUploads, progressOf } from "../media/uploads.js";
import { changeTeam } from "../teams/queries.js";
import { createLogFiles } from "./logFiles.js";
import { MAX_PLAIN_BYTES, packPlainSession, plainSessionSchema } from "./plainSession.js";
import {
  deleteLogs,
  findOwnLog,
  findReadableLog,
  listOwnLogs,
  listTeamLogs,
  setLogTeam,
} from "./queries.js";

const pageQuery = z.object({ skip: z.coerce.number().int().min(0).max(1e6).default(0) });

const found = (log) => {
  if (!log) throw notFound("The log");
  return log;
};

const archiveSchema = contentSchema(MAX_ARCHIVE_BYTES).extend({
  id: idSchema,
  summary: logSummarySchema,
  base: baseSchema.optional(),
  privateParts: partsSchema.optional(),
});

export const sessionsRoutes = async (app) => {
  const { db, settings } = app;
  const logs = createLogFiles(app);
  const onRequest = app.requireUser;
  const ownLog = async ({ user, params }) => found(await findOwnLog(db, user.id, params.id));
  const readableLog = async ({ user, params }) =>
    found(await findReadableLog(db, user.id, params.id));

  const deleteSession = async (trx, session) => {
    await deleteUploads({ db: trx, settings }, (eb) => eb.and(session));
    await deleteLogs(trx, session);
    await deleteItems(trx, session);
  };

  const downloadRoute = (summary, itemOf) => ({
    onRequest,
    config: transferRate(app),
    schema: { summary, params: idParams, querystring: downloadQuery },
    handler: async (request, reply) => logs.send(await itemOf(request), request, reply),
  });

  app.post("/sessions", {
    onRequest,
    bodyLimit: MAX_PLAIN_BYTES,
    config: transferRate(app),
    schema: {
      summary: "Upload a session's laps and samples as JSON, or begin or resume its archive",
      body: z.union([plainSessionSchema, archiveSchema]),
      response: { 200: progressSchema },
    },
    handler: async ({ user, body }) => {
      const { id: sessionId, sizeBytes, checksum, ...details } = body;
      const item = { ownerId: user.id, itemId: sessionId };
      if (!body.samples) {
        return progressOf(await logs.open(item, { sessionId, sizeBytes, checksum, details }));
      }
      const { summary, bytes } = packPlainSession(body);
      return progressOf(await logs.put(item, bytes, { sessionId, details: { summary } }));
    },
  });

  app.put("/sessions/:id/log", chunkRoute(app, logs));

  app.get("/sessions/:id/log", downloadRoute("Download your log, or a range of it", ownItem));

  app.get("/sessions", {
    onRequest,
    schema: {
      summary: `Your logs, newest first, ${LOGS_PER_PAGE} at a time`,
      querystring: pageQuery,
    },
    handler: ({ user, query }) => listOwnLogs(db, user.id, query),
  });

  app.get("/sessions/:id", {
    onRequest,
    schema: { summary: "Your log of one session", params: idParams },
    handler: ownLog,
  });

  app.patch("/sessions/:id", {
    onRequest,
    schema: {
      summary: "Share your log with a team of yours, or with null make it private",
      params: idParams,
      body: z.object({ teamId: idSchema.nullable() }),
    },
    handler: async (request) => {
      const { id } = await ownLog(request);
      const { teamId } = request.body;
      if (teamId === null) await setLogTeam(db, id, null);
      else await changeTeam(db, teamId, request.user.id, (trx) => setLogTeam(trx, id, teamId));
      return ownLog(request);
    },
  });

  app.delete("/sessions/:id", {
    onRequest,
    schema: { summary: "Delete your log and clips of one session", params: idParams },
    handler: async ({ user, params }, reply) => {
      const session = { ownerId: user.id, sessionId: params.id };
      await changeItems(db, user.id, (trx) => deleteSession(trx, session));
      return reply.code(204).send();
    },
  });

  app.delete("/sessions/:id/unfinished", {
    onRequest,
    schema: {
      summary: "Give up a session's uploads. A whole log stays, and with it its whole clips",
      params: idParams,
    },
    handler: async ({ user, params }, reply) => {
      const session = { ownerId: user.id, sessionId: params.id };
      await changeItems(db, user.id, async (trx) => {
        // A log whose file is missing counts too: a disk or a phone may yet bring it back.
        if (!(await logs.findWhole({ ownerId: user.id, itemId: params.id }, trx)))
          return deleteSession(trx, session);
        const unfinished = (eb) => eb.and(session).and("completedAt", "is", null);
        await deleteUploads({ db: trx, settings }, unfinished);
      });
      return reply.code(204).send();
    },
  });

  app.get("/shared", {
    onRequest,
    schema: {
      summary: `Logs shared with your teams, newest first, ${LOGS_PER_PAGE} at a time`,
      querystring: pageQuery.extend({ teamId: idSchema.optional() }),
    },
    handler: ({ user, query }) => listTeamLogs(db, user.id, query),
  });

  app.get("/shared/:id", {
    onRequest,
    schema: { summary: "A log that is yours or shared with you", params: idParams },
    handler: readableLog,
  });

  app.get(
    "/shared/:id/log",
    downloadRoute("Download its laps and samples, or a range of them", async (request) => {
      const { ownerId, sessionId } = await readableLog(request);
      return { ownerId, itemId: sessionId };
    }),
  );
};
