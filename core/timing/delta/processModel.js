import { lengthOf, square } from "../numbers.js";
import { swingShare } from "../signal/receiverNoise.js";
import { createKalman } from "./kalman.js";

/** The car: its place on the course, in seconds of the usual lap, and its pace, where 1 is usual. */
export const [PLACE, PACE] = [0, 1];
/** How far left of the usual line the car is, and how fast that grows. */
export const [SIDE, SIDE_RATE] = [2, 3];
/** The receiver's drift and swing, and how much later than usual its speed and heading are. */
export const [DRIFT_X, DRIFT_Y, SWING_X, SWING_Y, LAG] = [4, 5, 6, 7, 8];
/** The place at an earlier moment, such as the lap's start, which later fixes keep correcting. */
export const EARLIER_PLACE = 9;

/** Fitted: how laps differ from the usual one, and how long each difference lasts. */
export const DRIVING = {
  paceMemoryS: 5,
  meanPaceMemoryS: 8,
  unrestMemoryS: 6,
  // The change of speed in a second, in m/s: anywhere, and for each m/s² of braking or cornering.
  steadyMps: 0.45,
  brakingShare: 0.2,
  corneringShare: 0.07,
  unrestShare: 0.7,
  // Sideways speed, in m/s: anywhere, for each m/s of speed, and for a car that has left its pace.
  sideRateMps: 0.8,
  sideRateShare: 0.01,
  sideUnrestMps: 3,
  sideRateMemoryS: 0.3,
  sideMemoryS: 3,
  // Assumed: a car further off the line than this is taking another way, such as the pit lane.
  sameLineM: 7,
};

/** Fitted: how a receiver's errors change, given the sizes that have been measured. */
export const RECEIVER = {
  driftMemoryS: 45,
  swingMemoryS: 9,
  // As shares of the measured swing: the variance that is new each second, and that a snap leaves.
  swingGrowth: 0.1,
  snapLeft: 0.3,
  // A slip of this many deviations of the swing is the receiver snapping back to the truth.
  snapSigmas: 3,
  // How far and how long the lag wanders at worst, and the swing at which it has half that variance.
  halfLagSwingM: 8,
  lagSigmaS: 0.7,
  lagMemoryS: 4.5,
  // The share of the course's variance by which its two ends may fail to meet.
  seamShare: 0.3,
};

/** A filter for a car that has just been found near `courseS`. Its first variances are assumed. */
export const createFilter = (courseS, pace, { drift, offset, swing }) => {
  const filter = createKalman([], [], []);
  filter.addStates([1, 0.01, 2, 1, drift + offset, drift + offset, 2 * swing, 2 * swing, 0, 0]);
  [filter.state[PLACE], filter.state[PACE]] = [courseS, pace];
  return filter;
};

/** How far round the course a car gets in `seconds`, its pace settling towards its recent mean. */
export const coastS = (pace, meanPace, seconds) =>
  meanPace * seconds +
  (pace - meanPace) * DRIVING.paceMemoryS * (1 - Math.exp(-seconds / DRIVING.paceMemoryS));

/** The share of its offset by which a car closes on the usual line in a second. */
export const sidePullOf = (state) =>
  1 / (DRIVING.sideMemoryS * (1 + square(state[SIDE] / DRIVING.sameLineM)));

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
 * Moves the car along the course, about `place`. Laps differ most under braking and least at full
 * throttle. `meanPace` is the recent pace, and `unrest` the mean square of how far that has been from
 * usual: in traffic, in a spin or against a warm-up lap, the usual lap foretells less.
 */
export const predictCar = (filter, seconds, place, { meanPace, unrest }) => {
  const speedChange =
    square(DRIVING.steadyMps) +
    square(DRIVING.brakingShare * Math.min(0, place.acceleration)) +
    square(DRIVING.corneringShare * place.yawRate * place.speed);
  const paceChange = speedChange / square(place.speed) + DRIVING.unrestShare * unrest;
  const { paceMemoryS } = DRIVING;
  filter.state[PACE] -= meanPace;
  integrate(filter, PLACE, PACE, seconds, (paceChange * paceMemoryS) / 2, paceMemoryS);
  filter.state[PACE] += meanPace;
  filter.state[PLACE] += meanPace * seconds;

  const sideRateVariance =
    square(DRIVING.sideRateMps + DRIVING.sideRateShare * place.speed) +
    square(DRIVING.sideUnrestMps) * unrest;
  filter.transition(SIDE, Math.exp(-seconds * sidePullOf(filter.state)), SIDE_RATE, 0);
  integrate(filter, SIDE, SIDE_RATE, seconds, sideRateVariance, DRIVING.sideRateMemoryS);
};

/** Keeps a share of the states `first` and the next, and adds `growth` to the variance of each. */
const fadePair = (filter, first, kept, growth) => {
  filter.transition(first, kept, first + 1, 0);
  filter.transition(first + 1, kept, first, 0);
  filter.addNoise(first, first + 1, growth, growth, 0);
};

/**
 * A phone smooths its velocity and carries its position on by it. So for every second that it is
 * late, the position falls behind by the change in velocity: it runs wide, and brakes long.
 */
const predictSwing = (filter, seconds, last, sample, { swing, swingLagS }) => {
  const share = swing / (swing + square(RECEIVER.halfLagSwingM));
  const lagKept = Math.exp(-seconds / RECEIVER.lagMemoryS);
  filter.transition(LAG, lagKept, PLACE, 0);
  filter.covariance[LAG][LAG] += share * square(RECEIVER.lagSigmaS) * (1 - lagKept * lagKept);

  const snapM = RECEIVER.snapSigmas * Math.sqrt(sample.noise.swing);
  if (swingShare(sample.noise.swing) > 0.5 && lengthOf(sample.slipX, sample.slipY) > snapM) {
    return fadePair(filter, SWING_X, 0, RECEIVER.snapLeft * swing);
  }
  const kept = Math.exp(-seconds / RECEIVER.swingMemoryS);
  filter.transition(SWING_X, kept, LAG, last.vx - sample.vx);
  filter.transition(SWING_Y, kept, LAG, last.vy - sample.vy);
  const usualLagS = swingShare(sample.noise.swing) * swingLagS;
  filter.state[SWING_X] += usualLagS * (last.vx - sample.vx);
  filter.state[SWING_Y] += usualLagS * (last.vy - sample.vy);
  const growth = RECEIVER.swingGrowth * swing * seconds;
  filter.addNoise(SWING_X, SWING_Y, growth, growth, 0);
};

/**
 * Carries the receiver's errors from the `last` sample to this one. `noise` has their variances, the
 * course's included, and `slip` is how far the positions have pulled away from speed and heading,
 * with the variance of it that is `sudden`.
 */
export const predictReceiver = (filter, last, sample, noise, slip) => {
  const seconds = (sample.tMs - last.tMs) / 1000;
  // Another day's offset makes the drift larger and longer-lived, but no quicker to change.
  const drift = noise.drift + noise.offset;
  const kept = Math.exp((-seconds * noise.drift) / (RECEIVER.driftMemoryS * drift));
  fadePair(filter, DRIFT_X, kept, drift * (1 - kept * kept));
  if (noise.swing > 0 || filter.covariance[SWING_X][SWING_X] > 0) {
    predictSwing(filter, seconds, last, sample, noise);
  }
  // A sudden error usually passes, but one that later fixes have borne out may be there to stay.
  if (slip.sudden > 0) {
    const share = slip.sudden / (square(slip.x) + square(slip.y));
    filter.addNoiseAlong([SWING_X, SWING_Y], [slip.x, slip.y], share);
  }
  if (slip.hasJumped) filter.addNoiseAlong([DRIFT_X, DRIFT_Y], [slip.x, slip.y], 1);
};

/** The course's ends were joined where the receiver put the line, which may not be quite one place. */
export const crossSeam = (filter, { east, north, speed }, { drift, swing }) => {
  const jump = [1 / speed, -east, -north];
  filter.addNoiseAlong([PLACE, DRIFT_X, DRIFT_Y], jump, RECEIVER.seamShare * drift);
  filter.addNoiseAlong([PLACE, SWING_X, SWING_Y], jump, RECEIVER.seamShare * swing);
};
