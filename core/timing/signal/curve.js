import { mix } from "../numbers.js";

/** The cubic from `from` to `to`, `share` of the way. Slopes are per whole step. */
export const hermite = (from, fromSlope, to, toSlope, share) => {
  const rest = 1 - share;
  return (
    from +
    share * (share * (3 - 2 * share) * (to - from) + rest * (rest * fromSlope - share * toSlope))
  );
};

/** The place at `tMs` on the curve that leaves `from` and reaches `to` at their velocities. */
export const pointOnCurve = (from, to, tMs) => {
  const seconds = (to.tMs - from.tMs) / 1000;
  const share = (tMs - from.tMs) / (to.tMs - from.tMs);
  return {
    tMs,
    x: hermite(from.x, seconds * from.vx, to.x, seconds * to.vx, share),
    y: hermite(from.y, seconds * from.vy, to.y, seconds * to.vy, share),
  };
};

/** The slope at each of `values`: that of the parabola through it and its two neighbours. */
export const slopesOf = (times, values) =>
  values.map((value, i) => {
    const earlierS = times[i] - times[i - 1];
    const laterS = times[i + 1] - times[i];
    const arriving = (value - values[i - 1]) / earlierS;
    const leaving = (values[i + 1] - value) / laterS;
    if (i === 0 || i === values.length - 1) return i === 0 ? leaving : arriving;
    return mix(arriving, leaving, earlierS / (earlierS + laterS));
  });

/** A smooth curve through `values`, as a function of times that never fall. */
export const curveThrough = (times, values, slopes = slopesOf(times, values)) => {
  const last = times.length - 1;
  let i = 0;
  return (time) => {
    while (i < last - 1 && times[i + 1] < time) i++;
    const span = times[i + 1] - times[i];
    const share = (time - times[i]) / span;
    if (share < 0) return values[i] + slopes[i] * share * span;
    if (share > 1) return values[last] + slopes[last] * (share - 1) * span;
    return hermite(values[i], span * slopes[i], values[i + 1], span * slopes[i + 1], share);
  };
};
