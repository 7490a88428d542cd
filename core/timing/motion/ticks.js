import { RADIANS_PER_DEGREE, STANDARD_GRAVITY } from "../../utils/geo.js";
import { mix } from "../numbers.js";
import { dot, plus, scaled, ZERO } from "./vectors.js";

/** Physical: a car's heading and speed change smoothly over this time. */
export const TICK_MS = 200;
export const TICK_S = TICK_MS / 1000;
// Assumed: over a longer silence, too much turning goes unmeasured.
const LONGEST_GAP_MS = 400;
// Physical: the full scale of a phone's sensors. A larger value is no reading.
const FULL_SCALE = { g: 32, dps: 4000 };

// Assumed: about as long as a kerb lasts.
const SHAKE_MEMORY_S = 0.5;

const vectorOf = (x, y, z, fullScale, unitSize) =>
  Math.abs(x ?? NaN) + Math.abs(y ?? NaN) + Math.abs(z ?? NaN) < 3 * fullScale
    ? scaled([x, y, z], unitSize)
    : null;

/** A channel row's `force` in m/s² and `rotation` in rad/s, each null if the row lacks it. */
const motionOf = ({ tMs, channels: c }) => ({
  tMs,
  force: vectorOf(c.phoneXG, c.phoneYG, c.phoneZG, FULL_SCALE.g, STANDARD_GRAVITY),
  rotation: vectorOf(c.phoneXDps, c.phoneYDps, c.phoneZDps, FULL_SCALE.dps, RADIANS_PER_DEGREE),
});

/** Vibration that is faster than the rows shows as noise, and makes a sum wander by this a second. */
const shakeAfter = (variance, before, now, seconds) => {
  const change = plus(now, before, -1);
  return mix(variance, (dot(change, change) / 6) * seconds, seconds / SHAKE_MEMORY_S);
};

/**
 * Sums the phone's motion rows, which averages vibration away. Given a row, it returns a tick
 * `{tMs, push, turn, sinceMs}` if one has just passed, or else null. `push` (m/s) and `turn` (rad,
 * null with no gyroscope) are the sums since `sinceMs`, when the present unbroken run of rows began.
 * `pushShake` and `turnShake` are the variances that vibration adds to them in a second.
 * Ticks fall on whole multiples of TICK_MS, so they do not depend on which row came first.
 */
export const createTicker = () => {
  let last = null;
  let [push, turn, sinceMs] = [ZERO, ZERO, 0];
  let [pushShake, turnShake] = [0, 0];

  return (row) => {
    const now = motionOf(row);
    const stepMs = now.tMs - last?.tMs;
    if (!now.force || !Number.isFinite(now.tMs) || (stepMs <= 0 && stepMs > -LONGEST_GAP_MS))
      return null;
    const before = last;
    last = now;
    if (!(Math.abs(stepMs) < LONGEST_GAP_MS) || !now.rotation !== !before.rotation) {
      [push, turn, sinceMs] = [ZERO, now.rotation && ZERO, now.tMs];
      return null;
    }
    const force = plus(before.force, now.force);
    const rotation = turn && plus(before.rotation, now.rotation);
    push = plus(push, force, stepMs / 2000);
    turn &&= plus(turn, rotation, stepMs / 2000);
    pushShake = shakeAfter(pushShake, before.force, now.force, stepMs / 1000);
    if (turn) turnShake = shakeAfter(turnShake, before.rotation, now.rotation, stepMs / 1000);
    const tMs = TICK_MS * Math.floor(now.tMs / TICK_MS);
    if (tMs <= before.tMs) return null;
    const back = (tMs - now.tMs) / 2000;
    return {
      tMs,
      push: plus(push, force, back),
      turn: turn && plus(turn, rotation, back),
      pushShake,
      turnShake,
      sinceMs,
    };
  };
};
