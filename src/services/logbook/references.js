import { sql } from "kysely";
import { lapRange, referenceLap } from "../../../core/model/lap.js";
import { fitsLayoutLength, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { findAllTimeBest, getLap } from "./laps.js";
import { readFixes } from "./samples.js";
import { IS_SHOWN, VEHICLE_NAME } from "./sessions.js";
import { findVehicle } from "./vehicles.js";

/** The driver's record on a track in the vehicle of that name, or null. */
export const findRecord = async (db, trackId, vehicleName) => {
  const vehicle = await findVehicle(db, vehicleName);
  const isNewVehicle = !vehicle && vehicleName.trim() !== "";
  return isNewVehicle ? null : findAllTimeBest(db, { trackId, vehicleId: vehicle?.id });
};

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
  const lap = referenceLap(chosen && { ...chosen, pinned }, ownBest);
  if (!lap) return null;
  const { sessionId, startMs, timeMs } = lap;
  return { fixes: await readFixes(db, sessionId, lapRange(lap)), startMs, timeMs, pinned };
};

// A teammate's or an imported log has its own copy of the track, under another id or none.
const isOnTrack = (track, { trackId, startLine, lengthM }) => {
  if (trackId !== null && trackId === track.id) return true;
  if (!startLine) return false;
  const isNear = distanceM(lineCentre(JSON.parse(startLine)), trackLocation(track)) < SAME_VENUE_M;
  return isNear && fitsLayoutLength(lengthM, track.lengthM);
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
      VEHICLE_NAME,
      fn.min("timeMs").as("bestLapMs"),
      sql`json_extract(track, '$.startLine')`.as("startLine"),
      sql`json_extract(track, '$.lengthM')`.as("lengthM"),
    ])
    .where(IS_SHOWN)
    .where("kind", "!=", "demo")
    .where("valid", "=", 1)
    .groupBy("sessions.id")
    .orderBy("bestLapMs")
    .execute();
  return sessions
    .filter((session) => isOnTrack(track, session))
    .map((session) => ({ ...session, options: JSON.parse(session.options) }));
};
