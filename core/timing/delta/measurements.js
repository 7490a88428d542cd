// Each measurement takes the course as straight and even around `place`, the predicted place.
import { square, wrapRadians } from "../numbers.js";
import {
  DRIFT_X,
  DRIFT_Y,
  LAG,
  PACE,
  PLACE,
  SIDE,
  SIDE_RATE,
  sidePullOf,
  SWING_X,
  SWING_Y,
} from "./processModel.js";

/** Fitted: what each measurement errs by at least, and with the motion and the measured noise. */
const ERROR = {
  speedMps: 0.35,
  speedPerAcceleration: 0.15,
  speedPerScatter: 0.04,
  speedPerSwing: 0.5,
  speedPerSudden: 1,
  bearingRad: 0.025,
  bearingPerYawRate: 0.13,
  bearingPerScatter: 0.0003,
  bearingPerSwing: 0.0004,
  alongM: 0.2,
  acrossM: 0.8,
  positionPerSwing: 0.03,
  // A knot's doubt is shared by the knots around it, so it counts for more than fresh noise would.
  doubtTimes: 3,
};
/** Fitted: an innovation of more deviations than this is a sudden act of the driver's. */
const SUDDEN = { speed: 2, bearing: 2, along: 5, across: 2 };

const SPEED = [PACE, PLACE, SIDE, LAG, SIDE_RATE];
const BEARING = [SIDE_RATE, PLACE, SIDE, LAG, PACE];
const ALONG = [PLACE, DRIFT_X, DRIFT_Y, SWING_X, SWING_Y];
const ACROSS = [SIDE, DRIFT_X, DRIFT_Y, SWING_X, SWING_Y];

/** Metres driven for each second of the course: fewer on the inside of a corner. */
const strideAt = (place, sideM) => Math.max(place.speed / 2, place.speed - place.yawRate * sideM);

/** A `sudden` slip between speed and position may be the fault of either. */
export const observeSpeed = (filter, speed, place, noise, sudden) => {
  const pace = filter.state[PACE];
  const stride = strideAt(place, filter.state[SIDE]);
  const change = pace * place.acceleration;
  const jacobian = [stride, change, -pace * place.yawRate, -change, 0];
  const variance =
    square(ERROR.speedMps) +
    square(ERROR.speedPerAcceleration * change) +
    ERROR.speedPerScatter * noise.scatter +
    ERROR.speedPerSwing * noise.swing +
    ERROR.speedPerSudden * sudden;
  filter.observe(SPEED, jacobian, speed - pace * stride, variance, SUDDEN.speed);
};

export const observeBearing = (filter, { bearing, speed }, place, lagS, noise) => {
  const { state } = filter;
  const { yawRate } = place;
  const pull = sidePullOf(state);
  const sideways = state[SIDE_RATE] - pull * state[SIDE];
  const aheadS = state[PLACE] - (lagS + state[LAG]) * state[PACE] - place.courseS;
  const predicted = place.bearing + yawRate * aheadS + sideways / speed;
  const jacobian = [1 / speed, yawRate, -pull / speed, -yawRate, -yawRate * lagS];
  const variance =
    square(ERROR.bearingRad) +
    square(ERROR.bearingPerYawRate * yawRate) +
    ERROR.bearingPerScatter * noise.scatter +
    ERROR.bearingPerSwing * noise.swing;
  filter.observe(BEARING, jacobian, wrapRadians(bearing - predicted), variance, SUDDEN.bearing);
};

const offsetX = (state, point, place) => point.x - place.x - state[DRIFT_X] - state[SWING_X];
const offsetY = (state, point, place) => point.y - place.y - state[DRIFT_Y] - state[SWING_Y];

/** How far a reported `point` lies ahead of `place`, once the receiver's errors are taken out. */
export const aheadOf = (state, point, place) =>
  offsetX(state, point, place) * place.east + offsetY(state, point, place) * place.north;

export const leftOf = (state, point, place) =>
  offsetY(state, point, place) * place.east - offsetX(state, point, place) * place.north;

export const observePosition = (filter, point, place, noise) => {
  const { state } = filter;
  const { east, north } = place;
  const variance =
    noise.scatter + ERROR.positionPerSwing * noise.swing + ERROR.doubtTimes * place.doubt;
  filter.observe(
    ACROSS,
    [1, -north, east, -north, east],
    leftOf(state, point, place) - state[SIDE],
    variance + square(ERROR.acrossM),
    SUDDEN.across,
  );
  const stride = strideAt(place, state[SIDE]);
  filter.observe(
    ALONG,
    [stride, east, north, east, north],
    aheadOf(state, point, place) - stride * (state[PLACE] - place.courseS),
    variance + square(ERROR.alongM),
    SUDDEN.along,
  );
};
