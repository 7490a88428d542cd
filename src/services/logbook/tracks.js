import { parseTrack, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { nearestOnOutline } from "../../../core/tracks/outline.js";
import {
  nearestFirst,
  trackFromRow,
  trackToRow,
  whereMatching,
} from "../../../core/tracks/trackRows.js";
import { distanceM } from "../../../core/utils/geo.js";

const LAYOUTS_OF_A_VENUE = 12;

const ownIds = (db) => db.selectFrom("tracks").select("id").where("origin", "=", "own");

/** Each track once: the driver's version where there is one, else the catalogue's. */
const shownTracks = (db) =>
  db
    .selectFrom("tracks")
    .where((eb) => eb.or([eb("origin", "=", "own"), eb("id", "not in", ownIds(db))]));

/** `isOwn` marks a track that the driver made, or a catalogue venue that they changed. */
const fromRow = (row) => ({ ...trackFromRow(row), isOwn: row.origin === "own" });

/** Tracks that match every word of `query`, by name or nearest to `near` first. */
export const listTracks = async (db, { query = "", near, ownOnly = false, limit }) => {
  let select = whereMatching(shownTracks(db), query).select(["packed", "origin"]);
  if (ownOnly) select = select.where("origin", "=", "own");
  if (near) select = nearestFirst(select, near);
  const rows = await select.orderBy("searchText").limit(limit).execute();
  return rows.map(fromRow);
};

export const getTrack = async (db, id) => {
  const row = await shownTracks(db).selectAll().where("id", "=", id).executeTakeFirst();
  return row ? fromRow(row) : null;
};

/** Saves the driver's version of a track, which needs an id. No catalogue refresh changes it. */
export const saveTrack = async (db, input) => {
  const parsed = parseTrack(input);
  if (!parsed.id) throw new Error(t("tracks:faults.noId"));
  const location = trackLocation(parsed);
  if (!location) throw new Error(t("tracks:faults.noPlace"));
  const updatedAt = new Date().toISOString();
  const track = { source: "user", ...parsed, location, updatedAt };
  await db
    .replaceInto("tracks")
    .values({ ...trackToRow(track), origin: "own" })
    .execute();
  return { ...track, isOwn: true };
};

/** Deletes the driver's version. A catalogue venue goes back to the catalogue's; sessions stay. */
export const deleteTrack = (db, id) =>
  db.deleteFrom("tracks").where("id", "=", id).where("origin", "=", "own").execute();

const distanceToTrackM = (track, place) =>
  nearestOnOutline(track.outline, place)?.awayM ?? distanceM(trackLocation(track), place);

/** The track at `place`, or null. Of a venue's layouts: the last driven, else the best known. */
export const suggestTrack = async (db, place) => {
  const nearest = await listTracks(db, { near: place, limit: LAYOUTS_OF_A_VENUE });
  const here = nearest.filter((track) => distanceToTrackM(track, place) <= SAME_VENUE_M);
  if (here.length === 0) return null;
  const lastDriven = await db
    .selectFrom("sessions")
    .select("trackId")
    .where("kind", "=", "live")
    .where(
      "trackId",
      "in",
      here.map(({ id }) => id),
    )
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return (
    here.find(({ id }) => id === lastDriven?.trackId) ??
    here.find(({ isOwn }) => isOwn) ??
    here.find(({ startLine }) => startLine) ??
    here[0]
  );
};
