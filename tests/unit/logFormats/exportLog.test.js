import Papa from "papaparse";
import { CHANNEL_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { readLog } from "../../../core/logFormats/readLog.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { exportLog } from "../../../src/services/logbook/exportLog.js";
import { importLog } from "../../../src/services/logbook/importLog.js";
import { listLaps, overruleLap } from "../../../src/services/logbook/laps.js";
import { insertBlocks, readChannels, readFixes } from "../../../src/services/logbook/samples.js";
import { getSession, updateSession } from "../../../src/services/logbook/sessions.js";
import { saveTrack } from "../../../src/services/logbook/tracks.js";
import { csvOfDrive } from "../../support/driveLog.js";
import { openTestLogbook } from "../../support/logbook.js";

const OVER_MIDNIGHT = Date.UTC(2025, 11, 31, 23, 59, 0, 250);
const drive = generateDrive({
  laps: 3,
  lengthM: 1000,
  sectors: 3,
  rateHz: 5,
  place: { lat: -33, lon: -70 },
});

let db, id;
beforeEach(async () => {
  db = await openTestLogbook();
  ({ id } = await importLog(db, csvOfDrive(drive, OVER_MIDNIGHT)));
});
afterEach(() => db.destroy());

const exported = async (format) => {
  const parts = [];
  await exportLog(db, id, format, { append: (bytes) => parts.push(bytes) });
  return Buffer.concat(parts);
};

describe.each(["csv", "vbo"])("an export as %s", (format) => {
  test("imports on another phone with the same fixes, date, laps and rulings", async () => {
    await overruleLap(db, (await listLaps(db, id))[1].id, false);
    const other = await openTestLogbook();
    const copy = await importLog(other, await exported(format));

    const lapsIn = async (...session) =>
      (await listLaps(...session)).map(({ id, sessionId, ...lap }) => lap);
    expect(await lapsIn(other, copy.id)).toEqual(await lapsIn(db, id));
    expect((await lapsIn(other, copy.id)).map(({ overruled }) => overruled)).toEqual([
      false,
      true,
      false,
    ]);
    expect(await readFixes(other, copy.id)).toEqual(await readFixes(db, id));
    expect(await getSession(other, copy.id)).toMatchObject({
      startedAt: OVER_MIDNIGHT,
      track: { name: drive.track.name },
    });
    expect(copy.notes).toEqual([]);
    await other.destroy();
  });

  test("keeps a finish line and corner names, and no name becomes a formula", async () => {
    const [first, second] = drive.track.sectorLines;
    const lines = {
      finishLine: second,
      sectorLines: [{ ...first, name: '@Esses, "fast"' }],
      cornerLines: [{ ...first, name: "'=Kurve ü" }],
      isLineLearned: true,
    };
    await updateSession(db, id, {
      track: { ...drive.track, ...lines, lengthM: null, name: "=1+1\n[data]" },
    });
    const bytes = await exported(format);
    expect(readLog(bytes).track).toMatchObject({ ...lines, name: "=1+1 [data]" });
    expect(bytes.toString()).not.toMatch(/(^|,)"?[=@]/m);

    // The other phone has nothing at this place, or knows only the start and the finish.
    for (const known of [
      null,
      { ...drive.track, finishLine: second, sectorLines: [], lengthM: null, outline: null },
    ]) {
      const other = await openTestLogbook();
      if (known) await saveTrack(other, known);
      const copy = await importLog(other, bytes);
      const { isLineLearned, ...kept } = lines;
      expect(await getSession(other, copy.id)).toMatchObject({ lapCount: 3, track: kept });
      await other.destroy();
    }
  });

  test("leaves a sensor's dropout empty, under a name with a space", async () => {
    const rows = drive.fixes
      .filter(({ tMs }) => tMs > 5000 && (tMs < 20_000 || tMs > 50_000))
      .map(({ tMs }) => ({ tMs: tMs + 3, channels: { "Tyre left": 80 } }));
    await insertBlocks(db, id, toBlocks(CHANNEL_STREAM, rows));
    const { channelRows, notes } = readLog(await exported(format));
    const readingAt = (ms) => channelRows.find(({ tMs }) => tMs >= ms).channels.Tyre_left;
    expect([2000, 10_000, 21_000, 49_000, 60_000].map(readingAt)).toEqual([
      undefined,
      80,
      undefined,
      undefined,
      80,
    ]);
    expect(notes).toEqual([]);
  });
});

test("a CSV holds every reading at its own time", async () => {
  const { channelRows } = readLog(await exported("csv"));
  expect((await readChannels(db, id)).rpm).toEqual({
    tMs: channelRows.map(({ tMs }) => tMs),
    values: channelRows.map(({ channels }) => channels.rpm),
  });
});

test.each([
  ["every row", () => true],
  ["its table alone", ([first]) => !first.startsWith("#")],
])("a CSV reads the same once a spreadsheet has given %s semicolons", async (_name, isChanged) => {
  const bytes = await exported("csv");
  const lines = Papa.parse(bytes.toString().trim()).data.map((cells) => {
    if (!isChanged(cells)) return `${cells.join(",")};;;;;;`;
    const padded = [...cells, ...Array(7 - cells.length).fill("")];
    return padded.map((cell) => (Number(cell) ? cell.replace(".", ",") : cell)).join(";");
  });
  expect(readLog(Buffer.from(lines.join("\r\n")))).toEqual(readLog(bytes));
});
