import { practiceVerdict } from "../../../core/cockpit/practice.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { distanceM, lineCentre, planeAround } from "../../../core/utils/geo.js";
import { listGaps } from "../../../src/services/logbook/gaps.js";
import { readFixes } from "../../../src/services/logbook/samples.js";
import { findUnfinishedSession, getSession } from "../../../src/services/logbook/sessions.js";
import { readPracticeResult } from "../../../src/services/recording/practiceResult.js";
import { between, openRig, withFakeClock } from "./support/rig.js";

withFakeClock();

const CIRCUIT = { seed: 11, lengthM: 2400, rateHz: 2, sectors: 3, variation: 0 };
const { track, fixes, truth } = generateDrive({
  ...CIRCUIT,
  laps: 2,
  lapTimesMs: [90_050, 89_450],
});

describe("the voice", () => {
  const driveWith = async (options, driving) => {
    const rig = await openRig();
    await rig.start(track, { voiceCalls: "laps", ...options });
    await rig.drive(between(fixes, 0, truth.timeAt(2, 0.9)), driving);
    return rig;
  };

  test("needs no timers, so it goes on in the background", async () => {
    expect((await driveWith({ voice: true }, { timers: false })).spoken()).toEqual(["1, 30.0"]);
  });

  test("when off, leaves the flashes", async () => {
    const rig = await driveWith({ voice: false });
    expect([rig.calls, rig.flashes("split").length, rig.flashes("lap").length]).toEqual([[], 2, 1]);
  });

  test("is cut off by mute, and comes back", async () => {
    const rig = await openRig();
    await rig.start(track, { voice: true });
    rig.control.setMuted(true);
    await rig.drive(between(fixes, 0, truth.timeAt(2, 0.5)));
    expect([rig.calls, rig.display().isMuted]).toEqual([["hush"], true]);
    rig.control.setMuted(false);
    await rig.drive(between(fixes, truth.timeAt(2, 0.5)));
    expect(rig.calls.length).toBeGreaterThan(1);
  });

  test("log-only flashes and speaks nothing, and still counts laps", async () => {
    const rig = await driveWith({ voice: true, logOnly: true });
    expect([...rig.calls, ...rig.flashes("split"), ...rig.flashes("lap")]).toEqual([]);
    expect(rig.display().lapCount).toBe(1);
  });
});

test("a mark shows a fault in any of its sources", async () => {
  const rig = await openRig();
  rig.events.on("started", () => rig.events.emit("mark", { name: "streaming", isWorking: true }));
  await rig.start(track);
  rig.events.emit("mark", { name: "filming", source: "gopro", isWorking: false });
  rig.events.emit("mark", { name: "filming", source: "phone", isWorking: true });
  rig.feed.onStatus({ devices: [{ type: "obd", status: "disconnected" }] });
  jest.advanceTimersByTime(100);
  expect(rig.display().marks).toEqual({ streaming: true, filming: false, devices: false });
});

describe("a session left running", () => {
  const lastMs = fixes.at(-1).tMs;
  const wayHome = Array.from({ length: 600 }, (_, second) => ({
    ...planeAround(fixes.at(-1)).toLatLon(20 * second, 0),
    tMs: lastMs + 1000 * (second + 1),
    speedKph: 72,
    heading: 90,
    accuracyM: 4,
  }));
  const expectEndedWithinM = async (rig, metres) => {
    await rig.untilIdle();
    expect(await getSession(rig.db, rig.sessionId)).toMatchObject({
      state: "saved",
      lapCount: 2,
      options: { leftVenue: true },
    });
    const logged = await readFixes(rig.db, rig.sessionId);
    expect(distanceM(logged.at(-1), track.location)).toBeLessThan(metres);
    expect(await listGaps(rig.db, rig.sessionId)).toEqual([]);
  };

  test("ends itself near the venue, in the background too", async () => {
    const rig = await openRig();
    await rig.start(track);
    await rig.drive([...fixes, ...wayHome], { timers: false });
    await expectEndedWithinM(rig, 3000);
  });

  test("logs nothing of a home at which it is resumed", async () => {
    const before = await openRig();
    await before.start(track);
    await before.drive(fixes, { timers: false });
    const rig = await before.killAndRestart();
    jest.advanceTimersByTime(500_000);
    await rig.control.resume(await findUnfinishedSession(rig.db));
    await rig.drive(wayHome.slice(500));
    await expectEndedWithinM(rig, 500);
  });
});

test("practice is judged against the session before, and else against its own first laps", async () => {
  const rig = await openRig();
  const practise = async (paces) => {
    const pace = (lap, share) => (share > 0.36 && share < 0.62 ? paces[lap - 1] : 1);
    await rig.start(track, { practiceAt: lineCentre(track.sectorLines[1]) });
    await rig.drive(generateDrive({ ...CIRCUIT, laps: 2, pace }).fixes, { timers: false });
    await rig.control.stop();
    const { corner, stages } = await readPracticeResult(rig.db, rig.sessionId);
    const speedGain = Math.sign(stages.at(-1).slowestKph - stages[0].slowestKph);
    return [corner, stages[0].name, practiceVerdict(stages).verdict, speedGain];
  };
  expect(await practise([0.9, 1])).toEqual([1, "first", "faster", 1]);
  expect(await practise([0.9, 0.95])).toEqual([1, "before", "slower", -1]);
});
