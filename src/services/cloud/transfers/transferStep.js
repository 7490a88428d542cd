import { t } from "../../../../core/text/i18n.js";
import { MIN_CHUNK_BYTES, nextChunkBytes } from "./pacing.js";

const CHUNK_TIMEOUT_MS = 30_000;

export const newConnection = () => ({
  isOpen: false,
  madeProgress: false,
  chunkBytes: MIN_CHUNK_BYTES,
});

/**
 * Takes a job one step: learns its offset, moves a chunk, or finishes. Resolves to whether it is
 * done. `connection` is what is known since the job last opened, and is changed in place.
 */
export const takeStep = async ({ job, handler, connection, signal, api, update, now }) => {
  let { allowanceBytes } = job;
  const through = (method) => (verb, path, options) =>
    api[method](verb, path, {
      kind: job.kind,
      approved: allowanceBytes > 0,
      timeoutMs: CHUNK_TIMEOUT_MS,
      signal,
      onBytes: (bytes) => (allowanceBytes -= bytes),
      ...options,
    });
  const call = through("request");
  const tools = {
    send: through("send"),
    signal,
    remember: (facts) => update({ payload: { ...job.payload, ...facts } }),
  };

  const changes = {};
  try {
    if (!connection.isOpen) {
      const { offset, totalBytes = job.totalBytes } = await handler.open(job, call, tools);
      Object.assign(changes, { offset, totalBytes });
      connection.isOpen = true;
    } else if (job.offset < job.totalBytes) {
      const startedAt = now();
      const length = Math.min(connection.chunkBytes, job.totalBytes - job.offset);
      changes.offset = await handler.move(job, { offset: job.offset, length }, call, tools);
      if (!(changes.offset > job.offset)) throw new Error(t("cloud:errors.nothingTaken"));
      connection.chunkBytes = nextChunkBytes(connection.chunkBytes, now() - startedAt);
    } else {
      await handler.finish?.(job, call, tools);
      return true;
    }
    // Only new ground counts, or a server that keeps forgetting would be retried for ever.
    if (changes.offset > job.furthestOffset) {
      Object.assign(changes, { furthestOffset: changes.offset, failures: 0 });
      connection.madeProgress = true;
    }
    return false;
  } finally {
    await update(changes, job.allowanceBytes - allowanceBytes);
  }
};
