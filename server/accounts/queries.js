import { createHash, randomBytes, randomUUID } from "node:crypto";

const DAY_MS = 86_400_000;
const TOKEN_IDLE_MS = 365 * DAY_MS;
const ACCOUNTS_OF_AN_ADDRESS = 5;

// A token is 256 random bits, so a fast hash is enough.
export const hashOf = (token) => createHash("sha256").update(token).digest("hex");

/** The new user, or undefined when the handle is taken in any letter case. */
export const insertUser = (db, { handle, email, passwordHash }) =>
  db
    .insertInto("users")
    .values({
      id: randomUUID(),
      handle,
      handleKey: handle.toLowerCase(),
      email,
      passwordHash,
      createdAt: Date.now(),
    })
    .onConflict((conflict) => conflict.column("handleKey").doNothing())
    .returning(["id", "handle"])
    .executeTakeFirst();

export const findUserByHandle = (db, handle) =>
  db
    .selectFrom("users")
    .select(["id", "handle", "passwordHash"])
    .where("handleKey", "=", handle.toLowerCase())
    .executeTakeFirst();

/** The accounts that a handle or an email address names. An address may have several. */
export const findUsersByName = (db, name) =>
  db
    .selectFrom("users")
    .select(["id", "handle", "email", "passwordHash"])
    .where(({ eb, fn }) =>
      eb(name.includes("@") ? fn("lower", ["email"]) : "handleKey", "=", name.toLowerCase()),
    )
    .orderBy("createdAt")
    .limit(ACCOUNTS_OF_AN_ADDRESS)
    .execute();

/** Makes the user's other transactions wait for this one, on both databases. */
export const lockUser = (trx, userId) =>
  trx
    .updateTable("users")
    .set((row) => ({ createdAt: row.ref("createdAt") }))
    .where("id", "=", userId)
    .execute();

export const issueToken = async (db, userId) => {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("tokens")
    .values({ hash: hashOf(token), userId, usedAt: Date.now() })
    .execute();
  return token;
};

export const findUserByToken = async (db, token) => {
  const hash = hashOf(token);
  const now = Date.now();
  const row = await db
    .selectFrom("tokens")
    .innerJoin("users", "users.id", "tokens.userId")
    .select(["users.id", "handle", "email", "usedAt"])
    .where("hash", "=", hash)
    .where("usedAt", ">", now - TOKEN_IDLE_MS)
    .executeTakeFirst();
  if (!row) return null;
  const { usedAt, ...user } = row;
  if (now - usedAt > DAY_MS) {
    // On a full disk this fails, and the user must still get in to delete something.
    await db
      .updateTable("tokens")
      .set({ usedAt: now })
      .where("hash", "=", hash)
      .execute()
      .catch(() => {});
  }
  return user;
};

export const endToken = (db, token) =>
  db.deleteFrom("tokens").where("hash", "=", hashOf(token)).execute();

/** Also ends every reset code, and every token but `keptToken`. */
export const replacePassword = (db, { userId, passwordHash, keptToken = "" }) =>
  db.transaction().execute(async (trx) => {
    await trx.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    await trx.deleteFrom("resetCodes").where("userId", "=", userId).execute();
    await trx
      .deleteFrom("tokens")
      .where("userId", "=", userId)
      .where("hash", "!=", hashOf(keptToken))
      .execute();
  });

export const deleteUser = (db, userId) => db.deleteFrom("users").where("id", "=", userId).execute();
