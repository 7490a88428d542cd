import { compareLaps, placeAt } from "../../../core/analysis/comparison.js";
import { channelGraphs } from "../../../core/analysis/graphs.js";
import { valueAt } from "../../../core/analysis/series.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import {
  distanceM,
  headingBetween,
  lineAcross,
  lineCentre,
  wrapDegrees,
} from "../../../core/utils/geo.js";
import { plotPath } from "../../../src/components/analysis/plotPath.js";
import { findChosenLaps } from "../../../src/services/logbook/chosenLaps.js";
import { importLog } from "../../../src/services/logbook/importLog.js";
import {
  deleteMathChannel,
  freeRecordedNames,
  listMathChannels,
  saveMathChannel,
} from "../../../src/services/logbook/mathChannels.js";
import { updateSession } from "../../../src/services/logbook/sessions.js";
import { saveTrack } from "../../../src/services/logbook/tracks.js";
import { recordedLaps } from "../../support/cornerDrive.js";
import { csvOfDrive, sessionOfDrive } from "../../support/driveLog.js";
import { backwards, inTurn } from "../../support/drives.js";
import { openTestLogbook } from "../../support/logbook.js";

// Lap 2 loses all its time in the second quarter.
const pace = (lap, share) => (lap === 2 && share > 0.25 && share < 0.5 ? 0.85 : 1);
const drive = generateDrive({ laps: 3, lengthM: 1200, sectors: 3, pace });

const recorded = (source, index, { track = source.track, kind = "live" } = {}) => {
  const lap = timeLaps(source.fixes, track).laps[index];
  const fixes = source.fixes.filter(
    ({ tMs }) => tMs > lap.startMs - 3000 && tMs < lap.startMs + lap.timeMs + 3000,
  );
  return { lap, session: { kind, track }, fixes, channels: sessionOfDrive(source).channels };
};
const [first, second] = [recorded(drive, 0), recorded(drive, 1)];

test("the delta follows the truth all round the lap, and ends at the difference in lap time", () => {
  const [reference, trace] = compareLaps([first, second]).traces;
  const errors = trace.tMs
    .slice(1, -1)
    .map((tMs, i) => trace.deltaMs[i + 1] - drive.truth.deltaAt(second.lap.startMs + tMs, 1));
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(100);
  expect(trace.deltaMs.at(-1)).toBeCloseTo(second.lap.timeMs - first.lap.timeMs);
  expect(reference.deltaMs.every((value) => value === 0)).toBe(true);
});

test("the dots are together over distance, and apart over time", () => {
  const { traces } = compareLaps([first, second]);
  const gapM = (axis, x) => distanceM(...traces.map((trace) => placeAt(trace, axis, x)));
  expect(gapM("distance", 800)).toBeLessThan(4);
  expect(gapM("time", 0.7 * first.lap.timeMs)).toBeGreaterThan(15);
});

test("a teammate's lap, timed at another line, is cut again at the viewer's", () => {
  const track = { startLine: drive.track.sectorLines[1], sectorLines: [] };
  const theirs = recorded(drive, 0, { track, kind: "shared" });
  const { traces, leftOut } = compareLaps([theirs, first]);
  expect(leftOut).toEqual([]);
  for (const metres of [0, 300, 700, 1100]) {
    const [a, b] = traces.map((trace) => placeAt(trace, "distance", metres));
    expect(distanceM(a, b)).toBeLessThan(5);
    const fix = drive.fixes.find(({ tMs }) => tMs >= a.sessionMs);
    expect(distanceM(a, fix)).toBeLessThan(6);
  }
  expect(traces[0].tMs.at(-1)).toBe(theirs.lap.timeMs);
});

test("a lap of another circuit is left out with the reason", () => {
  const elsewhere = generateDrive({ seed: 2, laps: 1, lengthM: 900, place: { lat: 40, lon: 3 } });
  const { traces, leftOut } = compareLaps([first, recorded(elsewhere, 0), second]);
  expect(traces).toHaveLength(2);
  expect(leftOut).toMatchObject([{ reason: expect.stringContaining("start line") }]);
});

test("reversed laps are compared with each other, and meet the corners backwards", () => {
  const laps = recordedLaps({ ...drive, fixes: inTurn(drive.fixes, backwards(drive.fixes)) });
  const [one, other] = laps.filter(({ lap }) => lap.reversed && lap.valid);
  const { traces, corners, leftOut } = compareLaps([one, laps[0], other]);
  expect(leftOut).toMatchObject([
    { lap: laps[0].lap, reason: "It was driven the other way round" },
  ]);
  expect(corners.map(({ corner }) => corner)).toEqual([2, 1, 0]);
  const atLine = placeAt(traces[1], "distance", corners[0].toM);
  expect(distanceM(atLine, lineCentre(drive.track.sectorLines[1]))).toBeLessThan(3);
});

test("a teammate's run is cut at the viewer's start and finish, and is no match for a lap", () => {
  const { outline } = drive.track;
  const lineAt = (i) => lineAcross(outline[i], headingBetween(outline[i], outline[i + 1]));
  const runsOn = (start, finish, fields) => {
    const track = { startLine: lineAt(start), finishLine: lineAt(finish), sectorLines: [] };
    return recordedLaps({ ...drive, track }, fields);
  };
  const [own] = runsOn(5, 100);
  const [theirs, slower] = runsOn(2, 103, { kind: "shared" });
  const { traces, leftOut } = compareLaps([theirs, own, slower]);
  expect(leftOut).toEqual([]);
  expect(theirs.lap.timeMs - own.lap.timeMs).toBeGreaterThan(1000);
  expect(Math.max(...traces[1].deltaMs.map(Math.abs))).toBeLessThan(50);
  expect(traces[2].deltaMs.at(-1)).toBeGreaterThan(300);
  expect(compareLaps([first, theirs]).leftOut[0].reason).toMatch(/point-to-point/);
});

test("graphs convert speed, work out maths channels, and leave gaps empty", () => {
  const { startMs } = second.lap;
  const fixes = second.fixes.filter(({ tMs }) => tMs < startMs + 10_000 || tMs > startMs + 14_000);
  const { traces } = compareLaps([first, { ...second, fixes }]);
  const maths = [{ id: "a-1", name: "road", expression: "(rpm − 2000) ÷ 25", unit: "km/h" }];
  const layout = { axis: "time", channelIds: ["speedKph", "a-1", "gone-1", "brakeBar"] };
  const [speed, road, brake] = channelGraphs(traces, layout, maths, "imperial");
  const at = ({ lines }, lap, tMs) => valueAt(lines[lap].xs, lines[lap].ys, tMs);
  expect(speed.unit).toBe("mph");
  expect(at(speed, 0, 12_000) * 1.609344).toBeCloseTo(at(road, 0, 12_000), 0);
  expect(at(speed, 1, 12_000)).toBeNaN();
  expect(brake).toMatchObject({ id: "brakeBar", isEmpty: true });
});

test("the car's forces come from the sensors of a phone that lies sideways in it", () => {
  const tMs = drive.fixes.slice(1).map((fix) => fix.tMs - 50);
  const axis = (forceOf) => ({
    tMs,
    values: tMs.map((_, i) => forceOf(...drive.fixes.slice(i, i + 2))),
  });
  const channels = {
    phoneXG: axis((from, to) => (to.speedKph * wrapDegrees(to.heading - from.heading)) / 202.3),
    phoneYG: axis((from, to) => (to.speedKph - from.speedKph) / 3.53),
    phoneZG: axis(() => 1),
  };
  const { traces } = compareLaps([{ ...first, channels }]);
  expect(traces[0].channelNames).toEqual(["longitudinalG", "lateralG", ...Object.keys(channels)]);
  const [{ lines }] = channelGraphs(traces, { axis: "time", channelIds: ["longitudinalG"] }, []);
  expect(Math.min(...lines[0].ys)).toBeCloseTo(-1.02, 1);
});

test("a drawn line keeps a narrow peak and breaks at a gap", () => {
  const line = { xs: [0, 0.2, 0.4, 0.6, 1, 2, 3], ys: [1, 9, 2, 3, NaN, 4, 5] };
  expect(plotPath(line, { from: 0, to: 3, toX: Number, toY: Number })).toBe("M0 1L0.2 9M2 4L3 5");
  expect(plotPath(line, { from: 2.2, to: 2.8, toX: Number, toY: Number })).toBe("M2 4L3 5");
});

describe("in the logbook", () => {
  let db;
  beforeEach(async () => {
    db = await openTestLogbook();
  });
  afterEach(() => db.destroy());

  test("a teammate's log opens against the driver's own best", async () => {
    expect(await findChosenLaps(db, { lapIds: ["deleted"] })).toEqual([]);
    await saveTrack(db, drive.track);
    const shared = await importLog(db, csvOfDrive(drive));
    await updateSession(db, shared.id, { kind: "shared" });
    const own = await importLog(db, csvOfDrive(drive));
    const chosen = await findChosenLaps(db, { sessionId: shared.id });
    expect(chosen.map(({ session }) => session.id)).toEqual([own.id, shared.id]);
  });

  test("a maths channel gives its name up to a log's own, and its users follow", async () => {
    const saved = { slip: "rpm / 2", slip_2: "1", twice: "slip * 2 + slip_2" };
    for (const [name, expression] of Object.entries(saved)) {
      await saveMathChannel(db, { id: name, name, expression, unit: "" });
    }
    expect(await freeRecordedNames(db, ["rpm", "slip"])).toEqual([{ from: "slip", to: "slip_3" }]);
    expect(await listMathChannels(db)).toMatchObject([
      { name: "slip_2" },
      { id: "slip", name: "slip_3", expression: "rpm / 2" },
      { expression: "slip_3 * 2 + slip_2" },
    ]);
    expect(await freeRecordedNames(db, ["rpm", "slip"])).toEqual([]);
  });

  test("a maths channel that another uses cannot be deleted", async () => {
    const base = { id: "1", name: "base", expression: "rpm", unit: "" };
    await saveMathChannel(db, base);
    await saveMathChannel(db, { id: "2", name: "twice", expression: "base * 2", unit: "" });
    await expect(deleteMathChannel(db, base)).rejects.toThrow("used by twice");
  });
});
