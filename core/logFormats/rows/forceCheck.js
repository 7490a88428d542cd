import { t } from "../../text/i18n.js";
import { RADIANS_PER_DEGREE, wrapDegrees } from "../../utils/geo.js";
import { quantile } from "./quantile.js";

export const STANDARD_GRAVITY = 9.80665;
const FORCES = ["longitudinalG", "lateralG", "verticalG"];
const LEAST_READINGS = 30;
/** Halfway, as a ratio, between a reading in g and one in m/s². */
const MOST_PER_G = Math.sqrt(STANDARD_GRAVITY);
/** Assumed: a channel that follows a force reads at least this much of it. */
const LEAST_PER_G = 0.3;

export const isForce = (name) => FORCES.includes(name);

/** The forces that the path shows between two strides, in g. */
export const forcesBetween = (before, stride) => {
  const perG = (3.6 * STANDARD_GRAVITY * (before.timeMs + stride.timeMs)) / 2000;
  const turn = wrapDegrees(stride.pathDeg - before.pathDeg) * RADIANS_PER_DEGREE;
  return {
    along: (stride.pathKph - before.pathKph) / perG,
    across: (stride.pathKph * turn) / perG,
  };
};

/** How much a channel reads for each g of the path's forces, by least squares, and at rest. */
const responseOf = (strides, name) => {
  const read = strides.filter(({ channels }) => channels?.[name] !== undefined);
  if (read.length < LEAST_READINGS) return {};
  const sum = (term) => read.reduce((total, stride) => total + term(stride), 0);
  const slopeOn = (force) =>
    Math.abs(sum((s) => s.channels[name] * s[force]) / (sum((s) => s[force] ** 2) + LEAST_PER_G));
  const usual = quantile(
    read.map(({ channels }) => Math.abs(channels[name])),
    0.5,
  );
  return { along: slopeOn("along"), across: slopeOn("across"), usual };
};

/**
 * Finds forces that are in m/s² under the name of g, and a logger that was mounted sideways. Gives
 * `{mendChannels, notes}`; the first is null if nothing is wrong.
 */
export const checkForces = (strides) => {
  const responses = FORCES.map((name) => responseOf(strides, name));
  const scales = responses.map(({ along, across, usual }) =>
    Math.max(along, across, usual) > MOST_PER_G ? 1 / STANDARD_GRAVITY : 1,
  );
  const [forward, sideways] = responses.map(({ along, across }, i) => ({
    along: along * scales[i],
    across: across * scales[i],
  }));
  const isTurned = forward.across > Math.max(LEAST_PER_G, forward.along, 2 * sideways.across);
  const names = isTurned ? [FORCES[1], FORCES[0], FORCES[2]] : FORCES;

  const mendChannels = (channels) => {
    const mended = {};
    for (const name in channels) {
      const axis = FORCES.indexOf(name);
      if (axis < 0) mended[name] = channels[name];
      else mended[names[axis]] = channels[name] * scales[axis];
    }
    return mended;
  };
  return {
    mendChannels: isTurned || scales.some((scale) => scale !== 1) ? mendChannels : null,
    notes: isTurned ? [t("logs:notes.forcesSwapped")] : [],
  };
};
