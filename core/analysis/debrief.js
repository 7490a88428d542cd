import { bestLap, lapEndMs } from "../model/lap.js";

const COSTLIEST_COUNT = 3;
// Less than this shows as no loss at two decimals.
const SMALLEST_LOSS_MS = 5;

const sum = (values) => values.reduce((total, value) => total + value, 0);

const medianOf = (sorted) =>
  (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;

/** Each sector's times over the laps, fastest first. */
const timesBySector = (laps) => {
  const count = laps.reduce((most, lap) => Math.max(most, lap.sectorMs.length), 0);
  const comparable = laps.filter((lap) => lap.sectorMs.length === count);
  return Array.from({ length: count }, (_, sector) =>
    comparable
      .map((lap) => lap.sectorMs[sector])
      .filter((ms) => ms !== null)
      .sort((a, b) => a - b),
  );
};

const paceOf = (laps) => {
  const times = laps.filter((lap) => lap.valid).map((lap) => lap.timeMs);
  return {
    bestMs: bestLap(laps)?.timeMs ?? null,
    averageMs: times.length > 0 ? Math.round(sum(times) / times.length) : null,
  };
};

const stintsOf = (laps) => {
  const runs = [];
  laps.forEach((lap, i) => {
    if (i === 0 || lap.tag === "out" || laps[i - 1].tag === "in") runs.push([]);
    runs.at(-1).push(lap);
  });
  return runs.map((run) => ({
    firstLap: run[0].number,
    lastLap: run.at(-1).number,
    durationMs: lapEndMs(run.at(-1)) - run[0].startMs,
    ...paceOf(run),
  }));
};

/**
 * What a session's laps add up to. Only valid laps count towards pace. A sector's `lossMs` is its
 * median time less its best, so that one spin does not name the costliest corner.
 */
export const debrief = (laps) => {
  const sectors = timesBySector(laps.filter((lap) => lap.valid));
  const bestSectorMs = sectors.map((times) => times[0] ?? null);
  const isEverySectorTimed = sectors.length > 0 && !bestSectorMs.includes(null);
  return {
    ...paceOf(laps),
    bestSectorMs,
    optimalMs: isEverySectorTimed ? sum(bestSectorMs) : null,
    costliest: sectors
      .map((times, sector) => ({ sector, bestMs: times[0], lossMs: medianOf(times) - times[0] }))
      .filter(({ lossMs }) => lossMs >= SMALLEST_LOSS_MS)
      .sort((a, b) => b.lossMs - a.lossMs)
      .slice(0, COSTLIEST_COUNT),
    stints: stintsOf(laps),
  };
};
