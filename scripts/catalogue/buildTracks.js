import { join } from "node:path";
import { mergeVenues } from "../../server/tracks/import/mergeVenues.js";
import { readVenueFile } from "../../server/tracks/import/venueFile.js";
import { trackFromVenue } from "../../server/tracks/import/venueTrack.js";
import { KNOWN_VENUES } from "./knownVenues.js";

export const DATA_FILES = [
  "lapviz/circuits.json",
  "lapshub-racetrackdb/racetracks.json",
  "f1-circuits/f1-circuits.geojson",
];

export const knownVenueTracks = () =>
  KNOWN_VENUES.map(([name, country, lat, lon, lengthM, alsoKnownAs]) =>
    trackFromVenue({
      ...{ key: `built-in:${name}`, name, alsoKnownAs, country, lengthM },
      location: { lat, lon },
    }),
  );

/** The known venues, with each data set in `folder` imported over them. */
export const buildTracks = async (folder) => {
  let tracks = knownVenueTracks();
  const skipped = [];
  for (const file of DATA_FILES) {
    const merged = mergeVenues(tracks, await readVenueFile(join(folder, file)));
    tracks = merged.tracks;
    skipped.push(...merged.skipped.map((entry) => ({ file, ...entry })));
  }
  return { tracks, skipped };
};
