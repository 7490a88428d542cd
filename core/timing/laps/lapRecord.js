import { FEWEST_SAMPLES } from "../delta/outsideLap.js";
import { lengthOf } from "../numbers.js";
import { LONGEST_BRIDGE_MS } from "../signal/motionFilter.js";
import { routeOf } from "./route.js";

// Physical: a gap that hides a whole circuit takes about half of the lap's time, or more.
const LONGEST_GAP_SHARE = 0.45;

/** What was seen of the lap between two passes, from its trace points. The lap book judges it. */
export const recordOf = (number, start, end, points) => {
  const startMs = Math.round(start.tMs);
  const isHeld = points.length >= FEWEST_SAMPLES && points[0].tMs - start.tMs < LONGEST_BRIDGE_MS;
  const holes = points.filter(({ path }, i) => i > 0 && path.length === 0);
  const gapMs = Math.max(0, ...holes.map(({ sample }) => sample.gapMs));
  // Only a lap whose whole way is known can be the usual route or the reference.
  const isTraced = isHeld && gapMs <= LONGEST_BRIDGE_MS;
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
    hasGap: isEndUnseen || gapMs > LONGEST_GAP_SHARE * (end.tMs - start.tMs),
    isTraced,
    points: isHeld ? points : null,
    route: isHeld ? routeOf(points, start, end) : null,
    samples: isTraced ? points.map(({ sample }) => sample) : null,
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
