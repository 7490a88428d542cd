import { startHeadingOf } from "../../../core/model/track.js";
import {
  isOpposite,
  nearestOnOutline,
  orderAlongOutline,
  outlineLengthM,
} from "../../../core/tracks/outline.js";
import { endsOf, linesOf, pathOf } from "../../../core/tracks/trackLines.js";
import {
  GATE_WIDTH_M,
  distanceM,
  headingBetween,
  lineAcross,
  lineCentre,
  planeAround,
} from "../../../core/utils/geo.js";

// Edits to a track's lines, each returning a new track. An address is `{field, index}`.

export const START = { field: "startLine", index: 0 };
export const FINISH = { field: "finishLine", index: 0 };

// About a thumb's width when the whole track is on screen.
const SNAP = { leastM: 60, shareOfLap: 0.035 };
const WIDTH_M = { min: 10, max: 100 };

export const lineWidthM = (line) => distanceM(...endsOf(line));

/** One of the two headings that cross `line` squarely. */
const squareHeading = (line) => headingBetween(...endsOf(line)) - 90;
const compass = (degrees) => (Math.round(degrees) + 720) % 360;

const linesIn = (track, field) => [track[field] ?? []].flat();
export const lineAt = (track, { field, index }) => linesIn(track, field)[index];

/** Where a new corner exit goes. */
export const nextCornerOf = (track) => {
  const field = track.cornerLines?.length ? "cornerLines" : "sectorLines";
  return { field, index: track[field].length };
};

const nearestOnPath = (track, place) => {
  const { points, isOpen } = pathOf(track);
  return nearestOnOutline(points, place, isOpen);
};

const alongPath = (track, lines) => {
  const { points, isOpen } = pathOf(track);
  return orderAlongOutline(points, track.startLine, lines, isOpen);
};

const hasPath = (track) => Boolean(track.startLine) && pathOf(track).points?.length > 2;

/** With no heading to go by, the lines that are there show which way round the track is driven. */
const runsAgainstPath = (track) => {
  if (!hasPath(track)) return false;
  const atStart = nearestOnPath(track, lineCentre(track.startLine));
  if (track.finishLine && pathOf(track).isOpen) {
    return nearestOnPath(track, lineCentre(track.finishLine)).progress < atStart.progress;
  }
  const heading = startHeadingOf(track);
  if (heading !== null) return isOpposite(heading, atStart.headingDeg);
  const ordered = alongPath(track, track.sectorLines);
  return ordered.indexOf(track.sectorLines[0]) > ordered.indexOf(track.sectorLines.at(-1));
};

const withLists = (track, change) => ({
  ...track,
  sectorLines: change(track.sectorLines),
  ...(track.cornerLines && { cornerLines: change(track.cornerLines) }),
});

const withLine = (track, { field, index }, line) => {
  if (field === FINISH.field) return { ...track, finishLine: line };
  if (field === START.field) {
    return { ...track, startLine: line, headingDeg: line?.headingDeg ?? null };
  }
  const lines = [...track[field]];
  lines.splice(index, 1, ...(line ? [line] : []));
  return { ...track, [field]: lines };
};

/** Moving either end of a course, or making or unmaking one, changes what is driven. */
const withoutStaleShape = (track, before, { field }) => {
  const isEndOfCourse = field === FINISH.field || (field === START.field && before.finishLine);
  if (!isEndOfCourse) return track;
  const guide = hasPath(before) ? { credit: before.credits?.outline, ...pathOf(before) } : null;
  return {
    ...track,
    guide,
    outline: null,
    lengthM: null,
    credits: { lines: track.credits?.lines },
  };
};

/**
 * Puts the line at `address`, which may be a new one, at `place`: square to the path if that is
 * near. Lines stay in driving order, so the line's address now is returned with the track.
 */
export const placeLine = (track, address, place) => {
  const old = lineAt(track, address);
  const widthM = old ? lineWidthM(old) : GATE_WIDTH_M;
  const [onPath, isAgainst] = [nearestOnPath(track, place), runsAgainstPath(track)];
  const snapM = Math.max(SNAP.leastM, SNAP.shareOfLap * outlineLengthM(pathOf(track).points ?? []));
  // Off the path the direction of travel is unknown, and is learned again from the driving.
  let line = lineAcross(place, old ? squareHeading(old) : 0, widthM);
  if (onPath?.awayM <= snapM) {
    line = lineAcross(onPath.point, onPath.headingDeg, widthM);
    if (startHeadingOf(track) !== null)
      line.headingDeg = compass(onPath.headingDeg + 180 * isAgainst);
  }
  if (old?.name) line.name = old.name;

  let edited = withoutStaleShape(withLine(track, address, line), track, address);
  if (address.field === START.field) edited.isLineLearned = null;
  if (hasPath(edited)) {
    const inOrder = (lines) => alongPath(edited, lines);
    edited = withLists(edited, (lines) => (isAgainst ? inOrder(lines).reverse() : inOrder(lines)));
  }
  const { field } = address;
  return { track: edited, address: { field, index: linesIn(edited, field).indexOf(line) } };
};

export const reshapeLine = (track, address, { turnDeg = 0, widenM = 0 }) => {
  const old = lineAt(track, address);
  const widthM = Math.min(WIDTH_M.max, Math.max(WIDTH_M.min, lineWidthM(old) + widenM));
  const line = { ...old, ...lineAcross(lineCentre(old), squareHeading(old) + turnDeg, widthM) };
  const heading = address.field === START.field ? startHeadingOf(track) : (old.headingDeg ?? null);
  if (heading !== null) line.headingDeg = compass(heading + turnDeg);
  return withLine(track, address, line);
};

export const nameLine = (track, address, name) =>
  withLine(track, address, { ...lineAt(track, address), name: name || undefined });

export const removeLine = (track, address) =>
  withoutStaleShape(withLine(track, address, null), track, address);

/** The direction of travel at `line`: the known one, else the one that the numbering follows. */
const headingAt = (track, line) => {
  if (line === track.startLine && startHeadingOf(track) !== null) return startHeadingOf(track);
  if (!hasPath(track)) return line.headingDeg ?? squareHeading(line);
  return nearestOnPath(track, lineCentre(line)).headingDeg + 180 * runsAgainstPath(track);
};

/** The track driven the other way round, or a course from its finish to its start. */
export const reverseDirection = (track) => {
  const turned = (line) => ({ ...line, headingDeg: compass(headingAt(track, line) + 180) });
  const reversed = withLists(track, (lines) => lines.map(turned).reverse());
  if (track.finishLine) reversed.finishLine = turned(track.startLine);
  return withLine(reversed, START, turned(track.finishLine ?? track.startLine));
};

/** The track at corrected coordinates. Lines that were placed around the old ones come along. */
export const relocate = (track, location) => {
  const [from, to] = [track.location, location].map(planeAround);
  const moveLine = (moved, { line, ...address }) => {
    const { lat, lon } = lineCentre(line);
    const { x, y } = from.toXY(lat, lon);
    const ends = lineAcross(to.toLatLon(x, y), squareHeading(line), lineWidthM(line));
    return withLine(moved, address, { ...line, ...ends });
  };
  return linesOf(track).reduce(moveLine, { ...track, location, guide: null });
};

/** Whether there is a path to go by, and `line` does not reach it. */
export const missesPath = (track, line) =>
  nearestOnPath(track, lineCentre(line))?.awayM > lineWidthM(line) / 2;
