import { z } from "zod";
import { deleteAbandonedUploads, eraseUploads, progressOf, receiveChunk } from "./uploads.js";

const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
const SWEEP_EVERY_MS = 6 * 3_600_000;
// A transfer is many small requests, so it has more of them than other routes.
const TRANSFER_RATE_FACTOR = 10;

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Use up to 64 letters, digits or dashes.");
export const idParams = z.object({ id: idSchema });

const hexDigest = z.string().regex(/^[0-9a-f]{64}$/, "Give 64 lower-case hex digits.");

export const contentSchema = (maxBytes) =>
  z.object({ sizeBytes: z.int().min(1).max(maxBytes), checksum: hexDigest });

export const progressSchema = z.object({
  offset: z.int(),
  sizeBytes: z.int(),
  complete: z.boolean(),
});

export const transferRate = (app) => ({
  rateLimit: { max: app.settings.requestsPerMinute * TRANSFER_RATE_FACTOR },
});

export const ownItem = (kind, { user, params }) => ({ ownerId: user.id, kind, itemId: params.id });

/** The route that takes the next chunk of an upload of `kind`. */
export const chunkRoute = (app, kind) => ({
  onRequest: app.requireUser,
  bodyLimit: MAX_CHUNK_BYTES,
  config: transferRate(app),
  schema: {
    summary: `Add a chunk to a ${kind}`,
    consumes: ["application/octet-stream"],
    params: idParams,
    querystring: z.object({ offset: z.coerce.number().int().min(0), sha256: hexDigest.optional() }),
    body: z.any().refine((body) => body instanceof Buffer && body.length > 0, "Send raw bytes."),
    response: { 200: progressSchema },
  },
  handler: async (request) => {
    const { offset, sha256: digest } = request.query;
    const chunk = { offset, digest, bytes: request.body };
    return progressOf(await receiveChunk(app, ownItem(kind, request), chunk));
  },
});

export const mediaUpkeep = async (app) => {
  app.onEraseUserData(({ userId }) => eraseUploads(app, userId));

  const sweep = () => deleteAbandonedUploads(app).catch((error) => app.log.error(error));
  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  app.addHook("onClose", async () => clearInterval(timer));
};
