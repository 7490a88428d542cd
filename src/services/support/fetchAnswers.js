import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { isBeingRemoved } from "./removal.js";
import { getTicket, listTickets, updateTicket } from "./ticketStore.js";

const countAnswers = ({ messages }) => messages.filter(({ author }) => author === "support").length;

/** Keeps the server's word on a ticket that the phone has. */
export const keepView = async ({ db, attachments }, id, view) => {
  await updateTicket(db, id, { serverView: JSON.stringify(view), ownerId: view.accountId });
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
  const { db, onAnswer, userId } = context;
  if (ticket.isNewHere) return view.gone || adopt(db, ticket, view);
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
 * here, closed ones too, or "account" for these and any sent from the account's other phones.
 */
export const fetchAnswers = async (context, scope) => {
  const { db, ticketApi, serverUrl } = context;
  const [server, userId] = [serverUrl.get(), context.userId()];
  const elsewhere =
    scope === "account" && userId ? await findElsewhere(context, server, userId) : [];
  const here = ["phone", "account"].includes(scope)
    ? await listTickets(db, userId)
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
