import { mix } from "../numbers.js";

const RATE_WINDOW = 5;
// Physical: phones give one fix a second, and only dedicated receivers give four or more.
const FAST_INTERVAL_MS = 260;
// Assumed: what a receiver that claims no accuracy is taken to claim.
const ASSUMED_ACCURACY_M = { fast: 1.5, slow: 4 };
// Assumed: a claim that changes this much at once comes from another receiver.
const SOURCE_CHANGE_RATIO = 2.5;

/**
 * Whether a sample, or the receiver, is of a session that has had a dedicated receiver. That knows
 * where the car is more exactly than the shape of the track can tell, so laps need no course.
 */
export const isPrecise = ({ hasBeenFast }) => hasBeenFast;

/** Follows the rate of whichever receiver the fixes come from, and notices a change of receiver. */
export const createReceiverWatch = () => {
  const state = {
    intervalMs: null,
    isFast: false,
    hasBeenFast: false,
    isNewSource: false,
    // What the receiver claims, and what it has been measured at.
    accuracyM: null,
    errorM: null,
  };
  let intervals = [];
  let lastMs = null;

  const followRate = (intervalMs) => {
    if (intervalMs < 1.6 * state.intervalMs && intervalMs > state.intervalMs / 1.6) {
      state.intervalMs = mix(state.intervalMs, intervalMs, 0.06);
      if (intervals.length === 0) return;
    }
    state.intervalMs ??= intervalMs;
    if (intervals.push(intervalMs) < RATE_WINDOW) return;
    const median = intervals.sort((a, b) => a - b)[RATE_WINDOW >> 1];
    const mean = intervals.reduce((sum, ms) => sum + Math.min(ms, 2 * median), 0) / RATE_WINDOW;
    const isSteady = median < 1.6 * state.intervalMs && median > state.intervalMs / 1.6;
    state.intervalMs = isSteady ? mix(state.intervalMs, mean, 0.3) : median;
    state.isFast = state.intervalMs < FAST_INTERVAL_MS;
    state.hasBeenFast ||= state.isFast;
    intervals = [];
  };

  const add = (fix) => {
    if (lastMs !== null) followRate(fix.tMs - lastMs);
    lastMs = fix.tMs;
    const ratio = fix.accuracyM === null ? 1 : fix.accuracyM / (state.accuracyM ?? fix.accuracyM);
    state.isNewSource = ratio > SOURCE_CHANGE_RATIO || ratio < 1 / SOURCE_CHANGE_RATIO;
    state.accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M[state.isFast ? "fast" : "slow"];
  };

  return { add, state };
};
