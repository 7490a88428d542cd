const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;
const GROUPED = {
  ".": /^[+-]?[1-9]\d{0,2}([,\s'’]\d{3})+(\.\d*)?$/,
  ",": /^[+-]?[1-9]\d{0,2}([.\s'’]\d{3})+(,\d*)?$/,
};
const NO_VALUE = /^(|-|nan|null|none|#?n\/?a)$/i;
const LONGEST_CELL = 40;

/** A cell as a number: null when it holds no value, NaN when it holds something else. */
export const parseNumber = (cell = "", decimalMark = ".") => {
  if (cell === "") return null;
  // Nearly every cell is a plain number, and patterns are slow without a JIT.
  const plain = decimalMark === "." ? +cell : cell.includes(".") ? NaN : +cell.replace(",", ".");
  if (plain === 0 ? cell.trim() !== "" : plain - plain === 0) return plain;

  let text = cell.trim();
  if (text.length > LONGEST_CELL) return NaN;
  text = text.normalize("NFKC").replace("−", "-");
  if (NO_VALUE.test(text)) return null;
  if (GROUPED[decimalMark].test(text)) {
    text = text.replace(decimalMark === "." ? /[,\s'’]/g : /[.\s'’]/g, "");
  }
  text = text.replace(decimalMark, ".");
  return DECIMAL.test(text) ? Number(text) : NaN;
};

/** A cell as a message may quote it. */
export const shownCell = (cell = "") =>
  cell
    .replace(/[\u0000-\u001f]/g, " ")
    .trim()
    .slice(0, LONGEST_CELL);

/** A heading or label with its case, spaces and punctuation taken out. With a NUL it matches none. */
export const labelKey = (label = "") => label.toLowerCase().replace(/[^a-z0-9\0]/g, "");

export const isBlank = (cells) => cells.every((cell) => cell.trim() === "");
