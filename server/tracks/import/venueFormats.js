import { distanceM } from "../../../core/utils/geo.js";
import { lapVizOutline } from "./lapViz.js";
import { fromLatLon, fromLonLat, fromNamed, listOf } from "./points.js";

// Each source's entry as a venue for `trackFromVenue`.

const METRES_PER_MILE = 1609.344;
const SAME_LINE_M = 50;

const geoJsonVenue = ({ id, properties, geometry }) => {
  const lowerCased = Object.entries(properties ?? {}).map(([key, value]) => [
    key.toLowerCase(),
    value,
  ]);
  const { id: code = id, name, location: town, country, length } = Object.fromEntries(lowerCased);
  const { type, coordinates } = geometry ?? {};
  const outline = listOf({ LineString: coordinates, Polygon: coordinates?.[0] }[type], fromLonLat);
  return {
    key: `geojson:${code ?? ""}:${name}`,
    name,
    town: typeof town === "string" ? town : undefined,
    // An id such as "it-1922" begins with the country.
    country: country ?? /^([a-z]{2})-\d{4}$/.exec(code)?.[1],
    lengthM: Number(length),
    location: type === "Point" ? fromLonLat(coordinates) : undefined,
    start: outline[0],
    isLineLearned: true,
    outline,
  };
};

const centreOf = (points) => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
});

const racetrackDbVenue = ({ id, name, locationGps, finishLinePolygon, overlay }) => {
  const finishArea = listOf(finishLinePolygon, fromNamed);
  return {
    key: `racetrackdb:${id ?? name}`,
    dataSet: "racetrackdb",
    name,
    location: fromNamed(locationGps),
    start: finishArea.length > 0 ? centreOf(finishArea) : undefined,
    outline: listOf(overlay?.gpsShape, fromLonLat),
  };
};

// A point that was never set is null, an empty list or zeros.
const platformPoint = (pair) => (pair?.[0] || pair?.[1] ? fromLatLon(pair) : undefined);

export const platformVenue = (entry) => {
  const [start, finish] = [entry.start_finish, entry.finish].map(platformPoint);
  const layout = entry.configuration?.trim();
  return {
    key: `platform:${entry.id}`,
    dataSet: "platform",
    name: entry.name && layout ? `${entry.name} (${layout})` : entry.name,
    country: entry.country_code,
    lengthM: entry.length * METRES_PER_MILE,
    location: Array.isArray(entry.centerpoint) ? platformPoint(entry.centerpoint) : undefined,
    start,
    finish: start && finish && distanceM(start, finish) > SAME_LINE_M ? finish : undefined,
    sectorPoints: listOf(entry.sector_points, fromLatLon),
    outline: listOf(entry.track_map_array, fromLatLon),
  };
};

/** The entries of a parsed file, and the function that reads one. */
export const recogniseVenueList = (json) => {
  if (Array.isArray(json?.features)) {
    const dataSet = json.name === "f1-circuits" ? "f1Circuits" : undefined;
    return { entries: json.features, toVenue: (entry) => ({ ...geoJsonVenue(entry), dataSet }) };
  }
  if (Array.isArray(json?.outlines)) return { entries: json.outlines, toVenue: lapVizOutline };
  if (json?.type === "Feature") return { entries: [json], toVenue: geoJsonVenue };
  if (Array.isArray(json?.venues)) return { entries: json.venues, toVenue: platformVenue };
  if (Array.isArray(json) && json.some((entry) => entry?.locationGps)) {
    return { entries: json, toVenue: racetrackDbVenue };
  }
  throw new Error(
    "it is not GeoJSON, a LapViz or racetrackdb list, or a page of the platform's venues",
  );
};
