// Each ticket has two tokens. Support's travels only in mail to support and the user's only in mail
// to the user, so the token that a reply carries shows which side wrote it.

export const OWN_MAIL_HEADER = "x-laptimer-ticket";

/** The first line of all our mail. A reply is cut where it repeats this line without quote marks. */
export const openingLine = (reference) => `== Lap Timer ticket ${reference} ==`;

export const threadHeaders = (ticket, mail, supportEmail) => {
  const token = mail.audience === "support" ? ticket.supportToken : ticket.userToken;
  const tail = `lt-${token}@${supportEmail.split("@")[1]}`;
  // Some providers replace Message-ID. Replies keep References too, so the token survives that.
  return { messageId: `<${mail.id}.${tail}>`, references: `<thread.${tail}>` };
};

/** The tokens in a reply's headers, nearest first. */
export const tokensIn = ({ inReplyTo, references = [] }) => {
  const ids = [inReplyTo, ...[references].flat().reverse()].join(" ");
  const tokens = Array.from(ids.matchAll(/\.lt-([0-9a-f]{32})@/g), (match) => match[1]);
  return [...new Set(tokens)].slice(0, 10);
};
