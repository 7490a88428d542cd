import { cornerTimesOf } from "../model/lap.js";
import { cornerLinesOf } from "../model/track.js";
import { distanceM, lineCentre } from "../utils/geo.js";

/** Lines that were found again, or moved, still stand for the same corner within this. */
const SAME_CORNER_M = 150;
const SAME_LINE_M = 1;
/** How many laps stand for the start of a session, and for its end. */
const MOST_LAPS_COMPARED = 5;
const LEAST_CHANGE_MS = 50;

/** The index in `cornerLinesOf(track)` of the corner whose exit is at `place`, or null. */
export const cornerAt = (track, place) => {
  if (!place) return null;
  const distancesM = cornerLinesOf(track).map((line) => distanceM(lineCentre(line), place));
  const nearestM = Math.min(...distancesM);
  return nearestM <= SAME_CORNER_M ? distancesM.indexOf(nearestM) : null;
};

/** Whether a corner begins and ends at the same lines on two copies of a track. */
export const isSameStretch = (track, other, corner) => {
  const endsOn = (each) => [each.startLine, ...cornerLinesOf(each)].slice(corner, corner + 2);
  const theirs = endsOn(other);
  return endsOn(track).every(
    (line, i) => theirs[i] && distanceM(lineCentre(line), lineCentre(theirs[i])) < SAME_LINE_M,
  );
};

/** Each valid lap's way through a corner, as `{number, fromMs, toMs, timeMs}`. */
export const passesOf = (laps, corner) =>
  laps.flatMap((lap) => {
    const times = cornerTimesOf(lap).slice(0, corner + 1);
    if (!lap.valid || lap.reversed || times.length <= corner || times.includes(null)) return [];
    const toMs = times.reduce((sum, ms) => sum + ms, lap.startMs);
    return { number: lap.number, fromMs: toMs - times[corner], toMs, timeMs: times[corner] };
  });

/** A session's `first` passes and its `last`, which never overlap. */
export const firstAndLast = (passes) => {
  const count = Math.min(MOST_LAPS_COMPARED, Math.floor(passes.length / 2));
  return { first: passes.slice(0, count), last: passes.slice(-Math.max(1, count)) };
};

const median = (values) => {
  const sorted = values.filter(Number.isFinite).sort((a, b) => a - b);
  return sorted.length ? (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2 : null;
};

/** The usual time and minimum speed of some passes. Medians, so that one spin changes nothing. */
export const usualPass = (passes) => ({
  firstLap: passes[0].number,
  lastLap: passes.at(-1).number,
  // To the hundredth, so that the change is the difference of the times as they are shown.
  timeMs: 10 * Math.round(median(passes.map(({ timeMs }) => timeMs)) / 10),
  slowestKph: median(passes.map(({ slowestKph }) => slowestKph)),
});

/** How the last of some usual passes compares with the first. */
export const practiceVerdict = (stages) => {
  if (stages.length < 2) return { verdict: "unknown", changeMs: null };
  const changeMs = stages.at(-1).timeMs - stages[0].timeMs;
  const verdict =
    Math.abs(changeMs) < LEAST_CHANGE_MS ? "same" : changeMs < 0 ? "faster" : "slower";
  return { verdict, changeMs };
};
