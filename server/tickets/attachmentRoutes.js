import { z } from "zod";
import { ATTACHMENT_KINDS, TICKET_LIMITS } from "../../core/api/tickets.js";
import { HttpError } from "../http/errors.js";
import { ownTicket } from "./access.js";
import { receiveChunk } from "./attachments.js";

const attachmentSchema = {
  summary: "Upload the next chunk of a ticket's file",
  params: z.object({ reference: z.string(), kind: z.enum(ATTACHMENT_KINDS) }),
  querystring: z.object({
    offset: z.coerce.number().int().min(0),
    size: z.coerce
      .number()
      .int()
      .positive()
      .max(
        TICKET_LIMITS.attachmentBytes,
        `A file may be ${TICKET_LIMITS.attachmentBytes / 1e6} MB at most.`,
      ),
  }),
};

export const attachmentRoutes = (app) => {
  const { db } = app;
  app.put(
    "/tickets/:reference/attachments/:kind",
    { schema: attachmentSchema, bodyLimit: TICKET_LIMITS.chunkBytes },
    async (request) => {
      const { reference } = await ownTicket(db, request);
      const { body: bytes, params, query } = request;
      if (!Buffer.isBuffer(bytes) || bytes.length === 0) {
        throw new HttpError(400, "invalid", "Send the chunk's bytes as application/octet-stream.");
      }
      const received = await receiveChunk(db, reference, { ...query, kind: params.kind, bytes });
      return { received };
    },
  );
};
