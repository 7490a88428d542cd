import { simpleParser } from "mailparser";
import { HttpError } from "../../http/errors.js";
import { addMessage, findTicket } from "../tickets.js";
import { digest } from "../tokens.js";
import { replyText } from "./replyText.js";
import { OWN_MAIL_HEADER, tokensIn } from "./threading.js";

// Header lines that mark a mail as written by a machine: RFC 3834, RFC 6522 and common practice.
const AUTOMATIC = [
  new RegExp(`^${OWN_MAIL_HEADER}:`, "i"),
  /^auto-submitted:(?!\s*no\b)/i,
  /^(x-)?precedence:\s*(auto_reply|bulk|junk)/i,
  /^x-(autoreply|autorespond|failed-recipients):/i,
  /^return-path:\s*<>/i,
  /^content-type:\s*multipart\/report/i,
  /^from:.*\b(mailer-daemon|postmaster)@/is,
];

const parse = (source) =>
  simpleParser(source, { skipTextToHtml: true, skipImageLinks: true, skipTextLinks: true });

const findThread = async (db, mail, supportEmail) => {
  const from = mail.from?.value[0]?.address?.toLowerCase();
  const isFromSupport = from === supportEmail.toLowerCase();
  for (const token of tokensIn(mail)) {
    const ticket = await findTicket(db, "supportToken", token);
    // A driver whom support copied in has support's token, and is still the driver.
    const isFromDriver = !isFromSupport && from && from === ticket?.email.toLowerCase();
    if (ticket) return { ticket, author: isFromDriver ? "user" : "support" };
    const own = await findTicket(db, "userToken", token);
    if (own && !isFromSupport) return { ticket: own, author: "user" };
  }
  return null;
};

/**
 * Adds a mail to its ticket, if a person wrote it in reply to one of ours. The rest of the
 * mailbox is never downloaded. Only a fault worth retrying, such as the database's, is thrown.
 */
export const takeIncomingMail = async ({ db, supportEmail, log }, { headers, download }) => {
  const skip = (error) => log.warn(`A mail in the support mailbox was skipped: ${error.message}`);
  const head = await parse(headers).catch(skip);
  if (!head || head.headerLines.some(({ line }) => AUTOMATIC.some((sign) => sign.test(line))))
    return;
  const thread = await findThread(db, head, supportEmail);
  if (!thread) return;

  const mail = await parse(await download()).catch(skip);
  if (!mail) return;
  const { ticket, author } = thread;
  const hasFiles = mail.attachments.some((file) => !file.related);
  const body = [
    replyText(mail.text ?? "", ticket.reference),
    hasFiles &&
      "[This mail had attachments. They are in support's mailbox and were not passed on.]",
  ]
    .filter(Boolean)
    .join("\n\n");
  if (!body) return;

  const id = `mail-${digest(head.messageId ?? headers.toString())}`;
  await addMessage(db, ticket, { id, author, body }).catch((error) => {
    if (!(error instanceof HttpError)) throw error;
    skip(error);
  });
};
