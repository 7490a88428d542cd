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
import { sendFileRange } from "../media/sendFileRange.js";
import { deleteUploads, openUpload, progressOf } from "../media/uploads.js";
import { findClipFile, listClips } from "./queries.js";

const MAX_CLIP_BYTES = 16e9;

export const clipsRoutes = async (app) => {
  const onRequest = app.requireUser;

  app.get("/clips", {
    onRequest,
    schema: { summary: "Your archived clips" },
    handler: ({ user }) => listClips(app.db, user.id),
  });

  app.post("/clips/:id", {
    onRequest,
    schema: {
      summary: "Begin a clip's upload, or learn where it stands",
      params: idParams,
      body: contentSchema(MAX_CLIP_BYTES).extend({
        sessionId: idSchema.optional(),
      }),
      response: { 200: progressSchema },
    },
    handler: async (request) =>
      progressOf(await openUpload(app, ownItem("clip", request), request.body)),
  });

  app.put("/clips/:id", chunkRoute(app, "clip"));

  app.get("/clips/:id", {
    onRequest,
    config: transferRate(app),
    schema: { summary: "Download your clip, or a range of it", params: idParams },
    handler: async (request, reply) => {
      const path = await findClipFile(app, { userId: request.user.id, clipId: request.params.id });
      if (!path) throw notFound("The clip");
      return sendFileRange(request, reply, path);
    },
  });

  app.delete("/clips/:id", {
    onRequest,
    schema: { summary: "Delete your clip, whole or partial", params: idParams },
    handler: async (request, reply) => {
      await deleteUploads(app, (eb) => eb.and(ownItem("clip", request)));
      return reply.code(204).send();
    },
  });
};
