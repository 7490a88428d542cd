import { referenceLap } from "../../model/lap.js";
import { alignLap } from "./alignment.js";
import { courseFromLap, refineCourse } from "./courseBuilder.js";
import { cornerHolders, stitchCorners } from "./optimalLap.js";
import { OTHER_DAY_VARIANCE, recutLap, recutRun } from "./outsideLap.js";

// Assumed: a slower lap than the first says nothing of the usual one. A course that a lap beats by
// the second was made of a warm-up, or has a spin in it.
export const PACE = { representative: 1.08, outgrown: 0.85, realign: 0 };
// Assumed: laps that share less of their way with the course are of another layout.
const SAME_LAYOUT_OVERLAP = 0.8;
// Laps are held beyond the one in use, in case a later verdict strikes that out.
const HELD = { fastest: 3, latest: 2 };

const isValid = (lap) => lap.invalidReason === null && !lap.tag;
const fastestFirst = (laps) =>
  [...laps].sort((a, b) => isValid(b) - isValid(a) || a.timeMs - b.timeMs);

/**
 * Keeps the course, and the reference as its time at each knot. `against` is "best", "previous" or
 * "optimal". A lap from outside the session stands until the session has its own (a faster one, for
 * "best"), and for good if it is pinned. The methods are jobs. `onChange` gets `{course, reference,
 * isNewCourse}` and returns a job, which is run before they are next changed.
 */
export const createReferenceKeeper = (onChange, { against, isOpen, gates }) => {
  let [course, announced, reference, outside] = [null, null, null, null];
  let held = [];
  // Each lap's time at the knots of this course.
  let times = new WeakMap();
  let misfits = 0;

  const holders = () => cornerHolders(held.filter(isValid), gates().length + 1);

  const hold = (lap) => {
    held = [...held, lap].filter(({ samples, tag }) => samples && !tag);
    const wanted = new Set([
      ...fastestFirst(held).slice(0, HELD.fastest),
      ...(against === "previous" ? held.filter(isValid).slice(-HELD.latest) : []),
      ...(against === "optimal" ? [...holders(), ...(reference?.laps ?? [])] : []),
    ]);
    for (const other of [...held, lap]) if (!wanted.has(other)) other.samples = null;
    held = held.filter((other) => wanted.has(other));
  };

  /** The lap to drive against, or one for each corner, or none. */
  const wantedLaps = () => {
    const valid = held.filter(isValid);
    const best = referenceLap(outside, fastestFirst(valid)[0]);
    if (against === "best" || outside?.pinned || valid.length === 0) return best ? [best] : [];
    if (against === "previous") return valid.slice(-1);
    const isPlaced = gates().every(({ knot }, i, all) => knot > (all[i - 1]?.knot ?? 0));
    return isPlaced && holders().every(Boolean) ? holders() : fastestFirst(valid).slice(0, 1);
  };

  function* startCourse(lap, samples = lap.samples) {
    const offsetVariance = lap === outside ? OTHER_DAY_VARIANCE : 0;
    course = yield* courseFromLap({ ...lap, samples }, { isOpen, offsetVariance });
    [times, announced, misfits] = [new WeakMap([[lap, course.timeS]]), null, 0];
  }

  function* align(lap) {
    const onto = lap === outside ? { ...course, offsetVariance: OTHER_DAY_VARIANCE } : course;
    const aligned = yield* alignLap(onto, lap);
    if (aligned?.overlap > SAME_LAYOUT_OVERLAP / 2) times.set(lap, aligned.timeS);
  }

  const referenceOf = (laps) => {
    const [lap] = laps;
    const isSame = announced && reference?.laps.length === laps.length;
    if (isSame && laps.every((one, i) => one === reference.laps[i])) return reference;
    if (laps.length > 1) {
      const knots = gates().map(({ knot }) => knot);
      return { laps, ...stitchCorners(laps, knots, (one) => times.get(one)) };
    }
    const startMs = lap.ownStartMs ?? lap.startMs;
    return { laps, lap, startMs, timeMs: lap.timeMs, timeS: times.get(lap) };
  };

  /** Lays the wanted laps along the course, which starts afresh if they do not fit it. */
  function* announce() {
    let laps = wantedLaps();
    for (const lap of laps) if (course && !times.has(lap)) yield* align(lap);
    if (!laps.every((lap) => times.has(lap))) {
      laps = fastestFirst(laps).slice(0, 1);
      yield* startCourse(laps[0]);
    }
    const before = reference;
    reference = laps.length > 0 ? referenceOf(laps) : null;
    if (reference === before && course === announced) return;
    const isNewCourse = announced === null;
    announced = course;
    yield* onChange({ course, reference, isNewCourse });
  }

  function* learnFrom(lap, samples, trail) {
    const pace = lap.timeMs / 1000 / course.lapS;
    if (pace < PACE.outgrown) return yield* startCourse(lap, samples);
    const aligned = yield* alignLap(course, { ...lap, samples }, trail);
    const fits = aligned?.overlap > SAME_LAYOUT_OVERLAP;
    misfits = fits ? 0 : misfits + 1;
    if (misfits > 1) {
      yield* startCourse(lap, samples);
      if (outside && !((yield* alignLap(course, outside))?.overlap > SAME_LAYOUT_OVERLAP))
        outside = null;
    }
    if (!fits) return;
    times.set(lap, aligned.timeS);
    // The driver waits for the reference, and not for the course.
    yield* announce();
    if (pace < PACE.representative) course = yield* refineCourse(course, samples, aligned);
    if (PACE.realign && reference?.lap && course.lapCount <= PACE.realign) {
      times.delete(reference.lap);
      reference = null;
    }
  }

  /** Brings the reference up to date, after `lap` has ended or, with none, after a changed verdict. */
  function* update(lap, trail) {
    const samples = lap?.samples;
    if (lap) hold(lap);
    if (course && samples && isValid(lap)) yield* learnFrom(lap, samples, trail);
    yield* announce();
  }

  /** Takes a lap from another session, or null for none. False if it does not cross our lines. */
  function* adoptOutside(given, plane, startGate, finishGate) {
    const lap =
      given && (yield* (isOpen ? recutRun : recutLap)(given, plane, startGate, finishGate));
    if (given && !lap) return false;
    outside = lap && { ...lap, ownStartMs: given.startMs, pinned: Boolean(given.pinned) };
    yield* announce();
    return true;
  }

  return { adoptOutside, update };
};
