import { csvFormat } from "../table/csvTable.js";

const LEAST_SHARE_ON_GRID = 0.8;
const ROWS_JUDGED = 500;

/** The offset of the grid of times, one `periodMs` apart, that `rows` fill; or null. */
const findPhase = (rows, periodMs) => {
  const counts = new Map();
  let [coveredMs, best] = [0, null];
  rows.forEach(({ tMs }, i) => {
    const phase = tMs % periodMs;
    counts.set(phase, (counts.get(phase) ?? 0) + 1);
    if (best === null || counts.get(phase) > counts.get(best)) best = phase;
    if (i > 0) coveredMs += Math.min(periodMs, Math.abs(tMs - rows[i - 1].tMs));
  });
  return counts.get(best) >= (LEAST_SHARE_ON_GRID * coveredMs) / periodMs ? best : null;
};

/**
 * RaceChrono writes a row for each reading of any device, with the position interpolated. The real
 * fixes can be told apart where they fall on a regular grid of times, at the receiver's rate.
 */
const keepMeasuredPositions = (addRow) => {
  const rows = [];
  const release = () => {
    const periodMs = 1000 / Math.round(rows[rows.length >> 1]?.aid);
    const phase = Number.isInteger(periodMs) ? findPhase(rows, periodMs) : null;
    for (const row of rows.splice(0)) {
      if (phase !== null && row.tMs % periodMs !== phase) row.lat = row.lon = null;
      addRow(row);
    }
  };
  return { add: (row) => rows.push(row) === ROWS_JUDGED && release(), end: release };
};

export const raceChronoCsv = csvFormat({
  id: "racechrono",
  name: "RaceChrono CSV 2 and 3",
  signature: /RaceChrono/i,
  keys: ["(session)?fragment(id)?"],
  roles: { time: "timestamp time", aid: "deviceupdaterate" },
  timeUnit: "s",
  speedUnit: "m/s",
  blankLap: 0,
  mend: keepMeasuredPositions,
  describe: ({ noted }) => ({ venue: noted("trackname")[0] }),
});
