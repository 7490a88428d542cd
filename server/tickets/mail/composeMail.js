import { readAttachment } from "../attachments.js";
import { findTicket } from "../tickets.js";
import { OWN_MAIL_HEADER, openingLine, threadHeaders } from "./threading.js";

const FILE_NAMES = { log: "a GPS log", picture: "a picture" };

const messageBody = async (db, { reference, about }) => {
  const { body } = await db
    .selectFrom("ticketMessages")
    .select("body")
    .where("reference", "=", reference)
    .where("id", "=", about)
    .executeTakeFirstOrThrow();
  return body;
};

const howToAnswer = (ticket, { imapUrl }) =>
  imapUrl
    ? "Reply to this mail to answer. The driver gets what you write, without the quoted text."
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

const replayHint = ({ reference }) =>
  `To time it as the app did: laptimer replay ${reference}-log.csv`;

// Anyone can type a stranger's address, so mail to the user holds none of the sender's text.
const CONTENT = {
  ticket: async ({ db, ticket, mail, settings }) => ({
    paragraphs: [await messageBody(db, mail), ticketFacts(ticket), howToAnswer(ticket, settings)],
    attachments: ticket.diagnostics
      ? [{ filename: "diagnostics.txt", content: ticket.diagnostics }]
      : [],
  }),
  reply: async ({ db, ticket, mail, settings }) => ({
    paragraphs: ["The driver replied:", await messageBody(db, mail), howToAnswer(ticket, settings)],
  }),
  file: async ({ db, ticket, mail }) => ({
    paragraphs: [
      `The driver attached ${FILE_NAMES[mail.about]}.`,
      ...(mail.about === "log" ? [replayHint(ticket)] : []),
    ],
    attachments: [await readAttachment(db, ticket.reference, mail.about)],
  }),
  receipt: async ({ settings }) => ({
    paragraphs: [
      "We have your ticket. To add to it, reply to this mail or open Help, My tickets in the app.",
      `The user guide is at ${settings.guideUrl}`,
      "If you sent no ticket, someone typed your address by mistake. You need do nothing.",
    ],
  }),
  answer: async ({ db, mail }) => ({
    paragraphs: [await messageBody(db, mail), "To answer, reply to this mail or use the app."],
  }),
};

/** A queued mail as nodemailer takes it. Every attempt gives the same Message-ID and date. */
export const composeMail = async (db, settings, mail) => {
  const ticket = await findTicket(db, "reference", mail.reference);
  if (!ticket) throw new Error("the ticket was deleted");
  const { paragraphs, attachments } = await CONTENT[mail.kind]({ db, ticket, mail, settings });
  const toSupport = mail.audience === "support";
  const { supportEmail, imapUrl } = settings;
  const subject = `[${ticket.reference}] ${toSupport ? ticket.subject : "Your Lap Timer ticket"}`;
  return {
    ...threadHeaders(ticket, mail, supportEmail),
    fromName: toSupport ? "Lap Timer tickets" : "Lap Timer support",
    to: toSupport ? supportEmail : ticket.email,
    // With no mailbox to read, the only way for an answer to arrive is directly.
    replyTo: toSupport && !imapUrl ? ticket.email : supportEmail,
    subject: ["ticket", "receipt"].includes(mail.kind) ? subject : `Re: ${subject}`,
    date: new Date(mail.createdAt),
    text: `${[openingLine(ticket.reference), ...paragraphs].join("\n\n")}\n`,
    attachments,
    headers: { [OWN_MAIL_HEADER]: ticket.reference },
  };
};
