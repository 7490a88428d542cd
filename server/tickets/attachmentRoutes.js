import { z } from "zod";
import { ATTACHMENT_KINDS, TICKET_LIMITS } from "../../core/api/tickets.js";
import { chunkRoute, contentSchema, progressSchema } from "../media/routes.js";
import { progressOf } from "../media/uploads.js";
import { ownTicket } from "./access.js";

const { attachmentBytes } = TICKET_LIMITS;

const params = z.object({ reference: z.string(), kind: z.enum(ATTACHMENT_KINDS) });

const size = z.coerce
  .number()
  .int()
  .positive()
  .max(attachmentBytes, `A file may be ${attachmentBytes / 1e6} MB at most.`);

export const attachmentRoutes = (app, attachments) => {
  // Found before the body is read, so that a stranger's chunk costs nothing.
  app.decorateRequest("ticket", null);
  const onRequest = async (request) => {
    request.ticket = await ownTicket(app.db, request);
  };
  const itemOf = (request) => attachments.itemOf(request.ticket, request.params.kind);
  const open = (request, content) => attachments.open(request.ticket, request.params.kind, content);
  const chunks = chunkRoute(app, attachments.store, { params, onRequest, itemOf });

  app.post("/tickets/:reference/files/:kind", {
    onRequest,
    schema: {
      summary: "Begin or resume a ticket's file",
      params,
      body: contentSchema(attachmentBytes),
      response: { 200: progressSchema },
    },
    handler: async (request) => progressOf(await open(request, request.body)),
  });

  app.put("/tickets/:reference/files/:kind", chunks);

  app.put("/tickets/:reference/attachments/:kind", {
    ...chunks,
    schema: {
      ...chunks.schema,
      summary: "Begin a ticket's file and add a chunk in one call, with no checksum",
      querystring: chunks.schema.querystring.pick({ offset: true }).extend({ size }),
      response: { 200: z.object({ received: z.int() }) },
    },
    handler: async (request) => {
      const { query, body: bytes } = request;
      const held = await open(request, { sizeBytes: query.size, checksum: null });
      const upload =
        held.receivedBytes === query.offset
          ? await attachments.store.receive(itemOf(request), { offset: query.offset, bytes })
          : held;
      return { received: upload.receivedBytes };
    },
  });
};
