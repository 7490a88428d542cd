import { repeat } from "../jobs.js";
import { clamp, lengthOf, mix, wrapRadians } from "../numbers.js";
import { pointOnCurve } from "../signal/curve.js";
import { driftVariance } from "../signal/receiverWatch.js";
import { visitKnots } from "./alignment.js";
import { completeCourse, placeAt } from "./course.js";

const KNOT_MS = 200;
const MOST_KNOTS = 2400;
const CLOSEST_KNOTS_M = 0.5;
const SEAM_KNOTS = 15;
// The course goes on following the driver, as the track and the line change.
const LEAST_SHARE = 0.12;

/** Brings the two ends of a column together, a few seconds either side of the line. */
const closeSeam = (column, apart = column.at(-1) - column[0]) => {
  const last = column.length - 1;
  const reach = Math.min(SEAM_KNOTS, last >> 1);
  for (let i = 0; i < reach; i++) {
    const shift = (apart / 2) * (1 - i / reach);
    column[i] += shift;
    column[last - i] -= shift;
  }
};

/** A job that gives the lap's points with hindsight, and the velocity at each. */
function* smoothPoints(samples) {
  const points = new Array(samples.length);
  let [shiftX, shiftY] = [0, 0];
  yield* repeat(samples.length, 1, (back) => {
    const i = samples.length - 1 - back;
    const { tMs, x, y, vx, vy } = samples[i];
    const later = samples[i + 1]?.hindsight;
    const pull = later?.fromMs === tMs ? later.pull : 0;
    shiftX = pull && pull * (shiftX + later.x);
    shiftY = pull && pull * (shiftY + later.y);
    points[i] = { tMs, x: x + shiftX, y: y + shiftY, vx, vy };
  });
  yield* repeat(samples.length, 1.5, (i) => {
    const [before, point, after] = [points[i - 1], points[i], points[i + 1]];
    if (!before || !after) return;
    const [earlierS, laterS] = [(point.tMs - before.tMs) / 1000, (after.tMs - point.tMs) / 1000];
    // Between close samples the positions say more than a heading that lags behind them.
    if (samples[i].bearing !== null && earlierS + laterS > 1) return;
    const slope = (key) =>
      (((point[key] - before[key]) * laterS) / earlierS +
        ((after[key] - point[key]) * earlierS) / laterS) /
      (earlierS + laterS);
    const [vx, vy] = [slope("x"), slope("y")];
    const speed = earlierS + laterS > 1 ? samples[i].dopplerSpeed : null;
    const scale = speed === null ? 1 : speed / (lengthOf(vx, vy) || 1);
    [point.vx, point.vy] = [vx * scale, vy * scale];
  });
  return points;
}

/** A job that moves the usual speed and bearing `share` of the way to those of the marked lap. */
function* blendDoppler(course, marks, share) {
  const [speed, bearing] = [course.speed.slice(), course.bearing.slice()];
  yield* repeat(marks.length, 3, (i) => {
    const mark = marks[i];
    const place = placeAt(course, mark.courseS);
    const { dopplerSpeed, bearing: reported, speed: actual } = mark.sample;
    mark.speedMiss = (dopplerSpeed ?? mark.pace * place.speed) - place.speed;
    mark.bearingMiss = reported === null || actual < 4 ? 0 : wrapRadians(reported - place.bearing);
    mark.missX = mark.driftX - mark.sideM * place.north;
    mark.missY = mark.driftY + mark.sideM * place.east;
  });
  yield* visitKnots(course, marks, 1, (knot, before, after, between) => {
    const at = clamp(between, 0, 1);
    speed[knot] = Math.max(
      1,
      speed[knot] + share.pace * mix(before.speedMiss, after.speedMiss, at),
    );
    bearing[knot] += share.line * mix(before.bearingMiss, after.bearingMiss, at);
  });
  closeSeam(speed);
  closeSeam(bearing, wrapRadians(bearing.at(-1) - bearing[0]));
  return { speed, bearing };
}

const noiseOf = (samples) => {
  const { accuracyM, scatter } = samples[samples.length >> 1];
  // Curves through the samples smooth away about half of their scatter.
  return { driftVariance: driftVariance(accuracyM), scatter: scatter / 2 };
};

/** A job that makes a course of one lap: curves through its samples, from line to line. */
export function* courseFromLap({ samples, startMs, timeMs }) {
  const points = yield* smoothPoints(samples);
  const steps = clamp(Math.round(timeMs / KNOT_MS), 8, MOST_KNOTS);
  const [xs, ys, times] = [[], [], []];
  let next = 1;
  yield* repeat(steps + 1, 1.5, (step) => {
    const tMs = startMs + (timeMs * step) / steps;
    while (next < points.length - 1 && points[next].tMs < tMs) next++;
    const { x, y } = pointOnCurve(points[next - 1], points[next], tMs);
    const isCrowded =
      step > 0 && lengthOf(x - xs[xs.length - 1], y - ys[ys.length - 1]) < CLOSEST_KNOTS_M;
    if (isCrowded && step < steps) return;
    xs.push(x);
    ys.push(y);
    times.push((tMs - startMs) / 1000);
  });
  const [x, y, timeS] = [xs, ys, times].map((values) => new Float64Array(values));
  closeSeam(x);
  closeSeam(y);
  const parts = { x, y, timeS, lapCount: 1, offsetVariance: 0, ...noiseOf(samples) };
  const shape = yield* completeCourse(parts);
  const marks = samples.map((sample) => {
    const courseS = (sample.tMs - startMs) / 1000;
    return { sample, courseS, pace: 1, sideM: 0, driftX: 0, driftY: 0 };
  });
  const doppler = yield* blendDoppler(shape, marks, { line: 1, pace: 1 });
  return yield* completeCourse({ ...parts, ...doppler });
}

/** A job that averages one more lap into the course, so that drift and stray lines cancel out. */
export function* refineCourse(course, samples, marks, lapTimeS) {
  const noise = noiseOf(samples);
  // A better receiver's lap counts for more.
  const line = clamp(
    course.driftVariance / (course.driftVariance + noise.driftVariance),
    LEAST_SHARE,
    0.9,
  );
  // The usual pace leaves a warm-up lap behind at once.
  const pace = clamp(
    15 * (1 - lapTimeS.at(-1) / course.lapS),
    Math.max(LEAST_SHARE, 1 / (course.lapCount + 1)),
    1,
  );
  const doppler = yield* blendDoppler(course, marks, { line, pace });
  const [x, y, timeS] = [course.x.slice(), course.y.slice(), course.timeS.slice()];
  yield* visitKnots(course, marks, 1.2, (knot, before, after, between) => {
    const at = clamp(between, 0, 1);
    x[knot] += line * mix(before.missX, after.missX, at);
    y[knot] += line * mix(before.missY, after.missY, at);
    timeS[knot] = mix(timeS[knot], lapTimeS[knot], pace);
    if (knot > 0 && timeS[knot] <= timeS[knot - 1]) timeS[knot] = timeS[knot - 1] + 0.001;
  });
  closeSeam(x);
  closeSeam(y);
  const averaged = (key) => (1 - line) ** 2 * course[key] + line ** 2 * noise[key];
  return yield* completeCourse({
    x,
    y,
    timeS,
    ...doppler,
    lapCount: course.lapCount + 1,
    offsetVariance: (1 - line) ** 2 * course.offsetVariance,
    driftVariance: averaged("driftVariance"),
    scatter: averaged("scatter"),
  });
}
