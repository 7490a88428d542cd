import { NO_GPS_MS } from "../model/frame.js";
import { distanceM, wrapDegrees } from "../utils/geo.js";
import { resample } from "./series.js";

// A channel that is read seldom, such as coolant, has a gap only when several readings are missed.
const MISSED_READINGS = 3;

const blendAngles = (from, to, share) => from + wrapDegrees(to - from) * share;
const BLENDS = {
  lon: (from, to, share) => wrapDegrees(blendAngles(from, to, share)),
  heading: (from, to, share) => (blendAngles(from, to, share) + 360) % 360,
  gear: (from) => from,
};

const longestGapMs = ({ tMs }) => {
  const steps = tMs.slice(1).map((time, index) => time - tMs[index]);
  const usualMs = steps.sort((a, b) => a - b)[steps.length >> 1] ?? 0;
  return Math.max(NO_GPS_MS, MISSED_READINGS * usualMs);
};

const speedFromPositions = (fixes, index) => {
  const [from, to] = [fixes[index - 1] ?? fixes[index], fixes[index + 1] ?? fixes[index]];
  return (3600 * distanceM(from, to)) / (to.tMs - from.tMs);
};

/** Gives `(name) => column | null`: a lap's fixes and channels, read at the given session times. */
export const recordedColumns = ({ fixes, channels }, times) => {
  const tMs = fixes.map((fix) => fix.tMs);
  const ofFixes = (valueOf) => ({ tMs, values: fixes.map(valueOf) });
  const series = new Map([
    ...Object.entries(channels),
    ["lat", ofFixes((fix) => fix.lat)],
    ["lon", ofFixes((fix) => fix.lon)],
    ["heading", ofFixes((fix) => fix.heading)],
    ["speedKph", ofFixes((fix, index) => fix.speedKph ?? speedFromPositions(fixes, index))],
  ]);
  return (name, maxGapMs) => {
    if (!series.has(name)) return null;
    return resample(series.get(name), times, {
      maxGapMs: maxGapMs ?? longestGapMs(series.get(name)),
      blend: Object.hasOwn(BLENDS, name) ? BLENDS[name] : undefined,
    });
  };
};
