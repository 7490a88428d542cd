import { z } from "zod";
import { ATTACHMENT_KINDS, SECRET_HEADER, TICKET_LIMITS } from "../../core/api/tickets.js";
import { newReplySchema, newTicketSchema } from "../../core/api/ticketSchema.js";
import { HttpError, notFound } from "../http/errors.js";
import { removeFromMaildir } from "../mail/maildir.js";
import { createMailer } from "../mail/mailer.js";
import { deleteUserAttachments, receiveChunk } from "./attachments.js";
import { requeueMail } from "./mail/mailQueue.js";
import { startMailService } from "./mail/mailService.js";
import { spendQuota } from "./quotas.js";
import {
  addMessage,
  createTicket,
  deleteTickets,
  describeTicket,
  findTicket,
  listUserTickets,
  setStatus,
} from "./tickets.js";
import { isSameSecret } from "./tokens.js";

const TEXT_BODY_BYTES = 256 * 1024;
const RESENDS_PER_HOUR = 10;
const REFERENCE = /^[A-Z0-9-]+$/;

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

export const ticketsRoutes = async (app) => {
  const { db, log } = app;
  const settings = app.settings.tickets;
  const mailer = createMailer(app.settings.mail, log);
  const mail = await startMailService({ db, mailer, settings, log });
  app.addHook("onClose", mail.stop);

  const erase = async (column, value) =>
    removeFromMaildir(settings.maildir, await deleteTickets(db, column, value));
  app.onEraseUserData(async ({ userId, deletingAccount }) => {
    if (deletingAccount) await erase("userId", userId);
    else await removeFromMaildir(settings.maildir, await deleteUserAttachments(db, userId));
  });

  // Someone else's ticket and a missing one get the same answer.
  const ownTicket = async ({ params: { reference }, headers, user }) => {
    const ticket = REFERENCE.test(reference) && (await findTicket(db, "reference", reference));
    const isOwn =
      ticket &&
      ((user && user.id === ticket.userId) || isSameSecret(headers[SECRET_HEADER], ticket.secret));
    if (!isOwn) throw notFound("That ticket");
    return ticket;
  };

  /** A handler that changes the sender's own ticket, and answers with the ticket as it then is. */
  const changing = (change) => async (request) => {
    await change(await ownTicket(request), request);
    mail.sendSoon();
    return describeTicket(db, await ownTicket(request));
  };

  app.post(
    "/tickets",
    { schema: { summary: "Send a ticket", body: newTicketSchema }, bodyLimit: TEXT_BODY_BYTES },
    async ({ body, user, ip }, reply) => {
      const email = body.email ?? user?.email;
      if (!email) {
        const message = "Give an email address for the answer, or sign in.";
        throw new HttpError(400, "invalid", message, { field: "email" });
      }
      const { reference, secret } = await createTicket(db, settings, {
        ...body,
        email,
        userId: user?.id,
        client: ip,
      });
      mail.sendSoon();
      return reply
        .code(201)
        .send({ reference, secret, ...(!settings.smtpUrl && { delivery: "notEmailed" }) });
    },
  );

  app.get(
    "/tickets",
    { onRequest: app.requireUser, schema: { summary: "Your tickets, with their secrets" } },
    ({ user }) => listUserTickets(db, user.id),
  );

  app.get(
    "/tickets/:reference",
    {
      schema: {
        summary: "A ticket and its conversation",
        querystring: z.object({ known: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const view = await describeTicket(db, await ownTicket(request));
      reply.header("cache-control", "no-store");
      return view.version === request.query.known ? reply.code(204).send() : view;
    },
  );

  app.post(
    "/tickets/:reference/messages",
    { schema: { summary: "Reply to a ticket", body: newReplySchema }, bodyLimit: TEXT_BODY_BYTES },
    changing((ticket, { body }) => addMessage(db, ticket, { ...body, author: "user" })),
  );

  app.post(
    "/tickets/:reference/close",
    { schema: { summary: "Close a ticket" } },
    changing(({ reference }) => setStatus(db, reference, "closed")),
  );

  app.post(
    "/tickets/:reference/resend",
    { schema: { summary: "Queue a ticket's undelivered mail again" } },
    changing(({ reference }) =>
      db.transaction().execute(async (trx) => {
        await spendQuota(trx, `resends:${reference}`, RESENDS_PER_HOUR, "resends of this ticket");
        await requeueMail(trx, reference);
      }),
    ),
  );

  app.delete(
    "/tickets/:reference",
    { schema: { summary: "Delete a ticket" } },
    async (request, reply) => {
      await erase("reference", (await ownTicket(request)).reference);
      return reply.code(204).send();
    },
  );

  app.put(
    "/tickets/:reference/attachments/:kind",
    { schema: attachmentSchema, bodyLimit: TICKET_LIMITS.chunkBytes },
    async (request) => {
      const { reference } = await ownTicket(request);
      const { body: bytes, params, query } = request;
      if (!Buffer.isBuffer(bytes) || bytes.length === 0) {
        throw new HttpError(400, "invalid", "Send the chunk's bytes as application/octet-stream.");
      }
      const received = await receiveChunk(db, reference, { ...query, kind: params.kind, bytes });
      mail.sendSoon();
      return { received };
    },
  );
};
