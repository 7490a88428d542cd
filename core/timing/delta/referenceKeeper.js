import { referenceLap } from "../../model/lap.js";
import { repeat } from "../jobs.js";
import { markLap, timesAtKnots } from "./alignment.js";
import { valueAtKnot } from "./course.js";
import { courseFromLap, refineCourse } from "./courseBuilder.js";
import { FEWEST_SAMPLES, recutLap } from "./outsideLap.js";

const REPRESENTATIVE_PACE = 1.08;
// A course is only a guess across a longer outage in the lap that it was made of.
const FLAWED_GAP_MS = 2500;
const LEAST_MARKED_SHARE = 0.9;
const SAME_PLACE_S = 3;
const OTHER_LAYOUT_SHARE = 0.06;
// A warm-up lap, or one with a spin in it, is a poor guide to laps this much faster.
const OUTGROWN_PACE = 0.95;
// Another day's receiver may sit this far off, whatever accuracy it claimed.
const OTHER_DAY_VARIANCE = 2 ** 2;
const KEPT_LAPS = 3;

const longestGapMs = (samples) => samples.reduce((most, { gapMs }) => Math.max(most, gapMs), 0);

/** The places on the course where a lap left it. */
const departuresOf = (samples, marks) => {
  const after = new Map(samples.map((sample, i) => [sample, samples[i + 1]]));
  return marks
    .filter(({ sample }, i) => i + 1 < marks.length && after.get(sample) !== marks[i + 1].sample)
    .map(({ courseS }) => courseS);
};

/**
 * Keeps the course and the reference lap: the outside lap until a session lap beats it (never, if
 * it is pinned), else the session's best. Its methods are jobs. `onChange` gets `{course,
 * reference, isNewCourse, lap}` and returns a job, which is run before they are next changed.
 */
export const createReferenceKeeper = (book, onChange) => {
  let course = null;
  let reference = null;
  let outside = null;
  // Laps whose samples are held, in case the best is struck out.
  let kept = [];
  // What speaks against the course: an outage in its first lap, and where the last lap left it.
  let [flawMs, departures] = [0, []];

  const referenceOf = (lap, timeS) => ({
    lap,
    startMs: lap.ownStartMs ?? lap.startMs,
    timeMs: lap.timeMs,
    timeS,
  });

  const wantedLap = () => {
    const best = kept.find((lap) => lap.invalidReason === null) ?? null;
    return referenceLap(outside, best);
  };

  function* startCourse(lap, wanted = lap) {
    course = yield* courseFromLap(lap);
    [flawMs, departures] = [longestGapMs(lap.samples.slice(1)), []];
    if (wanted === outside) course.offsetVariance = OTHER_DAY_VARIANCE;
    const placed = wanted.startMs === lap.startMs ? course : yield* place(wanted);
    if (!placed) return yield* startCourse(wanted);
    reference = referenceOf(wanted, placed.timeS);
    yield* onChange({ course, reference, isNewCourse: true });
  }

  function* adoptOutside(given, plane, gate) {
    const lap = yield* recutLap(given, plane, gate);
    if (!lap) return false;
    outside = { ...lap, ownStartMs: given.startMs, pinned: Boolean(given.pinned) };
    yield* startCourse(outside);
    return true;
  }

  function* place(lap) {
    const marks = yield* markLap(course, lap.samples, lap.startMs);
    if (marks.length < FEWEST_SAMPLES) return null;
    const isWhole = marks.length > LEAST_MARKED_SHARE * lap.samples.length;
    return { marks, isWhole, timeS: yield* timesAtKnots(course, marks) };
  }

  // Placing a lap with hindsight can take seconds of fixes, so the live track of it stands in.
  function* draftReference(lap, trail) {
    if (trail.count !== course.count || trail.marks.length < FEWEST_SAMPLES) return;
    const atLine = (tMs, knot, { pace }) => ({ sample: { tMs }, knot, pace });
    const endMs = lap.startMs + lap.timeMs;
    const inside = trail.marks.filter(
      ({ sample }) => sample.tMs > lap.startMs && sample.tMs < endMs,
    );
    const marks = [
      atLine(lap.startMs, 0, trail.marks[0]),
      ...inside,
      atLine(endMs, course.count, trail.marks.at(-1)),
    ];
    yield* repeat(
      marks.length,
      0.5,
      (i) => (marks[i].courseS = valueAtKnot(course.timeS, marks[i].knot)),
    );
    reference = referenceOf(lap, yield* timesAtKnots(course, marks));
    yield* onChange({ course, reference, isNewCourse: false });
  }

  const showsCourseWrong = (samples, { marks, isWhole }, isBest) => {
    const before = departures;
    departures = marks.length < samples.length ? departuresOf(samples, marks) : [];
    return (
      departures.some((courseS) => before.some((s) => Math.abs(s - courseS) < SAME_PLACE_S)) ||
      flawMs > Math.max(FLAWED_GAP_MS, 1.2 * longestGapMs(samples)) ||
      (isBest && !isWhole && course.lapCount === 1)
    );
  };

  const hold = (lap) => {
    const candidates = [...kept, lap].filter(({ samples, tag }) => samples && !tag);
    const rank = (one) => (one.invalidReason === null ? 0 : 1e9) + one.timeMs;
    const fastest = candidates.sort((a, b) => rank(a) - rank(b)).slice(0, KEPT_LAPS);
    for (const other of [...kept, lap]) {
      if (!fastest.includes(other) && other !== reference?.lap) other.samples = null;
    }
    kept = fastest;
  };

  /** Brings the reference up to date, after `lap` has ended or, with none, after a changed verdict. */
  function* update(lap, trail) {
    const samples = lap?.samples;
    if (lap) hold(lap);
    const { expectedM, isMeasured } = book.state;
    const isSettled = isMeasured || reference?.lap.invalidReason === "cut";
    if (course && isSettled && Math.abs(course.lengthM / expectedM - 1) > OTHER_LAYOUT_SHARE) {
      [course, outside] = [null, null];
    }
    const wanted = wantedLap();
    if (!wanted) {
      reference = null;
      return yield* onChange({ course, reference, isNewCourse: !course });
    }
    if (!course) return yield* startCourse(wanted);

    if (wanted === lap) yield* draftReference(lap, trail);
    if (wanted === lap && lap.timeMs < 1000 * OUTGROWN_PACE * course.lapS)
      return yield* startCourse(lap);

    const isUsual =
      samples &&
      lap.invalidReason === null &&
      lap.timeMs < 1000 * REPRESENTATIVE_PACE * course.lapS;
    const placed = isUsual ? yield* place({ ...lap, samples }) : null;
    if (placed && showsCourseWrong(samples, placed, wanted === lap))
      return yield* startCourse({ ...lap, samples }, wanted);
    if (placed && wanted === lap) reference = referenceOf(lap, placed.timeS);
    if (placed?.isWhole) course = yield* refineCourse(course, samples, placed.marks, placed.timeS);
    if (reference?.lap !== wanted) {
      const again = yield* place(wanted);
      if (!again) return yield* startCourse(wanted);
      reference = referenceOf(wanted, again.timeS);
    }
    yield* onChange({ course, reference, isNewCourse: false });
  }

  return { adoptOutside, update };
};
