import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { lengthOf, mix } from "../numbers.js";

/** Assumed: any receiver may put a car that went through a gate this far beyond its end. */
export const GRACE_M = 10;

/** A timing line on `plane`. Its normal is to one side of it, whichever the order of its ends. */
export const gateOn = (plane, { aLat, aLon, bLat, bLon }) => {
  const [a, b] = [plane.toXY(aLat, aLon), plane.toXY(bLat, bLon)];
  const widthM = lengthOf(b.x - a.x, b.y - a.y);
  return {
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    normalX: (a.y - b.y) / widthM,
    normalY: (b.x - a.x) / widthM,
    halfWidthM: widthM / 2,
  };
};

export const pastGateM = (gate, point) =>
  (point.x - gate.x) * gate.normalX + (point.y - gate.y) * gate.normalY;

export const offsetOnGateM = (gate, point) =>
  (point.x - gate.x) * gate.normalY - (point.y - gate.y) * gate.normalX;

/** The way through the gate of a car within 90° of a compass heading; null for no heading. */
export const wayOfHeading = (gate, headingDeg) => {
  if (!Number.isFinite(headingDeg)) return null;
  const radians = headingDeg * RADIANS_PER_DEGREE;
  return Math.sin(radians) * gate.normalX + Math.cos(radians) * gate.normalY < 0 ? -1 : 1;
};

/**
 * Where the segment between two `{tMs, x, y}` crosses the gate's line, if that is within `reachM`
 * of its ends. `way` is 1 along the normal and -1 against it.
 */
export const crossingOf = (gate, from, to, reachM) => {
  const before = pastGateM(gate, from);
  const after = pastGateM(gate, to);
  if (before < 0 === after < 0) return null;
  const share = before / (before - after);
  const offsetM = mix(offsetOnGateM(gate, from), offsetOnGateM(gate, to), share);
  const beyondM = Math.abs(offsetM) - gate.halfWidthM;
  if (beyondM > reachM) return null;
  const chordM = lengthOf(to.x - from.x, to.y - from.y);
  return {
    tMs: mix(from.tMs, to.tMs, share),
    way: before < 0 ? 1 : -1,
    offsetM,
    beyondM,
    speed: (1000 * chordM) / (to.tMs - from.tMs),
    east: (to.x - from.x) / chordM,
    north: (to.y - from.y) / chordM,
  };
};
