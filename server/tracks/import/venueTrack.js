import { createHash } from "node:crypto";
import { iso1A2Code } from "@rapideditor/country-coder";
import { z } from "zod";
import { parseTrack, pointSchema, trackLocation } from "../../../core/model/track.js";
import {
  nearestOnOutline,
  orderAlongOutline,
  outlineLengthM,
  simplifyOutline,
} from "../../../core/tracks/outline.js";
import { distanceM, lineAcross } from "../../../core/utils/geo.js";

const MOST_SOURCE_POINTS = 20_000;
const OUTLINE_TOLERANCE_M = 1;
const FURTHEST_FROM_OUTLINE_M = 60;
const LARGEST_OPENING = 0.15;
// Open sea lies all round latitude 0, longitude 0, where unset positions land.
const UNSET_WITHIN_DEGREES = 1;

const countryNames = new Intl.DisplayNames("en", { type: "region", fallback: "none" });

/** A name-based UUID, so that a venue has the same id on every server and after every import. */
export const idFor = (key) =>
  createHash("sha256")
    .update(key)
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");

/** From a code or a name, or else from where the venue lies. */
const describeCountry = (given, { lat, lon }) => {
  const country = (typeof given === "string" && iso1A2Code(given)) || iso1A2Code([lon, lat]);
  return country ? { country, countryName: countryNames.of(country) } : { country: "" };
};

const onOneLine = (text) => (typeof text === "string" ? text.replace(/[\p{Cc}\s]+/gu, " ") : text);

/** A point or a line, to about a centimetre. */
const rounded = (degrees) =>
  Object.fromEntries(Object.entries(degrees).map(([key, value]) => [key, +value.toFixed(7)]));

const checkedPoints = (points, what) => {
  if (points.length > MOST_SOURCE_POINTS) {
    throw new Error(`Its ${what} has over ${MOST_SOURCE_POINTS} points`);
  }
  const { data } = z.array(pointSchema).safeParse(points);
  if (!data) throw new Error(`Its ${what} has a point that is no latitude and longitude`);
  return data;
};
const checkedPoint = (point, what) => point && checkedPoints([point], what)[0];

const outlineOf = (points, isOpen) => {
  if (points.length < 3) return undefined;
  const outline = simplifyOutline(checkedPoints(points, "outline"), OUTLINE_TOLERANCE_M);
  const openingM = distanceM(outline[0], outline.at(-1));
  if (!isOpen && openingM > LARGEST_OPENING * outlineLengthM(outline)) {
    throw new Error("Its outline is not a closed circuit");
  }
  return outline;
};

// These sources do not say which way an outline runs, so the app learns each gate's heading.
const linesAcross = (outline, { start, finish, sectorPoints = [] }) => {
  const isOpen = Boolean(finish);
  const gateNear = (point) => {
    const nearest = point && nearestOnOutline(outline, point, isOpen);
    if (!(nearest?.awayM <= FURTHEST_FROM_OUTLINE_M)) return undefined;
    return rounded(lineAcross(nearest.point, nearest.headingDeg));
  };
  const startLine = gateNear(checkedPoint(start, "start"));
  const finishLine = gateNear(checkedPoint(finish, "finish"));
  const given = checkedPoints(sectorPoints, "sector list").map(gateNear).filter(Boolean);
  if (isOpen && !(startLine && finishLine)) {
    throw new Error("It is point to point, with no outline through its start and finish");
  }
  if (!startLine) return {};
  const ordered = orderAlongOutline(outline, startLine, given, isOpen);
  const runsBackwards = ordered.indexOf(given[0]) > ordered.indexOf(given.at(-1));
  return { startLine, finishLine, sectorLines: runsBackwards ? ordered.reverse() : ordered };
};

/**
 * The Track for a venue `{key, dataSet, name, town, country, lengthM, location, outline}`. It has
 * `lines`, or the points `start`, `finish` and `sectorPoints`, at which gates are built across the
 * outline. Throws if it is unusable.
 */
export const trackFromVenue = (venue) => {
  const [name, town] = [venue.name, venue.town].map(onOneLine);
  const { key, alsoKnownAs, dataSet, outlineDataSet = dataSet } = venue;
  const isOpen = Boolean(venue.finish ?? venue.lines?.finishLine);
  const outline = outlineOf(venue.outline ?? [], isOpen);
  const lines = venue.lines ?? linesAcross(outline, venue);
  const credits = { lines: lines.startLine && dataSet, outline: outline && outlineDataSet };
  const track = parseTrack({
    ...{ id: idFor(key), name, alsoKnownAs, town, source: "platform", outline },
    ...lines,
    isLineLearned: lines.startLine && venue.isLineLearned,
    lengthM: Math.round(venue.lengthM || outlineLengthM(outline ?? [], isOpen)) || null,
    credits: credits.lines || credits.outline ? credits : undefined,
  });
  const place = trackLocation({ ...track, location: venue.start ?? venue.location });
  const location = checkedPoint(place, "position");
  if (!location || Math.hypot(location.lat, location.lon) < UNSET_WITHIN_DEGREES) {
    throw new Error("It has no position");
  }
  return { ...track, ...describeCountry(venue.country, location), location: rounded(location) };
};
