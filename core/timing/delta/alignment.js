import { repeat, WHOLE_BUDGET_US } from "../jobs.js";
import { MOST_STATES } from "../motion/fusion.js";
import { clamp } from "../numbers.js";
import { hermite } from "../signal/curve.js";
import { createSmoother } from "./kalman.js";
import { FEWEST_SAMPLES } from "./outsideLap.js";
import { createTracker } from "./tracker.js";

const [STEP_US, UNDO_US] = [70, 1.2];
// Assumed: marks further apart than this have a stretch between them where the car was lost.
const UNBROKEN_S = 4;

function* trackLap(course, { samples, startMs }) {
  const tracker = createTracker(course);
  for (const sample of samples) {
    if (!tracker.follow(sample, (sample.tMs - startMs) / 1000)) continue;
    if (sample === samples[1] && !course.isOpen) tracker.beginLap(startMs, true);
    yield tracker.isLocked() ? STEP_US * (1 + (sample.ticks?.length ?? 0)) : 0.1 * course.count;
  }
  return tracker.trail();
}

/** A job that gives a trail's marks as all of its measurements show them. */
function* smoothMarks({ journals }) {
  const marks = [];
  for (const journal of [...journals].reverse()) {
    const { undo, correctionOf } = createSmoother(MOST_STATES);
    yield* repeat(journal.length, UNDO_US, (back) => {
      const entry = journal[journal.length - 1 - back];
      if (!entry.placeRow) return undo(entry);
      marks.push({
        tMs: entry.tMs,
        courseS: entry.courseS + correctionOf(entry.placeRow),
        pace: entry.pace + correctionOf(entry.paceRow),
      });
    });
  }
  return marks.reverse();
}

const isAfter = (one, other) => one.tMs > other.tMs && one.courseS > other.courseS;

/** Of marks that go back along the course, as in a spin, the later ones stand. */
const rising = (marks) =>
  marks
    .reduceRight((kept, mark) => {
      if (kept.length === 0 || isAfter(kept[kept.length - 1], mark)) kept.push(mark);
      return kept;
    }, [])
    .reverse();

/** When the car passed `courseS`, which lies between two marks or just beyond one of them. */
const passingMs = (before, after, courseS) => {
  const spanS = after.courseS - before.courseS;
  const share = (courseS - before.courseS) / spanS;
  if (share < 0 || share > 1) {
    const end = share < 0 ? before : after;
    return end.tMs + (1000 * (courseS - end.courseS)) / clamp(end.pace, 0.3, 3);
  }
  // A slope of under three times the mean keeps the curve rising.
  const leastPace = (1000 * spanS) / (3 * (after.tMs - before.tMs));
  const leaving = (1000 * spanS) / Math.max(leastPace, before.pace);
  const arriving = (1000 * spanS) / Math.max(leastPace, after.pace);
  return hermite(before.tMs, leaving, after.tMs, arriving, share);
};

/** The share of the course, or of the lap if that is less, over which the two run together. */
const overlapOf = (course, lap, marks) => {
  let [sharedS, sharedMs] = [0, 0];
  for (let i = 1; i < marks.length; i++) {
    const stepS = marks[i].courseS - marks[i - 1].courseS;
    const stepMs = marks[i].tMs - marks[i - 1].tMs;
    if (stepS > UNBROKEN_S || stepMs > 1000 * UNBROKEN_S) continue;
    sharedS += stepS;
    sharedMs += stepMs;
  }
  return Math.min(sharedS / course.lapS, sharedMs / lap.timeMs);
};

/** The lines stand in for marks where the car was lost, and a run starts on its line by definition. */
const withEnds = (course, { startMs, timeMs }, marks) => {
  const start = { tMs: startMs, courseS: 0, pace: 1 };
  const end = { tMs: startMs + timeMs, courseS: course.lapS, pace: 1 };
  const lacksStart = course.isOpen || marks[0].tMs - startMs > 500 * UNBROKEN_S;
  const lacksEnd = end.tMs - marks.at(-1).tMs > 500 * UNBROKEN_S;
  const begun = lacksStart ? [start, ...marks.filter((mark) => isAfter(mark, start))] : marks;
  return lacksEnd ? [...begun.filter((mark) => isAfter(end, mark)), end] : begun;
};

function* alignMarks(course, lap, all) {
  const tracked = rising(all);
  if (tracked.length < FEWEST_SAMPLES) return null;
  const marks = withEnds(course, lap, tracked);
  const timeS = new Float64Array(course.count + 1);
  let [next, zeroMs] = [1, null];
  yield* repeat(timeS.length, 1.2, (knot) => {
    const courseS = course.timeS[knot];
    while (next < marks.length - 1 && marks[next].courseS < courseS) next++;
    const tMs = passingMs(marks[next - 1], marks[next], courseS);
    zeroMs ??= tMs;
    timeS[knot] = (tMs - zeroMs) / 1000;
  });
  return { timeS, zeroMs, overlap: overlapOf(course, lap, tracked) };
}

/**
 * A job that lays a finished lap along the course, with hindsight: `timeS` is when it reached each
 * knot, counted from `zeroMs`. Null if it is not on the course. Its live `trail` saves tracking it.
 */
export function* alignLap(course, lap, trail) {
  const tracked = trail?.course === course ? trail : yield* trackLap(course, lap);
  return yield* alignMarks(course, lap, yield* smoothMarks(tracked));
}

/** As `alignLap`, but with no hindsight. Null unless that would keep the driver waiting. */
export function* draftLap(course, lap, trail) {
  if (trail?.course !== course) return null;
  const entries = trail.journals.reduce((count, journal) => count + journal.length, 0);
  return entries * UNDO_US > WHOLE_BUDGET_US / 2
    ? yield* alignMarks(course, lap, trail.marks)
    : null;
}
