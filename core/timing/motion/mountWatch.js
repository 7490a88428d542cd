import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { mix } from "../numbers.js";
import { TICK_S } from "./ticks.js";
import { dot, plus, squareTo, ZERO } from "./vectors.js";

const WATCH = {
  // Assumed: a tilt is forgotten sooner than a hill goes by, and the force is averaged over longer.
  tiltMemoryS: 2,
  wobbleMemoryS: 5,
  // Physical: a car pitches and rolls by under 8° in that time. Assumed: a mount that gives may
  // reach this many times its usual wobble.
  knockRad: 8 * RADIANS_PER_DEGREE,
  knockWobbles: 7,
  // Physical: a phone that has turned by 45° feels this share of gravity along its old vertical.
  leastUpright: 0.7,
};

export const FIRST_WATCH = { tick: null, tilt: ZERO, wobble: 0, upright: 1 };

/**
 * Follows how the phone moves apart from turning with the vehicle, which needs no receiver. `tilt` is
 * its recent rotation about level axes, `wobble` the mean square of that, and `upright` the share of
 * gravity that it feels along the mount's vertical.
 */
export const watchAfter = (watch, tick, { up, restRotation, restForce }) => {
  if (watch.tick?.sinceMs !== tick.sinceMs) return { ...watch, tick };
  const seconds = (tick.tMs - watch.tick.tMs) / 1000;
  const turned = plus(plus(tick.turn, watch.tick.turn, -1), restRotation, -seconds);
  const tilt = plus(squareTo(turned, up), watch.tilt, 1 - TICK_S / WATCH.tiltMemoryS);
  const upright = dot(plus(tick.push, watch.tick.push, -1), up) / seconds / dot(restForce, up);
  const share = TICK_S / WATCH.wobbleMemoryS;
  return {
    tick,
    tilt,
    wobble: mix(watch.wobble, dot(tilt, tilt), share),
    upright: mix(watch.upright, upright, share),
  };
};

/** Whether the phone has left a mount whose tilt usually has the mean square `usualWobble`. */
export const hasMoved = ({ tilt, upright }, usualWobble) =>
  Math.sqrt(dot(tilt, tilt)) > WATCH.knockRad + WATCH.knockWobbles * Math.sqrt(usualWobble) ||
  !(upright > WATCH.leastUpright);
