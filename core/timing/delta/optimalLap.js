import { cornerTimesOf } from "../../model/lap.js";
import { valueAtKnot } from "./course.js";

/** For each of `count` corners, the lap that was fastest through it, if any has a time there. */
export const cornerHolders = (laps, count) => {
  const timed = laps.filter((lap) => cornerTimesOf(lap)?.length === count);
  return Array.from({ length: count }, (_, corner) => {
    const timeOf = (lap) => (lap && cornerTimesOf(lap)[corner]) ?? Infinity;
    return timed.reduce((best, lap) => (timeOf(lap) < timeOf(best) ? lap : best), null);
  });
};

/**
 * The reference that drives each corner as its holder did. `knots` are the gates between the corners
 * and `timesOf(lap)` is a lap's time at each knot. Each piece is stretched to its timed length, so
 * that the whole is the optimal time that the summary shows.
 */
export const stitchCorners = (holders, knots, timesOf) => {
  const timeS = new Float64Array(timesOf(holders[0]).length);
  const bounds = [0, ...knots, timeS.length - 1];
  let timeMs = 0;
  holders.forEach((lap, corner) => {
    const [own, cornerMs] = [timesOf(lap), cornerTimesOf(lap)[corner]];
    const fromS = valueAtKnot(own, bounds[corner]);
    const spanS = valueAtKnot(own, bounds[corner + 1]) - fromS || 1;
    for (let knot = Math.ceil(bounds[corner]); knot <= bounds[corner + 1]; knot++) {
      timeS[knot] = (timeMs + (cornerMs * (own[knot] - fromS)) / spanS) / 1000;
    }
    timeMs += cornerMs;
  });
  return { startMs: null, timeMs, timeS };
};
