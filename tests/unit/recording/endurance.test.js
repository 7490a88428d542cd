import {
  splitByDriver,
  stintsWithDrivers,
  withStintDriver,
} from "../../../core/analysis/drivers.js";
import { packLog, unpackLog } from "../../../core/logFormats/logArchive.js";
import { driverOf, startingLineup } from "../../../core/model/lineup.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { findAllTimeBest, listLaps } from "../../../src/services/logbook/laps.js";
import {
  findUnfinishedSession,
  getSession,
  updateSession,
} from "../../../src/services/logbook/sessions.js";
import { retimeSession } from "../../../src/services/tracks/retimeSession.js";
import { between, openRig, withFakeClock } from "./support/rig.js";

withFakeClock();

// Ben's laps 1 and 2 are faster than Ana's 5 and 6. The stop is between laps 3 and 4.
const { track, fixes, truth } = generateDrive({
  seed: 3,
  lengthM: 1200,
  sectors: 2,
  rateHz: 1,
  laps: 6,
  pace: (lap) => (lap <= 3 ? 1 : 0.94),
  pitStops: [{ afterLap: 3, stopMs: 200_000, laneM: 260 }],
});
const { timeAt } = truth;
const lineMs = timeAt(4, 0);
const lineup = startingLineup({ drivers: ["Ben", "Ana"], owner: "Ana" });

const driveTo = async (toMs, options) => {
  const rig = await openRig();
  await rig.start(track, options, { lineup });
  await drive(rig, 0, toMs);
  return rig;
};
const drive = async (rig, fromMs, toMs) => {
  await rig.drive(between(fixes, fromMs, toMs), { timers: false });
  jest.advanceTimersByTime(100);
  return rig.display();
};
const resumeAt = async (killed, tMs) => {
  const rig = await killed.killAndRestart();
  jest.setSystemTime(rig.startedAt + Math.floor(tMs));
  await rig.control.resume(await findUnfinishedSession(rig.db));
  return rig;
};
const driversOf = async ({ db, sessionId }) => {
  const session = await getSession(db, sessionId);
  return (await listLaps(db, sessionId)).map((lap) => driverOf(lap, session.lineup)[0]).join("");
};
const recordOf = ({ db }, driver) => findAllTimeBest(db, { trackId: track.id, driver });

test("each driver has their own reference, best lap and record, whatever becomes of the log", async () => {
  const rig = await driveTo(lineMs + 30_000);
  const { db, sessionId } = rig;
  const lapDrivers = [];
  rig.events.on("lap", ({ lap }) => (lapDrivers[lap.number] = lap.driver));
  rig.control.changeDriver("Ana");
  expect(await drive(rig, lineMs + 30_000, timeAt(5, 0.5))).toMatchObject({
    driver: "Ana",
    refLapMs: null,
    bestLapMs: null,
  });
  const shown = await drive(rig, timeAt(5, 0.5), timeAt(6, 0.5));
  await rig.control.stop();
  const laps = await listLaps(db, sessionId);
  const anasMs = laps[4].timeMs;
  expect(shown).toMatchObject({ referenceDriver: "Ana", refLapMs: anasMs, bestLapMs: anasMs });
  expect(Math.abs(shown.deltaMs ?? NaN)).toBeLessThan(1000);
  expect([await driversOf(rig), lapDrivers[5]]).toEqual(["BBBAA", "Ana"]);
  expect((await recordOf(rig)).number).toBe(5);
  expect((await recordOf(rig, "ben")).timeMs).toBeLessThan(anasMs);

  const session = await getSession(db, sessionId);
  const archive = packLog({ session, laps, gaps: [], blocks: [] });
  expect(unpackLog(archive).session.lineup).toEqual(session.lineup);

  const [startLine] = track.sectorLines;
  await retimeSession(db, sessionId, { ...track, startLine, sectorLines: [], headingDeg: null });
  expect((await recordOf(rig)).startMs).toBeGreaterThan(lineMs);
});

test("a change that was forgotten goes back to the stop, and can be corrected afterwards", async () => {
  const rig = await driveTo(timeAt(6, 0.2));
  const { db, sessionId } = rig;
  rig.control.changeDriver("Ana");
  const { refLapMs } = await drive(rig, timeAt(6, 0.2), timeAt(6, 0.9));
  await rig.control.stop();
  const laps = await listLaps(db, sessionId);
  expect([await driversOf(rig), refLapMs]).toEqual(["BBBAA", laps[4].timeMs]);

  const stored = (await getSession(db, sessionId)).lineup;
  const corrected = withStintDriver(stored, laps, stintsWithDrivers(laps, stored)[1], "Cat");
  await updateSession(db, sessionId, { lineup: corrected });
  expect([await driversOf(rig), await recordOf(rig)]).toEqual(["BBBCC", null]);
  expect(splitByDriver(laps, corrected)).toMatchObject([
    { driver: "Ben" },
    { driver: "Cat", figures: { bestMs: laps[4].timeMs } },
  ]);
});

test("a wrong tap is undone by the right one", async () => {
  const rig = await driveTo(lineMs + 30_000);
  const { refLapMs } = rig.display();
  rig.control.changeDriver("Ana");
  rig.control.changeDriver("Ben");
  expect(await drive(rig, lineMs + 30_000, timeAt(5, 0.5))).toMatchObject({ refLapMs });
  expect((await getSession(rig.db, rig.sessionId)).lineup).toEqual(lineup);
});

describe("after a kill", () => {
  test("the driver, the pit timer and the stint clock go on", async () => {
    let rig = await driveTo(lineMs + 30_000);
    rig.control.changeDriver("Ana");
    const { pitMs } = await drive(rig, lineMs + 30_000, lineMs + 33_000);
    rig = await resumeAt(rig, lineMs + 60_000);
    expect(await drive(rig, lineMs + 60_000, lineMs + 63_000)).toMatchObject({
      driver: "Ana",
      inPit: true,
      pitMs: pitMs + 30_000,
    });

    const killedMs = timeAt(6, 0.1);
    const { stintMs, refLapMs } = await drive(rig, lineMs + 63_000, killedMs);
    expect(Math.abs(stintMs - (killedMs - lineMs - 203_000))).toBeLessThan(2000);
    rig = await resumeAt(rig, killedMs + 10_000);
    expect(await drive(rig, killedMs + 10_000, killedMs + 15_000)).toMatchObject({
      stintMs: stintMs + 15_000,
      refLapMs,
    });
  });

  test("that was long enough to hide another lap, a minimum stop starts again", async () => {
    const killed = await driveTo(lineMs + 30_000, { minStopMs: 90_000 });
    const rig = await resumeAt(killed, lineMs + 160_000);
    const { stopLeftMs } = await drive(rig, lineMs + 160_000, lineMs + 190_000);
    expect(stopLeftMs).toBeGreaterThan(59_000);
  });
});

test("a driver's turn can run on through a stop", async () => {
  const rig = await driveTo(timeAt(5, 0.5), { stintsByDriver: true });
  expect(Math.abs(rig.display().stintMs - timeAt(5, 0.5))).toBeLessThan(2000);
});
