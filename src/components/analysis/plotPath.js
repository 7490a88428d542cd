import { stepsCovering } from "../../../core/analysis/series.js";

const tenths = (value) => Math.round(10 * value) / 10;

/**
 * An SVG path through `ys` over the `xs` from `from` to `to`, broken at empty values. Of the points
 * in one pixel column only the lowest and highest are drawn, so it is short but loses no peak.
 */
export const plotPath = ({ xs, ys }, { from, to, toX, toY }) => {
  const [first, last] = stepsCovering(xs, from, to);
  const pointAt = (step) => `${tenths(toX(xs[step]))} ${tenths(toY(ys[step]))}`;
  let path = "";
  for (let step = first; step <= last; step++) {
    if (Number.isNaN(ys[step])) continue;
    const command = step === first || Number.isNaN(ys[step - 1]) ? "M" : "L";
    const columnEnd = Math.floor(toX(xs[step])) + 1;
    let [low, high] = [step, step];
    while (step < last && toX(xs[step + 1]) < columnEnd && !Number.isNaN(ys[step + 1])) {
      step++;
      if (ys[step] < ys[low]) low = step;
      if (ys[step] > ys[high]) high = step;
    }
    path += command + pointAt(Math.min(low, high));
    if (low !== high) path += `L${pointAt(Math.max(low, high))}`;
  }
  return path;
};
