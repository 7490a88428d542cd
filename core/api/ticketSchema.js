import { z } from "zod";
import { t } from "../text/i18n.js";
import { ATTACHMENT_KINDS, TICKET_LIMITS, TICKET_TOPICS } from "./tickets.js";

const text = (name, maxChars, whenEmpty) =>
  z
    .string(whenEmpty)
    .trim()
    .min(1, whenEmpty)
    .max(maxChars, t("support:errors.tooLong", { name, maxChars }))
    .refine((value) => !value.includes("\0"), t("support:errors.badCharacter", { name }));

const id = z.string().regex(/^[\w.:-]{1,100}$/, t("support:errors.id"));

const body = text("message", TICKET_LIMITS.bodyChars, t("support:errors.noMessage"));

const ADDRESS_HINT = t("support:errors.address");

/** What the driver types. The form and the server both check it with these rules. */
export const ticketFormSchema = z.object({
  topic: z.enum(TICKET_TOPICS),
  subject: text("subject", TICKET_LIMITS.subjectChars, t("support:errors.noSubject")).regex(
    /^[^\r\n]*$/,
    t("support:errors.oneLine"),
  ),
  body,
  email: z.string(ADDRESS_HINT).trim().max(254, ADDRESS_HINT).pipe(z.email(ADDRESS_HINT)),
});

export const newTicketSchema = ticketFormSchema.partial({ topic: true, email: true }).extend({
  id: id.optional(),
  /** The account that wrote it, or null for none. Left out, it is whoever is signed in. */
  accountId: id.nullish(),
  diagnostics: text(
    "diagnostics",
    TICKET_LIMITS.diagnosticsChars,
    t("support:errors.emptyDiagnostics"),
  ).optional(),
  /** Files that will be uploaded later, so that support knows to wait for them. */
  attachments: z.array(z.enum(ATTACHMENT_KINDS)).max(ATTACHMENT_KINDS.length).optional(),
});

export const replyFormSchema = z.object({ body });

export const newReplySchema = replyFormSchema.extend({ id: id.optional() });

/** Tickets to look at in one call. `known` is the caller's version, and `id` finds a deleted one. */
export const ticketNewsSchema = z
  .array(
    z.object({
      id: id.optional(),
      reference: z.string(),
      secret: z.string(),
      known: z.string().nullish(),
    }),
  )
  .max(TICKET_LIMITS.newsAtOnce);
