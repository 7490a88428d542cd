import { join } from "node:path";
import { z } from "zod";
import { parseEnvironment } from "../settings.js";

const count = (fallback) => z.coerce.number().int().positive().default(fallback);
const seconds = (fallback) => z.coerce.number().positive().max(86_400).default(fallback);

const environmentSchema = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
      .optional(),
    IMAP_URL: z
      .url({ protocol: /^imaps?$/, error: "must start with imap:// or imaps://" })
      .optional(),
    SUPPORT_EMAIL: z
      .email({ pattern: z.regexes.html5Email, error: "must be a plain email address" })
      .optional(),
    MAIL_RETRY_SECONDS: seconds(5),
    IMAP_POLL_SECONDS: seconds(15),
    TICKETS_PER_ADDRESS: count(10),
    TICKETS_PER_CLIENT: count(60),
  })
  .refine((values) => !values.SMTP_URL || values.SUPPORT_EMAIL, {
    path: ["SUPPORT_EMAIL"],
    error: "is needed when SMTP_URL is set",
  });

export const readTicketSettings = (settings, env) => {
  const values = parseEnvironment(environmentSchema, {
    ...env,
    SMTP_URL: settings.smtpUrl,
    IMAP_URL: settings.imapUrl,
    SUPPORT_EMAIL: settings.supportEmail,
  });
  return {
    smtpUrl: values.SMTP_URL,
    imapUrl: values.IMAP_URL,
    supportEmail: values.SUPPORT_EMAIL ?? "support@localhost",
    guideUrl: `${settings.publicUrl.replace(/\/$/, "")}/guide`,
    maildir: join(settings.dataDir, "Maildir"),
    retryMs: values.MAIL_RETRY_SECONDS * 1000,
    pollMs: values.IMAP_POLL_SECONDS * 1000,
    perAddress: values.TICKETS_PER_ADDRESS,
    perClient: values.TICKETS_PER_CLIENT,
  };
};
