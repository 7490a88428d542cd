import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { searchWords } from "../../core/tracks/searchText.js";
import { distanceM } from "../../core/utils/geo.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { builtInTracks } from "../../server/tracks/builtInTracks.js";
import { importVenues } from "../../server/tracks/import/importVenues.js";
import { fetchPlatformVenues } from "../../server/tracks/import/platformVenues.js";
import { readVenueFile } from "../../server/tracks/import/venueFile.js";
import { platformVenue } from "../../server/tracks/import/venueFormats.js";
import { findTracks } from "../../server/tracks/queries.js";
import { trackFromVenue } from "../../server/tracks/venueTrack.js";
import { sharedPath } from "../support/recordings.js";
import { sharedDataTest } from "../support/sharedDataTest.js";
import { platformEntry, runImport } from "../support/venues.js";

const PUBLIC_SETS = [
  sharedPath("tracks/f1-circuits/f1-circuits.geojson"),
  sharedPath("tracks/lapshub-racetrackdb/racetracks.json"),
];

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
  const at = { start_finish: [52.389, 4.541], track_map_array: [], configuration: "" };
  const { id } = builtInTracks().find(({ name }) => name === "Circuit Zandvoort");
  await importEntries(
    platformEntry(1, { ...at, name: "Zandvoort Karting", length: 0.6 }),
    platformEntry(2, { ...at, name: "Duinen Zandvoort", length: 2.65 }),
  );
  expect(await findTracks(db, { q: "zandvoort" })).toHaveLength(2);
  expect(await findTracks(db, { q: "duinen" })).toMatchObject([{ id, location: { lon: 4.541 } }]);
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

sharedDataTest("both public sets import whole, and importing again changes nothing", async () => {
  for (const pass of ["first", "again"]) {
    for (const path of PUBLIC_SETS) {
      const list = await readVenueFile(path);
      const { unchanged, skipped } = await importVenues(db, list);
      expect(skipped).toEqual([]);
      if (pass === "again") expect(unchanged).toBe(list.entries.length);
    }
  }
  expect(await findTracks(db, { q: "monza" })).toMatchObject([{ startLine: expect.any(Object) }]);
  expect((await findTracks(db, {})).filter(({ startLine }) => startLine).length).toBeGreaterThan(
    50,
  );
});

sharedDataTest("built-in positions agree with the public sets where the names do", async () => {
  const lists = await Promise.all(PUBLIC_SETS.map(readVenueFile));
  const surveyed = lists.flatMap(({ entries, toVenue }) =>
    entries.map(toVenue).map(trackFromVenue),
  );
  const byName = new Map(surveyed.map((track) => [searchWords(track.name).join(" "), track]));
  const compared = builtInTracks().flatMap(({ name, location }) => {
    const other = byName.get(searchWords(name).join(" "));
    return other ? [{ name, awayM: distanceM(location, other.location) }] : [];
  });
  expect(compared.length).toBeGreaterThan(75);
  expect(compared.filter(({ awayM }) => awayM > 2000)).toEqual([]);
});
