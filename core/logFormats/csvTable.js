import Papa from "papaparse";
import { t } from "../text/i18n.js";
import { checkColumnCount, cutOffError, labelKey } from "./cells.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LINES = 200;
const HEADER_SEARCH_CHARACTERS = 65536;

const isBlank = (cells) => cells.every((cell) => cell.trim() === "");

/**
 * Finds the header row, the first whose labels satisfy `isHeader`, and with it the delimiter.
 * The rows above it are the `preamble`. Gives null when the text has no such row.
 */
export const findTable = (text, isHeader) => {
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse(top, { delimiter, newline: "\n", preview: HEADER_SEARCH_LINES }).data;
    const index = rows.findIndex((cells) => isHeader(cells.map(labelKey)));
    if (index < 0) continue;
    const header = rows[index].map((label) => label.trim());
    checkColumnCount(header.length);
    return { text, delimiter, header, preamble: rows.slice(0, index) };
  }
  return null;
};

/** Calls `onRow(cells, line)` for each row under the header that is not blank or a comment. */
export const forEachRow = ({ text, delimiter, header, preamble }, onRow) => {
  const headerLine = preamble.length + 1;
  let line = 0;
  let previousWidth = header.length;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    step: ({ data: cells, errors, meta }) => {
      line += 1;
      if (line <= headerLine || isBlank(cells) || cells[0].startsWith("#")) return;
      const endsMidLine = meta.cursor >= text.length && !text.endsWith("\n");
      if (endsMidLine && (cells.length < previousWidth || errors.length > 0)) {
        throw cutOffError(line);
      }
      if (errors.length > 0) throw new Error(t("logs:errors.strayQuote", { line }));
      if (cells.length > header.length && !isBlank(cells.slice(header.length))) {
        throw new Error(
          t("logs:errors.valueCount", { line, cells: cells.length, labels: header.length }),
        );
      }
      previousWidth = Math.min(cells.length, header.length);
      const repeatsHeader = cells[0] === header[0] && cells[1] === header[1];
      if (!repeatsHeader) onRow(cells, line);
    },
  });
};

/**
 * "1,234" could be either of two numbers. A latitude always has decimals, so the first one in the
 * table shows which mark the file uses.
 */
export const findDecimalMark = ({ text, delimiter, preamble }, latitudeColumn) => {
  let decimalMark = ".";
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step: ({ data: cells }, parser) => {
      line += 1;
      const mark = line > preamble.length && /\d([.,])\d/.exec(cells[latitudeColumn] ?? "");
      if (!mark) return;
      decimalMark = mark[1];
      parser.abort();
    },
  });
  return decimalMark;
};

/** The cells after the label in each row of the preamble that starts with `label`. */
export const preambleRows = ({ preamble }, label) =>
  preamble.filter(([first]) => labelKey(first) === labelKey(label)).map((cells) => cells.slice(1));
