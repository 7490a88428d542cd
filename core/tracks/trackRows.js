import { sql } from "kysely";
import { trackLocation } from "../model/track.js";
import { RADIANS_PER_DEGREE } from "../utils/geo.js";
import { packOutline, unpackOutline } from "./outline.js";
import { searchWords } from "./searchText.js";

// How a track is stored and searched. The phone's table and the server's share these columns.

export const MAX_QUERY_LENGTH = 100;
export const CATALOGUE_PAGE_SIZE = 250;

// Between points on a unit sphere, a larger dot product is a shorter way, across the date line too.
const onUnitSphere = ({ lat, lon }) => ({
  x: Math.cos(lat * RADIANS_PER_DEGREE) * Math.cos(lon * RADIANS_PER_DEGREE),
  y: Math.cos(lat * RADIANS_PER_DEGREE) * Math.sin(lon * RADIANS_PER_DEGREE),
  z: Math.sin(lat * RADIANS_PER_DEGREE),
});

/** A Track whose outline is replaced by the shorter `outlineSteps`. */
export const packTrack = ({ outline, ...track }) =>
  outline?.length ? { ...track, outlineSteps: packOutline(outline) } : track;

export const unpackTrack = ({ outlineSteps, ...track }) =>
  outlineSteps ? { ...track, outline: unpackOutline(outlineSteps) } : track;

export const trackToRow = (track) => ({
  id: track.id,
  searchText: searchWords(
    [track.name, track.alsoKnownAs, track.countryName, track.country].join(" "),
  ).join(" "),
  ...onUnitSphere(trackLocation(track)),
  updatedAt: track.updatedAt,
  packed: JSON.stringify(packTrack(track)),
});

export const trackFromRow = ({ packed }) => unpackTrack(JSON.parse(packed));

export const whereMatching = (select, query) =>
  searchWords(query.slice(0, MAX_QUERY_LENGTH)).reduce(
    (narrowed, word) => narrowed.where("searchText", "like", `%${word}%`),
    select,
  );

export const nearestFirst = (select, place) => {
  const { x, y, z } = onUnitSphere(place);
  return select.orderBy(sql`x * ${x} + y * ${y} + z * ${z}`, "desc");
};
