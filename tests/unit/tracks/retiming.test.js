import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { listLaps, overruleLap } from "../../../src/services/logbook/laps.js";
import { getSession } from "../../../src/services/logbook/sessions.js";
import { saveTrack } from "../../../src/services/logbook/tracks.js";
import { nameLine, placeLine, START } from "../../../src/services/tracks/lineEditing.js";
import {
  listStaleSessions,
  retimeStaleSessions,
} from "../../../src/services/tracks/retimeSession.js";
import { saveAndRename } from "../../../src/services/tracks/sessionTracks.js";
import { openTestLogbook } from "../../support/logbook.js";
import { storeDrive } from "../../support/trackSessions.js";

const { track, fixes, truth } = generateDrive({ laps: 4, rateHz: 5 });

let db;
beforeEach(async () => (db = await openTestLogbook()));
afterEach(() => db.destroy());

const drive = (chosen) => storeDrive(db, fixes, chosen);

describe("re-timing", () => {
  test("a moved line gives new times, and laps keep their ids and the driver's ruling", async () => {
    const { id } = await drive(track);
    const before = await listLaps(db, id);
    await overruleLap(db, before[1].id, false);

    const point = Math.round(0.3 * track.outline.length);
    const moved = await saveTrack(db, placeLine(track, START, track.outline[point]).track);
    expect(await retimeStaleSessions(db, moved)).toEqual({ retimed: 1, missed: 0 });

    const after = await listLaps(db, id);
    const share = point / track.outline.length;
    expect(after.map((lap) => lap.id)).toEqual(before.slice(0, 3).map((lap) => lap.id));
    expect(after.map(({ valid, overruled }) => [valid, overruled])).toEqual([
      [true, false],
      [false, true],
      [true, false],
    ]);
    for (const { number, timeMs } of after) {
      const trueMs = truth.timeAt(number + 1, share) - truth.timeAt(number, share);
      expect(Math.abs(timeMs - trueMs)).toBeLessThan(50);
    }
    expect((await getSession(db, id)).track.startLine).toEqual(moved.startLine);
    expect(await listStaleSessions(db, moved)).toEqual([]);
  });

  test("a line that the car never crossed costs no laps", async () => {
    const { id } = await drive(track);
    const before = await listLaps(db, id);
    const astray = placeLine(track, START, { lat: 47.3, lon: 14.75 }).track;
    expect(await retimeStaleSessions(db, astray)).toEqual({ retimed: 0, missed: 1 });
    expect(await listLaps(db, id)).toEqual(before);
  });

  test("new names of a track and its corners reach old sessions, and re-time none", async () => {
    const { id, track: timed } = await drive(track);
    const named = nameLine(timed, { field: "sectorLines", index: 1 }, "Carousel");
    const renamed = await saveAndRename(db, { ...named, name: "Airfield" });
    const { name, sectorLines } = (await getSession(db, id)).track;
    expect([name, sectorLines[1].name]).toEqual(["Airfield", "Carousel"]);
    expect(await listStaleSessions(db, renamed)).toEqual([]);
  });

  test.each([track.lengthM, null])(
    "a wrong length, corrected to %s, gives laps back",
    async (lengthM) => {
      const { id } = await drive({ ...track, lengthM: 10 * track.lengthM });
      await db.updateTable("laps").set({ timedValid: 0, invalidReason: "short" }).execute();
      await retimeStaleSessions(db, await saveAndRename(db, { ...track, lengthM }));
      expect((await listLaps(db, id)).filter(({ valid }) => valid)).toHaveLength(4);
    },
  );
});
