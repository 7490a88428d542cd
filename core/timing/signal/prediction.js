import { lengthOf, square, wrapRadians } from "../numbers.js";
import { ACCELERATION, chordShare, isBearingAtFault, reckon } from "./reckoning.js";

/** Over a longer silence, a whole corner may have gone by. */
export const OUTAGE_MS = 1500;
/** With no heading, the velocity is taken between positions at least this far apart. */
export const VELOCITY_BASELINE_MS = 380;
// Assumed: a fix is wild when it lies this far, plus this many deviations, from the prediction.
// A receiver that swings wide also snaps back, by several times its usual swing.
const WILD = { floorM: 5, sigmas: 4, swings: 10, outageVariance: 3 };
// Fitted: the error of reckoning, and the shares of the drift and the swing that are new each second.
const RECKONING = {
  mps: 0.2,
  pathShare: 0.01,
  unseen: 0.2,
  driftShare: 0.03,
  swingShare: 1,
};

/** What goes on between two fixes is unseen, so the doubt grows much faster than the interval. */
const reckoningVariance = (seconds, pathM) =>
  square(RECKONING.mps * seconds + RECKONING.pathShare * pathM) + RECKONING.unseen * seconds ** 5;

const moveOf = (x, y, variance, overturnM) => ({ x, y, variance, overturnM });

// With no heading, the speed still says how far off the last sample this one should be.
const moveBySpeed = (last, reading, { pathM }, seconds) => {
  const dx = reading.x - last.x;
  const dy = reading.y - last.y;
  const turn = wrapRadians(Math.atan2(dy, dx) - Math.atan2(last.vy, last.vx));
  const scale = (pathM * chordShare(turn)) / (lengthOf(dx, dy) || 1);
  const overturnM = Math.max(0, pathM * Math.abs(turn) - 2 * ACCELERATION.hard * square(seconds));
  return moveOf(dx * scale, dy * scale, 2 * reckoningVariance(seconds, pathM), overturnM);
};

const moveByMomentum = (last, seconds) => {
  const reachM = ACCELERATION.hard * seconds * (seconds + VELOCITY_BASELINE_MS / 1000);
  return moveOf(last.vx * seconds, last.vy * seconds, square(reachM / WILD.sigmas), 0);
};

/**
 * Where `reading` should lie by all but its own position, given the `last` sample and its variance:
 * the innovation, the prediction's variance, and whether the two contradict each other.
 */
export const predictReading = (last, lastVariance, reading, verdict) => {
  const { noise } = verdict;
  const isOutage = reading.tMs - last.tMs > OUTAGE_MS;
  const seconds = (reading.tMs - last.tMs) / 1000;
  const step = verdict.trustsSpeed ? reckon(last.reading, reading, noise) : null;
  const hasBearing = step !== null && step.hasBearing;
  let move;
  if (hasBearing) move = moveOf(step.x, step.y, reckoningVariance(seconds, step.pathM), 0);
  else move = step ? moveBySpeed(last, reading, step, seconds) : moveByMomentum(last, seconds);

  const innovationX = reading.x - last.x - move.x;
  const innovationY = reading.y - last.y - move.y;
  const wandered =
    lastVariance +
    seconds * (RECKONING.driftShare * noise.drift + RECKONING.swingShare * noise.swing);
  const allowed = isOutage ? Math.min(move.variance, WILD.outageVariance) : move.variance;
  const limitM =
    WILD.floorM +
    WILD.sigmas * Math.sqrt(wandered + allowed + noise.scatter) +
    WILD.swings * Math.sqrt(noise.swing);
  const wildness = (lengthOf(innovationX, innovationY) + move.overturnM) / limitM;
  if (hasBearing && wildness > 0.6 && !isOutage) {
    const slackM = 1 + 2 * Math.sqrt(lastVariance + noise.scatter);
    if (isBearingAtFault(last, reading, step.pathM, slackM)) {
      reading.bearing = null;
      return predictReading(last, lastVariance, reading, verdict);
    }
  }
  return {
    innovationX,
    innovationY,
    variance: wandered + move.variance,
    hasSpeed: step !== null,
    hasBearing,
    isWild: wildness > 1,
  };
};
