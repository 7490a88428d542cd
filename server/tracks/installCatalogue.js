import { bundledTracks } from "../../core/tracks/bundledTracks.js";
import { CATALOGUE_EDITION } from "../../core/tracks/catalogue/edition.js";
import { findTracks, writeTracks } from "./queries.js";

const isInstalled = (db) =>
  db
    .selectFrom("tracks")
    .select("id")
    .where("edition", "=", CATALOGUE_EDITION)
    .limit(1)
    .executeTakeFirst();

/** Stores the bundled catalogue, once for each edition. Lines from an operator's own lists stay. */
export const installCatalogue = async (db) => {
  if (await isInstalled(db)) return;
  const bundled = bundledTracks();
  const mergedIds = bundled.flatMap((track) => track.mergedIds ?? []);
  const entryIds = new Set([...bundled.map(({ id }) => id), ...mergedIds]);
  const keptIds = new Set(
    (await findTracks(db, {}))
      .filter(({ startLine, importId }) => startLine && importId && !entryIds.has(importId))
      .map(({ id }) => id),
  );
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("tracks").where("id", "in", mergedIds).execute();
    const tracks = bundled.filter(({ id }) => !keptIds.has(id));
    await writeTracks(transaction, tracks, CATALOGUE_EDITION);
  });
};
