import { repeat } from "../jobs.js";
import { clamp, lengthOf, mix, square, wrapRadians } from "../numbers.js";
import { hermite } from "../signal/curve.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { RECEIVER } from "./processModel.js";

const LEAST_SPEED_MPS = 1;
// Assumed: the unseen acceleration during an outage, in m/s², and how long a sudden error lingers.
export const DOUBT = { unseenAcceleration: 3, memoryS: 2 };

/** The slope at each of `values`: that of the parabola through it and its two neighbours. */
const slopesOf = (times, values) =>
  values.map((value, i) => {
    const earlierS = times[i] - times[i - 1];
    const laterS = times[i + 1] - times[i];
    const arriving = (value - values[i - 1]) / earlierS;
    const leaving = (values[i + 1] - value) / laterS;
    if (i === 0 || i === values.length - 1) return i === 0 ? leaving : arriving;
    return mix(arriving, leaving, earlierS / (earlierS + laterS));
  });

/** A smooth curve through `values`, as a function of times that never fall. */
const curveThrough = (times, values, slopes = slopesOf(times, values)) => {
  const last = times.length - 1;
  let i = 0;
  return (time) => {
    while (i < last - 1 && times[i + 1] < time) i++;
    const span = times[i + 1] - times[i];
    const share = (time - times[i]) / span;
    if (share < 0) return values[i] + slopes[i] * share * span;
    if (share > 1) return values[last] + slopes[last] * (share - 1) * span;
    return hermite(values[i], span * slopes[i], values[i + 1], span * slopes[i + 1], share);
  };
};

/** The samples' positions with hindsight (a Rauch-Tung-Striebel pass), and the doubt about each. */
function* smoothPath(samples) {
  const count = samples.length;
  const [x, y, doubt] = [[], [], []].map(() => new Array(count).fill(0));
  const lingering = (i, gapMs) => (doubt[i] ?? 0) * Math.exp(-gapMs / 1000 / DOUBT.memoryS);
  yield* repeat(count, 1, (i) => {
    const { slipX, slipY, noise, gapMs } = samples[i];
    const sudden = square(slipX) + square(slipY) - square(RECEIVER.slipSigmas) * noise.stepVariance;
    doubt[i] = Math.max(sudden, lingering(i - 1, gapMs));
  });
  let [shiftX, shiftY] = [0, 0];
  yield* repeat(count, 1.5, (back) => {
    const i = count - 1 - back;
    const later = samples[i + 1];
    const gain = later?.tMs - later?.gapMs === samples[i].tMs ? later.smootherGain : 0;
    shiftX = gain && gain * (shiftX + later.slipX);
    shiftY = gain && gain * (shiftY + later.slipY);
    x[i] = samples[i].x + shiftX;
    y[i] = samples[i].y + shiftY;
    if (later) doubt[i] = Math.max(doubt[i], lingering(i + 1, later.gapMs));
  });
  return { x, y, doubt };
}

/** The speed and the unwrapped bearing at each sample's own time, from the path where unreported. */
function* velocitiesOf(samples, times, path) {
  const { speedLagS, bearingLagS } = samples.at(-1).noise;
  const [vx, vy] = [slopesOf(times, path.x), slopesOf(times, path.y)];
  const [speeds, bearings] = [[], []];
  yield* repeat(samples.length, 2, (i) => {
    speeds.push(samples[i].dopplerSpeed ?? lengthOf(vx[i], vy[i]));
    const bearing = samples[i].bearing ?? Math.atan2(vy[i], vx[i]);
    bearings.push(i === 0 ? bearing : bearings[i - 1] + wrapRadians(bearing - bearings[i - 1]));
  });
  // A car at rest points the way that it goes next.
  for (let i = samples.length - 2; i >= 0; i--) {
    if (speeds[i] < 2 * LEAST_SPEED_MPS) bearings[i] = bearings[i + 1];
  }
  const [speedSlopes, bearingSlopes] = [slopesOf(times, speeds), slopesOf(times, bearings)];
  const curves = () => {
    const speedAt = curveThrough(times, speeds, speedSlopes);
    const bearingAt = curveThrough(times, bearings, bearingSlopes);
    return [(time) => speedAt(time + speedLagS), (time) => bearingAt(time + bearingLagS)];
  };
  const [speedAt, bearingAt] = curves();
  yield* repeat(samples.length, 2.5, (i) => {
    // Between close samples, the positions say more.
    if (samples[i].gapMs < 500) return;
    const [speed, bearing] = [speedAt(times[i]), bearingAt(times[i])];
    vx[i] = speed * Math.cos(bearing);
    vy[i] = speed * Math.sin(bearing);
  });
  return { vx, vy, curves: curves() };
}

/**
 * A job that reads a lap's `samples` at the rising times `timeS`, counted from `zeroMs`. It gives
 * the columns `x, y, speed, bearing, doubt`, with the lags of speed and heading taken out.
 */
export function* profileOf(samples, zeroMs, timeS) {
  const times = samples.map(({ tMs }) => (tMs - zeroMs) / 1000);
  const path = yield* smoothPath(samples);
  const { vx, vy, curves } = yield* velocitiesOf(samples, times, path);
  const [speedAt, bearingAt] = curves;
  const [xAt, yAt] = [curveThrough(times, path.x, vx), curveThrough(times, path.y, vy)];
  const [x, y, speed, bearing, doubt] = [0, 0, 0, 0, 0].map(() => new Float64Array(timeS.length));
  let next = 1;
  yield* repeat(timeS.length, 3.5, (knot) => {
    const time = timeS[knot];
    x[knot] = xAt(time);
    y[knot] = yAt(time);
    speed[knot] = Math.max(LEAST_SPEED_MPS, speedAt(time));
    bearing[knot] = bearingAt(time);
    while (next < times.length - 1 && times[next] < time) next++;
    const sinceS = time - times[next - 1];
    const gapS = times[next] - times[next - 1];
    doubt[knot] = mix(path.doubt[next - 1], path.doubt[next], clamp(sinceS / gapS, 0, 1));
    if (1000 * gapS <= OUTAGE_MS) return;
    doubt[knot] += square((DOUBT.unseenAcceleration * sinceS * (gapS - sinceS)) / 2);
  });
  return { x, y, speed, bearing, doubt };
}
