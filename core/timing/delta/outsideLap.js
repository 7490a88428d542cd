import { repeat } from "../jobs.js";
import { crossingOf } from "../laps/gate.js";
import { GRACE_M } from "../laps/startLine.js";
import { createFixGuard } from "../signal/fixGuard.js";
import { createMotionFilter } from "../signal/motionFilter.js";

/** A lap is kept at five samples a second or fewer. */
export const KEPT_INTERVAL_MS = 190;
export const FEWEST_SAMPLES = 8;

/** A job that cleans stored fixes into the samples that a lap is kept as. */
export function* samplesOf(fixes, plane) {
  const [guard, motion] = [createFixGuard(), createMotionFilter(plane)];
  const samples = [];
  let latest = null;
  const keep = (sample) => {
    latest = sample;
    if (sample.tMs - (samples.at(-1)?.tMs ?? -Infinity) >= KEPT_INTERVAL_MS) samples.push(sample);
  };
  yield* repeat(fixes.length, 15, (i) => {
    for (const fix of guard.admit(fixes[i])) motion.add(fix).forEach(keep);
  });
  if (latest && latest !== samples.at(-1)) samples.push(latest);
  return samples;
}

/**
 * A job that cuts a lap from another session at our start line. The lap is a closed loop, so the
 * part before our line is moved to its end, and its time stays the same. Null if it misses the line.
 */
export function* recutLap({ fixes, startMs, timeMs }, plane, gate) {
  const all = yield* samplesOf(fixes, plane);
  const loop = all.filter(
    ({ tMs }) => tMs >= startMs && tMs < startMs + timeMs - KEPT_INTERVAL_MS / 2,
  );
  if (loop.length < FEWEST_SAMPLES) return null;
  const later = (sample) => ({ ...sample, tMs: sample.tMs + timeMs, hindsight: null });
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
