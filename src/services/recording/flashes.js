// What the driver is shown and told at a line. `tMs` is when the car passed it.
import { referenceLap } from "../../../core/model/lap.js";

const EVEN_MS = 50;

/** `mode` is "corner" for what that corner gained or lost, or "total" for the lap so far. */
export const splitFlash = ({ index, tMs, gainMs, totalMs, even }, mode) => {
  const isTotal = mode === "total";
  return {
    kind: "split",
    number: index + 1,
    tMs,
    isTotal,
    differenceMs: isTotal ? totalMs : gainMs,
    even: isTotal ? Math.abs(totalMs) < EVEN_MS : even,
  };
};

/** Compares a finished lap with the one that it was driven against. */
export const lapFlash = ({ number, startMs, timeMs, valid }, bestBefore, outside) => {
  const rival = referenceLap(outside, bestBefore);
  return {
    kind: "lap",
    number,
    tMs: startMs + timeMs,
    timeMs,
    valid,
    isBest: valid && bestBefore !== null && timeMs < bestBefore.timeMs,
    differenceMs: valid && rival ? timeMs - rival.timeMs : null,
    even: false,
  };
};
