import {
  nearestOnOutline,
  orderAlongOutline,
  outlineLengthM,
} from "../../../core/tracks/outline.js";
import {
  GATE_WIDTH_M,
  RADIANS_PER_DEGREE,
  distanceM,
  lineAcross,
  lineCentre,
  planeAround,
  wrapDegrees,
} from "../../../core/utils/geo.js";

// Edits to a track's lines, each returning a new track. Line 0 is the start line and sector lines
// count from 1.

// About a thumb's width when the whole track is on screen.
const SNAP = { leastM: 60, shareOfLap: 0.035 };
const WIDTH_M = { min: 10, max: 100 };

const endsOf = ({ aLat, aLon, bLat, bLon }) => [
  { lat: aLat, lon: aLon },
  { lat: bLat, lon: bLon },
];

export const lineWidthM = (line) => distanceM(...endsOf(line));

/** One of the two headings that cross `line` squarely. */
const squareHeading = (line) => {
  const { x, y } = planeAround(endsOf(line)[0]).toXY(line.bLat, line.bLon);
  return Math.atan2(-y, x) / RADIANS_PER_DEGREE;
};

const isOpposite = (a, b) => Math.abs(wrapDegrees(a - b)) > 90;
const compass = (degrees) => (Math.round(degrees) + 720) % 360;

export const lineOf = (track, number) =>
  number === 0 ? track.startLine : track.sectorLines[number - 1];

const knownHeading = (track, number) =>
  lineOf(track, number)?.headingDeg ?? (number === 0 ? track.headingDeg : null) ?? null;

/** 0 if the track is driven the way its outline runs, 180 if against it, null if nobody knows. */
const turnFromOutline = (track) => {
  const heading = knownHeading(track, 0);
  const onOutline = track.startLine && nearestOnOutline(track.outline, lineCentre(track.startLine));
  if (heading === null || !onOutline) return null;
  return isOpposite(heading, onOutline.headingDeg) ? 180 : 0;
};

const inDrivingOrder = (track, againstOutline) => {
  if (!track.startLine || !(track.outline?.length > 2)) return track;
  const ordered = orderAlongOutline(track.outline, track.startLine, track.sectorLines);
  return { ...track, sectorLines: againstOutline ? ordered.reverse() : ordered };
};

/** With no heading to go by, the lines that are there show which way round the track is driven. */
const sectorsRunAgainstOutline = (track) => {
  const { sectorLines } = inDrivingOrder(track, false);
  return sectorLines.indexOf(track.sectorLines[0]) > sectorLines.indexOf(track.sectorLines.at(-1));
};

const withLine = (track, number, line) => {
  if (number === 0) return { ...track, startLine: line, headingDeg: line?.headingDeg ?? null };
  const sectorLines = [...track.sectorLines];
  sectorLines.splice(number - 1, 1, ...(line ? [line] : []));
  return { ...track, sectorLines };
};

/**
 * Puts line `number`, which may be a new one, at `place`: square to the outline if that is near.
 * Sector lines stay in driving order, so the line's number now is returned with the track.
 */
export const placeLine = (track, number, place) => {
  const old = lineOf(track, number);
  const widthM = old ? lineWidthM(old) : GATE_WIDTH_M;
  const onOutline = nearestOnOutline(track.outline, place);
  const turn = turnFromOutline(track);
  let line;
  const snapM = Math.max(SNAP.leastM, SNAP.shareOfLap * outlineLengthM(track.outline ?? []));
  if (onOutline?.awayM <= snapM) {
    line = lineAcross(onOutline.point, onOutline.headingDeg, widthM);
    if (turn !== null) line.headingDeg = compass(onOutline.headingDeg + turn);
  } else {
    // The direction of travel here is unknown, and is learned again from the driving.
    line = lineAcross(place, old ? squareHeading(old) : 0, widthM);
  }
  const againstOutline = turn === null ? sectorsRunAgainstOutline(track) : turn === 180;
  const edited = inDrivingOrder(withLine(track, number, line), againstOutline);
  return { track: edited, number: number === 0 ? 0 : edited.sectorLines.indexOf(line) + 1 };
};

export const reshapeLine = (track, number, { turnDeg = 0, widenM = 0 }) => {
  const old = lineOf(track, number);
  const widthM = Math.min(WIDTH_M.max, Math.max(WIDTH_M.min, lineWidthM(old) + widenM));
  const line = lineAcross(lineCentre(old), squareHeading(old) + turnDeg, widthM);
  const heading = knownHeading(track, number);
  if (heading !== null) line.headingDeg = compass(heading + turnDeg);
  return withLine(track, number, line);
};

/** Whether the track's outline is known, and `line` does not reach it. */
export const missesOutline = ({ outline }, line) =>
  nearestOnOutline(outline, lineCentre(line))?.awayM > lineWidthM(line) / 2;

export const removeLine = (track, number) => withLine(track, number, null);

const linePlaces = ({ startLine, sectorLines }) =>
  JSON.stringify([startLine, ...sectorLines].map((line) => line && endsOf(line)));

export const hasSameLines = (track, other) => linePlaces(track) === linePlaces(other);
