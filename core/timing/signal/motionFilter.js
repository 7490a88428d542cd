import { lengthOf } from "../numbers.js";
import { createDopplerCheck } from "./dopplerCheck.js";
import { createOdometer, STILL_MPS } from "./odometer.js";
import { OUTAGE_MS, predictReading, VELOCITY_BASELINE_MS } from "./prediction.js";
import { createReceiverWatch } from "./receiverWatch.js";
import { followsByOwnBearing, followsOn, readingOf, reckon } from "./reckoning.js";

/** Over a longer silence, the way that the car went is unknown. */
export const LONGEST_BRIDGE_MS = 15_000;
/** Physical: at 1.5 g, a car strays under 8 cm from the chord between samples this far apart. */
export const SAMPLE_INTERVAL_MS = 190;
// Assumed: stray fixes are believed after the first time if they agree, and after the second anyway.
const STRAYS = { leastMs: 1000, mostMs: 5000, kept: 2 };
const NONE = [];

/** Some loggers write the last position again under a new time, while the car moves on. */
const isStale = (fix, before) =>
  fix.lat === before?.lat && fix.lon === before.lon && fix.speedKph > 10 * STILL_MPS;

/**
 * Turns guarded fixes into samples on `plane`, five a second at most. `x, y` fuse the position with
 * speed and heading, and `reading` is as reported. `slipX, slipY` is how far the position pulled the
 * sample from where speed and heading led. A fix that they contradict gives a sample marked `isWild`.
 * With no heading to carry on with, or after an outage, it waits for a later fix to bear it out.
 */
export const createMotionFilter = (plane) => {
  const watch = createReceiverWatch();
  const receiver = watch.state;
  // A session may change between the phone and a dedicated receiver, and back.
  const [slowCheck, fastCheck] = [createDopplerCheck(), createDopplerCheck()];
  const addDistance = createOdometer();
  let { verdict } = slowCheck;
  let [lastFix, lastReading, last, velocityFrom] = [null, null, null, null];
  let variance = 0;
  let strays = NONE;
  let [trustedMs, strayedMs] = [0, 0];

  const sampleOf = (reading) => ({
    tMs: reading.tMs,
    gapMs: last ? reading.tMs - last.tMs : Infinity,
    x: reading.x,
    y: reading.y,
    vx: last ? last.vx : 0,
    vy: last ? last.vy : 0,
    speed: 0,
    dopplerSpeed: null,
    bearing: null,
    odometerM: last ? last.odometerM : 0,
    slipX: 0,
    slipY: 0,
    // The share of the next correction that hindsight passes back to the sample before.
    smootherGain: 0,
    isWild: false,
    hasJumped: false,
    hasBeenFast: receiver.hasBeenFast,
    accuracyM: receiver.accuracyM,
    errorM: verdict.noise.errorM,
    noise: verdict.noise,
    // The phone's motion since the sample before, which the live delta attaches.
    ticks: null,
    reading,
  });

  const setVelocity = (sample) => {
    const { reading } = sample;
    sample.dopplerSpeed = verdict.trustsSpeed ? reading.speed : null;
    sample.bearing = sample.dopplerSpeed === null ? null : reading.bearing;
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
    sample.speed = sample.dopplerSpeed ?? speedByPosition(sample);
  };

  const speedByPosition = ({ reading, odometerM, vx, vy }) => {
    // A receiver at rest reports no speed before it has had the chance to prove itself.
    const isAtRest = reading.speed !== null && reading.speed < STILL_MPS && odometerM === 0;
    const speed = lengthOf(vx, vy);
    return isAtRest && speed < 4 ? 0 : speed;
  };

  const complete = (sample) => {
    if (!sample.isWild) {
      strays = NONE;
      trustedMs = sample.tMs;
    }
    setVelocity(sample);
    const isBridged = sample.gapMs > OUTAGE_MS && sample.gapMs <= LONGEST_BRIDGE_MS;
    const unseen = isBridged && verdict.trustsSpeed && reckon(last.reading, sample.reading);
    addDistance(sample, isBridged ? unseen?.pathM || 0 : null);
    return (last = sample);
  };

  /** Moves `sample` from the reported place to the fused one. */
  const fuse = (sample, prediction) => {
    if (!prediction.hasSpeed) return startFrom(sample, false);
    const { innovationX, innovationY, isWild } = prediction;
    const gain = isWild ? 0 : prediction.variance / (prediction.variance + sample.noise.scatter);
    sample.isWild = isWild;
    sample.slipX = gain * innovationX;
    sample.slipY = gain * innovationY;
    sample.x += sample.slipX - innovationX;
    sample.y += sample.slipY - innovationY;
    sample.smootherGain = variance / prediction.variance;
    variance = (1 - gain) * prediction.variance;
    return complete(sample);
  };

  /** Takes a sample's reported place as it is. */
  const startFrom = (sample, hasJumped) => {
    if (hasJumped && sample.gapMs <= OUTAGE_MS) {
      const { innovationX, innovationY } = predictReading(last, variance, sample.reading, verdict);
      [sample.slipX, sample.slipY] = [innovationX, innovationY];
    }
    sample.hasJumped = hasJumped;
    variance = sample.noise.scatter;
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
    const prediction = predictReading(last, variance, reading, verdict);
    if (!prediction.isWild) return [fuse(sample, prediction)];

    // Stray fixes that agree with each other are the receiver's new truth.
    const stray = reading.tMs - trustedMs > STRAYS.leastMs && strayBorneOutBy(reading);
    if (stray && stray.tMs > last.tMs) {
      const first = sampleOf(stray);
      return [startFrom(first, first.gapMs <= OUTAGE_MS), ...place(reading, false)];
    }
    if (strays.length === 0) strayedMs = reading.tMs;
    if (stray || reading.tMs - strayedMs > STRAYS.mostMs) return [startFrom(sample, true)];
    strays = [...strays, reading].slice(-STRAYS.kept);
    return prediction.hasBearing && sample.gapMs <= OUTAGE_MS ? [fuse(sample, prediction)] : NONE;
  };

  const read = (fix) => {
    // The rate takes some fixes to show, but a phone that takes over must not pass for the other.
    const isFast = receiver.isFast && fix.tMs - lastReading.tMs < 3 * SAMPLE_INTERVAL_MS;
    const check = isFast ? fastCheck : slowCheck;
    verdict = check.verdict;
    lastReading = readingOf(fix, plane, lastReading);
    const { tMs, x, y, speed } = lastReading;
    const bearing = verdict.trustsBearing ? lastReading.bearing : null;
    // The check comes second, or a wild fix would discredit the speed and heading that expose it.
    const samples = place({ tMs, x, y, speed, bearing }, receiver.isNewSource);
    check.add(lastReading, strays.length === 1);
    receiver.errorM = verdict.noise.errorM;
    return samples;
  };

  /** The samples that this fix settles: none, its own, or a waiting one and its own. */
  const add = (fix) => {
    watch.add(fix);
    if (isStale(fix, lastFix)) return NONE;
    lastFix = fix;
    const isDue = !lastReading || fix.tMs - lastReading.tMs >= SAMPLE_INTERVAL_MS;
    return isDue || receiver.isNewSource ? read(fix) : NONE;
  };

  /** At the end of a log: the sample of its last fix, if that was passed over. */
  const flush = () => (lastFix && lastFix.tMs > lastReading.tMs ? read(lastFix) : NONE);

  return { add, flush, receiver };
};
