import { clamp, mix } from "../numbers.js";

const RATE_WINDOW = 5;
const FAST_INTERVAL_MS = 250;
// What a receiver that states no accuracy is taken to have: the fast ones are dedicated devices.
const ASSUMED_ACCURACY_M = { fast: 1.5, slow: 4 };
const SOURCE_CHANGE_RATIO = 2.5;
// A stated accuracy is a radius that holds most fixes. Some of it is an offset that outlasts a
// session and costs no time; the wander on one axis is under half of the rest.
const DRIFT = { steadyM: 0.4, share: 0.45, leastM: 0.1 };
export const DRIFT_MEMORY_S = 60;
// Fix-to-fix scatter is measured, starting from the first share of the accuracy, up to the second.
const SCATTER_SHARE = { first: 0.15, most: 0.35 };
const LEAST_SCATTER_M = 0.03;
const SCATTER_MEMORY = 60;

/** A precise receiver knows where the car is more exactly than the shape of the track can tell. */
export const isPrecise = ({ accuracyM }) => accuracyM <= 2.5;

export const driftVariance = (accuracyM) =>
  Math.max(DRIFT.leastM, DRIFT.share * (accuracyM - DRIFT.steadyM)) ** 2;

/** How much a drift of this variance changes in `seconds`, as a variance. */
export const driftGrowth = (variance, seconds) => (2 * variance * seconds) / DRIFT_MEMORY_S;

/** Follows the rate and the noise of whichever receiver the fixes come from. */
export const createReceiverWatch = () => {
  const state = { intervalMs: null, accuracyM: null, scatter: 0, isNewSource: false };
  let intervals = [];
  let last = null;
  let [measuredScatter, scatterCount] = [0, 0];
  let lastMiss = null;

  const followRate = (intervalMs) => {
    intervals.push(intervalMs);
    if (intervals.length < RATE_WINDOW && state.intervalMs !== null) return;
    const median = intervals.sort((a, b) => a - b)[intervals.length >> 1];
    const isSteady = median < 1.6 * state.intervalMs && median > state.intervalMs / 1.6;
    const mean =
      intervals.reduce((sum, ms) => sum + Math.min(ms, 2 * median), 0) / intervals.length;
    state.intervalMs = isSteady ? mix(state.intervalMs, mean, 0.3) : median;
    intervals = [];
  };

  const add = (fix) => {
    if (last) followRate(fix.tMs - last.tMs);
    const isFast = state.intervalMs !== null && state.intervalMs < FAST_INTERVAL_MS;
    const accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M[isFast ? "fast" : "slow"];
    const ratio = accuracyM / (state.accuracyM ?? accuracyM);
    state.isNewSource = ratio > SOURCE_CHANGE_RATIO || ratio < 1 / SOURCE_CHANGE_RATIO;
    if (state.isNewSource || !last) {
      [measuredScatter, scatterCount, lastMiss] = [(SCATTER_SHARE.first * accuracyM) ** 2, 8, null];
      intervals = [];
    }
    state.accuracyM = accuracyM;
    const most = ((fix.accuracyM === null ? 1 : SCATTER_SHARE.most) * accuracyM) ** 2;
    state.scatter = Math.max(LEAST_SCATTER_M ** 2, Math.min(measuredScatter, most));
    last = fix;
  };

  /**
   * How far a step between two fixes missed what the speed foretold; null where that is unknown.
   * Scatter makes one miss undo the last, which drift and a wrong speed do not.
   */
  const addMiss = (missM) => {
    if (missM !== null && lastMiss !== null) {
      const limit = state.accuracyM ** 2;
      scatterCount = Math.min(SCATTER_MEMORY, scatterCount + 1);
      measuredScatter = mix(
        measuredScatter,
        clamp(-missM * lastMiss, -limit, limit),
        1 / scatterCount,
      );
    }
    lastMiss = missM;
  };

  return { add, addMiss, state };
};
