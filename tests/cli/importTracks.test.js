import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundledTracks } from "../../core/tracks/bundledTracks.js";
import { distanceM, lineCentre } from "../../core/utils/geo.js";
import { DATA_FILES, knownVenueTracks } from "../../scripts/catalogue/buildTracks.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { importVenues } from "../../server/tracks/import/importVenues.js";
import { fetchPlatformVenues } from "../../server/tracks/import/platformVenues.js";
import { readVenueFile } from "../../server/tracks/import/venueFile.js";
import { platformVenue } from "../../server/tracks/import/venueFormats.js";
import { trackFromVenue } from "../../server/tracks/import/venueTrack.js";
import { installCatalogue } from "../../server/tracks/installCatalogue.js";
import { findTracks, writeTracks } from "../../server/tracks/queries.js";
import { sharedPath } from "../support/recordings.js";
import { sharedDataTest } from "../support/sharedDataTest.js";
import { platformEntry, runImport } from "../support/venues.js";

let dataDir, db;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), "laptimer-"));
  db = await openDatabase({ dataDir });
});
afterEach(async () => {
  await db.destroy();
  rmSync(dataDir, { recursive: true });
});

const fileOf = (content) => {
  writeFileSync(join(dataDir, "venues.json"), content);
  return join(dataDir, "venues.json");
};
const importEntries = (...entries) => importVenues(db, { entries, toVenue: platformVenue });

test("with no file and no platform, the command says what to do", async () => {
  expect(await runImport({ DATA_DIR: dataDir })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^laptimer: Name a file.*PLATFORM_API_URL.*\n$/),
  });
});

test.each([
  ["", "it is empty"],
  ['{"venues": [', "JSON"],
  ['{"laps": []}', "it is not GeoJSON"],
  [Buffer.from('{"name": "Cañón"}', "latin1"), "not valid for encoding utf-8"],
])("names what is wrong with a file (%#)", async (content, cause) => {
  await expect(readVenueFile(fileOf(content))).rejects.toThrow(cause);
});

test("a file with a byte-order mark reads the same", async () => {
  const text = JSON.stringify({ venues: [platformEntry(1, { name: "Cañón" })] });
  const { entries } = await readVenueFile(fileOf(`\ufeff${text}`));
  expect(entries[0].name).toBe("Cañón");
});

test("bad entries are skipped with a reason, and the rest are kept", async () => {
  const { added, skipped } = await importEntries(
    null,
    platformEntry(1, { name: undefined }),
    platformEntry(2, { start_finish: [0, 0], track_map_array: [] }),
    platformEntry(3, { start_finish: [95, 0] }),
    platformEntry(4, { track_map_array: null, length: 0, configuration: null }),
  );
  expect(skipped.map(({ reason }) => reason)).toEqual([
    "It is not an object",
    "The track's name must be text",
    "It has no position",
    "Its start has a point that is no latitude and longitude",
  ]);
  expect(added).toBe(1);
  // A point alone does not say which way a gate would lie.
  expect(await findTracks(db, { q: "venue 4" })).toMatchObject([
    { startLine: null, lengthM: null },
  ]);
});

test("sector lines stay in driving order when the outline runs backwards", () => {
  const forwards = platformEntry(1);
  const backwards = { ...forwards, track_map_array: forwards.track_map_array.toReversed() };
  const [first, second] = trackFromVenue(platformVenue(backwards)).sectorLines;
  expect(first.aLat).toBeCloseTo(55.002, 4);
  expect(second.aLon).toBeCloseTo(-3.995, 4);
});

test("a built-in circuit is improved in place, and its kart track is a track of its own", async () => {
  const at = { start_finish: [39.4861, -0.6301], track_map_array: [], configuration: "" };
  const { id } = knownVenueTracks().find(({ name }) => name.includes("Tormo"));
  await importEntries(
    platformEntry(1, { ...at, name: "Tormo Karting", length: 0.6 }),
    platformEntry(2, { ...at, name: "Comunitat Tormo", length: 2.49 }),
  );
  expect(await findTracks(db, { q: "tormo" })).toHaveLength(2);
  expect(await findTracks(db, { q: "comunitat" })).toMatchObject([
    { id, location: { lon: -0.6301 } },
  ]);
});

test.each([
  [200, { venues: [], nextURI: "http://127.0.0.1:1/venues" }, "on another host"],
  [200, { venues: [], nextURI: "/venues" }, "does not end"],
  [200, { detail: "Moved" }, "not a venue list"],
  [401, {}, "answered 401"],
])("a platform that misbehaves is named (%#)", async (status, body, cause) => {
  const platform = createServer((_, reply) => reply.writeHead(status).end(JSON.stringify(body)));
  await once(platform.listen(0, "127.0.0.1"), "listening");
  const venues = fetchPlatformVenues(`http://127.0.0.1:${platform.address().port}`);
  await expect(venues.finally(() => platform.close())).rejects.toThrow(cause);
});

test("a platform venue with a finish of its own is a point-to-point course", () => {
  const { finishLine, sectorLines } = trackFromVenue(
    platformVenue(platformEntry(1, { finish: [55.002, -4] })),
  );
  expect(distanceM(lineCentre(finishLine), { lat: 55.002, lon: -4 })).toBeLessThan(0.1);
  expect(sectorLines).toHaveLength(2);
});

test("a GeoJSON circuit that is imported again under another spelling gets no twin", async () => {
  const coordinates = platformEntry(1).track_map_array.map((point) => point.toReversed());
  for (const name of ["Moor Ring", "Moor\u00a0Ring\n"]) {
    const feature = {
      type: "Feature",
      properties: { name },
      geometry: { type: "LineString", coordinates },
    };
    await importVenues(db, await readVenueFile(fileOf(JSON.stringify(feature))));
  }
  expect(await findTracks(db, { q: "moor ring" })).toMatchObject([
    { name: "Moor Ring", country: "GB", isLineLearned: true },
  ]);
});

describe("LapViz's format", () => {
  const segment = (number, lat) => [number, [lat, -4.0002], [lat, -3.9998]];
  const circuit = (code, fields) => ({
    code,
    name: code,
    country: "uk",
    segments: [segment(1, 55.001)],
    ...fields,
  });
  const importJson = async (json) =>
    importVenues(db, await readVenueFile(fileOf(JSON.stringify(json))));

  test("gives lines with their direction, and names what it skips", async () => {
    const { skipped } = await importJson([
      circuit("Moorside", { location: "Moor" }),
      circuit("Brae", {
        type: "Open",
        segments: [segment(3, 55.53), segment(1, 55.51), segment(2, 55.52)],
      }),
      circuit("Trial", { test: true }),
      circuit("Copy", { location: "Elsewhere" }),
      circuit("Torn", { segments: [[1, [55.7, -4]]] }),
    ]);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      "It is a test layout",
      "It has the start line of Moorside, which is in another town",
      "The track's startLine.bLat must be a number from -90 to 90",
    ]);
    expect(await findTracks(db, { q: "brae" })).toMatchObject([
      {
        country: "GB",
        startLine: { aLat: 55.51, headingDeg: 0 },
        sectorLines: [{ aLat: 55.52 }],
        finishLine: { aLat: 55.53 },
      },
    ]);
  });

  test("a refresh moves a line in place, and keeps an outline that was imported alone", async () => {
    await importJson([circuit("Moorside")]);
    const points = platformEntry(1).track_map_array;
    await importJson({ outlines: [{ code: "moorside", length: 2170, points }] });
    const counts = await importJson([circuit("Moorside", { segments: [segment(1, 55.003)] })]);
    expect(counts).toMatchObject({ added: 0, updated: 1 });
    expect(await findTracks(db, { q: "moorside" })).toMatchObject([
      {
        startLine: { aLat: 55.003 },
        lengthM: 2170,
        credits: { lines: "lapViz", outline: "openStreetMap" },
      },
    ]);
  });
});

test("an upgrade gives old ids their lines, drops twins, and keeps an operator's own lines", async () => {
  const [silverstone, brandsHatch] = knownVenueTracks();
  const { startLine } = trackFromVenue(platformVenue(platformEntry(1)));
  const twinId = bundledTracks().find(({ id }) => id === silverstone.id).mergedIds[0];
  await writeTracks(db, [
    silverstone,
    { ...silverstone, id: twinId },
    { ...brandsHatch, startLine, importId: "own" },
  ]);
  await installCatalogue(db);
  const stored = new Map((await findTracks(db, {})).map((track) => [track.id, track]));
  expect(stored.get(silverstone.id).credits.lines).toBe("lapViz");
  expect(stored.get(brandsHatch.id).startLine).toEqual(startLine);
  expect(stored.size).toBe(bundledTracks().length);
});

sharedDataTest("importing the open sets changes nothing in the bundled catalogue", async () => {
  for (const file of [...DATA_FILES, "lapviz/outlines.json"]) {
    const counts = await importVenues(db, await readVenueFile(sharedPath("tracks", file)));
    expect({ file, ...counts }).toMatchObject({ file, added: 0, updated: 0 });
    expect(counts.unchanged).toBeGreaterThan(30);
  }
});
