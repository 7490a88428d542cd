import jsep from "jsep";
import { t } from "../text/i18n.js";

const MAX_EXPRESSION_LENGTH = 300;
const MAX_BRACKET_DEPTH = 16;

const OPERATORS = ["+", "-", "*", "/"];
const ARGUMENT_COUNTS = new Map([
  ["abs", { least: 1, most: 1, text: t("analysis:expression.oneValue") }],
  ["derivative", { least: 1, most: 1, text: t("analysis:expression.oneValue") }],
  ["min", { least: 2, most: Infinity, text: t("analysis:expression.twoOrMore") }],
  ["max", { least: 2, most: Infinity, text: t("analysis:expression.twoOrMore") }],
]);
export const FUNCTION_NAMES = [...ARGUMENT_COUNTS.keys()];

const syntaxError = (fault) => new Error(t("analysis:expression.syntax", { fault }));

const checkDepth = (text) => {
  let depth = 0;
  for (const character of text) {
    if (character === "(") depth += 1;
    if (character === ")") depth -= 1;
    if (depth > MAX_BRACKET_DEPTH) {
      throw new Error(t("analysis:expression.tooDeep", { limit: MAX_BRACKET_DEPTH }));
    }
  }
};

const convertCall = ({ callee, arguments: values }) => {
  if (callee.type !== "Identifier")
    throw syntaxError(t("analysis:expression.operatorBeforeBracket"));
  const name = callee.name.toLowerCase();
  const count = ARGUMENT_COUNTS.get(name);
  if (!count) {
    throw new Error(
      t("analysis:expression.unknownFunction", {
        name: callee.name,
        names: FUNCTION_NAMES.join(", "),
      }),
    );
  }
  if (values.length < count.least || values.length > count.most) {
    throw syntaxError(t("analysis:expression.takes", { name, text: count.text }));
  }
  return { operation: name, operands: values.map(convert) };
};

// jsep reads much of JavaScript; only the nodes named here get through.
const convert = (node) => {
  if (node.type === "Identifier") return { channel: node.name };
  if (node.type === "Literal") {
    if (typeof node.value !== "number") return { channel: node.raw };
    if (!Number.isFinite(node.value))
      throw syntaxError(t("analysis:expression.tooLarge", { raw: node.raw }));
    return { number: node.value };
  }
  if (node.type === "CallExpression") return convertCall(node);
  if (node.operator && !OPERATORS.includes(node.operator)) {
    throw syntaxError(t("analysis:expression.notAnOperator", { operator: node.operator }));
  }
  if (node.type === "UnaryExpression") {
    return { operation: node.operator, operands: [{ number: 0 }, convert(node.argument)] };
  }
  if (node.type === "BinaryExpression") {
    return { operation: node.operator, operands: [convert(node.left), convert(node.right)] };
  }
  throw syntaxError(t("analysis:expression.operatorMissing"));
};

/** jsep's tree of what was typed, within the limits. `strayPattern` finds a character to refuse. */
export const parseSyntax = (typed, strayPattern) => {
  if (typed.length > MAX_EXPRESSION_LENGTH) {
    throw new Error(t("analysis:expression.tooLong", { limit: MAX_EXPRESSION_LENGTH }));
  }
  const text = typed
    .replace(/×/g, "*")
    .replace(/÷/g, "/")
    .replace(/[−–]/g, "-")
    .replace(/\s/g, " ");
  if (text.trim() === "") throw new Error(t("analysis:expression.empty"));
  const stray = strayPattern.exec(text);
  if (stray)
    throw syntaxError(
      t("analysis:expression.unexpected", { stray: stray[0], index: stray.index + 1 }),
    );
  checkDepth(text);

  let tree;
  try {
    tree = jsep(text);
  } catch ({ description, index }) {
    const fault = description[0].toLowerCase() + description.slice(1);
    throw syntaxError(
      t("analysis:expression.at", { fault, index: Math.min(index + 1, text.length) }),
    );
  }
  if (tree === false || tree.body?.length === 0)
    throw syntaxError(t("analysis:expression.valueMissing"));
  return tree;
};

/**
 * Parses a maths channel into a tree of `{number}`, `{channel}` and `{operation, operands}`.
 * Throws an Error that names the fault.
 */
export const parseExpression = (typed) => convert(parseSyntax(typed, /[^\w\s.,()+\-*/]/u));

export const channelsIn = (tree) =>
  tree.channel ? [tree.channel] : (tree.operands ?? []).flatMap(channelsIn);
