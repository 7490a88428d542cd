import { FEWEST_SAMPLES } from "../delta/outsideLap.js";
import { lengthOf, mix } from "../numbers.js";
import { LONGEST_BRIDGE_MS } from "../signal/motionFilter.js";
import { routeOf } from "./route.js";

const pointAt = (tMs, from, to) => {
  const at = (name) => mix(from[name], to[name], (tMs - from.tMs) / (to.tMs - from.tMs));
  return { ...to, tMs, x: at("x"), y: at("y"), travelM: at("travelM") };
};

/** A phone's fixes may lie a second beyond the line, which would hide a short cut or fake one. */
const trimmed = (points, start, end) => [
  pointAt(start.tMs, points[0], points[1]),
  ...points.slice(1, -1),
  pointAt(end.tMs, points.at(-2), points.at(-1)),
];

/** What was seen of the lap between two passes, from its trace points. The lap book judges it. */
export const recordOf = (number, start, end, points) => {
  const startMs = Math.round(start.tMs);
  const isHeld = points.length >= FEWEST_SAMPLES && points[0].tMs - start.tMs < LONGEST_BRIDGE_MS;
  const holes = points.filter(({ path }, i) => i > 0 && path.length === 0);
  const isEndUnseen = Boolean(start.isUnseen || end.isUnseen);
  return {
    number,
    start,
    end,
    startMs,
    timeMs: Math.round(end.tMs) - startMs,
    errorMs: isEndUnseen ? null : Math.round(lengthOf(start.errorMs, end.errorMs)),
    reversed: Boolean(end.reversed),
    drivenM: end.travelM - start.travelM,
    hasHole: holes.length > 0,
    hasGap: isEndUnseen || holes.some(({ sample }) => sample.gapMs > LONGEST_BRIDGE_MS),
    points: isHeld ? points : null,
    route: isHeld ? routeOf(trimmed(points, start, end)) : null,
    samples: isHeld ? points.map(({ sample }) => sample) : null,
    sectorMs: [],
    cornerMs: null,
    tag: null,
    invalidReason: null,
  };
};

/** The public form of a record. */
export const lapOf = (record) => ({
  number: record.number,
  startMs: record.startMs,
  timeMs: record.timeMs,
  sectorMs: record.sectorMs,
  cornerMs: record.cornerMs,
  errorMs: record.errorMs,
  reversed: record.reversed,
  valid: record.invalidReason === null,
  invalidReason: record.invalidReason,
  tag: record.tag,
});
