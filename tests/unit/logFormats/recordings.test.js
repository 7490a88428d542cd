import { readFileSync } from "node:fs";
import { createLogTiming } from "../../../core/logFormats/logTiming.js";
import { readLog } from "../../../core/logFormats/readLog.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import {
  recordingFixes,
  recordingJson,
  recordingPath,
  sharedPath,
} from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

const topSpeed = (fixes) => fixes.reduce((top, { speedKph }) => Math.max(top, speedKph), 0);
// Positions from while the receiver had no sky are left out, so only the time at speed is compared.
const drivenMs = (fixes) => {
  const fast = fixes.filter(({ speedKph }) => speedKph === null || speedKph > 60);
  return fast.at(-1).tMs - fast[0].tMs;
};

for (const [name, extension, date, channel, hasSameLine] of [
  ["castlecombe-car-gpx", "gpx", "2026-07"],
  ["goodwood-car-trackaddict", "csv", "2022-05", "coolantC", true],
  ["hockenheim-car-racechrono", "rcz", "2025-07", "rpm", true],
  ["imola-moto-aim", "csv", "2007-01", "coolantC", true],
  ["orlando-kart-nmea-mylaps", "nmea", "2023-04", "altitudeM"],
  ["ridge-car-racecapture", "log", null, "throttlePct", true],
  ["slovakia-moto-race", "csv", "2026-09", "yawRateDps", true],
  ["sonoma-car-racecapture", "log", "2015-04", "oilC"],
  ["sskc-kart-mychron", "csv", "2022-06", "rpm", true],
  ["tianma-car-racechrono", "csv", "2025-12", "pedalPct", true],
]) {
  sharedDataTest(`${name}: the logger's own file gives its drive, date and line`, () => {
    const log = readLog(readFileSync(recordingPath(name, `original.${extension}`)));
    const expected = recordingFixes(name);
    expect(log.fixes.length / expected.length).toBeCloseTo(1, 0.5);
    expect(Math.abs(drivenMs(log.fixes) - drivenMs(expected))).toBeLessThan(1000);
    expect(topSpeed(log.fixes)).toBeCloseTo(topSpeed(expected), 0);
    expect(log.startedAt && new Date(log.startedAt).toISOString().slice(0, 7)).toBe(date);
    expect(log.rowsLeftOut).toBe(0);
    if (channel) expect(log.channelRows.some(({ channels }) => channel in channels)).toBe(true);
    if (!hasSameLine) return;
    const { startLine } = recordingJson(name, "track.json");
    expect(distanceM(lineCentre(log.track.startLine), lineCentre(startLine))).toBeLessThan(10);
  });
}

const KART_LAPS_MS = [58_790, 58_880, 58_622, 58_513, 58_926];

for (const [file, note, timesMs = KART_LAPS_MS, withinMs = 20] of [
  ["five-late-stamps.csv", /rows were left out/],
  ["clock-per-lap.csv", /clock is reset/],
  ["cut-last-row.vbo", /^1 row was left out/],
  ["bad-cell.vbo", /^1 value was left empty/],
  ["degrees.vbo", /^$/],
  ["porsche.vbo", /they are m\/s/, [142_700, 136_100, 137_700], 150],
  ["tesla.csv", /before the first lap/, [185_900], 1500],
]) {
  sharedDataTest(`${file} gives its laps`, () => {
    const log = readLog(readFileSync(sharedPath("faults", file)));
    const timing = createLogTiming(log.track ?? recordingJson("sskc-kart-mychron", "track.json"));
    log.fixes.forEach(timing.addFix);
    const { laps } = timing.finish();
    expect(laps.map(({ timeMs }, i) => Math.abs(timeMs - timesMs[i]) <= withinMs)).toEqual(
      timesMs.map(() => true),
    );
    expect(log.notes.join(" ")).toMatch(note);
  });
}
