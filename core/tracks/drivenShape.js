import { bestLap, lapsSameWayAs } from "../model/lap.js";
import { fitsLayoutLength, startHeadingOf } from "../model/track.js";
import { distanceM, lineCentre } from "../utils/geo.js";
import {
  distancesFromOutline,
  isOpposite,
  nearestOnOutline,
  outlineLengthM,
  simplifyOutline,
} from "./outline.js";
import { endsOf } from "./trackLines.js";

// A shape is the path of one lap or run, in driving order: `{outline, lengthM, isOpen}`.

const SAMPLE = { intervalMs: 450, mostFixes: 2400 };
const OUTLINE_TOLERANCE_M = 1;
const MOST_SHAPES = 3;
// How far a lap may lie from its layout's outline: the road's width, and a phone's drift.
const STRAY_M = { shareOfLap: 0.012, least: 18, most: 40 };
const MOST_SCATTER_M = 80;
const SCATTER_MARGIN = 2;
const MOST_STRAYING = 0.05;
const COMPARED_POINTS = 60;

/** Returns a filter that keeps about two fixes a second, which is enough to know a layout by. */
export const createThinner = () => {
  let keptMs = -Infinity;
  return ({ tMs }) => {
    if (tMs - keptMs < SAMPLE.intervalMs) return false;
    keptMs = tMs;
    return true;
  };
};

/** A drive, thinned, and if it is long cut to the part around the middle of its time in motion. */
export const sampleOf = (fixes) => {
  const thinned = fixes.filter(createThinner());
  if (thinned.length <= SAMPLE.mostFixes) return thinned;
  const moving = [];
  for (let index = 20; index < thinned.length; index += 20) {
    if (distanceM(thinned[index - 20], thinned[index]) > 50) moving.push(index);
  }
  const middle = moving[moving.length >> 1] ?? 0;
  const last = Math.min(thinned.length, Math.max(SAMPLE.mostFixes, middle + SAMPLE.mostFixes / 2));
  return thinned.slice(last - SAMPLE.mostFixes, last);
};

export const shapeOf = (fixes, isOpen) => {
  if (fixes.length < 3) return null;
  const points = fixes.map(({ lat, lon }) => ({ lat, lon }));
  const outline = simplifyOutline(points, OUTLINE_TOLERANCE_M);
  return { outline, lengthM: Math.round(outlineLengthM(outline, isOpen)), isOpen };
};

/** The laps that say most about a layout: the quickest valid ones, or with none, the quickest. */
export const tellingLaps = (laps) => {
  const best = bestLap(laps);
  const usable = best ? lapsSameWayAs(best, laps).filter(({ valid }) => valid) : [...laps];
  return usable.sort((a, b) => a.timeMs - b.timeMs).slice(0, MOST_SHAPES);
};

/** How far `points` lie from `outline`, but for the furthest few. */
const reachM = (points, outline) => {
  const stride = Math.ceil(points.length / COMPARED_POINTS);
  const compared = points.filter((_, index) => index % stride === 0);
  const awayM = distancesFromOutline(outline, compared).sort((a, b) => b - a);
  return awayM[Math.floor(MOST_STRAYING * awayM.length)];
};

const gapM = (outline, other) => Math.max(reachM(outline, other), reachM(other, outline));

/**
 * The shapes of some laps' fixes, the most typical first. Their `scatterM` is how far they lie
 * from each other, which is the receiver's doing and must not be taken for another layout.
 */
export const shapesOf = (laps, isOpen) => {
  const shapes = laps.map((fixes) => shapeOf(fixes, isOpen)).filter(Boolean);
  const gaps = shapes.map(({ outline }, index) => gapM(outline, shapes.at(index - 1).outline));
  const scatterM = Math.min(MOST_SCATTER_M, Math.max(...gaps));
  return shapes
    .map((shape, index) => ({ shape, awayM: gaps[index] + gaps[(index + 1) % gaps.length] }))
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ shape }) => ({ ...shape, scatterM }));
};

/** The heading with which a shape passes through `line`, or null if it does not. */
export const headingThrough = (shape, line) => {
  const nearest = nearestOnOutline(shape.outline, lineCentre(line), shape.isOpen);
  const withinM = distanceM(...endsOf(line)) / 2 + Math.max(STRAY_M.least, shape.scatterM ?? 0);
  return nearest?.awayM <= withinM ? Math.round(nearest.headingDeg) % 360 : null;
};

export const followsOutline = ({ outline, lengthM, scatterM = 0 }, other) => {
  const strayM = Math.min(STRAY_M.most, Math.max(STRAY_M.least, STRAY_M.shareOfLap * lengthM));
  return gapM(outline, other) <= Math.max(strayM, SCATTER_MARGIN * scatterM);
};

/** A receiver that strays from lap to lap also mismeasures the lap. */
export const hasLengthOf = ({ lengthM, scatterM = 0 }, track) =>
  fitsLayoutLength(lengthM, track.lengthM, SCATTER_MARGIN * scatterM);

export const FIT = { none: 0, startLine: 1, length: 2, outline: 3 };

/** By what a shape is known to be a lap of `track`, as one of FIT. */
export const fitOf = (shape, track) => {
  const isPassed = (line) => headingThrough(shape, line) !== null;
  if (shape.isOpen !== Boolean(track.finishLine)) return FIT.none;
  if (![track.startLine, track.finishLine].filter(Boolean).every(isPassed)) return FIT.none;
  if (track.outline) return followsOutline(shape, track.outline) ? FIT.outline : FIT.none;
  // A length that the driver typed, or a sector line that they placed blind, may be wrong.
  if (track.isOwn) return FIT.length;
  if (!hasLengthOf(shape, track)) return FIT.none;
  if (!track.sectorLines.every(isPassed)) return FIT.none;
  return track.lengthM ? FIT.length : FIT.startLine;
};

/** A run is always from start to finish, however the fixes wander on the line. */
export const runsAgainst = (shape, track) => {
  const headings = [headingThrough(shape, track.startLine), startHeadingOf(track)];
  return !shape.isOpen && !headings.includes(null) && isOpposite(...headings);
};
