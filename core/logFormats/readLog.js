import { Buffer } from "buffer";
import { readGnssCapture } from "../devices/protocols/gnssStream.js";
import { t } from "../text/i18n.js";
import { readCsv } from "./readCsv.js";
import { readRaceChrono } from "./readRaceChrono.js";
import { readVbo } from "./readVbo.js";

export const MAX_IMPORT_BYTES = 64_000_000;

/** Refuses an oversized file. Call it with the size on disk, before the file is read. */
export const checkLogSize = (byteCount) => {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new Error(
    t("logs:errors.tooLarge", {
      byteCount: Math.ceil(byteCount / 1e6),
      limit: MAX_IMPORT_BYTES / 1e6,
    }),
  );
};

const readCapture = (bytes) => {
  const { badFrames, ...capture } = readGnssCapture(bytes);
  return capture.fixes.length > 0 ? { format: "gnss", ...capture } : null;
};

const whyUnreadable = (text) => {
  if (text.trim() === "") return t("logs:errors.empty");
  if (text.startsWith("PK\x03\x04")) {
    return t("logs:errors.zip");
  }
  if (/\$G[A-Z](RMC|GGA),/.test(text)) return t("logs:errors.nmeaEmpty");
  if (/^This file is created using RaceChrono/i.test(text)) {
    return t("logs:errors.raceChronoCut");
  }
  return t("logs:errors.unknownFormat");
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
  if (log.fixes.length === 0) throw new Error(t("logs:errors.noPositions"));
  return { track: null, venue: null, ...log };
};
