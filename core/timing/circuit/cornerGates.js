import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { corneringLevel, gateAt, measureLap } from "./lapShape.js";

// Every figure here is assumed. The first two are shares of the lap's cornering level, and of a corner's own peak.
const TURNING_SHARE = 0.25;
const UNWOUND_SHARE = 0.5;
const LEAST_TURN_DEG = 35;
// A call waits 5 s after any other. The lap's own, at the line, waits for none.
const LEAST_GAP_S = 5;
const LEAST_GAP_TO_LINE_S = 2.5;
const LONGEST_RUN_OUT_S = 4;
const LATEST_LINE_S = 1;

/** Each stretch of steady turning one way, with where the steering unwinds. */
const findCorners = (shape) => {
  const { sideways, speed, count, stepS } = shape;
  const threshold = TURNING_SHARE * corneringLevel(shape);
  const corners = [];
  for (let index = 0; index < count;) {
    const [entry, side] = [index, Math.sign(sideways[index])];
    let [peak, radians] = [0, 0];
    for (; index < count && side * sideways[index] > threshold; index++) {
      peak = Math.max(peak, side * sideways[index]);
      radians += (side * sideways[index] * stepS) / speed[index];
    }
    if (index === entry) index++;
    const turnDeg = radians / RADIANS_PER_DEGREE;
    if (turnDeg < LEAST_TURN_DEG || index >= count) continue;

    const unwound = Math.max(threshold, UNWOUND_SHARE * peak);
    let last = index - 1;
    while (side * sideways[last] < unwound) last--;
    const [inside, outside] = [side * sideways[last], side * sideways[last + 1]];
    corners.push({ entry, turnDeg, exit: last + (inside - unwound) / (inside - outside) });
  }
  return corners;
};

/**
 * Lines across the corner exits of one clean lap `[{tMs, lat, lon}]`, in driving order. Of corners
 * that follow closely, the one that turns most and leads onto the longest straight gets the line.
 * Each line goes `furtherM` past its exit.
 */
export const findCornerGates = (lapFixes, furtherM = 0) => {
  const shape = measureLap(lapFixes);
  if (!shape) return [];
  const seconds = (from, to) => Math.abs(to - from) * shape.stepS;
  const ranked = findCorners(shape)
    .map(({ exit, turnDeg }, index, corners) => {
      const runOutS = seconds(exit, corners[index + 1]?.entry ?? shape.count);
      const laterS = Math.min(LATEST_LINE_S, furtherM / shape.speed[Math.floor(exit)]);
      const weight = Math.sqrt(turnDeg) * (1 + Math.min(runOutS, LONGEST_RUN_OUT_S));
      return { exit: exit + laterS / shape.stepS, weight };
    })
    .filter(({ exit }) => seconds(0, exit) >= LEAST_GAP_S)
    .filter(({ exit }) => seconds(exit, shape.count) > LEAST_GAP_TO_LINE_S)
    .sort((a, b) => b.weight - a.weight);

  const exits = [];
  for (const { exit } of ranked) {
    if (exits.every((other) => seconds(exit, other) >= LEAST_GAP_S)) exits.push(exit);
  }
  return exits.sort((a, b) => a - b).map((exit) => gateAt(shape, exit));
};
