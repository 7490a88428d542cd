import { CLIP } from "../../core/api/backupParts.js";
import { baseSchema, downloadQuery, partsSchema, titleSchema } from "../backup/itemFiles.js";
import { changeItems, deleteItems } from "../backup/items.js";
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
import { createClipFiles, listClips } from "./queries.js";

const MAX_CLIP_BYTES = 16e9;

export const clipsRoutes = async (app) => {
  const { db, settings } = app;
  const onRequest = app.requireUser;
  const clips = createClipFiles(app);
  const uploadsOf = (request) => (eb) => eb.and({ ...ownItem(request), kind: clips.kind });

  app.get("/clips", {
    onRequest,
    schema: { summary: "Your archived clips" },
    handler: ({ user }) => listClips(db, user.id),
  });

  app.post("/clips/:id", {
    onRequest,
    schema: {
      summary: "Begin a clip's upload, or learn where it stands",
      params: idParams,
      body: contentSchema(MAX_CLIP_BYTES).extend({
        sessionId: idSchema.optional(),
        base: baseSchema.optional(),
        parts: partsSchema.optional(),
        title: titleSchema,
      }),
      response: { 200: progressSchema },
    },
    handler: async (request) => {
      const { base, parts, title, ...content } = request.body;
      const details = { base, parts, title };
      return progressOf(await clips.open(ownItem(request), { ...content, details }));
    },
  });

  app.put("/clips/:id", chunkRoute(app, clips));

  app.get("/clips/:id", {
    onRequest,
    config: transferRate(app),
    schema: {
      summary: "Download your clip, or a range of it",
      params: idParams,
      querystring: downloadQuery,
    },
    handler: (request, reply) => clips.send(ownItem(request), request, reply),
  });

  app.delete("/clips/:id", {
    onRequest,
    schema: { summary: "Delete your clip, whole or partial", params: idParams },
    handler: async (request, reply) => {
      const { ownerId, itemId } = ownItem(request);
      await changeItems(db, ownerId, async (trx) => {
        await deleteUploads({ db: trx, settings }, uploadsOf(request));
        await deleteItems(trx, { ownerId, kind: CLIP, key: itemId });
      });
      return reply.code(204).send();
    },
  });

  app.delete("/clips/:id/unfinished", {
    onRequest,
    schema: { summary: "Give up a clip's upload. A whole copy stays", params: idParams },
    handler: async (request, reply) => {
      await deleteUploads(app, (eb) => uploadsOf(request)(eb).and("completedAt", "is", null));
      return reply.code(204).send();
    },
  });
};
