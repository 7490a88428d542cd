import { SAME_VENUE_M } from "../../../core/model/track.js";
import { bundledTracks } from "../../../core/tracks/bundledTracks.js";
import circuits from "../../../core/tracks/catalogue/circuits.json" with { type: "json" };
import { distanceM, lineAcross, lineCentre } from "../../../core/utils/geo.js";
import { knownVenueTracks } from "../../../scripts/catalogue/buildTracks.js";
import { pickLayout } from "../../../src/services/logbook/layouts.js";
import { createSession, getSession } from "../../../src/services/logbook/sessions.js";
import {
  getTrack,
  listTracks,
  saveTrack,
  suggestTrack,
} from "../../../src/services/logbook/tracks.js";
import { installBundledTracks } from "../../../src/services/tracks/catalogueCache.js";
import { openTestLogbook } from "../../support/logbook.js";
import { recordingFixes, recordingJson } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";
import { publishTracks } from "../../support/trackSessions.js";

const tracks = bundledTracks();

test("every id of the first release is still listed, at its own venue", () => {
  const byId = new Map(tracks.map((track) => [track.id, track]));
  const awayM = knownVenueTracks().map(({ id, location }) =>
    distanceM(location, byId.get(id).location),
  );
  expect(awayM).toHaveLength(198);
  expect(Math.max(...awayM)).toBeLessThan(2000);
});

test("no two layouts of a venue have one name", () => {
  const isTwin = (a, b) =>
    a !== b && a.name === b.name && distanceM(a.location, b.location) < SAME_VENUE_M;
  expect(tracks.filter((track) => tracks.some((other) => isTwin(track, other)))).toEqual([]);
});

test("OpenStreetMap's outlines are kept out of the circuits' file", () => {
  const apart = circuits.tracks.filter(({ credits }) => credits?.outline === "openStreetMap");
  expect(apart.length).toBeGreaterThan(150);
  expect(apart.filter(({ outlineSteps }) => outlineSteps)).toEqual([]);
});

describe("a phone that has never had a signal", () => {
  let db;
  beforeAll(async () => {
    db = await openTestLogbook();
    await installBundledTracks(db, bundledTracks);
  });
  afterAll(() => db.destroy());

  test("does not load the catalogue at a later start", async () => {
    const load = jest.fn();
    await installBundledTracks(db, load);
    expect(load).not.toHaveBeenCalled();
  });

  test.each([
    ["COTA", "Circuit of the Americas"],
    ["Austin", "Circuit of the Americas"],
    ["Sears Point", "Sonoma Raceway"],
    ["The Glen", "Watkins Glen"],
    ["Silverstone GP", "Silverstone (Grand Prix)"],
    ["Nuerburgring", "Nürburgring"],
    ["lemans", "Le Mans"],
    ["midohio", "Mid-Ohio"],
    ["redbullring", "Red Bull Ring"],
    ["vir", "Virginia"],
    ["spa", "Circuit de Spa-Francorchamps"],
  ])("finds %s first", async (query, name) => {
    expect((await listTracks(db, { query, limit: 1 }))[0].name).toContain(name);
  });

  test.each([
    ["UK", "GB"],
    ["USA", "US"],
  ])("finds the tracks of the %s, and no others", async (query, code) => {
    const found = await listTracks(db, { query, limit: 1000 });
    const countries = tracks.map(({ country }) => country).filter((country) => country === code);
    expect(found.map(({ country }) => country)).toEqual(countries);
  });

  test("suggests a venue's main layout", async () => {
    expect((await suggestTrack(db, { lat: 38.1612, lon: -122.4546 })).name).toBe("Sonoma Raceway");
  });

  sharedDataTest("times real drives on their layout's real line", async () => {
    for (const [recording, name] of [
      ["sonoma-car-racecapture", "Sonoma Raceway"],
      ["lignano-kart-racebox", "Lignano Circuit"],
    ]) {
      const picked = await pickLayout(db, recordingFixes(recording));
      const lines = [picked.startLine, recordingJson(recording, "track.json").startLine];
      expect(picked.name).toBe(name);
      expect(distanceM(...lines.map(lineCentre))).toBeLessThan(30);
    }
  });

  sharedDataTest("takes no crossing that a poor phone missed for a longer layout", async () => {
    const picked = await pickLayout(db, recordingFixes("spreewaldring-car-trackaddict"));
    expect(picked.name).toBe("Spreewaldring");
  });
});

test("an upgrade keeps the driver's lines, and the sessions of a twin follow it", async () => {
  const db = await openTestLogbook();
  const [silverstone, brandsHatch] = knownVenueTracks();
  const twin = { ...silverstone, id: tracks.find(({ id }) => id === silverstone.id).mergedIds[0] };
  const startLine = lineAcross(brandsHatch.location, 0);
  await publishTracks(db, silverstone, brandsHatch, twin);
  await saveTrack(db, { ...brandsHatch, startLine });
  const session = await createSession(db, { track: twin, startedAt: 0 });

  await installBundledTracks(db, bundledTracks);
  await publishTracks(db, silverstone); // As a server that is not upgraded yet does.
  expect((await getTrack(db, brandsHatch.id)).startLine).toEqual(startLine);
  expect(await getTrack(db, twin.id)).toMatchObject({
    id: silverstone.id,
    credits: { lines: "lapViz" },
  });
  expect((await getSession(db, session.id)).trackId).toBe(silverstone.id);
  expect(await listTracks(db, { limit: 1000 })).toHaveLength(tracks.length);
  await db.destroy();
});
