import { FIX_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { listLaps, overruleLap, replaceLaps } from "../../../src/services/logbook/laps.js";
import { insertBlocks } from "../../../src/services/logbook/samples.js";
import { createSession, getSession } from "../../../src/services/logbook/sessions.js";
import { getTrack, saveTrack } from "../../../src/services/logbook/tracks.js";
import { refreshCatalogue } from "../../../src/services/tracks/catalogueCache.js";
import { placeLine } from "../../../src/services/tracks/lineEditing.js";
import {
  listStaleSessions,
  retimeStaleSessions,
} from "../../../src/services/tracks/retimeSession.js";
import {
  acceptTrackOffer,
  findTrackOffer,
  keepSessionFindings,
  saveAndRename,
} from "../../../src/services/tracks/sessionTracks.js";
import { openTestLogbook } from "../../support/logbook.js";

const { track, fixes, truth } = generateDrive({ laps: 4, rateHz: 5 });

let db;
beforeEach(async () => (db = await openTestLogbook()));
afterEach(() => db.destroy());

const drive = async (chosen, kind = "live") => {
  const timed = timeLaps(fixes, chosen);
  const { id } = await createSession(db, {
    track: timed.track,
    kind,
    startedAt: 0,
    state: "saved",
  });
  await insertBlocks(db, id, toBlocks(FIX_STREAM, fixes));
  await replaceLaps(db, id, timed.laps);
  return getSession(db, id);
};

describe("re-timing", () => {
  test("a moved line gives new times, and laps keep their ids and the driver's ruling", async () => {
    const { id } = await drive(track);
    const before = await listLaps(db, id);
    await overruleLap(db, before[1].id, false);

    const point = Math.round(0.3 * track.outline.length);
    const moved = await saveTrack(db, placeLine(track, 0, track.outline[point]).track);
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
    const astray = placeLine(track, 0, { lat: 47.3, lon: 14.75 }).track;
    expect(await retimeStaleSessions(db, astray)).toEqual({ retimed: 0, missed: 1 });
    expect(await listLaps(db, id)).toEqual(before);
  });

  test("a new name reaches old sessions, and re-times none", async () => {
    const { id } = await drive(track);
    const renamed = await saveAndRename(db, { ...track, name: "Airfield" });
    expect((await getSession(db, id)).track.name).toBe("Airfield");
    expect(await listStaleSessions(db, renamed)).toEqual([]);
  });
});

describe("what a session teaches", () => {
  test("a lone start line gains corner exits, an outline and a length, once", async () => {
    const bare = await saveTrack(db, { id: "bare", name: "Bare", startLine: track.startLine });
    const session = await drive(bare);
    await keepSessionFindings(db, session.id);
    const taught = await getTrack(db, "bare");
    expect(taught.sectorLines.length).toBeGreaterThan(2);
    expect(taught.sectorLines).toEqual(session.track.sectorLines);
    expect(taught.lengthM / track.lengthM).toBeCloseTo(1, 1);
    expect(await findTrackOffer(db, session)).toBeNull();

    await keepSessionFindings(db, (await drive(taught)).id);
    expect(await getTrack(db, "bare")).toEqual(taught);
  });

  test("a learned track is saved on request, and the next unplanned drive can join it", async () => {
    const first = await drive(null);
    const offer = await findTrackOffer(db, first);
    expect(offer.known).toBeNull();
    const saved = await acceptTrackOffer(db, first.id, { ...offer, name: "Airfield" });
    expect(await findTrackOffer(db, await getSession(db, first.id))).toBeNull();

    const second = await drive(null);
    await acceptTrackOffer(db, second.id, await findTrackOffer(db, second));
    expect(await getSession(db, second.id)).toMatchObject({
      trackId: saved.id,
      track: { name: "Airfield" },
    });
  });

  test("a venue with no line is offered the learned one, unless its length is another", async () => {
    const serve = (lengthM, updatedAt) =>
      refreshCatalogue(db, {
        serverUrl: "server",
        fetchTracks: async () => [
          { id: "ring", name: "Ring", location: track.location, lengthM, updatedAt },
        ],
      });
    const session = await drive(null);
    await serve(2 * track.lengthM, "2025");
    expect((await findTrackOffer(db, session)).known).toBeNull();

    await serve(track.lengthM, "2026");
    await acceptTrackOffer(db, session.id, await findTrackOffer(db, session));
    await serve(track.lengthM, "2027");
    expect(await getTrack(db, "ring")).toMatchObject({
      name: "Ring",
      startLine: session.track.startLine,
    });
  });

  test("laps that missed a misplaced start line are timed on a learned one", async () => {
    const astray = placeLine({ ...track, outline: null }, 0, { lat: 47.21, lon: 14.76 }).track;
    const session = await drive(await saveTrack(db, astray));
    expect(session.lapCount).toBe(0);
    await acceptTrackOffer(db, session.id, await findTrackOffer(db, session));
    const { trackId, lapCount } = await getSession(db, session.id);
    expect(trackId).toBe(track.id);
    expect(lapCount).toBeGreaterThanOrEqual(3);
  });

  test("a demo offers nothing", async () => {
    expect(await findTrackOffer(db, await drive(track, "demo"))).toBeNull();
  });
});
