import { Buffer } from "buffer";
import { readCsv } from "./readCsv.js";

export const MAX_LOG_BYTES = 64_000_000;

/** Refuses an oversized file. Call it with the size on disk, before the file is read. */
export const checkLogSize = (byteCount) => {
  if (byteCount <= MAX_LOG_BYTES) return;
  throw new Error(
    `The file is ${Math.ceil(byteCount / 1e6)} MB, over the limit of ${MAX_LOG_BYTES / 1e6} MB. ` +
      "Export a shorter part of it.",
  );
};

// UTF-16 with a byte-order mark is what a spreadsheet calls "Unicode text".
const decodeText = (bytes) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
    .toString(bytes[0] === 0xff && bytes[1] === 0xfe ? "utf16le" : "utf8")
    .replace(/^\ufeff/, "")
    .replace(/\r+\n?/g, "\n");

/**
 * Reads a logger's file, whose format is told from its content.
 * Gives `{format, fixes, channelRows, track, startedAt}` or throws an Error that names the cause.
 */
export const readLog = (bytes) => {
  checkLogSize(bytes.length);
  if (bytes.length === 0) throw new Error("The file is empty.");
  const log = readCsv(decodeText(bytes));
  if (!log) throw new Error("The file's format is unknown. It needs the columns tMs, lat and lon.");
  if (log.fixes.length === 0) throw new Error("The file holds no GPS positions.");
  return { channelRows: [], track: null, startedAt: null, ...log };
};
