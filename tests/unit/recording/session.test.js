import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { listGaps } from "../../../src/services/logbook/gaps.js";
import { findAllTimeBest, listLaps } from "../../../src/services/logbook/laps.js";
import { listReferenceSessions } from "../../../src/services/logbook/references.js";
import { readChannels, readFixes } from "../../../src/services/logbook/samples.js";
import {
  createSession,
  deleteSession,
  getSession,
  updateSession,
} from "../../../src/services/logbook/sessions.js";
import { openRecorder } from "../../../src/services/recording/recorder.js";
import { between, openRig, withFakeClock } from "./support/rig.js";

withFakeClock();

const KART = { seed: 3, lengthM: 700, vehicle: "kart", rateHz: 5 };
const drive = generateDrive({ ...KART, laps: 3 });

const record = async (rig, { track, fixes }, fields) => {
  await rig.start(track, {}, fields);
  await rig.drive(fixes, { timers: false });
  await rig.control.stop();
  return listLaps(rig.db, rig.sessionId);
};

const expectTrueLaps = (laps, truth) => {
  expect(laps.map(({ number }) => number)).toEqual(truth.laps.map(({ number }) => number));
  laps.forEach((lap, i) => expect(Math.abs(lap.timeMs - truth.laps[i].timeMs)).toBeLessThan(50));
};

test("a session stores every fix and lap, and tells its listeners in order", async () => {
  const rig = await openRig();
  const heard = new Set();
  for (const name of ["started", "fix", "lap", "stopped"])
    rig.events.on(name, () => heard.add(name));
  expectTrueLaps(await record(rig, drive), drive.truth);
  expect([...heard]).toEqual(["started", "fix", "lap", "stopped"]);
  expect(await readFixes(rig.db, rig.sessionId)).toHaveLength(drive.fixes.length);
  expect(await getSession(rig.db, rig.sessionId)).toMatchObject({
    state: "saved",
    endedAt: Date.now(),
  });
  expect(rig.state.get()).toMatchObject({ status: "idle", savedId: rig.sessionId });
  expect(jest.getTimerCount()).toBe(0);
});

test("a listener that throws costs no lap", async () => {
  const rig = await openRig();
  rig.events.on("fix", () => {
    throw new Error("The stream broke");
  });
  expectTrueLaps(await record(rig, drive), drive.truth);
});

test("a second session cannot start while one runs", async () => {
  const rig = await openRig();
  await rig.start(drive.track);
  await expect(rig.start(drive.track)).rejects.toThrow("already running");
  expect(rig.state.get().status).toBe("running");
});

test("lost GPS is shown and marked, and other channels are logged through it", async () => {
  const rig = await openRig();
  await rig.start(drive.track);
  await rig.drive(between(drive.fixes, 0, 20_001));
  jest.advanceTimersByTime(2900);
  expect(rig.display().hasFix).toBe(true);
  jest.advanceTimersByTime(300);
  expect(rig.display()).toMatchObject({ hasFix: false, isSearching: false });
  rig.feed.onChannels({ tMs: Date.now(), channels: { rpm: 9000 } });
  await rig.drive(between(drive.fixes, 24_000, 30_000));
  expect(rig.display().hasFix).toBe(true);
  expect(rig.displays.length).toBeLessThanOrEqual(300);
  await rig.control.stop();
  expect(await listGaps(rig.db, rig.sessionId)).toEqual([
    { deviceId: "gps", startMs: 20_000, endMs: 24_000 },
  ]);
  expect((await readChannels(rig.db, rig.sessionId)).rpm).toEqual({
    tMs: [23_200],
    values: [9000],
  });
});

test("the corner gates that were found are kept with the session", async () => {
  const rig = await openRig();
  await record(rig, drive);
  expect((await getSession(rig.db, rig.sessionId)).track.sectorLines.length).toBeGreaterThan(1);
});

test("with no track, the learned one is kept with the session", async () => {
  const rig = await openRig();
  const laps = await record(rig, { ...drive, track: null });
  const { track, options } = await getSession(rig.db, rig.sessionId);
  expect(track.startLine).toBeTruthy();
  expect(options.trackLearned).toBe(true);
  expect(laps.length).toBeGreaterThanOrEqual(2);
});

test("moved to another layout in mid-session, it times every lap there", async () => {
  const { db } = await openRig();
  const wrong = generateDrive({ ...KART, laps: 1, place: { lat: 47.21, lon: 14.75 } }).track;
  const session = await createSession(db, { startedAt: 0, track: { ...wrong, id: "next door" } });
  const recorder = await openRecorder({ db, session });
  const movedMs = drive.truth.timeAt(3, 0.5);
  between(drive.fixes, 0, movedMs).forEach(recorder.addFix);
  recorder.moveTo(drive.track);
  between(drive.fixes, movedMs).forEach(recorder.addFix);
  await recorder.close(drive.fixes.at(-1).tMs);
  expectTrueLaps(await listLaps(db, session.id), drive.truth);
  expect((await getSession(db, session.id)).trackId).toBe(drive.track.id);
});

test("the demo has a delta on its first lap, stops by itself and sets no record", async () => {
  const rig = await openRig();
  await rig.control.startDemo({ driverSeed: 5, speed: 64 });
  await rig.untilIdle();
  const session = await getSession(rig.db, rig.state.get().savedId);
  expect(session).toMatchObject({ kind: "demo", lapCount: 4 });
  expect(rig.displays.some(({ lapCount, deltaMs }) => lapCount === 0 && deltaMs !== null)).toBe(
    true,
  );
  expect(await findAllTimeBest(rig.db, { trackId: session.track.id })).toBeNull();
});

describe("references", () => {
  const earlier = generateDrive({ ...KART, rateHz: 2, laps: 2, lapTimesMs: [44_000, 46_000] });
  const today = generateDrive({
    ...KART,
    rateHz: 2,
    laps: 3,
    lapTimesMs: [43_000, 45_000, 44_000],
  });
  /** The reference as the timer names it on the first lap and on the third. */
  const driveAgainst = async (
    reference,
    { vehicleName = "kart 12", meanwhile, ...options } = {},
  ) => {
    const rig = await openRig();
    const laps = await record(rig, earlier, { vehicleName: "Kart 12" });
    await meanwhile?.(rig);
    const choices = { reference, referenceLapId: laps[1].id, ...options };
    await rig.start(today.track, choices, { vehicleName });
    const shownAfter = async (fromMs, toMs) => {
      await rig.drive(between(today.fixes, fromMs, toMs), { timers: false });
      jest.advanceTimersByTime(100);
      const { referenceDriver, referenceKind, refLapMs } = rig.display();
      return refLapMs && `${referenceDriver ?? referenceKind} ${Math.round(refLapMs / 1000)}`;
    };
    const [firstMs, thirdMs] = [1, 3].map((lap) => today.truth.timeAt(lap, 0.5));
    return [await shownAfter(0, firstMs), await shownAfter(firstMs, thirdMs)];
  };
  const nextDay = () => jest.advanceTimersByTime(86_400_000);
  const becomeAnas = ({ db, sessionId }) =>
    updateSession(db, sessionId, { kind: "shared", options: { ownerHandle: "ana" } });
  const remove = ({ db, sessionId }) => deleteSession(db, sessionId);

  test.each([
    ["allTimeBest", { meanwhile: nextDay }, ["allTimeBest 44", "allTimeBest 43"]],
    ["allTimeBest", { vehicleName: "Kart 7" }, [null, "allTimeBest 43"]],
    ["todayBest", {}, ["todayBest 44", "todayBest 43"]],
    ["todayBest", { meanwhile: nextDay }, [null, "todayBest 43"]],
    ["previous", {}, [null, "previous 45"]],
    ["target", { targetMs: 41_000 }, ["target 41", "target 41"]],
    ["lap", { meanwhile: becomeAnas }, ["ana 46", "ana 46"]],
    ["lap", { meanwhile: remove }, [null, "sessionBest 43"]],
  ])("%s (case %#) is named on the timer", async (reference, setting, shown) => {
    expect(await driveAgainst(reference, setting)).toEqual(shown);
  });

  test("a teammate's log is offered though its track has another id", async () => {
    const rig = await openRig();
    await record(rig, { ...earlier, track: { ...earlier.track, id: "theirs" } });
    await updateSession(rig.db, rig.sessionId, { kind: "shared" });
    expect(await listReferenceSessions(rig.db, today.track)).toMatchObject([{ kind: "shared" }]);
    const elsewhere = generateDrive({ ...KART, laps: 1, place: { lat: 10, lon: 10 } }).track;
    expect(await listReferenceSessions(rig.db, elsewhere)).toEqual([]);
  });
});
