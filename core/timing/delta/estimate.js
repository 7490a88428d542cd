import { createFusion } from "../motion/fusion.js";
import { clamp, fading, lengthOf, mix, square } from "../numbers.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { metresBetween, placeAfter, placeAt, risingValueAt } from "./course.js";
import { aheadOf, leftOf, observeBearing, observePosition, observeSpeed } from "./measurements.js";
import {
  coastS,
  DRIFT_X,
  DRIFT_Y,
  DRIVING,
  EARLIER_PLACE,
  LAG,
  PACE,
  PLACE,
  predictCar,
  predictReceiver,
} from "./processModel.js";

// Assumed: a wide track with its run-off, and the deviations of the receiver allowed beyond it.
const REACH = { trackM: 22, sigmas: 5 };
// Physical: a receiver's heading means nothing below this speed.
const SLOWEST_MPS = 4;
// Assumed: how far the distance driven in a step may be from the prediction, and still be usual.
const USUAL_STEP = { share: 0.15, sigmas: 3 };
// Physical: pace changes too little over a shorter lag to be worth a prediction of its own.
const LEAST_LAG_S = 0.1;
const NO_TICKS = [];

/** How far from the course a fix may lie, with this `noise`, and the car still be on the track. */
export const reachOf = ({ scatter, swing, drift }, doubt) =>
  REACH.trackM + REACH.sigmas * Math.sqrt(scatter + swing + drift + doubt);

/** `{courseS, pace}` on one course, as it is on a refined course with the same knots. */
export const movedOnto = (refined, course, { courseS, pace }) => {
  const movedS = risingValueAt(course, refined.timeS, courseS);
  const speed = pace * placeAt(course, courseS).speed;
  return { courseS: movedS, pace: speed / placeAt(refined, movedS).speed };
};

/**
 * One unbroken run of the `filter` along a course, from the moment `tMs`. `driver` is `{meanPace,
 * unrest}`, as `predictCar` takes it.
 */
export const createEstimate = (firstCourse, filter, tMs, driver, fusion = createFusion(filter)) => {
  let course = firstCourse;
  const { state } = filter;

  const coastTo = (toMs) => {
    const seconds = (toMs - estimate.tMs) / 1000;
    if (seconds <= 0) return;
    predictCar(
      filter,
      seconds,
      placeAt(course, state[PLACE] + (state[PACE] * seconds) / 2),
      driver,
    );
    estimate.tMs = toMs;
  };

  const takeTick = (tick) => {
    if (tick.tMs <= estimate.tMs) return;
    coastTo(tick.tMs);
    fusion.observe(course, tick);
  };

  const advanceTo = (toMs, ticks) => {
    for (let i = 0; i < ticks.length && ticks[i].tMs <= toMs; i++) takeTick(ticks[i]);
    coastTo(toMs);
  };

  /** Where this lap or the usual one holds a spin, the distance driven foretells more than the pace. */
  const allowForUnusualStep = (last, sample, seconds) => {
    const drivenM = ((last.speed + sample.speed) / 2) * seconds;
    const coastedS = state[PLACE] + coastS(state[PACE], driver.meanPace, seconds);
    const coastedM = metresBetween(course, state[PLACE], coastedS);
    const slackM = USUAL_STEP.share * drivenM + USUAL_STEP.sigmas * sample.errorM * seconds;
    if (Math.abs(coastedM - drivenM) < slackM) return;
    const surplusS = placeAfter(course, state[PLACE], drivenM) - coastedS;
    state[PACE] += surplusS / seconds;
    filter.addNoise(PLACE, PACE, square(surplusS / 2), square(surplusS / seconds), 0);
  };

  /** Moves on from the `last` sample to this one, and takes in its speed at the moment it was true. */
  const predict = (last, sample, noise, slip) => {
    const seconds = (sample.tMs - last.tMs) / 1000;
    const pace = clamp(state[PACE], 0, 2);
    driver.meanPace = mix(driver.meanPace, pace, fading(seconds, DRIVING.meanPaceMemoryS));
    driver.unrest = mix(driver.unrest, square(pace - 1), fading(seconds, DRIVING.unrestMemoryS));
    if (1000 * seconds <= OUTAGE_MS) allowForUnusualStep(last, sample, seconds);
    predictReceiver(filter, last, sample, noise, slip);

    const ticks = (course.motion && sample.ticks) || NO_TICKS;
    if (sample.dopplerSpeed !== null) {
      const { speedLagS } = sample.noise;
      const afterS = speedLagS < LEAST_LAG_S ? 0 : Math.min(speedLagS, seconds);
      advanceTo(sample.tMs - 1000 * afterS, ticks);
      const thenS = state[PLACE] - (speedLagS - afterS + state[LAG]) * state[PACE];
      observeSpeed(filter, sample.dopplerSpeed, placeAt(course, thenS), noise, slip.sudden);
    }
    advanceTo(sample.tMs, ticks);
  };

  /** Takes in a sample's position and heading. Returns its place, or null if it is off the course. */
  const correct = (sample, noise) => {
    const point = sample.isWild ? sample : sample.reading;
    let place = placeAt(course, state[PLACE]);
    const reachM = reachOf(noise, place.doubt);
    // The course is only straight nearby, so a place that is clearly wrong is moved first.
    for (let round = 0; round < 3; round++) {
      const aheadM = aheadOf(state, point, place);
      if (Math.abs(aheadM) < reachM - REACH.trackM) break;
      place = placeAt(course, placeAfter(course, place.courseS, clamp(aheadM, -reachM, reachM)));
    }
    const awayM = lengthOf(aheadOf(state, point, place), leftOf(state, point, place));
    const forwardMps = sample.vx * place.east + sample.vy * place.north;
    // However poor the receiver, a car that heads back along the course is on another stretch.
    const slackMps = SLOWEST_MPS + Math.min(REACH.sigmas * sample.errorM, sample.speed / 3);
    if (awayM > reachM || forwardMps < -slackMps) return null;

    if (sample.bearing !== null && forwardMps > SLOWEST_MPS) {
      const lagS = sample.noise.bearingLagS;
      const then = placeAt(course, place.courseS - (lagS + state[LAG]) * state[PACE]);
      observeBearing(filter, sample, then, lagS, noise);
    }
    if (!sample.isWild) observePosition(filter, point, place, noise);
    return place;
  };

  /** Carries on along a refined course with the same knots. */
  const adopt = (refined) => {
    const before = placeAt(course, state[PLACE]);
    const { courseS, pace } = movedOnto(refined, course, {
      courseS: state[PLACE],
      pace: state[PACE],
    });
    const after = placeAt(refined, courseS);
    fusion.move(course, state[PLACE], refined, courseS);
    [state[PLACE], state[PACE]] = [courseS, pace];
    state[EARLIER_PLACE] = risingValueAt(course, refined.timeS, state[EARLIER_PLACE]);
    state[DRIFT_X] -= after.x - before.x;
    state[DRIFT_Y] -= after.y - before.y;
    driver.meanPace *= refined.lapS / course.lapS;
    course = refined;
  };

  /** Counts the place from a start line that lies `laps` further on. */
  const dropLaps = (laps) => {
    fusion.move(course, state[PLACE], course, state[PLACE] - laps * course.lapS);
    state[PLACE] -= laps * course.lapS;
    state[EARLIER_PLACE] -= laps * course.lapS;
  };

  /** An estimate that can run on from here without changing this one. */
  const fork = () => {
    const forked = filter.fork();
    return createEstimate(course, forked, estimate.tMs, driver, fusion.fork(forked));
  };

  const estimate = { tMs, filter, driver, predict, correct, takeTick, adopt, dropLaps, fork };
  return estimate;
};
