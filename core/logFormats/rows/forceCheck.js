import { t } from "../../text/i18n.js";
import { RADIANS_PER_DEGREE, STANDARD_GRAVITY, wrapDegrees } from "../../utils/geo.js";
import { quantile } from "./quantile.js";

const FORCES = ["longitudinalG", "lateralG", "verticalG"];
const CHECKED = [...FORCES, "yawRateDps", "steeringDeg"];
const SWAPPED = { longitudinalG: "lateralG", lateralG: "longitudinalG" };
/** The path's force with which each channel rises: forwards and left are positive. */
const RISES_WITH = {
  longitudinalG: "along",
  lateralG: "across",
  yawRateDps: "across",
  steeringDeg: "across",
};

const LEAST_READINGS = 30;
/** Halfway, as a ratio, between a reading in g and one in m/s². */
const MOST_PER_G = Math.sqrt(STANDARD_GRAVITY);
// Assumed: a channel that follows a force reads at least this much of it, and this closely.
const LEAST_PER_G = 0.3;
const LEAST_CORRELATION = 0.4;

export const isHeldToPath = (name) => CHECKED.includes(name);

/** The forces that the path shows between two strides, in g: forwards, and to the left. */
export const forcesBetween = (before, stride) => {
  const perG = (3.6 * STANDARD_GRAVITY * (before.timeMs + stride.timeMs)) / 2000;
  const turn = wrapDegrees(before.pathDeg - stride.pathDeg) * RADIANS_PER_DEGREE;
  return {
    along: (stride.pathKph - before.pathKph) / perG,
    across: (stride.pathKph * turn) / perG,
  };
};

/** How much `values` change for each g of `forces`, by least squares, and if they fall as it rises. */
const fitTo = (forces, values) => {
  const mean = (list) => list.reduce((sum, value) => sum + value, 0) / list.length;
  const covariance = (a, b) => mean(a.map((value, i) => value * b[i])) - mean(a) * mean(b);
  const [shared, spread] = [covariance(forces, values), covariance(forces, forces)];
  const correlation = shared / Math.sqrt(spread * covariance(values, values));
  return {
    perG: Math.abs(shared) / (spread + LEAST_PER_G / forces.length),
    isOpposite: Number.isFinite(correlation) && correlation < -LEAST_CORRELATION,
  };
};

/** How a channel follows the path's forces, and the `scale` that turns a force into g. */
const responseOf = (strides, name) => {
  const read = strides.filter(({ channels }) => name in channels);
  if (read.length < LEAST_READINGS) return { scale: 1 };
  const values = read.map(({ channels }) => channels[name]);
  const forcesOf = (force) => read.map((stride) => stride[force]);
  const [along, across] = ["along", "across"].map((force) => fitTo(forcesOf(force), values));
  const most = Math.max(along.perG, across.perG, quantile(values.map(Math.abs), 0.5));
  const isMetric = FORCES.includes(name) && most > MOST_PER_G;
  return { along, across, scale: isMetric ? 1 / STANDARD_GRAVITY : 1 };
};

/**
 * Finds forces that are in m/s² under the name of g, a logger that was mounted sideways, and signs
 * that are not ours. Gives `{mendChannels, notes}`; the first is null if nothing is wrong.
 */
export const checkForces = (strides) => {
  const responses = Object.fromEntries(CHECKED.map((name) => [name, responseOf(strides, name)]));
  const perG = (name, force) => responses[name][force]?.perG * responses[name].scale;
  const isTurned =
    perG("longitudinalG", "across") >
    Math.max(LEAST_PER_G, perG("longitudinalG", "along"), 2 * perG("lateralG", "across"));

  const mends = new Map();
  for (const [from, response] of Object.entries(responses)) {
    const to = (isTurned && SWAPPED[from]) || from;
    const factor = response[RISES_WITH[to]]?.isOpposite ? -response.scale : response.scale;
    if (to !== from || factor !== 1) mends.set(from, { to, factor });
  }

  const mendChannels = (channels) => {
    const mended = {};
    for (const name in channels) {
      const mend = mends.get(name);
      if (mend) mended[mend.to] = channels[name] * mend.factor;
      else mended[name] = channels[name];
    }
    return mended;
  };
  return {
    mendChannels: mends.size > 0 ? mendChannels : null,
    notes: isTurned ? [t("logs:notes.forcesSwapped")] : [],
  };
};
