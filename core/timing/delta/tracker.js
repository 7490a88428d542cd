import { clamp, lengthOf, mix, wrapRadians } from "../numbers.js";
import { DRIFT_MEMORY_S, driftGrowth, driftVariance } from "../signal/receiverWatch.js";
import { courseSecondsAt, locate, placeAt, risingValueAt } from "./course.js";
import { createKalman } from "./kalman.js";

/**
 * The states: the place on the course (seconds of its usual lap) and the pace (1 is usual); how far
 * left of the line the car is, and how fast that grows; the receiver's drift; and the place when the
 * lap began, which later corners keep correcting.
 */
export const [PLACE, PACE, SIDE, SIDE_RATE, DRIFT_X, DRIFT_Y, START] = [0, 1, 2, 3, 4, 5, 6];

/** How laps differ from the usual one: standard deviations, and how long each difference lasts. */
const DRIVING = {
  paceSigma: 0.07,
  paceMemoryS: 2,
  formMemoryS: 6,
  unrestMemoryS: 8,
  sideRateSigma: 0.8,
  sideRateMemoryS: 0.45,
  sideMemoryS: 1,
};
// What the receiver and the course's own roughness add to each measurement.
const NOISE = { speedMps: 0.25, bearingRad: 0.025, shapeM: 0.2, sigmas: 2 };
const LOST = { floorM: 9, patienceMs: 300, longestGapS: 8, searchEveryMs: 900 };
const SLOWEST_MPS = 2;
const BACKTRACK_S = 5;
const LINE_VARIANCE = 1.5 ** 2;
const ASIDE_MEMORY_S = 60;
const ODOMETER_SLACK = 0.04;
const LEAD_EVERY_MS = 3000;
const UNKNOWN = 25;
const SHORT_STEP_S = 0.3;
const GUESS_SLACK_M = 6;

const isSourceChange = (last, sample) =>
  sample.hasJumped ||
  sample.accuracyM > 2 * last.accuracyM ||
  last.accuracyM > 2 * sample.accuracyM;

const ALONG = [PLACE, DRIFT_X, DRIFT_Y];
const ACROSS = [SIDE, DRIFT_X, DRIFT_Y];
const SPEED = [PACE, PLACE, SIDE];
const BEARING = [SIDE_RATE, PLACE, SIDE];

/** How far round the course a car gets in `seconds`, its pace settling towards its form. */
export const coastS = (pace, form, seconds) =>
  form * seconds +
  (pace - form) * DRIVING.paceMemoryS * (1 - Math.exp(-seconds / DRIVING.paceMemoryS));

/**
 * Follows a car round a course. Error across the track shows against the course's line, and the
 * next corner turns it into error along the track, so the filter learns the receiver's drift.
 * With a `journal`, each stretch of unbroken tracking is noted there as an array, for smoothing.
 */
export const createTracker = (firstCourse, journal) => {
  let course = firstCourse;
  let filter = null;
  let last = null;
  let searchedMs = -Infinity;
  let strayedMs = null;
  let unrest = 0;
  // The mean square of how far the fixes lie beside the course.
  let seenAside = 0;
  let hadGap = false;
  // How far the course ran ahead of the odometer a few seconds ago, before any straying began.
  let leads = [];
  const view = {
    isLocked: false,
    isStraying: false,
    hasStart: false,
    tMs: 0,
    soundMs: -Infinity,
    courseS: null,
    pace: 1,
    form: 1,
    // How far left of the line the car is thought to be, and how far its fix lies, drift and all.
    sideM: 0,
    asideM: 0,
    usualSpeed: 0,
    startS: 0,
    doubtS: 0,
    // Course that was gained without being driven, summed over every time that the car was lost.
    skippedM: 0,
  };

  // Some receivers wander much further than they claim, or claim nothing.
  const driftOf = (sample) =>
    Math.max(driftVariance(sample.accuracyM) + course.driftVariance, seenAside - LINE_VARIANCE);
  const reachOf = (sample) => LOST.floorM + 2 * Math.sqrt(driftOf(sample) + course.offsetVariance);

  const leadOf = (sample, courseS) =>
    risingValueAt(course, course.distM, courseS) - sample.odometerM;

  const lockOn = (sample, likelyS) => {
    searchedMs = sample.tMs;
    let courseS = locate(course, sample, reachOf(sample) - 2, likelyS);
    if (courseS === null) return false;
    if (last) {
      courseS -= course.lapS * Math.floor((courseS - view.courseS + BACKTRACK_S) / course.lapS);
      const slackM = reachOf(sample) + ODOMETER_SLACK * (sample.odometerM - last.odometerM);
      if (!hadGap) view.skippedM += Math.max(0, leadOf(sample, courseS) - leads[0].metres - slackM);
    } else if (likelyS !== null) {
      courseS -= course.lapS * Math.round((courseS - likelyS) / course.lapS);
    }
    const drift = driftOf(sample) + course.offsetVariance;
    view.form = clamp(sample.speed / placeAt(course, courseS).speed, 0, 1.2);
    journal?.push([]);
    filter = createKalman(
      [courseS, view.form, 0, 0, 0, 0, 0],
      [UNKNOWN, 0.01, 1, 1, drift, drift, 0],
      journal?.at(-1),
    );
    [view.hasStart, hadGap, leads] = [false, false, []];
    return true;
  };

  /** Advances a level by its rate, where the rate wanders about zero and forgets in `memoryS`. */
  const wander = (level, rate, seconds, sigma, memoryS) => {
    const kept = Math.exp(-seconds / memoryS);
    filter.combine(level, 1, rate, memoryS * (1 - kept));
    filter.combine(rate, kept, level, 0);
    const { covariance } = filter;
    const variance = sigma * sigma;
    const spread = (2 * seconds) / memoryS - 3 + 4 * kept - kept * kept;
    covariance[level][level] += variance * memoryS * memoryS * spread;
    covariance[rate][level] = covariance[level][rate] += variance * memoryS * (1 - kept) ** 2;
    covariance[rate][rate] += variance * (1 - kept * kept);
  };

  /** A first guess at the place, from the distance driven and then the position. */
  const guessPlace = (sample, seconds) => {
    let courseS = view.courseS + coastS(view.pace, view.form, seconds);
    if (seconds < SHORT_STEP_S) return courseS;
    const drivenM = ((last.speed + sample.speed) / 2) * seconds;
    courseS = courseSecondsAt(course, risingValueAt(course, course.distM, view.courseS) + drivenM);
    for (let round = 0; round < 2 && !sample.isWild; round++) {
      const { x, y, east, north } = placeAt(course, courseS);
      const aheadM =
        (sample.rawX - x - filter.state[DRIFT_X]) * east +
        (sample.rawY - y - filter.state[DRIFT_Y]) * north;
      const stepM = clamp(aheadM, -GUESS_SLACK_M * seconds, GUESS_SLACK_M * seconds);
      courseS = courseSecondsAt(course, risingValueAt(course, course.distM, courseS) + stepM);
    }
    return courseS;
  };

  const predict = (sample, seconds, place, isOtherSource) => {
    const { state, covariance } = filter;
    // Against a warm-up lap, in traffic or in a spin, the usual lap foretells much less.
    const surprise = Math.abs(sample.speed / place.speed - view.form);
    unrest = mix(unrest, surprise * surprise, 1 - Math.exp(-seconds / DRIVING.unrestMemoryS));
    const paceSigma = Math.max(DRIVING.paceSigma, Math.sqrt(unrest), surprise);
    state[PACE] -= view.form;
    wander(PLACE, PACE, seconds, paceSigma, DRIVING.paceMemoryS);
    state[PACE] += view.form;
    state[PLACE] += view.form * seconds;
    filter.combine(SIDE, Math.exp(-seconds / DRIVING.sideMemoryS), SIDE_RATE, 0);
    wander(SIDE, SIDE_RATE, seconds, DRIVING.sideRateSigma, DRIVING.sideRateMemoryS);

    // Another receiver, or the same one after a jump, has a drift of its own.
    const growth = isOtherSource
      ? UNKNOWN + driftOf(sample) + driftOf(last)
      : driftGrowth(driftOf(sample), seconds);
    const kept = Math.exp(-seconds / DRIFT_MEMORY_S);
    filter.combine(DRIFT_X, kept, DRIFT_Y, 0);
    filter.combine(DRIFT_Y, kept, DRIFT_X, 0);
    covariance[DRIFT_X][DRIFT_X] += growth;
    covariance[DRIFT_Y][DRIFT_Y] += growth;
  };

  // Each measurement takes the course as straight and even around `place`, the first guess.
  const observeSpeed = (sample, place) => {
    const { state } = filter;
    const pace = sample.dopplerSpeed / place.speed;
    const slopes = [place.speed, pace * place.acceleration, -pace * place.yawRate];
    const foretold =
      slopes[0] * state[PACE] +
      slopes[1] * (state[PLACE] - place.courseS) +
      slopes[2] * state[SIDE];
    const noise = NOISE.speedMps ** 2;
    filter.observe(SPEED, slopes, sample.dopplerSpeed - foretold, noise, NOISE.sigmas);
  };

  const observeBearing = (sample, place) => {
    const { state } = filter;
    const slopes = [1 / sample.speed, place.yawRate, -1 / (DRIVING.sideMemoryS * sample.speed)];
    const foretold =
      place.bearing +
      slopes[0] * state[SIDE_RATE] +
      slopes[1] * (state[PLACE] - place.courseS) +
      slopes[2] * state[SIDE];
    const noise = NOISE.bearingRad ** 2;
    filter.observe(BEARING, slopes, wrapRadians(sample.bearing - foretold), noise, NOISE.sigmas);
  };

  /** False if the position is too far from the course to be on it. */
  const observePosition = (sample, place, isOtherSource) => {
    const { state } = filter;
    const { east, north } = place;
    const missX = () => sample.rawX - place.x - state[DRIFT_X];
    const missY = () => sample.rawY - place.y - state[DRIFT_Y];
    if (lengthOf(missX(), missY()) > reachOf(sample) * (isOtherSource ? 3 : 1)) return false;

    view.asideM = (sample.rawY - place.y) * east - (sample.rawX - place.x) * north;
    const share = clamp((sample.tMs - view.tMs) / 1000, 0, 1) / ASIDE_MEMORY_S;
    seenAside = mix(seenAside, view.asideM ** 2 - sample.scatter, share);

    const noise = sample.scatter + course.scatter + NOISE.shapeM ** 2;
    const stride = Math.max(place.speed / 2, place.speed - place.yawRate * state[SIDE]);
    const aheadM = missX() * east + missY() * north - stride * (state[PLACE] - place.courseS);
    filter.observe(ALONG, [stride, east, north], aheadM, noise, NOISE.sigmas + 1);
    const leftM = missY() * east - missX() * north - state[SIDE];
    filter.observe(ACROSS, [1, -north, east], leftM, noise, NOISE.sigmas);
    return true;
  };

  const publish = (sample) => {
    const { state, covariance } = filter;
    if (sample.tMs - (leads.at(-1)?.tMs ?? -Infinity) > LEAD_EVERY_MS) {
      leads = [...leads.slice(-1), { tMs: sample.tMs, metres: leadOf(sample, state[PLACE]) }];
    }
    view.tMs = sample.tMs;
    view.courseS = state[PLACE];
    view.pace = state[PACE];
    view.sideM = state[SIDE];
    view.isStraying = strayedMs !== null;
    view.startS = state[START];
    view.doubtS = Math.sqrt(covariance[PLACE][PLACE]);
  };

  const search = (sample, likelyS) => {
    const isMoving = lengthOf(sample.vx, sample.vy) > SLOWEST_MPS && sample.speed > SLOWEST_MPS;
    if (sample.isWild || !isMoving || sample.tMs - searchedMs < LOST.searchEveryMs) return false;
    const drivenS = last && ((sample.odometerM - last.odometerM) * course.lapS) / course.lengthM;
    return lockOn(sample, last ? view.courseS + drivenS : likelyS);
  };

  /** `likelyS` is where the car is thought to be, for when it has yet to be found. */
  const follow = (sample, likelyS = null) => {
    const seconds = (sample.tMs - view.tMs) / 1000;
    const wasLocked = view.isLocked && seconds < LOST.longestGapS;
    hadGap ||= sample.gapMs >= 1000 * LOST.longestGapS;
    view.isLocked = wasLocked || search(sample, likelyS);
    if (!view.isLocked) return;
    const place = placeAt(course, wasLocked ? guessPlace(sample, seconds) : filter.state[PLACE]);
    const isOtherSource = wasLocked && isSourceChange(last, sample);
    if (wasLocked) predict(sample, seconds, place, isOtherSource);

    if (!sample.isWild && observePosition(sample, place, isOtherSource)) {
      [view.soundMs, strayedMs] = [sample.tMs, null];
    } else if (!sample.isWild) {
      // One stray fix may be the receiver's fault. More of them are the car's doing.
      strayedMs ??= sample.tMs;
      view.isLocked = sample.tMs - strayedMs < LOST.patienceMs;
      if (!view.isLocked) return;
    }
    if (sample.dopplerSpeed !== null) observeSpeed(sample, place);
    if (sample.bearing !== null && sample.speed > 2 * SLOWEST_MPS) observeBearing(sample, place);
    if (wasLocked) {
      view.form = mix(view.form, filter.state[PACE], 1 - Math.exp(-seconds / DRIVING.formMemoryS));
    }
    view.usualSpeed = place.speed;
    last = sample;
    publish(sample);
    if (journal) filter.snapshot(sample);
  };

  /** Counts the place from the start line again. `isOnTime` if the line has only just been passed. */
  const beginLap = (isOnTime) => {
    if (view.courseS === null) return;
    const laps = view.isLocked
      ? Math.round(view.courseS / course.lapS - (isOnTime ? 0 : 0.45))
      : Math.ceil(view.courseS / course.lapS - 0.1);
    view.courseS -= laps * course.lapS;
    for (const lead of leads) lead.metres -= laps * course.lengthM;
    view.hasStart = view.isLocked && isOnTime && Math.abs(view.courseS) < BACKTRACK_S;
    if (!view.isLocked) return;
    filter.state[PLACE] = view.startS = view.courseS;
    filter.combine(START, 0, PLACE, 1);
  };

  /** Carries on along a refined course with the same knots. */
  const adopt = (refined) => {
    const old = course;
    course = refined;
    if (view.courseS === null) return;
    const moved = (courseS) => risingValueAt(old, refined.timeS, courseS);
    const [before, after] = [placeAt(old, view.courseS), placeAt(refined, moved(view.courseS))];
    const { state } = filter;
    state[PLACE] = view.courseS = moved(view.courseS);
    state[START] = view.startS = moved(view.startS);
    state[DRIFT_X] -= after.x - before.x;
    state[DRIFT_Y] -= after.y - before.y;
    state[PACE] = view.pace *= before.speed / after.speed;
    view.form *= refined.lapS / old.lapS;
  };

  return { follow, beginLap, adopt, view };
};
