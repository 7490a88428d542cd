import { isDeepStrictEqual } from "node:util";
import { packTrack, unpackTrack } from "../../../core/tracks/trackRows.js";
import { installCatalogue } from "../installCatalogue.js";
import { findTracks, writeTracks } from "../queries.js";
import { mergeVenues } from "./mergeVenues.js";

const asStored = (track) => JSON.parse(JSON.stringify(packTrack(track)));

/** Adds a venue list to the catalogue, all or none. Importing it again changes nothing. */
export const importVenues = async (db, venueList) => {
  await installCatalogue(db);
  const stored = new Map((await findTracks(db, {})).map((track) => [track.id, track]));
  const catalogue = [...stored.values()].map(unpackTrack);
  const { tracks, usedIds, skipped } = mergeVenues(catalogue, venueList);
  const changed = tracks.filter(
    (track) => !isDeepStrictEqual(asStored(track), stored.get(track.id)),
  );
  await db.transaction().execute((transaction) => writeTracks(transaction, changed));

  const changedIds = new Set(changed.map(({ id }) => id));
  const added = changed.filter(({ id }) => !stored.has(id)).length;
  const unchanged = usedIds.filter((id) => !changedIds.has(id)).length;
  return { added, updated: changed.length - added, unchanged, skipped };
};
