import { Buffer } from "buffer";
import { readGnssCapture } from "../devices/protocols/gnssStream.js";
import { readCsv } from "./readCsv.js";
import { readRaceChrono } from "./readRaceChrono.js";
import { readVbo } from "./readVbo.js";

export const MAX_IMPORT_BYTES = 64_000_000;

/** Refuses an oversized file. Call it with the size on disk, before the file is read. */
export const checkLogSize = (byteCount) => {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new Error(
    `The file is ${Math.ceil(byteCount / 1e6)} MB, over the limit of ${MAX_IMPORT_BYTES / 1e6} MB. ` +
      "Export a shorter part of it.",
  );
};

const readCapture = (bytes) => {
  const { badFrames, ...capture } = readGnssCapture(bytes);
  return capture.fixes.length > 0 ? { format: "gnss", ...capture } : null;
};

const whyUnreadable = (text) => {
  if (text.trim() === "") return "The file is empty.";
  if (text.startsWith("PK\x03\x04")) {
    return "The file is a zip archive or a workbook. Export the log as CSV or VBO.";
  }
  if (/\$G[A-Z](RMC|GGA),/.test(text)) return "The NMEA file holds no valid GPS position.";
  if (/^This file is created using RaceChrono/i.test(text)) {
    return "The RaceChrono file is cut off before its columns, or is not CSV format 2 or 3.";
  }
  return (
    "The file's format is unknown. The app reads VBO, NMEA, UBX, RaceChrono CSV, " +
    "and CSV with the columns tMs, lat and lon. Text must be saved as UTF-8."
  );
};

/**
 * Reads a logger's file, whose format is told from its content. Gives
 * `{format, fixes, channelRows, track, venue, startedAt}` or throws an Error that names the cause.
 */
export const readLog = (bytes) => {
  checkLogSize(bytes.length);
  const text = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
    .toString("utf8")
    .replace(/^\ufeff/, "")
    .replace(/\r+\n?/g, "\n");
  const log = readVbo(text) ?? readCsv(text) ?? readRaceChrono(text) ?? readCapture(bytes);
  if (!log) throw new Error(whyUnreadable(text));
  if (log.fixes.length === 0) throw new Error("The file holds no GPS positions.");
  return { track: null, venue: null, ...log };
};
