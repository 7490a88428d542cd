import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { createTicker, TICK_MS } from "./ticks.js";
import { norm, plus, squareTo, unit } from "./vectors.js";

export const STEADINESS_WINDOW_MS = 3000;
// Assumed: a parked or slow car rocks by less than this, and a phone in a hand or a pocket by more.
const LOOSE_RAD = 4 * RADIANS_PER_DEGREE;

/**
 * Whether the phone tilts more than a mounted one would, in the paddock. `rows` are the channel rows
 * of the last STEADINESS_WINDOW_MS. Vibration, a steady turn and a gyroscope's bias do not count.
 */
export const isPhoneLoose = (rows) => {
  const all = rows.map(createTicker()).filter(Boolean);
  const ticks = all.filter(({ turn, sinceMs }) => turn && sinceMs === all.at(-1).sinceMs);
  if (ticks.length * TICK_MS < STEADINESS_WINDOW_MS / 2) return false;
  const [first, last] = [ticks[0], ticks.at(-1)];
  const up = unit(plus(last.push, first.push, -1));
  const whole = plus(last.turn, first.turn, -1);
  return ticks.some(({ tMs, turn }) => {
    const steady = plus(first.turn, whole, (tMs - first.tMs) / (last.tMs - first.tMs));
    return norm(squareTo(plus(turn, steady, -1), up)) > LOOSE_RAD;
  });
};
