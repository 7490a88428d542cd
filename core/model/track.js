import { z } from "zod";
import { distanceM } from "../utils/geo.js";

export const MAX_TRACK_NAME_LENGTH = 120;
export const MAX_SECTOR_LINES = 200;
const MAX_OUTLINE_POINTS = 5000;
export const MAX_TRACK_LENGTH_M = 100_000;
const MAX_TRACK_FILE_CHARS = 1_000_000;
const LINE_WIDTH_M = { min: 1, max: 1000 };

const numberFrom = (min, max) => {
  const error = `must be a number from ${min} to ${max}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
};
const listOf = (item, max) =>
  z.array(item, { error: "must be a list" }).max(max, { error: `may hold at most ${max} items` });
const text = (max) =>
  z
    .string({ error: "must be text" })
    .trim()
    .max(max, { error: `may have at most ${max} characters` });

const latitude = numberFrom(-90, 90);
const longitude = numberFrom(-180, 180);
const heading = numberFrom(-360, 360).nullish();

export const pointSchema = z.object(
  { lat: latitude, lon: longitude },
  { error: "must have lat and lon" },
);

const hasUsableWidth = ({ aLat, aLon, bLat, bLon }) => {
  const widthM = distanceM({ lat: aLat, lon: aLon }, { lat: bLat, lon: bLon });
  return widthM >= LINE_WIDTH_M.min && widthM <= LINE_WIDTH_M.max;
};

const lineSchema = z
  .object(
    { aLat: latitude, aLon: longitude, bLat: latitude, bLon: longitude, headingDeg: heading },
    { error: "must have aLat, aLon, bLat and bLon" },
  )
  .refine(hasUsableWidth, {
    error: `must be ${LINE_WIDTH_M.min} to ${LINE_WIDTH_M.max} m wide`,
  });

export const trackSchema = z.object(
  {
    id: text(200).nullish(),
    name: text(MAX_TRACK_NAME_LENGTH).min(1, { error: "must not be empty" }),
    alsoKnownAs: text(MAX_TRACK_NAME_LENGTH).nullish(),
    country: text(60).nullish(),
    countryName: text(60).nullish(),
    source: z.enum(["platform", "user"], { error: 'must be "platform" or "user"' }).optional(),
    startLine: lineSchema.nullable().default(null),
    sectorLines: listOf(lineSchema, MAX_SECTOR_LINES).default([]),
    lengthM: numberFrom(0, MAX_TRACK_LENGTH_M).nullish(),
    updatedAt: text(40).nullish(),
    headingDeg: heading,
    location: pointSchema.nullish(),
    outline: listOf(pointSchema, MAX_OUTLINE_POINTS).nullish(),
  },
  { error: "must be a JSON object" },
);

/** `value` as a Track. Throws an Error that names the first field at fault. */
export const parseTrack = (value) => {
  const { data, error } = trackSchema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Error(`The track${path.length ? `'s ${z.core.toDotPath(path)}` : ""} ${message}`);
};

const parseJson = (json) => {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(`The track file is not valid JSON: ${error.message.replace(/\s+/g, " ")}`);
  }
};

/** The Track in the text of a track.json file. A file need not name its track. */
export const parseTrackJson = (fileText) => {
  if (fileText.length > MAX_TRACK_FILE_CHARS) throw new Error("The track file is over 1 MB");
  const json = fileText.trim(); // Drops a byte-order mark too.
  if (!json) throw new Error("The track file is empty");
  const value = parseJson(json);
  const isObject = value !== null && typeof value === "object" && !Array.isArray(value);
  const track = parseTrack(isObject ? { ...value, name: value.name || "Unnamed track" } : value);
  if (!track.startLine && !track.location && !track.outline?.length) {
    throw new Error("The track has no startLine and no location");
  }
  return track;
};
