import { fitsLayoutLength } from "../../model/track.js";
import { findCornerGates } from "../circuit/cornerGates.js";
import { repeat, WHOLE_BUDGET_US } from "../jobs.js";
import { gateOn } from "./gate.js";
import { placeLines, sectorTimes } from "./sectors.js";

// The most that the catalogue gives a track. More are corner exits that an earlier session found.
const MOST_TIMING_LINES = 5;
// Fitted: a phone overshoots a hairpin by this much, and a line placed there misses other laps.
const RUN_WIDE = { sigmas: 3, steadyM: 2 };

/** The placed lines in driving order, and then those that are off the track. */
const inOrder = (gates, lines) => {
  const placed = gates.map(({ line }) => line);
  return [...placed, ...lines.filter((line) => !placed.includes(line))];
};

/**
 * The sector and corner lines of one direction, as gates along its usual route. A track with no
 * lines gets its corner exits as sectors. A catalogue's timing sectors get them as `cornerLines`.
 */
export const createSectorLines = (track, plane, isReversed) => {
  const lines = { sectorLines: track.sectorLines ?? [], cornerLines: track.cornerLines ?? [] };
  const gates = { sectorLines: [], cornerLines: [] };
  const wantsCorners =
    track.source === "platform" &&
    !track.cornerLines &&
    lines.sectorLines.length <= MOST_TIMING_LINES;
  const foundAs = lines.sectorLines.length === 0 ? "sectorLines" : wantsCorners && "cornerLines";
  let [placedOn, searchedOn] = [null, null];

  const isSameLayout = (route, other) => other && fitsLayoutLength(route.lengthM, other.lengthM);

  /** Places the lines on `route`. True if laps already timed need timing again. */
  const place = (route) => {
    const isNewLayout = !isSameLayout(route, placedOn);
    const names = Object.keys(lines).filter((name) => {
      if (route === placedOn || (!isNewLayout && gates[name].length === lines[name].length))
        return false;
      const placed = placeLines(lines[name], plane, route);
      if (!isNewLayout && placed.length <= gates[name].length) return false;
      [gates[name], lines[name]] = [placed, inOrder(placed, lines[name])];
      return lines[name].length > 0;
    });
    placedOn = route;
    return names.length > 0;
  };

  /** A job that finds the corner exits of a lap, once for each layout. True if it found any. */
  function* findCorners({ route, points }) {
    if (!foundAs || !points || isSameLayout(route, searchedOn)) return false;
    searchedOn = route;
    const fixes = [];
    yield* repeat(points.length, 1, (i) => {
      const { tMs, x, y } = points[i];
      fixes.push({ tMs, ...plane.toLatLon(x, y) });
    });
    yield WHOLE_BUDGET_US;
    lines[foundAs] = findCornerGates(
      fixes,
      RUN_WIDE.sigmas * Math.max(0, route.strayM - RUN_WIDE.steadyM),
    );
    yield WHOLE_BUDGET_US;
    placedOn = null;
    return place(route);
  }

  /** Sets a record's sector and corner times. Those of a reversed lap keep the track's order. */
  const time = (record) => {
    if (!record.points) return;
    const timesOf = (name) => {
      const times = sectorTimes(gates[name], record);
      return isReversed ? times.reverse() : times;
    };
    record.sectorMs = timesOf("sectorLines");
    record.cornerMs = gates.cornerLines.length > 0 ? timesOf("cornerLines") : null;
  };

  /** Before there is a route, a reference from another day can already be called against. */
  const calledGates = () => {
    const name = lines.cornerLines.length > 0 ? "cornerLines" : "sectorLines";
    if (!placedOn) return lines[name].map((line, index) => ({ ...gateOn(plane, line), index }));
    const inTrackOrder = isReversed ? [...gates[name]].reverse() : gates[name];
    return inTrackOrder.map((gate, index) => ({ ...gate, index }));
  };

  return { place, findCorners, time, calledGates, lines };
};
