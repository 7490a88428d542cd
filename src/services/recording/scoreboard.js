import { bestLap, lapEndMs, lapsSameWayAs } from "../../../core/model/lap.js";

const bestEachWay = (laps) =>
  [false, true].map((reversed) => bestLap(lapsSameWayAs({ reversed }, laps)));

/**
 * A session's laps across restarts. A timer counts from 1 each time it is built, and after a
 * resume it drives the last stored lap again to find its place.
 */
export const createScoreboard = (storedLaps) => {
  const laps = [...storedLaps];
  const last = storedLaps.at(-1);
  const storedUntilMs = last ? lapEndMs(last) : -Infinity;
  let numberShift = null;
  let bests = bestEachWay(laps);

  /** The lap with its number in the session, or null if the logbook had it before the resume. */
  const add = (timed) => {
    if (timed.startMs + timed.timeMs / 2 < storedUntilMs) return null;
    numberShift ??= (last?.number ?? 0) + 1 - timed.number;
    const lap = { ...timed, number: timed.number + numberShift };
    laps[lap.number - 1] = lap;
    bests = bestEachWay(laps);
    return lap;
  };

  /** Puts the whole session's figures into a frame of the timer's. */
  const countInto = (frame) => {
    const latest = laps.at(-1);
    frame.lapCount = latest?.number ?? 0;
    frame.lapNumber &&= frame.lapCount + 1;
    frame.lastLapMs = latest?.timeMs ?? null;
    frame.bestLapMs = bests[(frame.reversed ?? latest?.reversed) ? 1 : 0]?.timeMs ?? null;
    return frame;
  };

  return { add, countInto, laps, storedLaps };
};
