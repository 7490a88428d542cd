import jsep from "jsep";

const MAX_EXPRESSION_LENGTH = 300;
const MAX_BRACKET_DEPTH = 16;

const OPERATORS = ["+", "-", "*", "/"];
const ARGUMENT_COUNTS = new Map([
  ["abs", { least: 1, most: 1, text: "one value" }],
  ["derivative", { least: 1, most: 1, text: "one value" }],
  ["min", { least: 2, most: Infinity, text: "two values or more" }],
  ["max", { least: 2, most: Infinity, text: "two values or more" }],
]);
export const FUNCTION_NAMES = [...ARGUMENT_COUNTS.keys()];

const syntaxError = (fault) => new Error(`Syntax error: ${fault}.`);

const checkDepth = (text) => {
  let depth = 0;
  for (const character of text) {
    if (character === "(") depth += 1;
    if (character === ")") depth -= 1;
    if (depth > MAX_BRACKET_DEPTH) {
      throw new Error(`Brackets can be nested ${MAX_BRACKET_DEPTH} deep at most.`);
    }
  }
};

const convertCall = ({ callee, arguments: values }) => {
  if (callee.type !== "Identifier") throw syntaxError("an operator is missing before a bracket");
  const name = callee.name.toLowerCase();
  const count = ARGUMENT_COUNTS.get(name);
  if (!count) {
    throw new Error(`Unknown function "${callee.name}". Use ${FUNCTION_NAMES.join(", ")}.`);
  }
  if (values.length < count.least || values.length > count.most) {
    throw syntaxError(`${name}() takes ${count.text}`);
  }
  return { operation: name, operands: values.map(convert) };
};

// jsep reads much of JavaScript; only the nodes named here get through.
const convert = (node) => {
  if (node.type === "Identifier") return { channel: node.name };
  if (node.type === "Literal") {
    if (typeof node.value !== "number") return { channel: node.raw };
    if (!Number.isFinite(node.value)) throw syntaxError(`${node.raw} is too large`);
    return { number: node.value };
  }
  if (node.type === "CallExpression") return convertCall(node);
  if (node.operator && !OPERATORS.includes(node.operator)) {
    throw syntaxError(`"${node.operator}" is not an operator here`);
  }
  if (node.type === "UnaryExpression") {
    return { operation: node.operator, operands: [{ number: 0 }, convert(node.argument)] };
  }
  if (node.type === "BinaryExpression") {
    return { operation: node.operator, operands: [convert(node.left), convert(node.right)] };
  }
  throw syntaxError("two values need an operator between them, and decimals take a point");
};

/**
 * Parses a maths channel into a tree of `{number}`, `{channel}` and `{operation, operands}`.
 * Throws an Error that names the fault.
 */
export const parseExpression = (typed) => {
  if (typed.length > MAX_EXPRESSION_LENGTH) {
    throw new Error(`An expression can be ${MAX_EXPRESSION_LENGTH} characters long at most.`);
  }
  const text = typed
    .replace(/×/g, "*")
    .replace(/÷/g, "/")
    .replace(/[−–]/g, "-")
    .replace(/\s/g, " ");
  if (text.trim() === "") throw new Error("Type an expression, such as speedKph / 3.6.");
  const stray = /[^\w\s.,()+\-*/]/u.exec(text);
  if (stray) throw syntaxError(`unexpected "${stray[0]}" at character ${stray.index + 1}`);
  checkDepth(text);

  let tree;
  try {
    tree = jsep(text);
  } catch ({ description, index }) {
    const fault = description[0].toLowerCase() + description.slice(1);
    throw syntaxError(`${fault} at character ${Math.min(index + 1, text.length)}`);
  }
  if (tree === false || tree.body?.length === 0) throw syntaxError("a value is missing");
  return convert(tree);
};

export const channelsIn = (tree) =>
  tree.channel ? [tree.channel] : (tree.operands ?? []).flatMap(channelsIn);
