import { z } from "zod";
import { ATTACHMENT_KINDS, TICKET_LIMITS, TICKET_TOPICS } from "./tickets.js";

const text = (name, maxChars, whenEmpty) =>
  z
    .string(whenEmpty)
    .trim()
    .min(1, whenEmpty)
    .max(maxChars, `Keep the ${name} to ${maxChars} characters or fewer.`)
    .refine((value) => !value.includes("\0"), `The ${name} holds a character that cannot be sent.`);

const id = z.string().regex(/^[\w.:-]{1,100}$/, "An id is 1 to 100 letters, digits or dashes.");

const body = text("message", TICKET_LIMITS.bodyChars, "Write a message.");

const ADDRESS_HINT = "Enter an address such as name@example.com.";

/** What the driver types. The form and the server both check it with these rules. */
export const ticketFormSchema = z.object({
  topic: z.enum(TICKET_TOPICS),
  subject: text("subject", TICKET_LIMITS.subjectChars, "Write a subject.").regex(
    /^[^\r\n]*$/,
    "The subject must be one line.",
  ),
  body,
  email: z.string(ADDRESS_HINT).trim().max(254, ADDRESS_HINT).pipe(z.email(ADDRESS_HINT)),
});

export const newTicketSchema = ticketFormSchema.partial({ topic: true, email: true }).extend({
  id: id.optional(),
  diagnostics: text(
    "diagnostics",
    TICKET_LIMITS.diagnosticsChars,
    "Leave out empty diagnostics.",
  ).optional(),
  /** Files that will be uploaded later, so that support knows to wait for them. */
  attachments: z.array(z.enum(ATTACHMENT_KINDS)).max(ATTACHMENT_KINDS.length).optional(),
});

export const replyFormSchema = z.object({ body });

export const newReplySchema = replyFormSchema.extend({ id: id.optional() });
