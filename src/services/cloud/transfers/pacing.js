import { isTemporary } from "../apiError.js";

const KIB = 1024;
const MIN_CHUNK_BYTES = 32 * KIB;
export const MAX_CHUNK_BYTES = 384 * KIB;
const SLOW_CHUNK_MS = 4000;

const RETRY_AFTER_PROGRESS_MS = 1000;
const FIRST_BACK_OFF_MS = 15_000;
const LONGEST_BACK_OFF_MS = 3_600_000;
export const MAX_TIMED_RETRIES = 10;

/** A broken connection wastes one chunk, so chunks grow only while the link is quick. */
export const createPace = (now) => {
  let chunkBytes = MIN_CHUNK_BYTES;
  return {
    chunkBytes: () => chunkBytes,
    reset: () => void (chunkBytes = MIN_CHUNK_BYTES),
    /** Calls `move(length)` for the next chunk, and sizes the one after by how long it took. */
    timed: async (remainingBytes, move) => {
      const [startedAt, length] = [now(), Math.min(chunkBytes, remainingBytes)];
      const result = await move(length);
      if (now() - startedAt > SLOW_CHUNK_MS) chunkBytes = Math.max(MIN_CHUNK_BYTES, chunkBytes / 2);
      else if (length === chunkBytes) chunkBytes = Math.min(MAX_CHUNK_BYTES, chunkBytes * 2);
      return result;
    },
  };
};

const CURED_BY_RESUMING = ["wrong_offset", "bad_chunk", "blocked", "changed"];

export const mayPassByItself = (error) =>
  isTemporary(error) || CURED_BY_RESUMING.includes(error.code);

/** How long to wait after `error`, or null to stop until the user or the network changes that. */
export const retryDelayMs = (error, { failures, madeProgress, isCheap }) => {
  if (!mayPassByItself(error) || (failures > MAX_TIMED_RETRIES && !isCheap)) return null;
  const backOffMs = madeProgress
    ? RETRY_AFTER_PROGRESS_MS
    : Math.min(LONGEST_BACK_OFF_MS, FIRST_BACK_OFF_MS * 2 ** (failures - 1));
  return Math.max(backOffMs, Math.min(LONGEST_BACK_OFF_MS, error.retryAfterMs ?? 0));
};

/** What "Send now" may spend: the rest of the file, and a little for headers and cut chunks. */
export const allowanceFor = (remainingBytes) => Math.ceil(remainingBytes * 1.05) + MAX_CHUNK_BYTES;
