// Turns a stretch of a session into the figures that the server draws over its video.
import { resample } from "../../../core/analysis/series.js";
import {
  MAP_SIDE,
  MAX_OUTLINE_POINTS,
  RESULT_HOLD_MS,
  TICK_MS,
} from "../../../core/api/exportRequest.js";
import { NO_GPS_MS } from "../../../core/model/frame.js";
import { lapEndMs, lapRange, samplesIn } from "../../../core/model/lap.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";
import { speedIn, speedUnit } from "../../../core/utils/format.js";
import { distanceM, planeAround } from "../../../core/utils/geo.js";
import { readFixes } from "../logbook/samples.js";

/** The timer needs a run-up to see the line being crossed. */
const RUN_UP_MS = 10_000;
const TICKS_BETWEEN_PAUSES = 300;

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

/** What the Live timer would have shown, with `reference` as its reference. A result stays a moment. */
const deltaGauge = async ({ db, session, reference, laps, fixes, times }) => {
  const { startMs, timeMs } = reference;
  const timer = createLapTimer({
    track: session.track,
    reference: {
      fixes: await readFixes(db, session.id, lapRange(reference, RUN_UP_MS)),
      startMs,
      timeMs,
      pinned: true,
    },
  });
  const valuesMs = [];
  let next = 0;
  for (const tMs of times) {
    while (fixes[next]?.tMs <= tMs) timer.addFix(fixes[next++]);
    const ended = laps.findLast((lap) => lapEndMs(lap) <= tMs);
    const isHeld = ended && tMs < lapEndMs(ended) + RESULT_HOLD_MS;
    const deltaMs = isHeld ? ended.timeMs - timeMs : timer.frameAt(tMs).deltaMs;
    valuesMs.push(deltaMs === null ? null : Math.round(deltaMs));
    // Lets the screen draw during a long export.
    if (valuesMs.length % TICKS_BETWEEN_PAUSES === 0)
      await new Promise((resolve) => setTimeout(resolve));
  }
  return { valuesMs };
};

const lapTimeGauge = ({ laps, footage }) => ({
  laps: laps.map(({ number, startMs, timeMs }) => ({
    number,
    startMs: startMs - footage.startMs,
    timeMs,
  })),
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
  const [startMs, endMs] = [
    laps[0].startMs,
    Math.max(footage.startMs + footage.durationMs, lapEndMs(laps.at(-1))),
  ];
  const range = lapRange({ startMs, timeMs: endMs - startMs }, RUN_UP_MS);
  const fixes = await readFixes(db, session.id, range);
  const times = Array.from(
    { length: Math.ceil(footage.durationMs / TICK_MS) },
    (_, tick) => footage.startMs + tick * TICK_MS,
  );

  const overlay = {};
  for (const name of gauges)
    overlay[name] = await BUILDERS[name]({ ...plan, db, session, fixes, times, units });
  return overlay;
};
