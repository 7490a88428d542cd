import { placeAt } from "../delta/course.js";
import { mix } from "../numbers.js";
import { pointOnCurve } from "../signal/curve.js";
import { OUTAGE_MS } from "../signal/motionFilter.js";
import { isPrecise } from "../signal/receiverWatch.js";

// Over a longer silence, no gate is timed.
const LONGEST_TIMED_GAP_MS = 8000;
const NO_SHIFT = { x: 0, y: 0 };

/** Drift along the track is taken out. Drift across it stays, or a pit lane would pass for drift. */
const shiftOnto = ({ course, courseS }, sample) => {
  const { x, y, east, north } = placeAt(course, courseS);
  const aheadM = (x - sample.x) * east + (y - sample.y) * north;
  return { x: aheadM * east, y: aheadM * north };
};

const pointDuringOutage = (from, to, share) => {
  const tMs = mix(from.tMs, to.tMs, share);
  const course = to.place?.course;
  if (!course || course !== from.place?.course) return pointOnCurve(from, to, tMs);
  const spanS = to.place.courseS - from.place.courseS;
  const aheadS = spanS - course.lapS * Math.round(spanS / course.lapS);
  const { x, y, east, north } = placeAt(course, from.place.courseS + share * aheadS);
  const sideM = mix(from.place.sideM, to.place.sideM, share);
  return { tMs, x: x - sideM * north, y: y + sideM * east };
};

/**
 * The points between which gates are crossed. A phone's samples lose the drift that the course has
 * shown. An outage is filled in, since its chord would cut the corner.
 */
export const createTimedPath = (live) => {
  let last = null;
  let shift = NO_SHIFT;

  /** The points from the last sample to this one, both included, or none after a long silence. */
  return (sample, isTracked) => {
    const { tMs, vx, vy, gapMs } = sample;
    const place = live.place();
    if (!place || isPrecise(sample)) shift = NO_SHIFT;
    else if (isTracked) shift = shiftOnto(place, sample);
    const from = last;
    last = { tMs, x: sample.x + shift.x, y: sample.y + shift.y, vx, vy, place };
    if (gapMs > LONGEST_TIMED_GAP_MS) return [];
    const points = [from];
    const steps = Math.ceil(gapMs / OUTAGE_MS);
    for (let i = 1; i < steps; i++) points.push(pointDuringOutage(from, last, i / steps));
    points.push(last);
    return points;
  };
};
