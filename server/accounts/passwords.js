import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// Kept beside each hash, so that a later version can raise the cost.
const COST = { N: 2 ** 15, r: 8, p: 3 };

// Keyboards differ in how they compose an accented letter.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, 32, { ...cost, maxmem: 2 ** 28 });

export const hashPassword = async (password) => {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
};

const passwordMatches = async (password, stored) => {
  const [, N, r, p, salt, key] = stored.split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
};

/** The first of `users` with this password. With no users it takes as long, so it reveals none. */
export const findByPassword = async (users, password) => {
  if (users.length === 0) await hashPassword(password);
  for (const user of users) if (await passwordMatches(password, user.passwordHash)) return user;
  return null;
};
