import { lengthOf } from "../numbers.js";

// A difference that would be spoken as no tenths is even on any receiver.
const LEAST_CALLED_MS = 50;
// Fitted: a gain within this many deviations is even, so that under 3% of calls go the wrong way.
const EVEN_SIGMAS = 1.6;
// Assumed: by this long after a gate, the driver is busy with the next corner.
const LATE_MS = 3000;

/** Calls each gate as the car passes it: what was gained or lost since the gate before. */
export const createSplitCaller = (live) => {
  let next = 0;
  let last = null;

  const beginLap = () => {
    [next, last] = [0, { deltaMs: 0 }];
  };

  const check = (gates, events, nowMs) => {
    for (; last && next < gates.length; next++) {
      if (gates[next].knot === null) continue;
      const passing = live.passingOf(gates[next].knot, nowMs);
      if (!passing) return;
      // A better estimate of the lap's start moves the delta, but is no gain in this corner.
      const restartedMs = passing.zeroMs - (last.zeroMs ?? passing.zeroMs);
      const gainMs = Math.round(passing.deltaMs - last.deltaMs + restartedMs);
      const doubtMs = 1000 * lengthOf(passing.doubtS, last.doubtS ?? passing.doubtS);
      last = passing;
      if (nowMs - passing.tMs > LATE_MS) continue;
      events.push({
        type: "split",
        index: next,
        tMs: Math.round(passing.tMs),
        gainMs,
        totalMs: Math.round(passing.deltaMs),
        even: Math.abs(gainMs) < Math.max(LEAST_CALLED_MS, EVEN_SIGMAS * doubtMs),
      });
    }
  };

  return { beginLap, check };
};
