import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { recordingJson, recordingPath } from "../support/recordings.js";
import { sharedDataTest } from "../support/sharedDataTest.js";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const saved = (name, text) => {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
};
const csvOf = (fixes) =>
  ["tMs,lat,lon,speedKph,heading,accuracyM", ...fixes.map((fix) => Object.values(fix).join())].join(
    "\n",
  );
const replay = (...args) =>
  spawnSync(process.execPath, ["bin/laptimer.js", "replay", ...args], {
    encoding: "utf8",
    maxBuffer: 2 ** 27,
  });
const recordsOf = ({ stdout }, type) =>
  stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line))
    .filter((record) => record.type === type);

const drive = generateDrive({
  laps: 4,
  rateHz: 1,
  pitStops: [{ afterLap: 3, stopMs: 30_000, laneOffsetM: 4 }],
  lapTimesMs: [82_000, 81_000],
});
const [log, track] = [
  saved("fixes.csv", csvOf(drive.fixes)),
  saved("track.json", JSON.stringify(drive.track)),
];

test("the table lists each lap, the best, and why a lap is invalid", () => {
  const { stdout, status } = replay(log, "--track", track);
  expect(status).toBe(0);
  expect(stdout).toMatch(/^Demo circuit: 4 laps, 2 valid\n Lap +Time +S1/);
  expect(stdout).toMatch(
    /\n +2 +1:2(0\.99|1\.00)\d .* best\n +3 .* invalid: in-lap\n +4 .* invalid: out-lap\n$/,
  );
});

test("--json prints each lap once in its final form, and ten frames a second in order", () => {
  const result = replay(log, "--track", track, "--json");
  const [laps, frames] = [recordsOf(result, "lap"), recordsOf(result, "frame")];
  expect(laps.map((lap) => lap.valid)).toEqual([true, true, false, false]);
  expect(new Set(frames.slice(1).map((frame, i) => frame.tMs - frames[i].tMs))).toEqual(
    new Set([100]),
  );
  const frame = frames.find(({ tMs }) => tMs > drive.truth.timeAt(2, 0.5));
  expect(frame.refStartMs).toBe(laps[0].startMs);
  expect(Math.abs(frame.deltaMs - drive.truth.deltaAt(frame.tMs, 1))).toBeLessThan(60);
});

test("with no track it learns one, or says that it could not", () => {
  expect(replay(log).stdout).toMatch(/^New track: \d laps/);
  const { stdout, status } = replay(saved("short.csv", csvOf(drive.fixes.slice(0, 40))));
  expect([status, stdout]).toEqual([0, expect.stringMatching(/^No laps: .*--track/)]);
});

test("what was left out of a damaged log is said under the table", () => {
  const { stdout } = replay(
    saved("cut.csv", `${csvOf(drive.fixes)}\n999999,51.`),
    "--track",
    track,
  );
  expect(stdout).toMatch(/4 laps, 2 valid[^]*\n1 row was left out\. Line \d+ has 2 values.*\n$/);
});

test.each([
  ["a missing log", () => [join(folder, "none.csv")], /log .*none\.csv: no such file/],
  ["a folder", () => [folder], /it is a folder/],
  ["an empty log", () => [saved("empty.csv", "")], /log .*empty\.csv: .*empty/i],
  ["a malformed log", () => [saved("notes.csv", "shopping\nmilk\n")], /log .*notes\.csv: \w+/],
  [
    "a missing track",
    () => [log, "--track", join(folder, "none.json")],
    /track .*none\.json: no such file/,
  ],
  ["an empty track", () => [log, "--track", saved("empty.json", "")], /track .*empty\.json: \w+/],
  [
    "a malformed track",
    () => [log, "--track", saved("bad.json", '{"name":"A","startLine":{"aLat":99}}')],
    /track .*bad\.json: .*(startLine|start line)/i,
  ],
])("%s gets one line that names the cause", (_, args, message) => {
  const { status, stdout, stderr } = replay(...args());
  expect([status, stdout, stderr.trim().split("\n").length]).toEqual([1, "", 1]);
  expect(stderr).toMatch(message);
});

sharedDataTest("a logger's own file is timed on the line that it carries", () => {
  const name = "lignano-kart-racebox";
  const [first] = recordsOf(replay(recordingPath(name, "original.vbo"), "--json"), "lap");
  const [expectedMs] = recordingJson(name, "expected.json").linearCrossingLapTimesMs;
  expect(Math.abs(first.timeMs - expectedMs)).toBeLessThan(50);
});
