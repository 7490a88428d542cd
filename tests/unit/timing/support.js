import { createLapTimer, createResults } from "../../../core/timing/lapTimer.js";
import { planeAround } from "../../../core/utils/geo.js";

/** Feeds a timer as the recorder does, reading the display every `frameMs` between fixes. */
export const runTimer = (fixes, options, frameMs = 200) => {
  const timer = createLapTimer(options);
  const { add, results } = createResults(options.track);
  const [events, frames] = [[], []];
  const note = (atMs) => (event) => {
    add(event);
    events.push({ ...event, atMs });
  };
  let nextMs = fixes[0].tMs;
  for (const fix of fixes) {
    for (; nextMs < fix.tMs; nextMs += frameMs) {
      frames.push({ tMs: nextMs, ...timer.frameAt(nextMs) });
    }
    (fix.channels ? timer.addChannels(fix) : timer.addFix(fix)).forEach(note(fix.tMs));
  }
  timer.finish().forEach(note(Infinity));
  return { ...results, events, frames, timer };
};

export const ofType = (events, type) => events.filter((event) => event.type === type);

/** The frames of a true lap, less a margin at each end. */
export const framesOf = (frames, { startMs, timeMs }, marginMs = 2000) =>
  frames.filter(({ tMs }) => tMs > startMs + marginMs && tMs < startMs + timeMs - marginMs / 4);

export const largest = (values) =>
  values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

export const rms = (values) => Math.sqrt(values.reduce((sum, v) => sum + v * v, 0) / values.length);

/** Each frame's delta less the true one. A blank counts as infinitely wrong. */
export const deltaErrors = (frames, truth) =>
  frames.map(({ tMs, deltaMs, refStartMs }) => {
    const reference = truth.laps.find((lap) => Math.abs(lap.startMs - refStartMs) < 2000);
    return deltaMs === null ? Infinity : deltaMs - truth.deltaAt(tMs, reference.number);
  });

export const deltaSteps = (frames) =>
  frames.slice(1).map(({ deltaMs }, i) => (deltaMs ?? Infinity) - (frames[i].deltaMs ?? -Infinity));

export const lapErrors = (laps, truth) => laps.map((lap, i) => lap.timeMs - truth.laps[i].timeMs);

export const verdicts = (laps) => laps.map((lap) => lap.tag ?? lap.invalidReason ?? "valid");

/** Moves each fix by the metres east and north that `shiftAt(tMs)` gives. */
export const shifted = (fixes, shiftAt) =>
  fixes.map((fix) => ({ ...fix, ...planeAround(fix).toLatLon(...shiftAt(fix.tMs)) }));

export const without = (fixes, fromMs, toMs) =>
  fixes.filter(({ tMs }) => tMs < fromMs || tMs > toMs);

/** 0 far from `centre`, rising smoothly to 1 at it. */
export const bump = (value, centre, reach) =>
  Math.abs(value - centre) < reach ? (1 + Math.cos((Math.PI * (value - centre)) / reach)) / 2 : 0;

/** Corners for generateDrive from `[x, y, radiusM]`. The start line is halfway from last to first. */
export const layout = (...corners) => corners.map(([x, y, radiusM = 25]) => ({ x, y, radiusM }));

export const VALID = (count) => Array(count).fill("valid");

export const kart = { vehicle: "kart", lengthM: 900, rateHz: 5 };

export const lapWithFixes = ({ fixes, truth }, number) => {
  const { startMs, timeMs } = truth.laps[number - 1];
  const own = fixes.filter(({ tMs }) => tMs > startMs - 2000 && tMs < startMs + timeMs + 2000);
  return { fixes: own, startMs: Math.round(startMs), timeMs: Math.round(timeMs) };
};
