import { clamp, lengthOf, wrapRadians } from "../numbers.js";
import { createReceiverNoise } from "./receiverNoise.js";
import { chordShare, reckon } from "./reckoning.js";

// Assumed. A step is long enough to stand out of the scatter, and too short to hold a whole corner.
const STEP = { leastS: 0.75, mostS: 2.5, leastM: 6 };
// Physical: the nearest wrong unit, the mile, is 38% off, and a wrong convention averages 90°.
const TRUSTED = { speedShare: 0.22, bearingRad: 0.6, kept: 0.95 };

/** Whether a running mean of errors, none counted as over `mostError`, is within `tolerance`. */
const createTrust = (tolerance, mostError) => {
  let [sum, weight] = [0, 0];
  return (error) => {
    sum = TRUSTED.kept * sum + clamp(error, -mostError, mostError);
    weight = TRUSTED.kept * weight + 1;
    return Math.abs(sum) < tolerance * weight;
  };
};

/**
 * Holds a receiver's speed and heading against its positions, about once a second. They count as
 * unknown while they disagree grossly, which catches wrong units and conventions. What smaller
 * disagreement is left gives the receiver's `noise`.
 */
export const createDopplerCheck = () => {
  const trustsSpeed = createTrust(TRUSTED.speedShare, 1);
  const trustsBearing = createTrust(TRUSTED.bearingRad, Math.PI);
  const noise = createReceiverNoise();
  const verdict = { trustsSpeed: true, trustsBearing: true, noise: noise.current() };
  let [last, anchor, reckoned] = [null, null, null];
  let lastDirection = 0;

  const judge = (reading) => {
    const dx = reading.x - anchor.x;
    const dy = reading.y - anchor.y;
    const chordM = lengthOf(dx, dy);
    if (chordM < STEP.leastM) return;
    const direction = Math.atan2(dy, dx);
    const chordTurn = wrapRadians(direction - lastDirection);
    lastDirection = direction;
    verdict.trustsSpeed = trustsSpeed(reckoned.pathM / chordM - 1);
    if (!verdict.trustsSpeed) return;
    const apart = wrapRadians(direction - Math.atan2(reckoned.y, reckoned.x));
    if (reckoned.hasBearing) verdict.trustsBearing = trustsBearing(Math.abs(apart));
    if (reckoned.hasWildEnd) return;

    const hasBearing = reckoned.hasBearing && verdict.trustsBearing;
    const turn = hasBearing ? wrapRadians(reading.bearing - anchor.bearing) : 0;
    const reckonedM = hasBearing
      ? lengthOf(reckoned.x, reckoned.y)
      : reckoned.pathM * chordShare(chordTurn);
    noise.add({
      aheadM: chordM - reckonedM,
      leftM: hasBearing ? apart * reckonedM : 0,
      speedChange: reading.speed - anchor.speed,
      sidewaysChange: (turn * (reading.speed + anchor.speed)) / 2,
    });
    verdict.noise = noise.current();
  };

  /** A reading that `isWild` speaks for or against the speed and heading, but is not usual noise. */
  const add = (reading, isWild) => {
    const step = last && reckon(last, reading, verdict.noise);
    last = reading;
    if (step) {
      reckoned.pathM += step.pathM;
      reckoned.x += step.x;
      reckoned.y += step.y;
      reckoned.hasBearing &&= step.hasBearing;
      const seconds = (reading.tMs - anchor.tMs) / 1000;
      if (seconds < STEP.leastS) return;
      reckoned.hasWildEnd ||= isWild;
      if (seconds < STEP.mostS) judge(reading);
    }
    anchor = reading;
    reckoned = { pathM: 0, x: 0, y: 0, hasBearing: true, hasWildEnd: isWild };
  };

  return { add, verdict };
};
