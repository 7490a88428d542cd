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
