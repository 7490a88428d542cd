import { dayIn, startedOn } from "../dates.js";
import { speedUnitIn } from "../rows/motionCheck.js";
import { readRecords } from "../source.js";
import { isBlank, labelKey, parseNumber, shownCell } from "./cells.js";
import { channelColumns } from "./channelColumns.js";
import { assignRoles } from "./columns.js";
import { createRowReader } from "./rowReader.js";

/** How many of a table's first rows show how it is written. */
export const SAMPLE_ROWS = 100;

// "1,234" could be either of two numbers. A position always has decimals, so it shows the mark.
const findDecimalMark = (sample, { lat, lon }) => {
  const positions = sample.flatMap((cells) => [cells[lat.index], cells[lon.index]]);
  const isDecimal = (cell) => /^\s*[+\-−]?\d+[.,]\d+\s*$/.test(cell);
  return (positions.find(isDecimal) ?? sample.flat().find(isDecimal))?.includes(",") ? "," : ".";
};

// Some writers leave out empty cells at the end of a row. In other files, a short row was cut.
const findLeastWidth = (sample, columns) => {
  const widths = sample.map((cells) => cells.length);
  const usual = widths.filter((width, i) => widths.indexOf(width) < i);
  const named = columns.filter((column) => column?.label).map(({ index }) => index);
  return Math.min(Math.max(...named) + 1, ...usual);
};

const findStart = ([cells = []], { time, date }) => {
  const [clock, day] = [time, date].map((column) => shownCell(cells[column?.index]));
  return startedOn(dayIn(clock) ? clock : `${day} ${clock}${/utc/.test(time.key) ? "Z" : ""}`);
};

/**
 * The reader of a table of `{columns, headingRows, headLines, sample, split}`. A format describes
 * only how it differs from the usual; docs/file-formats.md lists the fields.
 */
export const openTable = (file, table, format) => {
  const { columns, headingRows, headLines, sample, split } = table;
  const cellsOf = ({ index }) => sample.map((cells) => cells[index]?.trim()).filter(Boolean);
  const isTime = (column) => new Set(cellsOf(column)).size > 1;
  const { roles, others } = assignRoles(columns, format.roles, isTime);
  const decimalMark = findDecimalMark(sample, roles);
  // A number with its unit typed after it is no remark: it is counted as a value that was lost.
  const isRemark = (cell) =>
    Number.isNaN(parseNumber(cell, decimalMark)) && !/^\W?[\d.,]+\D{1,6}$/.test(shownCell(cell));
  const holdsNumbers = (column) => !cellsOf(column).every(isRemark) || !cellsOf(column)[0];
  // A logger may leave a standard column at 0, and put the readings in another of the same name.
  const isIdle = (column) => cellsOf(column).every((cell) => !parseNumber(cell, decimalMark));
  const numeric = others
    .filter(holdsNumbers)
    .map((column) => ({ ...column, isIdle: isIdle(column) }));
  const channels = channelColumns(
    numeric.sort((a, b) => a.isIdle - b.isIdle),
    format,
  );
  const time = {
    ...roles.time,
    unit: format.timeUnit ?? roles.time.unit,
    sample: cellsOf(roles.time),
  };
  const width = columns.length;
  const leastWidth = findLeastWidth(sample, [...Object.values(roles), ...numeric]);

  const isHeading = (cells) =>
    headingRows.some((heading) => heading.every((cell, i) => cell.trim() === cells[i]?.trim()));

  function* readRows({ addRow, addMark, damage, wants }) {
    const { readTime, readRow } = createRowReader({
      roles: { ...roles, time },
      channels: channels.filter(({ name }) => wants(name)),
      decimalMark,
      format,
      damage,
    });
    const next = format.mend?.(addRow, damage) ?? { add: addRow };
    const readComment = format.commentReader?.(addMark);
    let line = 0;

    yield* readRecords(file, file.newline, (text) => {
      if (++line <= headLines || text === "") return;
      const cells = split(text);
      // While the car is not connected, a row may stop short of its readings.
      const isLongEnough = cells.length >= leastWidth || cells.length === roles.isCarReading?.index;
      const isWhole = cells.length <= width ? isLongEnough : isBlank(cells.slice(width));
      const tMs = isWhole ? readTime(cells[time.index] ?? "") : NaN;
      if (!Number.isNaN(tMs)) {
        const row = readRow(tMs, cells, line);
        if (row) next.add(row);
      } else if (cells[0].startsWith("#")) readComment?.(text);
      else if (!isBlank(cells) && !isHeading(cells)) {
        const details = { cells: cells.length, width, shown: shownCell(cells[time.index]) };
        damage.dropRow(isWhole ? "noTime" : "valueCount", line, { ...details, column: time.label });
      }
    });
    next.end?.();
  }

  const { speed, lap, lapClock } = roles;
  return {
    ...findStart(sample, roles),
    speedUnit: (speed && speedUnitIn(labelKey(speed.unit) || speed.key)) ?? format.speedUnit,
    hasMarksInRows: Boolean(lap ?? lapClock ?? format.commentReader),
    readRows,
  };
};
