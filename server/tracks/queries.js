import { sql } from "kysely";
import {
  CATALOGUE_PAGE_SIZE,
  nearnessTo,
  relevanceTo,
  trackToRow,
  whereMatching,
} from "../../core/tracks/trackRows.js";

/** Packed tracks: in the order of their last change, by distance, best match first, or by name. */
export const findTracks = async (db, { q = "", lat, lon, updatedAfter, exceptEdition, limit }) => {
  let select = whereMatching(db.selectFrom("tracks").select("packed"), q);
  if (exceptEdition) select = select.where("edition", "!=", exceptEdition);
  if (updatedAfter) select = select.where("updatedAt", ">", updatedAfter).orderBy("updatedAt");
  if (lat !== undefined) select = select.orderBy(nearnessTo({ lat, lon }), "desc");
  if (q) select = select.orderBy(relevanceTo(q), "desc").orderBy("lengthM", "desc");
  if (limit) select = select.limit(limit);
  const rows = await select.orderBy("searchText").orderBy("id").execute();
  return rows.map(({ packed }) => JSON.parse(packed));
};

const REPLACED_COLUMNS = ["searchText", "lengthM", "x", "y", "z", "updatedAt", "packed", "edition"];

/**
 * Adds or replaces tracks. Each gets an `updatedAt` of its own, later than every other, because a
 * phone asks only for what is newer than the newest that it has. `edition` marks them as bundled.
 */
export const writeTracks = async (db, tracks, edition = "") => {
  const { newest } = await db
    .selectFrom("tracks")
    .select((eb) => eb.fn.max("updatedAt").as("newest"))
    .executeTakeFirstOrThrow();
  const firstMs = Math.max(Date.now(), newest ? Date.parse(newest) + 1 : 0);
  const rows = tracks.map((track, index) => ({
    ...trackToRow({ ...track, updatedAt: new Date(firstMs + index).toISOString() }),
    edition,
  }));
  const replacements = REPLACED_COLUMNS.map((name) => [name, sql.ref(`excluded.${name}`)]);
  for (let from = 0; from < rows.length; from += CATALOGUE_PAGE_SIZE) {
    await db
      .insertInto("tracks")
      .values(rows.slice(from, from + CATALOGUE_PAGE_SIZE))
      .onConflict((clash) => clash.column("id").doUpdateSet(Object.fromEntries(replacements)))
      .execute();
  }
};
