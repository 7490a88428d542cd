import { clamp, fading, mix } from "../numbers.js";
import { isPrecise } from "../signal/receiverWatch.js";
import { placeAt, risingValueAt, secondsPastGate, valueAtKnot } from "./course.js";
import { coastS } from "./processModel.js";

// Assumed, all five: they shape the display, and not the estimate.
const STALE_MS = 5500;
const EASE_MS = 150;
const DOUBT_MEMORY_S = 3;
const HOME = { fromS: 1.2, overS: 1, watchS: 4, missedS: 5 };
const TREND = { memoryS: 0.7, steadyShare: 0.012 };
// Fitted: the reference's place and the lap's start are in doubt as well as the car's place.
const DELTA_DOUBT = 1.8;
// Assumed: a gate that a car crawls past is dated as if at this pace.
const SLOWEST_PACE = 0.3;

/** Whether the delta may still be carried on from `sample` at `tMs`. */
export const isFresh = (sample, tMs) => tMs - sample.tMs <= STALE_MS;

/** Turns the tracker's latest view into what the driver sees and hears until the next one. */
export const createReadout = (gate) => {
  // `{view, course, reference, startMs}`, or null while there is no delta.
  let basis = null;
  // When the lap passed the start of the course, by the tracker.
  let zeroMs = 0;
  let [stepMs, homeMs, lossRate, doubtS] = [0, 0, 0, 0];

  const referenceMsAt = (courseS) =>
    1000 * risingValueAt(basis.course, basis.reference.timeS, courseS);

  /** The place at `tMs`, carried on from the view. Null if there is none, or it is too old. */
  const placeAtTime = (tMs) => {
    if (!basis || !isFresh(basis.view.sample, tMs)) return null;
    const { view } = basis;
    return view.courseS + coastS(view.pace, view.meanPace, Math.max(0, tMs - view.tMs) / 1000);
  };

  const easedDeltaAt = (tMs, courseS) => {
    const sinceMs = Math.max(0, tMs - basis.view.tMs);
    const easing = Math.max(0, 1 - sinceMs / (EASE_MS + Math.abs(stepMs)));
    return basis.view.tMs + sinceMs - zeroMs - referenceMsAt(courseS) + easing * stepMs;
  };

  /**
   * What the tracked delta at the end of the course lacks of the difference in lap times. It is
   * blended in over the last second, so that the last prediction is the lap time.
   */
  const homeMsOf = ({ view: { sample, courseS }, course, reference, startMs }) => {
    if (course.lapS - courseS > HOME.watchS) return 0;
    const here = placeAt(course, courseS);
    const overrunS = isPrecise(sample)
      ? secondsPastGate(course, gate, sample.x - here.x, sample.y - here.y)
      : secondsPastGate(course, gate, 0, 0) - course.movedS;
    return zeroMs - startMs + referenceMsAt(course.lapS - overrunS) - reference.timeMs;
  };

  const followTrend = ({ courseS, pace }, seconds) => {
    const rate = 1 - (pace * (referenceMsAt(courseS + 0.5) - referenceMsAt(courseS - 0.5))) / 1000;
    lossRate = mix(lossRate, rate, fading(seconds, TREND.memoryS));
  };

  /** Takes the next basis. If it `isEased`, the display glides to it from what was shown. */
  const show = (next, isEased) => {
    const shownS = next && isEased ? placeAtTime(next.view.tMs) : null;
    const shownMs = shownS === null ? null : easedDeltaAt(next.view.tMs, shownS);
    const seconds = basis && next ? Math.max(0, next.view.tMs - basis.view.tMs) / 1000 : Infinity;
    basis = next && next.view.courseS < next.course.lapS + HOME.missedS ? next : null;
    if (!basis) return;
    const { view, startMs } = basis;
    zeroMs = startMs - 1000 * view.startS;
    homeMs = homeMsOf(basis);
    doubtS = mix(doubtS, view.doubtS, fading(seconds, DOUBT_MEMORY_S));
    stepMs = 0;
    if (shownMs === null) return;
    stepMs = shownMs - easedDeltaAt(view.tMs, view.courseS);
    followTrend(view, seconds);
  };

  /** The delta's part of a frame, or null while there is none. */
  const readingAt = (tMs) => {
    const courseS = placeAtTime(tMs);
    if (courseS === null) return null;
    const { course, reference } = basis;
    const homeShare = clamp((courseS - course.lapS + HOME.fromS) / HOME.overS, 0, 1);
    const deltaMs = Math.round(easedDeltaAt(tMs, courseS) + homeShare * homeMs) + 0;
    const isSteady = Math.abs(lossRate) < TREND.steadyShare;
    return {
      deltaMs,
      deltaErrorMs: Math.round(1000 * DELTA_DOUBT * doubtS),
      predictedMs: reference.timeMs + deltaMs,
      refElapsedMs: clamp(Math.round(referenceMsAt(courseS)), 0, reference.timeMs),
      trend: isSteady ? "steady" : lossRate < 0 ? "gaining" : "losing",
    };
  };

  /** When the car passed `knot`, and the delta there. Null if it is lost, or has not by `nowMs`. */
  const passingOf = (knot, nowMs) => {
    const nowS = placeAtTime(nowMs);
    if (nowS === null) return null;
    const { view, course } = basis;
    const courseS = valueAtKnot(course.timeS, knot);
    if (nowS < courseS) return null;
    const agoMs = (1000 * (nowS - courseS)) / Math.max(SLOWEST_PACE, view.pace);
    const tMs = Math.max(nowMs, view.tMs) - agoMs;
    return { tMs, deltaMs: tMs - zeroMs - referenceMsAt(courseS), zeroMs, doubtS: view.doubtS };
  };

  return { show, readingAt, passingOf };
};
