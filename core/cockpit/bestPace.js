import { floorIndex, mix } from "../timing/numbers.js";
import { bestBeatenBy } from "./flashes.js";

/** Shares of a lap: between two marks of its pace, and from where a best is signalled. */
const MARK_EVERY = 0.005;
const SIGNAL_FROM = { ownLap: 0.25, anotherLap: 0.6 };
const LEAST_LEAD_MS = 50;

const lookUp = (keys, values, key) => {
  const i = floorIndex(keys.length - 1, (index) => keys[index], key);
  return mix(values[i], values[i + 1], (key - keys[i]) / (keys[i + 1] - keys[i] || 1));
};

const paceOfTrace = ({ tMs, distM }, timeMs) => {
  const lengthM = distM.at(-1);
  return { timeMs, tMs, shares: distM.map((metres) => metres / lengthM) };
};

/**
 * Says when the driver is heading for their own best. The predicted lap cannot: against a faster
 * friend, it takes the rest of the lap to be driven at the friend's pace.
 */
export const createBestPace = () => {
  let own = null;
  let marks = { shares: [0], tMs: [0] };
  let signal = null;

  const judge = (frame, trace, recordMs) => {
    const { deltaMs, refElapsedMs, refLapMs, bestLapMs } = frame;
    if (refLapMs === (bestLapMs ?? recordMs) && own?.timeMs !== refLapMs) {
      own = paceOfTrace(trace, refLapMs);
    }
    const share = lookUp(trace.tMs, trace.distM, refElapsedMs) / trace.distM.at(-1);
    const elapsedMs = refElapsedMs + deltaMs;
    if (share >= marks.shares.at(-1) + MARK_EVERY && share < 1) {
      marks.shares.push(share);
      marks.tMs.push(elapsedMs);
    }
    if (share < (own ? SIGNAL_FROM.ownLap : SIGNAL_FROM.anotherLap)) return null;

    const headingForMs = own
      ? own.timeMs + elapsedMs - lookUp(own.shares, own.tMs, share)
      : (elapsedMs * refLapMs) / refElapsedMs;
    const marginMs = signal ? 0 : Math.max(LEAST_LEAD_MS, frame.deltaErrorMs);
    return bestBeatenBy(headingForMs + marginMs, { bestLapMs, recordMs });
  };

  return {
    /** Gives "personal", "session" or null. */
    follow: (frame, trace, recordMs) =>
      (signal = trace && frame.deltaMs !== null ? judge(frame, trace, recordMs) : null),

    endLap: ({ valid, timeMs }) => {
      const isWhole = marks.shares[1] < 0.1 && marks.shares.at(-1) > 0.9;
      if (valid && isWhole && timeMs < (own?.timeMs ?? Infinity)) {
        own = { timeMs, shares: [...marks.shares, 1], tMs: [...marks.tMs, timeMs] };
      }
      marks = { shares: [0], tMs: [0] };
    },
  };
};
