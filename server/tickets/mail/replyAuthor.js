import { digest } from "../tokens.js";
import { ancestorsOf, answersOwnMail } from "./threading.js";

// How mail clients mark a forward in English, German, French, Spanish, Portuguese and Dutch.
const FORWARD = /^(re:\s*)*(fwd?|wg|tr|rv|enc|doorst)\s?:/i;

/** The id under which the mail with this Message-ID joins a conversation. */
export const idOfMail = (messageId) => `mail-${digest(messageId)}`;

const addressesIn = (...fields) =>
  fields
    .flat()
    .flatMap((field) => field?.value ?? [])
    .flatMap((entry) => entry.group ?? entry)
    .map(({ address = "" }) => address.toLowerCase());

export const senderOf = (mail) => addressesIn(mail.from)[0] ?? "";

/**
 * Whose message a mail in a ticket's thread is: `{author}`, or `{held}` with the reason why it is
 * not for the driver's eyes. Colleagues who discuss a ticket carry its token too, so the token
 * alone proves nothing. `side` is the thread that the mail is in.
 */
export const judgeReply = (mail, { ticket, side, messages }, settings) => {
  const { supportEmail, from, staff, imapUrl } = settings;
  const sender = senderOf(mail);
  const driver = ticket.email.toLowerCase();
  // SUPPORT_EMAIL may be an alias of the mailbox, whose replies then bear its own address.
  const mailboxUser = decodeURIComponent(new URL(imapUrl).username);
  const desk = [supportEmail, from, mailboxUser]
    .filter(Boolean)
    .map((address) => address.toLowerCase());
  const isStaff = [...desk, ...staff].includes(sender);

  if (!isStaff) {
    // A driver may answer from another address, but only they hold our mail to them.
    const isDriver = sender === driver || (side === "user" && answersOwnMail(mail));
    if (isDriver) return { author: "user" };
  }

  const parentId = idOfMail(ancestorsOf(mail)[0]);
  const followsConversation =
    (side === "support" && answersOwnMail(mail)) || messages.some(({ id }) => id === parentId);
  if (!followsConversation || FORWARD.test(mail.subject)) return { held: "discussion" };
  if (!isStaff) return { held: "notStaff" };

  const hasOtherReaders = addressesIn(mail.to, mail.cc).some(
    (address) => ![...desk, driver, sender].includes(address),
  );
  return hasOtherReaders ? { held: "otherReaders" } : { author: "support" };
};
