import { createHash } from "node:crypto";
import { z } from "zod";
import { parseTrack, pointSchema, trackLocation } from "../../core/model/track.js";
import {
  nearestOnOutline,
  orderAlongOutline,
  outlineLengthM,
  simplifyOutline,
} from "../../core/tracks/outline.js";
import { distanceM, lineAcross } from "../../core/utils/geo.js";

const MOST_SOURCE_POINTS = 20_000;
const OUTLINE_TOLERANCE_M = 1;
const FURTHEST_FROM_OUTLINE_M = 60;
const LARGEST_OPENING = 0.15;

const countryNames = new Intl.DisplayNames("en", { type: "region", fallback: "none" });

/** A name-based UUID, so that a venue has the same id on every server and after every import. */
const idFor = (key) =>
  createHash("sha256")
    .update(key)
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");

const describeCountry = (country) => {
  if (!/^[a-z]{2}$/i.test(country ?? "")) return { country: country ?? "" };
  const code = country.toUpperCase();
  return { country: code, countryName: countryNames.of(code) };
};

const checkedPoints = (points, what) => {
  if (points.length > MOST_SOURCE_POINTS) {
    throw new Error(`Its ${what} has over ${MOST_SOURCE_POINTS} points`);
  }
  const { data } = z.array(pointSchema).safeParse(points);
  if (!data) throw new Error(`Its ${what} has a point that is no latitude and longitude`);
  return data;
};

const closedOutline = (points) => {
  if (points.length < 3) return undefined;
  const outline = simplifyOutline(checkedPoints(points, "outline"), OUTLINE_TOLERANCE_M);
  if (distanceM(outline[0], outline.at(-1)) > LARGEST_OPENING * outlineLengthM(outline)) {
    throw new Error("Its outline is not a closed circuit");
  }
  return outline;
};

// No source says which way its outline runs, so the gate has no heading and the app learns it.
const gateNear = (outline, point) => {
  const nearest = nearestOnOutline(outline, point);
  const isOnOutline = nearest && nearest.awayM <= FURTHEST_FROM_OUTLINE_M;
  return isOnOutline ? lineAcross(nearest.point, nearest.headingDeg) : null;
};

const sectorLinesFor = (outline, startLine, sectorPoints) => {
  const given = sectorPoints.map((point) => gateNear(outline, point)).filter(Boolean);
  const ordered = orderAlongOutline(outline, startLine, given);
  const outlineRunsBackwards = ordered.indexOf(given[0]) > ordered.indexOf(given.at(-1));
  return outlineRunsBackwards ? ordered.reverse() : ordered;
};

/**
 * The Track for a venue `{key, name, country, lengthM, location, start, sectorPoints, outline}`.
 * Gates are built across the outline; with no outline there are none. Throws if it is unusable.
 */
export const trackFromVenue = (venue) => {
  const outline = closedOutline(venue.outline ?? []);
  const [start] = checkedPoints(venue.start ? [venue.start] : [], "start");
  const sectorPoints = checkedPoints(venue.sectorPoints ?? [], "sector list");
  const startLine = start ? gateNear(outline, start) : null;
  const location = trackLocation({ startLine, location: start ?? venue.location, outline });
  if (!location || (location.lat === 0 && location.lon === 0))
    throw new Error("It has no position");
  return parseTrack({
    id: idFor(venue.key),
    name: venue.name,
    ...describeCountry(venue.country),
    source: "platform",
    startLine,
    sectorLines: startLine ? sectorLinesFor(outline, startLine, sectorPoints) : [],
    lengthM: Math.round(venue.lengthM || outlineLengthM(outline ?? [])) || null,
    location,
    outline,
  });
};
