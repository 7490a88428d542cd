import { planeAround, RADIANS_PER_DEGREE, STANDARD_GRAVITY } from "../../utils/geo.js";
import { samplesOf } from "../delta/outsideLap.js";
import { runNow } from "../jobs.js";
import { fitMount } from "./mount.js";
import { createTicker } from "./ticks.js";
import { dot, plus, scaled } from "./vectors.js";

const PHONE_CHANNELS = ["phoneXG", "phoneYG", "phoneZG", "phoneXDps", "phoneYDps", "phoneZDps"];

const rowsOf = (series) => {
  const rows = new Map(series.phoneXG.tMs.map((tMs) => [tMs, { tMs, channels: {} }]));
  for (const name of PHONE_CHANNELS) {
    series[name]?.tMs.forEach((tMs, i) => {
      if (rows.has(tMs)) rows.get(tMs).channels[name] = series[name].values[i];
    });
  }
  return [...rows.values()];
};

/** How fast the ticks' sum `name` grows along `axis`, beyond what it does at `rest`. */
const seriesOf = (ticks, name, rest, axis, unitSize) => {
  const series = { tMs: [], values: [] };
  ticks.forEach((to, i) => {
    const from = ticks[i - 1];
    if (from?.sinceMs !== to.sinceMs || !to[name]) return;
    const rate = scaled(plus(to[name], from[name], -1), 1000 / (to.tMs - from.tMs));
    series.tMs.push((from.tMs + to.tMs) / 2);
    series.values.push(dot(plus(rate, rest, -1), axis) / unitSize);
  });
  return series;
};

/**
 * The vehicle's `longitudinalG`, `lateralG` and `yawRateDps` (forwards and left are positive), from
 * the phone's own axes in any mount. `series` and the result hold `{tMs, values}` by channel name.
 * A channel is left out if its sensor is missing, or does not move with the vehicle, and all are
 * if a device has recorded its own.
 */
export const vehicleChannels = (fixes, series) => {
  if (!series.phoneXG || series.longitudinalG || fixes.length === 0) return {};
  const ticks = rowsOf(series).map(createTicker()).filter(Boolean);
  const mount = runNow(fitMount(runNow(samplesOf(fixes, planeAround(fixes[0]))), ticks));
  if (!mount) return {};
  const forceAlong = (axis) => seriesOf(ticks, "push", mount.restForce, axis, STANDARD_GRAVITY);
  return {
    ...(mount.followsSpeed && { longitudinalG: forceAlong(mount.forward) }),
    ...(mount.followsSpeed && mount.followsSway && { lateralG: forceAlong(mount.left) }),
    ...(mount.followsTurns && {
      yawRateDps: seriesOf(ticks, "turn", mount.restRotation, mount.up, RADIANS_PER_DEGREE),
    }),
  };
};
