import { repeat } from "../jobs.js";
import { clamp } from "../numbers.js";
import { pointOnCurve } from "../signal/curve.js";
import { createHindsight } from "./kalman.js";
import { createTracker, DRIFT_X, DRIFT_Y, PACE, PLACE, SIDE, START } from "./tracker.js";

const TRACKING_US = 60;

/**
 * A job that places each sample of a finished lap on the course, with hindsight. It gives marks
 * `{sample, courseS, pace, sideM, driftX, driftY}` that rise in time and place; samples off the
 * course get none.
 */
export function* markLap(course, samples, startMs) {
  const journal = [];
  const tracker = createTracker(course, journal);
  for (const sample of samples) {
    tracker.follow(sample, (sample.tMs - startMs) / 1000);
    yield tracker.view.isLocked ? TRACKING_US : TRACKING_US + 0.05 * course.count;
  }
  const marks = [];
  for (const entries of journal.reverse()) {
    const lookBack = createHindsight(START + 1);
    yield* repeat(entries.length, 2.5, (i) => {
      const smoothed = lookBack(entries[entries.length - 1 - i]);
      if (!smoothed || smoothed.state[PLACE] >= (marks.at(-1)?.courseS ?? Infinity)) return;
      const { label: sample, state } = smoothed;
      marks.push({
        sample,
        courseS: state[PLACE],
        pace: state[PACE],
        sideM: state[SIDE],
        driftX: state[DRIFT_X],
        driftY: state[DRIFT_Y],
      });
    });
  }
  return marks.reverse();
}

/** A job that calls `visit(knot, before, after, share)` with the two marks round each knot. */
export function* visitKnots({ timeS, count }, marks, costUs, visit) {
  let next = 1;
  yield* repeat(count + 1, costUs, (knot) => {
    while (next < marks.length - 1 && marks[next].courseS < timeS[knot]) next++;
    const before = marks[next - 1];
    const after = marks[next];
    visit(knot, before, after, (timeS[knot] - before.courseS) / (after.courseS - before.courseS));
  });
}

/** A job that gives the seconds into the lap at which the marked lap reached each knot. */
export function* timesAtKnots(course, marks) {
  const timeS = new Float64Array(course.count + 1);
  let [from, to, fromMark] = [null, null, null];
  yield* visitKnots(course, marks, 1.5, (knot, before, after, share) => {
    const courseS = course.timeS[knot];
    if (share < 0 || share > 1) {
      const end = share < 0 ? before : after;
      timeS[knot] = end.sample.tMs / 1000 + (courseS - end.courseS) / clamp(end.pace, 0.3, 3);
      return;
    }
    if (before !== fromMark) {
      // Time as a curve over the course; a slope of under three times the mean keeps it rising.
      const meanSlope =
        (after.sample.tMs - before.sample.tMs) / 1000 / (after.courseS - before.courseS);
      [from, to] = [before, after].map((mark) => ({
        tMs: 1000 * mark.courseS,
        x: mark.sample.tMs / 1000,
        vx: Math.min(3 * meanSlope, 1 / Math.max(0.01, mark.pace)),
        y: 0,
        vy: 0,
      }));
      fromMark = before;
    }
    timeS[knot] = pointOnCurve(from, to, 1000 * courseS).x;
  });
  const startS = timeS[0];
  yield* repeat(timeS.length, 0.2, (knot) => (timeS[knot] -= startS));
  return timeS;
}
