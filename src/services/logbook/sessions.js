import { sql } from "kysely";
import { OWN_KINDS, sessionOptionsSchema } from "../../../core/model/session.js";
import { newId } from "../../utils/ids.js";

const JSON_FIELDS = ["track", "deviceIds", "lineup", "options"];

const toRow = (fields) => {
  const row = { ...fields };
  if ("options" in row) row.options = sessionOptionsSchema.parse(row.options);
  for (const name of JSON_FIELDS) if (name in row) row[name] = JSON.stringify(row[name] ?? null);
  if ("liveStream" in row) row.liveStream = Number(Boolean(row.liveStream));
  if ("track" in fields && !("trackId" in fields)) row.trackId = fields.track?.id ?? null;
  return row;
};

const fromRow = (row) => {
  const session = { ...row, liveStream: Boolean(row.liveStream) };
  for (const name of JSON_FIELDS) session[name] = JSON.parse(row[name]);
  return session;
};

/** A teammate's car is not one of this phone's vehicles, so their log carries its name. */
export const VEHICLE_NAME = sql`coalesce(vehicles.name, json_extract(options, '$.vehicleName'))`.as(
  "vehicleName",
);

/** A condition on `sessions`: a teammate's log shows only under the account that downloaded it. */
export const IS_SHOWN = sql`sessions.id not in (select sessionId from teamLogs where isHidden)`;

const described = (db) =>
  db
    .selectFrom("sessions")
    .leftJoin("vehicles", "vehicles.id", "sessions.vehicleId")
    .where(IS_SHOWN)
    .selectAll("sessions")
    .select(({ selectFrom }) => {
      const laps = selectFrom("laps").whereRef("laps.sessionId", "=", "sessions.id");
      return [
        VEHICLE_NAME,
        laps.select(({ fn }) => fn.countAll().as("count")).as("lapCount"),
        laps
          .where("valid", "=", 1)
          .select("timeMs")
          .orderBy("reversed")
          .orderBy("timeMs")
          .limit(1)
          .as("bestLapMs"),
      ];
    });

/** The session with its `vehicleName`, `lapCount` and `bestLapMs`, or null. */
export const getSession = async (db, id) => {
  const row = await described(db).where("sessions.id", "=", id).executeTakeFirst();
  return row ? fromRow(row) : null;
};

/** `trackId` follows `track.id` unless it is given. */
export const createSession = async (db, fields) => {
  const session = {
    id: newId(),
    kind: "live",
    track: null,
    deviceIds: [],
    state: "armed",
    uploadState: "local",
    liveStream: false,
    options: {},
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
  };
  await db.insertInto("sessions").values(toRow(session)).execute();
  return getSession(db, session.id);
};

export const updateSession = (db, id, changes) =>
  db.updateTable("sessions").set(toRow(changes)).where("id", "=", id).execute();

/** Saved sessions, newest first. Teammates' logs come only when `kinds` names "shared". */
export const listSessions = async (db, { kinds = OWN_KINDS, trackId, ids, limit } = {}) => {
  const rows = await described(db)
    .where("state", "=", "saved")
    .where("kind", "in", kinds)
    .$if(trackId !== undefined, (query) => query.where("trackId", "=", trackId))
    .$if(ids !== undefined, (query) => query.where("sessions.id", "in", ids))
    .$if(limit !== undefined, (query) => query.limit(limit))
    .orderBy("startedAt", "desc")
    .execute();
  return rows.map(fromRow);
};

/** The newest session that was never closed, as after a kill, or null. */
export const findUnfinishedSession = async (db) => {
  const row = await described(db)
    .where("state", "in", ["armed", "running"])
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return row ? fromRow(row) : null;
};

/** Its laps, samples and gaps, and every other row that refers to it, go with it. */
export const deleteSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();
