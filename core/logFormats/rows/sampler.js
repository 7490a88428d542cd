import { makeFix } from "../../model/fix.js";

const STANDING_KPH = 2;
const MOVING_KPH = 10;
/** Longer than the slowest receiver's step, and shorter than "No GPS". */
const STILL_THERE_MS = 1500;

/** Turns rows into fixes and channel rows for `sink`, put right by what the survey found. */
export const createSampler = (findings, sink, damage) => {
  const { zeroMs, kphPerUnit, hasHeading, repeatsPositions, mendChannels } = findings;
  let last = { tMs: null, lat: null, lon: null };

  // A logger that is faster than its receiver writes the last position again.
  const isStale = (row, speedKph) =>
    speedKph > MOVING_KPH ||
    ((speedKph === null || speedKph > STANDING_KPH) && row.tMs - last.tMs < STILL_THERE_MS);

  return (row) => {
    const tMs = row.tMs - zeroMs;
    const { lat, lon, channels } = row;
    if (channels !== null)
      sink.addChannels({ tMs, channels: mendChannels?.(channels) ?? channels });
    if (lat === null) return;

    const speedKph = row.speed === null || kphPerUnit === null ? null : row.speed * kphPerUnit;
    const isRepeat = lat === last.lat && lon === last.lon;
    if (row.tMs === last.tMs) return void (isRepeat || damage.dropRow("sameTime", row.line));
    if (isRepeat && repeatsPositions && isStale(row, speedKph)) return;
    last = row;
    sink.addFix(makeFix(tMs, lat, lon, speedKph, hasHeading ? row.heading : null, row.accuracyM));
  };
};
