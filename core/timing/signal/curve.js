/** The place at `tMs` on the curve that leaves `from` and reaches `to` at their velocities. */
export const pointOnCurve = (from, to, tMs) => {
  const spanMs = to.tMs - from.tMs;
  const share = (tMs - from.tMs) / spanMs;
  const arrive = share * share * (3 - 2 * share);
  const leave = (share * (1 - share) * (1 - share) * spanMs) / 1000;
  const enter = (share * share * (share - 1) * spanMs) / 1000;
  return {
    tMs,
    x: from.x + arrive * (to.x - from.x) + leave * from.vx + enter * to.vx,
    y: from.y + arrive * (to.y - from.y) + leave * from.vy + enter * to.vy,
  };
};
