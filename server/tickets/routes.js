import { z } from "zod";
import { newReplySchema, newTicketSchema, ticketNewsSchema } from "../../core/api/ticketSchema.js";
import { startRepeatingJob } from "../../core/utils/repeatingJob.js";
import { HttpError } from "../http/errors.js";
import { clientAddress } from "../http/rateLimits.js";
import { deletableTicket, findByName, ownTicket } from "./access.js";
import { attachmentRoutes } from "./attachmentRoutes.js";
import { createAttachments } from "./attachments.js";
import { createEraser } from "./erasing.js";
import { resendMail } from "./mail/mailQueue.js";
import { startMailService } from "./mail/mailService.js";
import { spendQuota } from "./quotas.js";
import { addMessage, createTicket, listUserTickets, setStatus, wasDeleted } from "./tickets.js";
import { describeTicket } from "./ticketView.js";
import { isSameSecret } from "./tokens.js";

const TEXT_BODY_BYTES = 256 * 1024;
const RESENDS_PER_HOUR = 10;
const EXPIRE_EVERY_MS = 3_600_000;

/** The account to file a new ticket under. One that waited must not go under the next to sign in. */
const writerOf = ({ user, body: { accountId = user?.id } }) => {
  if (!accountId) return null;
  if (accountId === user?.id) return user;
  throw user
    ? new HttpError(403, "other_account", "This ticket was written under another account.")
    : new HttpError(401, "signed_out", "Sign in to send this ticket.");
};

export const ticketsRoutes = async (app) => {
  const { db, log, mailer, settings } = app;
  const limits = settings.tickets;
  const attachments = createAttachments(app);
  const mail = await startMailService({ db, mailer, attachments, settings, log });
  app.addHook("onClose", mail.stop);

  const { eraseExtras, eraseForGood, eraseExpired } = createEraser(app, attachments);
  app.onEraseUserData(({ userId, deletingAccount }) =>
    (deletingAccount ? eraseForGood : eraseExtras)((eb) => eb("userId", "=", userId)),
  );
  const expiry = startRepeatingJob({
    job: eraseExpired,
    waitMs: () => Math.min(EXPIRE_EVERY_MS, limits.anonymousKeptMs),
    onError: (error) => log.error(error),
  });
  app.addHook("onClose", expiry.stop);

  /** A handler that changes the sender's own ticket, and answers with the ticket as it then is. */
  const changing = (change) => async (request) => {
    await change(await ownTicket(db, request), request);
    mail.sendSoon();
    return describeTicket(app, await ownTicket(db, request));
  };

  app.post("/tickets", {
    schema: { summary: "Send a ticket", body: newTicketSchema },
    bodyLimit: TEXT_BODY_BYTES,
    handler: async (request, reply) => {
      const writer = writerOf(request);
      const email = request.body.email ?? writer?.email;
      if (!email) {
        const message = "Give an email address for the answer, or sign in.";
        throw new HttpError(400, "invalid", message, { field: "email" });
      }
      const { reference, secret } = await createTicket(db, limits, {
        ...request.body,
        email,
        userId: writer?.id,
        client: clientAddress(request),
      });
      mail.sendSoon();
      const delivery = mailer.isSetUp ? "queued" : "notEmailed";
      return reply.code(201).send({ reference, secret, delivery });
    },
  });

  app.get("/tickets", {
    onRequest: app.requireUser,
    schema: { summary: "Your tickets, with their secrets" },
    handler: ({ user }) => listUserTickets(db, user.id),
  });

  app.post("/tickets/news", {
    schema: { summary: "Those of some tickets that have changed or gone", body: ticketNewsSchema },
    bodyLimit: TEXT_BODY_BYTES,
    handler: async ({ body }) => {
      const news = [];
      for (const { id, reference, secret, known } of body) {
        const ticket = await findByName(db, "reference", reference);
        const view =
          ticket && isSameSecret(secret, ticket.secret) && (await describeTicket(app, ticket));
        if (!view) news.push({ reference, gone: true, deleted: id && (await wasDeleted(db, id)) });
        else if (view.version !== known) news.push(view);
      }
      return news;
    },
  });

  app.get("/tickets/:reference", {
    schema: {
      summary: "A ticket and its conversation",
      querystring: z.object({ known: z.string().optional() }),
    },
    handler: async (request, reply) => {
      const view = await describeTicket(app, await ownTicket(db, request));
      reply.header("cache-control", "no-store");
      return view.version === request.query.known ? reply.code(204).send() : view;
    },
  });

  app.post("/tickets/:reference/messages", {
    schema: { summary: "Reply to a ticket", body: newReplySchema },
    bodyLimit: TEXT_BODY_BYTES,
    handler: changing((ticket, { body }) =>
      addMessage(db, ticket, { ...body, author: "user" }, limits),
    ),
  });

  app.post("/tickets/:reference/close", {
    schema: { summary: "Close a ticket" },
    handler: changing(({ reference }) => setStatus(db, reference, "closed")),
  });

  app.post("/tickets/:reference/resend", {
    schema: { summary: "Queue a ticket's undelivered mail again" },
    handler: changing(({ reference }) =>
      db.transaction().execute(async (trx) => {
        await spendQuota(trx, `resends:${reference}`, RESENDS_PER_HOUR, "resends of this ticket");
        await resendMail(trx, reference);
      }),
    ),
  });

  app.delete("/tickets/:reference", {
    schema: { summary: "Delete a ticket, named by its reference or its id" },
    handler: async (request, reply) => {
      const { id } = await deletableTicket(db, request);
      await eraseForGood((eb) => eb("id", "=", id));
      return reply.code(204).send();
    },
  });

  attachmentRoutes(app, attachments);
};
