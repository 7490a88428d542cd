import { t } from "../../text/i18n.js";
import { distanceM, headingBetween, wrapDegrees } from "../../utils/geo.js";
import { quantile } from "./quantile.js";

// All assumed.
const ROWS_AHEAD = 500;
const STEPS_MEASURED = 100;
const FEW_ROWS = 10;
const LEAST_JUMP_MS = 500;
const SURE_JUMP_MS = 5000;
/** Longer than any lap, so a car that is found one stride further on was never away. */
const CLOCK_CHANGE_MS = 600_000;
/** 30 km/h: above a paddock's pace, and the speed at which loggers pause themselves. */
const DRIVING_M_PER_MS = 30 / 3600;
const SAME_COURSE_DEG = 45;
/** Put where a log breaks off for an unknown time, so that no lap across it can be a best. */
const BREAK_MS = 60_000;

const isElsewhere = (row, other) => row.lat !== other.lat || row.lon !== other.lon;
const isDriven = ([from, to]) =>
  distanceM(from, to) > DRIVING_M_PER_MS * Math.abs(to.tMs - from.tMs);

const keepsCourse = (before, after) =>
  [before, after].every(isDriven) &&
  Math.abs(wrapDegrees(headingBetween(...after) - headingBetween(...before))) < SAME_COURSE_DEG;

/** Whether the car in `rows` carries on from its last two places, and whether it does so at speed. */
const followOn = (earlier, latest, rows) => {
  const first = rows.find(({ lat }) => lat !== null);
  const second = rows.find((row) => row.lat !== null && isElsewhere(row, first));
  if (!latest || !second) return { hasPath: Boolean(second) };
  const [gapM, strideM] = [distanceM(latest, first), distanceM(first, second)];
  return {
    hasPath: true,
    carriesOn: gapM <= 3 * strideM + 5,
    isSameRow: gapM === 0 && first.tMs === 0,
    isUnbroken: earlier !== null && keepsCourse([earlier, latest], [first, second]),
  };
};

/**
 * Passes rows on with a clock that only runs forwards. At a jump it looks ahead: rows from which
 * the clock comes back are left out, a clock that starts again is carried on, and a pause is kept.
 */
export const steadyClock = (addRow, damage) => {
  let [lastMs, lastReadingMs, offsetMs, jumpMs] = [-Infinity, -Infinity, 0, 0];
  let [rowCount, disorder] = [0, 0];
  let [earlier, latest] = [null, null];
  let held = [];

  const drop = (row) => {
    disorder += 1;
    damage.dropRow("outOfOrder", row.line);
  };

  const pass = (row) => {
    const tMs = (row.tMs += offsetMs);
    // Sensors report a little out of step with the receiver, so each is held to its own order.
    if (tMs < (row.lat === null ? lastReadingMs : latest?.tMs)) return drop(row);
    if (row.lat === null) lastReadingMs = tMs;
    else {
      if (latest !== null && isElsewhere(row, latest)) earlier = latest;
      latest = row;
    }
    if (tMs > lastMs) lastMs = tMs;
    rowCount += 1;
    addRow(row);
  };

  const measureStepMs = (rows) => {
    const steps = rows
      .slice(1, STEPS_MEASURED)
      .map(({ tMs }, i) => Math.abs(tMs - rows[i].tMs))
      .filter(Boolean);
    const [usualMs = 0, longMs = 0] = [quantile(steps, 0.5), quantile(steps, 0.95)];
    jumpMs = Math.max(LEAST_JUMP_MS, 2.5 * usualMs, Math.min(2.5 * longMs, SURE_JUMP_MS));
    return usualMs;
  };

  /** How many of a log's first rows were stamped before its clock was set. */
  const countUnset = (rows) => {
    const near = rows.slice(0, 2 * FEW_ROWS).map(({ tMs }) => tMs);
    const usualMs = quantile(near, 0.5);
    return near.findIndex((tMs) => Math.abs(tMs - usualMs) < CLOCK_CHANGE_MS);
  };

  /** How many of `rows` come before the clock jumps back to where it left off. */
  const countStrays = (rows) => {
    let [strayMs, jumps] = [rows[0].tMs + offsetMs - lastMs, 1];
    for (let i = 1; i < rows.length; i++) {
      const stepMs = rows[i].tMs - rows[i - 1].tMs;
      if (stepMs <= jumpMs && stepMs >= -jumpMs) continue;
      strayMs += stepMs;
      jumps += 1;
      // Just after a pause the two jumps do not cancel.
      const isBack = Math.abs(strayMs) <= jumps * jumpMs || (i <= FEW_ROWS && stepMs < 0);
      if (isBack && rows[i].tMs + offsetMs > lastMs) return i;
    }
    return 0;
  };

  /** Sets the clock for rows that stay where they jumped to. Gives how many are repeats. */
  const bridge = (rows, stepMs) => {
    const leapMs = rows[0].tMs + offsetMs - lastMs;
    if (leapMs >= -jumpMs && leapMs < CLOCK_CHANGE_MS) return 0;
    const { hasPath, carriesOn, isSameRow, isUnbroken } = followOn(earlier, latest, rows);
    if (leapMs > 0 && !(carriesOn && isUnbroken)) return 0;
    if (!carriesOn) {
      const caughtUp = rows.findIndex(({ tMs }) => tMs + offsetMs > lastMs);
      if (caughtUp > 0 && rows[0].tMs > jumpMs) return caughtUp;
      if (latest && !hasPath) return rows.length;
    }
    offsetMs += (isSameRow ? 0 : carriesOn ? stepMs : BREAK_MS) - leapMs;
    disorder += FEW_ROWS;
    damage.restartClock();
    return 0;
  };

  const settle = () => {
    const rows = held;
    held = [];
    const stepMs = measureStepMs(rows);
    const dropped = rowCount === 0 ? countUnset(rows) : countStrays(rows) || bridge(rows, stepMs);
    if (dropped === 0) pass(rows[0]);
    rows.slice(0, dropped).forEach(drop);
    rows.slice(dropped || 1).forEach(add);
  };

  const checkOrder = () => {
    if (disorder > rowCount) throw new Error(t("logs:errors.backwards"));
  };

  const add = (row) => {
    const stepMs = row.tMs + offsetMs - lastMs;
    if (held.length === 0 && stepMs <= jumpMs && stepMs >= -jumpMs) return pass(row);
    if (held.push(row) < ROWS_AHEAD) return;
    settle();
    if (disorder > 2 * ROWS_AHEAD) checkOrder();
  };

  const end = () => {
    while (held.length > 0) settle();
    checkOrder();
  };

  return { add, end };
};
