import { bestLap, cornerTimesOf, lapEndMs, lapsSameWayAs } from "../../model/lap.js";
import { cornerLinesOf } from "../../model/track.js";
import { crossingTimes } from "../lapCut.js";
import { stretchesOf } from "./stretches.js";

/**
 * The `laps` that have a time through a corner. `lap` is the one asked for, or else the typical one
 * whose loss the debrief gives. `best` is the quickest there of the other valid ones.
 */
export const chooseCornerLaps = (allLaps, corner, lapId = null) => {
  const msOf = (lap) => cornerTimesOf(lap)[corner];
  const laps = allLaps.filter((lap) => stretchesOf(lap).some((each) => each.corner === corner));
  const asked = laps.find(({ id }) => id === lapId);
  const ranked = lapsSameWayAs(asked ?? bestLap(laps), laps)
    .filter(({ valid }) => valid)
    .sort((a, b) => msOf(a) - msOf(b));
  const lap = asked ?? ranked[ranked.length >> 1] ?? laps[0];
  return { laps, lap, best: ranked.find((other) => other !== lap) };
};

/**
 * How long another session's `{lap, fixes}` took between the lines that bound a corner of the
 * viewer's `{lap, session}`. Infinity if it missed one.
 */
export const timeAtViewersLines = ({ lap, fixes }, viewer, corner) => {
  const { track } = viewer.session;
  const exits = cornerLinesOf(track).slice(0, cornerTimesOf(viewer.lap).length - 1);
  const lines = [track.startLine, ...exits, track.finishLine ?? track.startLine];
  const [fromMs, toMs] = lines.slice(corner, corner + 2).map((line) => {
    const times = crossingTimes(fixes, line);
    const launchMs = track.finishLine && line === track.startLine ? lap.startMs : NaN;
    return times.find((tMs) => tMs >= lap.startMs && tMs < lapEndMs(lap)) ?? times[0] ?? launchMs;
  });
  // The other lap's own start line may lie inside the corner.
  const ms = ((viewer.lap.reversed ? fromMs - toMs : toMs - fromMs) + lap.timeMs) % lap.timeMs;
  return ms > 0 ? ms : Infinity;
};
