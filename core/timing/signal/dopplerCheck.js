import { clamp, lengthOf, wrapRadians } from "../numbers.js";

const BASELINE_S = 0.9;
const LONGEST_BASELINE_S = 2.5;
const SHORTEST_CHORD_M = 6;
const MEMORY = 0.97;
const LONGEST_LAG_S = 1;
// Changes of velocity, squared and summed, that it takes to move the lag halfway from zero.
const LAG_PRIOR = 300;

const createVote = () => {
  let [agreed, contradicted] = [0, 0];
  return {
    cast: (agrees) => {
      agreed = MEMORY * agreed + (agrees ? 1 : 0);
      contradicted = MEMORY * contradicted + (agrees ? 0 : 1);
    },
    passes: () => agreed > 3 * contradicted,
  };
};

/**
 * Holds a receiver's speed and heading against its positions, about once a second. They count as
 * unknown while they disagree, which catches wrong units and conventions. It also measures how far
 * they lag behind the positions.
 */
export const createDopplerCheck = () => {
  const [speedVote, bearingVote] = [createVote(), createVote()];
  const verdict = { trustsSpeed: true, trustsBearing: true, lagS: 0 };
  let [lagSum, lagWeight] = [0, LAG_PRIOR];
  let anchor = null;
  let reckoned = null;

  const measureLag = (reading, dx, dy) => {
    const along = (wave) =>
      reading.speed * wave(reading.bearing) - anchor.speed * wave(anchor.bearing);
    const [dvx, dvy] = [along(Math.cos), along(Math.sin)];
    lagSum = 0.995 * lagSum + (dx - reckoned.x) * dvx + (dy - reckoned.y) * dvy;
    lagWeight = 0.995 * lagWeight + dvx * dvx + dvy * dvy;
    verdict.lagS = clamp(lagSum / Math.max(LAG_PRIOR, lagWeight), -LONGEST_LAG_S, LONGEST_LAG_S);
  };

  const judge = (reading) => {
    const [dx, dy] = [reading.x - anchor.x, reading.y - anchor.y];
    const chordM = lengthOf(dx, dy);
    if (chordM < SHORTEST_CHORD_M || reading.speed === null || anchor.speed === null) return;
    const speedAgrees = Math.abs(reckoned.pathM - chordM) < 0.2 * chordM + 2;
    speedVote.cast(speedAgrees);
    verdict.trustsSpeed = speedVote.passes();
    if (!speedAgrees || reading.bearing === null || anchor.bearing === null) return;
    const apart = wrapRadians(Math.atan2(reckoned.y, reckoned.x) - Math.atan2(dy, dx));
    const turn = wrapRadians(reading.bearing - anchor.bearing);
    const bearingAgrees = Math.abs(apart) < 0.2 + 2 / chordM + Math.abs(turn) / 2;
    bearingVote.cast(bearingAgrees);
    verdict.trustsBearing = bearingVote.passes();
    if (bearingAgrees) measureLag(reading, dx, dy);
  };

  /** `step` is what speed and heading say of the way from the reading before. */
  const add = (reading, step) => {
    if (anchor && step) {
      reckoned.pathM += step.pathM;
      reckoned.x += step.x;
      reckoned.y += step.y;
      const seconds = (reading.tMs - anchor.tMs) / 1000;
      if (seconds < BASELINE_S) return;
      if (seconds < LONGEST_BASELINE_S) judge(reading);
    }
    anchor = reading;
    reckoned = { pathM: 0, x: 0, y: 0 };
  };

  return { add, verdict };
};
