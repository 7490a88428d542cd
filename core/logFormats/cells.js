import { t } from "../text/i18n.js";

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = {
  ".": /^[+-]?[1-9]\d{0,2}([,\s']\d{3})+(\.\d*)?$/,
  ",": /^[+-]?[1-9]\d{0,2}([.\s']\d{3})+(,\d*)?$/,
};
const NO_VALUE = /^(|-|nan|null|none|#?n\/?a)$/i;
const LONGEST_CELL = 40;
const MAX_COLUMNS = 256;

/** A cell as a number: null when it holds no value, NaN when it holds something else. */
export const parseNumber = (cell = "", decimalMark = ".") => {
  if (cell === "") return null;
  if (cell.length > LONGEST_CELL && cell.trim().length > LONGEST_CELL) return NaN;
  if (decimalMark === "." && DECIMAL.test(cell)) return Number(cell);

  let text = cell.trim().replace("−", "-");
  if (NO_VALUE.test(text)) return null;
  if (GROUPED[decimalMark].test(text)) {
    text = text.replace(decimalMark === "." ? /[,\s']/g : /[.\s']/g, "");
  }
  text = text.replace(decimalMark, ".");
  return DECIMAL.test(text) ? Number(text) : NaN;
};

/** Reads a cell that must be a number or empty, and says where it is when it is neither. */
export const requireNumber = (cell, decimalMark, column, line) => {
  const value = parseNumber(cell, decimalMark);
  if (value === null || Number.isFinite(value)) return value;
  const shown = cell.trim().slice(0, LONGEST_CELL);
  throw new Error(t("logs:errors.notANumber", { line, shown, column }));
};

/** A heading or label with its case, spaces and punctuation taken out. With a NUL it matches none. */
export const labelKey = (label = "") => label.toLowerCase().replace(/[^a-z0-9\0]/g, "");

export const cutOffError = (line) => new Error(t("logs:errors.cutOff", { line }));

export const checkColumnCount = (count) => {
  if (count <= MAX_COLUMNS) return;
  throw new Error(t("logs:errors.tooManyColumns", { found: count, limit: MAX_COLUMNS }));
};
