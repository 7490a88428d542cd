import { randomBytes } from "node:crypto";

const AT_ONCE = 4;
const LONGEST_WAIT_MS = 15 * 60_000;
// A sender renews its lease while it works, so a lease runs out only when the sender has died.
const LEASE_MS = 15_000;

export const queueMail = (trx, mail) =>
  trx
    .insertInto("ticketMails")
    .values({ ...mail, id: randomBytes(8).toString("hex"), state: "queued", createdAt: Date.now() })
    .execute();

/** Queues again the mail to support that was refused, or only kept for want of a mail server. */
export const requeueMail = (db, reference) =>
  db
    .updateTable("ticketMails")
    .set({ state: "queued", attempts: 0, dueAt: 0 })
    .where("reference", "=", reference)
    .where("audience", "=", "support")
    .where("state", "in", ["failed", "notEmailed"])
    .execute();

export const cancelBackOff = (db) =>
  db.updateTable("ticketMails").set({ dueAt: 0 }).where("state", "=", "queued").execute();

// A wrong SMTP password is the operator's to fix, and says nothing about this mail.
const isPermanent = (error) => error.responseCode >= 500 && error.code !== "EAUTH";

const isReady = (eb) =>
  eb.and([
    eb("state", "=", "queued"),
    eb("dueAt", "<=", Date.now()),
    eb("leasedUntil", "<=", Date.now()),
  ]);

/** `deliver(mail)` gives the mail's final state, or throws. */
export const createMailSender = ({ db, deliver, retryMs, log }) => {
  const change = (id, values) => db.updateTable("ticketMails").set(values).where("id", "=", id);
  const lease = (id) => change(id, { leasedUntil: Date.now() + LEASE_MS });

  const attempt = async (mail) => {
    try {
      return { state: await deliver(mail) };
    } catch (error) {
      const outcome = isPermanent(error) ? "was refused" : "will be tried again";
      log.warn(`Mail for ticket ${mail.reference} ${outcome}: ${error.message}`);
      if (isPermanent(error)) return { state: "failed" };
      const waitMs = Math.min(retryMs * 2 ** mail.attempts, LONGEST_WAIT_MS);
      return { attempts: mail.attempts + 1, dueAt: Date.now() + Math.round(waitMs) };
    }
  };

  const claimAndSend = async ({ id }) => {
    // Of several instances that saw this mail, only one finds it still ready.
    const mail = await lease(id).where(isReady).returningAll().executeTakeFirst();
    if (!mail) return;
    const renewal = setInterval(
      () =>
        lease(id)
          .execute()
          .catch((error) => log.error(error)),
      LEASE_MS / 5,
    );
    const result = await attempt(mail);
    clearInterval(renewal);
    await change(id, { ...result, leasedUntil: 0 }).execute();
  };

  return async (signal) => {
    while (!signal.aborted) {
      const ready = await db
        .selectFrom("ticketMails")
        .select("id")
        .where(isReady)
        .orderBy("createdAt")
        .limit(AT_ONCE)
        .execute();
      if (ready.length === 0) return;
      await Promise.all(ready.map(claimAndSend));
    }
  };
};
