import { sql } from "kysely";
import { bestLap, lapRange, lapsSameWayAs, referenceLap } from "../../../core/model/lap.js";
import { driverOf } from "../../../core/model/lineup.js";
import { fitsLayoutLength, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { findAllTimeBest, getLap } from "./laps.js";
import { isDrivenBy } from "./lineups.js";
import { readFixes } from "./samples.js";
import { getSession, IS_SHOWN, VEHICLE_NAME } from "./sessions.js";
import { findVehicle } from "./vehicles.js";

export const startOfDay = (epochMs) => new Date(epochMs).setHours(0, 0, 0, 0);

/** The driver's best on a track in the vehicle of that name, in sessions from `since` on, or null. */
export const findRecord = async (db, { trackId, vehicleName, since }) => {
  const vehicle = await findVehicle(db, vehicleName);
  const isNewVehicle = !vehicle && vehicleName.trim() !== "";
  return isNewVehicle ? null : findAllTimeBest(db, { trackId, vehicleId: vehicle?.id, since });
};

/** A lap with its `session`, or null if it is gone or is in another account's team log. */
export const findChosenLap = async (db, lapId) => {
  const lap = await getLap(db, lapId);
  const session = lap && (await getSession(db, lap.sessionId));
  return session && { ...lap, session };
};

const chosenLap = (db, { trackId, vehicleId, driver, startedAt, options }) => {
  switch (options.reference) {
    case "lap":
      return findChosenLap(db, options.referenceLapId);
    case "todayBest":
      return findAllTimeBest(db, { trackId, vehicleId, driver, since: startOfDay(startedAt) });
    // A target takes its shape from the best lap that there is.
    case "target":
    case "allTimeBest":
      return findAllTimeBest(db, { trackId, vehicleId, driver });
    default:
      return null;
  }
};

/**
 * The lap that a session starts out against, as the timer takes it, or null. `ownLaps` are the
 * driver's in the session so far. A lap chosen by hand stays even when it is beaten.
 */
export const loadReference = async (db, session, ownLaps) => {
  const chosen = await chosenLap(db, session);
  const pinned = Boolean(chosen) && session.options.reference === "lap";
  const ownBest = bestLap(lapsSameWayAs(ownLaps.at(-1), ownLaps));
  const lap = referenceLap(chosen && { ...chosen, pinned }, ownBest);
  if (!lap) return null;
  const { sessionId = session.id, startMs, timeMs, reversed } = lap;
  const fixes = await readFixes(db, sessionId, lapRange(lap));
  const driver = driverOf(lap, lap.session?.lineup) ?? lap.session?.options.ownerHandle;
  return { fixes, startMs, timeMs, reversed, pinned, driver };
};

// A teammate's or an imported log has its own copy of the track, under another id or none.
const isOnTrack = (track, { trackId, startLine, lengthM }) => {
  if (trackId !== null && trackId === track.id) return true;
  if (!startLine) return false;
  const isNear = distanceM(lineCentre(JSON.parse(startLine)), trackLocation(track)) < SAME_VENUE_M;
  return isNear && fitsLayoutLength(lengthM, track.lengthM);
};

/**
 * Sessions with valid laps on `track`, teammates' included, fastest first. With `byOwner`, a shared
 * car's session is judged by its owner's laps alone.
 */
export const listReferenceSessions = async (db, track, { byOwner = false } = {}) => {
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
      "lineup",
      VEHICLE_NAME,
      fn.min("timeMs").as("bestLapMs"),
      sql`json_extract(track, '$.startLine')`.as("startLine"),
      sql`json_extract(track, '$.lengthM')`.as("lengthM"),
      sql`json_extract(track, '$.isLineLearned')`.as("isLineLearned"),
    ])
    .where(IS_SHOWN)
    .where("kind", "!=", "demo")
    .where("valid", "=", 1)
    .$if(byOwner, (query) => query.where(isDrivenBy()))
    .groupBy("sessions.id")
    .orderBy("bestLapMs")
    .execute();
  return sessions
    .filter((session) => isOnTrack(track, session))
    .map((session) => ({
      ...session,
      options: JSON.parse(session.options),
      lineup: JSON.parse(session.lineup),
    }));
};
