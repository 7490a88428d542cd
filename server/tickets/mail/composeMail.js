import { mailText } from "./mailWording.js";
import { OWN_MAIL_HEADER, SENDER_NAMES, threadHeaders } from "./threading.js";

const findBody = async (db, { reference, about }) => {
  const message = await db
    .selectFrom("ticketMessages")
    .select("body")
    .where("reference", "=", reference)
    .where("id", "=", about)
    .executeTakeFirst();
  return message?.body;
};

const attachmentsOf = async (attachments, ticket, { kind, about }) => {
  if (kind === "file") return [await attachments.read(ticket, about)];
  const hasDiagnostics = kind === "ticket" && ticket.diagnostics;
  return hasDiagnostics ? [{ filename: "diagnostics.txt", content: ticket.diagnostics }] : [];
};

/** A queued mail as the mailer takes it. Every attempt gives the same Message-ID and date. */
export const composeMail = async ({ db, attachments, settings }, ticket, mail) => {
  const { kind, about, audience } = mail;
  const body = await findBody(db, mail);
  const toSupport = audience === "support";
  const { supportEmail, from, imapUrl } = settings;
  const subject = `[${ticket.reference}] ${toSupport ? ticket.subject : "Your Lap Timer ticket"}`;
  return {
    ...threadHeaders(ticket, mail, from),
    fromName: SENDER_NAMES[audience],
    to: toSupport ? supportEmail : ticket.email,
    // With no mailbox to read, the only way for an answer to arrive is directly.
    replyTo: toSupport && !imapUrl ? ticket.email : supportEmail,
    subject: ["ticket", "receipt"].includes(kind) ? subject : `Re: ${subject}`,
    date: new Date(mail.createdAt),
    text: mailText(kind, { ticket, body, about, settings }),
    attachments: await attachmentsOf(attachments, ticket, mail),
    headers: { [OWN_MAIL_HEADER]: ticket.reference },
  };
};
