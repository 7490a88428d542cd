import { startRepeatingJob } from "../../../core/utils/repeatingJob.js";
import { composeMail } from "./composeMail.js";
import { cancelBackOff, createMailSender } from "./mailQueue.js";

const LONGEST_IDLE_MS = 1000;

/** Sends queued mail and reads support's mailbox, until stopped. */
export const startMailService = async ({ db, mailer, settings, log }) => {
  const { imapUrl, supportEmail, retryMs, pollMs } = settings;
  const deliver = async (mail) =>
    mailer.send(await composeMail(db, settings, mail), `${mail.reference}.${mail.id}`);

  await cancelBackOff(db);
  const sender = startRepeatingJob({
    job: createMailSender({ db, deliver, retryMs, log }),
    waitMs: () => Math.min(retryMs, LONGEST_IDLE_MS),
    onError: (error) => log.error(error),
  });

  const readMailbox = async (signal) => {
    const { readNewMail } = await import("./mailbox.js");
    const { takeIncomingMail } = await import("./incomingMail.js");
    const take = (mail) => takeIncomingMail({ db, supportEmail, log }, mail);
    await readNewMail({ db, imapUrl, take }, signal);
    sender.wake();
  };
  const reader =
    imapUrl &&
    startRepeatingJob({
      job: readMailbox,
      waitMs: () => pollMs,
      onError: (error) =>
        log.warn(`The support mailbox was not read: ${error.responseText ?? error.message}`),
    });

  return { sendSoon: sender.wake, stop: () => Promise.all([reader?.stop(), sender.stop()]) };
};
