import { lengthOf } from "../numbers.js";
import { crossingOf, gateOn, GRACE_M } from "./gate.js";

// Assumed: a line that the usual route misses by more than this many errors is off the track.
const OFF_TRACK_SIGMAS = 4;
// Assumed: no receiver strays further beyond the end of a line that is on the track.
const REACH_M = 60;
// Assumed: in choosing among crossings, a metre along the lap counts as this much to the side.
const ALONG_WEIGHT = 0.2;

const longestStepM = (points) => {
  let longestM = 1;
  for (let i = 1; i < points.length; i++) {
    const stepM = lengthOf(points[i].x - points[i - 1].x, points[i].y - points[i - 1].y);
    if (stepM > longestM) longestM = stepM;
  }
  return longestM;
};

/** Calls `visit(from, to)` for each step that may come within `reachM` of a gate. */
const visitNear = (gate, points, stepM, reachM, visit) => {
  for (let i = 1; i < points.length;) {
    const awayM = lengthOf(points[i].x - gate.x, points[i].y - gate.y) - gate.halfWidthM - reachM;
    if (awayM < stepM) visit(points[i - 1], points[i]);
    i += awayM < stepM ? 1 : Math.floor(awayM / stepM);
  }
};

/** The gates of the lines that `route` crosses, in its order, each with its `line` and `usual` pass. */
export const placeLines = (lines, plane, route) => {
  const reachM = GRACE_M + OFF_TRACK_SIGMAS * route.strayM;
  const stepM = longestStepM(route.crumbs);
  const gates = lines.map((line) => ({ ...gateOn(plane, line), line, usual: null }));
  for (const gate of gates) {
    visitNear(gate, route.crumbs, stepM, reachM, (from, to) => {
      const crossing = crossingOf(gate, from, to, reachM);
      if (crossing?.beyondM < (gate.usual?.beyondM ?? Infinity)) {
        gate.usual = { ...crossing, sinceM: to.travelM, toGoM: route.lengthM - to.travelM };
      }
    });
  }
  return gates.filter(({ usual }) => usual).sort((a, b) => a.usual.tMs - b.usual.tMs);
};

/** The timed path between two kept trace points, with any samples between them left out. */
const pathBetween = (from, to) => [from.path.at(-1) ?? from, ...to.path.slice(1)];

/** A lap's times between placed gates. A missed gate blanks the two beside it; else they add up. */
export const sectorTimes = (gates, { points, start, end }) => {
  if (gates.length === 0) return [];
  const stepM = longestStepM(points);
  const marks = [Math.round(start.tMs)];
  let latestMs = start.tMs;
  for (const gate of gates) {
    const { way, offsetM, sinceM, toGoM } = gate.usual;
    let [tMs, leastCost] = [null, Infinity];
    visitNear(gate, points, stepM, REACH_M, (from, to) => {
      const path = to.path[0]?.tMs === from.tMs ? to.path : pathBetween(from, to);
      for (let i = 1; i < path.length; i++) {
        const crossing = crossingOf(gate, path[i - 1], path[i], REACH_M);
        if (crossing?.way !== way || crossing.tMs < latestMs + 1 || crossing.tMs > end.tMs - 1)
          continue;
        // A trip through the paddock lengthens one end of a lap, so the other end tells the place.
        const alongM = Math.min(
          Math.abs(to.travelM - start.travelM - sinceM),
          Math.abs(end.travelM - to.travelM - toGoM),
        );
        const cost = Math.abs(crossing.offsetM - offsetM) + ALONG_WEIGHT * alongM;
        if (cost < Math.min(leastCost, REACH_M + gate.halfWidthM))
          [tMs, leastCost] = [crossing.tMs, cost];
      }
    });
    latestMs = tMs ?? latestMs;
    marks.push(tMs === null ? null : Math.round(tMs));
  }
  marks.push(Math.round(end.tMs));
  return marks
    .slice(1)
    .map((tMs, i) => (tMs === null || marks[i] === null ? null : tMs - marks[i]));
};
