import Papa from "papaparse";
import { isBlank, labelKey } from "./cells.js";
import { columnsNamed, describeColumns, USUAL_ROLES } from "./columns.js";
import { openTable, SAMPLE_ROWS } from "./openTable.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADERS_TRIED = 20;
const MOST_HEADINGS = 2000;
const MOST_SUBHEADINGS = 4;

const unquoted = (line, delimiter) => line.replaceAll('"', "").split(delimiter);

// One line at a time, so that a stray quotation mark costs one row and not the rest of the file.
export const splitCsvLine = (line, delimiter) => {
  if (!line.includes('"')) return line.split(delimiter);
  const { data, errors } = Papa.parse(line.replaceAll("\r", ""), { delimiter, newline: "\n" });
  return errors.length > 0 ? unquoted(line, delimiter) : data[0];
};

// Some loggers quote every number. The parser is needed only if a quoted cell holds a delimiter.
const rowSplitter = (delimiter, width) => (line) => {
  if (!line.includes('"')) return line.split(delimiter);
  const cells = unquoted(line, delimiter);
  return cells.length === width ? cells : splitCsvLine(line, delimiter);
};

const namesPosition = (headings) => {
  const columns = describeColumns(headings.slice(0, MOST_HEADINGS));
  return [USUAL_ROLES.lat, USUAL_ROLES.lon].every((keys) => columnsNamed(columns, keys).length > 0);
};

const isData = (cells) =>
  /^\s*\d+\s*$/.test(cells[0]) || cells.some((cell) => /\d[.,:]\d/.test(cell));

const tableAt = (lines, index, delimiter, headings) => {
  const split = rowSplitter(delimiter, headings.length);
  const below = lines
    .slice(index + 1, index + 1 + SAMPLE_ROWS)
    .map((line, i) => ({ cells: split(line), line: index + 2 + i }))
    .filter(({ cells }) => !isBlank(cells) && !cells[0].startsWith("#"));
  const dataIndex = below.slice(0, MOST_SUBHEADINGS + 1).findIndex(({ cells }) => isData(cells));
  const subheadings = below.splice(0, dataIndex);
  const headingRows = subheadings.map(({ cells }) => cells);
  const [units, sources] = headingRows.filter((cells) => !namesPosition(cells));
  const preamble = lines.slice(0, index).filter((line) => line.trim() !== "");
  return {
    columns: describeColumns(headings, units, sources),
    headingRows: [headings, ...headingRows],
    headLines: subheadings.at(-1)?.line ?? index + 1,
    sample: below.map(({ cells }) => cells),
    split,
    preamble,
    /** The cells after the label, in the first row above the header whose label has this key. */
    noted: (key) =>
      preamble
        .filter((line) => labelKey(line).startsWith(key))
        .map((line) => splitCsvLine(line, delimiter).map((cell) => cell.trim()))
        .find(([label]) => labelKey(label) === key)
        ?.slice(1)
        .filter(Boolean) ?? [],
  };
};

/** The table whose header, somewhere in `lines`, names a latitude and a longitude; or null. */
export const findCsvTable = (lines) => {
  let tried = 0;
  for (let index = 0; index < lines.length && tried < HEADERS_TRIED; index++) {
    const lowerCase = lines[index].toLowerCase();
    if (!lowerCase.includes("lat") || !/lon|lng/.test(lowerCase)) continue;
    tried += 1;
    for (const delimiter of DELIMITERS.filter((mark) => lowerCase.includes(mark))) {
      const headings = splitCsvLine(lines[index], delimiter);
      if (namesPosition(headings)) return tableAt(lines, index, delimiter, headings);
    }
  }
  return null;
};

/** The table less its `unwritten` columns, if that is what puts a position under "Latitude". */
const without = (table, unwritten) => {
  const columns = table.columns
    .filter(({ key }) => !unwritten?.test(key))
    .map((column, index) => ({ ...column, index }));
  const [lat] = columnsNamed(columns, USUAL_ROLES.lat);
  const fits = table.sample.some((cells) => /[.,]\d{5}/.test(cells[lat?.index]));
  return fits ? { ...table, columns } : table;
};

/**
 * A format that is a CSV table. It is known by a `signature` in the text above its header, or by
 * having all of `keys` among its columns. `describe(table, file)` gives what that text says of the
 * log. The rest is as `openTable` takes it.
 */
export const csvFormat = ({ id, name, signature, keys, unwritten, describe, ...description }) => ({
  id,
  name,
  matches: ({ csv }) =>
    csv !== null &&
    (signature?.test(csv.preamble.join("\n")) ||
      keys?.every((key) => columnsNamed(csv.columns, key).length > 0)),
  *open(file) {
    const table = without(file.csv, unwritten);
    return { ...openTable(file, table, description), ...describe?.(table, file) };
  },
});
