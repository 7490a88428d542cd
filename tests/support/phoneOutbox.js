import { DEFAULT_POLICY } from "../../src/constants/dataUse.js";
import { createApiClient } from "../../src/services/cloud/apiClient.js";
import { createTrafficGate } from "../../src/services/cloud/trafficGate.js";
import { createDrafts } from "../../src/services/support/drafts.js";
import { createOutbox } from "../../src/services/support/outbox.js";
import { getTicket } from "../../src/services/support/ticketStore.js";
import { createObservable } from "../../src/utils/observable.js";
import { openTestLogbook } from "./logbook.js";
import { eventually, newTicket } from "./tickets.js";

export const WIFI = { online: true, type: "wifi", costKnown: true };
export const CELLULAR = { online: true, type: "cellular" };

const memoryFiles = () => {
  const stored = new Map();
  return {
    stored,
    appendBytes: async (ref, bytes) => stored.set(ref, bytes),
    storeFile: async (picked, ref) => stored.set(ref, picked.bytes),
    readRange: async (file, offset, length) =>
      (file.bytes ?? stored.get(file)).subarray(offset, offset + length),
    deleteFile: async (ref) => stored.delete(ref),
  };
};

/**
 * The app's outbox, API client and data policy on a real logbook. Replace `phone.fetch` to break
 * its calls, and call `relaunch` for a new start of the app on the same data.
 */
export const startPhone = async (url) => {
  const db = await openTestLogbook();
  const files = memoryFiles();
  const serverUrl = createObservable(url);
  const account = createObservable(null);
  const network = createObservable(WIFI);
  const policy = createObservable({
    ...DEFAULT_POLICY,
    rules: { ...DEFAULT_POLICY.rules, attachment: "unmetered" },
  });
  const ledger = { mobileBytesUsed: () => 0, record: () => {} };
  const traffic = createTrafficGate({
    policy,
    network,
    ledger,
    sessionRunning: createObservable(false),
  });
  const drafts = createDrafts({ db, files });
  const phone = { db, files, drafts, serverUrl, account, network, fetch };
  const api = createApiClient({
    ...{ serverUrl, account, network, traffic },
    fetch: (...args) => phone.fetch(...args),
    ready: async () => {},
    onSignedOut: async () => account.set(null),
  });

  phone.relaunch = async () => {
    await phone.outbox?.stop();
    phone.outbox = createOutbox({
      ...{ db, api, files, drafts, serverUrl, account },
      firstRetryMs: 20,
      log: () => {},
      onAnswer: () => {},
    });
    phone.outbox.start();
  };
  phone.stop = async () => {
    await phone.outbox.stop();
    await db.destroy();
  };
  /** Saves a draft, lets `prepare(id)` attach to it, submits it and gives its id. */
  phone.send = async (fields, prepare) => {
    const { id, ...form } = newTicket({ topic: "timing", ...fields });
    await drafts.save(id, form);
    await prepare?.(id);
    await phone.outbox.submit(id, form);
    return id;
  };
  /** The ticket, once `isSo(ticket)` holds. */
  phone.ticketWhen = (id, isSo) =>
    eventually(async () => {
      const ticket = await getTicket(db, id);
      return isSo(ticket) && ticket;
    });

  await phone.relaunch();
  return phone;
};

export const noSignal = async () => {
  throw new TypeError("Network request failed");
};

/** The call reaches the server, and its answer is lost on the way back. */
export const loseAnswer = async (...args) => {
  await (await fetch(...args)).arrayBuffer();
  return noSignal();
};
