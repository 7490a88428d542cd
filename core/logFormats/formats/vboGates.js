import {
  distanceM,
  GATE_WIDTH_M,
  headingBetween,
  lineAcross,
  lineCentre,
  wrapDegrees,
} from "../../utils/geo.js";
import { lineFacing } from "../rows/statedGates.js";

const between = (a, b) => ({ aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon });

// A logger's gate may be narrower than a GPS fix is sure.
const fromEnds = (a, b) =>
  distanceM(a, b) > GATE_WIDTH_M - 0.5 && distanceM(a, b) < 30 * GATE_WIDTH_M
    ? between(a, b)
    : lineAcross(lineCentre(between(a, b)), headingBetween(a, b) - 90);

// VBOX and RaceChrono give a point on the line and one back along the track. Other writers copy
// their order of longitude and latitude, but give the two ends.
const fromApproach = (a, b, travelDeg) => {
  const headingDeg = headingBetween(b, a);
  const turnDeg = Math.abs(wrapDegrees(headingDeg - (travelDeg ?? headingDeg)));
  if (distanceM(a, b) < 1) return null;
  if (turnDeg > 60 && turnDeg < 120) return fromEnds(a, b);
  return lineFacing(a, turnDeg < 90 ? headingDeg : (headingDeg + 180) % 360);
};

/**
 * The gates of a `[laptiming]` section. Nothing in the file says whether latitude comes first, as
 * from RaceBox, so the order that lands nearer to a place `onDrive` is taken.
 */
export const readVboGates = (rows, { perDegree, onDrive, hasPointGates }) =>
  rows.flatMap((row) => {
    const [label, ...cells] = row.split(/\s+/, 5);
    const kind = label.toLowerCase();
    const at = cells.map((cell) => Number(cell.replace(",", ".")));
    if (at.length < 4 || !at.every(Number.isFinite)) return [];

    const placeOf = (north, east) => ({ lat: north / perDegree.lat, lon: east / perDegree.lon });
    const missM = (north, east) => distanceM(placeOf(north, east), placeOf(...onDrive));
    const isLatFirst = missM(at[0], at[1]) <= missM(at[1], at[0]);
    const [a, b] = [0, 2].map((i) =>
      isLatFirst ? placeOf(at[i], at[i + 1]) : placeOf(at[i + 1], at[i]),
    );
    const middle = lineCentre(between(a, b));
    if (hasPointGates) return { kind, place: middle };
    if (isLatFirst) return { kind, place: middle, toLine: () => fromEnds(a, b) };
    return { kind, place: a, toLine: (travelDeg) => fromApproach(a, b, travelDeg) };
  });
