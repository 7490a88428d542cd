import { repeat } from "../jobs.js";
import { crossingOf, GRACE_M } from "../laps/gate.js";
import { floorIndex, lengthOf } from "../numbers.js";
import { pointOnCurve } from "../signal/curve.js";
import { createFixGuard } from "../signal/fixGuard.js";
import { createMotionFilter, SAMPLE_INTERVAL_MS } from "../signal/motionFilter.js";

export const FEWEST_SAMPLES = 8;

/** A job that cleans stored fixes into samples. */
export function* samplesOf(fixes, plane) {
  const [guard, motion] = [createFixGuard(), createMotionFilter(plane)];
  const samples = [];
  yield* repeat(fixes.length, 15, (i) => {
    for (const fix of guard.admit(fixes[i])) samples.push(...motion.add(fix));
  });
  return [...samples, ...motion.flush()];
}

const indexAt = (samples, tMs) => floorIndex(samples.length - 1, (i) => samples[i].tMs, tMs);

export const pointAt = (samples, tMs) => {
  const index = indexAt(samples, tMs);
  return pointOnCurve(samples[index], samples[index + 1], tMs);
};

/**
 * A job that cuts a lap from another session at our start line. The lap is a closed loop, so the
 * part before our line is moved to its end, and its time stays the same. Null if it misses the line.
 */
export function* recutLap({ fixes, startMs, timeMs }, plane, gate) {
  const all = yield* samplesOf(fixes, plane);
  const loop = all.filter(
    ({ tMs }) => tMs >= startMs && tMs < startMs + timeMs - SAMPLE_INTERVAL_MS / 2,
  );
  if (loop.length < FEWEST_SAMPLES) return null;
  const later = (sample) => ({ ...sample, tMs: sample.tMs + timeMs });
  let best = null;
  yield* repeat(loop.length, 1, (index) => {
    const crossing = crossingOf(gate, loop[index], loop[index + 1] ?? later(loop[0]), GRACE_M);
    if (crossing && crossing.beyondM < (best?.beyondM ?? Infinity)) best = { ...crossing, index };
  });
  if (!best) return null;
  const samples = loop.slice(best.index);
  yield* repeat(best.index + 2, 2, (i) => {
    samples.push(later(i < loop.length ? loop[i] : later(loop[0])));
  });
  return { samples, startMs: best.tMs, timeMs };
}

/**
 * A job that takes a point-to-point run from another session as it was timed, since its start may be
 * a launch and no crossing. Null unless it began and ended at our lines.
 */
export function* recutRun({ fixes, startMs, timeMs }, plane, startGate, finishGate) {
  const all = yield* samplesOf(fixes, plane);
  const samples = all.slice(indexAt(all, startMs), indexAt(all, startMs + timeMs) + 2);
  if (samples.length < FEWEST_SAMPLES) return null;
  const isAt = (gate, tMs) => {
    const { x, y } = pointAt(all, tMs);
    return lengthOf(x - gate.x, y - gate.y) < gate.halfWidthM + GRACE_M;
  };
  return isAt(startGate, startMs) && isAt(finishGate, startMs + timeMs)
    ? { samples, startMs, timeMs }
    : null;
}
