import { join } from "node:path";
import { exportRequestSchema } from "../../core/api/exportRequest.js";
import { createClipFiles } from "../clips/queries.js";
import { HttpError, isDiskFull, notFound } from "../http/errors.js";
import { idParams as params, transferRate } from "../media/routes.js";
import { sendFileRange } from "../media/sendFileRange.js";
import { canRender } from "./ffmpeg.js";
import { createRenderQueue } from "./renderQueue.js";
import { RESULT_NAME } from "./renderVideo.js";

const MAX_EXPORTS_PER_USER = 3;
const MAX_QUEUED = 20;

const describe = ({ id, state, progress, error, sizeBytes, checksum }) => ({
  id,
  state,
  progress,
  error,
  sizeBytes,
  checksum,
});

export const exportsRoutes = async (app) => {
  const { db } = app;
  const clips = createClipFiles(app);
  const queue = createRenderQueue({
    db,
    log: app.log,
    folder: join(app.settings.mediaDir, "exports"),
    concurrency: app.settings.maxRenders,
  });
  app.addHook("preClose", queue.close);
  app.addHook("onRequest", app.requireUser);
  await queue.sweep();

  const idsOf = (userId) =>
    db.selectFrom("exports").select("id").where("userId", "=", userId).execute();
  app.onEraseUserData(async ({ userId }) => {
    for (const { id } of await idsOf(userId)) await queue.remove(id);
  });

  // Only a yes is remembered, so that installing ffmpeg needs no restart.
  let hasFfmpeg = false;
  const isAvailable = async () => (hasFfmpeg ||= await canRender());

  /** The caller's own export. Asking for it keeps it from being swept away. */
  const findExport = async ({ params, user }) => {
    const isAsked = (eb) => eb.and({ id: params.id, userId: user.id });
    try {
      await db.updateTable("exports").set({ askedAt: Date.now() }).where(isAsked).execute();
    } catch (error) {
      if (!isDiskFull(error)) throw error;
    }
    return db.selectFrom("exports").selectAll().where(isAsked).executeTakeFirst();
  };

  app.get(
    "/exports/support",
    { schema: { summary: "Whether this server can render video" } },
    async () => ({
      available: await isAvailable(),
    }),
  );

  app.put(
    "/exports/:id",
    {
      schema: {
        summary: "Render uploaded clips with an overlay",
        params,
        body: exportRequestSchema,
      },
    },
    async (request, reply) => {
      const known = await findExport(request);
      if (known) return describe(known);
      if (!(await isAvailable())) {
        throw new HttpError(501, "no_ffmpeg", "This server cannot render video: it has no ffmpeg.");
      }

      const userId = request.user.id;
      const parts = [];
      for (const part of request.body.parts) {
        const path = await clips.pathOf({ ownerId: userId, itemId: part.clipId });
        if (!path)
          throw new HttpError(
            409,
            "clip_missing",
            "The clip is not on the server. Upload it again.",
          );
        parts.push({ ...part, path });
      }
      if (queue.length() >= MAX_QUEUED) {
        throw new HttpError(
          409,
          "renders_full",
          "The server has too many videos to render. Try again later.",
        );
      }

      const { id } = request.params;
      const now = Date.now();
      const added = await db
        .insertInto("exports")
        .values({ id, userId, state: "queued", progress: 0, reportedAt: now, askedAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!added) throw new HttpError(409, "id_taken", "Another export has that id.");
      // Counted after the insert, so that requests side by side cannot all slip under the limit.
      if ((await idsOf(userId)).length > MAX_EXPORTS_PER_USER) {
        await queue.remove(id);
        const message = `You have ${MAX_EXPORTS_PER_USER} exports on the server already. Each is removed within an hour.`;
        throw new HttpError(409, "too_many_exports", message);
      }
      queue.add(id, { parts, overlay: request.body.overlay });
      return reply.code(202).send(describe(added));
    },
  );

  app.get(
    "/exports/:id",
    { schema: { summary: "An export's state and progress", params } },
    async (request) => {
      const found = await findExport(request);
      if (!found) throw notFound("That export");
      return describe(found);
    },
  );

  app.get(
    "/exports/:id/video",
    {
      schema: { summary: "The finished video, or a range of it", params },
      config: transferRate(app),
    },
    async (request, reply) => {
      const found = await findExport(request);
      if (found?.state !== "done") throw notFound("That video");
      return sendFileRange(
        request,
        reply,
        join(queue.folderOf(found.id), RESULT_NAME),
        "video/mp4",
      );
    },
  );

  app.delete(
    "/exports/:id",
    { schema: { summary: "Cancel an export, or remove its result", params } },
    async (request, reply) => {
      if (await findExport(request)) await queue.remove(request.params.id);
      return reply.code(204).send();
    },
  );
};
