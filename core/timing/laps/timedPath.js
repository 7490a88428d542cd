import { placeAt } from "../delta/course.js";
import { mix, square } from "../numbers.js";
import { pointOnCurve } from "../signal/curve.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { isPrecise } from "../signal/receiverWatch.js";

// Assumed: over a longer silence, no gate is timed.
const LONGEST_TIMED_GAP_MS = 8000;

// Fitted: lines differ too much from lap to lap for the course to show a smaller error than this.
const LINE_DOUBT_M = 0.7;

const pointBeside = (course, courseS, sideM, tMs) => {
  const { x, y, east, north } = placeAt(course, courseS);
  return { tMs, x: x - sideM * north, y: y + sideM * east };
};

const pointDuringOutage = (from, to, share) => {
  const tMs = mix(from.tMs, to.tMs, share);
  const course = to.place?.course;
  if (!course || course !== from.place?.course) return pointOnCurve(from, to, tMs);
  const spanS = to.place.courseS - from.place.courseS;
  const aheadS = spanS - course.lapS * Math.round(spanS / course.lapS);
  const sideM = mix(from.place.sideM, to.place.sideM, share);
  return pointBeside(course, from.place.courseS + share * aheadS, sideM, tMs);
};

/**
 * The points between which gates are crossed. A phone's samples lose the errors that the course has
 * shown. An outage is filled in, since its chord would cut the corner.
 */
export const createTimedPath = (live) => {
  let last = null;

  const pointOf = (sample) => {
    const place = isPrecise(sample) ? null : live.timedPlaceAt(sample.tMs);
    if (!place) return sample;
    const point = pointBeside(place.course, place.courseS, place.sideM, sample.tMs);
    const variance =
      square(sample.errorM) + (square(point.x - sample.x) + square(point.y - sample.y)) / 2;
    const gain = variance / (variance + square(LINE_DOUBT_M));
    const [x, y] = [mix(sample.x, point.x, gain), mix(sample.y, point.y, gain)];
    return { tMs: sample.tMs, x, y, vx: sample.vx, vy: sample.vy, place };
  };

  /** The points from the last sample to this one, both included, or none after a long silence. */
  return (sample) => {
    const from = last;
    last = pointOf(sample);
    if (!from || sample.gapMs > LONGEST_TIMED_GAP_MS) return [];
    const points = [from];
    const steps = Math.ceil(sample.gapMs / OUTAGE_MS);
    for (let i = 1; i < steps; i++) points.push(pointDuringOutage(from, last, i / steps));
    points.push(last);
    return points;
  };
};
