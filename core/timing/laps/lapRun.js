import { FEWEST_SAMPLES, KEPT_INTERVAL_MS } from "../delta/outsideLap.js";
import { LONGEST_BRIDGE_MS } from "../signal/motionFilter.js";
import { FASTEST_LANE_MPS } from "./pitWatch.js";

// Half an hour of driving. A longer lap is timed, but cannot become the reference.
const MOST_SAMPLES = 9000;
const BEFORE_LAP_SAMPLES = 50;
const SKIPPED_M = 25;
const OUT_LAP = { speedShare: 0.6, offsetM: 5, afterStopM: 250 };

/** What is seen of the lap in hand, and its samples from just before the line. */
export const createLapRun = () => {
  const run = { start: null, tag: null, samples: [] };
  let gapAtMs = -Infinity;
  let skippedFromM = 0;
  let isCutShort = false;

  const add = (sample, isAtLine) => {
    const { samples } = run;
    if (sample.gapMs > LONGEST_BRIDGE_MS && samples.length > 0) gapAtMs = sample.tMs;
    const sinceMs = sample.tMs - (samples[samples.length - 1]?.tMs ?? -Infinity);
    if (sinceMs === 0 || (sinceMs < (sample.speed < 1 ? 1000 : KEPT_INTERVAL_MS) && !isAtLine))
      return;
    if (samples.length >= (run.start ? MOST_SAMPLES : 2 * BEFORE_LAP_SAMPLES)) {
      samples.splice(0, samples.length - BEFORE_LAP_SAMPLES);
      isCutShort = true;
    }
    samples.push(sample);
  };

  const begin = (crossing, tag, skippedM) => {
    const first = run.samples.findLastIndex(({ tMs }) => tMs <= crossing.tMs);
    run.samples = run.samples.slice(Math.max(0, first));
    [run.start, run.tag, skippedFromM, isCutShort] = [crossing, tag, skippedM, first < 0];
  };

  // With no earlier lap to compare with, a start from the pit lane shows only at the lap's end.
  const beganInLane = ({ start }, end) =>
    start.isFirst &&
    start.speed < Math.min(FASTEST_LANE_MPS, OUT_LAP.speedShare * end.speed) &&
    (Math.abs(start.offsetM - end.offsetM) > OUT_LAP.offsetM ||
      start.sinceStopM < OUT_LAP.afterStopM);

  /** The record of the lap that `end` ends, for the lap book. */
  const close = (end, skippedM) => {
    const { start, samples } = run;
    const startMs = Math.round(start.tMs);
    const own = samples.slice(0, samples.findLastIndex(({ tMs }) => tMs < end.tMs) + 2);
    return {
      startMs,
      timeMs: Math.round(end.tMs) - startMs,
      drivenM: end.odometerM - start.odometerM,
      tag: run.tag ?? (beganInLane(run, end) ? "out" : null),
      missedLine: Boolean(start.isMissed || end.isMissed),
      hasGap: gapAtMs > start.tMs,
      hasSkipped: skippedM - skippedFromM > SKIPPED_M,
      samples: isCutShort || own.length < FEWEST_SAMPLES ? null : own,
    };
  };

  return Object.assign(run, { add, begin, close });
};
