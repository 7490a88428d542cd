import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";

const optionalUrl = z.url().optional();

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default(envPaths("laptimer", { suffix: "" }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: optionalUrl,
  TRUST_PROXY: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  USER_QUOTA_MB: z.coerce.number().positive().default(20_000),
  SMTP_URL: optionalUrl,
  SUPPORT_EMAIL: z.string().optional(),
  IMAP_URL: optionalUrl,
  PLATFORM_API_URL: optionalUrl,
  PLATFORM_STREAM_URL: optionalUrl,
});

/** The variables of `schema` from `env`, where an empty one counts as not set. */
export const parseEnvironment = (schema, env) => {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data, error } = schema.safeParse(given);
  if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
  return data;
};

export const readSettings = (env) => {
  const values = parseEnvironment(environmentSchema, env);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL ?? `http://${values.HOST}:${values.PORT}`,
    mediaDir: resolve(values.DATA_DIR, "media"),
    trustProxy: values.TRUST_PROXY ?? false,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    userQuotaBytes: values.USER_QUOTA_MB * 1e6,
    smtpUrl: values.SMTP_URL,
    supportEmail: values.SUPPORT_EMAIL,
    imapUrl: values.IMAP_URL,
    platformApiUrl: values.PLATFORM_API_URL,
    platformStreamUrl: values.PLATFORM_STREAM_URL,
  };
};
