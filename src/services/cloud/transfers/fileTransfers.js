// The two halves of moving a stored file, `job.payload.ref`, that handlers are built from.
import { bytesToHex } from "@noble/hashes/utils.js";
import { blockChecksum } from "../../../../core/api/checksum.js";
import { t } from "../../../../core/text/i18n.js";
import { ApiError } from "../apiError.js";

// The server reads the whole file back before it answers for the last chunk.
const SERVER_CHECK_BYTES_PER_MS = 20_000;
const checkTimeoutMs = (job) => 30_000 + job.totalBytes / SERVER_CHECK_BYTES_PER_MS;

const checksumOf = ({ files, sha256 }, job, signal) =>
  blockChecksum({
    sizeBytes: job.totalBytes,
    sha256,
    read: (offset, length) => {
      if (signal.aborted) throw new ApiError("cancelled", t("common:errors.cancelled"));
      return files.readRange(job.payload.ref, offset, length);
    },
  });

/** `payload` is `{ref, beginPath, beginBody, chunkPath}`. */
export const fileUpload = (storage) => ({
  open: async (job, call, { signal, remember }) => {
    const { ref, beginPath, beginBody } = job.payload;
    if ((await storage.files.fileSize(ref)) !== job.totalBytes) {
      throw new Error(t("cloud:errors.fileGone"));
    }
    const checksum = job.payload.checksum ?? (await checksumOf(storage, job, signal));
    await remember({ checksum });
    const body = { ...beginBody, sizeBytes: job.totalBytes, checksum };
    const { offset } = await call("POST", beginPath, { body, timeoutMs: checkTimeoutMs(job) });
    return { offset };
  },

  move: async (job, { offset, length }, call) => {
    const body = await storage.files.readRange(job.payload.ref, offset, length);
    const query = `offset=${offset}&sha256=${bytesToHex(await storage.sha256(body))}`;
    const patience = offset + length === job.totalBytes && { timeoutMs: checkTimeoutMs(job) };
    return (await call("PUT", `${job.payload.chunkPath}?${query}`, { body, ...patience })).offset;
  },
});

/** `payload` is `{ref, path, checksum}`. The partial file's size is the offset. */
export const fileDownload = (storage) => {
  const { files } = storage;
  return {
    open: async ({ payload }) => ({ offset: (await files.fileSize(payload.ref)) ?? 0 }),

    move: async ({ payload }, { offset, length }, _call, { send }) => {
      const { status, bytes } = await send("GET", payload.path, {
        headers: { range: `bytes=${offset}-${offset + length - 1}` },
        expectedBytes: length,
      });
      if (status !== 206) throw new ApiError("bad_reply", t("cloud:errors.notAPart"));
      await files.appendBytes(payload.ref, bytes);
      return offset + bytes.length;
    },

    finish: async (job, _call, { signal }) => {
      const { ref, checksum } = job.payload;
      if (!checksum || (await checksumOf(storage, job, signal)) === checksum) return;
      await files.deleteFile(ref);
      throw new ApiError("bad_checksum", t("cloud:errors.damaged"));
    },

    discard: ({ payload }) => files.deleteFile(payload.ref),
  };
};
