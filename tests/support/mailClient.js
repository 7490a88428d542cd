import { createTransport } from "nodemailer";

export const SUPPORT_EMAIL = "support@laptimer.test";

const composer = createTransport({ streamTransport: true, buffer: true });

export const writeMail = async (fields) =>
  (await composer.sendMail({ to: SUPPORT_EMAIL, ...fields })).message;

/** A reply as a mail client writes it: threaded by headers, with the original quoted below. */
export const writeReply = (original, { answer, from = SUPPORT_EMAIL, ...fields }) =>
  writeMail({
    from,
    subject: `Re: ${original.subject}`,
    inReplyTo: original.messageId,
    references: [original.references, original.messageId].flat(),
    text: [
      answer,
      `On Wed, 6 Jan 2027 at 10:00, Lap Timer <${SUPPORT_EMAIL}> wrote:`,
      original.text.replace(/^/gm, "> "),
    ].join("\n\n"),
    ...fields,
  });

/** What a mail server sends back about a mail that it took and could not deliver (RFC 3464). */
export const writeDeliveryReport = (original, action, status) =>
  [
    "From: MAILER-DAEMON@provider.test",
    'Content-Type: multipart/report; report-type=delivery-status; boundary="part"',
    "",
    "--part",
    "Content-Type: message/delivery-status",
    "",
    `Final-Recipient: rfc822; ${original.recipients[0]}`,
    `Action: ${action}`,
    `Status: ${status}`,
    "--part",
    "Content-Type: message/rfc822",
    "",
    original.source,
    "--part--",
  ].join("\r\n");
