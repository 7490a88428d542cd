import { parseTrack } from "../model/track.js";
import { t } from "../text/i18n.js";
import { labelKey, parseNumber } from "./cells.js";
import { channelColumns } from "./channelColumns.js";
import { findDecimalMark, findTable, forEachRow, preambleRows } from "./csvTable.js";
import { columnAt, createSampleCollector } from "./samples.js";

export const FIX_COLUMNS = ["tMs", "lat", "lon", "speedKph", "heading", "accuracyM"];
export const LINE_FIELDS = ["aLat", "aLon", "bLat", "bLon", "headingDeg"];

const isHeader = (keys) => ["tms", "lat", "lon"].every((key) => keys.includes(key));

const columnsOf = (header) => {
  const keys = header.map(labelKey);
  const fixKeys = FIX_COLUMNS.map(labelKey);
  const columns = {
    channels: channelColumns(
      header.map((label, index) => ({ label, index })).filter((_, i) => !fixKeys.includes(keys[i])),
    ),
  };
  for (const field of FIX_COLUMNS) {
    const index = keys.indexOf(labelKey(field));
    if (index !== keys.lastIndexOf(labelKey(field))) {
      throw new Error(t("logs:errors.twoColumns", { field }));
    }
    if (index >= 0) columns[field] = columnAt(index, header[index]);
  }
  return columns;
};

const trackOf = (table, decimalMark) => {
  const numberAfter = (label) => parseNumber(preambleRows(table, label)[0]?.[0], decimalMark);
  const linesAfter = (label) =>
    preambleRows(table, label).map((cells) =>
      Object.fromEntries(LINE_FIELDS.map((name, i) => [name, parseNumber(cells[i], decimalMark)])),
    );
  const [startLine] = linesAfter("startLine");
  if (!startLine) return null;
  return parseTrack({
    // The writer puts an apostrophe before a name that a spreadsheet would run as a formula.
    name:
      preambleRows(table, "track")[0]?.[0]?.replace(/^'(?=[=+\-@])/, "") ||
      t("tracks:names.imported"),
    startLine,
    sectorLines: linesAfter("sectorLine"),
    lengthM: numberAfter("lengthM"),
    headingDeg: numberAfter("headingDeg"),
  });
};

/** The app's own CSV, or null when the text is something else. Times stay on the file's clock. */
export const readCsv = (text) => {
  const table = findTable(text, isHeader);
  if (!table) return null;
  const columns = columnsOf(table.header);
  const decimalMark = findDecimalMark(table, columns.lat.index);
  const { addRow, fixes, channelRows } = createSampleCollector(columns, decimalMark);
  forEachRow(table, addRow);

  const started = preambleRows(table, "startedAt")[0]?.[0]?.trim() ?? "";
  const startedAt = (/^\d{4}-\d\d-\d\dT/.test(started) && Date.parse(started)) || null;
  return { format: "csv", fixes, channelRows, track: trackOf(table, decimalMark), startedAt };
};
