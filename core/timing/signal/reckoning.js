// A reading is a fix on the plane: `{tMs, x, y, speed, bearing}`, in metres, seconds and radians.
import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { lengthOf, mix, wrapRadians } from "../numbers.js";

// Physical, in m/s². No car turns or brakes at the first, so a speed or heading that says so is a glitch.
export const ACCELERATION = { impossible: 45, rare: 18, hard: 15 };
const FASTEST_MPS = 120;
// Assumed.
const FOLLOWS_WITHIN_M = 5;

/** The chord of an arc that turns by `turn`, as a share of its length. */
export const chordShare = (turn) => 1 - (turn * turn) / 24;

export const readingOf = (fix, plane, previous) => {
  const { x, y } = plane.toXY(fix.lat, fix.lon);
  let speed = fix.speedKph === null ? null : fix.speedKph / 3.6;
  let bearing = fix.heading === null ? null : (90 - fix.heading) * RADIANS_PER_DEGREE;
  if (previous && previous.speed !== null && speed !== null) {
    const mostChange = 2 + (ACCELERATION.impossible * (fix.tMs - previous.tMs)) / 1000;
    const isTurning = previous.bearing !== null && bearing !== null;
    if (isTurning && speed * Math.abs(wrapRadians(bearing - previous.bearing)) > mostChange)
      bearing = null;
    if (Math.abs(speed - previous.speed) > mostChange / 2 + 1) speed = null;
  }
  return { tMs: fix.tMs, x, y, speed, bearing };
};

const NO_LAG = { speedLagS: 0, bearingLagS: 0 };

/**
 * The way from one reading to the next by speed and heading alone, taken as an arc. A late reading
 * belongs to an earlier moment, so the later of the two counts for more.
 */
export const reckon = (from, to, { speedLagS, bearingLagS } = NO_LAG) => {
  if (from.speed === null || to.speed === null) return null;
  const seconds = (to.tMs - from.tMs) / 1000;
  const pathM = seconds * mix(from.speed, to.speed, 0.5 + speedLagS / seconds);
  if (from.bearing === null || to.bearing === null) return { pathM, x: 0, y: 0, hasBearing: false };
  const turn = wrapRadians(to.bearing - from.bearing);
  const chordM = pathM * chordShare(turn);
  const bearing = from.bearing + turn * (0.5 + bearingLagS / seconds);
  return { pathM, x: chordM * Math.cos(bearing), y: chordM * Math.sin(bearing), hasBearing: true };
};

/** Whether `to` lies where the speed and heading since `from` put it. */
export const followsOn = (from, to) => {
  const step = reckon(from, to);
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  if (!step) return lengthOf(dx, dy) < (FASTEST_MPS * (to.tMs - from.tMs)) / 1000;
  const residualM = step.hasBearing
    ? lengthOf(dx - step.x, dy - step.y)
    : lengthOf(dx, dy) - step.pathM;
  return Math.abs(residualM) < FOLLOWS_WITHIN_M;
};

/** As `followsOn`, for when the heading of `from` is in doubt. */
export const followsByOwnBearing = (from, to) =>
  to.bearing !== null && followsOn({ ...from, bearing: to.bearing }, to);

/**
 * Of a heading and a position that disagree, a heading is at fault if it claims a turn that few
 * cars could make, or if the position suits the speed and one of the two headings alone.
 */
export const isBearingAtFault = (last, reading, pathM, slackM) => {
  const seconds = (reading.tMs - last.tMs) / 1000;
  const accelerationOf = (turn) => (Math.abs(turn) * pathM) / seconds ** 2;
  const { bearing } = last.reading;
  if (accelerationOf(wrapRadians(reading.bearing - bearing)) > ACCELERATION.rare) return true;
  const [dx, dy] = [reading.x - last.x, reading.y - last.y];
  const turn = 2 * wrapRadians(Math.atan2(dy, dx) - bearing);
  const isAsFar = Math.abs(lengthOf(dx, dy) - pathM * chordShare(turn)) < slackM;
  const suitsLastBearing = isAsFar && accelerationOf(turn) < ACCELERATION.hard;
  return !last.isWild && (suitsLastBearing || followsByOwnBearing(last.reading, reading));
};
