import { openingLine } from "./threading.js";

const FILE_NAMES = { log: "a GPS log", picture: "a picture" };

/** Why a mail in a ticket's thread is not added to the ticket. */
export const HELD_BECAUSE = {
  discussion: "It is a forward, or follows a mail that the driver has not seen.",
  notStaff: "Its sender is neither SUPPORT_EMAIL nor listed in SUPPORT_STAFF.",
  otherReaders: "It was also addressed to someone else, so it may be meant for a colleague.",
  noText: "It has no readable text of its own.",
};

const howToAnswer = (ticket, { imapUrl }) =>
  imapUrl
    ? "Reply to this mail to answer. The driver gets what you write, without the quoted text. To ask a colleague, forward it."
    : `Your answer will not show in the app, because the server has no IMAP_URL. Write to ${ticket.email}.`;

const ticketFacts = (ticket) => {
  const files = JSON.parse(ticket.promisedFiles).map((kind) => FILE_NAMES[kind]);
  return [
    `Driver: ${ticket.email}`,
    `Account: ${ticket.userId ?? "signed out"}`,
    `Topic: ${ticket.topic}`,
    ...(files.length > 0 ? [`To follow when the phone's network allows: ${files.join(", ")}`] : []),
  ].join("\n");
};

// Anyone can type a stranger's address, so mail to the user holds none of the sender's text.
const PARAGRAPHS = {
  ticket: ({ ticket, body, settings }) => [
    body,
    ticketFacts(ticket),
    howToAnswer(ticket, settings),
  ],
  reply: ({ ticket, body, settings }) => [
    "The driver replied:",
    body,
    howToAnswer(ticket, settings),
  ],
  file: ({ ticket, about }) => [
    `The driver attached ${FILE_NAMES[about]}.`,
    about === "log" && `To time it as the app did: laptimer replay ${ticket.reference}-log.csv`,
  ],
  held: ({ about, settings }) => [
    `A reply in this thread was not passed on to the driver. ${HELD_BECAUSE[about]}`,
    `If it was meant for the driver, reply to this mail from ${settings.supportEmail} and add no other recipient.`,
  ],
  receipt: ({ settings }) => [
    "We have your ticket. To add to it, reply to this mail or open Help, My tickets in the app.",
    `The user guide is at ${settings.guideUrl}`,
    "If you sent no ticket, someone typed your address by mistake. You need do nothing.",
  ],
  answer: ({ body }) => [body, "To answer, reply to this mail or use the app."],
};

/** The text of a mail of `kind`. `body` is the message that it carries, if any. */
export const mailText = (kind, facts) =>
  `${[openingLine(facts.ticket.reference), ...PARAGRAPHS[kind](facts)].filter(Boolean).join("\n\n")}\n`;

const VARIANTS = { file: Object.keys(FILE_NAMES), held: Object.keys(HELD_BECAUSE) };

/** All that a reply about this ticket can be repeating. */
export const quotableTexts = (ticket, messages, settings) => [
  ...messages.map((message) => message.body),
  ...Object.keys(PARAGRAPHS).flatMap((kind) =>
    (VARIANTS[kind] ?? [null]).map((about) => mailText(kind, { ticket, about, settings })),
  ),
];
