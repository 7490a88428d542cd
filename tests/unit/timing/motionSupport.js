import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { cross, dot, plus, scaled, unit } from "../../../core/timing/motion/vectors.js";
import { RADIANS_PER_DEGREE, STANDARD_GRAVITY, wrapDegrees } from "../../../core/utils/geo.js";

const ROW_MS = 50;
const MOUNT = { axis: unit([1, -2, 0.7]), angle: 2 };
const GYROSCOPE_BIAS = [0.01, -0.02, 0.015];

const rotated = (vector, axis, angle) =>
  plus(
    plus(scaled(vector, Math.cos(angle)), cross(axis, vector), Math.sin(angle)),
    axis,
    dot(axis, vector) * (1 - Math.cos(angle)),
  );

/** What the vehicle of a generated drive does, at 20 Hz: m/s² forwards and leftwards, and rad/s. */
export const vehicleMotion = (options) => {
  const { fixes } = generateDrive({ ...options, receiver: "perfect", rateHz: 1000 / ROW_MS });
  return fixes.slice(1, -1).map(({ tMs, speedKph }, i) => {
    const [before, after, seconds] = [fixes[i], fixes[i + 2], (2 * ROW_MS) / 1000];
    const yawRate = (-wrapDegrees(after.heading - before.heading) * RADIANS_PER_DEGREE) / seconds;
    const forwards = (after.speedKph - before.speedKph) / 3.6 / seconds;
    return { tMs, forwards, leftwards: (yawRate * speedKph) / 3.6, yawRate };
  });
};

/** The rows of a phone in an odd mount, which also swings about `hinge` by `angleAt(moment)`. */
export const phoneRows = (motion, angleAt = () => 0, hinge = unit([1, 1, 1])) => {
  let angle = 0;
  return motion.map((moment) => {
    const step = 0.3 * (angleAt(moment) - angle);
    angle += step;
    const felt = (vector) => rotated(rotated(vector, hinge, -angle), MOUNT.axis, MOUNT.angle);
    const force = felt([moment.forwards, moment.leftwards, STANDARD_GRAVITY]);
    const rotation = felt(plus([0, 0, moment.yawRate], hinge, (1000 * step) / ROW_MS));
    const [phoneXG, phoneYG, phoneZG] = scaled(force, 1 / STANDARD_GRAVITY);
    const [phoneXDps, phoneYDps, phoneZDps] = scaled(
      plus(rotation, GYROSCOPE_BIAS),
      1 / RADIANS_PER_DEGREE,
    );
    return {
      tMs: moment.tMs,
      channels: { phoneXG, phoneYG, phoneZG, phoneXDps, phoneYDps, phoneZDps },
    };
  });
};

export const leaningRows = (motion) =>
  phoneRows(motion, ({ leftwards }) => -Math.atan(leftwards / STANDARD_GRAVITY), [1, 0, 0]);

export const withoutGyroscope = (rows) =>
  rows.map(({ tMs, channels: { phoneXG, phoneYG, phoneZG } }) => ({
    tMs,
    channels: { phoneXG, phoneYG, phoneZG },
  }));

/** Fixes and rows in the order that they reach the timer, when each fix comes `lateMs` late. */
export const arriving = (fixes, rows, lateMs = 0) => {
  const arrivalMs = ({ tMs, channels }) => tMs + (channels ? 0 : lateMs);
  return [...rows, ...fixes].sort((a, b) => arrivalMs(a) - arrivalMs(b));
};
