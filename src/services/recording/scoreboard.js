import { bestLap, lapEndMs, lapsSameWayAs } from "../../../core/model/lap.js";
import { driverOf } from "../../../core/model/lineup.js";

/**
 * A session's laps across restarts, each with its `driver`. A timer counts from 1 each time it is
 * built, and after a resume it drives the last stored lap again to find its place.
 */
export const createScoreboard = (storedLaps, firstLineup) => {
  const laps = [...storedLaps];
  const last = storedLaps.at(-1);
  const storedUntilMs = last ? lapEndMs(last) : -Infinity;
  let [numberShift, lineup, driver, bests] = [null, null, null, []];

  const findBests = () => {
    const own = laps.filter((lap) => lap.driver === driver);
    bests = [false, true].map((reversed) => bestLap(lapsSameWayAs({ reversed }, own)));
  };

  const withDriver = (lap) => {
    const whose = driverOf(lap, lineup);
    return lap.driver === whose ? lap : { ...lap, driver: whose };
  };

  const setLineup = (next) => {
    [lineup, driver] = [next, next?.changes.at(-1).driver ?? null];
    laps.forEach((lap, index) => (laps[index] = withDriver(lap)));
    findBests();
  };
  setLineup(firstLineup);

  /** The lap with its number in the session, or null if the logbook had it before the resume. */
  const add = (timed) => {
    if (timed.startMs + timed.timeMs / 2 < storedUntilMs) return null;
    numberShift ??= (last?.number ?? 0) + 1 - timed.number;
    const lap = withDriver({ ...timed, number: timed.number + numberShift });
    laps[lap.number - 1] = lap;
    findBests();
    return lap;
  };

  /** Puts the whole session's figures into a frame of the timer's. The best lap is the driver's. */
  const countInto = (frame) => {
    const latest = laps.at(-1);
    frame.driver = driver;
    frame.lapCount = latest?.number ?? 0;
    frame.lapNumber &&= frame.lapCount + 1;
    frame.lastLapMs = latest?.timeMs ?? null;
    frame.bestLapMs = bests[(frame.reversed ?? latest?.reversed) ? 1 : 0]?.timeMs ?? null;
    return frame;
  };

  const isOwnLap = (lap) => driverOf(lap, lineup) === driver;
  return { add, setLineup, isOwnLap, countInto, laps, storedLaps };
};
