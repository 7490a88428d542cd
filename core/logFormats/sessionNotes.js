// What an export says of its session, in rows such as "# track,Club circuit". A CSV has them above
// its header and a VBO in its comments.
import Papa from "papaparse";
import { trackSchema } from "../model/track.js";
import { t } from "../text/i18n.js";
import { startedOn } from "./dates.js";
import { labelKey, parseNumber } from "./table/cells.js";
import { splitCsvLine } from "./table/csvTable.js";

const LINE_NUMBERS = ["aLat", "aLon", "bLat", "bLon", "headingDeg"];
const NOTE = /^\s*"?#\s*(\w+)"?\s*([,;\t|])/;
// A spreadsheet runs such a text as a formula, unless an apostrophe is put before it.
const FORMULA = /^'*[=+\-@]/;

export const onOneLine = (text) => text.replace(/[\s\u0000-\u001f]+/g, " ").trim();

/** One line of CSV, in which text stays text in a spreadsheet. */
export const csvLine = (cells) =>
  Papa.unparse([cells.map((cell) => (typeof cell === "string" ? onOneLine(cell) : cell))], {
    escapeFormulae: FORMULA,
  });

const lineRow = (label) => (line) => [
  label,
  ...LINE_NUMBERS.map((field) => line[field]),
  ...(line.name ? [line.name] : []),
];

const trackRows = (track) => [
  ["# track", track.name],
  ["# lengthM", track.lengthM],
  ["# headingDeg", track.headingDeg],
  lineRow("# startLine")(track.startLine),
  ...(track.isLineLearned ? [["# lineLearned", 1]] : []),
  ...(track.finishLine ? [lineRow("# finishLine")(track.finishLine)] : []),
  ...track.sectorLines.map(lineRow("# sectorLine")),
  ...(track.cornerLines ?? []).map(lineRow("# cornerLine")),
];

export const writeSessionNotes = ({ startedAt, track, laps = [] }) =>
  [
    ["# startedAt", new Date(startedAt).toISOString()],
    ...(track?.startLine ? trackRows(track) : []),
    ...laps
      .filter(({ overruled }) => overruled)
      .map(({ startMs, timeMs, valid }) => [
        "# ruling",
        startMs,
        timeMs,
        valid ? "valid" : "invalid",
      ]),
  ].map(csvLine);

const textIn = (cell = "") => {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
};

// A spreadsheet may give these rows its own delimiter, or keep each whole in one cell and pad it.
const cellsOf = (line, delimiter) => {
  const bare = line.trim().replace(/[,;\t|]{1,300}$/, "");
  const cells = splitCsvLine(bare, delimiter);
  return (cells.length === 1 ? splitCsvLine(cells[0], delimiter) : cells).slice(1);
};

/** `{isOwnExport, startedAt, track, rulings, notes}` from the lines that hold such rows. */
export const readSessionNotes = (lines) => {
  const rows = lines.flatMap((line) => {
    const [, label, delimiter] = NOTE.exec(line) ?? [];
    return label ? { key: labelKey(label), cells: cellsOf(line, delimiter) } : [];
  });
  const all = (label) =>
    rows.filter(({ key }) => key === labelKey(label)).map(({ cells }) => cells);
  const first = (label) => all(label)[0]?.[0];
  const decimalMark = all("startLine")[0]?.slice(0, 4).join("").includes(",") ? "," : ".";
  const numberIn = (cell) => parseNumber(cell, decimalMark);
  const linesOf = (label) =>
    all(label).map((cells) => ({
      ...Object.fromEntries(LINE_NUMBERS.map((field, i) => [field, numberIn(cells[i])])),
      ...(cells[LINE_NUMBERS.length] && { name: textIn(cells[LINE_NUMBERS.length]) }),
    }));

  const [[startLine], [finishLine], cornerLines] = ["startLine", "finishLine", "cornerLine"].map(
    linesOf,
  );
  const { data: track } = trackSchema.safeParse({
    name: textIn(first("track")) || t("tracks:names.imported"),
    lengthM: numberIn(first("lengthM")),
    headingDeg: numberIn(first("headingDeg")),
    startLine,
    sectorLines: linesOf("sectorLine"),
    ...(first("lineLearned") && { isLineLearned: true }),
    ...(finishLine && { finishLine }),
    ...(cornerLines.length > 0 && { cornerLines }),
  });
  const { startedAt, notes } = startedOn(first("startedAt"));
  return {
    isOwnExport: all("startedAt").length > 0,
    startedAt,
    track: startLine && track,
    rulings: all("ruling").map(([startMs, timeMs, verdict]) => ({
      startMs: numberIn(startMs),
      timeMs: numberIn(timeMs),
      valid: labelKey(verdict) === "valid",
    })),
    notes: startLine && !track ? [...notes, t("logs:notes.linesDamaged")] : notes,
  };
};
