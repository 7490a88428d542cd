import Papa from "papaparse";
import {
  carChannelSchema,
  equationOf,
  loggedNameOf,
  MAX_CAR_CHANNELS,
} from "../../model/carSetup.js";
import { t } from "../../text/i18n.js";
import { ROW_VALUE } from "./equation.js";

export const MAX_TORQUE_BYTES = 500_000;

const COLUMNS = [
  "name",
  "shortname",
  "modeandpid",
  "equation",
  "minvalue",
  "maxvalue",
  "units",
  "header",
];
// The other modules that Torque names, such as ABS, have a different id on each make.
const HEADER_ALIASES = new Map([
  ["AUTO", ""],
  ["ECU", "7E0"],
  ["ECM", "7E0"],
  ["PCM", "7E0"],
  ["TCM", "7E1"],
]);
const FAST_CHANNELS = ["brakeBar", "brakePct", "steeringDeg", "rpm", "pedalPct", "throttlePct"];

const plain = (text) => text.toLowerCase().replace(/[^a-z]/g, "");
const isTitleRow = (cells) => cells.some((cell) => plain(cell) === "modeandpid");
const isNote = (cells) =>
  /^\s*(#|\/\/)/.test(cells[0]) || cells.filter((cell) => cell.trim()).length < 2;

const readRows = (text) => {
  const tables = [",", ";", "\t", "|"].map((delimiter) => Papa.parse(text, { delimiter }).data);
  const fullRows = (table) => table.filter((cells) => cells.length >= 4).length;
  const table = tables.reduce((best, other) => (fullRows(other) > fullRows(best) ? other : best));
  const titleAt = table.findIndex(isTitleRow);
  const columns = table[titleAt]?.map(plain) ?? COLUMNS;
  return table.flatMap((cells, index) => {
    if (index <= titleAt || isTitleRow(cells) || isNote(cells)) return [];
    const named = COLUMNS.map((name) => [name, cells[columns.indexOf(name)]?.trim() ?? ""]);
    return { row: index + 1, ...Object.fromEntries(named) };
  });
};

/** Takes out of `kept` each row that reads a row that is not there, and gives them as skipped. */
const dropUnfounded = (kept) => {
  const names = new Set([...kept.values()].map(({ channel }) => channel.name.toLowerCase()));
  const dropped = [...kept].flatMap(([loggedName, { row, channel }]) => {
    const missing = equationOf(channel).rows.find((name) => !names.has(name));
    if (missing === undefined) return [];
    kept.delete(loggedName);
    return { row, name: channel.name, reason: t("car:rules.rowMissing", { name: missing }) };
  });
  return dropped.length > 0 ? [...dropped, ...dropUnfounded(kept)] : [];
};

/**
 * Reads a list of Torque's custom PIDs. Gives `channels`, and `skipped` as `{row, name, reason}`.
 * The columns that start and stop a diagnostic session are never read.
 */
export const readTorqueCsv = (bytes) => {
  if (bytes.length > MAX_TORQUE_BYTES) throw new Error(t("car:import.tooLarge"));
  const text = new TextDecoder().decode(bytes);
  if (text.includes("\0")) throw new Error(t("car:import.notText"));
  const rows = readRows(text.replace(/\r\n?/g, "\n"));
  if (
    !rows.some(({ modeandpid, equation }) => /^(0x)?[\da-f ]{3,}$/i.test(modeandpid) && equation)
  ) {
    throw new Error(t("car:import.notTorque"));
  }
  const fullNames = new Map(rows.map(({ name, shortname }) => [shortname.toLowerCase(), name]));
  rows.forEach(({ name }) => fullNames.set(name.toLowerCase(), name));

  const kept = new Map();
  const skipped = [];
  for (const { row, name: longName, shortname, modeandpid, equation, units, header } of rows) {
    const name = longName || shortname;
    const { data, error } = carChannelSchema.safeParse({
      source: "request",
      name,
      unit: units,
      request: modeandpid,
      header: HEADER_ALIASES.get(header.toUpperCase()) ?? header,
      equation: equation.replace(
        ROW_VALUE,
        (_, other) => `val{${fullNames.get(other.trim().toLowerCase()) || other}}`,
      ),
    });
    const loggedName = data && loggedNameOf(data);
    const reason =
      error?.issues[0].message ??
      (kept.has(loggedName)
        ? t("car:rules.twin", { name: kept.get(loggedName).channel.name })
        : null) ??
      (kept.size >= MAX_CAR_CHANNELS ? t("car:rules.tooMany", { limit: MAX_CAR_CHANNELS }) : null);
    if (reason) skipped.push({ row, name, reason });
    else
      kept.set(loggedName, {
        row,
        channel: { ...data, isFast: FAST_CHANNELS.includes(loggedName) },
      });
  }
  skipped.push(...dropUnfounded(kept));
  return {
    channels: [...kept.values()].map(({ channel }) => channel),
    skipped: skipped.sort((first, second) => first.row - second.row),
  };
};
