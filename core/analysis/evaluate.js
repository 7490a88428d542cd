import { parseExpression } from "./expression.js";

// A column is a Float64Array with one value for each time. NaN is the empty value.
const pairwise = (combine) => (columns) =>
  columns.reduce((left, right) =>
    left.map((value, index) => {
      const result = combine(value, right[index]);
      return Number.isFinite(result) ? result : NaN;
    }),
  );

const perSecond = ([column], tMs) =>
  column.map((value, index) => {
    if (Number.isNaN(value)) return NaN;
    const before = Number.isFinite(column[index - 1]) ? index - 1 : index;
    const after = Number.isFinite(column[index + 1]) ? index + 1 : index;
    return ((column[after] - column[before]) * 1000) / (tMs[after] - tMs[before]);
  });

const OPERATIONS = {
  "+": pairwise((a, b) => a + b),
  "-": pairwise((a, b) => a - b),
  "*": pairwise((a, b) => a * b),
  "/": pairwise((a, b) => a / b),
  min: pairwise(Math.min),
  max: pairwise(Math.max),
  abs: ([column]) => column.map(Math.abs),
  derivative: perSecond,
};

/**
 * Gives `columnOf(name)` for recorded and maths channels alike, each worked out once.
 * `recordedColumn(name)` gives a channel's values at the times `tMs`, or null if it has none.
 */
export const createColumnSource = ({ tMs, recordedColumn, mathChannels }) => {
  const columns = new Map();
  const constant = (value) => new Float64Array(tMs.length).fill(value);

  const evaluate = (tree) => {
    if (tree.channel) return columnOf(tree.channel);
    if (tree.operation) return OPERATIONS[tree.operation](tree.operands.map(evaluate), tMs);
    return constant(tree.number);
  };

  const columnOf = (name) => {
    if (!columns.has(name)) {
      const maths = mathChannels.find((channel) => channel.name === name);
      const column = maths ? evaluate(parseExpression(maths.expression)) : recordedColumn(name);
      columns.set(name, column ?? constant(NaN));
    }
    return columns.get(name);
  };
  return columnOf;
};
