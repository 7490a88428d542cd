import { sql } from "kysely";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { exportLog } from "../../../src/services/logbook/exportLog.js";
import { importLog } from "../../../src/services/logbook/importLog.js";
import { findAllTimeBest, listLaps } from "../../../src/services/logbook/laps.js";
import { readChannels } from "../../../src/services/logbook/samples.js";
import { getSession } from "../../../src/services/logbook/sessions.js";
import { saveTrack } from "../../../src/services/logbook/tracks.js";
import { csvOfDrive } from "../../support/driveLog.js";
import { openTestLogbook } from "../../support/logbook.js";

const drive = generateDrive({ laps: 3, lengthM: 1000, sectors: 3, place: { lat: -33, lon: -70 } });
const withoutLine = csvOfDrive({ ...drive, track: null });

let db;
beforeEach(async () => {
  db = await openTestLogbook();
});
afterEach(() => db.destroy());

const countRows = async () => {
  const tables = ["sessions", "laps", "sampleBlocks"];
  const rows = await Promise.all(tables.map((name) => db.selectFrom(name).select("id").execute()));
  return rows.flat().length;
};

test("a log at a known track is timed there, and can hold the all-time best", async () => {
  const track = await saveTrack(db, drive.track);
  const { id } = await importLog(db, withoutLine);
  const laps = await listLaps(db, id);
  expect(laps.map(({ timeMs }) => timeMs)).toEqual(
    drive.truth.laps.map(({ timeMs }) => expect.closeTo(timeMs, -1.5)),
  );
  expect(await getSession(db, id)).toMatchObject({ kind: "imported", trackId: track.id });
  expect((await findAllTimeBest(db, { trackId: track.id })).sessionId).toBe(id);
});

test("a log at a new place, or on another layout of a venue, learns its track", async () => {
  await saveTrack(db, { ...drive.track, lengthM: 1500 });
  const { id, lapCount } = await importLog(db, withoutLine);
  const session = await getSession(db, id);
  expect(lapCount).toBeGreaterThanOrEqual(2);
  expect(session).toMatchObject({ trackId: null, options: { trackLearned: true } });
  expect(session.track.lengthM).toBeCloseTo(drive.track.lengthM, -2);
});

test.each([
  [1000, drive.track.id],
  [4000, null],
])("a log at a %i m venue with no line joins it only if it fits", async (lengthM, trackId) => {
  await saveTrack(db, { ...drive.track, startLine: null, sectorLines: [], lengthM });
  const { id } = await importLog(db, csvOfDrive(drive));
  expect(await getSession(db, id)).toMatchObject({ trackId, lapCount: 3 });
});

test.each(["csv", "vbo"])("export as %s, then import, gives the same laps", async (format) => {
  const overMidnight = Date.UTC(2025, 11, 31, 23, 59, 0, 250);
  const track = { ...drive.track, name: '=1+1, "east"' };
  const first = await importLog(db, csvOfDrive({ ...drive, track }, overMidnight));
  const { content } = await exportLog(db, first.id, format);
  const second = await importLog(db, Buffer.from(content));

  const [before, after] = [await listLaps(db, first.id), await listLaps(db, second.id)];
  const nearly = (ms) => expect.closeTo(ms, -0.5);
  expect(before).toHaveLength(3);
  expect(after).toMatchObject(
    before.map(({ startMs, timeMs, sectorMs, valid }) => ({
      startMs: nearly(startMs),
      timeMs: nearly(timeMs),
      sectorMs: sectorMs.map(nearly),
      valid,
    })),
  );
  expect(await getSession(db, second.id)).toMatchObject({
    startedAt: overMidnight,
    track: { name: track.name },
  });
  const peakRpm = async ({ id }) => Math.max(...(await readChannels(db, id)).rpm.values);
  expect(await peakRpm(second)).toBe(await peakRpm(first));
  expect(content).not.toMatch(/(^|,)"?=/m);
});

test("a cut-off or reordered file leaves nothing", async () => {
  const [header, ...rows] = withoutLine.toString().trim().split("\r\n").slice(1);
  await expect(importLog(db, withoutLine.subarray(0, -8))).rejects.toThrow("cut off");
  const reversed = Buffer.from([header, ...rows.reverse()].join("\n"));
  await expect(importLog(db, reversed)).rejects.toThrow("run backwards");
  expect(await countRows()).toBe(0);
});

test("a write that fails part-way leaves nothing", async () => {
  await sql`create trigger full before insert on laps begin select raise(abort, 'disk full'); end`.execute(
    db,
  );
  await expect(importLog(db, csvOfDrive(drive))).rejects.toMatchObject({ message: "disk full" });
  expect(await countRows()).toBe(0);
});
