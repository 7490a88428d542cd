import { createHash, randomBytes, randomInt, timingSafeEqual } from "node:crypto";

// No vowels and no look-alikes: a reference gets read out over the phone.
const REFERENCE_LETTERS = "23456789BCDFGHJKMNPQRSTVWXZ";

const referencePart = () =>
  Array.from({ length: 4 }, () => REFERENCE_LETTERS[randomInt(REFERENCE_LETTERS.length)]).join("");

export const newReference = () => `LT-${referencePart()}-${referencePart()}`;

export const newToken = () => randomBytes(16).toString("hex");

export const digest = (...values) =>
  createHash("sha256").update(JSON.stringify(values)).digest("hex").slice(0, 32);

export const isSameSecret = (given, stored) =>
  timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(stored)));
