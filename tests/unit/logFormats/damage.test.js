import fc from "fast-check";
import { readLog } from "../../../core/logFormats/readLog.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";

const HOUR_MS = 3_600_000;
const FIXES = generateDrive({ laps: 3, lengthM: 1000, rateHz: 5, receiver: "external" }).fixes.map(
  (fix, i) => ({ ...fix, tMs: 200 * i }),
);
const TIMES = FIXES.map(({ tMs }) => tMs);

const lineOf = ({ tMs, lat, lon }) => `${tMs},${lat},${lon},4000`;
const LINES = FIXES.map(lineOf);
const read = (lines) => readLog(Buffer.from(["tMs,lat,lon,rpm", ...lines].join("\n")));
const readRestamped = (timeOf) =>
  read(LINES.map((line, i) => line.replace(/^\d+/, timeOf(TIMES[i], i))));
const timesOf = ({ fixes }) => fixes.map(({ tMs }) => tMs);

test.each([
  ["cut short", "20000,51.5", "has 2 values for 4 columns"],
  ["joined to another", LINES[100].slice(0, 12) + LINES[100], "has 5 values for 4 columns"],
  ["with a bad position", "20000,north,1,4000", 'has "north" in the lat column'],
  ["off the Earth", "20000,2850.5,1,4000", "has 2850.5, 1, which is not a latitude"],
  ["with a bad time", "2o000,51.5,1,4000", 'has "2o000" in place of its time'],
  ["of zero bytes", "\0".repeat(200_000), "has 1 values"],
])("a row %s costs that row alone", (_name, line, reason) => {
  const log = read(LINES.with(100, line));
  expect(timesOf(log)).toEqual(TIMES.toSpliced(100, 1));
  expect(log.rowsLeftOut).toBe(1);
  expect(log.notes).toEqual([expect.stringContaining(`1 row was left out. Line 102 ${reason}`)]);
});

test("a bad reading is empty, and its row is kept", () => {
  const log = read(LINES.with(0, LINES[0].replace(/4000$/, "1.#QNAN")));
  expect([log.fixes.length, log.channelRows.length]).toEqual([FIXES.length, FIXES.length - 1]);
  expect(log.notes).toEqual([
    expect.stringContaining('1 value was left empty. Line 2 has "1.#QNAN"'),
  ]);
});

test("a few rows stamped ahead or behind, anywhere, cost only themselves", () => {
  const shifts = [HOUR_MS, -HOUR_MS, 65_000, -65_000, 2000, 1.7e12];
  fc.assert(
    fc.property(
      fc.nat(FIXES.length - 20),
      fc.integer({ min: 1, max: 8 }),
      fc.constantFrom(...shifts),
      (at, count, shiftMs) => {
        // At the very start, a stamp that is a little out is a pause or a reset like any other.
        fc.pre(at > 0 || Math.abs(shiftMs) >= HOUR_MS);
        const log = readRestamped((tMs, i) => (i >= at && i < at + count ? tMs + shiftMs : tMs));
        expect(timesOf(log).join()).toBe(TIMES.toSpliced(at, count).join());
        expect(log.rowsLeftOut).toBe(count);
      },
    ),
    { seed: 3, numRuns: 150 },
  );
});

test.each([
  ["starts again at each lap", (tMs) => tMs % 40_130],
  ["starts again just after the log does", (tMs) => (tMs + 39_000) % 40_130],
  ["is set back two seconds", (tMs) => (tMs > 50_000 ? tMs - 2000 : tMs)],
  ["goes forward an hour at speed", (tMs) => (tMs > 50_000 ? tMs + HOUR_MS : tMs)],
])("a clock that %s is carried on", (_name, timeOf) => {
  const log = readRestamped(timeOf);
  expect(timesOf(log)).toEqual(TIMES.map((tMs) => tMs + timeOf(0)));
  expect(log.notes).toEqual([expect.stringContaining("clock is reset")]);
});

test("an outage and a pause keep their length", () => {
  const kept = FIXES.filter((_, i) => i % 200 < 150).map((fix, i) => ({
    ...fix,
    tMs: fix.tMs + (i >= 300 ? HOUR_MS : 0),
  }));
  const log = read(kept.map(lineOf));
  expect([timesOf(log), log.notes]).toEqual([timesOf({ fixes: kept }), []]);
});

const STINT = FIXES.slice(0, 200);
test.each([
  ["the car comes back the other way", STINT, STINT.toReversed()],
  [
    "the car stood still, though its receiver wakes with a jump",
    [...STINT, ...[1, 2, 3].map((i) => ({ ...FIXES[199], lat: FIXES[199].lat + i * 1e-7 }))],
    FIXES.slice(199),
  ],
])("a pause that ends where it began keeps its length if %s", (_name, before, after) => {
  const fixes = [...before, ...after].map((fix, i) => ({
    ...fix,
    tMs: 200 * i + (i < before.length ? 0 : HOUR_MS),
  }));
  const log = read(fixes.map(lineOf));
  expect([timesOf(log), log.notes]).toEqual([timesOf({ fixes }), []]);
});

test("rows that were written twice are read once", () => {
  const log = read(LINES.toSpliced(200, 0, ...LINES.slice(160, 200)));
  expect([timesOf(log), log.rowsLeftOut]).toEqual([TIMES, 40]);
});

test("a second log, added from elsewhere on the track, follows after a break", () => {
  const second = FIXES.slice(70, 170).map((fix, i) => lineOf({ ...fix, tMs: 200 * i }));
  const times = timesOf(read([...LINES.slice(0, 200), ...second]));
  expect([times.length, times[200] - times[199]]).toEqual([300, 60_000]);
});

test.each([
  ["newest first", LINES.toReversed()],
  ["by latitude", FIXES.toSorted((a, b) => a.lat - b.lat).map(lineOf)],
])("a file sorted %s is refused", (_name, lines) => {
  expect(() => read(lines)).toThrow("run backwards");
});
