import { sql } from "kysely";
import { RECORD_KINDS } from "../../../core/model/session.js";
import { parseTrack, SAME_VENUE_M, trackLocation } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { withFindings } from "../../../core/tracks/findings.js";
import { nearestOnOutline } from "../../../core/tracks/outline.js";
import {
  nearnessTo,
  relevanceTo,
  trackFromRow,
  trackToRow,
  whereMatching,
} from "../../../core/tracks/trackRows.js";
import { distanceM } from "../../../core/utils/geo.js";
import { atomically } from "./writes.js";

// A track has up to one row of each origin: "bundled" with the app, the server's "catalogue", what
// driving has "learned", and the driver's "own" version.

const DRIVERS_ORIGINS = ["own", "learned"];
const LAYOUTS_OF_A_VENUE = 16;

/** The server's version, unless that is an older server's, which lacks the line. */
const listedVersion = ({ bundled, catalogue }) =>
  bundled?.startLine && !catalogue?.startLine ? bundled : (catalogue ?? bundled);

/** `isOwn` marks a track that is not the catalogue's, or that the driver has changed. */
const shownVersion = (versions) => {
  const { own, learned } = versions;
  const listed = listedVersion(versions);
  const track = own ?? listed;
  const shown = track && learned ? withFindings(track, learned) : (track ?? learned);
  return { ...shown, isOwn: Boolean(own) || !listed, isAsListed: !own && !learned };
};

const readVersions = async (db, ids) => {
  const versions = new Map(ids.map((id) => [id, null]));
  const select = db.selectFrom("tracks").select(["id", "origin", "packed"]);
  for (const row of await select.where("id", "in", ids).execute()) {
    versions.set(row.id, { ...versions.get(row.id), [row.origin]: trackFromRow(row) });
  }
  return [...versions.values()].filter(Boolean);
};

/** Tracks that match every word of `query`: best match first, then nearest to `near`. */
export const listTracks = async (db, { query = "", near, ownOnly = false, limit }) => {
  let select = whereMatching(db.selectFrom("tracks"), query).select("id").groupBy("id");
  if (ownOnly) {
    const driversIds = db.selectFrom("tracks").select("id").where("origin", "in", DRIVERS_ORIGINS);
    select = select.where("id", "in", driversIds);
  }
  const greatestFirst = [
    query && relevanceTo(query),
    near && nearnessTo(near),
    query && sql`lengthM`,
  ];
  for (const measure of greatestFirst.filter(Boolean)) {
    select = select.orderBy(sql`max(${measure})`, "desc");
  }
  const rows = await select
    .orderBy(sql`min(searchText)`)
    .limit(limit)
    .execute();
  const ids = rows.map(({ id }) => id);
  return (await readVersions(db, ids)).map(shownVersion);
};

/** The catalogue's version of a track, also by the id of an entry that was merged into it. */
export const getListedTrack = async (db, id) => {
  const [versions] = await readVersions(db, [id]);
  if (versions && listedVersion(versions)) return listedVersion(versions);
  const rows = await db
    .selectFrom("tracks")
    .select("packed")
    .where("origin", "not in", DRIVERS_ORIGINS)
    .where(sql`instr(packed, ${JSON.stringify(id)})`, ">", 0)
    .execute();
  return rows.map(trackFromRow).find(({ mergedIds }) => mergedIds?.includes(id)) ?? null;
};

export const getTrack = async (db, id) => {
  const [versions] = await readVersions(db, [id]);
  if (versions) return shownVersion(versions);
  const merged = await getListedTrack(db, id);
  return merged && getTrack(db, merged.id);
};

const writeVersion = async (db, input, origin) => {
  const parsed = parseTrack(input);
  if (!parsed.id) throw new Error(t("tracks:faults.noId"));
  const location = trackLocation(parsed);
  if (!location) throw new Error(t("tracks:faults.noPlace"));
  const track = { source: "user", ...parsed, location, updatedAt: new Date().toISOString() };
  await db
    .replaceInto("tracks")
    .values({ ...trackToRow(track), origin })
    .execute();
  return track;
};

const deleteVersions = (db, id, origins) =>
  db.deleteFrom("tracks").where("id", "=", id).where("origin", "in", origins).execute();

/** Keeps a track as it was driven, for `withFindings`. */
export const saveFindings = (db, track) => writeVersion(db, track, "learned");

export const forgetFindings = (db, id) => deleteVersions(db, id, ["learned"]);

/** Saves the driver's version of a track, which needs an id. No catalogue refresh changes it. */
export const saveTrack = (db, input) =>
  atomically(db, async (transaction) => {
    const track = await writeVersion(transaction, input, "own");
    await forgetFindings(transaction, track.id);
    return { ...track, isOwn: true };
  });

/** Deletes the driver's version. A catalogue venue goes back to the catalogue's; sessions stay. */
export const deleteTrack = (db, id) => deleteVersions(db, id, DRIVERS_ORIGINS);

// A long circuit with no outline reaches far from its start line.
const distanceToTrackM = (track, place) =>
  nearestOnOutline(track.outline, place)?.awayM ??
  distanceM(trackLocation(track), place) - (track.lengthM ?? 0) / 4;

export const isAtVenueOf = (track, place) => distanceToTrackM(track, place) <= SAME_VENUE_M;

/** The layouts of the venue at `place`, nearest first. */
export const listLayoutsAt = async (db, place) => {
  const nearest = await listTracks(db, { near: place, limit: LAYOUTS_OF_A_VENUE });
  return nearest.filter((track) => isAtVenueOf(track, place));
};

// From one paddock, the start lines of a circuit's layouts are all about as near.
const SAME_PADDOCK_M = 300;

const mainLayout = (layouts, place) => {
  const awayM = (track) => distanceM(trackLocation(track), place);
  return layouts
    .filter((track) => awayM(track) <= awayM(layouts[0]) + SAME_PADDOCK_M)
    .sort((a, b) => (b.lengthM ?? 0) - (a.lengthM ?? 0))[0];
};

/** The track at `place`, or null. Of a venue's layouts: the last driven, else the main one. */
export const suggestTrack = async (db, place) => {
  const here = await listLayoutsAt(db, place);
  if (here.length === 0) return null;
  const ids = here.map(({ id }) => id);
  const lastDriven = await db
    .selectFrom("sessions")
    .select("trackId")
    .where("kind", "in", RECORD_KINDS)
    .where("trackId", "in", ids)
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  const timed = here.filter(({ startLine }) => startLine);
  return (
    here.find(({ id }) => id === lastDriven?.trackId) ??
    here.find(({ isOwn }) => isOwn) ??
    mainLayout(timed.length > 0 ? timed : here, place)
  );
};
