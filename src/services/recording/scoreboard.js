import { bestLap, lapEndMs } from "../../../core/model/lap.js";

/**
 * A session's laps across restarts. A timer counts from 1 each time it is built, and after a
 * resume it drives the last stored lap again to find its place.
 */
export const createScoreboard = (storedLaps) => {
  const laps = [...storedLaps];
  const last = storedLaps.at(-1);
  const storedUntilMs = last ? lapEndMs(last) : -Infinity;
  let numberShift = null;
  let best = bestLap(laps);

  /** The lap with its number in the session, or null if the logbook had it before the resume. */
  const add = (timed) => {
    if (timed.startMs + timed.timeMs / 2 < storedUntilMs) return null;
    numberShift ??= (last?.number ?? 0) + 1 - timed.number;
    const lap = { ...timed, number: timed.number + numberShift };
    laps[lap.number - 1] = lap;
    best = bestLap(laps);
    return lap;
  };

  return { add, best: () => best, last: () => laps.at(-1) ?? null };
};
