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
