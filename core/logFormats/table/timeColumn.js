import {
  clockToMs,
  dateToMs,
  DAY_MS,
  dayIn,
  durationToMs,
  hhmmssToMs,
  isEpochMs,
} from "../dates.js";
import { quantile } from "../rows/quantile.js";
import { labelKey, parseNumber, shownCell } from "./cells.js";

const ISO_UTC = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const MS_PER_UNIT = [
  [/(ms|msec|millis|milliseconds)$/, 1],
  [/(us|micros)$/, 1e-3],
  [/(ns|nanos)$/, 1e-6],
  [/^s$|times$|secs?$|seconds/, 1000],
];
// No lap timer logs less often than this in seconds, or more often than this in milliseconds.
const LEAST_STEP_IN_MS = 5;
const CLOCK_SET_BACK_MS = 2 * 3_600_000;
const AGREEING = { rows: 10, withinMs: 60_000 };

/** Unix time in any of its usual units as ms, or null if `value` is no such time. */
export const unixToMs = (value) => MS_PER_UNIT.map(([, ms]) => value * ms).find(isEpochMs) ?? null;

const msPerUnit = ({ key, unit }, values) => {
  const typical = quantile(values, 0.5);
  const [, scale] =
    MS_PER_UNIT.find(([pattern]) => pattern.test(labelKey(unit) || key)) ??
    MS_PER_UNIT.find(([, ms]) => isEpochMs(typical * ms)) ??
    [];
  const steps = values.map((value, i) => value - values[i - 1]).filter((step) => step > 0);
  return scale ?? (quantile(steps, 0.5) >= LEAST_STEP_IN_MS ? 1 : null);
};

// Seconds and hhmmss look alike until the minute turns, when the second goes from 59 to 100.
const secondsOrHhmmss = () => {
  let [last, skippedMs] = [NaN, 0];
  return (value) => {
    if (Math.floor(last % 100) === 59 && value % 100 < 1 && value > last) {
      skippedMs += (value - last) * 1000 - (hhmmssToMs(value) - hhmmssToMs(last));
    }
    last = value;
    return Math.round(value * 1000 - skippedMs);
  };
};

// A time of day that is hours earlier is the next day's. It is set beside a time that several rows
// have agreed on, so that a wild stamp cannot carry the clock a day off.
const overMidnight = (toMs) => {
  let [agreedMs, lastMs, agreeing] = [null, NaN, 0];
  return (value) => {
    const ofDayMs = toMs(value);
    if (!(ofDayMs >= 0)) return NaN;
    const earliestMs = (agreedMs ??= ofDayMs) - CLOCK_SET_BACK_MS;
    const ms = ofDayMs + DAY_MS * Math.ceil((earliestMs - ofDayMs) / DAY_MS);
    agreeing = Math.abs(ms - lastMs) < AGREEING.withinMs ? agreeing + 1 : 0;
    if (agreeing >= AGREEING.rows) agreedMs = ms;
    return (lastMs = ms);
  };
};

const numberReader = (column, values) => {
  if (column.unit === "hhmmss") return overMidnight((n) => (n < 240_000 ? hhmmssToMs(n) : NaN));
  const scale = msPerUnit(column, values);
  if (scale === 1) return (ms) => ms;
  return scale ? (value) => Math.round(value * scale) : secondsOrHhmmss();
};

/**
 * A function from a time column's cell to ms, or to NaN, chosen by a `sample` of its cells. It
 * keeps state, so it serves one pass through the file.
 */
export const createTimeReader = (column, sample, decimalMark) => {
  const clocks = sample.filter((cell) => cell.includes(":")).map(shownCell);
  if (clocks.length > sample.length / 2) {
    const typical = clocks[clocks.length >> 1];
    if (!dayIn(typical)) return overMidnight(durationToMs(typical) >= 0 ? durationToMs : clockToMs);
    return (cell) => (ISO_UTC.test(cell) ? Date.parse(cell) : dateToMs(shownCell(cell)));
  }
  const values = sample.map((cell) => parseNumber(cell, decimalMark)).filter(Number.isFinite);
  const toMs = numberReader(column, values);
  return (cell) => toMs(parseNumber(cell, decimalMark) ?? NaN);
};
