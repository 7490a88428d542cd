import { pastGateM } from "../laps/gate.js";
import { clamp, mix } from "../numbers.js";
import { isPrecise } from "../signal/receiverWatch.js";
import { knotAt, placeAt, risingValueAt, valueAtKnot } from "./course.js";
import { coastS, createTracker } from "./tracker.js";

// The display is redrawn ten times a second, so faster fixes are only cleaned, not tracked.
const TRACKED_INTERVAL_MS = 90;
const STALE_MS = 5500;
const EASE_MS = 150;
const HOME = { watchS: 3, fromMs: 1200, overMs: 1000 };
const TREND = { memoryMs: 700, steadyShare: 0.012 };
const NEAR_END = { seconds: 3, metres: 60 };
const MISSED_LINE_S = 3;

/** The running delta: the car's place on the course, held against the reference's time there. */
export const createLiveDelta = (gate) => {
  let [course, reference, tracker] = [null, null, null];
  let [trackedMs, trackedSpeed, acceleration] = [-Infinity, 0, 0];
  let lap = null;
  // All that the display needs until the next fix.
  let basis = null;
  let lossRate = 0;
  // The lap so far as `{sample, knot, pace}`: its first draft as a reference, should it be the best.
  let trail = [];

  const metresAt = (courseS) => risingValueAt(course, course.distM, courseS);
  const referenceMsAt = (courseS) => 1000 * risingValueAt(course, reference.timeS, courseS);

  const trackedDeltaAt = (tMs) => {
    const sinceMs = Math.max(0, tMs - basis.tMs);
    const nowS = basis.courseS + coastS(basis.pace, basis.form, sinceMs / 1000);
    return basis.tMs + sinceMs - basis.startMs - referenceMsAt(nowS);
  };

  const easedDeltaAt = (tMs) => {
    if (!basis || tMs - basis.soundMs > STALE_MS) return null;
    const easing = clamp(1 - (tMs - basis.tMs) / (EASE_MS + Math.abs(basis.stepMs)), 0, 1);
    return trackedDeltaAt(tMs) + easing * basis.stepMs;
  };

  // The lap is timed where the cleaned fixes cross the line. Over the last second the delta
  // hands over to that crossing, so that the last prediction is the lap time.
  const deltaAt = (tMs) => {
    const easedMs = easedDeltaAt(tMs);
    if (easedMs === null || basis.finishMs === null) return easedMs;
    const share = clamp((tMs - basis.finishMs + HOME.fromMs) / HOME.overMs, 0, 1);
    return mix(easedMs, basis.finishMs - lap.startMs - reference.timeMs, share);
  };

  /** When the cleaned fixes will reach the line, if that is about to happen. */
  const foreseeFinish = (sample) => {
    const { courseS, pace } = tracker.view;
    if (course.lapS - courseS > HOME.watchS * pace) return null;
    const { east, north } = placeAt(course, (courseS + course.lapS) / 2);
    const here = isPrecise(sample) ? sample : placeAt(course, courseS);
    const aheadM = -pastGateM(gate, here) / (east * gate.normalX + north * gate.normalY);
    const finalSpeed = Math.sqrt(sample.speed ** 2 + 2 * acceleration * aheadM);
    const seconds = (2 * aheadM) / (sample.speed + finalSpeed);
    return seconds > 0 && seconds < HOME.watchS ? sample.tMs + 1000 * seconds : null;
  };

  /** The display glides from `shownMs`, if there was one, to what the tracker now says. */
  const rebase = (sample, shownMs) => {
    const { isLocked, hasStart, tMs, soundMs, courseS, pace, form, startS } = tracker.view;
    if (!isLocked || !lap || !reference) {
      basis = null;
      return;
    }
    const startMs =
      hasStart && lap.mark
        ? lap.mark.tMs - (1000 * metresAt(startS)) / lap.mark.speed
        : lap.startMs;
    basis = {
      tMs,
      soundMs,
      courseS,
      pace,
      form,
      startMs,
      finishMs: foreseeFinish(sample),
      stepMs: 0,
    };
    if (shownMs !== null) basis.stepMs = shownMs - trackedDeltaAt(tMs);
  };

  const leaveTrail = (sample) => {
    const { isLocked, courseS, pace } = tracker.view;
    const previous = trail[trail.length - 1];
    if (!isLocked || !lap || courseS <= 0 || courseS >= course.lapS) return;
    const knot = knotAt(course, courseS);
    if (previous && knot < previous.knot + 1) return;
    trail.push({ sample: { tMs: sample.tMs }, knot, pace });
  };

  /** Takes the next sample; `isNeeded` when it must not be passed over. True if it was tracked. */
  const add = (sample, isNeeded) => {
    if (
      !tracker ||
      (sample.tMs - trackedMs < TRACKED_INTERVAL_MS && !isNeeded && !sample.hasJumped)
    )
      return false;
    const [shownMs, before] = [easedDeltaAt(sample.tMs), basis];
    const share = 1 - Math.exp((trackedMs - sample.tMs) / TREND.memoryMs);
    acceleration = mix(
      acceleration,
      (1000 * (sample.speed - trackedSpeed)) / (sample.tMs - trackedMs),
      share,
    );
    tracker.follow(sample, lap && (sample.tMs - lap.startMs) / 1000);
    rebase(sample, shownMs);
    leaveTrail(sample);
    if (basis && before) {
      const rate =
        1 -
        (basis.pace * (referenceMsAt(basis.courseS + 0.5) - referenceMsAt(basis.courseS - 0.5))) /
          1000;
      lossRate = mix(lossRate, rate, share);
    }
    [trackedMs, trackedSpeed] = [sample.tMs, sample.speed];
    return true;
  };

  /** `samples` are the lap's own: the one before the line, and those since, all of them added. */
  const beginLap = (startMs, samples, isOnTime) => {
    const [before, first] = samples;
    lap = { startMs, mark: null };
    trail = [];
    if (!tracker) return;
    tracker.beginLap(isOnTime && tracker.view.tMs === first?.tMs);
    if (tracker.view.hasStart) {
      const halfway = (first.tMs - startMs) / (first.tMs - before.tMs) / 2;
      lap.mark = { tMs: first.tMs, speed: Math.max(2, mix(first.speed, before.speed, halfway)) };
    }
    rebase(samples.at(-1), null);
  };

  /** `samples` are those of the lap so far, for a tracker that has to catch up with the car. */
  const use = ({ course: next, reference: nextReference, isNewCourse }, samples) => {
    const latest = samples.at(-1);
    const shownMs = nextReference?.lap === reference?.lap && basis ? easedDeltaAt(basis.tMs) : null;
    [course, reference] = [next, nextReference];
    if (isNewCourse) {
      [tracker, basis, trail] = [course && createTracker(course), null, []];
      const recent = lap && tracker ? samples.slice(-20) : [];
      for (const sample of recent) {
        tracker.follow(sample, (sample.tMs - lap.startMs) / 1000);
        if (sample === samples[1]) beginLap(lap.startMs, samples, true);
      }
    } else {
      tracker.adopt(course);
    }
    if (tracker && latest) rebase(latest, shownMs);
  };

  const isLocked = () => tracker !== null && tracker.view.isLocked;

  return {
    add,
    beginLap,
    use,
    deltaAt,
    /** The delta as it stood at a knot that the car has just passed. */
    deltaAtKnot: (knot) => {
      if (!basis) return null;
      const courseS = valueAtKnot(course.timeS, knot);
      const passedMs = basis.tMs - (1000 * (basis.courseS - courseS)) / Math.max(0.3, basis.pace);
      return passedMs - basis.startMs - referenceMsAt(courseS);
    },
    place: () => {
      if (!isLocked() || tracker.view.isStraying) return null;
      return { course, courseS: tracker.view.courseS, sideM: tracker.view.sideM };
    },
    trail: () => ({ marks: trail, count: course?.count }),
    courseLapCount: () => course?.lapCount ?? 0,
    usualLapMs: () => 1000 * course.lapS,
    reference: () => reference,
    view: () => tracker && tracker.view,
    trend: () =>
      Math.abs(lossRate) < TREND.steadyShare ? "steady" : lossRate < 0 ? "gaining" : "losing",
    distM: () => (isLocked() ? clamp(metresAt(tracker.view.courseS), 0, course.lengthM) : null),
    /** Seconds of the course since the car passed `knot`, or null if the car is lost. */
    secondsPast: (knot) =>
      isLocked() ? tracker.view.courseS - valueAtKnot(course.timeS, knot) : null,
    isNearEnd: () => {
      if (!isLocked()) return null;
      const { courseS, usualSpeed } = tracker.view;
      return courseS > course.lapS - Math.max(NEAR_END.seconds, NEAR_END.metres / usualSpeed);
    },
    /** How long ago the line was passed, if the car is well into a lap that has not been begun. */
    overrunS: () => {
      const pastS = isLocked() ? tracker.view.courseS - course.lapS : 0;
      return pastS > MISSED_LINE_S ? pastS : null;
    },
  };
};
