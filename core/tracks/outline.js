import { compassHeading, distanceM, lineCentre, planeAround, wrapDegrees } from "../utils/geo.js";

// Packed outlines keep positions to about a metre.
const UNITS_PER_DEGREE = 1e5;

/** An outline as whole-number steps from point to point: a fifth of the size in JSON. */
export const packOutline = (outline) => {
  const units = outline.flatMap(({ lat, lon }) =>
    [lat, lon].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)),
  );
  return units.map((value, index) => value - (units[index - 2] ?? 0));
};

export const unpackOutline = (steps) => {
  const outline = [];
  for (let index = 0, lat = 0, lon = 0; index < steps.length; index += 2) {
    lat += steps[index];
    lon += steps[index + 1];
    outline.push({ lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE });
  }
  return outline;
};

export const outlineLengthM = (outline, isOpen = false) =>
  outline.reduce(
    (sum, point, index) => (isOpen && !index ? 0 : sum + distanceM(outline.at(index - 1), point)),
    0,
  );

export const isOpposite = (headingDeg, otherDeg) =>
  Math.abs(wrapDegrees(headingDeg - otherDeg)) > 90;

/** The point of the segment `from`-`to` that is nearest to `point`, all as `{x, y}`. */
const footOnSegment = (point, from, to) => {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const reach = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy) || 0;
  const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
  const x = from.x + share * dx;
  const y = from.y + share * dy;
  return { x, y, share, awayM: Math.hypot(point.x - x, point.y - y) };
};

/**
 * Where an outline passes nearest to `place`: `{point, awayM, headingDeg, progress}`, with
 * `progress` counted in outline points. Null if there is no outline.
 */
export const nearestOnOutline = (outline, place, isOpen = false) => {
  const plane = planeAround(place);
  const points = (outline ?? []).map(({ lat, lon }) => plane.toXY(lat, lon));
  let nearest = null;
  points.forEach((from, index) => {
    const to = points[index + 1] ?? (isOpen ? from : points[0]);
    if (from.x === to.x && from.y === to.y) return;
    const { x, y, share, awayM } = footOnSegment({ x: 0, y: 0 }, from, to);
    if (nearest && awayM >= nearest.awayM) return;
    const headingDeg = compassHeading(to.x - from.x, to.y - from.y);
    nearest = { point: plane.toLatLon(x, y), awayM, headingDeg, progress: index + share };
  });
  return nearest;
};

/** How far each of `places` lies from a closed outline. */
export const distancesFromOutline = (outline, places) => {
  const plane = planeAround(outline[0]);
  const toXY = ({ lat, lon }) => plane.toXY(lat, lon);
  const points = [...outline, outline[0]].map(toXY);
  // Places come in order along a path, so the last one's segment rules out most of the others.
  let nearest = 1;
  return places.map(toXY).map((place) => {
    const awayFrom = (index) => footOnSegment(place, points[index - 1], points[index]).awayM;
    let leastM = awayFrom(nearest);
    for (let index = 1; index < points.length; index++) {
      const fromX = points[index - 1].x - place.x;
      const toX = points[index].x - place.x;
      if (fromX > leastM ? toX > leastM : fromX < -leastM && toX < -leastM) continue;
      const awayM = awayFrom(index);
      if (awayM < leastM) [leastM, nearest] = [awayM, index];
    }
    return leastM;
  });
};

/** `lines` in the order in which the outline meets them after `startLine`. */
export const orderAlongOutline = (outline, startLine, lines, isOpen = false) => {
  const progressOf = (line) => nearestOnOutline(outline, lineCentre(line), isOpen).progress;
  const start = progressOf(startLine);
  return lines
    .map((line) => ({ line, after: (progressOf(line) - start + outline.length) % outline.length }))
    .sort((a, b) => a.after - b.after)
    .map(({ line }) => line);
};

/** Drops the points that lie within `toleranceM` of the line between their neighbours. */
export const simplifyOutline = (outline, toleranceM) => {
  const plane = planeAround(outline[0]);
  const points = outline.map(({ lat, lon }) => plane.toXY(lat, lon));
  const kept = new Set([0, points.length - 1]);
  const spans = [[0, points.length - 1]];
  while (spans.length > 0) {
    const [first, last] = spans.pop();
    let furthest = { index: null, awayM: toleranceM };
    for (let index = first + 1; index < last; index++) {
      const { awayM } = footOnSegment(points[index], points[first], points[last]);
      if (awayM > furthest.awayM) furthest = { index, awayM };
    }
    if (furthest.index === null) continue;
    kept.add(furthest.index);
    spans.push([first, furthest.index], [furthest.index, last]);
  }
  return outline.filter((_, index) => kept.has(index));
};
