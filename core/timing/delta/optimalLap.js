import { cornerTimesOf } from "../../model/lap.js";
import { valueAtKnot } from "./course.js";

/** For each of `count` corners, the lap that was fastest through it, if any has a time there. */
export const cornerHolders = (laps, count) => {
  const timed = laps.filter((lap) => cornerTimesOf(lap).length === count);
  return Array.from({ length: count }, (_, corner) => {
    const timeOf = (lap) => (lap && cornerTimesOf(lap)[corner]) ?? Infinity;
    return timed.reduce((best, lap) => (timeOf(lap) < timeOf(best) ? lap : best), null);
  });
};

/**
 * The times of a lap that drives each corner as its piece `{lap, timeS, toKnot}` did. Each is
 * stretched to its timed length, so that the whole is the optimal time that the summary shows.
 */
export const stitchCorners = (pieces) => {
  const timeS = new Float64Array(pieces[0].timeS.length);
  let [timeMs, fromKnot] = [0, 0];
  pieces.forEach(({ lap, timeS: own, toKnot = timeS.length - 1 }, corner) => {
    const cornerMs = cornerTimesOf(lap)[corner];
    const fromS = valueAtKnot(own, fromKnot);
    const spanS = valueAtKnot(own, toKnot) - fromS || 1;
    for (let knot = Math.ceil(fromKnot); knot <= toKnot; knot++) {
      timeS[knot] = (timeMs + (cornerMs * (own[knot] - fromS)) / spanS) / 1000;
    }
    [timeMs, fromKnot] = [timeMs + cornerMs, toKnot];
  });
  return { startMs: null, timeMs, timeS };
};
