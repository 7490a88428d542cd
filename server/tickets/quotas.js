import { HttpError } from "../http/errors.js";
import { digest } from "./tokens.js";

const HOUR_MS = 3_600_000;
const TEXT_SHARE = 0.1;
// What the rows of a message and its mail take, beside the text.
const ROW_BYTES = 1000;

/** One key for all spellings that reach the same inbox, such as a.b+1@ and ab+2@. */
export const addressKey = (email) => {
  const [name, domain] = email.toLowerCase().split("@");
  return `address:${name.split("+")[0].replaceAll(".", "")}@${domain}`;
};

/**
 * Counts one use against an hourly limit that all instances share. Call it inside the transaction
 * that does the work, so that refused work is not counted.
 */
export const spendQuota = async (trx, key, limit, what) => {
  const now = Date.now();
  const hour = Math.floor(now / HOUR_MS);
  await trx.deleteFrom("ticketQuotas").where("hour", "<", hour).execute();
  const { used } = await trx
    .insertInto("ticketQuotas")
    .values({ hour, key: digest(key), used: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["hour", "key"])
        .doUpdateSet((eb) => ({ used: eb("ticketQuotas.used", "+", 1) })),
    )
    .returning("used")
    .executeTakeFirstOrThrow();
  if (used <= limit) return;
  const minutes = Math.ceil((HOUR_MS - (now % HOUR_MS)) / 60_000);
  const message = `Too many ${what}: the limit is ${limit} an hour. Try again in ${minutes} min.`;
  throw new HttpError(429, "rate_limited", message);
};

/** The room for all files on tickets with no account. They cannot crowd out the text. */
export const anonymousFileBytes = (limits) => limits.anonymousBytes * (1 - TEXT_SHARE);

/** Counts a message against the room that all tickets with no account share. */
export const spendTextSpace = async (trx, limits, { reference, userId }, text) => {
  if (userId) return;
  await trx
    .updateTable("tickets")
    .set((eb) => ({ textBytes: eb("textBytes", "+", Buffer.byteLength(text) + ROW_BYTES) }))
    .where("reference", "=", reference)
    .execute();
  const { held } = await trx
    .selectFrom("tickets")
    .select(({ fn }) => fn.sum("textBytes").as("held"))
    .where("userId", "is", null)
    .executeTakeFirst();
  if (Number(held) <= limits.anonymousBytes * TEXT_SHARE) return;
  const message =
    "This server has no room for more tickets without an account. Try later, or sign in and write a new one.";
  throw new HttpError(507, "server_full", message);
};
