// Speeds are taken over this many knots either side, about a second in all.
const REACH = 2;

/** The reference as columns for a chart: its time from the start, distance and speed at each knot. */
export const traceOf = ({ distM, count }, { timeS, timeMs }) => ({
  tMs: Array.from(timeS, (seconds) => Math.round((timeMs * seconds) / timeS[count])),
  distM: Array.from(distM),
  speedKph: Array.from(timeS, (_, knot) => {
    const from = Math.max(0, knot - REACH);
    const to = Math.min(count, knot + REACH);
    return (3.6 * (distM[to] - distM[from])) / (timeS[to] - timeS[from]);
  }),
});
