import { BUILT_IN_CIRCUITS } from "./builtInCircuits.js";
import { writeTracks } from "./queries.js";
import { trackFromVenue } from "./venueTrack.js";

export const builtInTracks = () =>
  BUILT_IN_CIRCUITS.map(([name, country, lat, lon, lengthM]) =>
    trackFromVenue({ key: `built-in:${name}`, name, country, lengthM, location: { lat, lon } }),
  );

/** Adds those that the catalogue lacks, and leaves alone any that an import has improved. */
export const addBuiltInTracks = async (db) => {
  const stored = await db.selectFrom("tracks").select("id").execute();
  const ids = new Set(stored.map(({ id }) => id));
  const missing = builtInTracks().filter(({ id }) => !ids.has(id));
  if (missing.length > 0) await writeTracks(db, missing);
};
