import { lengthOf, mix } from "../numbers.js";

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

/**
 * Where the segment between two `{tMs, x, y}` crosses the gate's line, if that is within `reachM`
 * of its ends. `way` is 1 along the normal and -1 against it.
 */
export const crossingOf = (gate, from, to, reachM) => {
  const before = pastGateM(gate, from);
  const after = pastGateM(gate, to);
  if (before < 0 === after < 0) return null;
  const share = before / (before - after);
  const [x, y] = [mix(from.x, to.x, share), mix(from.y, to.y, share)];
  const offsetM = (x - gate.x) * gate.normalY - (y - gate.y) * gate.normalX;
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
