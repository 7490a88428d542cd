import { createCockpit } from "../../../core/cockpit/cockpit.js";
import { createLastMinimum, slowestOf } from "../../../core/cockpit/cornerSpeed.js";
import { typedTargetSchema } from "../../../core/cockpit/target.js";
import { blankFrame } from "../../../core/model/frame.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { driveCockpit } from "../../support/cockpitDrive.js";

const KART = { seed: 3, lengthM: 700, vehicle: "kart", rateHz: 5, sectors: 3, variation: 0 };

test("a target is spread round the lap, for the delta, the corners and the line", () => {
  const drive = generateDrive({ ...KART, laps: 2, lapTimesMs: [45_000, 45_000] });
  const { viewAt, flashes } = driveCockpit(drive, { targetMs: 43_200 });
  const { deltaMs, predictedMs, refLapMs, trendLevel } = viewAt(drive.truth.timeAt(2, 0) + 22_500);
  expect(deltaMs / 1000).toBeCloseTo(0.9, 1);
  expect([predictedMs, refLapMs, trendLevel]).toEqual([43_200 + deltaMs, 43_200, 1]);

  const [, first, second, lap] = flashes;
  expect(second.differenceMs / 1000).toBeCloseTo((0.04 * (second.tMs - first.tMs)) / 1000, 1);
  expect([second.even, Math.round(lap.differenceMs / 100)]).toEqual([false, 18]);
});

test.each([
  ["1:54.5", 114_500],
  ["1.54.5", 114_500],
  [" 114,5 ", 114_500],
  ["1'54", 114_000],
  ["54.55", 54_550],
  ["1.54", undefined],
  ["1:75", undefined],
  ["", undefined],
  ["fast", undefined],
])("the target %j is %j ms", (typed, expected) => {
  expect(typedTargetSchema.safeParse({ targetMs: typed }).data?.targetMs).toBe(expected);
});

describe("chasing a friend who is faster only late in the lap", () => {
  const friend = generateDrive({ ...KART, laps: 1 });
  const [{ startMs, timeMs }] = friend.truth.laps;
  const reference = { fixes: friend.fixes, startMs, timeMs: Math.round(timeMs), pinned: true };
  const pace = (lap, share) => (share > 0.5 ? 0.8 : 1) * ({ 1: 0.98, 2: 0.96 }[lap] ?? 1);
  const drive = generateDrive({ ...KART, laps: 3, pace });
  const [first, , third] = drive.truth.laps;
  const signalsWith = (recordMs) => {
    const { viewAt, views, flashes } = driveCockpit({ ...drive, reference, recordMs });
    const late = viewAt(drive.truth.timeAt(3, 0.9));
    expect(late.deltaMs).toBeGreaterThan(2000);
    expect(views.filter((view) => view.lapNumber === 2 && view.bestPace)).toEqual([]);
    return [late.bestPace, flashes.at(-1).best];
  };

  test("the driver's own best is signalled in the making, and a slower lap never is", () => {
    expect(signalsWith(third.timeMs - 1000)).toEqual(["session", "session"]);
  });

  test("it is a personal best if it beats their record", () => {
    expect(signalsWith((first.timeMs + third.timeMs) / 2)).toEqual(["personal", "personal"]);
  });
});

test("the trend shows a loss while it happens, though the lap is ahead", () => {
  const pace = (lap, share) => (lap === 1 ? 0.9 : share > 0.7 ? 0.75 : 1);
  const drive = generateDrive({ ...KART, laps: 2, pace });
  const { viewAt } = driveCockpit(drive);
  const [early, late] = [0.4, 0.8].map((share) => viewAt(drive.truth.timeAt(2, share)));
  expect(early.trendLevel).toBeLessThan(-1);
  expect(late.deltaMs).toBeLessThan(0);
  expect(late.trendLevel).toBeGreaterThan(1);
});

test("in doubt, figures are tenths and only a clear difference gets words", () => {
  const trace = { tMs: [0, 600_000], distM: [0, 9000], speedKph: [54, 54] };
  const track = { sectorLines: [{ name: "Carousel" }] };
  const cockpit = createCockpit({ track: () => track, referenceTrace: () => trace });
  let tMs = 0;
  const cornerWith = (deltaErrorMs, gainMs, even = false) => {
    tMs += 10_000;
    cockpit.addEvent({ type: "split", index: 0, tMs, gainMs, totalMs: gainMs, even });
    const frame = { ...blankFrame(), deltaMs: 0, deltaErrorMs, refElapsedMs: tMs, speedKph: 54 };
    const call = cockpit.advance(tMs, frame);
    return [cockpit.view().decimals, call?.text ?? call?.tone];
  };
  expect(cornerWith(60, 400)).toEqual([2, "plus four tenths"]);
  expect(cornerWith(60, 20, true)).toEqual([2, "level"]);
  expect(cornerWith(300, 400)).toEqual([1, "falling"]);
  expect(cornerWith(300, 20, true)).toEqual([1, undefined]);
  expect(cornerWith(300, -800)).toEqual([1, "minus eight tenths"]);
  expect(cockpit.view().flash.name).toBe("Carousel");
});

test("a corner's minimum is not the slower exit of the corner before", () => {
  const speeds = [50, 90, 140, 110, 95, 97, 120];
  expect(slowestOf(speeds)).toBe(95);
  expect(speeds.map(createLastMinimum())).toEqual([null, null, null, null, null, null, 95]);
  expect(slowestOf([50, 90, 140])).toBe(140);
});
