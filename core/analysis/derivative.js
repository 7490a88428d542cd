// Fitted: over this time either way, the slope of GPS speed is as steady as a car's accelerometer.
const REACH_MS = 360;

/**
 * The change in a second of a column at even steps `tMs`, as the slope of a least-squares line
 * (Savitzky–Golay). That is a weighted mean of the changes from step to step, so the change into
 * each step of `jumps`, such as a heading's from 359° to 0°, can be left out.
 */
export const derivativeOf = (values, tMs, jumps, reachMs = REACH_MS) => {
  const stepMs = tMs[1] - tMs[0];
  const reach = Math.max(1, Math.round(reachMs / stepMs));
  const changes = values.map((value, step) => value - values[step - 1]);
  for (const step of jumps) changes[step] = NaN;

  return values.map((value, step) => {
    if (Number.isNaN(value)) return NaN;
    let [sum, weights] = [0, 0];
    for (let offset = 1 - reach; offset <= reach; offset++) {
      if (!Number.isFinite(changes[step + offset])) continue;
      const weight = (reach + offset) * (reach + 1 - offset);
      sum += weight * changes[step + offset];
      weights += weight;
    }
    return (1000 * sum) / (weights * stepMs);
  });
};
