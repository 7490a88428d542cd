import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { isLoopback } from "./mail/connections.js";

const count = (fallback) => z.coerce.number().int().positive().default(fallback);
const seconds = (fallback) => z.coerce.number().positive().max(86_400).default(fallback);
const address = (...schemes) =>
  z
    .url({
      protocol: new RegExp(`^(${schemes.join("|")})$`),
      error: `must start with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    })
    .optional();
const email = z.email({ pattern: z.regexes.html5Email, error: "must be a plain email address" });
const emailList = z
  .string()
  .transform((list) => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
  .pipe(z.array(email));

// Each setting, and those of which it needs at least one beside it.
const COMPANIONS = [
  ["SMTP_URL", "SUPPORT_EMAIL"],
  ["MAIL_OAUTH_CLIENT_ID", "MAIL_OAUTH_URL"],
  ["MAIL_OAUTH_URL", "MAIL_OAUTH_CLIENT_ID"],
  ["MAIL_OAUTH_URL", "MAIL_OAUTH_CLIENT_SECRET", "MAIL_OAUTH_REFRESH_TOKEN"],
];

const environmentSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    DATA_DIR: z.string().default(envPaths("laptimer", { suffix: "" }).data),
    DATABASE_URL: address("postgres", "postgresql"),
    PUBLIC_URL: address("http", "https"),
    TRUST_PROXY: z.string().optional(),
    REQUESTS_PER_MINUTE: count(1200),
    USER_QUOTA_MB: z.coerce.number().positive().default(20_000),
    MAX_RENDERS: z.coerce.number().int().min(1).max(64).default(2),
    SMTP_URL: address("smtp", "smtps"),
    IMAP_URL: address("imap", "imaps"),
    SUPPORT_EMAIL: email.optional(),
    SUPPORT_STAFF: emailList.default([]),
    MAIL_FROM: email.optional(),
    MAIL_OAUTH_URL: address("http", "https").refine(
      (url) => !url?.startsWith("http:") || (URL.canParse(url) && isLoopback(url)),
      "must start with https://",
    ),
    MAIL_OAUTH_CLIENT_ID: z.string().optional(),
    MAIL_OAUTH_CLIENT_SECRET: z.string().optional(),
    MAIL_OAUTH_REFRESH_TOKEN: z.string().optional(),
    MAIL_OAUTH_SCOPE: z.string().optional(),
    MAIL_RETRY_SECONDS: seconds(5),
    IMAP_POLL_SECONDS: seconds(15),
    TICKETS_PER_ADDRESS: count(10),
    TICKETS_PER_CLIENT: count(60),
    ANONYMOUS_TICKETS_MB: z.coerce.number().positive().default(1000),
    ANONYMOUS_TICKET_DAYS: z.coerce.number().positive().max(36_500).default(90),
    PLATFORM_API_URL: address("http", "https"),
    PLATFORM_STREAM_URL: z.url().optional(),
    PLATFORM_APP_NAME: z.string().default("Lap Timer"),
  })
  .superRefine((values, context) => {
    for (const [name, ...companions] of COMPANIONS) {
      if (!values[name] || companions.some((companion) => values[companion])) continue;
      const message = `is needed when ${name} is set`;
      context.addIssue({ code: "custom", path: [companions.join(" or ")], message });
    }
  });

const mailSettings = (values, publicUrl) => {
  const supportEmail = values.SUPPORT_EMAIL ?? "support@localhost";
  return {
    smtpUrl: values.SMTP_URL,
    imapUrl: values.IMAP_URL,
    oauth: values.MAIL_OAUTH_URL && {
      url: values.MAIL_OAUTH_URL,
      clientId: values.MAIL_OAUTH_CLIENT_ID,
      clientSecret: values.MAIL_OAUTH_CLIENT_SECRET,
      refreshToken: values.MAIL_OAUTH_REFRESH_TOKEN,
      scope: values.MAIL_OAUTH_SCOPE,
    },
    supportEmail,
    staff: values.SUPPORT_STAFF,
    from: values.MAIL_FROM ?? supportEmail,
    guideUrl: `${publicUrl}/guide`,
    maildir: resolve(values.DATA_DIR, "Maildir"),
    retryMs: values.MAIL_RETRY_SECONDS * 1000,
    pollMs: values.IMAP_POLL_SECONDS * 1000,
  };
};

/** Every setting, checked before anything starts. An empty variable counts as not set. */
export const readSettings = (env) => {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data: values, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
  const publicUrl = values.PUBLIC_URL?.replace(/\/$/, "") ?? `http://${values.HOST}:${values.PORT}`;
  return {
    host: values.HOST,
    port: values.PORT,
    publicUrl,
    dataDir: resolve(values.DATA_DIR),
    mediaDir: resolve(values.DATA_DIR, "media"),
    databaseUrl: values.DATABASE_URL,
    trustProxy: values.TRUST_PROXY ?? false,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    userQuotaBytes: values.USER_QUOTA_MB * 1e6,
    maxRenders: values.MAX_RENDERS,
    platformApiUrl: values.PLATFORM_API_URL,
    platformStreamUrl: values.PLATFORM_STREAM_URL,
    platformAppName: values.PLATFORM_APP_NAME,
    mail: mailSettings(values, publicUrl),
    tickets: {
      perAddress: values.TICKETS_PER_ADDRESS,
      perClient: values.TICKETS_PER_CLIENT,
      anonymousBytes: values.ANONYMOUS_TICKETS_MB * 1e6,
      anonymousKeptMs: Math.round(values.ANONYMOUS_TICKET_DAYS * 86_400_000),
    },
  };
};
