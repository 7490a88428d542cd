import { randomBytes } from "node:crypto";

// A mail server takes a message in a second or two. One that hangs says nothing for minutes.
const LATE_AFTER_MS = 10_000;
const FILE_LATE_AFTER_MS = 120_000;

export const queueMail = (trx, { id = randomBytes(8).toString("hex"), ...mail }) =>
  trx
    .insertInto("ticketMails")
    .values({ ...mail, id, state: "queued", createdAt: Date.now(), dueAt: Date.now() })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .execute();

export const listMails = (db, reference) =>
  db
    .selectFrom("ticketMails")
    .selectAll()
    .where("reference", "=", reference)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();

/**
 * Where a mail stands, as its ticket shows it. One that is still being tried, after a failure or a
 * long silence, has failed with the problem "delayed".
 */
export const deliveryOf = ({ kind, state, problem, attempts, dueAt }) => {
  if (state === "failed") return { delivery: "failed", problem: problem ?? "refused" };
  const isLate = Date.now() - dueAt > (kind === "file" ? FILE_LATE_AFTER_MS : LATE_AFTER_MS);
  const isDelayed = state === "queued" && (attempts > 0 || isLate);
  return isDelayed ? { delivery: "failed", problem: "delayed" } : { delivery: state };
};

/** Ending the lease also breaks off a try that hangs. */
export const requeueMail = (db, { id }) =>
  db
    .updateTable("ticketMails")
    .set({ state: "queued", problem: null, attempts: 0, dueAt: Date.now(), leasedUntil: 0 })
    .where("id", "=", id)
    .where("state", "!=", "emailed")
    .execute();

/** Tries again the mail to support that failed, or was only kept for want of a mail server. */
export const resendMail = async (db, reference) => {
  for (const mail of await listMails(db, reference)) {
    const isUndelivered = ["failed", "notEmailed"].includes(deliveryOf(mail).delivery);
    if (mail.audience === "support" && isUndelivered) await requeueMail(db, mail);
  }
};

export const cancelBackOff = (db) =>
  db.updateTable("ticketMails").set({ dueAt: Date.now() }).where("state", "=", "queued").execute();
