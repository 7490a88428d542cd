import { learnMotion } from "../motion/usualMotion.js";
import { alignLap, draftLap } from "./alignment.js";
import { courseFromLap, onAnotherDay, refineCourse } from "./courseBuilder.js";
import { stitchCorners } from "./optimalLap.js";
import { recutLap, recutRun } from "./outsideLap.js";
import { createReferenceChoice, fastestOf, isEligible } from "./referenceChoice.js";

// Assumed, as shares of the usual lap's time. A slower lap than the first says nothing of the usual
// one. A course that a lap beats by the second was made of a warm-up, or has a spin in it.
const LAP_TIME = { representative: 1.08, outgrown: 0.93 };
// Assumed: so many slow laps in a row are the new usual, as in rain or behind a faster friend's lap.
const MOST_SLOW_LAPS = 3;
// Assumed: a lap that shares less of its way with the course is of another layout. One that shares
// under half of that cannot be compared at all.
const SAME_LAYOUT_OVERLAP = 0.8;

// Assumed: so many such laps in a row outvote the course.
const MOST_MISFITS = 2;

const fits = (aligned, share = 1) => aligned?.overlap > share * SAME_LAYOUT_OVERLAP;

/**
 * Keeps the course, and the reference as its time at each knot. The methods are jobs. `onChange` gets
 * `{course, reference, isNewCourse}` and returns a job, which is run before they are next changed.
 */
export const createReferenceKeeper = (onChange, { against, isOwnLap, isOpen, gates }) => {
  const choice = createReferenceChoice(against, gates, isOwnLap);
  let [course, founder, announced, reference, outside] = [null, null, null, null, null];
  // How each lap lies along this course.
  let alignments = new WeakMap();
  let [misfits, slowLaps] = [0, 0];
  // The samples of the course's first lap, until their motion has been learned.
  let unfelt = null;

  function* startCourse(lap, samples = lap.samples) {
    course = yield* courseFromLap({ ...lap, samples }, isOpen);
    if (lap === outside) course = onAnotherDay(course);
    alignments = new WeakMap([[lap, { timeS: course.timeS, zeroMs: lap.startMs }]]);
    [founder, unfelt, announced, misfits] = [lap, samples, null, 0];
  }

  const align = (lap) => alignLap(lap === outside ? onAnotherDay(course) : course, lap);

  const referenceOf = (laps) => {
    const isKept = ({ timeS }, i) => timeS === alignments.get(laps[i]).timeS;
    if (reference?.pieces.length === laps.length && reference.pieces.every(isKept))
      return reference;
    const pieces = laps.map((lap) => ({ lap, samples: lap.samples, ...alignments.get(lap) }));
    if (pieces.length > 1) {
      gates().forEach(({ knot }, corner) => (pieces[corner].toKnot = knot));
      return { pieces, ...stitchCorners(pieces) };
    }
    const [{ lap, timeS }] = pieces;
    return { pieces, startMs: lap.ownStartMs ?? lap.startMs, timeMs: lap.timeMs, timeS };
  };

  /** Lays the chosen laps along the course, which starts afresh if they do not fit it. */
  function* announce() {
    // Corners can be stitched only once the gates stand on the course, after it is announced.
    let laps = announced ? choice.choose(outside) : fastestOf(choice.choose(outside), 1);
    const isSound = course && (course.lapCount > 2 || isEligible(founder));
    for (const lap of isSound ? laps : []) {
      const aligned = alignments.has(lap) ? null : yield* align(lap);
      if (fits(aligned, 0.5)) alignments.set(lap, aligned);
    }
    if (!laps.every((lap) => isSound && alignments.has(lap))) {
      laps = fastestOf(laps, 1);
      yield* startCourse(laps[0]);
    }
    const before = reference;
    reference = laps.length > 0 ? referenceOf(laps) : null;
    if (reference === before && course === announced) return;
    const isNewCourse = announced === null;
    announced = course;
    yield* onChange({ course, reference, isNewCourse });
  }

  /** A new course is announced before its motion is learned, since the driver is waiting for it. */
  function* announceAll() {
    if (!announced) yield* announce();
    yield* announce();
    if (!unfelt) return;
    const [samples, aligned] = [unfelt, alignments.get(founder)];
    unfelt = null;
    const motion = yield* learnMotion(null, samples, aligned, 1);
    if (!motion) return;
    course = { ...course, motion };
    yield* announce();
  }

  /** False if the course has to give way to this lap. */
  function* learnFrom(lap, samples, trail) {
    const timeShare = lap.timeMs / 1000 / course.lapS;
    if (timeShare < LAP_TIME.outgrown) return false;
    const onto = course;
    let aligned = null;
    for (const lay of [draftLap, alignLap]) {
      aligned = yield* lay(onto, { ...lap, samples }, trail);
      if (!fits(aligned) || course !== onto) continue;
      alignments.set(lap, aligned);
      yield* announce();
    }
    misfits = fits(aligned) ? 0 : misfits + 1;
    slowLaps = timeShare < LAP_TIME.representative ? 0 : slowLaps + 1;
    if (fits(aligned) && course === onto && (slowLaps === 0 || slowLaps >= MOST_SLOW_LAPS)) {
      course = yield* refineCourse(course, samples, aligned);
    }
    return misfits < MOST_MISFITS;
  }

  /** Brings the reference up to date, after `lap` has ended or, with none, after a changed verdict. */
  function* update(lap, trail) {
    const samples = lap?.samples;
    if (lap) choice.hold(lap);
    if (course && samples && isEligible(lap) && !(yield* learnFrom(lap, samples, trail))) {
      yield* startCourse(lap, samples);
      if (outside && !fits(yield* align(outside))) outside = null;
    }
    yield* announceAll();
  }

  /** Takes a lap from another session, or null for none. False if it does not cross our lines. */
  function* adoptOutside(given, plane, startGate, finishGate) {
    const recut = isOpen ? recutRun : recutLap;
    const lap = given && (yield* recut(given, plane, startGate, finishGate));
    if (given && !lap) return false;
    outside = lap && { ...lap, ownStartMs: given.startMs, pinned: Boolean(given.pinned) };
    yield* announceAll();
    return true;
  }

  return { adoptOutside, update };
};
