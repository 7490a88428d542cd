import { replyFormSchema } from "../../../core/api/ticketSchema.js";
import { t } from "../../../core/text/i18n.js";
import { startRepeatingJob } from "../../../core/utils/repeatingJob.js";
import { isTemporary } from "../cloud/apiError.js";
import { atomically } from "../logbook/writes.js";
import { fetchAnswers } from "./fetchAnswers.js";
import { awaitsErasure, queueRemoval } from "./removal.js";
import { sendText } from "./sendText.js";
import { createTicketApi } from "./ticketApi.js";
import { claimOlderTickets, getTicket, queueAction, updateTicket } from "./ticketStore.js";

const IDLE_MS = 15 * 60_000;

/**
 * Everything a driver does to a ticket is written to the logbook first, and sent when it can be.
 * `serverUrl` and `account` have `get()`.
 */
export const createOutbox = ({ api, account, onFailure, firstRetryMs = 5000, ...dependencies }) => {
  const { db, drafts, attachments, transfers } = dependencies;
  const userId = () => account.get()?.user.id;
  const wantedScopes = new Set();
  let lane = null;
  let failedRuns = 0;
  let fetchedAt = 0;
  let fetchFailure = null;
  const sendNow = () => lane?.wake();
  const context = { ...dependencies, userId, sendNow, ticketApi: createTicketApi(api) };

  // Sending and fetching take turns, so that an older view never lands on a newer one.
  const exchange = async () => {
    const failures = await sendText(context);
    failures.forEach(onFailure);
    failedRuns = failures.some(isTemporary) ? failedRuns + 1 : 0;
    if (Date.now() - fetchedAt >= IDLE_MS) wantedScopes.add("phone");
    for (const scope of [...wantedScopes]) {
      wantedScopes.delete(scope);
      fetchFailure = await fetchAnswers(context, scope).then(
        () => null,
        (error) => error,
      );
      if (scope === "phone" && !fetchFailure) fetchedAt = Date.now();
    }
    await attachments.queueWaiting(userId());
  };

  const waitMs = () =>
    failedRuns ? Math.min(firstRetryMs * 2 ** (failedRuns - 1), IDLE_MS) : IDLE_MS;

  const ownTicket = async (trx, id) => {
    const ticket = await getTicket(trx, id, userId());
    if (!ticket) throw new Error(t("support:ticket.missing"));
    return ticket;
  };

  /** Makes an action on one's own ticket, which is stored whole and then sent. */
  const changing = (change) => async (id, input) => {
    await atomically(db, async (trx) => change(trx, await ownTicket(trx, id), input));
    sendNow();
  };

  return {
    /** Call it once the account is known. */
    start: async () => {
      await claimOlderTickets(db, userId()).catch(onFailure);
      lane = startRepeatingJob({ job: exchange, waitMs, onError: onFailure });
    },
    stop: () => lane?.stop(),

    /** For when the network, the data policy, the account or the server's address has changed. */
    retry: sendNow,

    /** Looks for answers (see `fetchAnswers` for `scope`), and rejects if it could not. */
    refresh: async (scope) => {
      wantedScopes.add(scope);
      await sendNow();
      if (fetchFailure) throw fetchFailure;
    },

    /** Gives the ticket's id once it is safe on the phone, without waiting for the network. */
    submit: async (draftId, fields) => {
      const id = await drafts.submit(draftId, fields);
      sendNow();
      return id;
    },

    resend: changing(async (trx, ticket) => {
      if (ticket.reference) await queueAction(trx, ticket.id, { type: "resend" });
      else await updateTicket(trx, ticket.id, { state: "sending" });
      await trx
        .updateTable("ticketActions")
        .set({ refusal: null })
        .where("ticketId", "=", ticket.id)
        .execute();
    }),

    /** A reply with the `id` of an earlier one is that reply again, as after a double tap. */
    reply: changing(async (trx, ticket, { id, ...fields }) => {
      if (ticket.messages.some((message) => message.id === id)) return;
      await queueAction(trx, ticket.id, { id, type: "reply", ...replyFormSchema.parse(fields) });
      await updateTicket(trx, ticket.id, { replyDraft: "" });
    }),

    close: changing((trx, ticket) => queueAction(trx, ticket.id, { type: "close" })),

    /** The server's copy is queued for deletion first, since what can find it goes with the phone's. */
    remove: async (id) => {
      const ticket = await getTicket(db, id, userId());
      if (!ticket) return;
      if (ticket.state !== "draft") await queueRemoval(context, ticket);
      await drafts.discard(id);
    },

    /** Follows "Delete my cloud data" or "Delete my account", which the server has done. */
    eraseFor: async ({ owner, deletingAccount }) => {
      const tickets = await db
        .selectFrom("tickets")
        .select(["id", "state", "reference", "ownerId", "createdAt"])
        .where("ownerId", "=", owner.userId)
        .execute();
      for (const ticket of tickets) {
        const wasOnItsWay = ticket.state !== "draft" && awaitsErasure(transfers, ticket);
        if (deletingAccount) await drafts.discard(ticket.id);
        else if (ticket.reference || wasOnItsWay) await attachments.eraseExtras(ticket.id);
      }
    },
  };
};
