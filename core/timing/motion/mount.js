import { repeat } from "../jobs.js";
import { floorIndex, wrapRadians } from "../numbers.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { cross, dot, norm, plus, scaled, squareTo, unit, ZERO } from "./vectors.js";

// Assumed: a stretch is long beside the error in a receiver's lag, and short beside a corner.
const STRETCH = { leastMs: 1900, slowestMps: 5, fewest: 10 };
// Assumed: a sensor that correlates less with the receiver does not move with the car. A poor
// receiver's speed may itself be at fault, so the cornering force can vouch for the accelerometer.
const CORRELATION = { turn: 0.8, force: 0.7, leastForce: 0.4 };

// Assumed: a firm phone in a car feels most of the cornering, along an axis square to the braking.
const FIRM = { leastSway: 0.5, mostCosine: 0.6 };

/** The ticks' sums at `tMs`, or null if the sensors were silent then. */
const sumsAt = (ticks, tMs) => {
  const index = floorIndex(ticks.length - 1, (i) => ticks[i].tMs, tMs);
  const [from, to] = [ticks[index], ticks[index + 1]];
  const share = (tMs - from.tMs) / (to.tMs - from.tMs);
  if (share < 0 || share > 1 || from.sinceMs !== to.sinceMs) return null;
  const between = (a, b) => a && plus(scaled(a, 1 - share), b, share);
  return {
    push: between(from.push, to.push),
    turn: between(from.turn, to.turn),
    sinceMs: to.sinceMs,
  };
};

/** The mean motion between two samples, as the receiver saw it and as the phone felt it. */
const stretchOf = (from, to, ticks) => {
  const seconds = (to.tMs - from.tMs) / 1000;
  const lagMs = 500 * (to.noise.speedLagS + to.noise.bearingLagS);
  const [first, last] = [sumsAt(ticks, from.tMs - lagMs), sumsAt(ticks, to.tMs - lagMs)];
  const isSeen =
    1000 * seconds < STRETCH.leastMs + OUTAGE_MS && first && first.sinceMs === last?.sinceMs;
  if (!isSeen || Math.min(from.speed, to.speed) < STRETCH.slowestMps) return null;
  const yawRate = wrapRadians(Math.atan2(to.vy, to.vx) - Math.atan2(from.vy, from.vx)) / seconds;
  return {
    // Acceleration forwards and leftwards, and yaw rate.
    car: [(to.speed - from.speed) / seconds, (yawRate * (from.speed + to.speed)) / 2, yawRate],
    force: scaled(plus(last.push, first.push, -1), 1 / seconds),
    rotation: last.turn ? scaled(plus(last.turn, first.turn, -1), 1 / seconds) : ZERO,
  };
};

const [FORWARDS, LEFTWARDS, YAW] = [0, 1, 2];

/** A job that gives a vector's mean over the stretches, and its covariance with each of `car`. */
function* momentsOf(stretches, name) {
  const share = 1 / stretches.length;
  const mean = stretches.reduce((sum, stretch) => plus(sum, stretch[name], share), ZERO);
  let [withCar, withItself] = [
    [ZERO, ZERO, ZERO],
    [ZERO, ZERO, ZERO],
  ];
  yield* repeat(stretches.length, 5, (i) => {
    const off = plus(stretches[i][name], mean, -1);
    withCar = withCar.map((sum, part) => plus(sum, off, share * stretches[i].car[part]));
    withItself = withItself.map((sum, axis) => plus(sum, off, share * off[axis]));
  });
  const varianceAlong = (axis) =>
    dot(
      axis,
      withItself.map((row) => dot(row, axis)),
    );
  return { mean, withCar, varianceAlong };
}

/**
 * A job that finds how the phone sits in the vehicle, from driving: the axis that turns as the
 * heading does is `up`, and the one that is pushed as the speed changes is `forward`. It gives those
 * and `left` in the phone's axes, with what the sensors read on a straight at a steady speed
 * (`restForce`, `restRotation`), and whether each sensor follows the car. Null with too little driving.
 */
export function* fitMount(samples, ticks) {
  if (ticks.length < 2) return null;
  const stretches = [];
  let from = samples[0];
  for (const to of samples) {
    if (to.tMs - from.tMs < STRETCH.leastMs) continue;
    const stretch = stretchOf(from, to, ticks);
    if (stretch) stretches.push(stretch);
    from = to;
    yield 15;
  }
  if (stretches.length < STRETCH.fewest) return null;
  const car = yield* momentsOf(stretches, "car");
  const force = yield* momentsOf(stretches, "force");
  const rotation = yield* momentsOf(stretches, "rotation");
  const correlation = (sensor, axis, part) =>
    dot(sensor.withCar[part], axis) /
    Math.sqrt(sensor.varianceAlong(axis) * car.withCar[part][part]);

  // Least squares: the force that comes with each acceleration, the other held still.
  const [[forwards, shared], [, leftwards]] = car.withCar;
  const response = (own, other, otherVariance) =>
    scaled(
      plus(scaled(force.withCar[own], otherVariance), force.withCar[other], -shared),
      1 / (forwards * leftwards - shared * shared),
    );
  const [pushed, swayed] = [
    response(FORWARDS, LEFTWARDS, leftwards),
    response(LEFTWARDS, FORWARDS, forwards),
  ];

  const turned = unit(rotation.withCar[YAW]);
  const followsTurns = correlation(rotation, turned, YAW) > CORRELATION.turn;
  const up = followsTurns ? turned : unit(cross(pushed, swayed));
  const forward = unit(squareTo(plus(pushed, cross(swayed, up)), up));
  // A motorcycle leans until it feels no force to the side.
  const followsSway = norm(swayed) > FIRM.leastSway;
  const isSquare = !followsSway || Math.abs(dot(unit(pushed), unit(swayed))) < FIRM.mostCosine;
  const left = cross(up, forward);
  const [withSpeed, withSway] = [
    correlation(force, forward, FORWARDS),
    correlation(force, left, LEFTWARDS),
  ];
  return {
    forward,
    left,
    up,
    restForce: plus(plus(force.mean, pushed, -car.mean[FORWARDS]), swayed, -car.mean[LEFTWARDS]),
    restRotation: plus(rotation.mean, up, -car.mean[YAW]),
    followsTurns,
    followsSpeed:
      isSquare &&
      Math.max(withSpeed, withSway) > CORRELATION.force &&
      withSpeed > CORRELATION.leastForce,
    followsSway,
  };
}
