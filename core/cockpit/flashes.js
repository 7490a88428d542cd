// What the driver is shown at a line. `tMs` is when the car passed it.
import { cornerName, lapContext } from "../text/trackWording.js";

const EVEN_MS = 50;

/** `splitMode` is "corner" for what that corner gained or lost, or "total" for the lap so far. */
export const splitFlash = (split, { track, splitMode, deltaErrorMs }) => {
  const { index, tMs, gainMs, totalMs, even } = split;
  const isTotal = splitMode === "total";
  const differenceMs = isTotal ? totalMs : gainMs;
  const isWithinError = Math.abs(differenceMs) < Math.max(EVEN_MS, deltaErrorMs);
  return {
    kind: "split",
    context: lapContext(track),
    name: cornerName(track, index),
    tMs,
    isTotal,
    differenceMs,
    // The engine judges only a corner's own gain on the reference lap.
    even: isTotal ? isWithinError : (even ?? isWithinError),
  };
};

/** Which best a lap of `timeMs` beats: "personal" (the driver's record), "session", or null. */
export const bestBeatenBy = (timeMs, { bestLapMs, recordMs }) => {
  if (timeMs >= (bestLapMs ?? Infinity)) return null;
  if (timeMs < (recordMs ?? -Infinity)) return "personal";
  return bestLapMs === null ? null : "session";
};

/** Compares a finished lap with the times that stood `before` it ended. */
export const lapFlash = ({ number, startMs, timeMs, valid }, before, track) => ({
  kind: "lap",
  context: lapContext(track),
  number,
  tMs: startMs + timeMs,
  timeMs,
  valid,
  best: valid ? bestBeatenBy(timeMs, before) : null,
  differenceMs: valid && before.refLapMs !== null ? timeMs - before.refLapMs : null,
  even: false,
});
