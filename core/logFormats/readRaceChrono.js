import { MAX_TRACK_NAME_LENGTH, parseTrack } from "../model/track.js";
import { t } from "../text/i18n.js";
import { mix } from "../timing/numbers.js";
import { headingBetween, lineAcross } from "../utils/geo.js";
import { labelKey, parseNumber } from "./cells.js";
import { channelColumns, speedConverter } from "./channelColumns.js";
import { findDecimalMark, findTable, forEachRow, preambleRows } from "./csvTable.js";
import {
  columnAt,
  createSampleCollector,
  firstSampleMs,
  isEpochMs,
  startClockAt,
} from "./samples.js";

const LEAST_SHARE_ON_GRID = 0.8;
// Worked out by RaceChrono or about its receiver; nothing that a driver would graph.
const BOOKKEEPING =
  /^(time|(session)?fragment|lap(number)?$|elapsed|distance|trap|[xy]position|deviceupdate|fixtype|satellites|latitude|longitude|bearing|accuracy)|precision$/;

const isHeader = (keys) =>
  (keys.includes("timestamp") && keys.includes("latitude")) ||
  (keys.includes("times") && keys.includes("latitudedeg"));

// Format 2 has one header row, with labels such as "Speed (m/s) *obd". Format 3 has three rows.
const describeColumns = (header, [units = [], sources = []]) =>
  header.map((text, index) => {
    const [name, source = sources[index] ?? ""] = text.split("*");
    const [label, unit = units[index] ?? ""] = name.split(/[()]/);
    return { index, label: label.trim(), key: labelKey(label), unit, source };
  });

const columnsOf = (described) => {
  const isFromCar = ({ source }) => /obd|can/i.test(source);
  const find = (key, convert) => {
    const named = described.filter((column) => column.key === key && !isFromCar(column));
    const found = named.find(({ source }) => /gps/i.test(source)) ?? named[0];
    return found && columnAt(found.index, found.label, convert?.(found));
  };
  const inMs = () => (seconds) => Math.round(seconds * 1000);
  const columns = {
    tMs: find("timestamp", inMs) ?? find("time", inMs),
    lat: find("latitude"),
    lon: find("longitude"),
    speedKph: find("speed", ({ unit }) => speedConverter(unit || "m/s")),
    heading: find("bearing"),
    accuracyM: find("accuracy"),
    lap: find("lapnumber") ?? find("lap"),
    rate: find("deviceupdaterate"),
    channels: channelColumns(
      described.filter(
        (column) => !BOOKKEEPING.test(column.key) && (column.key !== "speed" || isFromCar(column)),
      ),
    ),
  };
  if (!columns.tMs || !columns.lat || !columns.lon) {
    throw new Error(t("logs:errors.raceChronoColumns"));
  }
  return columns;
};

/**
 * RaceChrono writes a row for each reading of any device, with the position interpolated. The real
 * fixes of an external receiver can be told apart, as they fall on a regular grid of times.
 */
const measuredFixes = (fixes, rateHz) => {
  const periodMs = 1000 / Math.round(rateHz);
  if (!Number.isInteger(periodMs) || periodMs <= 0) return fixes;
  const rowsByPhase = new Array(periodMs).fill(0);
  let coveredMs = 0;
  fixes.forEach(({ tMs }, index) => {
    rowsByPhase[tMs % periodMs] += 1;
    if (index > 0) coveredMs += Math.min(periodMs, tMs - fixes[index - 1].tMs);
  });
  const most = Math.max(...rowsByPhase);
  if (most < (LEAST_SHARE_ON_GRID * coveredMs) / periodMs) return fixes;
  const phase = rowsByPhase.indexOf(most);
  return fixes.filter(({ tMs }) => tMs % periodMs === phase);
};

/** The file has no start line, but its lap number steps where the car crossed it. */
const trackOf = (fixes, lapStepsMs, name) => {
  const tMs = lapStepsMs[lapStepsMs.length >> 1];
  const index = fixes.findIndex((fix) => fix.tMs > tMs);
  if (index < 1) return null;
  const [before, after] = [fixes[index - 1], fixes[index]];
  const share = (tMs - before.tMs) / (after.tMs - before.tMs);
  const centre = { lat: mix(before.lat, after.lat, share), lon: mix(before.lon, after.lon, share) };
  const headingDeg = headingBetween(before, after);
  return parseTrack({ name, startLine: lineAcross(centre, headingDeg), headingDeg });
};

/** A RaceChrono CSV export of format 2 or 3, or null when the text is something else. */
export const readRaceChrono = (text) => {
  const table = findTable(text, isHeader);
  const isSigned = table?.preamble.some((cells) => /racechrono/i.test(cells.join()));
  if (!isSigned && !table?.header.some((label) => /fragment/i.test(label))) return null;

  const { tMs, lat } = columnsOf(describeColumns(table.header, []));
  const decimalMark = findDecimalMark(table, lat.index);
  const extraHeaders = [];
  const lapStepsMs = [];
  let [columns, collector, rateHz, lastLap] = [null, null, null, undefined];
  forEachRow(table, (cells, line) => {
    if (!collector) {
      const isData = Number.isFinite(parseNumber(cells[tMs.index], decimalMark));
      if (!isData && extraHeaders.length < 2) return void extraHeaders.push(cells);
      columns = columnsOf(describeColumns(table.header, extraHeaders));
      collector = createSampleCollector(columns, decimalMark);
    }
    const numberIn = (column) => parseNumber(cells[column?.index], decimalMark);
    rateHz ||= numberIn(columns.rate);
    collector.addRow(cells, line);
    const lap = numberIn(columns.lap);
    if (lap > lastLap) lapStepsMs.push(tMs.convert(numberIn(tMs)));
    lastLap = lap;
  });

  const fixes = measuredFixes(collector?.fixes ?? [], rateHz);
  const named = preambleRows(table, "Track name")[0]?.[0];
  const venue = named?.trim().slice(0, MAX_TRACK_NAME_LENGTH) || null;
  const log = {
    format: "racechrono",
    fixes,
    channelRows: collector?.channelRows ?? [],
    track: trackOf(fixes, lapStepsMs, venue ?? t("tracks:names.imported")),
    venue,
  };
  const zeroMs = firstSampleMs(log);
  startClockAt(log, zeroMs);
  return { ...log, startedAt: isEpochMs(zeroMs) ? zeroMs : null };
};
