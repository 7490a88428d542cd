import { cornerLinesOf } from "../../../core/model/track.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { lineAcross, planeAround } from "../../../core/utils/geo.js";
import { findAllTimeBest } from "../../../src/services/logbook/laps.js";
import { getSession, updateSession } from "../../../src/services/logbook/sessions.js";
import {
  getTrack,
  listTracks,
  saveTrack,
  suggestTrack,
} from "../../../src/services/logbook/tracks.js";
import { findGuide } from "../../../src/services/tracks/editorGuide.js";
import { checkLayout } from "../../../src/services/tracks/layoutWatch.js";
import { missesPath, placeLine, START } from "../../../src/services/tracks/lineEditing.js";
import { listStaleSessions } from "../../../src/services/tracks/retimeSession.js";
import {
  fileSession,
  listUnfiledSessions,
  moveSession,
} from "../../../src/services/tracks/sessionTracks.js";
import { acceptTrackOffer, findTrackOffer } from "../../../src/services/tracks/trackOffers.js";
import { openTestLogbook } from "../../support/logbook.js";
import { recordingFixes } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";
import { publishTracks, storeDrive } from "../../support/trackSessions.js";

const { track, fixes } = generateDrive({ laps: 3, rateHz: 2, sectors: 3 });
const { startLine, sectorLines, location, lengthM, outline } = track;
const RING = { id: "ring", name: "Ring", startLine };
const FAR_AWAY = { lat: 38.16, lon: -122.45 };

/** Another layout through the same start line. */
const shorterFixes = fixes.map((fix) => {
  const plane = planeAround(location);
  const { x, y } = plane.toXY(fix.lat, fix.lon);
  return { ...fix, ...plane.toLatLon(0.7 * x, 0.7 * y), speedKph: 0.7 * fix.speedKph };
});

let db;
beforeEach(async () => (db = await openTestLogbook()));
afterEach(() => db.destroy());

const drive = async (chosenId, driven = fixes, kind) => {
  const { id } = await storeDrive(db, driven, chosenId && (await getTrack(db, chosenId)), kind);
  await fileSession(db, id);
  return getSession(db, id);
};
const accept = async (session, kind) => {
  const offer = await findTrackOffer(db, session);
  expect(offer.kind).toBe(kind);
  await acceptTrackOffer(db, session, offer);
  return getSession(db, session.id);
};

describe("what a session teaches", () => {
  test("a learned track is kept unasked, suggested next time, and joined by later drives", async () => {
    const { trackId, bestLapMs } = await drive(null);
    expect(await suggestTrack(db, fixes[0])).toMatchObject({ id: trackId, isLineLearned: true });
    expect((await findAllTimeBest(db, { trackId })).timeMs).toBe(bestLapMs);
    expect((await drive(null, fixes.slice(40))).trackId).toBe(trackId);
  });

  test("a catalogue track gains corner exits and an outline once, and still gets updates", async () => {
    await publishTracks(db, RING);
    const session = await drive("ring");
    const taught = await getTrack(db, "ring");
    expect(taught.sectorLines.length).toBeGreaterThan(2);
    expect(taught).toMatchObject({ isOwn: false, sectorLines: session.track.sectorLines });
    expect(taught.lengthM / lengthM).toBeCloseTo(1, 1);
    await drive("ring");
    expect(await getTrack(db, "ring")).toEqual(taught);
    expect(await listStaleSessions(db, taught)).toEqual([]);

    await publishTracks(db, { ...RING, name: "New ring", sectorLines });
    const updated = await getTrack(db, "ring");
    expect(updated).toMatchObject({ name: "New ring", sectorLines });
    expect(cornerLinesOf(updated)).toEqual(taught.sectorLines);
  });

  test("sector lines that were placed blind are put in driving order", async () => {
    await saveTrack(db, { ...RING, sectorLines: sectorLines.toReversed() });
    await drive("ring");
    expect((await getTrack(db, "ring")).sectorLines).toEqual(sectorLines);
  });

  test("a catalogue's wrong direction gives way to the first drive", async () => {
    const headingDeg = (track.headingDeg + 180) % 360;
    await publishTracks(db, {
      ...RING,
      startLine: { ...startLine, headingDeg },
      sectorLines: sectorLines.toReversed(),
    });
    const { bestLapMs } = await drive("ring");
    expect(await findAllTimeBest(db, { trackId: "ring" })).toMatchObject({
      timeMs: bestLapMs,
      reversed: false,
    });
    expect((await getTrack(db, "ring")).sectorLines).toEqual(sectorLines);
  });

  test("a demo teaches nothing", async () => {
    await drive(null, fixes, "demo");
    expect(await listTracks(db, { limit: 5 })).toEqual([]);
  });
});

describe("the layout is told from the driving", () => {
  test("by its length, whichever was chosen", async () => {
    await publishTracks(db, { ...RING, lengthM }, { ...RING, id: "club", lengthM: 0.7 * lengthM });
    expect((await drive("club")).trackId).toBe("ring");
    expect((await getTrack(db, "club")).sectorLines).toEqual([]);
    expect(await drive(null, shorterFixes)).toMatchObject({
      trackId: "club",
      track: { startLine },
    });
  });

  test("one that is not listed becomes a track of its own, on the venue's line", async () => {
    await publishTracks(db, { ...RING, outline, sectorLines });
    const { trackId, track: timed, lapCount } = await drive("ring", shorterFixes);
    expect(timed).toMatchObject({ name: expect.stringMatching(/^Ring \(\d\.\d km\)$/), startLine });
    expect(lapCount).toBe(3);
    expect((await drive(trackId)).trackId).toBe("ring");
    expect((await drive("ring", shorterFixes)).trackId).toBe(trackId);
  });

  sharedDataTest("a poor phone's scatter is not taken for another layout", async () => {
    const real = recordingFixes("eustache-car-phone");
    const { trackId } = await drive(null, real.slice(0, real.length / 2));
    expect((await drive(trackId, real.slice(real.length / 2))).trackId).toBe(trackId);
  });

  test("a venue with no line takes the learned one, if its length fits", async () => {
    await publishTracks(db, { id: "ring", name: "Ring", location, lengthM });
    expect((await drive("ring", shorterFixes)).trackId).not.toBe("ring");
    const session = await drive(null);
    expect(await getTrack(db, "ring")).toMatchObject({
      startLine: session.track.startLine,
      isOwn: false,
    });
  });

  test("a drive is never filed under a track on another continent", async () => {
    await publishTracks(db, { id: "far", name: "Far", location: FAR_AWAY });
    const session = await drive("far");
    expect(session.track.name).toBe("New track");
    const far = await getTrack(db, "far");
    expect(far.startLine).toBeNull();
    await expect(moveSession(db, session.id, far)).rejects.toThrow("not driven at Far");
  });
});

test("a running session is told of another layout after two laps, and not before", async () => {
  const beside = { ...RING, id: "kart", startLine: lineAcross({ lat: 47.21, lon: 14.76 }, 0) };
  const check = async (id, driven) =>
    checkLayout(db, (await storeDrive(db, driven, await getTrack(db, id))).id);
  await publishTracks(db, beside);
  expect(await check("kart", fixes)).toEqual({ isChanged: true, track: null });
  await publishTracks(db, { ...RING, lengthM });
  expect(await check("kart", fixes.slice(0, fixes.length / 2))).toBeNull();
  expect(await check("kart", fixes)).toMatchObject({ isChanged: true, track: { id: "ring" } });
  expect(await check("ring", fixes)).toMatchObject({ isChanged: false });
  await db.deleteFrom("tracks").execute();
  for (const isLineLearned of [false, true]) {
    const unsaved = await storeDrive(db, fixes, { ...track, id: "unsaved", isLineLearned });
    expect(await checkLayout(db, unsaved.id)).toMatchObject({ isChanged: false });
  }
});

test("a session waits to be filed from the moment that its stop is saved", async () => {
  const { id } = await storeDrive(db, fixes.slice(0, 50), null);
  await updateSession(db, id, { state: "running" });
  expect(await listUnfiledSessions(db)).toEqual([]);
  await updateSession(db, id, { state: "saved" });
  expect(await listUnfiledSessions(db)).toEqual([{ sessionId: id }]);
  await fileSession(db, id);
  expect(await listUnfiledSessions(db)).toEqual([]);
});

test("a new track's lines are placed on a drive that was made there", async () => {
  const blank = { id: "blank", location, sectorLines: [] };
  expect(await findGuide(db, blank)).toBeNull();
  await storeDrive(db, fixes, track);
  const guide = await findGuide(db, blank);
  const placed = placeLine({ ...blank, guide }, START, { ...location, lat: location.lat + 3e-4 });
  expect(missesPath(track, placed.track.startLine)).toBe(false);
});

describe("moving a session", () => {
  test("one with no laps is timed on the track that it is moved to", async () => {
    const { id, lapCount } = await storeDrive(db, fixes, {
      name: "Far",
      startLine: lineAcross(FAR_AWAY, 0),
    });
    expect(lapCount).toBe(0);
    expect(await moveSession(db, id, await saveTrack(db, RING))).toMatchObject({
      trackId: "ring",
      lapCount: 3,
    });
  });

  test("the layout that it leaves forgets what it alone taught", async () => {
    await publishTracks(db, RING);
    const moved = await moveSession(db, (await drive("ring")).id, null);
    expect((await getTrack(db, moved.trackId)).isOwn).toBe(true);
    expect((await getTrack(db, "ring")).outline).toBeUndefined();
  });
});

describe("the summary's offers", () => {
  test("the driver's line gives way to the catalogue's only on a yes, and corners stay", async () => {
    const own = placeLine({ ...track, id: "mine" }, START, outline[10]).track;
    await saveTrack(db, { ...own, isLineLearned: true });
    await publishTracks(db, { ...RING, outline });
    const session = await drive("mine");
    expect(session).toMatchObject({ trackId: "mine", track: { startLine: own.startLine } });

    expect(await accept(session, "listed")).toMatchObject({
      trackId: "ring",
      lapCount: 3,
      track: { startLine, sectorLines },
    });
    expect(await getTrack(db, "mine")).toBeNull();
  });

  sharedDataTest("a hill climb becomes a course, which the next drive is timed on", async () => {
    const climb = recordingFixes("shelsley-hillclimb");
    const { trackId, lapCount, track: course } = await accept(await drive(null, climb), "course");
    expect(course.finishLine).toBeTruthy();
    expect(lapCount).toBeGreaterThan(0);
    expect(await drive(null, climb)).toMatchObject({ trackId, lapCount });
  });

  test("laps that missed a misplaced start line are timed on a learned one", async () => {
    await saveTrack(db, { ...RING, startLine: lineAcross({ lat: 47.21, lon: 14.76 }, 0) });
    const session = await drive("ring");
    expect(session.lapCount).toBe(0);
    const { trackId, lapCount } = await accept(session, "misplaced");
    expect(trackId).toBe("ring");
    expect(lapCount).toBeGreaterThanOrEqual(2);
  });
});
