import { sql } from "kysely";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import * as lapTimer from "../../../core/timing/lapTimer.js";
import { listGaps } from "../../../src/services/logbook/gaps.js";
import { listLaps } from "../../../src/services/logbook/laps.js";
import { readFixes, sampleExtent } from "../../../src/services/logbook/samples.js";
import {
  createSession,
  findUnfinishedSession,
  getSession,
} from "../../../src/services/logbook/sessions.js";
import {
  createSessionSaver,
  MAX_UNSAVED_SAMPLES,
} from "../../../src/services/recording/sessionSaver.js";
import { between, openRig, settle, withFakeClock } from "./support/rig.js";

withFakeClock();

const KART = { seed: 3, lengthM: 700, vehicle: "kart", rateHz: 5 };
const { track, fixes, truth } = generateDrive({
  ...KART,
  laps: 5,
  lapTimesMs: [45_000, 43_000, 44_000, 44_500, 44_200],
});

/** SQLite's own "disk is full", reached by forbidding the file to grow. */
const fillDisk = async (db) => {
  await sql`pragma max_page_count = 1`.execute(db);
};
const freeDisk = (db) => sql`pragma max_page_count = 1000000`.execute(db);

test.each([1, 2.5, 25])(
  "with timers stopped, under 1 s is ever unsaved at %d Hz",
  async (rateHz) => {
    const rig = await openRig();
    await rig.start(track);
    for (const fix of between(generateDrive({ ...KART, rateHz, laps: 1 }).fixes, 0, 8000)) {
      await rig.drive([fix], { timers: false });
      expect(fix.tMs - (await sampleExtent(rig.db, rig.sessionId)).lastMs).toBeLessThan(500);
    }
  },
);

test("the last samples are saved when the feed goes quiet", async () => {
  const rig = await openRig();
  await rig.start(track);
  await rig.drive(fixes.slice(0, 2));
  jest.advanceTimersByTime(500);
  await settle();
  expect(await readFixes(rig.db, rig.sessionId)).toHaveLength(2);
});

test("a killed session resumes with its laps, its reference and the lap in hand", async () => {
  const killMs = truth.timeAt(4, 0.3);
  const before = await openRig();
  await before.start(track, { voice: true });
  await before.drive(between(fixes, 0, killMs));
  const rig = await before.killAndRestart();

  await rig.control.resume(await findUnfinishedSession(rig.db));
  expect(rig.display()).toMatchObject({ lapCount: 3, isSearching: true });
  expect(rig.calls).toEqual([]);
  await rig.drive(between(fixes, killMs + 4000, truth.timeAt(4, 0.8)));
  const { predictedMs, deltaMs, bestLapMs } = rig.display();
  expect(bestLapMs / 1000).toBeCloseTo(43, 1);
  expect(predictedMs - deltaMs).toBe(bestLapMs);

  await rig.drive(between(fixes, truth.timeAt(4, 0.8)));
  await rig.control.stop();
  const laps = await listLaps(rig.db, rig.sessionId);
  expect(laps.map(({ number, timeMs }) => [number, Math.round(timeMs / 100)])).toEqual(
    truth.laps.map(({ number, timeMs }) => [number, Math.round(timeMs / 100)]),
  );
  expect(await listGaps(rig.db, rig.sessionId)).toMatchObject([{ deviceId: "gps" }]);
});

describe("resuming later", () => {
  const killMs = truth.timeAt(3, 0.3);
  const HOUR_MS = 3_600_000;
  const killedAgo = async (breakMs) => {
    const before = await openRig();
    await before.start(track);
    await before.drive(between(fixes, 0, killMs), { timers: false });
    const rig = await before.killAndRestart();
    jest.advanceTimersByTime(breakMs);
    return rig;
  };
  /** Goes out again for the drive's last lap, and gives each lap of the session in seconds. */
  const resumeAndLap = async (rig) => {
    await rig.control.resume(await findUnfinishedSession(rig.db));
    rig.startedAt = Date.now() - truth.timeAt(4, 0.7);
    await rig.drive(between(fixes, truth.timeAt(4, 0.7), truth.timeAt(5, 0.5)));
    expect(Math.round(rig.display().refLapMs / 1000)).toBe(43);
    rig.clockSetByMs -= HOUR_MS;
    await rig.drive(between(fixes, truth.timeAt(5, 0.5)));
    await rig.control.stop();
    return (await listLaps(rig.db, rig.sessionId)).map(
      ({ timeMs }) => Math.round(timeMs / 100) / 10,
    );
  };

  test("after an hour, the break is no lap", async () => {
    expect(await resumeAndLap(await killedAgo(HOUR_MS))).toEqual([45, 43, 44.2]);
  });

  test("with the clock set back, the log still runs forward", async () => {
    const rig = await killedAgo(10_000);
    rig.clockSetByMs = -HOUR_MS;
    expect(await resumeAndLap(rig)).toEqual([45, 43, 44.2]);
    const times = (await readFixes(rig.db, rig.sessionId)).map(({ tMs }) => tMs);
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });

  test("the next day it is refused, and the session can still be closed", async () => {
    const rig = await killedAgo(20 * HOUR_MS);
    const session = await findUnfinishedSession(rig.db);
    await expect(rig.control.resume(session)).rejects.toThrow("too long ago");
    await rig.control.closeUnfinished(session);
    expect(await getSession(rig.db, session.id)).toMatchObject({ state: "saved", lapCount: 2 });
  });
});

test("the timer gets channel rows among the fixes, and the same again on resuming", async () => {
  const { createLapTimer } = lapTimer;
  const fed = [];
  const spy = jest.spyOn(lapTimer, "createLapTimer").mockImplementation((setup) => ({
    ...createLapTimer(setup),
    addFix: ({ tMs }) => fed.push(`fix ${tMs}`) && [],
    addChannels: ({ tMs, channels }) => fed.push(`${channels.phoneZDps} at ${tMs}`) && [],
  }));
  const before = await openRig();
  await before.start(track);
  for (const tMs of [1000, 2000]) {
    before.feed.onChannels({ tMs: before.startedAt + tMs - 50, channels: { phoneZDps: 12.5 } });
    await before.drive([{ ...fixes[0], tMs }], { timers: false });
  }
  await before.drive([{ ...fixes[0], tMs: 3000 }]);
  const driven = fed.splice(0);
  const rig = await before.killAndRestart();
  await rig.control.resume(await findUnfinishedSession(rig.db));
  spy.mockRestore();
  const sent = ["12.5 at 950", "fix 1000", "12.5 at 1950", "fix 2000"];
  expect([driven.slice(0, 4), fed.slice(0, 4)]).toEqual([sent, sent]);
});

test("closing a killed session finds a lap whose row was never written", async () => {
  const before = await openRig();
  await before.start(track);
  await before.drive(between(fixes, 0, truth.timeAt(3, 0.05)));
  await before.db.deleteFrom("laps").where("number", "=", 2).execute();
  const rig = await before.killAndRestart();
  jest.advanceTimersByTime(3_600_000);

  await rig.control.closeUnfinished(await findUnfinishedSession(rig.db));
  const { lastMs } = await sampleExtent(rig.db, rig.sessionId);
  expect(await getSession(rig.db, rig.sessionId)).toMatchObject({
    state: "saved",
    lapCount: 2,
    endedAt: rig.startedAt + lastMs,
  });
});

describe("on a full disk", () => {
  const driveUntilFull = async () => {
    const rig = await openRig();
    await rig.start(track);
    await fillDisk(rig.db);
    await rig.drive(fixes);
    return rig;
  };

  test("the problem is shown, timing goes on, and all is saved once there is room", async () => {
    const rig = await driveUntilFull();
    expect(rig.display()).toMatchObject({ saveProblem: "diskFull", lapCount: 5 });
    await freeDisk(rig.db);
    for (let i = 0; i < 2; i++) {
      jest.advanceTimersByTime(2100);
      await settle();
    }
    expect(rig.display().saveProblem).toBeNull();
    expect(await readFixes(rig.db, rig.sessionId)).toHaveLength(fixes.length);
    expect(await listLaps(rig.db, rig.sessionId)).toHaveLength(5);
  });

  test("Stop keeps what it could not write, and can be tried again", async () => {
    const rig = await driveUntilFull();
    await rig.control.stop();
    expect(rig.state.get()).toMatchObject({ status: "unsaved", problem: "diskFull" });
    await freeDisk(rig.db);
    await rig.control.stop();
    expect(await getSession(rig.db, rig.sessionId)).toMatchObject({ state: "saved", lapCount: 5 });
    expect(await readFixes(rig.db, rig.sessionId)).toHaveLength(fixes.length);
  });

  test("giving up leaves the saved part as an unfinished session", async () => {
    const rig = await driveUntilFull();
    await rig.control.stop();
    rig.control.leaveUnsaved();
    expect(rig.state.get()).toMatchObject({ status: "idle", savedId: null });
    expect(await findUnfinishedSession(rig.db)).toMatchObject({ id: rig.sessionId });
  });

  test("memory is bounded, and what was dropped is marked as a gap", async () => {
    const { db } = await openRig();
    const { id } = await createSession(db, { startedAt: 0 });
    const saver = createSessionSaver({ db, sessionId: id });
    for (let tMs = 0; tMs < MAX_UNSAVED_SAMPLES + 100; tMs++)
      saver.addChannels({ tMs, channels: {} });
    await saver.close(0);
    expect((await sampleExtent(db, id)).count).toBe(MAX_UNSAVED_SAMPLES);
    expect(await listGaps(db, id)).toEqual([
      { deviceId: "storage", startMs: MAX_UNSAVED_SAMPLES, endMs: MAX_UNSAVED_SAMPLES + 99 },
    ]);
  });
});
