import { crossingOf, gateOn } from "./gate.js";
import { GRACE_M } from "./startLine.js";

const MOST_PASSES = 6;
// How far round the lap, in seconds, a crossing may be from where the gate is known to stand.
const PLACE_SLACK_S = 3;

/** Sector times from the moments of the gates, in order. A missed gate blanks the two beside it. */
export const sectorsBetween = (startMs, gateTimes, endMs) => {
  if (gateTimes.length === 0) return [];
  const marks = [startMs, ...gateTimes, endMs].map((tMs) =>
    tMs === null ? null : Math.round(tMs),
  );
  return marks.slice(1).map((tMs, i) => {
    const isTimed = tMs !== null && marks[i] !== null && tMs > marks[i];
    return isTimed ? tMs - marks[i] : null;
  });
};

/** Notes when the sector lines are crossed. They may be listed in any order. */
export const createSectorClock = (plane, lines) => {
  const gates = lines.map((line) => ({ ...gateOn(plane, line), passes: [], knot: null }));
  let isOrdered = false;
  let nextLookM = 0;

  /** `isNear(knot, seconds)` is false when the car is known to be elsewhere on the course. */
  const add = (from, to, odometerM, isNear) => {
    if (odometerM < nextLookM) return;
    let nearestM = Infinity;
    for (const gate of gates) {
      const awayM = Math.max(Math.abs(to.x - gate.x), Math.abs(to.y - gate.y)) - gate.halfWidthM;
      if (awayM < nearestM) nearestM = awayM;
      const crossing = crossingOf(gate, from, to, GRACE_M);
      if (!crossing || gate.passes.length === MOST_PASSES) continue;
      if (gate.knot === null || isNear(gate.knot, PLACE_SLACK_S)) gate.passes.push(crossing);
    }
    // No gate can be reached before the car has gone most of the way to the nearest.
    nextLookM = odometerM + 0.8 * nearestM - 3 * GRACE_M;
  };

  /** The sector times of the lap that has just ended. */
  const close = (startMs, endMs) => {
    for (const gate of gates) {
      const own = gate.passes.filter(({ tMs }) => tMs > startMs && tMs < endMs);
      gate.tMs = own.sort((a, b) => Math.abs(a.offsetM) - Math.abs(b.offsetM))[0]?.tMs ?? null;
      gate.passes = gate.passes.filter(({ tMs }) => tMs >= endMs);
    }
    if (!isOrdered && gates.every((gate) => gate.tMs !== null)) gates.sort((a, b) => a.tMs - b.tMs);
    return sectorsBetween(
      startMs,
      gates.map((gate) => gate.tMs),
      endMs,
    );
  };

  /** Takes each gate's knot on the course, null for a gate that the course does not cross. */
  const place = (knots) => {
    gates.forEach((gate, i) => (gate.knot = knots[i]));
    isOrdered = knots.every((knot) => knot !== null);
    if (isOrdered) gates.sort((a, b) => a.knot - b.knot);
  };

  return { add, close, place, gates };
};
