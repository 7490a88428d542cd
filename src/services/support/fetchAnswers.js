import { getTicket, listTickets, updateTicket } from "./ticketStore.js";

const adoptAccountTickets = async ({ db, ticketApi, serverUrl }, fetchedForUser) => {
  const known = new Set((await listTickets(db, fetchedForUser)).map((ticket) => ticket.id));
  for (const { id, reference, secret, subject, topic, createdAt } of await ticketApi.listOwn()) {
    if (known.has(id)) continue;
    await db
      .insertInto("tickets")
      .values({
        ...{ id, reference, secret, subject, topic, createdAt, fetchedForUser },
        ...{ state: "sent", sentAt: createdAt, server: serverUrl.get() },
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

const refreshTicket = async ({ db, ticketApi, onAnswer }, ticket, isOnScreen) => {
  const view = await ticketApi.readChanged(ticket).catch((error) => {
    if (error.code !== "not_found") throw error;
    return { gone: true, messages: ticket.messages.filter((message) => !message.isPending) };
  });
  if (!view) return;
  // A ticket first seen on this phone brings old answers, which are no news.
  const isNewHere = ticket.fetchedForUser && !ticket.version;
  const answerCount = view.messages.filter((message) => message.author === "support").length;
  await updateTicket(db, ticket.id, {
    serverView: JSON.stringify(view),
    ...(isNewHere && view.email && { email: view.email, answersRead: answerCount }),
  });
  if (!isNewHere && answerCount > ticket.answerCount) onAnswer(ticket, { isOnScreen });
};

/**
 * Brings the phone up to date with the server. `scope` is a ticket's id, "live" for those that may
 * still get an answer, or "account" for these and any sent from the account's other phones.
 */
export const fetchAnswers = async (context, scope) => {
  const { db, serverUrl, account } = context;
  const userId = account.get()?.user.id;
  if (scope === "account" && userId) await adoptAccountTickets(context, userId);
  const tickets = ["live", "account"].includes(scope)
    ? (await listTickets(db, userId)).filter(
        ({ standing }) => !["closed", "gone"].includes(standing),
      )
    : [await getTicket(db, scope)];
  for (const ticket of tickets) {
    if (ticket?.reference && ticket.server === serverUrl.get())
      await refreshTicket(context, ticket, ticket.id === scope);
  }
};
