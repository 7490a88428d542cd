import { clamp, lengthOf, mix, wrapRadians } from "../numbers.js";
import { driftGrowth, driftVariance } from "../signal/receiverWatch.js";
import { locate, placeAt, risingValueAt } from "./course.js";
import { createKalman } from "./kalman.js";

/**
 * The states: the place on the course (seconds of its usual lap) and the pace (1 is usual); how far
 * left of the line the car is, and how fast that grows; the receiver's drift; and the place when the
 * lap began, which later corners keep correcting.
 */
export const [PLACE, PACE, SIDE, SIDE_RATE, DRIFT_X, DRIFT_Y, START] = [0, 1, 2, 3, 4, 5, 6];

/** How laps differ from the usual one: standard deviations, and how long each difference lasts. */
export const DRIVING = {
  paceSigma: 0.04,
  paceMemoryS: 2,
  formMemoryS: 4,
  sideRateSigma: 0.6,
  sideRateMemoryS: 1,
  sideMemoryS: 2.5,
  speedNoise: 0.25,
  bearingNoise: 0.025,
  shapeNoise: 0.01,
  sigmas: 2.5,
  drift: 1,
  profile: 1,
};
const LOST = { floorM: 9, patienceMs: 2500, longestGapMs: 8000, searchEveryMs: 900 };
const SLOWEST_MPS = 2;
const BACKTRACK_S = 5;
const UNKNOWN = 25;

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
  const view = {
    isLocked: false,
    hasStart: false,
    tMs: 0,
    soundMs: -Infinity,
    courseS: null,
    pace: 1,
    form: 1,
    sideM: 0,
    usualSpeed: 0,
    startS: 0,
    doubtS: 0,
    // Course that was gained without being driven, summed over every time that the car was lost.
    skippedM: 0,
  };

  const driftOf = (sample) =>
    DRIVING.drift * (driftVariance(sample.accuracyM) + course.driftVariance);
  const reachOf = (sample) => LOST.floorM + 2 * Math.sqrt(driftOf(sample) + course.offsetVariance);

  const lockOn = (sample, likelyS) => {
    searchedMs = sample.tMs;
    let courseS = locate(course, sample, reachOf(sample) - 2, likelyS);
    if (courseS === null) return false;
    if (last) {
      courseS -= course.lapS * Math.floor((courseS - view.courseS + BACKTRACK_S) / course.lapS);
      const gainedM =
        risingValueAt(course, course.distM, courseS) -
        risingValueAt(course, course.distM, view.courseS);
      const wasSeen =
        sample.tMs - last.tMs < LOST.longestGapMs || sample.odometerM > last.odometerM;
      if (wasSeen) view.skippedM += Math.max(0, gainedM - (sample.odometerM - last.odometerM));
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
    view.hasStart = false;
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

  const predict = (sample) => {
    const seconds = (sample.tMs - view.tMs) / 1000;
    const { state, covariance } = filter;
    // A lap that is off the usual pace is also less like the usual lap from moment to moment.
    const paceSigma = DRIVING.paceSigma + 0.5 * Math.max(0, Math.abs(state[PACE] - 1) - 0.05);
    state[PACE] -= view.form;
    wander(PLACE, PACE, seconds, paceSigma, DRIVING.paceMemoryS);
    state[PACE] += view.form;
    state[PLACE] += view.form * seconds;
    filter.combine(SIDE, Math.exp(-seconds / DRIVING.sideMemoryS), SIDE_RATE, 0);
    wander(SIDE, SIDE_RATE, seconds, DRIVING.sideRateSigma, DRIVING.sideRateMemoryS);

    // Another receiver, or the same one after a jump, has a drift of its own.
    const isOtherSource =
      sample.hasJumped ||
      sample.accuracyM > 2 * last.accuracyM ||
      last.accuracyM > 2 * sample.accuracyM;
    const growth = isOtherSource
      ? UNKNOWN + driftOf(sample) + driftOf(last)
      : driftGrowth(driftOf(sample), seconds);
    covariance[DRIFT_X][DRIFT_X] += growth;
    covariance[DRIFT_Y][DRIFT_Y] += growth;
    view.form = mix(view.form, state[PACE], 1 - Math.exp(-seconds / DRIVING.formMemoryS));
    return isOtherSource;
  };

  // Until a place is measured the course is taken as straight, so the speed is measured first.
  const observeSpeed = (sample, place, fromS) => {
    const { state } = filter;
    const speed =
      place.speed + place.acceleration * (state[PLACE] - fromS) - place.yawRate * state[SIDE];
    const slopes = [
      Math.max(1, speed),
      DRIVING.profile * state[PACE] * place.acceleration,
      -state[PACE] * place.yawRate,
    ];
    const noise = DRIVING.speedNoise ** 2 + course.roughness * (0.05 * place.acceleration) ** 2;
    filter.observe(SPEED, slopes, sample.dopplerSpeed - state[PACE] * speed, noise, DRIVING.sigmas);
  };

  const observeBearing = (sample, place, fromS) => {
    const { state } = filter;
    const slopes = [1 / sample.speed, place.yawRate, -1 / (DRIVING.sideMemoryS * sample.speed)];
    const foretold =
      place.bearing +
      slopes[0] * state[SIDE_RATE] +
      slopes[1] * (state[PLACE] - fromS) +
      slopes[2] * state[SIDE];
    const noise = DRIVING.bearingNoise ** 2 + course.roughness * (0.1 * place.yawRate) ** 2;
    filter.observe(BEARING, slopes, wrapRadians(sample.bearing - foretold), noise, DRIVING.sigmas);
  };

  /** False if the position is too far from the course to be on it. */
  const observePosition = (sample, isOtherSource) => {
    const { state, covariance } = filter;
    const fromS = state[PLACE];
    const { x, y, east, north, speed, yawRate } = placeAt(course, fromS);
    const missX = () => sample.rawX - x - state[DRIFT_X];
    const missY = () => sample.rawY - y - state[DRIFT_Y];
    const aheadM = missX() * east + missY() * north;
    const leftM = missY() * east - missX() * north;
    const reachM = reachOf(sample) * (isOtherSource ? 3 : 1);
    const slackM = reachM + 3 * speed * Math.sqrt(Math.min(1, covariance[PLACE][PLACE]));
    if (Math.abs(leftM) > reachM || Math.abs(aheadM) > slackM) return false;

    const noise = sample.scatter + course.scatter + DRIVING.shapeNoise;
    const stride = Math.max(1, speed - yawRate * state[SIDE]);
    filter.observe(ALONG, [stride, east, north], aheadM, noise, DRIVING.sigmas + 1);
    const bendM = (speed * yawRate * (state[PLACE] - fromS) ** 2) / 2;
    const sideMiss = missY() * east - missX() * north - state[SIDE] - bendM;
    filter.observe(ACROSS, [1, -north, east], sideMiss, noise, DRIVING.sigmas);
    return true;
  };

  const publish = (sample) => {
    const { state, covariance } = filter;
    view.tMs = sample.tMs;
    view.courseS = state[PLACE];
    view.pace = state[PACE];
    view.sideM = state[SIDE];
    view.startS = state[START];
    view.doubtS = Math.sqrt(covariance[PLACE][PLACE]);
  };

  /** `likelyS` is where the car is thought to be, for when it has yet to be found. */
  const follow = (sample, likelyS = null) => {
    if (sample.tMs - view.tMs > LOST.longestGapMs) view.isLocked = false;
    let isOtherSource = false;
    if (view.isLocked) {
      isOtherSource = predict(sample);
    } else {
      const isMoving = lengthOf(sample.vx, sample.vy) > SLOWEST_MPS && sample.speed > SLOWEST_MPS;
      if (sample.isWild || !isMoving || sample.tMs - searchedMs < LOST.searchEveryMs) return;
      const drivenS = last && ((sample.odometerM - last.odometerM) * course.lapS) / course.lengthM;
      if (!lockOn(sample, last ? view.courseS + drivenS : likelyS)) return;
    }
    const isSound = !sample.isWild && observePosition(sample, isOtherSource);
    if (isSound) view.soundMs = sample.tMs;
    view.isLocked =
      isSound ||
      sample.tMs - view.soundMs <
        (sample.isWild ? 2 : sample.gapMs > 300 ? 0.6 : 0.1) * LOST.patienceMs +
          (view.tMs === view.soundMs ? sample.gapMs : 0);
    if (!view.isLocked) return;

    const fromS = filter.state[PLACE];
    const place = placeAt(course, fromS);
    if (sample.dopplerSpeed !== null) observeSpeed(sample, place, fromS);
    if (sample.bearing !== null && sample.speed > 2 * SLOWEST_MPS)
      observeBearing(sample, place, fromS);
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
