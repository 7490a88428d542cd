import { FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { RECORD_KINDS } from "../../../core/model/session.js";
import { distanceM } from "../../../core/utils/geo.js";
import { readFixes } from "./samples.js";

const PROBES = 12;
/** Two exports of one log differ by their rounding. Two loggers in one car differ by more. */
const SAME_FIX_M = 0.2;
const SAME_TIME_MS = 1500;

const holdsPath = async (db, sessionId, path, shiftMs) => {
  for (let probe = 0; probe < PROBES; probe++) {
    const fix = path[Math.floor(((probe + 0.5) * path.length) / PROBES)];
    const tMs = fix.tMs + shiftMs;
    const near = await readFixes(db, sessionId, {
      fromMs: tMs - SAME_TIME_MS,
      toMs: tMs + SAME_TIME_MS,
    });
    if (!near.some((stored) => distanceM(stored, fix) <= SAME_FIX_M)) return false;
  }
  return true;
};

/**
 * The id of a saved session that already holds the drive of `path`, or null. It goes by the fixes,
 * so it knows a drive in another format, with no date, or cut down to one of its laps.
 */
export const findSameDrive = async (db, path, startedAt) => {
  const sessions = await db
    .selectFrom("sessions")
    .select(["id", "startedAt"])
    .select(({ selectFrom }) => {
      const blocks = selectFrom("sampleBlocks")
        .whereRef("sessionId", "=", "sessions.id")
        .where("stream", "=", FIX_STREAM)
        .limit(1);
      return [
        blocks.select("firstMs").orderBy("firstMs").as("firstMs"),
        blocks.select("lastMs").orderBy("firstMs", "desc").as("lastMs"),
      ];
    })
    .where("state", "=", "saved")
    .where("kind", "in", [...RECORD_KINDS, "guest"])
    .execute();

  const [fromMs, toMs] = [path[0].tMs, path.at(-1).tMs];
  for (const { id, firstMs, lastMs, ...session } of sessions) {
    const isAsLong = Math.abs(lastMs - firstMs - (toMs - fromMs)) <= SAME_TIME_MS;
    const shiftMs = isAsLong ? firstMs - fromMs : startedAt - session.startedAt;
    const isWithin =
      fromMs + shiftMs >= firstMs - SAME_TIME_MS && toMs + shiftMs <= lastMs + SAME_TIME_MS;
    if (isWithin && (await holdsPath(db, id, path, shiftMs))) return id;
  }
  return null;
};
