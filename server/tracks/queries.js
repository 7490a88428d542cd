import { sql } from "kysely";
import {
  CATALOGUE_PAGE_SIZE,
  nearestFirst,
  trackToRow,
  whereMatching,
} from "../../core/tracks/trackRows.js";

/** Packed tracks: in the order of their last change, by distance, or by name. */
export const findTracks = async (db, { q = "", lat, lon, updatedAfter, limit }) => {
  let select = whereMatching(db.selectFrom("tracks").select("packed"), q);
  if (updatedAfter) select = select.where("updatedAt", ">", updatedAfter).orderBy("updatedAt");
  if (lat !== undefined) select = nearestFirst(select, { lat, lon });
  if (limit) select = select.limit(limit);
  const rows = await select.orderBy("searchText").orderBy("id").execute();
  return rows.map(({ packed }) => JSON.parse(packed));
};

const REPLACED_COLUMNS = ["searchText", "x", "y", "z", "updatedAt", "packed"];

/**
 * Adds or replaces tracks, all or none. Each gets an `updatedAt` of its own, later than every
 * other, because a phone asks only for what is newer than the newest that it has.
 */
export const writeTracks = (db, tracks) =>
  db.transaction().execute(async (transaction) => {
    const { newest } = await transaction
      .selectFrom("tracks")
      .select((eb) => eb.fn.max("updatedAt").as("newest"))
      .executeTakeFirstOrThrow();
    const firstMs = Math.max(Date.now(), newest ? Date.parse(newest) + 1 : 0);
    const rows = tracks.map((track, index) =>
      trackToRow({ ...track, updatedAt: new Date(firstMs + index).toISOString() }),
    );
    const replacements = REPLACED_COLUMNS.map((name) => [name, sql.ref(`excluded.${name}`)]);
    for (let from = 0; from < rows.length; from += CATALOGUE_PAGE_SIZE) {
      await transaction
        .insertInto("tracks")
        .values(rows.slice(from, from + CATALOGUE_PAGE_SIZE))
        .onConflict((clash) => clash.column("id").doUpdateSet(Object.fromEntries(replacements)))
        .execute();
    }
  });
