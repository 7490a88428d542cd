import { bestLap } from "../../../core/model/lap.js";
import { RECORD_KINDS } from "../../../core/model/session.js";
import { newId } from "../../utils/ids.js";
import { isDrivenBy } from "./lineups.js";
import { atomically, insertRows } from "./writes.js";

const toRow = (sessionId, lap) => ({
  id: lap.id ?? newId(),
  sessionId,
  number: lap.number,
  startMs: Math.round(lap.startMs),
  timeMs: Math.round(lap.timeMs),
  sectorMs: JSON.stringify(lap.sectorMs ?? []),
  cornerMs: lap.cornerMs ? JSON.stringify(lap.cornerMs) : null,
  errorMs: lap.errorMs ?? null,
  reversed: Number(lap.reversed ?? false),
  timedValid: Number(lap.overruled ? !lap.valid : lap.valid),
  invalidReason: lap.invalidReason ?? null,
  tag: lap.tag ?? null,
  overruledValid: lap.overruled ? Number(lap.valid) : null,
});

const fromRow = ({ timedValid, overruledValid, ...row }) => ({
  ...row,
  sectorMs: JSON.parse(row.sectorMs),
  cornerMs: JSON.parse(row.cornerMs),
  reversed: Boolean(row.reversed),
  valid: Boolean(row.valid),
  overruled: overruledValid !== null && overruledValid !== timedValid,
});

/** Writing a lap's number again updates that lap, and keeps its id and the driver's ruling. */
export const addLap = (db, sessionId, lap) => {
  const row = toRow(sessionId, lap);
  const { id, overruledValid, ...timing } = row;
  return db
    .insertInto("laps")
    .values(row)
    .onConflict((conflict) => conflict.columns(["sessionId", "number"]).doUpdateSet(timing))
    .execute();
};

export const listLaps = async (db, sessionId) => {
  const rows = await db
    .selectFrom("laps")
    .selectAll()
    .where("sessionId", "=", sessionId)
    .orderBy("number")
    .execute();
  const laps = rows.map(fromRow);
  const best = bestLap(laps);
  return laps.map((lap) => ({ ...lap, isBest: lap === best }));
};

export const getLap = async (db, id) => {
  const row = await db.selectFrom("laps").selectAll().where("id", "=", id).executeTakeFirst();
  return row ? fromRow(row) : null;
};

/** Replaces all laps of a session. A lap may bring its `id`, and `overruled` beside its `valid`. */
export const replaceLaps = (db, sessionId, laps) =>
  atomically(db, async (transaction) => {
    await transaction.deleteFrom("laps").where("sessionId", "=", sessionId).execute();
    const rows = laps.map((lap) => toRow(sessionId, lap));
    await insertRows(transaction, "laps", rows);
  });

export const overruleLap = (db, id, valid) =>
  db
    .updateTable("laps")
    .set({ overruledValid: Number(valid) })
    .where("id", "=", id)
    .execute();

/**
 * The fastest valid forward lap of a track in a vehicle, with its session's start, or null. It is the
 * logbook owner's, unless another `driver` of their car is named.
 */
export const findAllTimeBest = async (db, { trackId, vehicleId, driver, since = 0 }) => {
  const row = await db
    .selectFrom("laps")
    .innerJoin("sessions", "sessions.id", "laps.sessionId")
    .selectAll("laps")
    .select("startedAt")
    .where("trackId", "=", trackId)
    .where("valid", "=", 1)
    .where("reversed", "=", 0)
    .where("startedAt", ">=", since)
    .where("kind", "in", RECORD_KINDS)
    .where(isDrivenBy(driver))
    .where("vehicleId", vehicleId ? "=" : "is", vehicleId ?? null)
    .orderBy("timeMs")
    .limit(1)
    .executeTakeFirst();
  return row ? fromRow(row) : null;
};
