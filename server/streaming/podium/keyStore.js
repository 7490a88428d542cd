import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const CIPHER = "aes-256-gcm";

/** The secret lies beside the database, not in it, so a database dump gives no key away. */
const loadSecret = (dataDir) => {
  const file = join(dataDir, "streaming.secret");
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      // Another instance was first.
      if (error.code !== "EEXIST") throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file);
};

/** Users' streaming keys, each encrypted and bound to its user. */
export const createKeyStore = (db, dataDir) => {
  const secret = loadSecret(dataDir);

  const seal = (userId, key) => {
    const nonce = randomBytes(12);
    const cipher = createCipheriv(CIPHER, secret, nonce).setAAD(Buffer.from(userId));
    const text = Buffer.concat([cipher.update(key), cipher.final()]);
    return [nonce, text, cipher.getAuthTag()].map((part) => part.toString("hex")).join(".");
  };

  const unseal = (userId, sealedKey) => {
    const [nonce, text, tag] = sealedKey.split(".").map((part) => Buffer.from(part, "hex"));
    const decipher = createDecipheriv(CIPHER, secret, nonce).setAAD(Buffer.from(userId));
    try {
      return Buffer.concat([decipher.setAuthTag(tag).update(text), decipher.final()]).toString();
    } catch {
      // The database was restored without its secret. The user enters the key again.
      return null;
    }
  };

  return {
    read: async (userId) => {
      const row = await db
        .selectFrom("streamingKeys")
        .select("sealedKey")
        .where("userId", "=", userId)
        .executeTakeFirst();
      return row ? unseal(userId, row.sealedKey) : null;
    },
    write: (userId, key) => {
      const sealedKey = seal(userId, key);
      return db
        .insertInto("streamingKeys")
        .values({ userId, sealedKey })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet({ sealedKey }))
        .execute();
    },
    remove: (userId) => db.deleteFrom("streamingKeys").where("userId", "=", userId).execute(),
  };
};
