import { worstDelivery } from "../../core/api/tickets.js";
import { deliveryOf, listMails } from "./mail/mailQueue.js";
import { listMessages } from "./tickets.js";
import { digest } from "./tokens.js";

/**
 * What the sender may see of a ticket. Each of their messages and files has its own delivery, and a
 * file that fails does not fail the ticket. `version` changes whenever any of it does.
 */
export const describeTicket = async ({ db, mailer }, ticket) => {
  const { id, reference, subject, topic, email, status, createdAt } = ticket;
  const messages = await listMessages(db, reference);
  const mails = await listMails(db, reference);
  const standingOf = (mail) =>
    mail.state === "queued" && !mailer.isSetUp ? { delivery: "notEmailed" } : deliveryOf(mail);
  const words = mails.filter(({ kind }) => ["ticket", "reply"].includes(kind));
  const deliveries = new Map(words.map((mail) => [mail.about, standingOf(mail)]));
  const files = mails
    .filter(({ kind }) => kind === "file")
    .map((mail) => ({ kind: mail.about, ...standingOf(mail) }));
  const lastToDriver = mails.findLast(
    (mail) => mail.audience === "user" && mail.state !== "queued",
  );
  const view = {
    ...{ id, reference, subject, topic, email, status, createdAt },
    accountId: ticket.userId,
    ...worstDelivery([...deliveries.values(), ...files.filter((file) => !file.problem)]),
    addressRefused: lastToDriver?.state === "failed",
    extrasErased: Boolean(ticket.extrasErased),
    messages: messages.map((message) => ({ ...message, ...deliveries.get(message.id) })),
    files,
  };
  return { ...view, version: digest(view) };
};
