import { clamp, lengthOf, square } from "../numbers.js";
import { locate, metresBetween, placeAfter, placeAt, risingValueAt } from "./course.js";
import { createEstimate, movedOnto, reachOf } from "./estimate.js";
import { createOffsetWatch } from "./offsetWatch.js";
import { createFilter, crossSeam, EARLIER_PLACE, PACE, PLACE, SIDE } from "./processModel.js";

// Physical: a driver's pace hardly changes in this time, so faster samples would add only cost.
const STEP_MS = 380;
// Assumed: how long stray fixes and an outage are borne with, and how a lost car is looked for.
const LOST = { patienceMs: 300, longestGapMs: 8000 };
const SEARCH = { everyMs: 900, slowestMps: 2, backtrackS: 5 };
// Assumed: only a car near its usual pace keeps to the line, and one that has lost it all is parked.
const MEAN_PACE = { lapping: 0.7, parked: 0.1 };
// Assumed: a lap that begins further than this from the course's start is timed from its own.
const NEAR_LINE_S = 3;
// Half an hour of the fastest steps. A longer lap cannot be the reference, so needs no trail.
const MOST_MARKS = 4500;

/**
 * Follows a car round a course. Error across the track shows against the course's line, and the
 * next corner turns it into error along the track, so the filter learns the receiver's errors.
 * Its trail holds a mark for each step of the lap, and a journal for each unbroken run of them.
 */
export const createTracker = (firstCourse) => {
  let course = firstCourse;
  // The estimate is null while the car is lost. The last sample and place are those it last had.
  let [estimate, last, lastS, strayedMs] = [null, null, 0, null];
  let searchedMs = -Infinity;
  let trail = { marks: [], journals: [] };
  // Where the lap began. Until its end draws near, that is the filter's earlier place.
  let [start, earlierMs] = [{ tMs: null, courseS: 0, pace: 1 }, NaN];
  const slip = { x: 0, y: 0, sudden: 0, hasJumped: false };
  const offsets = createOffsetWatch();

  const leaveMark = (tMs, place) => {
    const { state, covariance, journal } = estimate.filter;
    const [placeRow, paceRow] = [covariance[place].slice(), covariance[PACE].slice()];
    const mark = { tMs, courseS: state[place], pace: state[PACE], placeRow, paceRow };
    trail.marks.push(mark);
    journal.push(mark);
  };

  const clearTrail = () => {
    trail = { marks: [], journals: estimate ? [(estimate.filter.journal = [])] : [] };
  };

  const settle = (sample) => {
    const { state } = estimate.filter;
    last = sample;
    lastS = state[PLACE];
    if (earlierMs === start.tMs) start.courseS = state[EARLIER_PLACE];
    if (trail.marks.length >= MOST_MARKS) clearTrail();
    leaveMark(sample.tMs, PLACE);
  };

  const search = (sample, likelyS) => {
    const isMoving = Math.min(lengthOf(sample.vx, sample.vy), sample.speed) > SEARCH.slowestMps;
    if (sample.isWild || !isMoving || sample.tMs - searchedMs < SEARCH.everyMs) return;
    searchedMs = sample.tMs;
    const { lapS, lengthM, isOpen } = course;
    const noise = offsets.noiseBetween(sample, course);
    const nearS = last ? lastS + ((sample.odometerM - last.odometerM) * lapS) / lengthM : likelyS;
    const foundS = locate(course, sample, reachOf(noise, 0) / 2, nearS);
    if (foundS === null) return;
    const laps = last
      ? Math.floor((foundS - lastS + SEARCH.backtrackS) / lapS)
      : Math.round((foundS - (likelyS ?? foundS)) / lapS);
    const meanPace = clamp(sample.speed / placeAt(course, foundS).speed, 0, 1.2);
    const filter = createFilter(isOpen ? foundS : foundS - laps * lapS, meanPace, noise);
    estimate = createEstimate(course, filter, sample.tMs, { meanPace, unrest: 0 });
    trail.journals.push(filter.journal);
    [strayedMs, earlierMs] = [null, NaN];
    estimate.correct(sample, noise);
    settle(sample);
  };

  const step = (sample) => {
    const seconds = (sample.tMs - last.tMs) / 1000;
    if (earlierMs !== start.tMs || lastS + seconds > course.lapS - NEAR_LINE_S) {
      estimate.filter.transition(EARLIER_PLACE, 0, PLACE, 1);
      earlierMs = last.tMs;
    }
    const noise = offsets.noiseBetween(sample, course);
    slip.sudden = Math.max(0, square(slip.x) + square(slip.y) - sample.noise.suddenSlip);
    estimate.predict(last, sample, noise, slip);
    const place = estimate.correct(sample, noise);
    const { meanPace } = estimate.driver;
    if (place && Math.min(meanPace, estimate.filter.state[PACE]) > MEAN_PACE.lapping)
      offsets.add(sample, place, seconds);
    // One stray fix may be the receiver's fault. More of them are the car's doing.
    strayedMs = place ? null : (strayedMs ?? sample.tMs);
    const isOnCourse = place || sample.tMs - strayedMs < LOST.patienceMs;
    if (isOnCourse && meanPace > MEAN_PACE.parked) settle(sample);
    else estimate = null;
  };

  /** True if it took a step. `likelyS` is where a car that has yet to be found is thought to be. */
  const follow = (sample, likelyS) => {
    slip.x += sample.slipX;
    slip.y += sample.slipY;
    slip.hasJumped ||= sample.hasJumped;
    // The last prediction of a lap should be its time, so near the line every sample counts.
    const isAtLine = Math.abs(course.lapS - lastS) < 1;
    if (estimate && sample.tMs - last.tMs < STEP_MS && !isAtLine) return false;
    if (estimate && sample.tMs - last.tMs < LOST.longestGapMs) step(sample);
    else estimate = null;
    if (!estimate) search(sample, likelyS);
    slip.x = slip.y = 0;
    slip.hasJumped = false;
    return true;
  };

  /** Makes the earlier place that at `startMs`, which lies `share` of the way through the last step. */
  const markStart = (startMs, share) => {
    const { filter } = estimate;
    const fromS = filter.state[EARLIER_PLACE];
    // The seam's doubt is given to both places, so the earlier one is held relative to the car's.
    filter.transition(EARLIER_PLACE, 1 - share, PLACE, share - 1);
    crossSeam(filter, placeAt(course, 0), course.noise);
    filter.transition(EARLIER_PLACE, 1, PLACE, 1);
    // A first lap may start slower than it ends, so only distance runs evenly over the line.
    const stepM = metresBetween(course, fromS, filter.state[PLACE]);
    filter.state[EARLIER_PLACE] = placeAfter(course, fromS, share * stepM);
    start.tMs = earlierMs = startMs;
    start.pace = Math.max(MEAN_PACE.lapping / 2, filter.state[PACE]);
    leaveMark(startMs, EARLIER_PLACE);
  };

  /** Counts the place from the start line again. `isOnTime` if the line was seen to be crossed. */
  const beginLap = (startMs, isOnTime) => {
    start = { tMs: null, courseS: 0, pace: 1 };
    clearTrail();
    if (!estimate) {
      last = null;
      return;
    }
    const { filter } = estimate;
    estimate.dropLaps(Math.round((lastS - (last.tMs - startMs) / 1000) / course.lapS));
    const share = (startMs - earlierMs) / (last.tMs - earlierMs);
    if (isOnTime && Math.abs(filter.state[PLACE]) < NEAR_LINE_S && Math.abs(share - 0.5) < 2) {
      markStart(startMs, share);
    }
    settle(last);
  };

  /** Carries on along a refined course with the same knots. */
  const adopt = (refined) => {
    if (refined === course) return;
    estimate?.adopt(refined);
    for (const mark of [...trail.marks, start])
      Object.assign(mark, movedOnto(refined, course, mark));

    lastS = risingValueAt(course, refined.timeS, lastS);
    course = refined;
  };

  /** What the tracker's own estimate says, or a fork of it. Null while the car is lost. */
  const viewOf = (one = estimate) => {
    if (!one) return null;
    const { state, covariance } = one.filter;
    const isStartLive = earlierMs === start.tMs;
    return {
      tMs: one.tMs,
      sample: last,
      foundMs: searchedMs,
      courseS: state[PLACE],
      pace: state[PACE],
      meanPace: one.driver.meanPace,
      sideM: state[SIDE],
      doubtS: Math.sqrt(covariance[PLACE][PLACE]),
      // How long the car had been on the course when the lap began.
      startS: (isStartLive ? state[EARLIER_PLACE] : start.courseS) / start.pace,
    };
  };

  return {
    follow,
    beginLap,
    adopt,
    viewOf,
    isLocked: () => estimate !== null,
    fork: () => estimate.fork(),
    trail: () => ({ course, ...trail }),
  };
};
