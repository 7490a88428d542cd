import { sql } from "kysely";
import { readLog } from "../../../core/logFormats/readLog.js";
import { fileOfBytes } from "../../../core/logFormats/source.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { createImportBatch } from "../../../src/services/logbook/importBatch.js";
import { deleteUnfinishedImports, importLog } from "../../../src/services/logbook/importLog.js";
import { findAllTimeBest, listLaps } from "../../../src/services/logbook/laps.js";
import {
  findUnfinishedSession,
  getSession,
  listSessions,
} from "../../../src/services/logbook/sessions.js";
import { getTrack, saveTrack } from "../../../src/services/logbook/tracks.js";
import { csvOfDrive } from "../../support/driveLog.js";
import { openTestLogbook } from "../../support/logbook.js";

const SHAPE = { laps: 3, lengthM: 1000, sectors: 3, rateHz: 5, place: { lat: -33, lon: -70 } };
const drive = generateDrive(SHAPE);
const withoutLine = csvOfDrive({ ...drive, track: null });
const anotherDrive = csvOfDrive(generateDrive({ ...SHAPE, lapTimesMs: [50_000, 51_000, 52_000] }));

let db;
beforeEach(async () => {
  db = await openTestLogbook();
});
afterEach(() => db.destroy());

const countRows = async () => {
  const tables = ["sessions", "laps", "sampleBlocks", "vehicles", "tracks"];
  const rows = await Promise.all(tables.map((name) => db.selectFrom(name).select("id").execute()));
  return rows.flat().length;
};

test("a log at a known track is timed there, and can hold its vehicle's all-time best", async () => {
  const track = await saveTrack(db, drive.track);
  const { id, notes } = await importLog(db, withoutLine, { vehicleName: "Miata" });
  expect((await listLaps(db, id)).map(({ timeMs }) => timeMs)).toEqual(
    drive.truth.laps.map(({ timeMs }) => expect.closeTo(timeMs, -1.5)),
  );
  const session = await getSession(db, id);
  expect(session).toMatchObject({ kind: "imported", trackId: track.id, vehicleName: "Miata" });
  expect((await findAllTimeBest(db, session)).sessionId).toBe(id);
  expect(notes).toEqual([]);
});

test("someone else's log is listed, but holds no record", async () => {
  const { id } = await importLog(db, withoutLine, {
    isGuest: true,
    driverName: "Sam ",
    vehicleName: "GT3",
  });
  const [session] = await listSessions(db);
  expect(session).toMatchObject({
    id,
    kind: "guest",
    vehicleName: "GT3",
    options: { ownerHandle: "Sam" },
  });
  expect(await findAllTimeBest(db, session)).toBeNull();
});

test("laps timed on a saved track's line, and not on the file's, say so", async () => {
  const [startLine] = drive.track.sectorLines;
  await saveTrack(db, {
    ...drive.track,
    name: "Club",
    startLine,
    sectorLines: [],
    headingDeg: null,
  });
  const { notes } = await importLog(db, csvOfDrive(drive));
  expect(notes).toEqual([expect.stringContaining("start line of Club, not on the file's own")]);
});

test("a log at a new place learns its track, which is kept", async () => {
  const { id, lapCount } = await importLog(db, withoutLine);
  expect(lapCount).toBeGreaterThanOrEqual(2);
  const track = await getTrack(db, (await getSession(db, id)).trackId);
  expect(track.lengthM).toBeCloseTo(drive.track.lengthM, -2);
});

test("a drive is known again in another format, undated, or cut to a lap; another is not", async () => {
  const { id } = await importLog(db, withoutLine);
  const rowCount = await countRows();
  const rows = readLog(withoutLine).fixes.map(({ tMs, lat, lon }) => [
    tMs / 1000,
    lat.toFixed(6),
    lon.toFixed(6),
  ]);
  const undated = Buffer.from(["Time,Latitude,Longitude", ...rows].join("\n"));
  const oneLap = csvOfDrive({ ...drive, fixes: drive.fixes.slice(200, 450) });
  for (const bytes of [withoutLine, undated, oneLap]) {
    expect(await importLog(db, bytes)).toEqual({ id, isDuplicate: true });
  }
  expect(await countRows()).toBe(rowCount);
  expect((await importLog(db, anotherDrive)).id).not.toBe(id);
});

test.each([0.3, 0.9])("an import that is cancelled at %d leaves nothing", async (share) => {
  const controller = new AbortController();
  const onProgress = (done) => done >= share && controller.abort();
  const choices = { vehicleName: "Miata", signal: controller.signal, onProgress };
  await expect(importLog(db, withoutLine, choices)).rejects.toMatchObject({ code: "cancelled" });
  expect(await countRows()).toBe(0);
});

test("an import that is killed is never shown, and goes at the next start", async () => {
  const file = fileOfBytes(withoutLine);
  await new Promise((onKilled) => {
    let isStoring = false;
    const readRange = (...range) =>
      isStoring ? new Promise(() => onKilled()) : file.readRange(...range);
    importLog(db, { ...file, readRange }, { onProgress: () => (isStoring = true) });
  });
  expect([await countRows(), await listSessions(db), await findUnfinishedSession(db)]).toEqual([
    1,
    [],
    null,
  ]);
  await deleteUnfinishedImports(db);
  expect(await countRows()).toBe(0);
});

test("a write that fails part-way leaves nothing", async () => {
  await sql`create trigger full before insert on laps begin select raise(abort, 'disk full'); end`.execute(
    db,
  );
  await expect(importLog(db, csvOfDrive(drive))).rejects.toMatchObject({ message: "disk full" });
  expect(await countRows()).toBe(0);
});

describe("a batch", () => {
  const open = () => {
    const releaseFile = jest.fn(async () => {});
    const batch = createImportBatch({
      importFile: (file, choices) => importLog(db, file, choices),
      releaseFile,
    });
    batch.pick(
      [withoutLine, Buffer.from("Dear diary"), withoutLine, anotherDrive].map((bytes) =>
        fileOfBytes(bytes),
      ),
    );
    return { ...batch, releaseFile };
  };

  test("goes on past a file that fails, and starts only once", async () => {
    const { start, state } = open();
    const progress = [];
    state.subscribe((now) => progress.push(now.progress));
    const [items] = await Promise.all([start({}), start({})]);
    expect(items.map(({ status }) => status)).toEqual([
      "imported",
      "failed",
      "duplicate",
      "imported",
    ]);
    expect(items[1].error.message).toMatch("format is unknown");
    expect([progress, progress.at(-1)]).toEqual([progress.toSorted((a, b) => a - b), 1]);
  });

  test("keeps what was done when it is cancelled, and lets go of every file", async () => {
    const { start, state, cancel, releaseFile } = open();
    state.subscribe(({ items }) => items[2].status === "reading" && cancel());
    expect((await start({})).map(({ status }) => status)).toEqual([
      "imported",
      "failed",
      "cancelled",
      "cancelled",
    ]);
    expect(releaseFile).toHaveBeenCalledTimes(4);
  });
});
