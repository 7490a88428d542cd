import { isDeepStrictEqual } from "node:util";
import { searchWords } from "../../../core/tracks/searchText.js";
import { packTrack, unpackTrack } from "../../../core/tracks/trackRows.js";
import { distanceM } from "../../../core/utils/geo.js";
import { addBuiltInTracks, builtInTracks } from "../builtInTracks.js";
import { findTracks, writeTracks } from "../queries.js";
import { trackFromVenue } from "../venueTrack.js";

const SAME_VENUE_M = 3000;
const SAME_LENGTH = 0.02;
const SIMILAR_LENGTH = 0.08;
const COMMON_WORDS = new Set(
  searchWords(`autodrom autodrome autodromo automotodrom circuit circuito course de del di do
    internacional international internazionale motor motorsport motorsports of park race raceway
    racing speedway the track`),
);
const LAYOUT_WORD =
  /kart|^(club|east|grand|indy|junior|national|nordschleife|north|oval|short|south|streets|west)$/;

const ownWords = (name) => searchWords(name).filter((word) => !COMMON_WORDS.has(word));

/** Whether `track` is the layout that a built-in entry stands for, and not a neighbouring one. */
const isSameLayout = (builtIn, track) => {
  if (distanceM(builtIn.location, track.location) > SAME_VENUE_M) return false;
  const lengthGap = track.lengthM ? Math.abs(track.lengthM / builtIn.lengthM - 1) : null;
  if (lengthGap !== null && lengthGap <= SAME_LENGTH) return true;
  const known = ownWords(builtIn.name);
  const words = ownWords(track.name);
  return (
    (lengthGap ?? 0) <= SIMILAR_LENGTH &&
    words.some((word) => known.includes(word)) &&
    words.every((word) => known.includes(word) || !LAYOUT_WORD.test(word))
  );
};

/** A built-in entry keeps its id and name. Once one list has given it a line, no other moves it. */
const improve = (stored, track) => {
  const isFromAnotherList = stored.importId && stored.importId !== track.id;
  if (isFromAnotherList && (stored.startLine || !track.startLine)) return stored;
  const { id, name, country, countryName } = stored;
  return {
    ...track,
    id,
    name,
    country,
    countryName,
    lengthM: track.lengthM ?? stored.lengthM,
    alsoKnownAs: track.name === name ? undefined : track.name,
    importId: track.id,
  };
};

const asStored = ({ updatedAt, ...track }) => JSON.parse(JSON.stringify(packTrack(track)));

const readTracks = ({ entries, toVenue }) => {
  const tracks = new Map();
  const skipped = [];
  entries.forEach((entry, index) => {
    try {
      if (entry === null || typeof entry !== "object") throw new Error("It is not an object");
      const track = trackFromVenue(toVenue(entry));
      if (tracks.has(track.id)) throw new Error("It repeats an earlier entry");
      tracks.set(track.id, track);
    } catch (error) {
      skipped.push({ number: index + 1, reason: error.message });
    }
  });
  return { tracks: [...tracks.values()], skipped };
};

/** Adds a venue list to the catalogue. Importing the same list again changes nothing. */
export const importVenues = async (db, venueList) => {
  const { tracks, skipped } = readTracks(venueList);
  await addBuiltInTracks(db);
  const stored = new Map((await findTracks(db, {})).map((track) => [track.id, track]));
  const unmatched = builtInTracks();

  const merged = tracks.map((track) => {
    const match = stored.has(track.id)
      ? -1
      : unmatched.findIndex((builtIn) => isSameLayout(builtIn, track));
    if (match < 0) return track;
    const [{ id }] = unmatched.splice(match, 1);
    return improve(unpackTrack(stored.get(id)), track);
  });
  const isUnchanged = (track) =>
    stored.has(track.id) && isDeepStrictEqual(asStored(stored.get(track.id)), asStored(track));
  const changed = merged.filter((track) => !isUnchanged(track));
  await writeTracks(db, changed);

  const added = changed.filter(({ id }) => !stored.has(id)).length;
  const unchanged = merged.length - changed.length;
  return { added, updated: changed.length - added, unchanged, skipped };
};
