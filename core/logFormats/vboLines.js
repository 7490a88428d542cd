import { MAX_SECTOR_LINES } from "../model/track.js";
import { distanceM, GATE_WIDTH_M, headingBetween, lineAcross, lineCentre } from "../utils/geo.js";

const FURTHEST_FROM_DRIVE_M = 1000;
const FIXES_COMPARED = 2000;

/** VBO positions are minutes of arc, with west positive. */
export const placeFromMinutes = (latMinutes, westMinutes) => ({
  lat: latMinutes / 60,
  lon: -westMinutes / 60,
});

// RaceBox: the gate's two ends, latitude first. Its gates are narrower than a GPS fix is sure.
const fromEnds = ([aLat, aWest, bLat, bWest]) => {
  const [a, b] = [placeFromMinutes(aLat, aWest), placeFromMinutes(bLat, bWest)];
  const line = { aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon };
  if (distanceM(a, b) > GATE_WIDTH_M - 0.5) return line;
  return lineAcross(lineCentre(line), headingBetween(a, b) - 90);
};

// VBOX and RaceChrono: a point on the line, then a point back along the track, longitude first.
const fromApproach = ([west, lat, backWest, backLat]) => {
  const point = placeFromMinutes(lat, west);
  const headingDeg = headingBetween(placeFromMinutes(backLat, backWest), point);
  return { ...lineAcross(point, headingDeg), headingDeg };
};

const distanceToDrive = (place, fixes) => {
  const step = Math.ceil(fixes.length / FIXES_COMPARED);
  let nearest = Infinity;
  for (let i = 0; i < fixes.length; i += step) {
    nearest = Math.min(nearest, distanceM(place, fixes[i]));
  }
  return nearest;
};

/**
 * The gates of a `[laptiming]` section, or null if it has no start line near the drive. Nothing in
 * the file says which of the two forms it uses, so the one that lands on the drive is taken.
 */
export const readVboLines = (rows, fixes) => {
  const gates = rows
    .map((row) => row.trim().split(/\s+/))
    .map(([kind, ...cells]) => ({ kind: kind.toLowerCase(), at: cells.slice(0, 4).map(Number) }))
    .filter(({ at }) => at.length === 4 && at.every(Number.isFinite));
  const start = gates.find(({ kind }) => kind === "start");
  if (!start) return null;

  const [nearest] = [fromEnds, fromApproach]
    .map((form) => ({ toLine: form, missM: distanceToDrive(lineCentre(form(start.at)), fixes) }))
    .filter((candidate) => candidate.missM <= FURTHEST_FROM_DRIVE_M)
    .sort((a, b) => a.missM - b.missM);
  if (!nearest) return null;

  const { toLine } = nearest;
  const startLine = toLine(start.at);
  const splits = gates.filter(({ kind }) => kind === "split").slice(0, MAX_SECTOR_LINES);
  return {
    startLine,
    sectorLines: splits.map(({ at }) => toLine(at)),
    headingDeg: startLine.headingDeg,
  };
};
