import { isTemporary } from "../apiError.js";

const KIB = 1024;
export const MIN_CHUNK_BYTES = 32 * KIB;
export const MAX_CHUNK_BYTES = 384 * KIB;
const SLOW_CHUNK_MS = 4000;

const RETRY_AFTER_PROGRESS_MS = 1000;
const FIRST_BACK_OFF_MS = 15_000;
const LONGEST_BACK_OFF_MS = 3_600_000;
export const MAX_TIMED_RETRIES = 10;

/** A broken connection wastes one chunk, so chunks grow only while the link is quick. */
export const nextChunkBytes = (chunkBytes, tookMs) =>
  tookMs > SLOW_CHUNK_MS
    ? Math.max(MIN_CHUNK_BYTES, chunkBytes / 2)
    : Math.min(MAX_CHUNK_BYTES, chunkBytes * 2);

const CURED_BY_RESUMING = ["wrong_offset", "bad_chunk", "blocked"];

export const mayPassByItself = (error) =>
  isTemporary(error) || CURED_BY_RESUMING.includes(error.code);

/** How long to wait after `error`, or null to stop until the user or the network changes that. */
export const retryDelayMs = (error, { failures, madeProgress }) => {
  if (!mayPassByItself(error) || failures > MAX_TIMED_RETRIES) return null;
  const backOffMs = madeProgress
    ? RETRY_AFTER_PROGRESS_MS
    : Math.min(LONGEST_BACK_OFF_MS, FIRST_BACK_OFF_MS * 2 ** (failures - 1));
  return Math.max(backOffMs, Math.min(LONGEST_BACK_OFF_MS, error.retryAfterMs ?? 0));
};

/** What "Send now" may spend: the rest of the file, and a little for headers and cut chunks. */
export const allowanceFor = (remainingBytes) => Math.ceil(remainingBytes * 1.05) + MAX_CHUNK_BYTES;
