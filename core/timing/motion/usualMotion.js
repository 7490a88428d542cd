import { median } from "../../utils/statistics.js";
import { repeat } from "../jobs.js";
import { mix } from "../numbers.js";
import { curveThrough } from "../signal/curve.js";
import { fitMount } from "./mount.js";
import { FIRST_WATCH, hasMoved, watchAfter } from "./mountWatch.js";
import { TICK_MS } from "./ticks.js";
import { dot } from "./vectors.js";

// Assumed: the sensors may miss this much of either end of a lap.
const LONGEST_MISSED_MS = 5 * TICK_MS;

/** How far the vehicle has turned left since the ticks' run began, in radians. */
export const turnOf = (tick, { up, restRotation }) =>
  dot(tick.turn, up) - (dot(restRotation, up) * (tick.tMs - tick.sinceMs)) / 1000;

/** How much speed it has gained since then, in m/s, slopes included. */
export const pushOf = (tick, { forward, restForce }) =>
  dot(tick.push, forward) - (dot(restForce, forward) * (tick.tMs - tick.sinceMs)) / 1000;

const coversLap = (ticks, fromMs, toMs) =>
  ticks[0]?.tMs < fromMs + LONGEST_MISSED_MS &&
  ticks.at(-1).tMs > toMs - LONGEST_MISSED_MS &&
  ticks[0].sinceMs === ticks.at(-1).sinceMs;

/** A job that adds its usual `wobble` to a mount. Null if the phone left it during these ticks. */
function* withWobble(mount, ticks) {
  const watches = [FIRST_WATCH];
  yield* repeat(ticks.length, 4, (i) => watches.push(watchAfter(watches[i], ticks[i], mount)));
  const wobble = median(watches.filter((_, i) => i % 16 === 0).map((watch) => watch.wobble));
  return watches.some((watch) => hasMoved(watch, wobble)) ? null : { ...mount, wobble };
}

/**
 * A job that gives what the phone usually feels on the way to each knot: `{mount, turn, push}`, or
 * null if it does not move with the vehicle. The lap, which reached the knots at `timeS` after
 * `zeroMs`, counts for `share` against the `usual` motion so far. Hills, banking, slip and the
 * sensors' own scale are the same on every lap, so none of them has to be known.
 */
export function* learnMotion(usual, samples, { zeroMs, timeS }, share) {
  const ticks = samples.flatMap((sample) => sample.ticks ?? []);
  if (!coversLap(ticks, zeroMs, zeroMs + 1000 * timeS.at(-1))) return usual;
  const fitted = yield* fitMount(samples, ticks);
  if (!fitted?.followsTurns) return null;
  const mount = yield* withWobble(fitted, ticks);
  if (!mount) return null;
  const times = ticks.map(({ tMs }) => (tMs - zeroMs) / 1000);

  function* columnOf(valueOf, before) {
    const values = [];
    yield* repeat(ticks.length, 2, (i) => values.push(valueOf(ticks[i], mount)));
    const valueAt = curveThrough(times, values);
    const [column, first] = [new Float64Array(timeS.length), valueAt(0)];
    yield* repeat(timeS.length, 1, (knot) => {
      const value = valueAt(timeS[knot]) - first;
      column[knot] = before ? mix(before[knot], value, share) : value;
    });
    return column;
  }
  const turn = yield* columnOf(turnOf, usual?.turn);
  return { mount, turn, push: yield* columnOf(pushOf, usual?.push) };
}
