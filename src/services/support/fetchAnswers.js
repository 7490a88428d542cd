import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { atomically } from "../logbook/writes.js";
import { isBeingRemoved } from "./removal.js";
import {
  getTicket,
  listEveryTicket,
  listTickets,
  queueAction,
  updateTicket,
} from "./ticketStore.js";

const isAnswer = ({ author }) => author === "support";
const countAnswers = ({ messages }) => messages.filter(isAnswer).length;

/** The messages that the server once confirmed and lacks now, as after it was put back a day. */
const missingFrom = async (db, id, { messages }) => {
  const row = await db
    .selectFrom("tickets")
    .select("serverView")
    .where("id", "=", id)
    .executeTakeFirst();
  const confirmed = JSON.parse(row?.serverView ?? null)?.messages ?? [];
  return confirmed.filter((old) => !messages.some((message) => message.id === old.id));
};

/** Keeps the server's word on a ticket. An answer that it has lost stays, and a reply goes again. */
export const keepView = async ({ db, attachments, sendNow }, id, view) => {
  const lost = await missingFrom(db, id, view);
  const [answers, replies] = [lost.filter(isAnswer), lost.filter((each) => !isAnswer(each))];
  const messages = [...view.messages, ...answers];
  if (answers.length > 0) messages.sort((a, b) => a.createdAt - b.createdAt);
  await atomically(db, async (trx) => {
    const serverView = JSON.stringify({ ...view, messages });
    await updateTicket(trx, id, { serverView, ownerId: view.accountId });
    for (const { id: replyId, body, createdAt } of replies) {
      await queueAction(trx, id, { id: replyId, type: "reply", body, createdAt });
    }
  });
  if (replies.length > 0) sendNow();
  // Cloud data was deleted, perhaps from another of the account's phones.
  if (view.extrasErased) await attachments.eraseExtras(id);
};

// A ticket first seen on this phone brings old answers, which are no news.
const adopt = (db, { secret, server }, view) => {
  const { id, reference, subject, topic, email, createdAt, accountId, messages } = view;
  return db
    .insertInto("tickets")
    .values({
      ...{ id, reference, secret, server, subject, topic, email, createdAt },
      ...{ state: "sent", sentAt: createdAt, ownerId: accountId, body: messages[0].body },
      ...{ serverView: JSON.stringify(view), answersRead: countAnswers(view) },
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

/** The account's tickets that were sent from its other phones. */
const findElsewhere = async ({ db, ticketApi, transfers }, server, userId) => {
  const here = new Map((await listTickets(db, userId)).map((ticket) => [ticket.id, ticket]));
  const listed = await ticketApi.listOwn(server, userId);
  for (const { id, secret } of listed) {
    // A server that knows the secret is the ticket's own, at a new address.
    const hasMoved = here.get(id)?.secret === secret && here.get(id).server !== server;
    if (hasMoved) await updateTicket(db, id, { server });
  }
  return listed
    .filter((ticket) => !here.has(ticket.id) && !isBeingRemoved(transfers, ticket))
    .map((ticket) => ({ ...ticket, server, isNewHere: true }));
};

const takeNews = async (context, ticket, view, scope) => {
  const { db, drafts, onAnswer, userId } = context;
  if (ticket.isNewHere) return view.gone || adopt(db, ticket, view);
  if (view.deleted) return drafts.discard(ticket.id);
  if (view.gone) {
    const messages = ticket.messages.filter((message) => !message.isPending);
    return keepView(context, ticket.id, { gone: true, messages });
  }
  await keepView(context, ticket.id, view);
  const isReadable = [null, userId()].includes(view.accountId);
  if (isReadable && countAnswers(view) > ticket.answerCount)
    onAnswer(ticket, { isOnScreen: ticket.id === scope });
};

/**
 * Brings the phone up to date with the server. `scope` is a ticket's id, "phone" for all that are
 * here, closed and hidden ones too, or "account" for these and any from the account's other phones.
 */
export const fetchAnswers = async (context, scope) => {
  const { db, ticketApi, serverUrl } = context;
  const [server, userId] = [serverUrl.get(), context.userId()];
  const elsewhere =
    scope === "account" && userId ? await findElsewhere(context, server, userId) : [];
  const here = ["phone", "account"].includes(scope)
    ? await listEveryTicket(db)
    : [await getTicket(db, scope, userId)];
  const wanted = [...here, ...elsewhere].filter(
    (ticket) => ticket?.server === server && (ticket.standing !== "gone" || ticket.id === scope),
  );
  while (wanted.length > 0) {
    const tickets = wanted.splice(0, TICKET_LIMITS.newsAtOnce);
    for (const view of await ticketApi.readNews(server, tickets)) {
      const ticket = tickets.find(({ reference }) => reference === view.reference);
      await takeNews(context, ticket, view, scope);
    }
  }
};
