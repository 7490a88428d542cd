import { clamp, fading, lengthOf, mix, square } from "../numbers.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { locate, placeAfter, placeAt, risingValueAt } from "./course.js";
import { aheadOf, leftOf, observeBearing, observePosition, observeSpeed } from "./measurements.js";
import {
  coastS,
  createFilter,
  DRIFT_X,
  DRIFT_Y,
  DRIVING,
  LAG,
  PACE,
  PLACE,
  predictPlace,
  predictReceiver,
  predictSide,
  SIDE,
  START,
} from "./processModel.js";

// Physical: a driver's pace hardly changes in this time, so faster samples would add only cost.
const STEP_MS = 380;
// Assumed: a wide track and its run-off, the deviations allowed beyond, and how long to bear with it.
export const LOST = { floorM: 22, sigmas: 5, foundShare: 0.7, patienceMs: 300, longestGapS: 8 };
const SEARCH_EVERY_MS = 900;
const SLOWEST_MPS = 2;
const BACKTRACK_S = 5;
// Fitted: how far the distance driven in a step may be from the prediction, and still be a usual lap.
export const USUAL = { share: 0.15, sigmas: 3, seenShare: 1, seenMemoryS: 60 };
// An hour of a phone. A longer lap cannot be the reference, so it need not be smoothed.
const MOST_MARKS = 4000;

/**
 * Follows a car round a course. Error across the track shows against the course's line, and the
 * next corner turns it into error along the track, so the filter learns the receiver's errors.
 * Its trail holds a mark for each step of the lap, and a journal for each unbroken stretch of them.
 */
export const createTracker = (firstCourse) => {
  let course = firstCourse;
  let [filter, last, strayedMs] = [null, null, null];
  let searchedMs = -Infinity;
  let trail = { marks: [], journals: [] };
  const slip = { x: 0, y: 0, hasJumped: false };
  // The drift's recent mean and its variance about that: some receivers wander without scattering.
  const seen = { x: 0, y: 0, variance: 0 };
  const view = {
    isLocked: false,
    sample: null,
    tMs: 0,
    positionMs: -Infinity,
    courseS: null,
    pace: 1,
    form: 1,
    unrest: 0,
    sideM: 0,
    doubtS: 0,
    startS: 0,
    sinceStartDoubtS: 0,
  };

  /** The errors that lie between this sample and the course are those of both. */
  const noiseOf = ({ noise }) => ({
    scatter: noise.scatter + course.noise.scatter,
    swing: noise.swing + course.noise.swing,
    drift: Math.max(noise.drift + course.noise.drift, USUAL.seenShare * seen.variance),
  });

  const reachOf = ({ scatter, swing, drift }, doubt) =>
    LOST.floorM + LOST.sigmas * Math.sqrt(scatter + swing + drift + doubt);

  const lockAt = (sample, courseS, placeVariance) => {
    const { drift, swing } = noiseOf(sample);
    view.form = clamp(sample.speed / placeAt(course, courseS).speed, 0, 1.2);
    const noise = { drift: drift + course.offsetVariance, swing };
    filter = createFilter(courseS, placeVariance, view.form, noise, []);
    trail.journals.push(filter.journal);
    strayedMs = null;
    correct(sample, noiseOf(sample));
    publish(sample);
  };

  const search = (sample, likelyS) => {
    const isMoving = lengthOf(sample.vx, sample.vy) > SLOWEST_MPS && sample.speed > SLOWEST_MPS;
    if (sample.isWild || !isMoving || sample.tMs - searchedMs < SEARCH_EVERY_MS) return;
    searchedMs = sample.tMs;
    const { lapS, lengthM, isOpen } = course;
    const nearS = last
      ? view.courseS + ((sample.odometerM - last.odometerM) * lapS) / lengthM
      : likelyS;
    const reachM = LOST.foundShare * reachOf(noiseOf(sample), course.offsetVariance);
    const courseS = locate(course, sample, reachM, nearS);
    if (courseS === null) return;
    const laps = last
      ? Math.floor((courseS - view.courseS + BACKTRACK_S) / lapS)
      : Math.round((courseS - (likelyS ?? courseS)) / lapS);
    lockAt(sample, isOpen ? courseS : courseS - laps * lapS, 1);
  };

  /** Where this lap or the usual one holds a spin, the distance driven foretells more than the pace. */
  const allowForUnusualStep = (sample, seconds, usualSpeed) => {
    const drivenM = ((last.speed + sample.speed) / 2) * seconds;
    const coastedS = coastS(view.pace, view.form, seconds);
    const slackM = USUAL.share * drivenM + USUAL.sigmas * sample.errorM * seconds;
    if (Math.abs(coastedS * usualSpeed - drivenM) < slackM || 1000 * seconds > OUTAGE_MS) return;
    const surplusS = placeAfter(course, view.courseS, drivenM) - view.courseS - coastedS;
    filter.state[PACE] += surplusS / seconds;
    filter.addNoise(PLACE, PACE, square(surplusS / 2), square(surplusS / seconds), 0);
  };

  /** Moves the filter on to `sample`, and takes in its speed on the way, at the moment it was true. */
  const predict = (sample, noise) => {
    const { state } = filter;
    const seconds = (sample.tMs - last.tMs) / 1000;
    const midway = placeAt(course, view.courseS + (view.pace * seconds) / 2);
    allowForUnusualStep(sample, seconds, midway.speed);
    predictSide(filter, seconds, midway, view);
    predictReceiver(filter, last, sample, noise, slip);
    const { speedLagS } = sample.noise;
    const afterS = speedLagS < 0.1 ? 0 : Math.min(speedLagS, seconds);
    predictPlace(filter, seconds - afterS, midway, view);
    if (sample.dopplerSpeed !== null) {
      const thenS = state[PLACE] - (speedLagS - afterS + state[LAG]) * state[PACE];
      observeSpeed(filter, sample.dopplerSpeed, placeAt(course, thenS), noise);
    }
    if (afterS > 0) predictPlace(filter, afterS, midway, view);
  };

  /** Takes in the position and the heading. False if they are not those of a car on the course. */
  const correct = (sample, noise) => {
    const { state } = filter;
    const point = sample.isWild ? sample : sample.reading;
    let place = placeAt(course, state[PLACE]);
    const reachM = reachOf(noise, place.doubt);
    for (let round = 0; round < 3; round++) {
      const aheadM = aheadOf(state, point, place);
      if (Math.abs(aheadM) < reachM - LOST.floorM) break;
      place = placeAt(course, placeAfter(course, place.courseS, clamp(aheadM, -reachM, reachM)));
    }
    const awayM = lengthOf(aheadOf(state, point, place), leftOf(state, point, place));
    const forwardMps = sample.vx * place.east + sample.vy * place.north;
    if (awayM > reachM || forwardMps < -3 * (SLOWEST_MPS + sample.errorM)) return false;

    if (sample.bearing !== null && forwardMps > 2 * SLOWEST_MPS) {
      const lagS = sample.noise.bearingLagS;
      const then = placeAt(course, place.courseS - (lagS + state[LAG]) * state[PACE]);
      observeBearing(filter, sample, then, lagS, noise);
    }
    if (sample.isWild) return true;
    observePosition(filter, point, place, noise);
    view.positionMs = sample.tMs;
    return true;
  };

  const learnFromStep = (seconds) => {
    const { state } = filter;
    const pace = clamp(state[PACE], 0, 2);
    view.form = mix(view.form, pace, fading(seconds, DRIVING.formMemoryS));
    view.unrest = mix(view.unrest, square(pace - 1), fading(seconds, DRIVING.unrestMemoryS));
    const share = seconds / USUAL.seenMemoryS;
    seen.x = mix(seen.x, state[DRIFT_X], share);
    seen.y = mix(seen.y, state[DRIFT_Y], share);
    const variance = (square(state[DRIFT_X] - seen.x) + square(state[DRIFT_Y] - seen.y)) / 2;
    seen.variance = mix(seen.variance, variance, share);
  };

  const publish = (sample) => {
    const { state, covariance } = filter;
    const row = covariance[PLACE];
    last = view.sample = sample;
    view.isLocked = true;
    view.tMs = sample.tMs;
    view.courseS = state[PLACE];
    view.pace = state[PACE];
    view.sideM = state[SIDE];
    view.startS = state[START];
    view.doubtS = Math.sqrt(row[PLACE]);
    view.sinceStartDoubtS = Math.sqrt(
      Math.abs(row[PLACE] - 2 * row[START] + covariance[START][START]),
    );
    if (trail.marks.length === MOST_MARKS) clearTrail();
    const { tMs, courseS, pace } = view;
    const mark = { tMs, courseS, pace, placeRow: row.slice(), paceRow: covariance[PACE].slice() };
    trail.marks.push(mark);
    filter.journal.push(mark);
  };

  const clearTrail = () => {
    trail = { marks: [], journals: view.isLocked ? [(filter.journal = [])] : [] };
  };

  const step = (sample) => {
    const noise = noiseOf(sample);
    predict(sample, noise);
    // One stray fix may be the receiver's fault. More of them are the car's doing.
    strayedMs = correct(sample, noise) ? null : (strayedMs ?? sample.tMs);
    view.isLocked = strayedMs === null || sample.tMs - strayedMs < LOST.patienceMs;
    if (!view.isLocked) return;
    learnFromStep((sample.tMs - last.tMs) / 1000);
    publish(sample);
  };

  /** True if it took a step. `likelyS` is where a car that has yet to be found is thought to be. */
  const follow = (sample, likelyS) => {
    slip.x += sample.slipX;
    slip.y += sample.slipY;
    slip.hasJumped ||= sample.hasJumped;
    const sinceMs = sample.tMs - view.tMs;
    if (view.isLocked && sinceMs < STEP_MS) return false;
    view.isLocked &&= sinceMs < 1000 * LOST.longestGapS;
    if (view.isLocked) step(sample);
    if (!view.isLocked) search(sample, likelyS);
    slip.x = slip.y = 0;
    slip.hasJumped = false;
    return true;
  };

  /** Counts the place from the start line again, which the car passed about `sinceS` ago. */
  const beginLap = (sinceS) => {
    clearTrail();
    if (!view.isLocked) {
      last = null;
      return;
    }
    filter.state[PLACE] -= course.lapS * Math.round((view.courseS - sinceS) / course.lapS);
    filter.transition(START, 0, PLACE, 1);
    publish(last);
  };

  /** Carries on along a refined course with the same knots. */
  const adopt = (refined) => {
    const old = course;
    course = refined;
    if (!filter || old === refined) return;
    const moved = (courseS) => risingValueAt(old, refined.timeS, courseS);
    const paceRatioAt = (courseS) =>
      placeAt(old, courseS).speed / placeAt(refined, moved(courseS)).speed;
    const [before, after] = [placeAt(old, view.courseS), placeAt(refined, moved(view.courseS))];
    for (const mark of [...trail.marks, view]) {
      [mark.courseS, mark.pace] = [moved(mark.courseS), mark.pace * paceRatioAt(mark.courseS)];
    }
    const { state } = filter;
    [state[PLACE], state[PACE]] = [view.courseS, view.pace];
    state[START] = view.startS = moved(view.startS);
    state[DRIFT_X] -= after.x - before.x;
    state[DRIFT_Y] -= after.y - before.y;
    view.form *= refined.lapS / old.lapS;
  };

  return { follow, beginLap, adopt, view, trail: () => ({ course, ...trail }) };
};
