import { square } from "../numbers.js";
import { createKalman, diagonal } from "./kalman.js";

/**
 * The states. Of the car: its place on the course (seconds of the usual lap), its pace (1 is usual),
 * how far left of the line it is, and how fast that grows. Of the receiver: its drift, its swing,
 * and how much later than usual its speed and heading are. START is the place when the lap began,
 * which later corners keep correcting.
 */
export const [PLACE, PACE, SIDE, SIDE_RATE, DRIFT_X, DRIFT_Y, START, SWING_X, SWING_Y, LAG] = [
  0, 1, 2, 3, 4, 5, 6, 7, 8, 9,
];
export const STATE_COUNT = 10;

/** Fitted: how laps differ from the usual one, and how long each difference lasts. */
export const DRIVING = {
  paceMemoryS: 3,
  formMemoryS: 8,
  unrestMemoryS: 6,
  // The change of speed in a second, in m/s: anywhere, and for each m/s² of braking or cornering.
  steadyMps: 0.4,
  brakingShare: 0.2,
  corneringShare: 0.05,
  unrestShare: 0.3,
  // Sideways speed, in m/s: anywhere, and for each m/s of speed.
  sideRateMps: 0.4,
  sideRateShare: 0.01,
  sideUnrestMps: 2,
  sideRateMemoryS: 1.2,
  sideMemoryS: 4,
};

/** Fitted: how a receiver's errors change, given the sizes that have been measured. */
export const RECEIVER = {
  driftMemoryS: 80,
  swingMemoryS: 6,
  // The variance that the swing gains in a second, as shares of the measured and the present swing.
  swingGrowth: 0.3,
  swingRecovery: 0.03,
  lagMemoryS: 5,
  lagSigmaS: 0.4,
  // The swing, as a variance, at which the lag wanders by half of that variance.
  halfLagSwing: 3,
  // Assumed: a slip of more deviations than this is a sudden error, and this share of it will last.
  slipSigmas: 3,
  lastingShare: 0.1,
};

/** A filter for a car that has just been found at `courseS`, give or take `placeVariance`. */
export const createFilter = (courseS, placeVariance, pace, { drift, swing }, journal) =>
  createKalman(
    [courseS, pace, 0, 0, 0, 0, 0, 0, 0, 0],
    diagonal([placeVariance, 0.01, 2, 1, drift, drift, 0, 2 * swing, 2 * swing, 0]),
    journal,
  );

/** How far round the course a car gets in `seconds`, its pace settling towards its form. */
export const coastS = (pace, form, seconds) =>
  form * seconds +
  (pace - form) * DRIVING.paceMemoryS * (1 - Math.exp(-seconds / DRIVING.paceMemoryS));

/** Advances a level by its rate, which wanders about zero with `variance` and forgets in `memoryS`. */
const integrate = (filter, level, rate, seconds, variance, memoryS) => {
  const kept = Math.exp(-seconds / memoryS);
  filter.transition(level, 1, rate, memoryS * (1 - kept));
  filter.transition(rate, kept, level, 0);
  filter.addNoise(
    level,
    rate,
    variance * memoryS * memoryS * ((2 * seconds) / memoryS - 3 + 4 * kept - kept * kept),
    variance * (1 - kept * kept),
    variance * memoryS * square(1 - kept),
  );
};

/**
 * Moves the car along the course. Laps differ most under braking and least at full throttle.
 * `driver` holds its `form`, the recent pace, and its `unrest`, the mean square of how far that has
 * been from usual: in traffic, in a spin or against a warm-up lap, the usual lap foretells less.
 */
export const predictPlace = (filter, seconds, place, { form, unrest }) => {
  const speedChange =
    square(DRIVING.steadyMps) +
    square(DRIVING.brakingShare * Math.min(0, place.acceleration)) +
    square(DRIVING.corneringShare * place.yawRate * place.speed);
  const paceChange = speedChange / square(place.speed) + DRIVING.unrestShare * unrest;
  const { paceMemoryS } = DRIVING;
  filter.state[PACE] -= form;
  integrate(filter, PLACE, PACE, seconds, (paceChange * paceMemoryS) / 2, paceMemoryS);
  filter.state[PACE] += form;
  filter.state[PLACE] += form * seconds;
};

export const predictSide = (filter, seconds, place, { unrest }) => {
  const variance =
    square(DRIVING.sideRateMps + DRIVING.sideRateShare * place.speed) +
    square(DRIVING.sideUnrestMps) * Math.min(1, unrest);
  filter.transition(SIDE, Math.exp(-seconds / DRIVING.sideMemoryS), SIDE_RATE, 0);
  integrate(filter, SIDE, SIDE_RATE, seconds, variance, DRIVING.sideRateMemoryS);
};

/** Lets two states fade with `memoryS`, and adds `growth` to the variance of each. */
const fadePair = (filter, first, seconds, memoryS, growth) => {
  const kept = Math.exp(-seconds / memoryS);
  filter.transition(first, kept, first + 1, 0);
  filter.transition(first + 1, kept, first, 0);
  filter.addNoise(first, first + 1, growth, growth, 0);
};

const addNoiseAlong = (filter, first, x, y, share) =>
  filter.addNoise(first, first + 1, share * x * x, share * y * y, share * x * y);

/**
 * A phone smooths its velocity and carries its position on by it. So for every second that it is
 * late, the position falls behind by the change in velocity: it runs wide, and brakes long.
 */
const predictSwing = (filter, seconds, last, sample, swing) => {
  const { state, covariance } = filter;
  const kept = Math.exp(-seconds / RECEIVER.lagMemoryS);
  filter.transition(LAG, kept, PLACE, 0);
  covariance[LAG][LAG] +=
    ((1 - kept * kept) * square(RECEIVER.lagSigmaS) * swing) / (swing + RECEIVER.halfLagSwing);
  const left = Math.exp(-seconds / RECEIVER.swingMemoryS);
  filter.transition(SWING_X, left, LAG, last.vx - sample.vx);
  filter.transition(SWING_Y, left, LAG, last.vy - sample.vy);
  const growth = RECEIVER.swingGrowth * swing * seconds;
  filter.addNoise(SWING_X, SWING_Y, growth, growth, 0);
  addNoiseAlong(filter, SWING_X, state[SWING_X], state[SWING_Y], RECEIVER.swingRecovery * seconds);
};

/**
 * Carries the receiver's errors from the `last` sample to this one. `noise` has their variances, the
 * course's included, and `slip` is how far the positions have pulled away from speed and heading.
 */
export const predictReceiver = (filter, last, sample, noise, slip) => {
  const seconds = (sample.tMs - last.tMs) / 1000;
  const { driftMemoryS } = RECEIVER;
  fadePair(filter, DRIFT_X, seconds, driftMemoryS, (2 * noise.drift * seconds) / driftMemoryS);
  if (noise.swing > 0 || filter.covariance[SWING_X][SWING_X] > 0) {
    predictSwing(filter, seconds, last, sample, noise.swing);
  }
  const usual = square(RECEIVER.slipSigmas) * sample.noise.stepVariance;
  const sudden = 1 - usual / (square(slip.x) + square(slip.y));
  if (sudden > 0) addNoiseAlong(filter, SWING_X, slip.x, slip.y, sudden);
  const lasting = slip.hasJumped ? 1 : RECEIVER.lastingShare * sudden;
  if (lasting > 0) addNoiseAlong(filter, DRIFT_X, slip.x, slip.y, lasting);
};
