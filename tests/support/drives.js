// Ways to build a day's driving out of generated drives.
import { distanceM, headingBetween, planeAround } from "../../core/utils/geo.js";

export const during = (fixes, fromMs, toMs) =>
  fixes.filter(({ tMs }) => tMs >= fromMs && tMs <= toMs);

/** The same path the other way, at `pace` times the speed. */
export const backwards = (fixes, pace = 1) =>
  fixes.toReversed().map((fix) => ({
    ...fix,
    tMs: Math.round((fixes.at(-1).tMs - fix.tMs) / pace),
    speedKph: fix.speedKph * pace,
    heading: (fix.heading + 180) % 360,
  }));

export const parked = (fix, seconds) =>
  Array.from({ length: seconds }, (_, s) => ({ ...fix, tMs: 1000 * s, speedKph: 0 }));

/** Round and round a circle that begins at `place`. */
export const circling = (place, radiusM, mps, turns) =>
  Array.from({ length: Math.round((2 * Math.PI * radiusM * turns) / mps) }, (_, s) => {
    const angle = (s * mps) / radiusM;
    return {
      tMs: 1000 * s,
      ...planeAround(place).toLatLon(radiusM * (1 - Math.cos(angle)), radiusM * Math.sin(angle)),
      speedKph: 3.6 * mps,
      heading: ((angle * 180) / Math.PI) % 360,
    };
  });

const LINK_MPS = 6;

const link = (from, to) => {
  const seconds = Math.floor(distanceM(from, to) / LINK_MPS);
  return Array.from({ length: Math.max(0, seconds - 1) }, (_, s) => ({
    tMs: 1000 * s,
    lat: from.lat + ((s + 1) * (to.lat - from.lat)) / seconds,
    lon: from.lon + ((s + 1) * (to.lon - from.lon)) / seconds,
    speedKph: 3.6 * LINK_MPS,
    heading: headingBetween(from, to),
  }));
};

/** One part after another on one clock, with a slow straight drive wherever two do not meet. */
export const inTurn = (...parts) => {
  const fixes = [];
  const append = (part) => {
    const shiftMs = (fixes.at(-1)?.tMs ?? -1000) + 1000 - part[0]?.tMs;
    for (const fix of part) fixes.push({ ...fix, tMs: fix.tMs + shiftMs });
  };
  for (const part of parts) {
    if (fixes.length > 0) append(link(fixes.at(-1), part[0]));
    append(part);
  }
  return fixes;
};

/** For generateDrive's `pitStops`: a stop on the track itself, `boxM` past the line. */
export const haltAt = (afterLap, boxM, stopMs) => ({
  afterLap,
  boxM,
  stopMs,
  laneOffsetM: 0,
  laneM: 0,
});
