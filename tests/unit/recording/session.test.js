import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { listGaps } from "../../../src/services/logbook/gaps.js";
import { findAllTimeBest, listLaps } from "../../../src/services/logbook/laps.js";
import { listReferenceSessions } from "../../../src/services/logbook/references.js";
import { readChannels, readFixes } from "../../../src/services/logbook/samples.js";
import { getSession, updateSession } from "../../../src/services/logbook/sessions.js";
import { getTrack, saveTrack } from "../../../src/services/logbook/tracks.js";
import { between, openRig, settle, withFakeClock } from "./support/rig.js";

withFakeClock();

const KART = { seed: 3, lengthM: 700, vehicle: "kart", rateHz: 5 };
const drive = generateDrive({ ...KART, laps: 3 });

const record = async (rig, { track, fixes }, options, fields) => {
  await rig.start(track, options, fields);
  await rig.drive(fixes);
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
  expect(rig.displays.length).toBeLessThanOrEqual(1 + drive.fixes.at(-1).tMs / 100);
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
  await rig.control.stop();
  expect(await listGaps(rig.db, rig.sessionId)).toEqual([
    { deviceId: "gps", startMs: 20_000, endMs: 24_000 },
  ]);
  expect((await readChannels(rig.db, rig.sessionId)).rpm).toEqual({
    tMs: [23_200],
    values: [9000],
  });
});

test("corner gates go to the saved track, and the next session uses the same ones", async () => {
  const rig = await openRig();
  const track = await saveTrack(rig.db, drive.track);
  await record(rig, { ...drive, track });
  const saved = await getTrack(rig.db, track.id);
  expect(saved.sectorLines.length).toBeGreaterThan(1);
  await record(rig, { ...generateDrive({ ...KART, laps: 2, driverSeed: 9 }), track: saved });
  expect((await getSession(rig.db, rig.sessionId)).track.sectorLines).toEqual(saved.sectorLines);
});

test("with no track, the learned one is kept with the session", async () => {
  const rig = await openRig();
  const laps = await record(rig, { ...drive, track: null });
  const { track, options } = await getSession(rig.db, rig.sessionId);
  expect(track.startLine).toBeTruthy();
  expect(options.trackLearned).toBe(true);
  expect(laps.length).toBeGreaterThanOrEqual(2);
});

test("the demo has a delta on its first lap, stops by itself and sets no record", async () => {
  const rig = await openRig();
  await rig.control.startDemo({ driverSeed: 5, speed: 64 });
  while (rig.state.get().status !== "idle") {
    jest.advanceTimersByTime(100);
    await settle();
  }
  const session = await getSession(rig.db, rig.state.get().savedId);
  expect(session).toMatchObject({ kind: "demo", lapCount: 4 });
  expect(rig.displays.some(({ lapCount, deltaMs }) => lapCount === 0 && deltaMs !== null)).toBe(
    true,
  );
  expect(await findAllTimeBest(rig.db, { trackId: session.track.id })).toBeNull();
});

describe("references", () => {
  const earlier = generateDrive({ ...KART, laps: 2, lapTimesMs: [44_000, 46_000] });
  const today = generateDrive({ ...KART, laps: 2, lapTimesMs: [43_000, 45_000] });
  const referenceOnLap = (rig, lapCount) => {
    const shown = rig.displays.findLast((d) => d.lapCount === lapCount && d.deltaMs !== null);
    return shown ? Math.round((shown.predictedMs - shown.deltaMs) / 1000) : null;
  };
  const driveAgainst = async (optionsOf, vehicleName) => {
    const rig = await openRig();
    const laps = await record(rig, earlier, {}, { vehicleName: "Kart 12" });
    rig.displays.length = 0;
    await record(rig, today, optionsOf(laps), { vehicleName });
    return [referenceOnLap(rig, 0), referenceOnLap(rig, 1)];
  };

  test("the all-time best holds until it is beaten", async () => {
    expect(await driveAgainst(() => ({ reference: "allTimeBest" }), "kart 12")).toEqual([44, 43]);
  });

  test("another vehicle's best is not used", async () => {
    expect(await driveAgainst(() => ({ reference: "allTimeBest" }), "Kart 7")).toEqual([null, 43]);
  });

  test("a chosen lap stays when it is beaten", async () => {
    const optionsOf = (laps) => ({ reference: "lap", referenceLapId: laps[1].id });
    expect(await driveAgainst(optionsOf)).toEqual([46, 46]);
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
