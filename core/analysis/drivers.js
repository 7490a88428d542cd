import { changeBefore, driverOf, lapsDrivenBy } from "../model/lineup.js";
import { debrief } from "./debrief.js";

/** A corrected change is dated about where the pit lane begins, so that a moved line keeps it. */
const BEFORE_LINE_MS = 10_000;

/** The debrief's stints, each with its `number`, `driver` and `fromMs`. A new driver begins one. */
export const stintsWithDrivers = (laps, lineup) => {
  const turns = new Map();
  for (const lap of laps) {
    const change = lineup && changeBefore(lap, lineup);
    (turns.get(change) ?? turns.set(change, []).get(change)).push(lap);
  }
  return [...turns.values()]
    .flatMap((turn) => debrief(turn).stints)
    .map((stint, order) => {
      const index = laps.findIndex(({ number }) => number === stint.firstLap);
      const [before, first] = [laps[index - 1], laps[index]];
      const fromMs = before ? first.startMs - Math.min(BEFORE_LINE_MS, before.timeMs / 2) : 0;
      const driver = driverOf(first, lineup);
      return { ...stint, number: order + 1, driver, fromMs: Math.round(fromMs) };
    });
};

/** The laps, with `newDriver` on each that a driver's turn begins with. */
export const markNewDrivers = (laps, lineup) =>
  laps.map((lap, index) => {
    const newDriver = driverOf(lap, lineup);
    const before = index > 0 ? driverOf(laps[index - 1], lineup) : null;
    return newDriver === before ? lap : { ...lap, newDriver };
  });

/** Each driver who has a lap, with their `laps`, the debrief's `figures` of those, and `drivenMs`. */
export const splitByDriver = (laps, lineup) =>
  (lineup?.drivers ?? [])
    .map((driver) => ({ driver, laps: lapsDrivenBy(laps, lineup, driver) }))
    .filter((share) => share.laps.length > 0)
    .map((share) => ({
      ...share,
      figures: debrief(share.laps),
      drivenMs: share.laps.reduce((sum, { timeMs }) => sum + timeMs, 0),
    }));

/**
 * The lineup with one stint of `laps` given to `driver`, who may be new. Every stint keeps a change
 * of its own, so that one with no pit stop before it can be given back.
 */
export const withStintDriver = (lineup, laps, { firstLap }, driver) => ({
  ...lineup,
  drivers: [...new Set([...lineup.drivers, driver])],
  changes: stintsWithDrivers(laps, lineup).map((stint) => ({
    fromMs: stint.fromMs,
    driver: stint.firstLap === firstLap ? driver : stint.driver,
  })),
});
