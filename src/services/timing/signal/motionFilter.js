import { RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { lengthOf, wrapRadians } from "../numbers.js";
import { createDopplerCheck } from "./dopplerCheck.js";
import { createReceiverWatch, driftGrowth, driftVariance } from "./receiverWatch.js";

/** Over a longer silence, the way that the car went is unknown. */
export const LONGEST_BRIDGE_MS = 8000;
const WILD = { floorM: 5, sigmas: 4, longestMs: 1000, giveUpMs: 6000 };
// No car turns or brakes this hard, in m/s², so a speed or heading that says so is a glitch.
const IMPOSSIBLE_ACCELERATION = 45;
const HARDEST_ACCELERATION = 15;
const FASTEST_MPS = 120;
const STILL_MPS = 1;
const STRIDE_M = 6;
const VELOCITY_BASELINE_MS = 400;

const chordShare = (turn) => 1 - (turn * turn) / 24;

/** The way from one reading to the next by speed and heading alone, taken as an arc. */
const reckon = (from, to, seconds) => {
  if (from.speed === null || to.speed === null) return null;
  const pathM = ((from.speed + to.speed) / 2) * seconds;
  if (from.bearing === null || to.bearing === null) return { pathM, x: 0, y: 0, hasBearing: false };
  const turn = wrapRadians(to.bearing - from.bearing);
  const chordM = pathM * chordShare(turn);
  const bearing = from.bearing + turn / 2;
  return { pathM, x: chordM * Math.cos(bearing), y: chordM * Math.sin(bearing), hasBearing: true };
};

const followsOn = (from, to) => {
  const seconds = (to.tMs - from.tMs) / 1000;
  const step = reckon(from, to, seconds);
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  if (!step) return lengthOf(dx, dy) < FASTEST_MPS * seconds;
  const missM = step.hasBearing
    ? lengthOf(dx - step.x, dy - step.y)
    : lengthOf(dx, dy) - step.pathM;
  return Math.abs(missM) < WILD.floorM;
};

const readingOf = (fix, plane, previous) => {
  const { x, y } = plane.toXY(fix.lat, fix.lon);
  let speed = fix.speedKph === null ? null : fix.speedKph / 3.6;
  let bearing = fix.heading === null ? null : (90 - fix.heading) * RADIANS_PER_DEGREE;
  if (previous && previous.speed !== null && speed !== null) {
    const mostChange = 2 + (IMPOSSIBLE_ACCELERATION * (fix.tMs - previous.tMs)) / 1000;
    const isTurning = previous.bearing !== null && bearing !== null;
    if (isTurning && speed * Math.abs(wrapRadians(bearing - previous.bearing)) > mostChange)
      bearing = null;
    if (Math.abs(speed - previous.speed) > mostChange / 2 + 1) speed = null;
  }
  return { tMs: fix.tMs, x, y, speed, bearing };
};

/** What goes on between two fixes is unseen, so the doubt grows much faster than the interval. */
const reckoningVariance = (seconds, pathM, accuracyM) =>
  (0.2 * seconds + 0.01 * pathM) ** 2 +
  0.1 * seconds ** 5 +
  driftGrowth(driftVariance(accuracyM), seconds);

/**
 * Turns guarded fixes into samples on `plane`: `x, y` fuse position with speed and heading, and
 * `rawX, rawY` are as reported. A fix that the motion contradicts is marked `isWild`, or gives no
 * sample when there is no heading to carry on with.
 */
export const createMotionFilter = (plane) => {
  const receiver = createReceiverWatch();
  const doppler = createDopplerCheck();
  let lastReading = null;
  let last = null;
  let variance = 0;
  let stray = null;
  let soundMs = 0;
  let strideFrom = null;
  let velocityFrom = null;

  const stepByDoppler = (reading, step, seconds) => {
    const { lagS } = doppler.verdict;
    const lagged = (wave) =>
      lagS *
      (reading.speed * wave(reading.bearing) - last.reading.speed * wave(last.reading.bearing));
    const [x, y] = [step.x + lagged(Math.cos), step.y + lagged(Math.sin)];
    return { x, y, growth: reckoningVariance(seconds, step.pathM, receiver.state.accuracyM) };
  };

  // With no heading, the speed still says how far off the last sample this one should be.
  const stepBySpeed = (reading, step, seconds) => {
    const [dx, dy] = [reading.x - last.x, reading.y - last.y];
    const turn = wrapRadians(Math.atan2(dy, dx) - Math.atan2(last.vy, last.vx));
    const scale = (step.pathM * chordShare(turn)) / (lengthOf(dx, dy) || 1);
    const growth = 2 * reckoningVariance(seconds, step.pathM, receiver.state.accuracyM);
    return { x: dx * scale, y: dy * scale, growth };
  };

  const stepByMomentum = (seconds) => {
    const reachM = HARDEST_ACCELERATION * seconds * (seconds + VELOCITY_BASELINE_MS / 1000);
    return { x: last.vx * seconds, y: last.vy * seconds, growth: (reachM / WILD.sigmas) ** 2 };
  };

  // The fix is as far on as the speed says, at the end of a turn that a car could have made.
  const isBearingAtFault = (sample, step, seconds) => {
    const [dx, dy] = [sample.x - last.x, sample.y - last.y];
    const turn = 2 * wrapRadians(Math.atan2(dy, dx) - last.reading.bearing);
    const slackM = 1 + 2 * Math.sqrt(variance + sample.scatter);
    const isAsFar = Math.abs(lengthOf(dx, dy) - step.pathM * chordShare(turn)) < slackM;
    return (
      isAsFar && !last.isWild && Math.abs(turn) * step.pathM < HARDEST_ACCELERATION * seconds ** 2
    );
  };

  /** Moves `sample` from the reported place to the fused one. False if it cannot be placed. */
  const fuse = (sample, step, seconds) => {
    const { reading } = sample;
    const hasSpeed = step !== null && doppler.verdict.trustsSpeed;
    const hasBearing = hasSpeed && step.hasBearing && doppler.verdict.trustsBearing;
    const move = hasBearing
      ? stepByDoppler(reading, step, seconds)
      : hasSpeed
        ? stepBySpeed(reading, step, seconds)
        : stepByMomentum(seconds);
    const [missX, missY] = [reading.x - last.x - move.x, reading.y - last.y - move.y];
    const spread = variance + move.growth;
    const limitM = WILD.floorM + WILD.sigmas * Math.sqrt(spread + sample.scatter);
    if (hasBearing && lengthOf(missX, missY) > limitM && isBearingAtFault(sample, step, seconds)) {
      reading.bearing = null;
      return fuse(sample, reckon(last.reading, reading, seconds), seconds);
    }
    if (lengthOf(missX, missY) > limitM) {
      receiver.addMiss(null);
      // Stray fixes that agree with each other are the receiver's new truth.
      const lostMs = sample.tMs - soundMs;
      const isSettled = stray !== null && lostMs > WILD.longestMs && followsOn(stray, reading);
      stray = reading;
      if (isSettled || lostMs > WILD.giveUpMs) {
        [sample.hasJumped, variance] = [true, sample.scatter];
        return true;
      }
      sample.isWild = true;
      if (!hasBearing) return false;
    } else {
      const chordM = lengthOf(reading.x - last.rawX, reading.y - last.rawY);
      const isTelling = hasSpeed && !last.isWild && step.pathM > 3 * seconds && seconds < 1.5;
      receiver.addMiss(isTelling ? chordM - lengthOf(move.x, move.y) : null);
    }
    if (!hasSpeed) {
      variance = sample.scatter;
      return true;
    }
    const gain = sample.isWild ? 0 : spread / (spread + sample.scatter);
    sample.x = last.x + move.x + gain * missX;
    sample.y = last.y + move.y + gain * missY;
    sample.hindsight = {
      fromMs: last.tMs,
      pull: variance / spread,
      x: gain * missX,
      y: gain * missY,
    };
    variance = (1 - gain) * spread;
    return true;
  };

  const setVelocity = (sample) => {
    const { reading } = sample;
    const { trustsSpeed, trustsBearing } = doppler.verdict;
    sample.dopplerSpeed = trustsSpeed ? reading.speed : null;
    sample.bearing = sample.dopplerSpeed !== null && trustsBearing ? reading.bearing : null;
    const spanMs = sample.tMs - velocityFrom.tMs;
    if (sample.bearing !== null) {
      sample.vx = reading.speed * Math.cos(reading.bearing);
      sample.vy = reading.speed * Math.sin(reading.bearing);
    } else if (spanMs >= VELOCITY_BASELINE_MS && !sample.hasJumped) {
      sample.vx = ((sample.x - velocityFrom.x) * 1000) / spanMs;
      sample.vy = ((sample.y - velocityFrom.y) * 1000) / spanMs;
    }
    if (spanMs >= VELOCITY_BASELINE_MS || sample.hasJumped) velocityFrom = sample;
    // A receiver at rest reports no speed before it has had the chance to prove itself.
    const isAtRest = reading.speed !== null && reading.speed < STILL_MPS && sample.odometerM === 0;
    const byPosition = lengthOf(sample.vx, sample.vy);
    sample.speed = sample.dopplerSpeed ?? (isAtRest && byPosition < 4 ? 0 : byPosition);
  };

  // Distance is counted in strides, since the jitter of every fix would add up to metres.
  const addDistance = (sample, step) => {
    const strideM = lengthOf(sample.x - strideFrom.x, sample.y - strideFrom.y);
    if (sample.gapMs > 1500 && sample.gapMs <= LONGEST_BRIDGE_MS) {
      sample.odometerM += Math.max(strideM, step && doppler.verdict.trustsSpeed ? step.pathM : 0);
    } else if (strideM < Math.max(STRIDE_M, 2 * sample.accuracyM)) {
      return;
    } else if (sample.speed > STILL_MPS) {
      const turn = wrapRadians(
        Math.atan2(sample.vy, sample.vx) - Math.atan2(strideFrom.vy, strideFrom.vx),
      );
      sample.odometerM += strideM / chordShare(Math.min(2, Math.abs(turn)));
    }
    strideFrom = sample;
  };

  const add = (fix) => {
    receiver.add(fix);
    const { accuracyM, scatter, isNewSource } = receiver.state;
    const reading = readingOf(fix, plane, lastReading);
    const { x, y } = reading;
    const gapMs = last ? fix.tMs - last.tMs : Infinity;
    const step = last && reckon(last.reading, reading, gapMs / 1000);
    doppler.add(reading, lastReading === last?.reading ? step : null);
    lastReading = reading;

    const sample = {
      tMs: fix.tMs,
      gapMs,
      x,
      y,
      rawX: x,
      rawY: y,
      vx: last?.vx ?? 0,
      vy: last?.vy ?? 0,
      speed: 0,
      dopplerSpeed: null,
      bearing: null,
      odometerM: last?.odometerM ?? 0,
      accuracyM,
      scatter,
      isWild: false,
      hasJumped: isNewSource,
      hindsight: null,
      reading,
    };
    if (gapMs > LONGEST_BRIDGE_MS || isNewSource) variance = scatter;
    else if (!fuse(sample, step, gapMs / 1000)) return null;
    if (!sample.isWild) [stray, soundMs] = [null, sample.tMs];
    if (gapMs > LONGEST_BRIDGE_MS) velocityFrom = sample;
    strideFrom ??= sample;
    setVelocity(sample);
    addDistance(sample, step);
    return (last = sample);
  };

  return { add, receiver: receiver.state };
};
