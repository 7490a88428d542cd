import { MAX_SECTOR_LINES } from "../../model/track.js";
import { clamp, lengthOf } from "../../timing/numbers.js";
import { compassHeading, GATE_WIDTH_M, lineAcross, planeAround } from "../../utils/geo.js";

const STEP_M = 10;
const LONGEST_STEP_M = 300;
/** A gate further than this from the drive was left over from another circuit. */
const FURTHEST_M = 1000;
/** Enough for a whole lap, even where another stretch of the track runs beside the line. */
const ENOUGH_PASSES = 4;
const AWAY_M = 100;
/** So close a pass cannot have been on another stretch. */
const THROUGH_M = 5;

/** A Line through `place` for a car that drives at `headingDeg`, or null if that is unknown. */
export const lineFacing = (place, headingDeg) =>
  headingDeg === null ? null : { ...lineAcross(place, headingDeg), headingDeg };

const missOf = (point, from, to) => {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const along =
    clamp(((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y), 0, 1) || 0;
  return lengthOf(from.x + along * x - point.x, from.y + along * y - point.y);
};

/**
 * Turns the gates that a file states into Lines. A gate is `{kind, place, toLine}`: "start",
 * "finish" or "split", a point, and optionally its Line given the direction in which it is passed.
 */
export const createStatedGates = (stated = []) => {
  const startGate = stated.find(({ kind }) => kind === "start");
  if (!startGate) return { addPosition: () => {}, isDone: () => true, findings: () => null };

  const plane = planeAround(startGate.place);
  const gates = [startGate, ...stated.filter(({ kind }) => kind !== "start")]
    .slice(0, MAX_SECTOR_LINES)
    .map((gate) => ({ ...gate, ...plane.toXY(gate.place.lat, gate.place.lon), missM: Infinity }));
  let [from, passes, wasAtStart, isDone] = [null, 0, false, false];

  const addPosition = ({ lat, lon }) => {
    if (isDone) return;
    const to = plane.toXY(lat, lon);
    const stepM = from ? lengthOf(to.x - from.x, to.y - from.y) : Infinity;
    if (stepM < STEP_M) return;
    if (stepM > LONGEST_STEP_M) from = to;
    for (const gate of gates) {
      const missM = missOf(gate, from, to);
      if (missM > gate.missM) continue;
      gate.missM = missM;
      gate.travelDeg = from === to ? null : compassHeading(to.x - from.x, to.y - from.y);
    }
    const isAtStart = missOf(gates[0], from, to) <= (wasAtStart ? AWAY_M : GATE_WIDTH_M);
    if (wasAtStart && !isAtStart) passes += 1;
    [from, wasAtStart] = [to, isAtStart];
    const isPassed = ({ missM, travelDeg }) => missM <= THROUGH_M && travelDeg !== null;
    isDone = passes >= ENOUGH_PASSES || (passes > 0 && !isAtStart && gates.every(isPassed));
  };

  const linesOf = (wanted) =>
    gates
      .filter(({ kind, missM }) => kind === wanted && missM <= FURTHEST_M)
      .map(({ place, toLine, travelDeg }) => toLine?.(travelDeg) ?? lineFacing(place, travelDeg))
      .filter(Boolean);

  const findings = () => {
    const [[startLine], [finishLine]] = [linesOf("start"), linesOf("finish")];
    return startLine ? { startLine, finishLine, sectorLines: linesOf("split") } : null;
  };

  return { addPosition, isDone: () => isDone, findings };
};
