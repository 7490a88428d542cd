import { startRepeatingJob } from "../../../core/utils/repeatingJob.js";
import { explainMailError, sendingProblem } from "../../mail/mailErrors.js";

// Microsoft 365 allows a mailbox three connections.
const AT_ONCE = 3;
// A slow try gives up its place, so that mail which hangs holds up no other.
const SLOW_AFTER_MS = 1500;
const AT_ONCE_WITH_SLOW = 30;
const LONGEST_IDLE_MS = 500;
const LONGEST_WAIT_MS = 15 * 60_000;
// A sender renews its lease while it works, so a lease runs out only when the sender has died.
const LEASE_MS = 15_000;
const STOP_GRACE_MS = 3000;

const isReady = (eb) =>
  eb.and([
    eb("state", "=", "queued"),
    eb("dueAt", "<=", Date.now()),
    eb("leasedUntil", "<=", Date.now()),
  ]);

/** Sends queued mail until stopped. `deliver(mail, signal)` gives its final state, or throws. */
export const startMailSender = ({ db, deliver, retryMs, log }) => {
  const tries = new Set();
  const change = (id, values) => db.updateTable("ticketMails").set(values).where("id", "=", id);
  const lease = (id) => change(id, { leasedUntil: Date.now() + LEASE_MS }).returningAll();
  const onError = (error) => log.error(error);

  const afterFailure = ({ reference, attempts }, error) => {
    const problem = error.code === "not_found" ? "lost" : sendingProblem(error);
    const outcome = problem === "delayed" ? "will be tried again" : "has failed";
    log.warn(`Mail for ticket ${reference} ${outcome}: ${explainMailError(error, "SMTP_URL")}`);
    if (problem !== "delayed") return { state: "failed", problem };
    const waitMs = Math.min(retryMs * 2 ** attempts, LONGEST_WAIT_MS);
    return { attempts: attempts + 1, dueAt: Date.now() + Math.round(waitMs) };
  };

  const sendLeased = async (mail, breaker) => {
    let { leasedUntil } = mail;
    let renewing;
    // The lease is lost when the mail is resent or deleted.
    const isStillOurs = (eb) => eb("leasedUntil", "=", leasedUntil);
    const renew = async () => {
      const held = await lease(mail.id).where(isStillOurs).executeTakeFirst();
      if (held) ({ leasedUntil } = held);
      else breaker.abort();
    };
    const renewal = setInterval(() => (renewing = renew().catch(onError)), LEASE_MS / 5);
    const result = await deliver(mail, breaker.signal).then(
      (state) => ({ state }),
      (error) => (breaker.signal.aborted ? {} : afterFailure(mail, error)),
    );
    clearInterval(renewal);
    await renewing;
    await change(mail.id, { ...result, leasedUntil: 0 })
      .$if(result.state !== "emailed", (query) => query.where(isStillOurs))
      .execute();
  };

  const begin = (mail) => {
    const attempt = { startedAt: Date.now(), breaker: new AbortController() };
    tries.add(attempt);
    attempt.ended = sendLeased(mail, attempt.breaker)
      .catch(onError)
      .then(() => {
        tries.delete(attempt);
        filler.wake();
      });
  };

  const freePlaces = () => {
    const brisk = [...tries].filter(({ startedAt }) => Date.now() - startedAt < SLOW_AFTER_MS);
    return Math.min(AT_ONCE - brisk.length, AT_ONCE_WITH_SLOW - tries.size);
  };

  const fillPlaces = async () => {
    const ready = await db
      .selectFrom("ticketMails")
      .select("id")
      .where(isReady)
      .orderBy("attempts")
      .orderBy("createdAt")
      .limit(freePlaces())
      .execute();
    for (const { id } of ready) {
      // Of several instances that saw this mail, only one finds it still ready.
      const mail = await lease(id).where(isReady).executeTakeFirst();
      if (mail) begin(mail);
    }
  };

  const waitMs = () => Math.min(retryMs, LONGEST_IDLE_MS);
  const filler = startRepeatingJob({ job: fillPlaces, waitMs, onError });

  return {
    wake: filler.wake,
    stop: async () => {
      await filler.stop();
      const grace = setTimeout(
        () => tries.forEach(({ breaker }) => breaker.abort()),
        STOP_GRACE_MS,
      );
      await Promise.all([...tries].map(({ ended }) => ended));
      clearTimeout(grace);
    },
  };
};
