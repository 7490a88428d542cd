import fc from "fast-check";
import { createEvaluator } from "../../../core/analysis/evaluate.js";
import { mathChannelSchema } from "../../../core/analysis/mathChannels.js";

const RECORDED = { speedKph: [0, 36, 72, 108], rpm: [1000, 2000, NaN, 4000] };
const channel = (name, expression) => ({ id: name, name, expression, unit: "" });

const valuesOf = (expression, others = []) => [
  ...createEvaluator({
    tMs: [0, 500, 1000, 1500],
    recordedColumn: (name) =>
      RECORDED[name] ? { values: Float64Array.from(RECORDED[name]), jumps: [] } : null,
    mathChannels: [...others, channel("result", expression)],
  })("result"),
];

const faultOf = (draft, saved = []) =>
  mathChannelSchema(Object.keys(RECORDED), saved).safeParse(draft).error?.issues[0].message;

test.each([
  ["speedKph / 3.6", [0, 10, 20, 30]],
  ["2 + speedKph ÷ 36 × 3 − 1", [1, 4, 7, 10]],
  ["-(speedKph - 36) * 2", [72, 0, -72, -144]],
  ["abs(speedKph - 72)", [72, 36, 0, 36]],
  ["min(speedKph, 50, rpm / 100)", [0, 20, NaN, 40]],
  ["MAX(speedKph, 50)", [50, 50, 72, 108]],
  ["derivative(speedKph / 3.6)", [20, 20, 20, 20]],
  ["derivative(rpm)", [2000, 2000, NaN, NaN]],
  ["72 / speedKph", [NaN, 2, 1, 2 / 3]],
  ["min(1 / 0, 5)", [NaN, NaN, NaN, NaN]],
  ["brakeBar + 1", [NaN, NaN, NaN, NaN]],
])("%s", (expression, expected) => {
  expect(valuesOf(expression)).toEqual(expected);
});

test("a long chain of channels that each use the last twice is worked out once a link", () => {
  const chain = Array.from({ length: 48 }, (_, i) =>
    channel(`c${i}`, i === 0 ? "1" : `c${i - 1} + c${i - 1}`),
  );
  expect(faultOf(channel("result", "c47"), chain)).toBeUndefined();
  expect(valuesOf("c47", chain)[0]).toBe(2 ** 47);
});

test.each([
  ["speedKph / foo", 'Unknown channel "foo".'],
  ["RPM * 2", "Did you mean rpm?"],
  ["constructor", 'Unknown channel "constructor"'],
  ["sqrt(rpm)", 'Unknown function "sqrt"'],
  ["rpm +", "Syntax error: expected expression after +"],
  ["(rpm", "Syntax error: unclosed ("],
  ["rpm 2", "need an operator"],
  ["rpm * 1,5", "decimals take a point"],
  ["rpm ^ 2", 'unexpected "^" at character 5'],
  ["rpm.constructor(1)", "Syntax error"],
  ["abs(1, 2)", "abs() takes one value"],
  ["1e999", "too large"],
  ["", "Type an expression"],
  [`${"(".repeat(17)}1${")".repeat(17)}`, "16 deep"],
  ["1+".repeat(200), "300 characters"],
  ["result + 1", "result → result"],
])("refuses %s", (expression, message) => {
  expect(faultOf(channel("result", expression))).toContain(message);
});

test("names a cycle through other channels", () => {
  const saved = [channel("a", "rpm"), channel("b", "a"), channel("c", "b")];
  expect(faultOf(channel("a", "c"), saved)).toContain("a → c → b → a");
});

test("refuses a name that is taken, and a new name for a channel in use", () => {
  const saved = [channel("a", "rpm"), channel("b", "a")];
  expect(faultOf(channel("RPM", "1"), saved)).toContain("taken");
  expect(faultOf(channel("2fast", "1"), saved)).toContain("Start with a letter");
  expect(faultOf({ ...saved[0], name: "z" }, saved)).toContain('"a" is used by b');
});

test("any text is either refused in plain words or can be worked out", () => {
  const token = fc.constantFrom(..."()+-*/,. 1e", "rpm", "abs", "min(", "this", "null", "()");
  const texts = fc.array(token, { maxLength: 8 }).map((tokens) => tokens.join(""));
  fc.assert(
    fc.property(texts, (expression) => {
      const fault = faultOf(channel("result", expression));
      if (fault) expect(fault).toMatch(/^(Syntax error|Unknown|Type an)/);
      else expect(valuesOf(expression)).toHaveLength(4);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
