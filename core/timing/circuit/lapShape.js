import { compassHeading, GATE_WIDTH_M, lineAcross, planeAround } from "../../utils/geo.js";

// Every figure here is assumed.
const STEP_S = 0.5;
const MOST_SAMPLES = 1200;
// Binomial weights over 4 s: enough to quieten a phone's scatter, and less than a kart's corner.
const REACH = 4;
const NARROWEST_GATE_M = 16;
const FASTEST_MPS = 110;

const resample = (fixes, plane, count) => {
  const [x, y] = [new Float64Array(count), new Float64Array(count)];
  const stepMs = (fixes.at(-1).tMs - fixes[0].tMs) / count;
  for (let index = 0, next = 1; index < count; index++) {
    const tMs = fixes[0].tMs + index * stepMs;
    while (fixes[next].tMs <= tMs) next++;
    const before = fixes[next - 1];
    const after = fixes[next];
    const share = (tMs - before.tMs) / (after.tMs - before.tMs);
    const from = plane.toXY(before.lat, before.lon);
    const to = plane.toXY(after.lat, after.lon);
    x[index] = from.x + share * (to.x - from.x);
    y[index] = from.y + share * (to.y - from.y);
  }
  return { x, y, stepS: stepMs / 1000 };
};

/** Smoothed values of a lap that ends `gap` from its start, with one more value at each end. */
const smooth = (values, gap) => {
  const count = values.length;
  const padded = new Float64Array(count + 2 * (REACH + 1));
  padded.set(values, REACH + 1);
  for (let out = 0; out <= REACH; out++) {
    padded[REACH - out] = values[count - 1 - out] - gap;
    padded[REACH + 1 + count + out] = values[out] + gap;
  }
  const smoothed = new Float64Array(values.length + 2);
  for (let index = 0, at = REACH; index < smoothed.length; index++, at++) {
    smoothed[index] =
      (70 * padded[at] +
        56 * (padded[at - 1] + padded[at + 1]) +
        28 * (padded[at - 2] + padded[at + 2]) +
        8 * (padded[at - 3] + padded[at + 3]) +
        (padded[at - 4] + padded[at + 4])) /
      256;
  }
  return smoothed;
};

/**
 * A lap `[{tMs, lat, lon}]` sampled evenly in time, with the velocity (m/s) and the sideways
 * acceleration (m/s², left positive) at each sample. It uses positions alone, since receivers
 * report speed and heading late or not at all. Null for a lap of a few seconds.
 */
export const measureLap = (fixes) => {
  const seconds = fixes.length > 1 ? (fixes.at(-1).tMs - fixes[0].tMs) / 1000 : 0;
  const count = Math.min(MOST_SAMPLES, Math.round(seconds / STEP_S));
  if (count < 3 * REACH) return null;
  const plane = planeAround(fixes[0]);
  const { x, y, stepS } = resample(fixes, plane, count);
  const end = plane.toXY(fixes.at(-1).lat, fixes.at(-1).lon);
  const [smoothX, smoothY] = [smooth(x, end.x), smooth(y, end.y)];
  const [east, north, speed, sideways] = [0, 0, 0, 0].map(() => new Float64Array(count));
  let lengthM = Math.hypot(end.x - x[count - 1], end.y - y[count - 1]);
  for (let index = 0; index < count; index++) {
    const vx = (smoothX[index + 2] - smoothX[index]) / (2 * stepS);
    const vy = (smoothY[index + 2] - smoothY[index]) / (2 * stepS);
    const ax = smoothX[index + 2] - 2 * smoothX[index + 1] + smoothX[index];
    const ay = smoothY[index + 2] - 2 * smoothY[index + 1] + smoothY[index];
    east[index] = vx;
    north[index] = vy;
    speed[index] = Math.sqrt(vx * vx + vy * vy) || Number.MIN_VALUE;
    sideways[index] = (vx * ay - vy * ax) / speed[index] / (stepS * stepS);
    if (index > 0) lengthM += Math.hypot(x[index] - x[index - 1], y[index] - y[index - 1]);
  }
  return { plane, count, stepS, x, y, east, north, speed, sideways, lengthM };
};

/** The sideways acceleration of this lap's hard cornering, whatever the vehicle and the pace. */
export const corneringLevel = ({ sideways, count }) =>
  sideways.map(Math.abs).sort()[Math.floor(0.9 * count)];

/** How far to the side of sample `index` another stretch of the lap passes, up to `limitM`. */
export const clearanceM = ({ x, y, east, north, speed, count, stepS }, index, limitM) => {
  const [alongX, alongY] = [east[index] / speed[index], north[index] / speed[index]];
  const ahead = (at) => (x[at] - x[index]) * alongX + (y[at] - y[index]) * alongY;
  const aside = (at) => (x[at] - x[index]) * alongY - (y[at] - y[index]) * alongX;
  const longestStepM = FASTEST_MPS * stepS;
  let nearestM = limitM;
  for (let step = 2; step < count - 2;) {
    const from = (index + step) % count;
    const to = (from + 1) % count;
    const awayM = Math.hypot(x[from] - x[index], y[from] - y[index]) - limitM;
    if (awayM < longestStepM && ahead(from) * ahead(to) < 0) {
      const share = ahead(from) / (ahead(from) - ahead(to));
      nearestM = Math.min(nearestM, Math.abs(aside(from) + share * (aside(to) - aside(from))));
    }
    step += Math.max(1, Math.floor(awayM / longestStepM));
  }
  return nearestM;
};

/** A line across the lap at `position`, in samples. It stops halfway to a neighbouring stretch. */
export const gateAt = (shape, position) => {
  const index = Math.floor(position);
  const next = Math.min(index + 1, shape.count - 1);
  const at = (values) => values[index] + (position - index) * (values[next] - values[index]);
  const headingDeg = Math.round(compassHeading(at(shape.east), at(shape.north))) % 360;
  const widthM = Math.max(NARROWEST_GATE_M, clearanceM(shape, index, GATE_WIDTH_M));
  const centre = shape.plane.toLatLon(at(shape.x), at(shape.y));
  return { ...lineAcross(centre, headingDeg, widthM), headingDeg };
};
