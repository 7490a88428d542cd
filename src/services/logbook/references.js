import { sql } from "kysely";
import { trackLocation } from "../../../core/tracks/trackRows.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { findAllTimeBest, getLap } from "./laps.js";
import { readFixes } from "./samples.js";

/** Fixes from just outside a lap let its ends be placed exactly. */
const MARGIN_MS = 3000;
const SAME_VENUE_M = 2500;
const SAME_LAYOUT_SHARE = 0.06;

const chosenLap = (db, { trackId, vehicleId, options: { reference, referenceLapId } }) => {
  if (reference === "lap") return getLap(db, referenceLapId);
  if (reference === "allTimeBest" && trackId) return findAllTimeBest(db, { trackId, vehicleId });
  return null;
};

/**
 * The lap that a session starts out against, as the timer takes it, or null. `ownBest` is the
 * session's best so far, when it is resumed. A lap chosen by hand stays even when it is beaten.
 */
export const loadReference = async (db, session, ownBest = null) => {
  const chosen = await chosenLap(db, session);
  const pinned = Boolean(chosen) && session.options.reference === "lap";
  const lap = pinned || !ownBest || chosen?.timeMs <= ownBest.timeMs ? chosen : ownBest;
  if (!lap) return null;
  const { sessionId, startMs, timeMs } = lap;
  const range = { fromMs: startMs - MARGIN_MS, toMs: startMs + timeMs + MARGIN_MS };
  return { fixes: await readFixes(db, sessionId, range), startMs, timeMs, pinned };
};

// A teammate's or an imported log has its own copy of the track, under another id or none.
const isOnTrack = (track, { trackId, startLine, lengthM }) => {
  if (trackId !== null && trackId === track.id) return true;
  if (!startLine) return false;
  const isNear = distanceM(lineCentre(JSON.parse(startLine)), trackLocation(track)) < SAME_VENUE_M;
  const isOtherLayout =
    lengthM > 0 && track.lengthM > 0 && Math.abs(lengthM / track.lengthM - 1) > SAME_LAYOUT_SHARE;
  return isNear && !isOtherLayout;
};

/** Sessions with valid laps on `track`, teammates' included, fastest first. */
export const listReferenceSessions = async (db, track) => {
  const sessions = await db
    .selectFrom("sessions")
    .innerJoin("laps", "laps.sessionId", "sessions.id")
    .leftJoin("vehicles", "vehicles.id", "sessions.vehicleId")
    .select(({ fn }) => [
      "sessions.id",
      "trackId",
      "kind",
      "startedAt",
      "options",
      "vehicles.name as vehicleName",
      fn.min("timeMs").as("bestLapMs"),
      sql`json_extract(track, '$.startLine')`.as("startLine"),
      sql`json_extract(track, '$.lengthM')`.as("lengthM"),
    ])
    .where("kind", "!=", "demo")
    .where("valid", "=", 1)
    .groupBy("sessions.id")
    .orderBy("bestLapMs")
    .execute();
  return sessions
    .filter((session) => isOnTrack(track, session))
    .map((session) => ({ ...session, options: JSON.parse(session.options) }));
};
