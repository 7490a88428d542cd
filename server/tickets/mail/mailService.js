import { startRepeatingJob } from "../../../core/utils/repeatingJob.js";
import { removeFromMaildir } from "../../mail/maildir.js";
import { explainMailError } from "../../mail/mailErrors.js";
import { providerWarnings } from "../../mail/providerWarnings.js";
import { findTicket } from "../tickets.js";
import { composeMail } from "./composeMail.js";
import { cancelBackOff } from "./mailQueue.js";
import { startMailSender } from "./mailSender.js";

const startMailReader = ({ db, settings, log, onRead }) => {
  let visit;
  const job = async (signal) => {
    // The mail libraries load on first use, so that they add nothing to the server's start.
    const { createMailbox } = await import("../../mail/mailbox.js");
    const { readNewMail } = await import("./newMail.js");
    const { takeIncomingMail } = await import("./incomingMail.js");
    const take = (mail) => takeIncomingMail({ db, settings, log }, mail);
    visit ??= createMailbox(settings.mail);
    await visit((client, url) => readNewMail({ db, client, url, take }, signal));
    onRead();
  };
  return startRepeatingJob({
    job,
    waitMs: () => settings.mail.pollMs,
    onError: (error) =>
      log.warn(`The support mailbox was not read: ${explainMailError(error, "IMAP_URL")}`),
  });
};

/** Sends queued mail and reads support's mailbox, until stopped. */
export const startMailService = async ({ db, mailer, attachments, settings, log }) => {
  for (const warning of providerWarnings(settings.mail)) log.warn(warning);
  const deliver = async (mail, signal) => {
    const findOwnTicket = () => findTicket(db, "reference", mail.reference);
    const ticket = await findOwnTicket();
    if (!ticket) throw new Error("the ticket was deleted");
    const message = await composeMail({ db, attachments, settings: settings.mail }, ticket, mail);
    const state = await mailer.send({ ...message, signal }, `${mail.reference}.${mail.id}`);
    if (mailer.isSetUp || (await findOwnTicket())?.extrasErased === ticket.extrasErased)
      return state;
    // It was erased while this copy was being written.
    await removeFromMaildir(settings.mail.maildir, [mail.id]);
    return "queued";
  };

  await cancelBackOff(db);
  const sender = startMailSender({ db, deliver, retryMs: settings.mail.retryMs, log });
  const reader =
    settings.mail.imapUrl && startMailReader({ db, settings, log, onRead: sender.wake });
  return { sendSoon: sender.wake, stop: () => Promise.all([reader?.stop(), sender.stop()]) };
};
