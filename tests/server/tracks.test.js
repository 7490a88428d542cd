import { once } from "node:events";
import { createServer } from "node:http";
import { trackSchema } from "../../core/model/track.js";
import { distanceM, lineCentre } from "../../core/utils/geo.js";
import { listTracks } from "../../src/services/logbook/tracks.js";
import { refreshCatalogue } from "../../src/services/tracks/catalogueCache.js";
import { caller } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { openTestLogbook } from "../support/logbook.js";
import { platformEntry, runImport } from "../support/venues.js";

/** A stand-in for the platform's venue list, paged as its client library describes. */
const startPlatform = async (venues) => {
  const platform = createServer((request, response) => {
    const query = new URL(request.url, "http://127.0.0.1").searchParams;
    const start = Number(query.get("start"));
    const end = start + Math.min(100, Number(query.get("per_page")));
    const page = venues
      .slice(start, end)
      .map((venue) => (query.has("expand") ? venue : { id: venue.id }));
    const nextURI = end < venues.length ? `${url}/venues?start=${end}&per_page=100` : undefined;
    response.end(JSON.stringify({ total: venues.length, venues: page, nextURI }));
  }).listen(0, "127.0.0.1");
  await once(platform, "listening");
  const url = `http://127.0.0.1:${platform.address().port}/api/v1`;
  return { url, close: () => platform.close() };
};

describeOnBothDatabases("the track catalogue", (server) => {
  const get = (query = "") => caller(server.url)("GET", `/tracks?${new URLSearchParams(query)}`);
  const names = async (query) => (await get(query)).body.map(({ name }) => name);

  test("a new server lists the bundled catalogue to anyone", async () => {
    const { status, body } = await get("q=&lat=&lon=");
    expect(status).toBe(200);
    const tracks = body.map((track) => trackSchema.parse(track));
    const real = tracks.filter(({ startLine, isLineLearned }) => startLine && !isLineLearned);
    expect(real.length).toBeGreaterThanOrEqual(340);
    expect(tracks.filter(({ outline }) => outline).length).toBeGreaterThanOrEqual(200);
    expect(tracks.filter(({ countryName }) => !countryName)).toEqual([]);
  });

  test("search ignores case, accents and word order, and takes wildcards as text", async () => {
    expect(await names({ q: "NORDSCHLEIFE nurburg" })).toEqual(["Nürburgring Nordschleife"]);
    expect(await names({ q: "sûzuka japan" })).toEqual(["Suzuka International Racing Course"]);
    expect(await names({ q: "spa", limit: 1 })).toEqual(["Circuit de Spa-Francorchamps"]);
    expect(await names({ q: "m_nza" })).not.toContain("Monza");
    expect(await names({ q: "zz%'; --" })).toEqual([]);
  });

  test("a position sorts by distance, across the date line too", async () => {
    expect(await names({ lat: 50.44, lon: 5.97, limit: 1 })).toEqual([
      "Circuit de Spa-Francorchamps",
    ]);
    expect(await names({ lat: -38.6, lon: -179, limit: 1 })).toEqual(["Taupō Motorsport Park"]);
  });

  test.each(["lat=50", "lat=91&lon=0", "lat=x&lon=0", `q=${"a".repeat(101)}`])(
    "refuses a bad query (%#)",
    async (query) => expect((await get(query)).status).toBe(400),
  );

  test("the platform's venues get gates, and a phone fetches only what changed", async () => {
    const venues = Array.from({ length: 120 }, (_, id) => platformEntry(id));
    venues.push(platformEntry("hill", { finish: [55.1, -4] }));
    const platform = await startPlatform(venues);
    const importAll = () => runImport({ ...server.settings, PLATFORM_API_URL: platform.url });
    const db = await openTestLogbook();
    const fetchTracks = async (query) => (await get(query)).body;
    const refresh = () => refreshCatalogue(db, { serverUrl: server.url, fetchTracks });
    try {
      expect(await importAll()).toEqual({
        status: 0,
        stdout: "120 added, 0 updated, 0 unchanged, 1 skipped\n",
        stderr:
          "Skipped entry 121: It is point to point, with no outline through its start and finish\n",
      });
      const [track] = (await get({ q: "venue 117" })).body;
      expect(track).toMatchObject({ name: "Venue 117 (Full)", country: "GB", lengthM: 2253 });
      expect(distanceM(lineCentre(track.startLine), { lat: 55, lon: -3.998 })).toBeLessThan(0.1);
      expect(track.startLine.aLon).toBeCloseTo(track.startLine.bLon, 7);
      expect(track.sectorLines).toHaveLength(2);

      expect(await refresh()).toBe(120);
      expect(await refresh()).toBe(0);
      venues[117].configuration = "Club";
      expect((await importAll()).stdout).toBe("0 added, 1 updated, 119 unchanged, 1 skipped\n");
      expect(await refresh()).toBe(1);
      expect(await listTracks(db, { query: "venue 117", limit: 5 })).toMatchObject([
        { id: track.id, name: "Venue 117 (Club)", outline: track.outline },
      ]);
    } finally {
      platform.close();
      await db.destroy();
    }
  });
});
