import { isTemporary } from "../cloud/apiError.js";
import { getTicket, updateTicket } from "./ticketStore.js";

/** Whether a call may work later, by itself or once the network or a setting changes. */
export const canRetry = (error) =>
  isTemporary(error) || ["blocked", "noServer"].includes(error.code);

const sendTicket = async ({ db, ticketApi, serverUrl, onSent }, id) => {
  const ticket = await getTicket(db, id);
  if (!ticket) return;
  const server = serverUrl.get();
  const { reference, secret, delivery } = await ticketApi.create(ticket);
  await updateTicket(db, id, {
    ...{ state: "sent", sentAt: Date.now(), problem: null, willRetry: 0 },
    ...{ server, reference, secret, serverView: JSON.stringify({ delivery }) },
  });
  onSent();
};

const sendTickets = async (context, fail) => {
  const { db } = context;
  const unsent = await db
    .selectFrom("tickets")
    .select("id")
    .where((eb) => eb("state", "=", "sending").or("willRetry", "=", 1))
    .orderBy("createdAt")
    .execute();
  let unreachable = null;
  for (const { id } of unsent) {
    // With no answer to one, the rest would each wait out the same time-out.
    const error = unreachable ?? (await sendTicket(context, id).catch(fail));
    if (!error) continue;
    if (!error.status) unreachable = error;
    const willRetry = Number(!error.status || canRetry(error));
    await updateTicket(db, id, { state: "failed", problem: error.message, willRetry });
  }
  return !unreachable;
};

const sendActions = async ({ db, ticketApi, serverUrl }, fail) => {
  const actions = await db
    .selectFrom("ticketActions")
    .innerJoin("tickets", "tickets.id", "ticketActions.ticketId")
    .selectAll("ticketActions")
    .select(["reference", "secret"])
    .where("server", "=", serverUrl.get())
    .where("refusal", "is", null)
    .orderBy("position")
    .execute();
  const heldUp = new Set();
  for (const action of actions) {
    if (heldUp.has(action.ticketId)) continue;
    const isThis = (eb) => eb("position", "=", action.position);
    try {
      const view = await ticketApi.act(action, action);
      await updateTicket(db, action.ticketId, { serverView: JSON.stringify(view) });
      await db.deleteFrom("ticketActions").where(isThis).execute();
    } catch (error) {
      fail(error);
      if (!error.status) return;
      if (canRetry(error)) heldUp.add(action.ticketId);
      else
        await db
          .updateTable("ticketActions")
          .set({ refusal: error.message })
          .where(isThis)
          .execute();
    }
  }
};

/**
 * Sends waiting tickets, then replies and closes in the order made. Each carries its own id, so
 * sending again after a lost answer doubles nothing. Gives the failures.
 */
export const sendText = async (context) => {
  const failures = [];
  const fail = (error) => {
    failures.push(error);
    return error;
  };
  if (await sendTickets(context, fail)) await sendActions(context, fail);
  return failures;
};
