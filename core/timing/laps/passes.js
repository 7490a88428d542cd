import { lengthOf, mix } from "../numbers.js";
import { crossingOf, offsetOnGateM, pastGateM } from "./gate.js";
import { placeOfCar, valueAt } from "./route.js";

// Assumed: no pit lane lies further beyond the gate's end, and no receiver strays further.
const REACH_M = 150;
// Assumed: jitter carries a parked car over the line, but never from this far back or this fast.
const DRIVEN = { metres: 10, accuracies: 3, mps: 2 };
// Assumed: every circuit leads further than this from its line.
const AWAY_M = 40;
// Assumed: no two stretches of a circuit have the same shape for this long.
const APPROACH = { strideM: 60, count: 8, fewest: 3 };
// Fitted: how far two approaches along one stretch differ in shape, and lie apart, for each place.
const SAME_APPROACH = { metres: 8, sigmas: 2, metresAPlace: 2, shiftMAPlace: 8 };
// Fitted: with more allowed for a receiver, the stretches of a kart track all look alike.
const MOST_STRAY_M = 10;
// Assumed: a car keeps within this ratio of the usual pace through a gap in the fixes.
const GAP_PACE_RATIO = 3;
const LONGEST_CHORD_MS = 30_000;

/** Whether two passes came along the same stretch of track, whatever the drift between them. */
export const isSameApproach = (one, other) => {
  const count = Math.min(one.approach.length, other.approach.length);
  if (count < APPROACH.fewest || one.way !== other.way) return false;
  const apart = one.approach
    .slice(0, count)
    .map(({ x, y }, i) => ({ x: x - other.approach[i].x, y: y - other.approach[i].y }));
  const mean = (valueOf) => apart.reduce((sum, step) => sum + valueOf(step), 0) / count;
  const [shiftX, shiftY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const { metres, sigmas, metresAPlace, shiftMAPlace } = SAME_APPROACH;
  const strayM = Math.min(MOST_STRAY_M, Math.max(one.strayM, other.strayM));
  const slackM = metres + sigmas * strayM + metresAPlace * count;
  return (
    lengthOf(shiftX, shiftY) < shiftMAPlace * count &&
    mean(({ x, y }) => lengthOf(x - shiftX, y - shiftY)) < slackM
  );
};

/**
 * Sees each pass of a gate, on it or beyond its ends, and judges none. A pass is a crossing with
 * `travelM`, `strayM`, its slip and `approach`, and `awayMs`, the time spent away from the gate so far.
 * One that fell in a gap `isUnseen`, and `isOnRoute` if the usual route shows that it took place.
 */
export const createPassWatch = (gate, trace, onPass) => {
  let approachedFrom = 0;
  let awayMs = 0;

  const report = (crossing, from, to) => {
    const share = (crossing.tMs - from.tMs) / (to.tMs - from.tMs);
    const travelM = mix(from.travelM, to.travelM, share);
    approachedFrom = 0;
    onPass({
      ...crossing,
      x: mix(from.x, to.x, share),
      y: mix(from.y, to.y, share),
      speed:
        (to.sample.dopplerSpeed === null && crossing.speed) || mix(from.speed, to.speed, share),
      travelM,
      awayMs,
      strayM: to.strayM,
      slipM: lengthOf(to.slipX, to.slipY),
      slipAsideM: to.slipX * gate.normalY - to.slipY * gate.normalX,
      sample: to.sample,
      approach: trace.placesBefore(travelM, APPROACH.strideM, APPROACH.count),
    });
  };

  /** Looks along `path`, which leads from one trace point to the next or just beyond the log. */
  const follow = (path, from, to) => {
    const isAtEdge = path !== to.path;
    for (let i = 1; i < path.length; i++) {
      const crossing = crossingOf(gate, path[i - 1], path[i], REACH_M);
      const isDriven = approachedFrom === -crossing?.way || to.sample.reading.speed > DRIVEN.mps;
      if (!crossing || !(isDriven || isAtEdge)) continue;
      // The timed path is drawn towards the racing line, which would hide a pit lane.
      crossing.offsetM += offsetOnGateM(gate, to) - offsetOnGateM(gate, to.path.at(-1) ?? to);
      crossing.beyondM = Math.abs(crossing.offsetM) - gate.halfWidthM;
      report({ ...crossing, isAtEdge }, from, to);
    }
  };

  const bridge = (from, to, route) => {
    const gapMs = to.tMs - from.tMs;
    const [leftMs, backMs] = [from, to].map((point) => {
      const place = route && placeOfCar(route, point);
      return place && point.speed > DRIVEN.mps ? valueAt(route, place, "tMs") : null;
    });
    if (leftMs === null || backMs === null) {
      const crossing = gapMs < LONGEST_CHORD_MS && crossingOf(gate, from, to, REACH_M);
      if (crossing?.speed > DRIVEN.mps) report({ ...crossing, isUnseen: true }, from, to);
      return;
    }
    const pace = gapMs / (route.timeMs - leftMs + backMs);
    if (backMs > leftMs || pace > GAP_PACE_RATIO || pace < 1 / GAP_PACE_RATIO) return;
    const tMs = from.tMs + pace * (route.timeMs - leftMs);
    report({ tMs, isUnseen: true, isOnRoute: true }, from, to);
  };

  /** Takes the step between two trace points. `route` is the usual lap, if it starts at this gate. */
  const add = (from, to, route) => {
    const pastM = pastGateM(gate, from);
    if (Math.abs(pastM) > Math.max(DRIVEN.metres, DRIVEN.accuracies * to.sample.accuracyM)) {
      approachedFrom = pastM < 0 ? -1 : 1;
    }
    if (lengthOf(from.x - gate.x, from.y - gate.y) > AWAY_M) awayMs += to.tMs - from.tMs;
    if (to.path.length > 0) follow(to.path, from, to);
    else bridge(from, to, route);
  };

  return { add, follow };
};
