import { lengthOf, wrapRadians } from "../numbers.js";
import { createDopplerCheck } from "./dopplerCheck.js";
import { createOdometer, STILL_MPS } from "./odometer.js";
import { createReceiverWatch, driftGrowth, driftVariance } from "./receiverWatch.js";
import {
  ACCELERATION,
  chordShare,
  followsByOwnBearing,
  followsOn,
  isBearingAtFault,
  readingOf,
  reckon,
} from "./reckoning.js";

/** Over a longer silence, the way that the car went is unknown. */
export const LONGEST_BRIDGE_MS = 15_000;
/** Over a longer silence, a whole corner may have gone by. */
export const OUTAGE_MS = 1500;
const WILD = { floorM: 5, sigmas: 4, longestMs: 1000, giveUpMs: 5000, outageVariance: 3 };
const KEPT_STRAYS = 2;
const VELOCITY_BASELINE_MS = 400;
const NONE = [];

/** What goes on between two fixes is unseen, so the doubt grows much faster than the interval. */
const reckoningVariance = (seconds, pathM, accuracyM) =>
  (0.2 * seconds + 0.01 * pathM) ** 2 +
  0.1 * seconds ** 5 +
  driftGrowth(driftVariance(accuracyM), seconds);

/**
 * Turns guarded fixes into samples on `plane`: `x, y` fuse position with speed and heading, and
 * `rawX, rawY` are as reported. A fix that the motion contradicts gives a sample marked `isWild`.
 * With no heading to carry on with, or after an outage, it waits for a later fix to bear it out.
 */
export const createMotionFilter = (plane) => {
  const receiver = createReceiverWatch();
  const doppler = createDopplerCheck();
  const addDistance = createOdometer();
  let lastReading = null;
  let last = null;
  let variance = 0;
  let strays = NONE;
  let [soundMs, strayedMs] = [0, 0];
  let velocityFrom = null;

  const moveByDoppler = (reading, step, seconds) => {
    const { lagS } = doppler.verdict;
    const lagged = (wave) =>
      lagS *
      (reading.speed * wave(reading.bearing) - last.reading.speed * wave(last.reading.bearing));
    const [x, y] = [step.x + lagged(Math.cos), step.y + lagged(Math.sin)];
    return { x, y, growth: reckoningVariance(seconds, step.pathM, receiver.state.accuracyM) };
  };

  // With no heading, the speed still says how far off the last sample this one should be.
  const moveBySpeed = (reading, step, seconds) => {
    const [dx, dy] = [reading.x - last.x, reading.y - last.y];
    const turn = wrapRadians(Math.atan2(dy, dx) - Math.atan2(last.vy, last.vx));
    const scale = (step.pathM * chordShare(turn)) / (lengthOf(dx, dy) || 1);
    const growth = 2 * reckoningVariance(seconds, step.pathM, receiver.state.accuracyM);
    const sharpest = (2 * ACCELERATION.hard * seconds ** 2) / step.pathM;
    const overturnM = step.pathM * (Math.abs(turn) - sharpest) || 0;
    return { x: dx * scale, y: dy * scale, growth, overturnM };
  };

  const moveByMomentum = (seconds) => {
    const reachM = ACCELERATION.hard * seconds * (seconds + VELOCITY_BASELINE_MS / 1000);
    return { x: last.vx * seconds, y: last.vy * seconds, growth: (reachM / WILD.sigmas) ** 2 };
  };

  /** How the car moved since the last sample by all but the fix's position, and how far that is off. */
  const foretell = (sample) => {
    const { reading, scatter, gapMs } = sample;
    const step = doppler.verdict.trustsSpeed ? reckon(last.reading, reading) : null;
    const hasBearing = step !== null && step.hasBearing && doppler.verdict.trustsBearing;
    const {
      x,
      y,
      growth,
      overturnM = 0,
    } = hasBearing
      ? moveByDoppler(reading, step, gapMs / 1000)
      : step
        ? moveBySpeed(reading, step, gapMs / 1000)
        : moveByMomentum(gapMs / 1000);
    const missX = reading.x - last.x - x;
    const missY = reading.y - last.y - y;
    const allowed = gapMs > OUTAGE_MS ? Math.min(growth, WILD.outageVariance) : growth;
    const limitM = WILD.floorM + WILD.sigmas * Math.sqrt(variance + allowed + scatter);
    const wildness = (lengthOf(missX, missY) + Math.max(0, overturnM)) / limitM;
    if (hasBearing && wildness > 0.6 && gapMs <= OUTAGE_MS) {
      const slackM = 1 + 2 * Math.sqrt(variance + scatter);
      if (isBearingAtFault(last, reading, step.pathM, slackM)) {
        reading.bearing = null;
        return foretell(sample);
      }
    }
    return {
      x,
      y,
      missX,
      missY,
      spread: variance + growth,
      step,
      hasBearing,
      isWild: wildness > 1,
    };
  };

  const measureScatter = ({ reading, gapMs }, { x, y, step, isWild }) => {
    const isTelling =
      step !== null && !isWild && !last.isWild && step.pathM > 0.003 * gapMs && gapMs < OUTAGE_MS;
    const chordM = lengthOf(reading.x - last.rawX, reading.y - last.rawY);
    receiver.addMiss(isTelling ? chordM - lengthOf(x, y) : null);
  };

  /** Moves `sample` from the reported place to the fused one. */
  const fuse = (sample, { x, y, missX, missY, spread, step, isWild }) => {
    if (step === null) {
      variance = sample.scatter;
      return sample;
    }
    const gain = isWild ? 0 : spread / (spread + sample.scatter);
    sample.isWild = isWild;
    sample.x = last.x + x + gain * missX;
    sample.y = last.y + y + gain * missY;
    sample.hindsight = {
      fromMs: last.tMs,
      pull: variance / spread,
      x: gain * missX,
      y: gain * missY,
    };
    variance = (1 - gain) * spread;
    return sample;
  };

  const setVelocity = (sample) => {
    const { reading } = sample;
    const { trustsSpeed, trustsBearing } = doppler.verdict;
    sample.dopplerSpeed = trustsSpeed ? reading.speed : null;
    sample.bearing = sample.dopplerSpeed !== null && trustsBearing ? reading.bearing : null;
    if (sample.gapMs > LONGEST_BRIDGE_MS) velocityFrom = sample;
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

  const sampleOf = (reading) => ({
    tMs: reading.tMs,
    gapMs: last ? reading.tMs - last.tMs : Infinity,
    x: reading.x,
    y: reading.y,
    rawX: reading.x,
    rawY: reading.y,
    vx: last?.vx ?? 0,
    vy: last?.vy ?? 0,
    speed: 0,
    dopplerSpeed: null,
    bearing: null,
    odometerM: last?.odometerM ?? 0,
    accuracyM: receiver.state.accuracyM,
    scatter: receiver.state.scatter,
    isWild: false,
    hasJumped: false,
    hindsight: null,
    reading,
  });

  const complete = (sample) => {
    if (!sample.isWild) [strays, soundMs] = [NONE, sample.tMs];
    setVelocity(sample);
    const isBridged = sample.gapMs > OUTAGE_MS && sample.gapMs <= LONGEST_BRIDGE_MS;
    const unseen = isBridged && doppler.verdict.trustsSpeed && reckon(last.reading, sample.reading);
    addDistance(sample, isBridged ? unseen?.pathM || 0 : null);
    return (last = sample);
  };

  /** Takes a sample's reported place as it is. */
  const startFrom = (sample, hasJumped) => {
    [sample.hasJumped, variance] = [hasJumped, sample.scatter];
    return complete(sample);
  };

  /** The stray that `reading` bears out. Its heading is dropped if only its place is borne out. */
  const strayBorneOutBy = (reading) => {
    const whole = strays.findLast((stray) => followsOn(stray, reading));
    const latest = strays.at(-1);
    if (whole || !latest) return whole;
    // After another outage, nothing speaks against it but a distance that cannot be driven.
    if (reading.tMs - latest.tMs > OUTAGE_MS)
      return latest.tMs > last.tMs && followsOn({ ...latest, speed: null }, reading) && latest;
    if (!followsByOwnBearing(latest, reading)) return undefined;
    latest.bearing = null;
    return latest;
  };

  const place = (reading, isNewSource) => {
    const sample = sampleOf(reading);
    if (sample.gapMs > LONGEST_BRIDGE_MS || isNewSource) return [startFrom(sample, isNewSource)];
    const move = foretell(sample);
    measureScatter(sample, move);
    if (!move.isWild) return [complete(fuse(sample, move))];

    // Stray fixes that agree with each other are the receiver's new truth.
    const stray = reading.tMs - soundMs > WILD.longestMs && strayBorneOutBy(reading);
    if (stray && stray.tMs > last.tMs) {
      const first = sampleOf(stray);
      return [startFrom(first, first.gapMs <= OUTAGE_MS), ...place(reading, false)];
    }
    if (strays.length === 0) strayedMs = reading.tMs;
    if (stray || reading.tMs - strayedMs > WILD.giveUpMs) return [startFrom(sample, true)];
    strays = [...strays, reading].slice(-KEPT_STRAYS);
    return move.hasBearing && sample.gapMs <= OUTAGE_MS ? [complete(fuse(sample, move))] : NONE;
  };

  /** The samples that this fix settles: none, its own, or a waiting one and its own. */
  const add = (fix) => {
    receiver.add(fix);
    const reading = readingOf(fix, plane, lastReading);
    // The check comes second, or a wild fix would discredit the speed and heading that expose it.
    const samples = place({ ...reading }, receiver.state.isNewSource);
    doppler.add(reading, lastReading && reckon(lastReading, reading));
    lastReading = reading;
    return samples;
  };

  return { add, receiver: receiver.state };
};
