import { MAX_TRACK_NAME_LENGTH, parseTrack } from "../model/track.js";
import { t } from "../text/i18n.js";
import { createUnwrapper } from "../utils/unwrapper.js";
import { checkColumnCount, cutOffError, labelKey } from "./cells.js";
import { channelColumns, speedConverter } from "./channelColumns.js";
import { columnAt, createSampleCollector, firstSampleMs, startClockAt } from "./samples.js";
import { placeFromMinutes, readVboLines } from "./vboLines.js";

const DAY_MS = 86_400_000;
const SECTION = /^\[([a-z ]+)\]$/i;
const BOOKKEEPING = /^(sats|satellites|avi(fileindex|time|synctime)|solutiontype)$/;
const FIX_KEYS = {
  tMs: ["time"],
  lat: ["lat", "latitude"],
  lon: ["long", "lng", "lon", "longitude"],
  speedKph: ["velocity", "velocitykmh", "speed"],
  heading: ["heading"],
  accuracyM: ["accuracy"],
};

/** The rows of each section, with their line numbers. Rows above the first are under "". */
const splitSections = (text) => {
  let rows = [];
  const sections = new Map([["", rows]]);
  text.split("\n").forEach((raw, index) => {
    const row = raw.trim();
    const name = row[0] === "[" && SECTION.exec(row)?.[1].toLowerCase();
    if (name) sections.set(name, (rows = sections.get(name) ?? []));
    else if (row !== "") rows.push({ row, line: index + 1 });
  });
  return sections;
};

const timeOfDayMs = (hhmmss) => {
  const [hours, minutes] = [Math.floor(hhmmss / 1e4), Math.floor(hhmmss / 100) % 100];
  return Math.round((hours * 3600 + minutes * 60 + (hhmmss % 100)) * 1000);
};

const columnsOf = (labels, descriptions, units) => {
  const overMidnight = createUnwrapper(DAY_MS);
  const speedUnit = descriptions.map((row) => /^velocity\s+(\S+)/i.exec(row)?.[1]).find(Boolean);
  const converters = {
    tMs: (hhmmss) => overMidnight(timeOfDayMs(hhmmss)),
    lat: (minutes) => placeFromMinutes(minutes, 0).lat,
    lon: (minutes) => placeFromMinutes(0, minutes).lon,
    speedKph: speedConverter(speedUnit ?? "km/h"),
  };
  const keys = labels.map(labelKey);
  const columns = {};
  for (const [field, names] of Object.entries(FIX_KEYS)) {
    const index = keys.findIndex((key) => names.includes(key));
    if (index >= 0) columns[field] = columnAt(index, labels[index], converters[field]);
  }
  if (!columns.tMs || !columns.lat || !columns.lon) {
    throw new Error(t("logs:errors.vboColumns"));
  }
  const used = Object.values(columns).map(({ index }) => index);
  // Units are listed for the last columns only, as the first ones are standard.
  const unitOf = (index) =>
    (units[index - labels.length + units.length] ?? "").replace("(null)", "");
  const others = labels
    .map((label, index) => ({ label, index, unit: unitOf(index) }))
    .filter(({ index }) => !used.includes(index) && !BOOKKEEPING.test(keys[index]));
  return { ...columns, channels: channelColumns(others) };
};

// The time column is UTC but the date line may be local, so the nearest such time is taken.
const epochOf = (ofDayMs, notes) => {
  const note =
    notes.find((row) => /^UTC Date Started/i.test(row)) ??
    notes.find((row) => /^File created on/i.test(row));
  const parts = /(\d\d?)\/(\d\d?)\/(\d{4})\D{1,9}(\d\d?):(\d\d)/.exec(note ?? "");
  if (!parts) return null;
  const [, day, month, year, hours, minutes] = parts.map(Number);
  const notedMs = Date.UTC(year, month - 1, day, hours, minutes);
  return ofDayMs + DAY_MS * Math.round((notedMs - ofDayMs) / DAY_MS);
};

const noteAfter = (notes, label) =>
  notes.map((row) => label.exec(row)?.[1].trim().slice(0, MAX_TRACK_NAME_LENGTH)).find(Boolean);

/** A Racelogic VBO file, or null when the text is something else. */
export const readVbo = (text) => {
  if (!/^[ \t]*\[(header|column names)\][ \t]*$/im.test(text.slice(0, 65536))) return null;
  const sections = splitSections(text);
  const rowsOf = (name) => (sections.get(name) ?? []).map(({ row }) => row);
  if (!sections.has("data")) throw new Error(t("logs:errors.vboCut"));

  const names = rowsOf("column names");
  const labels = names.length === 1 ? names[0].split(/\s+/) : names;
  checkColumnCount(labels.length);
  const data = sections.get("data");
  const decimalMark = data[0]?.row.includes(",") ? "," : ".";
  const log = createSampleCollector(
    columnsOf(labels, rowsOf("header"), rowsOf("channel units")),
    decimalMark,
  );
  for (const { row, line } of data) {
    const cells = row.split(/\s+/);
    if (cells.length < labels.length && line === data.at(-1).line) throw cutOffError(line);
    if (cells.length !== labels.length) {
      throw new Error(
        t("logs:errors.valueCount", { line, cells: cells.length, labels: labels.length }),
      );
    }
    log.addRow(cells, line);
  }

  const zeroMs = firstSampleMs(log);
  startClockAt(log, zeroMs);
  const notes = ["", "comments", "session data", "circuit details"].flatMap(rowsOf);
  const venue = noteAfter(notes, /^(?:Venue\s*:|circuit\s)(.*)/i) ?? null;
  const lengthM = Number(noteAfter(notes, /^Track length m\s*:(.*)/i)) || null;
  const lines = readVboLines(rowsOf("laptiming"), log.fixes);
  return {
    format: "vbo",
    fixes: log.fixes,
    channelRows: log.channelRows,
    track: lines && parseTrack({ name: venue ?? t("tracks:names.imported"), lengthM, ...lines }),
    startedAt: epochOf(zeroMs, notes),
    venue,
  };
};
