import { headingBetween } from "../../../core/utils/geo.js";
import { fromLatLon, listOf } from "./points.js";

const keyOf = (code) => `lapviz:${String(code).toLowerCase()}`;

/** A segment is `[number, left, right]`, as the driver sees it. */
const lineOf = (segment) => {
  const [a, b] = [segment?.[1], segment?.[2]].map(fromLatLon);
  const headingDeg = Math.round(headingBetween(a, b) + 270) % 360;
  return { aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon, headingDeg };
};

const shapeOf = ({ points, length }) => {
  const loop = listOf(points, fromLatLon);
  const outline = [...loop, ...loop.slice(0, 1)];
  return { outline, outlineDataSet: "openStreetMap", lengthM: length };
};

/** An entry of outlines.json, which only adds to a circuit that the catalogue has. */
export const lapVizOutline = (entry) => ({
  key: keyOf(entry.code),
  isAddition: true,
  ...shapeOf(entry),
});

const lapVizVenue = ({ code, name, location, country, type, test, segments }, outlines) => {
  if (test) throw new Error("It is a test layout");
  if (!code) throw new Error("It has no code");
  const [startLine, ...sectorLines] = listOf(segments, (segment) => segment)
    .sort((a, b) => a?.[0] - b?.[0])
    .map(lineOf);
  if (!startLine) throw new Error("It has no start line");
  const finishLine = type === "Open" ? sectorLines.pop() : undefined;
  if (type === "Open" && !finishLine) throw new Error("It is point to point, with no finish line");
  const key = keyOf(code);
  return {
    key,
    dataSet: "lapViz",
    name,
    town: location,
    country,
    lines: { startLine, sectorLines, finishLine },
    ...(outlines.has(key) && shapeOf(outlines.get(key))),
  };
};

export const isLapVizList = (json) => Array.isArray(json) && json.some((entry) => entry?.segments);

export const lapVizList = (circuits, outlines) => {
  if (!Array.isArray(outlines)) throw new Error("it is not a list of LapViz's outlines");
  const byKey = new Map(outlines.map((outline) => [keyOf(outline?.code), outline]));
  return { entries: circuits, toVenue: (entry) => lapVizVenue(entry, byKey) };
};
