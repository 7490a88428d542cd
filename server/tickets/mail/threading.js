// Each ticket has two tokens. Support's travels only in mail to support and the user's only in mail
// to the user, so the token that a reply carries shows which side's thread it is in.

export const OWN_MAIL_HEADER = "x-laptimer-ticket";

export const SENDER_NAMES = { support: "Lap Timer tickets", user: "Lap Timer support" };

const THREAD_ROOT = "thread";
const OWN_ID = /<(\w+)\.lt-([0-9a-f]{32})@/g;

/** The first line of all our mail, which shows where a reply begins to repeat it. */
export const openingLine = (reference) => `== Lap Timer ticket ${reference} ==`;

export const threadHeaders = (ticket, mail, from) => {
  const token = mail.audience === "support" ? ticket.supportToken : ticket.userToken;
  const tail = `lt-${token}@${from.split("@")[1]}`;
  // Some providers replace Message-ID. Replies keep References too, so the token survives that.
  return { messageId: `<${mail.id}.${tail}>`, references: `<${THREAD_ROOT}.${tail}>` };
};

/** The ids of our own making in a text, each as `{mailId, token}`. */
export const ownIdsIn = (text = "") =>
  Array.from(text.matchAll(OWN_ID), ([, mailId, token]) => ({ mailId, token }));

/** The ids of the mails that a reply follows, nearest first. */
export const ancestorsOf = ({ inReplyTo, references = [] }) => [
  ...new Set([inReplyTo, ...[references].flat().reverse()].filter(Boolean)),
];

/** Whether it answers one of our mails, and not a forward of it or somebody's reply. */
export const answersOwnMail = (mail) => {
  const [[parent] = [], [grandparent] = []] = ancestorsOf(mail).slice(0, 2).map(ownIdsIn);
  return Boolean(parent) || grandparent?.mailId === THREAD_ROOT;
};
