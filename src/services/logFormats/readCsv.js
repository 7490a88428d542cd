import { labelKey } from "./cells.js";
import { findTable, forEachRow, numberReader } from "./csvTable.js";
import { fixAtLine } from "./samples.js";

export const FIX_COLUMNS = ["tMs", "lat", "lon", "speedKph", "heading", "accuracyM"];

const isHeader = (keys) => ["tms", "lat", "lon"].every((key) => keys.includes(key));

/** The app's own CSV, or null when the text is something else. */
export const readCsv = (text) => {
  const table = findTable(text, isHeader);
  if (!table) return null;
  const keys = table.header.map(labelKey);
  const [time, lat, lon, speed, heading, accuracy] = FIX_COLUMNS.map((name) =>
    keys.indexOf(labelKey(name)),
  );
  const number = numberReader(table, lat);

  const fixes = [];
  forEachRow(table, (cells, line) => {
    const tMs = number(cells, time, line);
    if (tMs === null) throw new Error(`Line ${line} has no time in the tMs column.`);
    const fix = {
      tMs,
      lat: number(cells, lat, line),
      lon: number(cells, lon, line),
      speedKph: number(cells, speed, line),
      heading: number(cells, heading, line),
      accuracyM: number(cells, accuracy, line),
    };
    if (fix.lat !== null && fix.lon !== null) fixes.push(fixAtLine(line, fix));
  });
  return { format: "csv", fixes };
};
