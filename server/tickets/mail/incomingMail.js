import { simpleParser } from "mailparser";
import { HttpError } from "../../http/errors.js";
import { addMessage, findTicket, listMessages } from "../tickets.js";
import { digest } from "../tokens.js";
import { isDeliveryReport, takeDeliveryReport } from "./bounces.js";
import { queueMail } from "./mailQueue.js";
import { HELD_BECAUSE, quotableTexts } from "./mailWording.js";
import { idOfMail, judgeReply, senderOf } from "./replyAuthor.js";
import { replyBody } from "./replyBody.js";
import { ancestorsOf, OWN_MAIL_HEADER, ownIdsIn } from "./threading.js";

const MAX_TOKENS = 10;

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

const isAutomatic = ({ headerLines }) =>
  headerLines.some(({ line }) => AUTOMATIC.some((sign) => sign.test(line)));

const parse = (source) =>
  simpleParser(source, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
    skipTextLinks: true,
  });

const findThread = async (db, mail) => {
  const tokens = new Set(ancestorsOf(mail).flatMap((id) => ownIdsIn(id).map(({ token }) => token)));
  for (const token of [...tokens].slice(0, MAX_TOKENS)) {
    for (const side of ["support", "user"]) {
      const ticket = await findTicket(db, `${side}Token`, token);
      if (ticket) return { ticket, side, messages: await listMessages(db, ticket.reference) };
    }
  }
  return null;
};

/**
 * Adds a mail to its ticket, if it is the driver's reply or an answer meant for the driver. Apart
 * from delivery reports, the rest of the mailbox is never downloaded. Only a fault worth retrying,
 * such as the database's, is thrown.
 */
export const takeIncomingMail = async ({ db, settings, log }, { headers, download }) => {
  const head = await parse(headers).catch((error) =>
    log.warn(`A mail in the support mailbox was skipped: ${error.message}`),
  );
  if (!head) return;
  if (isDeliveryReport(head)) return takeDeliveryReport({ db, log }, await download());
  const thread = !isAutomatic(head) && (await findThread(db, head));
  if (!thread) return;

  const { ticket, messages } = thread;
  const { reference } = ticket;
  const id = idOfMail(head.messageId ?? headers.toString());
  const { author, held } = judgeReply(head, thread, settings.mail);
  const leaveOut = (reason) =>
    log.warn(`A mail from ${senderOf(head)} about ${reference} was not passed on. ${reason}`);
  /** Tells support too, unless the mail was plainly not meant as an answer. */
  const holdBack = async (about) => {
    leaveOut(HELD_BECAUSE[about]);
    if (about === "discussion" || author === "user") return;
    await queueMail(db, { id: digest(id), reference, audience: "support", kind: "held", about });
  };
  if (held) return holdBack(held);

  const earlier = { reference, texts: quotableTexts(ticket, messages, settings.mail) };
  const body = await parse(await download())
    .then((mail) => replyBody(mail, earlier))
    .catch((error) => log.warn(`A mail about ${reference} could not be read: ${error.message}`));
  if (!body) return holdBack("noText");

  await addMessage(db, ticket, { id, author, body }, settings.tickets).catch((error) => {
    if (!(error instanceof HttpError)) throw error;
    leaveOut(error.message);
  });
};
