import { RECORD_KINDS } from "../../../core/model/session.js";
import { isDrivenBy } from "./lineups.js";
import { listVehicles } from "./vehicles.js";

/** The sessions that can hold a record at a track, oldest first, each with the owner's best. */
const listOutings = (db, trackId) =>
  db
    .selectFrom("sessions")
    .select(({ selectFrom, fn }) => [
      "id",
      "startedAt",
      "vehicleId",
      "conditions",
      selectFrom("laps")
        .select(fn.min("timeMs").as("timeMs"))
        .whereRef("sessionId", "=", "sessions.id")
        .where("valid", "=", 1)
        .where("reversed", "=", 0)
        .where(isDrivenBy())
        .as("timeMs"),
    ])
    .where("trackId", "=", trackId)
    .where("state", "=", "saved")
    .where("kind", "in", RECORD_KINDS)
    .orderBy("startedAt")
    .execute();

/** Rain would hide the tenths that progress is made of, so it counts only where there is little else. */
const progressOf = (outings) => {
  const dry = outings.filter(({ conditions }) => (conditions ?? "dry") === "dry");
  return dry.length > 1 ? dry : outings;
};

/**
 * Each vehicle that has set a time at a track, the last driven first, as `{vehicleId, name, best,
 * outings, progress}`. An outing is a session's `{id, startedAt, timeMs}`.
 */
export const readSeason = async (db, trackId) => {
  const timed = (await listOutings(db, trackId)).filter(({ timeMs }) => timeMs !== null);
  const vehicles = await listVehicles(db);
  return [...new Set(timed.map(({ vehicleId }) => vehicleId).reverse())].map((vehicleId) => {
    const outings = timed.filter((outing) => outing.vehicleId === vehicleId);
    return {
      vehicleId,
      name: vehicles.find(({ id }) => id === vehicleId)?.name ?? null,
      best: outings.reduce((best, outing) => (outing.timeMs < best.timeMs ? outing : best)),
      outings,
      progress: progressOf(outings),
    };
  });
};
