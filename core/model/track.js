import { z } from "zod";
import { t } from "../text/i18n.js";
import { distanceM, lineCentre } from "../utils/geo.js";

export const MAX_TRACK_NAME_LENGTH = 120;
export const MAX_CORNER_NAME_LENGTH = 30;
export const MAX_SECTOR_LINES = 200;
const MAX_OUTLINE_POINTS = 5000;
export const MAX_MERGED_IDS = 50;
export const MAX_TRACK_LENGTH_M = 100_000;
const MAX_TRACK_FILE_CHARS = 1_000_000;
const LINE_WIDTH_M = { min: 1, max: 1000 };

const numberFrom = (min, max) => {
  const error = t("tracks:faults.number", { min, max });
  return z.number({ error }).min(min, { error }).max(max, { error });
};
const listOf = (item, max) =>
  z
    .array(item, { error: t("tracks:faults.list") })
    .max(max, { error: t("tracks:faults.tooMany", { max }) });
const text = (max) =>
  z
    .string({ error: t("tracks:faults.text") })
    .trim()
    .max(max, { error: t("tracks:faults.tooLong", { max }) });

const latitude = numberFrom(-90, 90);
const longitude = numberFrom(-180, 180);
const heading = numberFrom(-360, 360).nullish();

export const pointSchema = z.object(
  { lat: latitude, lon: longitude },
  { error: t("tracks:faults.point") },
);

const hasUsableWidth = ({ aLat, aLon, bLat, bLon }) => {
  const widthM = distanceM({ lat: aLat, lon: aLon }, { lat: bLat, lon: bLon });
  return widthM >= LINE_WIDTH_M.min && widthM <= LINE_WIDTH_M.max;
};

/** A Line is a gate from a to b. The order of its ends means nothing. `name` is its corner's. */
const lineSchema = z
  .object(
    {
      aLat: latitude,
      aLon: longitude,
      bLat: latitude,
      bLon: longitude,
      headingDeg: heading,
      name: text(MAX_CORNER_NAME_LENGTH).nullish(),
    },
    { error: t("tracks:faults.line") },
  )
  .refine(hasUsableWidth, {
    error: t("tracks:faults.width", { min: LINE_WIDTH_M.min, max: LINE_WIDTH_M.max }),
  });

/**
 * @typedef {object} Track One layout of a venue.
 * @property {Line|null} startLine Null for a venue that has only a `location`.
 * @property {boolean} [isLineLearned] The start line came from the driving, and is unofficial.
 * @property {Line} [finishLine] Makes it a point-to-point course, on which each run is a Lap.
 * @property {Line[]} sectorLines In driving order.
 * @property {Line[]} [cornerLines] The corner exits, where `sectorLines` are a few timing sectors.
 * @property {number} [headingDeg] The direction of travel at the start line, if it is known.
 * @property {{lat: number, lon: number}[]} [outline] Closed, unless there is a `finishLine`.
 * @property {string} [alsoKnownAs] Other names, with "; " between them.
 * @property {string[]} [mergedIds] The ids of the entries that a catalogue track stands for.
 * @property {{lines?: string, outline?: string}} [credits] The data set that each came from.
 */
export const trackSchema = z.object(
  {
    id: text(200).nullish(),
    name: text(MAX_TRACK_NAME_LENGTH).min(1, { error: t("tracks:faults.empty") }),
    alsoKnownAs: text(MAX_TRACK_NAME_LENGTH).nullish(),
    mergedIds: listOf(text(200), MAX_MERGED_IDS).nullish(),
    town: text(MAX_TRACK_NAME_LENGTH).nullish(),
    country: text(60).nullish(),
    countryName: text(60).nullish(),
    source: z.enum(["platform", "user"], { error: t("tracks:faults.source") }).optional(),
    startLine: lineSchema.nullable().default(null),
    isLineLearned: z.boolean({ error: t("tracks:faults.flag") }).nullish(),
    finishLine: lineSchema.nullish(),
    sectorLines: listOf(lineSchema, MAX_SECTOR_LINES).default([]),
    cornerLines: listOf(lineSchema, MAX_SECTOR_LINES).nullish(),
    lengthM: numberFrom(0, MAX_TRACK_LENGTH_M).nullish(),
    updatedAt: text(40).nullish(),
    headingDeg: heading,
    location: pointSchema.nullish(),
    outline: listOf(pointSchema, MAX_OUTLINE_POINTS).nullish(),
    credits: z
      .object({ lines: text(40), outline: text(40) }, { error: t("tracks:faults.object") })
      .partial()
      .nullish(),
  },
  { error: t("tracks:faults.object") },
);

/** The lines at which a gain or loss is called. */
export const cornerLinesOf = (track) =>
  track?.cornerLines?.length ? track.cornerLines : (track?.sectorLines ?? []);

/** The direction of travel at the start line, or null if nobody knows it. */
export const startHeadingOf = (track) => track.headingDeg ?? track.startLine?.headingDeg ?? null;

export const namesOf = ({ name, alsoKnownAs }) => [name, ...(alsoKnownAs?.split("; ") ?? [])];

export const trackLocation = (track) =>
  track.startLine ? lineCentre(track.startLine) : (track.location ?? track.outline?.[0] ?? null);

/** From a paddock to the track, and from an approximate catalogue position to the real one. */
export const SAME_VENUE_M = 2500;
// A listed length is that of the centre line, which is a few percent off the racing line.
const SAME_LAYOUT_SHARE = 0.06;

/** Layouts of a venue often share a start line, but not a length. An unknown length fits any. */
export const fitsLayoutLength = (drivenM, listedM, errorM = 0) =>
  !(drivenM > 0 && listedM > 0) ||
  Math.abs(drivenM - listedM) <= SAME_LAYOUT_SHARE * listedM + errorM;

/** `value` as a Track. Throws an Error that names the first field at fault. */
export const parseTrack = (value) => {
  const { data, error } = trackSchema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = z.core.toDotPath(path);
  throw new Error(t(field ? "tracks:faults.field" : "tracks:faults.whole", { field, message }));
};

const parseJson = (json) => {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(t("tracks:faults.notJson", { message: error.message.replace(/\s+/g, " ") }));
  }
};

/** The Track in the text of a track.json file. A file need not name its track. */
export const parseTrackJson = (fileText) => {
  if (fileText.length > MAX_TRACK_FILE_CHARS) throw new Error(t("tracks:faults.fileTooLarge"));
  const json = fileText.trim(); // Drops a byte-order mark too.
  if (!json) throw new Error(t("tracks:faults.fileEmpty"));
  const value = parseJson(json);
  const isObject = value !== null && typeof value === "object" && !Array.isArray(value);
  const track = parseTrack(
    isObject ? { ...value, name: value.name || t("tracks:names.unnamed") } : value,
  );
  if (!track.startLine && !track.location && !track.outline?.length) {
    throw new Error(t("tracks:faults.nowhere"));
  }
  return track;
};
