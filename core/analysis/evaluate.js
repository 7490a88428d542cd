import { derivativeOf } from "./derivative.js";
import { parseExpression } from "./expression.js";

// A column has one of `values` for each time, NaN where it is empty. `jumps` lists the steps at
// which it changes with nothing having moved, as an angle does when it wraps.
const pairwise = (combine) => (columns) =>
  columns.reduce((left, right) => ({
    values: left.values.map((value, step) => {
      const result = combine(value, right.values[step]);
      return Number.isFinite(result) ? result : NaN;
    }),
    jumps: [...new Set([...left.jumps, ...right.jumps])],
  }));

const OPERATIONS = {
  "+": pairwise((a, b) => a + b),
  "-": pairwise((a, b) => a - b),
  "*": pairwise((a, b) => a * b),
  "/": pairwise((a, b) => a / b),
  min: pairwise(Math.min),
  max: pairwise(Math.max),
  abs: ([{ values, jumps }]) => ({ values: values.map(Math.abs), jumps }),
  derivative: ([{ values, jumps }], tMs) => ({
    values: derivativeOf(values, tMs, jumps),
    jumps: [],
  }),
};

/**
 * Gives a function from an expression to its values at the times `tMs`. `recordedColumn(name)` is
 * null for a channel that was not recorded, and only then can the name be a maths channel's.
 */
export const createEvaluator = ({ tMs, recordedColumn, mathChannels }) => {
  const columns = new Map();
  const constant = (value) => ({ values: new Float64Array(tMs.length).fill(value), jumps: [] });

  const evaluate = (tree) => {
    if (tree.channel) return columnOf(tree.channel);
    if (tree.operation) return OPERATIONS[tree.operation](tree.operands.map(evaluate), tMs);
    return constant(tree.number);
  };

  const mathsColumn = (name) => {
    const maths = mathChannels.find((channel) => channel.name === name);
    return maths ? evaluate(parseExpression(maths.expression)) : constant(NaN);
  };

  const columnOf = (name) => {
    if (!columns.has(name)) columns.set(name, recordedColumn(name) ?? mathsColumn(name));
    return columns.get(name);
  };
  return (expression) => evaluate(parseExpression(expression)).values;
};
