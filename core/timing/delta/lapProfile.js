import { repeat } from "../jobs.js";
import { clamp, lengthOf, mix, square, wrapRadians } from "../numbers.js";
import { curveThrough, slopesOf } from "../signal/curve.js";
import { STILL_MPS } from "../signal/odometer.js";
import { OUTAGE_MS } from "../signal/prediction.js";
import { swingShare } from "../signal/receiverNoise.js";
import { RECEIVER } from "./processModel.js";

const SLOPE_US = 0.4;
// Assumed: the unseen acceleration during an outage, in m/s², and how long a sudden error lingers.
const DOUBT = { unseenAcceleration: 3, memoryS: 2 };
// Fitted: a receiver that swings puts itself right later. This share of a slip was wrong a second before.
// Of a swing that lasts through a whole corner, hindsight then shows the second share.
const HINDSIGHT = { back: 0.42, lastingShare: 0.12 };

/** A job that gives the variance that sudden errors, before or after, add to each sample. */
function* doubtsOf(samples) {
  const count = samples.length;
  const doubt = new Array(count).fill(0);
  const lingering = (i, gapMs) => doubt[i] && doubt[i] * Math.exp(-gapMs / 1000 / DOUBT.memoryS);
  yield* repeat(count - 1, 1, (i) => {
    const { slipX, slipY, noise, gapMs } = samples[i + 1];
    doubt[i + 1] = Math.max(square(slipX) + square(slipY) - noise.suddenSlip, lingering(i, gapMs));
  });
  yield* repeat(count - 1, 0.5, (back) => {
    const i = count - 1 - back;
    doubt[i - 1] = Math.max(doubt[i - 1], lingering(i, samples[i].gapMs));
  });
  return doubt;
}

/** A job that gives the samples' positions with hindsight: a Rauch-Tung-Striebel pass. */
function* smoothPath(samples) {
  const [x, y] = [samples.map((sample) => sample.x), samples.map((sample) => sample.y)];
  const swingGain = HINDSIGHT.back * swingShare(samples.at(-1).noise.swing);
  yield* repeat(samples.length - 1, 1, (back) => {
    const i = samples.length - 1 - back;
    const later = samples[i];
    if (later.tMs - later.gapMs !== samples[i - 1].tMs) return;
    const gain = Math.max(later.smootherGain, swingGain ** (later.gapMs / 1000));
    x[i - 1] += gain * (x[i] - later.x + later.slipX);
    y[i - 1] += gain * (y[i] - later.y + later.slipY);
  });
  return { x, y };
}

/** A job that fits the lag, in seconds, by which changes of velocity swing the samples off `path`. */
function* swingLagOf(samples, path) {
  let [behindX, behindY, product, weight] = [0, 0, 0, 1];
  if (samples.at(-1).noise.swing === 0) return 0;
  yield* repeat(samples.length - 1, 1.5, (i) => {
    const { x, y, vx, vy, gapMs } = samples[i + 1];
    const kept = Math.exp(-gapMs / 1000 / RECEIVER.swingMemoryS);
    behindX = kept * behindX + samples[i].vx - vx;
    behindY = kept * behindY + samples[i].vy - vy;
    product += behindX * (x - path.x[i + 1]) + behindY * (y - path.y[i + 1]);
    weight += square(behindX) + square(behindY);
  });
  return product / weight / HINDSIGHT.lastingShare;
}

/** The speed and the unwrapped bearing at each sample's own time, from the path where unreported. */
function* velocitiesOf(samples, times, path) {
  const { speedLagS, bearingLagS } = samples.at(-1).noise;
  function* slopes(values) {
    yield SLOPE_US * values.length;
    return slopesOf(times, values);
  }
  const [vx, vy] = [yield* slopes(path.x), yield* slopes(path.y)];
  const [speeds, bearings] = [[], []];
  yield* repeat(samples.length, 2, (i) => {
    speeds.push(samples[i].dopplerSpeed ?? lengthOf(vx[i], vy[i]));
    const bearing = samples[i].bearing ?? Math.atan2(vy[i], vx[i]);
    bearings.push(i === 0 ? bearing : bearings[i - 1] + wrapRadians(bearing - bearings[i - 1]));
  });
  // A car at rest points the way that it goes next.
  for (let i = samples.length - 2; i >= 0; i--) {
    if (speeds[i] < 2 * STILL_MPS) bearings[i] = bearings[i + 1];
  }
  const [speedSlopes, bearingSlopes] = [yield* slopes(speeds), yield* slopes(bearings)];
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
  const doubts = yield* doubtsOf(samples);
  const { vx, vy, curves } = yield* velocitiesOf(samples, times, path);
  const [speedAt, bearingAt] = curves;
  const [xAt, yAt] = [curveThrough(times, path.x, vx), curveThrough(times, path.y, vy)];
  const [x, y, speed, bearing, doubt] = [0, 0, 0, 0, 0].map(() => new Float64Array(timeS.length));
  let next = 1;
  yield* repeat(timeS.length, 3.5, (knot) => {
    const time = timeS[knot];
    x[knot] = xAt(time);
    y[knot] = yAt(time);
    speed[knot] = Math.max(STILL_MPS, speedAt(time));
    bearing[knot] = bearingAt(time);
    while (next < times.length - 1 && times[next] < time) next++;
    const sinceS = time - times[next - 1];
    const gapS = times[next] - times[next - 1];
    doubt[knot] = mix(doubts[next - 1], doubts[next], clamp(sinceS / gapS, 0, 1));
    if (1000 * gapS <= OUTAGE_MS) return;
    doubt[knot] += square((DOUBT.unseenAcceleration * sinceS * (gapS - sinceS)) / 2);
  });
  return { x, y, speed, bearing, doubt, swingLagS: yield* swingLagOf(samples, path) };
}
