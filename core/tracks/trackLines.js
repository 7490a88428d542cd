import { fitsLayoutLength, startHeadingOf } from "../model/track.js";
import { isOpposite } from "./outline.js";

export const endsOf = ({ aLat, aLon, bLat, bLon }) => [
  { lat: aLat, lon: aLon },
  { lat: bLat, lon: bLon },
];

const placeOf = (line) => (line ? [line.aLat, line.aLon, line.bLat, line.bLon].join() : "");
const isSameLine = (line, other) => placeOf(line) === placeOf(other);

export const hasSameEnds = (track, other) =>
  isSameLine(track.startLine, other?.startLine) && isSameLine(track.finishLine, other?.finishLine);

// A track with none leaves each session the corner exits that it found.
const isSameList = (lines, timed) =>
  !lines?.length ||
  (lines.length === timed?.length && lines.every((line, index) => isSameLine(line, timed[index])));

/** Whether timing a drive on `track` would give the laps that timing it on `timed` gave. */
export const timesAlike = (track, timed) => {
  if (!timed || !hasSameEnds(track, timed)) return false;
  const headings = [track, timed].map(startHeadingOf);
  // The length decides which laps are too short, so a wrong one must be timed away.
  const isSameLength =
    !timed.lengthM || (track.lengthM > 0 && fitsLayoutLength(timed.lengthM, track.lengthM));
  return (
    isSameLength &&
    (headings.includes(null) || !isOpposite(...headings)) &&
    isSameList(track.sectorLines, timed.sectorLines) &&
    isSameList(track.cornerLines, timed.cornerLines)
  );
};

const LINE_FIELDS = ["startLine", "sectorLines", "cornerLines", "finishLine"];

/** Each line of a track as `{line, field, index}`. The last two are its address in the track. */
export const linesOf = (track) =>
  LINE_FIELDS.flatMap((field) =>
    [track[field] ?? []].flat().map((line, index) => ({ line, field, index })),
  );

export const isSameAddress = (address, other) =>
  address.field === other?.field && address.index === other?.index;

/** What a track's lines lie on, `{points, isOpen}`: its outline, or an editor's `guide`. */
export const pathOf = ({ guide, outline, finishLine }) =>
  guide ?? { points: outline ?? undefined, isOpen: Boolean(finishLine) };
