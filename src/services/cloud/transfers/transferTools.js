// What a handler's `run` works with. docs/data-use.md describes each tool.
import { bytesToHex } from "@noble/hashes/utils.js";
import { blockChecksum, checksumOfBytes } from "../../../../core/api/checksum.js";
import { t } from "../../../../core/text/i18n.js";
import { ApiError, cancelledError } from "../apiError.js";
import { isApproved } from "./jobStatus.js";

const CHUNK_TIMEOUT_MS = 30_000;
// The server reads the whole file back before it answers for the last chunk.
const SERVER_CHECK_BYTES_PER_MS = 20_000;

const naming = (checksum) => `of=${checksum.slice(0, 12)}`;

/** `job()` is the job as it now is. `update(changes)` saves it, and may abort `signal`. */
export const createTransferTools = ({ job, update, signal, pace }, { api, traffic, storage }) => {
  const { files, sha256 } = storage;
  let spentBytes = 0;

  const through = (method) => (verb, path, options) =>
    api[method](verb, path, {
      owner: job().owner,
      kind: job().kind,
      approved: () => isApproved(job(), traffic, spentBytes),
      timeoutMs: CHUNK_TIMEOUT_MS,
      signal,
      onBytes: (bytes) => (spentBytes += bytes),
      ...options,
    });
  const [call, send] = [through("request"), through("send")];

  /** Takes what was spent off the job's "Send now". */
  const settle = () => {
    const { consent } = job();
    const changes = consent ? { consent: { ...consent, bytes: consent.bytes - spentBytes } } : {};
    spentBytes = 0;
    return changes;
  };

  const report = async (changes) => {
    await update({ ...changes, ...settle() });
    if (signal.aborted) throw cancelledError();
  };

  const fileChecksum = (ref, sizeBytes) =>
    blockChecksum({
      sizeBytes,
      sha256,
      read: (offset, length) => {
        if (signal.aborted) throw cancelledError();
        return files.readRange(ref, offset, length);
      },
    });

  const moveChunks = async (fromOffset, sizeBytes, move) => {
    for (let offset = fromOffset; offset < sizeBytes;) {
      if (offset !== job().offset) await report({ offset });
      const reached = await pace.timed(sizeBytes - offset, (length) => move(offset, length));
      if (!(reached > offset)) throw new Error(t("cloud:errors.nothingTaken"));
      offset = reached;
    }
  };

  const upload = async ({ ref, bytes, beginPath, beginBody, chunkPath, headers, ...facts }) => {
    const sizeBytes = bytes?.length ?? (await files.fileSize(ref));
    if (!sizeBytes) throw new Error(t("cloud:errors.fileGone"));
    const checksum = bytes
      ? await checksumOfBytes(bytes, sha256)
      : (job().checksum ?? (await fileChecksum(ref, sizeBytes)));
    await report({ ...facts, direction: "up", totalBytes: sizeBytes, checksum });

    const patient = {
      headers,
      timeoutMs: CHUNK_TIMEOUT_MS + sizeBytes / SERVER_CHECK_BYTES_PER_MS,
    };
    const begun = await call("POST", beginPath, {
      body: { ...beginBody, sizeBytes, checksum },
      ...patient,
    });
    await moveChunks(begun.offset, sizeBytes, async (offset, length) => {
      const end = offset + length;
      const body = bytes?.slice(offset, end) ?? (await files.readRange(ref, offset, length));
      const query = `offset=${offset}&sha256=${bytesToHex(await sha256(body))}&${naming(checksum)}`;
      const options = { body, ...(end === sizeBytes ? patient : { headers }) };
      return (await call("PUT", `${chunkPath}?${query}`, options)).offset;
    });
  };

  const download = async ({ ref: newRef, path, sizeBytes, checksum, ...facts }) => {
    const { partial } = job();
    const ref = partial?.checksum === checksum ? partial.ref : newRef;
    if (partial && partial.checksum !== checksum) await files.deleteFile(partial.ref);
    const offset = (await files.fileSize(ref)) ?? 0;
    const start = { direction: "down", totalBytes: sizeBytes, offset, partial: { ref, checksum } };
    await report({ ...facts, ...start });

    await moveChunks(offset, sizeBytes, async (from, length) => {
      const { status, bytes } = await send("GET", `${path}?${naming(checksum)}`, {
        headers: { range: `bytes=${from}-${from + length - 1}` },
        expectedBytes: length,
      });
      if (status !== 206) throw new ApiError("bad_reply", t("cloud:errors.notAPart"));
      await files.appendBytes(ref, bytes);
      return from + bytes.length;
    });

    const isIntact = (await fileChecksum(ref, sizeBytes)) === checksum;
    if (!isIntact) await files.deleteFile(ref);
    await update({ partial: null, offset: isIntact ? sizeBytes : 0 });
    if (!isIntact) throw new ApiError("bad_checksum", t("cloud:errors.damaged"));
    return ref;
  };

  return { call, upload, download, settle };
};
