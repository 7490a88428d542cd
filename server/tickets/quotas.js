import { HttpError } from "../http/errors.js";
import { digest } from "./tokens.js";

const HOUR_MS = 3_600_000;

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
