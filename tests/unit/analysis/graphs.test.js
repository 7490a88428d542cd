import { readFileSync } from "node:fs";
import fc from "fast-check";
import { channelGraphs } from "../../../core/analysis/graphs.js";
import { recordedColumns } from "../../../core/analysis/recordedColumns.js";
import * as viewport from "../../../core/analysis/viewport.js";
import { readLog } from "../../../core/logFormats/readLog.js";
import { seededRandom } from "../../../core/timing/generated/random.js";
import { median } from "../../../core/utils/statistics.js";
import { formatGraphValue } from "../../../src/components/analysis/labels.js";
import { plotScale } from "../../../src/components/analysis/plotScale.js";
import { recordingPath } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

const TIMES = Array.from({ length: 601 }, (_, index) => 100 * index);
const seriesOf = (valueAt) => ({ tMs: TIMES, values: TIMES.map((tMs) => valueAt(tMs / 1000)) });
const fixesOf = (field, valueAt) => TIMES.map((tMs) => ({ tMs, [field]: valueAt(tMs / 1000) }));
const rms = (values) =>
  Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);

const traceOf = ({ fixes = [], channels = {} }, startMs = 0) => {
  const tMs = Float64Array.from({ length: 1500 }, (_, step) => 40 * step);
  const times = tMs.map((ms) => startMs + ms);
  const recordedColumn = recordedColumns({ fixes, channels }, times);
  return { tMs, recordedColumn, channelNames: Object.keys(channels) };
};
const graphsOf = (trace, channelIds, maths, units) =>
  channelGraphs([trace], { axis: "time", channelIds }, maths, units);
const mathsGraph = (trace, expression) =>
  graphsOf(trace, ["m-1"], [{ id: "m-1", name: "result", expression }])[0];
const valuesOf = (trace, expression) => mathsGraph(trace, expression).lines[0].ys;

describe("a car that turns at 20° a second", () => {
  const trace = traceOf({
    fixes: fixesOf("heading", (s) => (20 * s + 1) % 360),
    channels: {
      compass: seriesOf((s) => (20 * s + 1) % 360),
      signed: seriesOf((s) => ((20 * s + 1) % 360) - 180),
      yaw: seriesOf((s) => ((((20 * s + 1) % 360) - 180) * Math.PI) / 180),
      valve: seriesOf((s) => (s % 10 < 5 ? 0 : 300)),
    },
  });

  test.each([
    "derivative(heading)",
    "derivative((heading + 90) / 2) * 2",
    "derivative(compass)",
    "derivative(signed)",
    "derivative(yaw) * 57.29578",
    "derivative(heading - signed) + 20",
  ])("has no spike in %s", (expression) => {
    expect(rms(valuesOf(trace, expression).map((value) => value - 20))).toBeLessThan(0.001);
  });

  test("keeps the leap of a channel that is no angle", () => {
    expect(Math.max(...valuesOf(trace, "derivative(valve)"))).toBeGreaterThan(500);
  });
});

test("the derivative of a noisy speed is within 0.03 g of the truth", () => {
  const { normal } = seededRandom(3);
  const fixes = fixesOf("speedKph", (s) => 100 + 35.3 * Math.sin(s) + 0.5 * normal());
  const force = valuesOf(traceOf({ fixes }), "derivative(speedKph) / 35.3");
  expect(rms(force.map((g, step) => g - Math.cos(0.04 * step)))).toBeLessThan(0.03);
});

sharedDataTest("the derivative of a real car's speed is as steady as its own sensor", () => {
  const log = readLog(readFileSync(recordingPath("sonoma-car-racecapture", "original.log")));
  const rows = log.channelRows.filter(({ channels }) => "longitudinalG" in channels);
  const longitudinalG = {
    tMs: rows.map(({ tMs }) => tMs),
    values: rows.map(({ channels }) => channels.longitudinalG),
  };
  const { tMs } = log.fixes.find(({ speedKph }) => speedKph > 150);
  const trace = traceOf({ fixes: log.fixes, channels: { longitudinalG } }, tMs);
  const [derived, sensed] = ["derivative(speedKph) / 35.3", "longitudinalG"].map((expression) =>
    valuesOf(trace, expression),
  );
  const roughness = (values) => rms(values.slice(1).map((value, step) => value - values[step]));
  expect(roughness(derived)).toBeLessThan(roughness(sensed));
  // The sensor is mounted at a tilt, and feels the hills too.
  const apart = derived.map((g, step) => g - sensed[step]);
  const tiltG = median(apart);
  expect(rms(apart.map((g) => g - tiltG))).toBeLessThan(0.15);
});

test("a recorded channel is graphed beside a maths channel of its name", () => {
  const trace = traceOf({ channels: { slip: seriesOf(() => 7) } });
  const graphs = graphsOf(trace, ["slip", "m-1"], [{ id: "m-1", name: "slip", expression: "2" }]);
  expect(graphs.map(({ lines }) => lines[0].ys[9])).toEqual([7, 2]);
});

test.each([
  ["0.000123", "0.000123"],
  ["0 - 0.0456", "−0.0456"],
  ["1.5 / 1000000000", "1.50e−9"],
  ["12.345678", "12.35"],
  ["4468.2", "4468"],
  ["0", "0"],
])("a maths channel of %s reads %s", (expression, text) => {
  const graph = mathsGraph(traceOf({}), expression);
  expect(formatGraphValue(graph, graph.lines[0].ys[0])).toBe(text);
});

test("imperial units give heights in feet", () => {
  const trace = traceOf({ channels: { altitudeM: seriesOf(() => 304.8) } });
  const [{ unit, lines }] = graphsOf(trace, ["altitudeM"], [], "imperial");
  expect([unit, Math.round(lines[0].ys[0])]).toEqual(["ft", 1000]);
});

test("an axis has round labels for the part that is shown", () => {
  const graph = mathsGraph(traceOf({ channels: { ramp: seriesOf((s) => 131 * s) } }), "ramp");
  expect(plotScale(graph, 0, 60_000).ticks).toEqual([0, 2000, 4000, 6000]);
  expect(plotScale(graph, 10_000, 11_000).ticks).toEqual([1350, 1400]);
});

test("no order of zooms and drags takes the view off the lap, or the cursor out of the view", () => {
  const share = fc.double({ min: -0.1, max: 1.1, noNaN: true });
  const factor = fc.double({ min: 0.2, max: 5, noNaN: true });
  const move = fc.oneof(
    fc.tuple(fc.constant(viewport.centredOn), share, factor),
    fc.tuple(fc.constant(viewport.pinched), factor, share),
    fc.tuple(fc.constant(viewport.scrubbed), share),
    fc.tuple(fc.constant(viewport.framing), share, share),
  );
  const staysInOrder = (moves) => {
    const { from, at, to } = moves.reduce(
      (view, [change, ...values]) => change(view, ...values),
      viewport.WHOLE_LAP,
    );
    return from >= 0 && from <= at + 1e-9 && at <= to + 1e-9 && to <= 1 && to - from > 0.01;
  };
  fc.assert(fc.property(fc.array(move), staysInOrder), { seed: 5 });
});
