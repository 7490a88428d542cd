import { z } from "zod";
import { progressOf } from "./uploads.js";

const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
// A transfer is many small requests, so it has more of them than other routes.
const TRANSFER_RATE_FACTOR = 10;

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Use up to 64 letters, digits or dashes.");
export const idParams = z.object({ id: idSchema });

const hexDigest = z.string().regex(/^[0-9a-f]{64}$/, "Give 64 lower-case hex digits.");

/** Names the file that a chunk or a range belongs to, in case another has taken its place. */
export const checksumStart = z.string().max(64).optional();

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

export const ownItem = ({ user, params }) => ({ ownerId: user.id, itemId: params.id });

/** The route that takes the next chunk for an upload store: by default, of the caller's `:id`. */
export const chunkRoute = (
  app,
  store,
  { params = idParams, onRequest = app.requireUser, itemOf = ownItem } = {},
) => ({
  onRequest,
  bodyLimit: MAX_CHUNK_BYTES,
  config: transferRate(app),
  schema: {
    summary: `Add a chunk to the ${store.kind}`,
    consumes: ["application/octet-stream"],
    params,
    querystring: z.object({
      offset: z.coerce.number().int().min(0),
      sha256: hexDigest.optional(),
      of: checksumStart,
    }),
    body: z.any().refine((body) => body instanceof Buffer && body.length > 0, "Send raw bytes."),
    response: { 200: progressSchema },
  },
  handler: async (request) => {
    const { offset, sha256: digest, of } = request.query;
    const chunk = { offset, digest, of, bytes: request.body };
    return progressOf(await store.receive(await itemOf(request), chunk));
  },
});
