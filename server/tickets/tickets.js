import { randomUUID } from "node:crypto";
import { ticketFingerprint } from "../../core/api/ticketFingerprint.js";
import { HttpError, notFound } from "../http/errors.js";
import { queueMail } from "./mail/mailQueue.js";
import { addressKey, spendQuota, spendTextSpace } from "./quotas.js";
import { newReference, newToken } from "./tokens.js";

const REPLIES_PER_HOUR = 30;
const MAX_MESSAGES = 200;

export const findTicket = (db, column, value) =>
  db.selectFrom("tickets").selectAll().where(column, "=", value).executeTakeFirst();

export const wasDeleted = async (db, id) =>
  Boolean(
    await db.selectFrom("deletedTickets").select("id").where("id", "=", id).executeTakeFirst(),
  );

export const listMessages = (db, reference) =>
  db
    .selectFrom("ticketMessages")
    .select(["id", "author", "body", "createdAt"])
    .where("reference", "=", reference)
    .orderBy("position")
    .execute();

export const setStatus = (db, reference, status) =>
  db.updateTable("tickets").set({ status }).where("reference", "=", reference).execute();

/** Puts off a ticket's expiry. The write also locks its row, so instances change it in turn. */
export const touchTicket = (trx, reference) =>
  trx
    .updateTable("tickets")
    .set({ activeAt: Date.now() })
    .where("reference", "=", reference)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound("That ticket"));

/** Stores a ticket and its mail in one transaction. The same ticket again changes nothing. */
export const createTicket = (db, limits, { id = randomUUID(), userId, client, ...input }) =>
  db.transaction().execute(async (trx) => {
    if (await wasDeleted(trx, id))
      throw new HttpError(410, "deleted", "This ticket was deleted. Send a new one.");
    const { subject, body, email } = input;
    const fingerprint = ticketFingerprint(input);
    const ticket = await trx
      .insertInto("tickets")
      .values({
        id,
        fingerprint,
        reference: newReference(),
        secret: newToken(),
        supportToken: newToken(),
        userToken: newToken(),
        userId,
        email,
        subject,
        topic: input.topic ?? "other",
        diagnostics: input.diagnostics,
        promisedFiles: JSON.stringify(input.attachments ?? []),
        status: "open",
        createdAt: Date.now(),
        activeAt: Date.now(),
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returningAll()
      .executeTakeFirst();

    if (!ticket) {
      // The answer holds the secret, so knowing an id is not enough to get it.
      const stored = await findTicket(trx, "id", id);
      if (stored.fingerprint === fingerprint) return stored;
      throw new HttpError(
        409,
        "id_taken",
        "Another ticket has this id. Send this one with a new id.",
      );
    }

    const { reference, createdAt } = ticket;
    await spendQuota(trx, addressKey(email), limits.perAddress, "tickets from this address");
    await spendQuota(trx, `client:${client}`, limits.perClient, "tickets from this connection");
    await spendTextSpace(trx, limits, ticket, body + (input.diagnostics ?? ""));
    await trx
      .insertInto("ticketMessages")
      .values({ reference, id, position: 0, author: "user", body, createdAt })
      .execute();
    await queueMail(trx, { reference, audience: "support", kind: "ticket", about: id });
    await queueMail(trx, { reference, audience: "user", kind: "receipt" });
    return ticket;
  });

/** Adds to the conversation and mails the other side, once for each message id. */
export const addMessage = (db, ticket, { id = randomUUID(), author, body }, limits) =>
  db.transaction().execute(async (trx) => {
    const { reference } = ticket;
    await touchTicket(trx, reference);
    const earlier = await trx
      .selectFrom("ticketMessages")
      .select("id")
      .where("reference", "=", reference)
      .execute();
    if (earlier.some((message) => message.id === id)) return;

    const isAnswer = author === "support";
    if (!isAnswer) {
      if (earlier.length >= MAX_MESSAGES) {
        throw new HttpError(
          409,
          "ticket_full",
          `A ticket holds ${MAX_MESSAGES} messages at most. Start a new one.`,
        );
      }
      await spendQuota(trx, `replies:${reference}`, REPLIES_PER_HOUR, "replies to this ticket");
      await spendTextSpace(trx, limits, ticket, body);
    }
    await trx
      .insertInto("ticketMessages")
      .values({ reference, id, position: earlier.length, author, body, createdAt: Date.now() })
      .execute();
    await setStatus(trx, reference, isAnswer ? "answered" : "open");
    const audience = isAnswer ? "user" : "support";
    await queueMail(trx, { reference, audience, kind: isAnswer ? "answer" : "reply", about: id });
  });

export const listUserTickets = (db, userId) =>
  db
    .selectFrom("tickets")
    .select(["id", "reference", "secret", "subject", "topic", "createdAt"])
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .execute();
