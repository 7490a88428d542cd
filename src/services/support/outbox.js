import { replyFormSchema, ticketFormSchema } from "../../../core/api/ticketSchema.js";
import { startRepeatingJob } from "../../../core/utils/repeatingJob.js";
import { newId } from "../../utils/ids.js";
import { isTemporary } from "../cloud/apiError.js";
import { atomically } from "../logbook/writes.js";
import { fetchAnswers } from "./fetchAnswers.js";
import { sendFiles } from "./sendFiles.js";
import { sendText } from "./sendText.js";
import { createTicketApi } from "./ticketApi.js";
import { getTicket, updateFile, updateTicket } from "./ticketStore.js";

const IDLE_MS = 15 * 60_000;

/**
 * Everything a driver does to a ticket is written to the logbook first, and sent when it can be.
 * `serverUrl` and `account` have `get()`. `log(event, details)` hears of failures.
 */
export const createOutbox = ({ api, drafts, log, firstRetryMs = 5000, ...dependencies }) => {
  const { db, serverUrl } = dependencies;
  const context = { ...dependencies, ticketApi: createTicketApi(api), approvedRefs: new Set() };
  const wantedScopes = new Set();
  let textLane = null;
  let fileLane = null;

  // Text and files have a lane each, so that a slow upload never holds back a reply.
  const startLane = (name, send) => {
    let failedRuns = 0;
    const note = (error) =>
      log(`${name}Failed`, { code: error.code ?? error.name, status: error.status });
    const job = async (signal) => {
      const failures = await send(signal);
      failures.forEach(note);
      failedRuns = failures.some(isTemporary) ? failedRuns + 1 : 0;
    };
    const waitMs = () =>
      failedRuns ? Math.min(firstRetryMs * 2 ** (failedRuns - 1), IDLE_MS) : IDLE_MS;
    return startRepeatingJob({ job, waitMs, onError: note });
  };

  // Sending and fetching share a lane, so that an older view never lands on a newer one.
  let fetchedAt = 0;
  let fetchFailure = null;
  const exchangeText = async () => {
    const failures = await sendText({ ...context, onSent: fileLane.wake });
    if (Date.now() - fetchedAt >= IDLE_MS) wantedScopes.add("live");
    for (const scope of [...wantedScopes]) {
      wantedScopes.delete(scope);
      fetchFailure = await fetchAnswers(context, scope).then(
        () => null,
        (error) => error,
      );
      if (scope === "live" && !fetchFailure) fetchedAt = Date.now();
    }
    return failures;
  };

  const sendNow = () => textLane?.wake();

  const queueAction = (trx, ticketId, type, body) =>
    trx
      .insertInto("ticketActions")
      .values({ id: newId(), ticketId, type, body, createdAt: Date.now() })
      .execute();

  return {
    start: () => {
      fileLane = startLane("attachment", (signal) => sendFiles(context, signal));
      textLane = startLane("text", exchangeText);
    },
    stop: () => Promise.all([textLane.stop(), fileLane.stop()]),

    /** For when the network, the data policy or the server's address has changed. */
    retry: async () => {
      await sendNow();
      await fileLane?.wake();
    },

    /** Looks for answers (see `fetchAnswers` for `scope`), and rejects if it could not. */
    refresh: async (scope) => {
      wantedScopes.add(scope);
      await sendNow();
      if (fetchFailure) throw fetchFailure;
    },

    /** Resolves once the ticket is safe on the phone, without waiting for the network. */
    submit: async (id, fields) => {
      await drafts.save(id, { ...fields, ...ticketFormSchema.parse(fields) });
      await db
        .updateTable("tickets")
        .set({ state: "sending", createdAt: Date.now() })
        .where("id", "=", id)
        .where("state", "=", "draft")
        .execute();
      sendNow();
    },

    resend: async (id) => {
      const { reference, delivery } = await getTicket(db, id);
      if (!reference) await updateTicket(db, id, { state: "sending" });
      else if (["failed", "notEmailed"].includes(delivery)) await queueAction(db, id, "resend");
      await db
        .updateTable("ticketActions")
        .set({ refusal: null })
        .where("ticketId", "=", id)
        .execute();
      sendNow();
    },

    reply: async (id, fields) => {
      await atomically(db, async (trx) => {
        await queueAction(trx, id, "reply", replyFormSchema.parse(fields).body);
        await updateTicket(trx, id, { replyDraft: "" });
      });
      sendNow();
    },

    close: async (id) => {
      await queueAction(db, id, "close");
      sendNow();
    },

    /** Sends one file on this network, whatever the data policy says. */
    sendFileNow: async (file) => {
      context.approvedRefs.add(file.ref);
      await updateFile(db, file, { state: "waiting", problem: null });
      fileLane?.wake();
    },

    /** Deletes the server's copy first, since the secret that can do so goes with the phone's. */
    remove: async (id) => {
      const ticket = await getTicket(db, id);
      if (ticket.reference && ticket.server === serverUrl.get()) {
        await context.ticketApi.remove(ticket).catch((error) => {
          if (error.code !== "not_found") throw error;
        });
      }
      await drafts.discard(id);
    },
  };
};
