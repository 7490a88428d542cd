import { parseSyntax } from "../../analysis/expression.js";
import { t } from "../../text/i18n.js";
import { FUNCTIONS, OPERATORS, PREFIXES, WHOLE_OPERATORS } from "./equationFunctions.js";

export const ROW_VALUE = /val\s*\{([^{}]*)\}/gi;

const fault = (key, values) => new Error(t(`car:equation.${key}`, values));

/** Each is rewritten into the syntax that the maths channels' parser reads. */
const DIALECTS = {
  torque: {
    stray: /[^\w\s.,()+\-*/<>&|]/u,
    rewrite: (text, rows) =>
      text
        .replace(ROW_VALUE, (_, name) => `row_${rows.push(name.trim().toLowerCase()) - 1}`)
        .replace(/\{([^{}]*)\}/g, "bit($1)")
        .replace(/:/g, ",")
        .replace(/<+/g, "<<")
        .replace(/>+/g, ">>"),
  },
  raceChrono: { stray: /[^\w\s.,()+\-*/%<>&|^~!=]/u, rewrite: (text) => text, dividesWhole: true },
};

/** A is 0, Z is 25 and AA is 26. */
const byteIndex = (letters) =>
  [...letters].reduce((index, letter) => index * 26 + parseInt(letter, 36) - 9, 0) - 1;

const compileName = ({ name: typed }, context) => {
  const name = typed.toLowerCase();
  const row = context.rows[/^row_(\d+)$/.exec(name)?.[1]];
  if (row !== undefined) return { read: (_bytes, values) => values.get(row) ?? NaN };
  if (name === "nan") return { read: () => NaN };
  if (!/^[a-z]{1,2}$/.test(name)) throw fault("unknownName", { name: typed });
  const index = byteIndex(name);
  context.byteCount = Math.max(context.byteCount, index + 1);
  return { read: (bytes) => bytes[index], isWhole: true };
};

const compileCall = ({ callee, arguments: given }, context) => {
  const name = callee.name ?? "(";
  const known = FUNCTIONS.get(name.toLowerCase());
  if (!known) throw fault("unknownFunction", { name });
  const { count, readsRaw, gives, apply } = known;
  if (given.length !== count) throw fault("takes", { name, count });
  if (readsRaw && given[0].name?.toLowerCase() !== "raw") throw fault("needsRaw", { name });
  const parts = given.map((node, index) =>
    readsRaw && index === 0 ? { read: (bytes) => bytes } : compile(node, context),
  );
  return {
    read: (bytes, values) => apply(...parts.map(({ read }) => read(bytes, values))),
    isWhole: gives ? gives === "whole" : parts.every(({ isWhole }) => isWhole),
  };
};

const compileOperator = ({ operator, left, right }, context) => {
  const [first, second] = [compile(left, context), compile(right, context)];
  const isWhole = WHOLE_OPERATORS.has(operator) || (first.isWhole && second.isWhole);
  const apply =
    operator === "/" && isWhole && context.dividesWhole
      ? (a, b) => Math.trunc(a / b)
      : (OPERATORS.get(operator) ?? WHOLE_OPERATORS.get(operator));
  if (!apply) throw fault("unknownOperator", { operator });
  return {
    read: (bytes, values) => apply(first.read(bytes, values), second.read(bytes, values)),
    isWhole,
  };
};

// The parser reads much of JavaScript; only the nodes named here get through.
const compile = (node, context) => {
  if (node.type === "Identifier") return compileName(node, context);
  if (node.type === "CallExpression") return compileCall(node, context);
  if (node.type === "BinaryExpression") return compileOperator(node, context);
  if (node.type === "UnaryExpression") {
    const { read, isWhole } = compile(node.argument, context);
    const apply = PREFIXES.get(node.operator);
    return { read: (bytes, values) => apply(read(bytes, values)), isWhole };
  }
  if (node.type !== "Literal") throw fault("operatorMissing");
  if (typeof node.value !== "number") throw fault("unknownName", { name: node.raw });
  return { read: () => node.value, isWhole: /^\d+$/.test(node.raw) };
};

/**
 * Compiles an equation in the `dialect` "torque" or "raceChrono", or throws an Error that names the
 * fault. `read(bytes, values)` gives NaN where there is no value, as for a reply that is too short.
 * `rows` are the lower-case names that it looks up in `values`.
 */
export const compileEquation = (typed, dialect) => {
  const { stray, rewrite, dividesWhole } = DIALECTS[dialect];
  const context = { rows: [], byteCount: 0, dividesWhole };
  const text = rewrite(typed, context.rows).replace(/\b0x[0-9a-f]+\b/gi, Number);
  const { read } = compile(parseSyntax(text, stray), context);
  const { rows, byteCount } = context;
  return {
    rows,
    byteCount,
    read: (bytes, values) => (bytes.length < byteCount ? NaN : read(bytes, values)),
  };
};
