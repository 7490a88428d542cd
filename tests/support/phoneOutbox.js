import { DEFAULT_POLICY } from "../../src/constants/dataUse.js";
import { createSupport } from "../../src/services/support/createSupport.js";
import { getTicket, listTickets } from "../../src/services/support/ticketStore.js";
import { createObservable } from "../../src/utils/observable.js";
import { startPhone as startCloudPhone } from "./cloudPhone.js";
import { eventually, newTicket } from "./tickets.js";

/** Gives a phone from cloudPhone.js the app's ticket services. Gives the way to stop them. */
export const startSupportOn = (phone, firstRetryMs = 20) => {
  const { db, account } = phone;
  const answered = [];
  const { drafts, outbox, start } = createSupport({
    ...phone,
    cloudSync: phone,
    firstRetryMs,
    onAnswer: ({ id }) => answered.push(id),
  });
  const ticket = (id) => getTicket(db, id, account.get()?.user.id);
  Object.assign(phone, {
    ...{ drafts, outbox, answered, ticket },
    tickets: () => listTickets(db, account.get()?.user.id),
    /** Saves a draft, lets `prepare(id)` attach to it, submits it and gives its id. */
    sendTicket: async (fields, prepare) => {
      const { id, ...form } = newTicket({ topic: "timing", ...fields });
      await drafts.save(id, form);
      await prepare?.(id);
      return outbox.submit(id, form);
    },
    /** The ticket, once `isSo(ticket)` holds. */
    ticketWhen: (id, isSo) =>
      eventually(async () => {
        const found = await ticket(id);
        return isSo(found) && found;
      }),
  });
  return start();
};

/**
 * A signed-out phone whose attachments wait for Wi-Fi. Replace `phone.link` to break its calls, and
 * call `relaunch` for a new start of the app on the same data.
 */
export const startPhone = async (url, kept) => {
  const rules = { ...DEFAULT_POLICY.rules, attachment: "unmetered" };
  const phone = { link: fetch, kept };
  phone.relaunch = async (user = phone.account?.get()?.user) => {
    await phone.stop?.();
    let stopSupport;
    const started = await startCloudPhone(url, user, {
      kept: phone.kept,
      connection: phone.network?.get(),
      policy: createObservable({ ...DEFAULT_POLICY, rules }),
      fetch: (...args) => phone.link(...args),
      retryDelay: () => 20,
      beforeStart: async (parts) => (stopSupport = await startSupportOn(parts)),
    });
    Object.assign(phone, started, { stop: () => Promise.all([stopSupport(), started.stop()]) });
  };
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
