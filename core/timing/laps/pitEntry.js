import { laneLengthM } from "./lapTags.js";
import { placeOn, valueAt } from "./route.js";
import { TRACK_SIDE_M } from "./usualCrossing.js";

// Physical: no pit lane's limit is above 80 km/h. The rest is assumed.
const LANE_MPS = { least: 3, most: 24 };
// A car on a limiter holds its speed this closely, for at least this long.
const STEADY = { mps: 1, share: 0.08, leastMs: 1000 };
const RACING_SHARE = 0.8;
const KEEP = { everyMs: 200, mostPoints: 1500 };

/** The first point of the longest stretch at one speed, if there is one. */
const steadyFrom = (points) => {
  let [best, bestMs] = [null, STEADY.leastMs];
  points.forEach((end, last) => {
    const bandMps = Math.max(STEADY.mps, STEADY.share * end.speed);
    let first = last;
    while (first > 0 && Math.abs(points[first - 1].speed - end.speed) < bandMps) first--;
    const steadyMs = end.tMs - points[first].tMs;
    if (end.speed > LANE_MPS.least && steadyMs >= bestMs)
      [best, bestMs] = [points[first], steadyMs];
  });
  return best;
};

/** The latest `points` that cannot have been driven on the track itself. */
const offTrack = (points, route) => {
  const fromM = points.at(-1).travelM - laneLengthM(route.lengthM);
  const near = points.filter(({ travelM }) => travelM >= fromM);
  const places = near.map((point) => placeOn(route, point, TRACK_SIDE_M + point.strayM));
  const raced = near.findLastIndex(
    ({ speed }, i) => places[i] && speed > RACING_SHARE * valueAt(route, places[i], "speed"),
  );
  // After a slow lap, as behind a safety car, only an unbroken stretch beside the track is the lane.
  const wasSlowLap = raced < 0 && near.length < points.length;
  if (wasSlowLap) return near.slice(places.findLastIndex(Boolean) + 1);
  return near.slice(Math.max(raced + 1, places.indexOf(null, raced + 1)));
};

/**
 * Looks back from a car in the pits to where it came down to the lane's speed. A minimum stop counts
 * from there, so in any doubt the answer is later, and at the latest it is when the car stopped.
 */
export const createPitEntry = (usualRoute) => {
  let slow = [];

  return {
    add: (point) => {
      const last = slow[slow.length - 1];
      if (point.speed > LANE_MPS.most) {
        if (last) slow = [];
        return;
      }
      const isStillStanding = point.speed < LANE_MPS.least && last?.speed < 1;
      if (isStillStanding || point.tMs - last?.tMs < KEEP.everyMs) return;
      if (slow.push(point) > 2 * KEEP.mostPoints) slow = slow.slice(-KEEP.mostPoints);
    },
    enteredMs: () => {
      if (slow.length === 0) return null;
      const route = usualRoute();
      return ((route && steadyFrom(offTrack(slow, route))) ?? slow.at(-1)).tMs;
    },
  };
};
