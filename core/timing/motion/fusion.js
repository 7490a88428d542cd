import { placeAt, risingValueAt } from "../delta/course.js";
import { PACE, PLACE, SIDE, SIDE_RATE, sidePullOf } from "../delta/processModel.js";
import { mix, square } from "../numbers.js";
import { FIRST_WATCH, hasMoved, watchAfter } from "./mountWatch.js";
import { TICK_S } from "./ticks.js";
import { pushOf, turnOf } from "./usualMotion.js";

/** Two more states: what each sum holds beyond the usual lap's, whatever the car's place and pace. */
const [TURN_OFFSET, PUSH_OFFSET] = [10, 11];
export const MOST_STATES = 12;
const TURN = [TURN_OFFSET, PLACE, SIDE_RATE, SIDE, PACE];
const PUSH = [PUSH_OFFSET, PLACE, PACE, SIDE, SIDE_RATE];

/** Fitted: how far each sum strays from the usual lap's at one tick, and wanders in a second. */
const STRAY = {
  turnRad: 0.045,
  turnPerYawRate: 0.07,
  turnWanderRad: 0.005,
  pushMps: 0.6,
  pushWanderMps: 0.35,
  // What each variance gains for a unit of the measured vibration, and of the mount's wobble.
  turnPerWobble: 1,
  turnWanderPerShake: 0.2,
  turnWanderPerWobble: 0.05,
  pushWanderPerShake: 6,
  pushWanderPerWobble: 100,
};
const DISTRUST = {
  // Assumed: an innovation of more deviations than this moves only the offset.
  knockSigmas: 5,
  // Fitted: the mean square of a sound sensor's innovations, in deviations. A sensor's variances are
  // multiplied by its distrust, which grows while they are larger.
  usualSurprise: 0.9,
  // Assumed: how much one tick can say, and the distrust at which a gyroscope is given up.
  share: 0.06,
  mostSurprise: 30,
  most: 30,
};
// Physical: at a walking pace, the way that a car points says nothing of where it is going.
const SLOWEST_MPS = 5;
const UNKNOWN_VARIANCE = 100;

const NO_MEMORY = {
  // The run of ticks that the offsets belong to, or null while they are unknown.
  sinceMs: null,
  turnDistrust: 1,
  pushDistrust: 1,
  watch: FIRST_WATCH,
  // A mount that the phone has left. Its sensors go unused until a whole lap gives the next.
  leftMount: null,
};

const slopeAt = (course, column, courseS) =>
  (risingValueAt(course, column, courseS + TICK_S) -
    risingValueAt(course, column, courseS - TICK_S)) /
  (2 * TICK_S);

/**
 * Holds the phone's summed turning and acceleration against the usual lap's. Each corner pins the
 * car's place, whatever the receiver says, and each change of speed shows in the pace at once.
 */
export const createFusion = (filter, memory = { ...NO_MEMORY }) => {
  const { state, covariance } = filter;

  /** Takes in one sum, and returns how much the sensor is now distrusted. */
  const observeSum = (indexes, jacobian, innovation, stray, wander, distrust) => {
    const offset = indexes[0];
    if (memory.sinceMs === null) {
      state[offset] += innovation;
      covariance[offset][offset] += UNKNOWN_VARIANCE;
      return distrust;
    }
    covariance[offset][offset] += distrust * wander * TICK_S;
    const surprise = filter.observe(
      indexes,
      jacobian,
      innovation,
      distrust * stray,
      DISTRUST.knockSigmas,
    );
    return Math.max(
      1,
      distrust *
        mix(1, Math.min(surprise / DISTRUST.usualSurprise, DISTRUST.mostSurprise), DISTRUST.share),
    );
  };

  const observeTurn = (course, tick, speed) => {
    const { turn, mount } = course.motion;
    const yawRate = slopeAt(course, turn, state[PLACE]);
    const wobble = mount.wobble + memory.watch.wobble;
    const pull = sidePullOf(state);
    const across = (state[SIDE_RATE] - pull * state[SIDE]) / speed;
    const predicted = risingValueAt(course, turn, state[PLACE]) + across + state[TURN_OFFSET];
    memory.turnDistrust = observeSum(
      TURN,
      [1, yawRate, 1 / speed, -pull / speed, 0],
      turnOf(tick, mount) - predicted,
      square(STRAY.turnRad) + STRAY.turnPerWobble * wobble + square(STRAY.turnPerYawRate * yawRate),
      square(STRAY.turnWanderRad) +
        STRAY.turnWanderPerWobble * wobble +
        STRAY.turnWanderPerShake * tick.turnShake,
      memory.turnDistrust,
    );
  };

  const observePush = (course, tick, { speed, yawRate }) => {
    const { push, mount } = course.motion;
    const faster = (state[PACE] - 1) * speed - yawRate * state[SIDE];
    const predicted = risingValueAt(course, push, state[PLACE]) + faster + state[PUSH_OFFSET];
    memory.pushDistrust = observeSum(
      PUSH,
      [1, state[PACE] * slopeAt(course, push, state[PLACE]), speed, -yawRate, 0],
      pushOf(tick, mount) - predicted,
      square(STRAY.pushMps),
      square(STRAY.pushWanderMps) +
        STRAY.pushWanderPerWobble * memory.watch.wobble +
        STRAY.pushWanderPerShake * tick.pushShake,
      memory.pushDistrust,
    );
  };

  const observe = (course, tick) => {
    if (state.length === TURN_OFFSET) filter.addStates([0, 0]);
    const { mount } = course.motion;
    if (mount === memory.leftMount) return;
    memory.watch = watchAfter(memory.watch, tick, mount);
    if (hasMoved(memory.watch, mount.wobble) || memory.turnDistrust > DISTRUST.most) {
      Object.assign(memory, NO_MEMORY, { leftMount: mount });
      return;
    }
    const place = placeAt(course, state[PLACE]);
    const speed = state[PACE] * place.speed;
    if (speed < SLOWEST_MPS || tick.sinceMs !== memory.sinceMs) memory.sinceMs = null;
    if (speed < SLOWEST_MPS) return;
    if (course.motion.mount.followsSpeed) observePush(course, tick, place);
    observeTurn(course, tick, speed);
    memory.sinceMs = tick.sinceMs;
  };

  /** Keeps the offsets true when the place `fromS` on one course becomes `toS` on another. */
  const move = (from, fromS, to, toS) => {
    if (from.motion?.mount !== to.motion?.mount) memory.sinceMs = null;
    if (memory.sinceMs === null) return;
    const change = (name) =>
      risingValueAt(to, to.motion[name], toS) - risingValueAt(from, from.motion[name], fromS);
    state[TURN_OFFSET] -= change("turn");
    state[PUSH_OFFSET] -= change("push");
  };

  return { observe, move, fork: (forked) => createFusion(forked, { ...memory }) };
};
