import {
  MAX_MERGED_IDS,
  MAX_TRACK_NAME_LENGTH,
  namesOf,
  SAME_VENUE_M,
} from "../../../core/model/track.js";
import { distinctName } from "../../../core/tracks/layoutName.js";
import { searchWords } from "../../../core/tracks/searchText.js";
import { distanceM } from "../../../core/utils/geo.js";
import { findLineLender, findTwin } from "./twins.js";
import { idFor, trackFromVenue } from "./venueTrack.js";

// Each band of latitude is wider than a venue.
const BANDS_PER_DEGREE = 20;
const LEAST_TRUSTED_FIRST = ["racetrackdb", "lapViz", "platform"];

const createIndex = () => {
  const [tracks, standsFor, bands] = [new Map(), new Map(), new Map()];
  const bandOf = ({ location }) => Math.round(location.lat * BANDS_PER_DEGREE);
  return {
    all: () => [...tracks.values()],
    find: (id) => tracks.get(id) ?? tracks.get(standsFor.get(id)),
    put: (track) => {
      tracks.set(track.id, track);
      for (const id of [track.importId, ...(track.mergedIds ?? [])]) standsFor.set(id, track.id);
      bands.set(bandOf(track), (bands.get(bandOf(track)) ?? new Set()).add(track.id));
    },
    neighboursOf: (track) =>
      [-1, 0, 1]
        .flatMap((step) => [...(bands.get(bandOf(track) + step) ?? [])])
        .filter((id) => id !== track.id)
        .map((id) => tracks.get(id))
        .filter(({ location }) => distanceM(location, track.location) <= SAME_VENUE_M),
  };
};

/** Lines of no known data set are an operator's own, and trusted most. */
const trustIn = ({ isLineLearned, credits }) =>
  isLineLearned ? -1 : LEAST_TRUSTED_FIRST.indexOf(credits?.lines ?? "platform");

/** `importId` is the entry that gave a track its lines. Only that, or a better one, moves them. */
const givesLines = (known, entry) => {
  if (!entry.startLine) return false;
  if (!known.importId || known.importId === entry.id || !known.startLine) return true;
  const moreSectors = entry.sectorLines.length - known.sectorLines.length;
  return (trustIn(entry) - trustIn(known) || moreSectors) > 0;
};

const withStartOf = (track, { startLine, isLineLearned, location, credits }) => ({
  ...track,
  ...{ startLine, isLineLearned, location },
  credits: { ...track.credits, lines: credits?.lines },
});

const withOutlineOf = (track, { outline, lengthM, credits }) => ({
  ...track,
  ...{ outline, lengthM },
  credits: { ...track.credits, outline: credits?.outline },
});

/** Those of `names` that add a word to search by, as far as there is room. */
const aliasesFor = (name, names) => {
  const [seen, aliases] = [new Set(searchWords(name)), []];
  for (const alias of names) {
    const words = searchWords(alias);
    if (words.every((word) => seen.has(word))) continue;
    if ([...aliases, alias].join("; ").length > MAX_TRACK_NAME_LENGTH) continue;
    for (const word of words) seen.add(word);
    aliases.push(alias);
  }
  return aliases.join("; ") || undefined;
};

/** `known`, under its own id, with whatever `entry` knows better. */
const absorb = (known, entry) => {
  const isItself = known.id === entry.id;
  const takesLines = givesLines(known, entry);
  const namesLayout = takesLines && entry.name.includes("(") && !known.name.includes("(");
  const name = isItself || namesLayout ? entry.name : known.name;
  const mergedIds = [...new Set(known.mergedIds).add(entry.id)].filter((id) => id !== known.id);
  const [first, second] = isItself ? [entry, known] : [known, entry];
  let track = {
    ...known,
    name,
    alsoKnownAs: aliasesFor(name, [...namesOf(known).slice(isItself ? 1 : 0), entry.name]),
    mergedIds: mergedIds.length > 0 ? mergedIds.slice(0, MAX_MERGED_IDS) : undefined,
    town: first.town ?? second.town,
    country: first.country || second.country,
    countryName: first.countryName ?? second.countryName,
    lengthM: first.lengthM ?? second.lengthM,
  };
  if (!known.startLine && (isItself || entry.lengthM)) track.location = entry.location;
  if (takesLines) {
    const { id: importId, sectorLines, finishLine } = entry;
    track = { ...withStartOf(track, entry), importId, sectorLines, finishLine };
  }
  const takesOutline = entry.outline && (!known.outline || track.importId === entry.id);
  return takesOutline ? withOutlineOf(track, entry) : track;
};

const refuseCopiedLine = (neighbours, { startLine, town, location }) => {
  const original = neighbours.find(
    (other) => other.town && other.town !== town && distanceM(other.location, location) < 1,
  );
  if (!startLine || !town || !original) return;
  throw new Error(`It has the start line of ${original.name}, which is in another town`);
};

const placeVenue = (index, venue) => {
  const listed = index.find(idFor(venue.key));
  if (venue.isAddition && !listed) throw new Error("Its circuit is not in the catalogue");
  const entry = trackFromVenue(venue.isAddition ? { ...listed, ...venue } : venue);
  const neighbours = index.neighboursOf(entry);
  const known = listed ?? findTwin(neighbours, entry);
  if (!known) refuseCopiedLine(neighbours, entry);
  if (known && known.id !== entry.id) return absorb(known, entry);
  return absorb(known ?? entry, { ...entry, name: distinctName(entry, neighbours) });
};

/**
 * Merges a venue list into `catalogue`, with each layout once. Returns all the `tracks`, the
 * `usedIds` that the list's entries went to, and the entries that were `skipped`, with the reason.
 */
export const mergeVenues = (catalogue, { entries, toVenue }) => {
  const index = createIndex();
  for (const track of catalogue) index.put(track);
  const [keys, usedIds, skipped] = [new Set(), [], []];
  entries.forEach((entry, position) => {
    try {
      if (entry === null || typeof entry !== "object") throw new Error("It is not an object");
      const venue = toVenue(entry);
      if (keys.has(venue.key)) throw new Error("It repeats an earlier entry");
      const track = placeVenue(index, venue);
      keys.add(venue.key);
      index.put(track);
      usedIds.push(track.id);
    } catch (error) {
      skipped.push({ number: position + 1, reason: error.message });
    }
  });
  for (const track of index.all().filter(({ startLine }) => !startLine)) {
    const lender = findLineLender(index.neighboursOf(track), track);
    if (lender) index.put(withStartOf(track, lender));
  }
  return { tracks: index.all(), usedIds, skipped };
};
