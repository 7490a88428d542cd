import { z } from "zod";
import { LOGS_PER_PAGE, MAX_ARCHIVE_BYTES, logSummarySchema } from "../../core/api/logSummary.js";
import { notFound } from "../http/errors.js";
import { uploadPath } from "../media/mediaFiles.js";
import {
  chunkRoute,
  contentSchema,
  idParams,
  idSchema,
  progressSchema,
  transferRate,
} from "../media/routes.js";
import { sendFileRange } from "../media/sendFileRange.js";
import {
  deleteUploads,
  findUpload,
  openUpload,
  progressOf,
  receiveChunk,
} from "../media/uploads.js";
import { changeTeam } from "../teams/queries.js";
import { MAX_PLAIN_BYTES, packPlainSession, plainSessionSchema } from "./plainSession.js";
import {
  deleteLogs,
  findOwnLog,
  findReadableLog,
  listOwnLogs,
  listTeamLogs,
  saveLog,
  setLogTeam,
} from "./queries.js";

const pageQuery = z.object({ skip: z.coerce.number().int().min(0).max(1e6).default(0) });

const found = (log) => {
  if (!log) throw notFound("The log");
  return log;
};

const logItem = (ownerId, sessionId) => ({ ownerId, kind: "log", itemId: sessionId });

export const sessionsRoutes = async (app) => {
  const { db } = app;
  const onRequest = app.requireUser;
  const ownLog = async ({ user, params }) => found(await findOwnLog(db, user.id, params.id));
  const readableLog = async ({ user, params }) =>
    found(await findReadableLog(db, user.id, params.id));

  app.onEraseUserData(({ userId }) => deleteLogs(db, { ownerId: userId }));

  app.post("/sessions", {
    onRequest,
    bodyLimit: MAX_PLAIN_BYTES,
    schema: {
      summary: "Upload a session's laps and samples as JSON, or begin or resume its archive",
      body: z.union([
        plainSessionSchema,
        contentSchema(MAX_ARCHIVE_BYTES).extend({ id: idSchema, summary: logSummarySchema }),
      ]),
      response: { 200: progressSchema },
    },
    handler: async ({ user, body }) => {
      const described = body.samples ? await packPlainSession(body) : body;
      const { id: sessionId, summary, bytes, ...content } = described;
      const item = logItem(user.id, sessionId);
      const upload = await openUpload(app, item, { ...content, sessionId });
      await saveLog(db, { ownerId: user.id, sessionId, summary });
      if (!bytes || upload.completedAt) return progressOf(upload);
      const offset = upload.receivedBytes;
      return progressOf(await receiveChunk(app, item, { offset, bytes: bytes.subarray(offset) }));
    },
  });

  app.put("/sessions/:id/log", chunkRoute(app, "log"));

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
      await deleteUploads(app, (eb) => eb.and(session));
      await deleteLogs(db, session);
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

  app.get("/shared/:id/log", {
    onRequest,
    config: transferRate(app),
    schema: { summary: "Download its laps and samples, or a range of them", params: idParams },
    handler: async (request, reply) => {
      const { ownerId, sessionId } = await readableLog(request);
      const upload = found(await findUpload(db, logItem(ownerId, sessionId)));
      return sendFileRange(request, reply, uploadPath(app.settings, upload));
    },
  });
};
