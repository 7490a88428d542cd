import { repeat } from "../jobs.js";
import { crossingOf } from "../laps/gate.js";
import { floorIndex, lengthOf, mix, wrapRadians } from "../numbers.js";

// A course is the usual way round: a closed line of knots, about five a second, held as columns.
// `timeS` is when a usual lap reaches each knot, and `speed` and `bearing` are what the receiver
// usually reports there. The last knot is the first again. A place on it is given either as a
// knot number with a fraction, or as `courseS`, a time of that usual lap.

export const valueAtKnot = (column, knot) => {
  const index = Math.min(column.length - 2, Math.floor(knot));
  return mix(column[index], column[index + 1], knot - index);
};

/** The knot at a time of the usual lap, which may lie in the lap before or after. */
export const knotAt = ({ timeS, lapS, count }, courseS) => {
  const inLapS = courseS - lapS * Math.floor(courseS / lapS);
  // Knots are nearly even in time, so a guess is a step or two from the answer.
  let index = Math.min(count - 1, Math.floor((inLapS / lapS) * count));
  for (let steps = 0; inLapS < timeS[index] || inLapS > timeS[index + 1]; steps++) {
    if (steps < 8) index += inLapS < timeS[index] ? -1 : 1;
    else index = floorIndex(count, (i) => timeS[i], inLapS);
    if (steps >= 8 || index === count - 1) break;
  }
  return index + (inLapS - timeS[index]) / (timeS[index + 1] - timeS[index]);
};

/** A rising column, such as a lap's times, carried on into the laps before and after. */
export const risingValueAt = (course, column, courseS) =>
  valueAtKnot(column, knotAt(course, courseS)) +
  Math.floor(courseS / course.lapS) * (column[course.count] - column[0]);

/** The time of the usual lap at which it has come `metres`, which may be more than a lap. */
export const courseSecondsAt = ({ distM, timeS, lengthM, lapS, count }, metres) => {
  const laps = Math.floor(metres / lengthM);
  const inLapM = metres - laps * lengthM;
  const index = floorIndex(count, (i) => distM[i], inLapM);
  const share = (inLapM - distM[index]) / (distM[index + 1] - distM[index] || 1);
  return laps * lapS + mix(timeS[index], timeS[index + 1], share);
};

export const placeAt = (course, courseS) => {
  const knot = knotAt(course, courseS);
  const index = Math.min(course.count - 1, Math.floor(knot));
  const share = knot - index;
  const { x, y, angle, speed, bearing, yawRate, acceleration } = course;
  const heading = angle[index] + share * wrapRadians(angle[index + 1] - angle[index]);
  return {
    courseS,
    x: x[index] + share * (x[index + 1] - x[index]),
    y: y[index] + share * (y[index + 1] - y[index]),
    east: Math.cos(heading),
    north: Math.sin(heading),
    speed: speed[index] + share * (speed[index + 1] - speed[index]),
    bearing: bearing[index] + share * wrapRadians(bearing[index + 1] - bearing[index]),
    yawRate: yawRate[index],
    acceleration: acceleration[index],
  };
};

const SLOPE_REACH = 2;

/** A job that completes a course from `x, y, timeS`, and `speed, bearing` if they are known yet. */
export function* completeCourse(parts) {
  const { x, y, timeS } = parts;
  const count = x.length - 1;
  const lapS = timeS[count];
  const column = () => new Float64Array(count + 1);
  const [angle, distM, yawRate, acceleration] = [column(), column(), column(), column()];
  const speed = parts.speed ?? column();
  const bearing = parts.bearing ?? angle.slice();
  const secondsBetween = (from, to) => timeS[to] - timeS[from] + (to < from ? lapS : 0);

  yield* repeat(count + 1, 1.2, (i) => {
    const before = (i + count - 1) % count;
    const after = (i + 1) % count;
    angle[i] = Math.atan2(y[after] - y[before], x[after] - x[before]);
    if (i > 0) distM[i] = distM[i - 1] + lengthOf(x[i] - x[i - 1], y[i] - y[i - 1]);
    if (parts.speed) return;
    speed[i] = lengthOf(x[after] - x[before], y[after] - y[before]) / secondsBetween(before, after);
    bearing[i] = angle[i];
  });
  yield* repeat(count, 1, (i) => {
    const before = (i + count + 1 - SLOPE_REACH) % count;
    const after = (i + SLOPE_REACH) % count;
    const seconds = secondsBetween(before, after);
    yawRate[i] = wrapRadians(bearing[after] - bearing[before]) / seconds;
    acceleration[i] = (speed[after] - speed[before]) / seconds;
  });
  const lengthM = distM[count];
  return { ...parts, count, lapS, lengthM, angle, distM, speed, bearing, yawRate, acceleration };
}

const SEARCH_STRIDE = 3;
const SAME_WAY_COSINE = 0.6;
// Of two stretches side by side, this many metres count as much as being a whole lap out.
const LIKELY_PLACE_M = 25;

/** Where on the course a sample is, within `reachM`, or null. It favours `likelyS`, if given. */
export const locate = (course, sample, reachM, likelyS) => {
  const { x, y, angle, timeS, count, lapS } = course;
  const speed = lengthOf(sample.vx, sample.vy) || 1;
  const coarseM = reachM + (SEARCH_STRIDE * 3 * course.lengthM) / count;
  let best = null;
  for (let from = 0; from < count; from += SEARCH_STRIDE) {
    if (Math.abs(x[from] - sample.x) > coarseM || Math.abs(y[from] - sample.y) > coarseM) continue;
    for (let i = from; i < Math.min(count, from + SEARCH_STRIDE); i++) {
      const agreement = (Math.cos(angle[i]) * sample.vx + Math.sin(angle[i]) * sample.vy) / speed;
      if (agreement < SAME_WAY_COSINE) continue;
      const [dx, dy] = [x[i + 1] - x[i], y[i + 1] - y[i]];
      const along = ((sample.x - x[i]) * dx + (sample.y - y[i]) * dy) / (dx * dx + dy * dy || 1);
      const share = Math.min(1, Math.max(0, along));
      const awayM = lengthOf(sample.x - x[i] - share * dx, sample.y - y[i] - share * dy);
      if (awayM > reachM) continue;
      const courseS = mix(timeS[i], timeS[i + 1], share);
      const lapsOut = likelyS === null ? 0 : (courseS - likelyS) / lapS;
      const cost = awayM + LIKELY_PLACE_M * Math.sqrt(Math.abs(lapsOut - Math.round(lapsOut)));
      if (!best || cost < best.cost) best = { courseS, cost };
    }
  }
  return best && best.courseS;
};

/** A job that finds the knot where the course goes most squarely through `gate`, or null. */
export function* knotOfGate({ x, y, count }, gate, reachM) {
  const nearM = gate.halfWidthM + reachM + 30;
  let best = null;
  for (let i = 0; i < count; i++) {
    if (Math.abs(x[i] - gate.x) > nearM || Math.abs(y[i] - gate.y) > nearM) continue;
    const [from, to] = [i, i + 1].map((knot) => ({ tMs: knot, x: x[knot], y: y[knot] }));
    const crossing = crossingOf(gate, from, to, reachM);
    if (crossing && crossing.beyondM < (best?.beyondM ?? Infinity)) best = crossing;
  }
  yield 0.15 * count;
  return best && best.tMs;
}
