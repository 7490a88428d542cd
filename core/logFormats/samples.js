import { makeFix } from "../model/fix.js";
import { t } from "../text/i18n.js";
import { parseNumber, requireNumber } from "./cells.js";

/** A column of a table: its place, its label for messages, and how a value becomes the app's unit. */
export const columnAt = (index, label, convert = (value) => value) => ({ index, label, convert });

/**
 * Gathers the fixes and channel rows of a table. `columns` holds a column, where the file has one,
 * for each field of a Fix, and `channels`, a list of columns that each have a `name`.
 */
export const createSampleCollector = (columns, decimalMark = ".") => {
  const fixes = [];
  const channelRows = [];
  const numeric = new Set();

  const read = (column, cells, line) => {
    if (!column) return null;
    const value = requireNumber(cells[column.index], decimalMark, column.label, line);
    return value === null ? null : column.convert(value);
  };

  const addFix = (tMs, cells, line) => {
    const lat = read(columns.lat, cells, line);
    const lon = read(columns.lon, cells, line);
    if (lat === null || lon === null) return;
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
      throw new Error(t("logs:errors.notAPlace", { line, lat, lon }));
    }
    const fix = makeFix(
      tMs,
      lat,
      lon,
      read(columns.speedKph, cells, line),
      read(columns.heading, cells, line),
      read(columns.accuracyM, cells, line),
    );
    if (fix && tMs !== fixes.at(-1)?.tMs) fixes.push(fix);
  };

  const addRow = (cells, line) => {
    const tMs = read(columns.tMs, cells, line);
    if (tMs === null) {
      throw new Error(t("logs:errors.noTime", { line, label: columns.tMs.label }));
    }
    addFix(tMs, cells, line);

    let channels = null;
    for (const column of columns.channels) {
      // Words in a column that has held no number are somebody's remarks, not a fault.
      if (!numeric.has(column) && !Number.isFinite(parseNumber(cells[column.index], decimalMark))) {
        continue;
      }
      numeric.add(column);
      const value = read(column, cells, line);
      if (value !== null) (channels ??= {})[column.name] = value;
    }
    if (channels) channelRows.push({ tMs, channels });
  };

  return { addRow, fixes, channelRows };
};

/** Moves a log's samples onto a clock that starts at `zeroMs`. */
export const startClockAt = ({ fixes, channelRows }, zeroMs) => {
  for (const sample of fixes) sample.tMs -= zeroMs;
  for (const sample of channelRows) sample.tMs -= zeroMs;
};

export const firstSampleMs = ({ fixes, channelRows }) =>
  Math.min(fixes[0]?.tMs ?? Infinity, channelRows[0]?.tMs ?? Infinity);

/** Whether a time is a date in this century, rather than a count from the start of a log. */
export const isEpochMs = (ms) => ms >= Date.UTC(2000, 0, 1) && ms < Date.UTC(2100, 0, 1);
