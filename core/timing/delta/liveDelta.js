import { createTicker, TICK_MS } from "../motion/ticks.js";
import { clamp } from "../numbers.js";
import { isPrecise } from "../signal/receiverWatch.js";
import { risingValueAt } from "./course.js";
import { createReadout, isFresh } from "./readout.js";
import { traceOf } from "./referenceTrace.js";
import { createTracker } from "./tracker.js";

// Assumed: a new tracker is given this many samples at most, which bounds the cost of one fix.
const CATCH_UP_SAMPLES = 40;
// Physical: a phone may hold its fixes back for a minute, while its motion rows keep coming.
const MOST_WAITING_TICKS = 90_000 / TICK_MS;
// Physical: between a dedicated receiver's samples, closer than this, the motion sensors have nothing to add.
const SPARSE_MS = 500;
// Fitted: the filter takes a phone's errors as smooth and even, so it doubts a little too little.
const CROSSING_DOUBT = 1.1;
const SLOWEST_CROSSING_MPS = 5;
// Assumed: a car that has just been found is still joining the track, and its fixes time it better.
const SETTLING_MS = 15_000;

/**
 * The running delta: the car's place on the course, held against the reference's time there.
 * `gate` is the line that ends a lap.
 *
 * The tracker moves only at fixes, each of which brings the motion ticks up to its own time. So laps
 * do not depend on how late a fix arrives. Later ticks move a fork of it, for the display alone.
 */
export const createLiveDelta = (gate) => {
  const [readout, tickOf] = [createReadout(gate), createTicker()];
  let [course, reference, trace, tracker, lap] = [null, null, null, null, null];
  // The ticks since the last sample, and the fork that has taken them.
  const waiting = [];
  let ahead = null;
  let isSparse = true;

  const lookAhead = (ticks) => {
    if (ticks.length === 0 || !course?.motion || !tracker?.isLocked()) return;
    const { sample } = tracker.viewOf();
    ahead ??= tracker.fork();
    for (const tick of ticks) if (isFresh(sample, tick.tMs)) ahead.takeTick(tick);
  };

  const show = (isEased) => {
    const view = lap && reference && tracker?.viewOf(ahead ?? undefined);
    readout.show(view ? { view, course, reference, startMs: lap.startMs } : null, isEased);
  };

  const showAfresh = (isEased) => {
    ahead = null;
    lookAhead(waiting);
    show(isEased);
  };

  const follow = (sample) => tracker.follow(sample, lap && (sample.tMs - lap.startMs) / 1000);

  const add = (sample) => {
    isSparse = sample.gapMs >= SPARSE_MS || !isPrecise(sample);
    if (waiting.length > 0) {
      sample.ticks = waiting.splice(0, waiting.findLastIndex(({ tMs }) => tMs <= sample.tMs) + 1);
    }
    if (tracker && follow(sample)) showAfresh(true);
  };

  const addMotion = (row) => {
    const tick = isSparse ? tickOf(row) : null;
    if (!tick?.turn) return;
    if (waiting.push(tick) > MOST_WAITING_TICKS) waiting.shift();
    lookAhead([tick]);
    if (ahead) show(true);
  };

  /** Starts a tracker, and has it catch up with the car over `samples`, those of the lap so far. */
  const restart = (samples) => {
    tracker = course && (lap || !course.isOpen) ? createTracker(course) : null;
    if (!tracker || !lap) return;
    for (const sample of samples.slice(-CATCH_UP_SAMPLES)) {
      follow(sample);
      if (sample === samples[1] && !course.isOpen) tracker.beginLap(lap.startMs, lap.isOnTime);
    }
  };

  /** `samples` are the lap's own: the one before the line, and those since, all of them added. */
  const beginLap = (startMs, samples, isOnTime) => {
    lap = { startMs, isOnTime };
    if (tracker && !course.isOpen) tracker.beginLap(startMs, isOnTime);
    else restart(samples);
    showAfresh(false);
  };

  /** No lap is in hand any more, as after the finish of a run. */
  const endLap = () => {
    lap = null;
    if (course?.isOpen) tracker = null;
    showAfresh(false);
  };

  const use = (change, samples) => {
    const isSameLap = change.reference?.timeMs === reference?.timeMs;
    if (change.reference !== reference) trace = null;
    ({ course, reference } = change);
    if (change.isNewCourse) restart(samples);
    else tracker?.adopt(course);
    showAfresh(isSameLap);
  };

  /**
   * The car's place for timing gates, or null. The course moves as laps are averaged in, so the
   * place is moved back by as much: a lap then ends where it began.
   */
  const timedPlaceAt = (tMs) => {
    const view = tracker?.viewOf();
    if (!view || view.tMs - view.foundMs < SETTLING_MS) return null;
    const courseS = view.courseS + (view.pace * (tMs - view.tMs)) / 1000;
    return { course, courseS: courseS - course.movedS, sideM: view.sideM };
  };

  /** One standard deviation of the moment at which a line is crossed, at this sample. */
  const crossingErrorMs = (sample) =>
    tracker?.isLocked() && !isPrecise(sample)
      ? 1000 * CROSSING_DOUBT * tracker.viewOf().doubtS
      : (1000 * sample.errorM) / Math.max(SLOWEST_CROSSING_MPS, sample.speed);

  const distM = () => {
    const view = tracker?.viewOf(ahead ?? undefined);
    return view
      ? clamp(risingValueAt(course, course.distM, view.courseS), 0, course.lengthM)
      : null;
  };

  return {
    add,
    addMotion,
    beginLap,
    endLap,
    use,
    timedPlaceAt,
    crossingErrorMs,
    distM,
    readingAt: readout.readingAt,
    passingOf: readout.passingOf,
    reference: () => reference,
    referenceTrace: () => reference && (trace ??= traceOf(course, reference)),
    trail: () => tracker?.trail(),
  };
};
