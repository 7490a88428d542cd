import { sql } from "kysely";
import { trackLocation } from "../model/track.js";
import { RADIANS_PER_DEGREE } from "../utils/geo.js";
import { packOutline, unpackOutline } from "./outline.js";
import { searchTextOf, searchWords } from "./searchText.js";

// How a track is stored and searched. The phone's table and the server's share these columns.

export const MAX_QUERY_LENGTH = 100;
const MAX_QUERY_WORDS = 12;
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
  searchText: searchTextOf(track),
  lengthM: Math.round(track.lengthM ?? 0),
  ...onUnitSphere(trackLocation(track)),
  updatedAt: track.updatedAt,
  packed: JSON.stringify(packTrack(track)),
});

export const trackFromRow = ({ packed }) => unpackTrack(JSON.parse(packed));

const wordsOf = (query) => searchWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
const holds = (text) => sql`('| ' || "searchText" || ' ') like ${`%${text}%`}`;

// Inside other words, "uk" would find Suzuka.
const isShort = (word) => /^[a-z0-9]{1,3}$/.test(word);

export const whereMatching = (select, query) =>
  wordsOf(query).reduce(
    (narrowed, word) => narrowed.where(holds(isShort(word) ? ` ${word}` : word)),
    select,
  );

/** How well a row answers `query`: a point for each word begun, each whole word, a whole name. */
export const relevanceTo = (query) => {
  const words = wordsOf(query);
  const signs = [`| ${words.join(" ")} |`, ...words.flatMap((word) => [` ${word}`, ` ${word} `])];
  return sql.join(
    signs.map((sign) => sql`cast(${holds(sign)} as integer)`),
    sql` + `,
  );
};

export const nearnessTo = (place) => {
  const { x, y, z } = onUnitSphere(place);
  return sql`x * ${x} + y * ${y} + z * ${z}`;
};
