import { repeat } from "../jobs.js";
import { crossingOf, pastGateM } from "../laps/gate.js";
import { clamp, floorIndex, lengthOf, mix, wrapRadians } from "../numbers.js";

// A course is the usual way round: a line of knots, about five a second, held as columns. `timeS`
// is when a usual lap reaches each knot, and `x`, `y`, `speed` and `bearing` are what the receiver
// usually reports there. `doubt` is the variance that a knot has beyond the course's own `noise`.
// The last knot is the first again, unless the course `isOpen`, from point to point. A place is
// given either as a knot number with a fraction, or as `courseS`, a time of the usual lap.

export const valueAtKnot = (column, knot) => {
  const index = clamp(Math.floor(knot), 0, column.length - 2);
  return column[index] + (knot - index) * (column[index + 1] - column[index]);
};

const lapsIn = (course, value, perLap) => (course.isOpen ? 0 : Math.floor(value / perLap));

/** The knot at which a rising column has `value`. A good `guess` is a few knots from it. */
const knotWhere = (column, value, guess) => {
  const last = column.length - 2;
  let index = clamp(Math.floor(guess), 0, last);
  for (let steps = 0; ; steps++) {
    if (value < column[index] && index > 0) index--;
    else if (value > column[index + 1] && index < last) index++;
    else break;
    if (steps === 12) index = floorIndex(last + 1, (i) => column[i], value);
  }
  return index + (value - column[index]) / (column[index + 1] - column[index]);
};

/** The knot at a time of the usual lap, which may lie before its start or after its end. */
const knotAt = (course, courseS) => {
  const { timeS, lapS, count } = course;
  const inLapS = courseS - lapS * lapsIn(course, courseS, lapS);
  return knotWhere(timeS, inLapS, (inLapS / lapS) * count);
};

/** A column that adds up, such as a lap's times, carried on into the laps before and after. */
export const risingValueAt = (course, column, courseS) =>
  valueAtKnot(column, knotAt(course, courseS)) +
  lapsIn(course, courseS, course.lapS) * (column[course.count] - column[0]);

export const metresBetween = (course, fromS, toS) =>
  risingValueAt(course, course.distM, toS) - risingValueAt(course, course.distM, fromS);

/** The place that lies `metres` further round the course. */
export const placeAfter = (course, courseS, metres) => {
  const { distM, timeS, lengthM, lapS } = course;
  const from = knotAt(course, courseS);
  const toM = valueAtKnot(distM, from) + metres;
  const laps = lapsIn(course, toM, lengthM);
  const to = knotWhere(distM, toM - laps * lengthM, from);
  return (laps + lapsIn(course, courseS, lapS)) * lapS + valueAtKnot(timeS, to);
};

export const placeAt = (course, courseS) => {
  const knot = knotAt(course, courseS);
  const index = clamp(Math.floor(knot), 0, course.count - 1);
  // Beyond its ends, an open course runs straight on at a steady speed.
  const share = clamp(knot - index, 0, 1);
  const { x, y, speed, bearing } = course;
  const heading = bearing[index] + share * wrapRadians(bearing[index + 1] - bearing[index]);
  return {
    courseS,
    x: x[index] + (knot - index) * (x[index + 1] - x[index]),
    y: y[index] + (knot - index) * (y[index + 1] - y[index]),
    bearing: heading,
    east: Math.cos(heading),
    north: Math.sin(heading),
    speed: speed[index] + share * (speed[index + 1] - speed[index]),
    yawRate: course.yawRate[index],
    acceleration: course.acceleration[index],
    doubt: course.doubt[index],
  };
};

/** How far past `gate` the course ends, in seconds, once it is moved by `dx, dy`. */
export const secondsPastGate = (course, gate, dx, dy) => {
  const { x, y, east, north, speed } = placeAt(course, course.lapS);
  const closingMps = speed * (east * gate.normalX + north * gate.normalY);
  return clamp(pastGateM(gate, { x: x + dx, y: y + dy }) / closingMps || 0, -1, 1);
};

// Assumed: rates are taken over this many knots either side.
const SLOPE_REACH = 2;

/** A job that works out a course's lengths and rates from its other columns. */
export function* completeCourse(parts) {
  const { x, y, timeS, speed, bearing, doubt } = parts;
  const count = timeS.length - 1;
  const [distM, yawRate, acceleration] = [0, 0, 0].map(() => new Float64Array(count + 1));
  yield* repeat(count, 2, (i) => {
    const before = Math.max(0, i + 1 - SLOPE_REACH);
    const after = Math.min(count, i + SLOPE_REACH);
    const seconds = timeS[after] - timeS[before];
    yawRate[i] = wrapRadians(bearing[after] - bearing[before]) / seconds;
    acceleration[i] = (speed[after] - speed[before]) / seconds;
    // Where the line is in doubt it may hold a jump, and the speed tells the distance better.
    const bySpeed = ((speed[i] + speed[i + 1]) / 2) * (timeS[i + 1] - timeS[i]);
    const byLine = lengthOf(x[i + 1] - x[i], y[i + 1] - y[i]) || bySpeed;
    distM[i + 1] = distM[i] + mix(bySpeed, byLine, 1 / (1 + doubt[i] + parts.noise.swing));
  });
  const [lapS, lengthM] = [timeS[count], distM[count]];
  return { ...parts, count, lapS, lengthM, distM, yawRate, acceleration };
}

const SEARCH_STRIDE = 3;
// Assumed: a car within about 50° of a stretch may be on it.
const SAME_WAY_COSINE = 0.6;
// Assumed: of two stretches side by side, this many metres count as much as being a whole lap out.
const LIKELY_PLACE_M = 25;

/** Where on the course a sample is, within `reachM`, or null. It favours `likelyS`, if given. */
export const locate = (course, sample, reachM, likelyS) => {
  const { x, y, bearing, timeS, count, lapS } = course;
  const speed = lengthOf(sample.vx, sample.vy) || 1;
  const coarseM = reachM + (SEARCH_STRIDE * 3 * course.lengthM) / count;
  let best = null;
  for (let from = 0; from < count; from += SEARCH_STRIDE) {
    if (Math.abs(x[from] - sample.x) > coarseM || Math.abs(y[from] - sample.y) > coarseM) continue;
    for (let i = from; i < Math.min(count, from + SEARCH_STRIDE); i++) {
      const agreement =
        (Math.cos(bearing[i]) * sample.vx + Math.sin(bearing[i]) * sample.vy) / speed;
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
