import { namesOf } from "../../../core/model/track.js";
import { searchWords } from "../../../core/tracks/searchText.js";
import { distanceM } from "../../../core/utils/geo.js";

// Whether two entries at one venue are one layout, from their names, lengths and lines.

const SAME_LENGTH = 0.02;
const SIMILAR_LENGTH = 0.15;
const SAME_STRAIGHT_M = 200;
const SHARED_LINE_M = 500;
const COMMON_WORDS = new Set(
  searchWords(`autodrom autodrome autodromo automotodrom circuit circuito course de del di do du
    internacional international internazionale motor motorsport motorsports of park race raceway
    racing speedway the track`),
);
const LAYOUT_WORDS =
  /\((?!.*ltd).*\)|\b(east|indy|junior|national|nordschleife|north|oval|short|south|streets|west|(club|pro) (circuit|course))\b/gi;

const layoutWords = (name) => searchWords(name.match(LAYOUT_WORDS)?.join(" ") ?? "");
const ownWords = (name) => searchWords(name).filter((word) => !COMMON_WORDS.has(word));
const essenceOf = (name) => [...new Set([...ownWords(name), ...layoutWords(name)])].join("");

const isKartTrack = ({ name }) => /kart/i.test(name);
const isBarePlace = ({ startLine, lengthM }) => !startLine && !lengthM;
const sharesAWord = (known, entry) =>
  ownWords(namesOf(known).join(" ")).some((word) => ownWords(entry.name).includes(word));

/** 0 for different layouts; otherwise, the higher, the surer. */
const likeness = (known, entry) => {
  const lengthGap = known.lengthM && entry.lengthM && Math.abs(entry.lengthM / known.lengthM - 1);
  const isSameList = Boolean(entry.startLine) && known.credits?.lines === entry.credits?.lines;
  const isListedApart = isSameList && Boolean(known.importId);
  if (lengthGap > SIMILAR_LENGTH) return 0;
  if (Boolean(known.finishLine) !== Boolean(entry.finishLine)) return 0;
  // A file may list a layout twice, or again under a new name. The platform's ids are reliable.
  const isRepeat =
    entry.credits?.lines !== "platform" &&
    distanceM(known.location, entry.location) < SAME_STRAIGHT_M;
  if (isListedApart && !isRepeat) return 0;

  if (namesOf(known).some((name) => essenceOf(name) === essenceOf(entry.name))) return 4;
  const knownWords = searchWords(namesOf(known).join(" "));
  const namesOtherLayout = layoutWords(entry.name).some((word) => !knownWords.includes(word));
  if (namesOtherLayout && layoutWords(known.name).length > 0) return 0;
  if (lengthGap !== null && lengthGap <= SAME_LENGTH) return 3;
  if (namesOtherLayout || isListedApart || isKartTrack(known) !== isKartTrack(entry)) return 0;
  if (sharesAWord(known, entry)) return 2;
  return isBarePlace(entry) || isBarePlace(known) ? 1 : 0;
};

/** Which of the `neighbours` is the layout that `entry` describes, if any. */
export const findTwin = (neighbours, entry) =>
  neighbours
    .map((known) => ({ known, score: likeness(known, entry) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)[0]?.known;

/** A layout whose start line `track` can share, as most layouts of one circuit do. */
export const findLineLender = (neighbours, track) =>
  neighbours.find(
    (other) =>
      other.startLine &&
      distanceM(other.location, track.location) <= SHARED_LINE_M &&
      isKartTrack(other) === isKartTrack(track) &&
      sharesAWord(other, track),
  );
