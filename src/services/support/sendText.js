import { isTemporary } from "../cloud/apiError.js";
import { keepView } from "./fetchAnswers.js";
import { awaitsErasure, queueRemoval } from "./removal.js";
import { getTicket, isOpenTo, updateTicket } from "./ticketStore.js";

/** Whether a call may work later, by itself or once the network, a setting or the account changes. */
const canRetry = (error) =>
  isTemporary(error) || ["blocked", "noServer", "signed_out"].includes(error.code);

const sendTicket = async (context, id) => {
  const { db, ticketApi, serverUrl, userId } = context;
  const ticket = await getTicket(db, id, userId());
  if (!ticket) return;
  const server = serverUrl.get();
  const triedServers = [...new Set([...ticket.triedServers, server])];
  await updateTicket(db, id, { triedServers: JSON.stringify(triedServers) });
  try {
    const { reference, secret, delivery } = await ticketApi.create({ ...ticket, server });
    await updateTicket(db, id, {
      ...{ state: "sent", sentAt: Date.now(), problem: null, willRetry: 0 },
      ...{ server, reference, secret, serverView: JSON.stringify({ delivery }) },
    });
  } catch (error) {
    if (error.code !== "deleted") throw error;
    await context.drafts.discard(id);
  } finally {
    // A ticket deleted on its way may have reached the server after its deletion did.
    const isDeleted = !(await getTicket(db, id, ticket.ownerId));
    if (isDeleted) await queueRemoval(context, { ...ticket, triedServers });
  }
};

const sendTickets = async (context, fail) => {
  const { db, attachments, transfers, userId } = context;
  const unsent = await db
    .selectFrom("tickets")
    .select(["id", "ownerId", "createdAt"])
    .where(isOpenTo(userId()))
    .where((eb) => eb("state", "=", "sending").or("willRetry", "=", 1))
    .orderBy("createdAt")
    .execute();
  let unreachable = null;
  for (const { id, ...ticket } of unsent) {
    // It may arrive just after the erasure, and must not bring back what that deletes.
    if (awaitsErasure(transfers, ticket)) await attachments.eraseExtras(id);
    // With no answer to one, the rest would each wait out the same time-out.
    const error = unreachable ?? (await sendTicket(context, id).catch(fail));
    if (!error) continue;
    if (!error.status) unreachable = error;
    const willRetry = Number(!error.status || canRetry(error));
    await updateTicket(db, id, { state: "failed", problem: error.message, willRetry });
  }
  return !unreachable;
};

const sendActions = async (context, fail) => {
  const { db, ticketApi, serverUrl, userId } = context;
  const actions = await db
    .selectFrom("ticketActions")
    .innerJoin("tickets", "tickets.id", "ticketActions.ticketId")
    .selectAll("ticketActions")
    .select(["reference", "secret", "server", "ownerId"])
    .where(isOpenTo(userId()))
    .where("server", "=", serverUrl.get())
    .where("refusal", "is", null)
    .orderBy("position")
    .execute();
  const heldUp = new Set();
  for (const action of actions) {
    if (heldUp.has(action.ticketId)) continue;
    const isThis = (eb) => eb("position", "=", action.position);
    try {
      await keepView(context, action.ticketId, await ticketApi.act(action, action));
      await db.deleteFrom("ticketActions").where(isThis).execute();
    } catch (error) {
      fail(error);
      if (!error.status) return;
      // One Resend too many must not hold up the replies behind it.
      if (action.type === "resend") await db.deleteFrom("ticketActions").where(isThis).execute();
      else if (canRetry(error)) heldUp.add(action.ticketId);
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
