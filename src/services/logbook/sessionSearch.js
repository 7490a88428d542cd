import { sql } from "kysely";
import { OWN_KINDS } from "../../../core/model/session.js";
import { t } from "../../../core/text/i18n.js";
import { searchTextOf, searchWords } from "../../../core/tracks/searchText.js";
import { VEHICLE_NAME } from "./sessions.js";

const ownSessions = (db) =>
  db.selectFrom("sessions").where("state", "=", "saved").where("kind", "in", OWN_KINDS);

const TRACK_WORDS = ["name", "alsoKnownAs", "town", "countryName"];

/** The tracks driven, the latest first, each named as in its last session. */
const listDrivenTracks = (db) => {
  const latest = ownSessions(db)
    .select(({ fn }) => ["id", fn.max("startedAt").as("lastAt")])
    .where("trackId", "is not", null)
    .groupBy("trackId");
  return db
    .selectFrom(latest.as("latest"))
    .innerJoin("sessions", "sessions.id", "latest.id")
    .select(["trackId as id", ...TRACK_WORDS.map((name) => sql`track ->> ${name}`.as(name))])
    .where(sql`track ->> 'name'`, "is not", null)
    .orderBy("lastAt", "desc")
    .execute();
};

/** The `sessions` with the words that find them, newest first, and the `tracks` to filter by. */
export const readSessionIndex = async (db) => {
  const tracks = await listDrivenTracks(db);
  const trackTexts = new Map(tracks.map((track) => [track.id, searchTextOf(track)]));
  const rows = await ownSessions(db)
    .leftJoin("vehicles", "vehicles.id", "sessions.vehicleId")
    .select(["sessions.id", "trackId", "vehicleId", "conditions", "sessions.notes", VEHICLE_NAME])
    .select(sql`iif(trackId is null, track ->> 'name', null)`.as("unfiledTrackName"))
    .select(sql`options ->> 'ownerHandle'`.as("guest"))
    .orderBy("startedAt", "desc")
    .execute();
  const sessions = rows.map(({ id, trackId, vehicleId, conditions, ...texts }) => {
    const runTogether = searchWords(texts.vehicleName ?? "").join(""); // "mx5" finds an MX-5.
    const own = [
      ...Object.values(texts),
      runTogether,
      conditions && t(`season:conditions.${conditions}`),
    ];
    const text = ["", trackTexts.get(trackId), ...searchWords(own.join(" "))].join(" ");
    return { id, trackId, vehicleId, text };
  });
  return { tracks, sessions };
};

/**
 * The ids of the sessions in which each word of `text` begins a word. An undefined `trackId` or
 * `vehicleId` lets all through, and a null one those that have none.
 */
export const searchSessions = ({ sessions }, { text = "", trackId, vehicleId }) => {
  const beginnings = searchWords(text).map((word) => ` ${word}`);
  return sessions
    .filter((session) => trackId === undefined || session.trackId === trackId)
    .filter((session) => vehicleId === undefined || session.vehicleId === vehicleId)
    .filter((session) => beginnings.every((beginning) => session.text.includes(beginning)))
    .map(({ id }) => id);
};
