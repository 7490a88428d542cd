import { MAX_TRACK_LENGTH_M } from "../../model/track.js";
import { t } from "../../text/i18n.js";
import { clockToMs, DAY_MS, dayIn, zoneAheadMs } from "../dates.js";
import { speedUnitIn } from "../rows/motionCheck.js";
import { readSessionNotes } from "../sessionNotes.js";
import { readRecords, readUntil } from "../source.js";
import { labelKey } from "../table/cells.js";
import { columnsNamed, describeColumns, NO_ROLES, USUAL_ROLES } from "../table/columns.js";
import { openTable, SAMPLE_ROWS } from "../table/openTable.js";
import { readVboGates } from "./vboGates.js";

const SECTION = /^\[([a-z ]+)\]$/i;
const { lat, lon, heading, accuracy } = USUAL_ROLES;
const ROLES = {
  ...NO_ROLES,
  time: "time",
  lat,
  lon,
  speed: "^velocity\\w* ^speed",
  heading: `^${heading}`,
  accuracy: `^${accuracy}`,
};

/** The rows of each section above `[data]`. Those above the first are under "". */
const readHead = (lines) => {
  let rows = [];
  const sections = new Map([["", rows]]);
  for (let i = 0; i < lines.length; i++) {
    const row = lines[i].trim();
    const name = SECTION.exec(row)?.[1].toLowerCase();
    if (name === "data") return { rowsOf: (key) => sections.get(key) ?? [], headLines: i + 1 };
    if (name) sections.set(name, (rows = sections.get(name) ?? []));
    else if (row !== "") rows.push(row);
  }
  throw new Error(t("logs:errors.vboCut"));
};

const tableOf = (lines, { rowsOf, headLines }) => {
  const names = rowsOf("column names").length > 0 ? rowsOf("column names") : rowsOf("header");
  const labels = names.length === 1 ? names[0].split(/\s+/) : names;
  // Units are listed for the last columns only, as the first ones are standard.
  const listed = rowsOf("channel units").map((unit) => unit.replace("(null)", ""));
  const split = (line) => {
    const cells = line.trim().split(" ");
    return cells.length === labels.length ? cells : line.trim().split(/\s+/);
  };
  const sample = lines.slice(headLines, headLines + SAMPLE_ROWS).map(split);
  return {
    columns: describeColumns(
      labels,
      labels.map((_, i) => listed[i - labels.length + listed.length]),
    ),
    headingRows: [],
    headLines,
    sample: sample.filter((cells) => cells.length === labels.length),
    split,
  };
};

/** The first position, as the file writes it. A logger writes zeros until it finds the sky. */
function* readFirstPosition(file, { columns, split, headLines }) {
  const indexes = [lat, lon].map((keys) => columnsNamed(columns, keys)[0]?.index);
  let [position, line] = [null, 0];
  const look = (text) => {
    if (position || ++line <= headLines) return;
    const cells = split(text);
    const values = indexes.map((index) => Number(cells[index]?.replace(",", ".")));
    const isWhole = cells.length === columns.length && values.every(Number.isFinite);
    if (isWhole && values.some(Boolean)) position = values;
  };
  yield* readUntil(
    () => position || indexes.includes(undefined),
    readRecords(file, file.newline, look),
  );
  return position ?? [0, 0];
}

/**
 * The time column is UTC while the date line may be local, so the nearest such time is taken. A
 * date line that names its zone puts the time column in that zone too.
 */
const dateOf = (notes, ofDayMs) => {
  const note =
    notes.find((row) => /^UTC Date Started/i.test(row)) ??
    notes.find((row) => /^File created/i.test(row)) ??
    "";
  const { year, month, day } = dayIn(note, "dmy") ?? {};
  const notedMs = Date.UTC(year, month - 1, day) + (note.includes(":") ? clockToMs(note) : ofDayMs);
  return ofDayMs + DAY_MS * Math.round((notedMs - ofDayMs) / DAY_MS) - (zoneAheadMs(note) ?? 0);
};

/** A dialect of Racelogic's VBO, known by a `signature` in its head. */
export const vboFormat = ({ id, name, signature, hasPointGates, ...description }) => ({
  id,
  name,
  matches: ({ text }) =>
    text.includes("[") &&
    /^[ \t]*\[(header|column names)\]\s*$/im.test(text) &&
    (signature?.test(text.slice(0, text.search(/\[data\]/i))) ?? true),

  *open(file) {
    const head = readHead(file.lines);
    const table = tableOf(file.lines, head);
    const notes = ["", "comments", "circuit details", "session data"].flatMap(head.rowsOf);
    const noted = (label) => notes.map((row) => label.exec(row)?.[1].trim()).find(Boolean);
    const own = readSessionNotes(notes);
    const onDrive = yield* readFirstPosition(file, table);
    // As minutes, numbers this small would lie in the sea off Ghana.
    const isDegrees = !own.isOwnExport && Math.abs(onDrive[0]) <= 90 && Math.abs(onDrive[1]) <= 180;
    const speedUnit = speedUnitIn(
      labelKey(head.rowsOf("header").find((row) => /^velocity/i.test(row))),
    );
    const lengthM = Number(noted(/^Track length m\s*:(.*)/i));

    const readerFor = (perDegree) => ({
      ...openTable(file, table, {
        roles: ROLES,
        timeUnit: "hhmmss",
        speedUnit,
        perDegree,
        keepsEveryColumn: own.isOwnExport,
        ...description,
      }),
      ...own,
      dateAt: (ofDayMs) => dateOf(notes, ofDayMs),
      venue: noted(/^(?:Venue\s*:|circuit\s|name\s(?!\s*:))(.*)/i),
      lengthM: lengthM > 0 && lengthM <= MAX_TRACK_LENGTH_M ? lengthM : null,
      gates: own.track
        ? []
        : readVboGates(head.rowsOf("laptiming"), { perDegree, onDrive, hasPointGates }),
      mirrored: () => readerFor({ ...perDegree, lon: -perDegree.lon }),
    });
    return readerFor(isDegrees ? { lat: 1, lon: 1 } : { lat: 60, lon: -60 });
  },
});

export const vbo = vboFormat({ id: "vbo", name: "VBO" });
