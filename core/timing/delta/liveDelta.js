import { pastGateM } from "../laps/gate.js";
import { clamp, fading, lengthOf, mix } from "../numbers.js";
import { isPrecise } from "../signal/receiverWatch.js";
import { placeAt, risingValueAt, valueAtKnot } from "./course.js";
import { coastS } from "./processModel.js";
import { traceOf } from "./referenceTrace.js";
import { createTracker } from "./tracker.js";

// Assumed, all of them: they shape the display, and not the estimate.
const STALE_MS = 5500;
export const EASE = { ms: 150, share: 1 };
const HOME = { fromS: 1.2, overS: 1, overrunS: 5 };
const TREND = { memoryS: 0.7, steadyShare: 0.012 };
const NEAR_START_S = 3;
const CATCH_UP_SAMPLES = 40;
// Fitted: the reference's place is in doubt as well as the car's.
const REFERENCE_DOUBT = 1.1;

/**
 * The running delta: the car's place on the course, held against the reference's time there.
 * `gate` is the line that ends a lap.
 */
export const createLiveDelta = (gate) => {
  let [course, reference, trace, tracker, lap] = [null, null, null, null, null];
  // All that the display needs until the next step.
  let basis = null;
  let lossRate = 0;

  const isLocked = () => tracker !== null && tracker.view.isLocked;
  const referenceMsAt = (courseS) => 1000 * risingValueAt(course, reference.timeS, courseS);
  const placeAtTime = (tMs) =>
    basis.courseS + coastS(basis.pace, basis.form, Math.max(0, tMs - basis.tMs) / 1000);

  const easedDeltaAt = (tMs) => {
    if (!basis || tMs - basis.positionMs > STALE_MS) return null;
    const easing = clamp(
      1 - (tMs - basis.tMs) / (EASE.ms + EASE.share * Math.abs(basis.stepMs)),
      0,
      1,
    );
    const elapsedMs = Math.max(tMs, basis.tMs) - basis.startMs;
    return elapsedMs - referenceMsAt(placeAtTime(tMs)) + easing * basis.stepMs;
  };

  /** How far past the line the course would end, in seconds, if it were moved by `dx, dy`. */
  const pastLineS = (dx, dy) => {
    const end = placeAt(course, course.lapS);
    const closing = end.speed * (end.east * gate.normalX + end.north * gate.normalY);
    return clamp(pastGateM(gate, { x: end.x + dx, y: end.y + dy }) / closing || 0, -1, 1);
  };

  /**
   * What the tracked delta at the end of the course lacks of the difference in lap times. It is
   * blended in over the last second, so that the last prediction is the lap time.
   */
  const homeMsOf = (sample, startMs) => {
    const timedMs = startMs - lap.startMs + referenceMsAt(course.lapS) - reference.timeMs;
    if (!isPrecise(sample)) return timedMs;
    const here = placeAt(course, tracker.view.courseS);
    return timedMs - 1000 * pastLineS(sample.x - here.x, sample.y - here.y);
  };

  /** The display glides from `shownMs`, if there was one, to what the tracker now says. */
  const rebase = (shownMs) => {
    basis = null;
    if (!isLocked() || !lap || !reference) return;
    const { tMs, positionMs, courseS, pace, form, startS, sample } = tracker.view;
    if (courseS > course.lapS + HOME.overrunS) return;
    const startMs = lap.mark
      ? lap.mark.tMs - (1000 * risingValueAt(course, course.distM, startS)) / lap.mark.speed
      : lap.startMs;
    const isNearHome = course.lapS - courseS < HOME.fromS + NEAR_START_S;
    const homeMs = isNearHome ? homeMsOf(sample, startMs) : 0;
    basis = { tMs, positionMs, courseS, pace, form, startMs, homeMs, stepMs: 0 };
    if (shownMs !== null) basis.stepMs = shownMs - (easedDeltaAt(tMs) ?? shownMs);
  };

  const followTrend = (seconds) => {
    const { courseS, pace } = basis;
    const rate = 1 - (pace * (referenceMsAt(courseS + 0.5) - referenceMsAt(courseS - 0.5))) / 1000;
    lossRate = mix(lossRate, rate, fading(seconds, TREND.memoryS));
  };

  const follow = (sample) => tracker.follow(sample, lap && (sample.tMs - lap.startMs) / 1000);

  /** Takes the next sample. True if the tracker took a step. */
  const add = (sample) => {
    if (!tracker || !follow(sample)) return false;
    const before = basis;
    rebase(easedDeltaAt(sample.tMs));
    if (basis && before) followTrend((basis.tMs - before.tMs) / 1000);
    return true;
  };

  /** With a step close to the line, the moment of the start is left for the tracker to refine. */
  const markStart = () => {
    const { view } = tracker;
    const sinceS = (view.tMs - lap.startMs) / 1000;
    tracker.beginLap(sinceS);
    const isNear =
      view.isLocked && Math.max(Math.abs(sinceS), Math.abs(view.courseS)) < NEAR_START_S;
    if (!isNear || !lap.isOnTime) return;
    const metres = (courseS) => risingValueAt(course, course.distM, courseS);
    const usualSpeed = metres(view.courseS) / view.courseS || course.speed[0];
    lap.mark = { tMs: view.tMs, speed: Math.max(2, view.pace * usualSpeed) };
  };

  /** Starts a tracker, and has it catch up with the car over `samples`, those of the lap so far. */
  const restart = (samples) => {
    tracker = course && (lap || !course.isOpen) ? createTracker(course) : null;
    if (!tracker || !lap) return;
    lap.mark = null;
    for (const sample of samples.slice(-CATCH_UP_SAMPLES)) {
      follow(sample);
      if (sample === samples[1] && !course.isOpen) markStart();
    }
  };

  /** `samples` are the lap's own: the one before the line, and those since, all of them added. */
  const beginLap = (startMs, samples, isOnTime) => {
    lap = { startMs, isOnTime, mark: null };
    if (tracker && !course.isOpen) markStart();
    else restart(samples);
    rebase(null);
  };

  /** No lap is in hand any more, as after the finish of a run. */
  const endLap = () => {
    [lap, basis] = [null, null];
    if (course?.isOpen) tracker = null;
  };

  const use = (change, samples) => {
    const shownMs = change.reference === reference && basis ? easedDeltaAt(basis.tMs) : null;
    if (change.reference !== reference) trace = null;
    ({ course, reference } = change);
    if (change.isNewCourse) restart(samples);
    else tracker?.adopt(course);
    rebase(shownMs);
  };

  /** The delta's part of a frame, or null while there is none. */
  const readingAt = (tMs) => {
    const easedMs = easedDeltaAt(tMs);
    if (easedMs === null) return null;
    const homeShare = (placeAtTime(tMs) - course.lapS + HOME.fromS) / HOME.overS;
    const deltaMs = Math.round(easedMs + clamp(homeShare, 0, 1) * basis.homeMs) + 0;
    const { doubtS, sinceStartDoubtS } = tracker.view;
    const errorS = lap.mark ? sinceStartDoubtS : lengthOf(doubtS, doubtS);
    const isSteady = Math.abs(lossRate) < TREND.steadyShare;
    return {
      deltaMs,
      deltaErrorMs: Math.round(1000 * REFERENCE_DOUBT * Math.max(doubtS, errorS)),
      predictedMs: reference.timeMs + deltaMs,
      refElapsedMs: clamp(Math.round(tMs - lap.startMs - deltaMs), 0, reference.timeMs),
      trend: isSteady ? "steady" : lossRate < 0 ? "gaining" : "losing",
    };
  };

  /** When the car passed `knot`, and the delta there. Null if it is lost, or has not by `nowMs`. */
  const passingOf = (knot, nowMs) => {
    if (!basis) return null;
    const courseS = valueAtKnot(course.timeS, knot);
    const pastS = placeAtTime(nowMs) - courseS;
    if (pastS < 0 || nowMs - basis.positionMs > STALE_MS) return null;
    const tMs = Math.max(nowMs, basis.tMs) - (1000 * pastS) / Math.max(0.3, basis.pace);
    const deltaMs = tMs - basis.startMs - referenceMsAt(courseS);
    return { tMs, deltaMs, startMs: basis.startMs, doubtS: tracker.view.doubtS };
  };

  /**
   * The car's place for timing gates, or null. The course shifts as laps are averaged in, so the
   * place is moved by as much: every lap then ends at the same spot on the ground.
   */
  const timedPlaceAt = (tMs) => {
    if (!isLocked()) return null;
    const { view } = tracker;
    const sinceS = (view.pace * (tMs - view.tMs)) / 1000;
    return { course, courseS: view.courseS + sinceS - pastLineS(0, 0), sideM: view.sideM };
  };

  return {
    add,
    addMotion: () => {},
    beginLap,
    endLap,
    use,
    readingAt,
    passingOf,
    reference: () => reference,
    referenceTrace: () => reference && (trace ??= traceOf(course, reference)),
    trail: () => tracker?.trail(),
    view: () => tracker && tracker.view,
    placeAt: timedPlaceAt,
    distM: () =>
      isLocked()
        ? clamp(risingValueAt(course, course.distM, tracker.view.courseS), 0, course.lengthM)
        : null,
    /** One standard deviation of the moment at which a line is crossed, at this sample. */
    crossingErrorMs: (sample) =>
      isLocked() && !isPrecise(sample)
        ? 1000 * tracker.view.doubtS
        : (1000 * sample.errorM) / Math.max(5, sample.speed),
  };
};
