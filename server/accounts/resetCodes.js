import { randomInt } from "node:crypto";
import { RESET_CODE_MINUTES } from "../../core/api/accountRules.js";
import { findUsersByName, hashOf, lockUser } from "./queries.js";

// No two of these look alike. Twelve of them hold 58 bits.
const ALPHABET = "ACDEFGHJKMNPQRTUVWXYZ3456789";
const CODE_LENGTH = 12;
// Anyone can ask for a mail, so asking neither ends an earlier code nor floods the inbox.
const MAILED_AT_A_TIME = 3;

const hashOfCode = (code) => hashOf(code.toUpperCase().replace(/[^A-Z0-9]/g, ""));

export const issueResetCode = async (db, userId) => {
  const symbols = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  const code = symbols.join("").match(/.{4}/g).join("-");
  const expiresAt = Date.now() + RESET_CODE_MINUTES * 60_000;
  await db
    .insertInto("resetCodes")
    .values({ hash: hashOfCode(code), userId, expiresAt })
    .execute();
  return code;
};

/** Uses the code up, and gives whichever of `users` it was issued to. */
export const redeemResetCode = async (db, users, code) => {
  for (const user of users) {
    const { numDeletedRows } = await db
      .deleteFrom("resetCodes")
      .where((eb) => eb.and({ hash: hashOfCode(code), userId: user.id }))
      .where("expiresAt", ">", Date.now())
      .executeTakeFirst();
    if (numDeletedRows > 0) return user;
  }
  return null;
};

const issueUnlessFlooded = (db, userId) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    await trx.deleteFrom("resetCodes").where("expiresAt", "<=", Date.now()).execute();
    const live = await trx
      .selectFrom("resetCodes")
      .select("hash")
      .where("userId", "=", userId)
      .execute();
    return live.length < MAILED_AT_A_TIME ? issueResetCode(trx, userId) : null;
  });

export const mailResetCodes = async ({ db, mailer }, name) => {
  for (const { id, handle, email } of await findUsersByName(db, name)) {
    const code = await issueUnlessFlooded(db, id);
    if (!code) continue;
    const text = [
      `Enter this code in Lap Timer to choose a new password for ${handle}:`,
      code,
      `It works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join("\n\n");
    await mailer.send({ to: email, subject: "Your Lap Timer password", text });
  }
};
