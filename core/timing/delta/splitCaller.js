// A difference that would be spoken as no tenths is even on any receiver.
const LEAST_CALLED_MS = 50;
const NOISE_SIGMAS = 1.5;
const LATE_S = 3;

/** Calls each gate as the car passes it: what was gained or lost since the gate before. */
export const createSplitCaller = (live) => {
  let next = 0;
  let last = null;

  const beginLap = () => {
    [next, last] = [0, { totalMs: 0, doubtS: null }];
  };

  const check = (gates, events) => {
    for (; last && next < gates.length; next++) {
      if (gates[next].knot === null) continue;
      const pastS = live.secondsPast(gates[next].knot);
      if (pastS === null || pastS < 0) return;
      const { tMs, pace, doubtS } = live.view();
      const passedMs = tMs - (1000 * pastS) / Math.max(0.3, pace);
      const totalMs = live.deltaAtKnot(gates[next].knot);
      if (totalMs === null) continue;
      const gainMs = Math.round(totalMs - last.totalMs);
      // Both ends of the stretch are in doubt, on this lap and on the reference alike.
      const noiseMs = 1000 * NOISE_SIGMAS * Math.hypot(doubtS, last.doubtS ?? doubtS);
      last = { totalMs, doubtS };
      if (pastS > LATE_S) continue;
      events.push({
        type: "split",
        index: next,
        tMs: Math.round(passedMs),
        gainMs,
        totalMs: Math.round(totalMs),
        even: Math.abs(gainMs) < Math.max(LEAST_CALLED_MS, noiseMs),
      });
    }
  };

  return { beginLap, check };
};
