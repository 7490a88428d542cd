// The operators and functions of Torque's and RaceChrono's equations.
const WORD = 2 ** 32;

// JavaScript's own bit operators keep only 32 bits.
const wide = (combine) => (a, b) =>
  Number.isNaN(a + b)
    ? NaN
    : combine(Math.floor(a / WORD), Math.floor(b / WORD)) * WORD + (combine(a, b) >>> 0);

export const OPERATORS = new Map([
  ["+", (a, b) => a + b],
  ["-", (a, b) => a - b],
  ["*", (a, b) => a * b],
  ["/", (a, b) => a / b],
  ["%", (a, b) => a % b],
]);

/** These give whole numbers, whatever they are given. */
export const WHOLE_OPERATORS = new Map([
  ["<<", (a, b) => Math.trunc(a) * 2 ** b],
  [">>", (a, b) => Math.floor(a / 2 ** b)],
  ["&", wide((a, b) => a & b)],
  ["|", wide((a, b) => a | b)],
  ["^", wide((a, b) => a ^ b)],
  ["<", (a, b) => Number(a < b)],
  [">", (a, b) => Number(a > b)],
  ["<=", (a, b) => Number(a <= b)],
  [">=", (a, b) => Number(a >= b)],
  ["==", (a, b) => Number(a === b)],
  ["!=", (a, b) => Number(a !== b)],
  ["&&", (a, b) => Number(a !== 0 && b !== 0)],
  ["||", (a, b) => Number(a !== 0 || b !== 0)],
]);

export const PREFIXES = new Map([
  ["-", (a) => 0 - a],
  ["+", (a) => a],
  ["!", (a) => Number(a === 0)],
  ["~", (a) => -a - 1],
]);

const signed = (value, bits) => (value >= 2 ** (bits - 1) ? value - 2 ** bits : value);

const bytesAt = (raw, start, count, isLittleEndian) => {
  if (!(start >= 0 && count > 0 && start + count <= raw.length)) return NaN;
  let value = 0;
  for (let index = 0; index < count; index++) {
    value = value * 256 + raw[start + (isLittleEndian ? count - 1 - index : index)];
  }
  return value;
};

// Bit 0 is the top of the first byte, or its bottom when little-endian.
const bitsAt = (raw, start, count, isLittleEndian) => {
  if (!(start >= 0 && count > 0 && start + count <= raw.length * 8)) return NaN;
  let value = 0;
  for (let index = 0; index < count; index++) {
    const bit = start + (isLittleEndian ? count - 1 - index : index);
    value = value * 2 + ((raw[bit >> 3] >> (isLittleEndian ? bit & 7 : 7 - (bit & 7))) & 1);
  }
  return value;
};

const asFloat = (value, bits) =>
  bits === 32 && value >= 0 ? new Float32Array(Uint32Array.of(value).buffer)[0] : NaN;

const fieldReaders = [
  ["bytestouint", bytesAt, (value) => value],
  ["bytestoint", bytesAt, (value, count) => signed(value, count * 8)],
  ["bytestofloat", bytesAt, (value, count) => asFloat(value, count * 8)],
  ["bitstouint", bitsAt, (value) => value],
  ["bitstoint", bitsAt, signed],
].flatMap(([name, read, interpret]) =>
  ["", "le"].map((suffix) => [
    name + suffix,
    {
      count: 3,
      readsRaw: true,
      gives: name.endsWith("float") ? "decimal" : "whole",
      apply: (raw, start, count) => interpret(read(raw, start, count, suffix === "le"), count),
    },
  ]),
);

const taking = (count, apply, gives) => ({ count, apply, gives });

/** By lower-case name. One with no `gives` gives a whole number from whole numbers. */
export const FUNCTIONS = new Map([
  ...fieldReaders,
  ["signed", taking(1, (a) => signed(a, 8))],
  ...[8, 16, 24, 32].map((bits) => [`signed${bits}`, taking(1, (a) => signed(a, bits))]),
  ["bit", taking(2, (a, bit) => Math.floor(a / 2 ** bit) % 2, "whole")],
  ["int", taking(1, Math.trunc, "whole")],
  ["float", taking(1, (a) => a, "decimal")],
  ["abs", taking(1, Math.abs)],
  ["sqrt", taking(1, Math.sqrt, "decimal")],
  ["pow", taking(2, Math.pow, "decimal")],
  ["pow2", taking(1, (a) => a * a)],
  ["min", taking(2, Math.min)],
  ["max", taking(2, Math.max)],
  ["if", taking(3, (test, a, b) => (test ? a : b))],
  ["lowpass", taking(2, (a, limit) => (a <= limit ? a : NaN))],
  ["highpass", taking(2, (a, limit) => (a >= limit ? a : NaN))],
  [
    "scale",
    taking(
      5,
      (a, inLow, inHigh, low, high) => low + ((a - inLow) * (high - low)) / (inHigh - inLow),
      "decimal",
    ),
  ],
]);
