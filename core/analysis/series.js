import { floorIndex, mix } from "../timing/numbers.js";

/** The value of `ys` where the rising `xs` reach `x`. Beyond either end it is that end's value. */
export const valueAt = (xs, ys, x) => {
  const index = floorIndex(xs.length, (at) => xs[at], x);
  if (x <= xs[index] || index === xs.length - 1) return ys[index];
  return ys[index] + ((ys[index + 1] - ys[index]) * (x - xs[index])) / (xs[index + 1] - xs[index]);
};

/**
 * Reads the series `{tMs, values}` at `times`, which mostly rise. It is NaN inside a gap of more than
 * `maxGapMs`, next to a null value, and further than half of that gap beyond either end.
 */
export const resample = ({ tMs, values }, times, { maxGapMs, blend = mix }) => {
  let index = 0;
  return Float64Array.from(times, (time) => {
    if (time < tMs[index]) index = 0;
    while (tMs[index + 1] <= time) index += 1;
    const from = values[index] ?? NaN;
    if (time <= tMs[index] || index === tMs.length - 1) {
      return Math.abs(time - tMs[index]) <= maxGapMs / 2 ? from : NaN;
    }
    const spanMs = tMs[index + 1] - tMs[index];
    if (spanMs > maxGapMs) return NaN;
    return blend(from, values[index + 1] ?? NaN, (time - tMs[index]) / spanMs);
  });
};

/** The first and last steps of the rising `xs` that are needed to draw from `from` to `to`. */
export const stepsCovering = (xs, from, to) => {
  const stepAt = (x) => floorIndex(xs.length, (step) => xs[step], x);
  return [from <= xs[0] ? 0 : stepAt(from), Math.min(xs.length - 1, stepAt(to) + 1)];
};

/** The lowest and highest values of lines `{xs, ys}` between two places. `low > high` if none. */
export const extentOf = (lines, from = -Infinity, to = Infinity) => {
  let [low, high] = [Infinity, -Infinity];
  for (const { xs, ys } of lines) {
    const [first, last] = stepsCovering(xs, from, to);
    for (let step = first; step <= last; step++) {
      if (ys[step] < low) low = ys[step];
      if (ys[step] > high) high = ys[step];
    }
  }
  return { low, high };
};
