// Turns a stretch of a session into the figures that the server draws over its video.
import { resample } from "../../../core/analysis/series.js";
import {
  drivenMsAt,
  MAP_SIDE,
  MAX_OUTLINE_POINTS,
  TICK_MS,
} from "../../../core/api/exportRequest.js";
import { NO_GPS_MS } from "../../../core/model/frame.js";
import { lapRange, samplesIn } from "../../../core/model/lap.js";
import { speedIn, speedUnit } from "../../../core/utils/format.js";
import { distanceM, planeAround } from "../../../core/utils/geo.js";
import { readFixes } from "../logbook/samples.js";
import { deltaGauge } from "./overlayDelta.js";

const sampled = (fixes, valueOf, times) =>
  Array.from(
    resample({ tMs: fixes.map(({ tMs }) => tMs), values: fixes.map(valueOf) }, times, {
      maxGapMs: NO_GPS_MS,
    }),
  );

const speedKphOf = (fix, index, fixes) => {
  if (fix.speedKph !== null) return fix.speedKph;
  const [before, after] = [fixes[index - 1] ?? fix, fixes[index + 1] ?? fix];
  return (distanceM(before, after) * 3600) / (after.tMs - before.tMs);
};

const speedGauge = ({ fixes, times, units }) => ({
  unit: speedUnit(units),
  values: sampled(fixes, speedKphOf, times).map((kph) =>
    kph >= 0 && kph < 1000 ? Math.round(speedIn(units, kph)) : null,
  ),
});

const lapTimeGauge = ({ session: { track }, laps, footage }) => ({
  laps: laps.map(({ number, startMs, timeMs, reversed }) => ({
    number,
    startMs: startMs - footage.startMs,
    timeMs,
    reversed,
  })),
  cuts: footage.cuts,
  areRuns: Boolean(track?.finishLine),
  isUnofficial: Boolean(track?.isLineLearned),
});

const mapGauge = ({ laps, fixes, times }) => {
  const lapFixes = samplesIn(fixes, lapRange(laps.find(({ valid }) => valid) ?? laps[0], 0));
  if (lapFixes.length < 2) return { outline: [], places: [] };

  const plane = planeAround(lapFixes[0]);
  const toXY = ({ lat, lon }) => plane.toXY(lat, lon);
  const step = Math.ceil(lapFixes.length / (MAX_OUTLINE_POINTS - 1));
  const outline = [...lapFixes.filter((_, index) => index % step === 0), lapFixes.at(-1)].map(toXY);
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [west, east, south, north] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = MAP_SIDE / Math.max(east - west, north - south, 1);
  const fromCentre = (metres) =>
    Math.round(Math.min(MAP_SIDE, Math.max(0, MAP_SIDE / 2 + metres * scale)));
  const onMap = ({ x, y }) => [
    fromCentre(x - (west + east) / 2),
    fromCentre((south + north) / 2 - y),
  ];

  const northings = sampled(fixes, (fix) => toXY(fix).y, times);
  const places = sampled(fixes, (fix) => toXY(fix).x, times).map((x, tick) =>
    Number.isNaN(x) ? null : onMap({ x, y: northings[tick] }),
  );
  return { outline: outline.map(onMap), places };
};

const BUILDERS = { speed: speedGauge, delta: deltaGauge, lapTime: lapTimeGauge, map: mapGauge };

/** `plan` comes from `planExport`. */
export const buildOverlay = async (db, { session, plan, gauges, units }) => {
  const { footage, laps } = plan;
  const range = { fromMs: lapRange(laps[0]).fromMs, toMs: lapRange(laps.at(-1)).toMs };
  const fixes = await readFixes(db, session.id, range);
  const times = Array.from(
    { length: Math.ceil(footage.durationMs / TICK_MS) },
    (_, tick) => footage.startMs + drivenMsAt(tick, footage.cuts),
  );

  const overlay = {};
  for (const name of gauges)
    overlay[name] = await BUILDERS[name]({ ...plan, db, session, fixes, times, units });
  return overlay;
};
