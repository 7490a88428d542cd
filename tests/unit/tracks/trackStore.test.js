import { CATALOGUE_PAGE_SIZE } from "../../../core/tracks/trackRows.js";
import { lineAcross } from "../../../core/utils/geo.js";
import { createSession } from "../../../src/services/logbook/sessions.js";
import {
  deleteTrack,
  getTrack,
  listTracks,
  saveTrack,
  suggestTrack,
} from "../../../src/services/logbook/tracks.js";
import { refreshCatalogue } from "../../../src/services/tracks/catalogueCache.js";
import { openTestLogbook } from "../../support/logbook.js";

const HERE = { lat: 52.4, lon: 16.8 };
const startLine = lineAcross(HERE, 90);

let db, clock;
beforeEach(async () => {
  db = await openTestLogbook();
  clock = Date.UTC(2025, 0);
});
afterEach(() => db.destroy());

const venue = (id, fields) => ({
  id,
  name: id,
  location: HERE,
  updatedAt: new Date(clock++).toISOString(),
  ...fields,
});
const serving =
  (venues) =>
  async ({ updatedAfter, limit }) =>
    venues.filter(({ updatedAt }) => updatedAt > updatedAfter).slice(0, limit);
const refresh = (fetchTracks, serverUrl = "first") =>
  refreshCatalogue(db, { serverUrl, fetchTracks });
const names = async (options) =>
  (await listTracks(db, { limit: 1000, ...options })).map(({ name }) => name);

test("lines on a catalogue venue survive a refresh, until the driver drops them", async () => {
  await refresh(serving([venue("ring")]));
  await saveTrack(db, { ...(await getTrack(db, "ring")), startLine });
  await refresh(serving([venue("ring", { name: "New ring" })]));
  expect(await listTracks(db, { limit: 5 })).toMatchObject([
    { startLine, source: "platform", isOwn: true },
  ]);

  await deleteTrack(db, "ring");
  expect(await getTrack(db, "ring")).toMatchObject({ name: "New ring", startLine: null });
});

test("search ignores case, accents and punctuation, in any script", async () => {
  const all = ["Tor Łódź", "Autodromo dell'Umbria", "İstanbul Park", "筑波サーキット", "Москва"];
  await refresh(serving(all.map((name) => venue(name))));
  const queries = ["LODZ", "dell’umbria", "park ıstanbul", "筑波", "МОСКВА"];
  for (const [index, query] of queries.entries()) {
    expect(await names({ query })).toEqual([all[index]]);
  }
});

test("a refresh that is cut off keeps what came, and resumes from there", async () => {
  const venues = Array.from({ length: CATALOGUE_PAGE_SIZE + 7 }, (_, id) => venue(`v${id}`));
  const cutOff = jest
    .fn()
    .mockImplementationOnce(serving(venues))
    .mockRejectedValue(new Error("cut"));
  await expect(refresh(cutOff)).rejects.toThrow("cut");
  expect(await names()).toHaveLength(CATALOGUE_PAGE_SIZE);
  expect(await refresh(serving(venues))).toBe(7);
});

test("a bad answer loses nothing, and another server's list replaces only the catalogue", async () => {
  await refresh(serving([venue("old"), venue("unreadable", { lengthM: -1 })]));
  await saveTrack(db, { id: "mine", name: "mine", startLine });
  await expect(refresh(async () => "<html>", "second")).rejects.toThrow("not a list of tracks");
  expect(await names()).toEqual(["mine", "old"]);
  await refresh(serving([venue("new")]), "second");
  expect(await names()).toEqual(["mine", "new"]);
});

test("a track that could not be found again is refused", async () => {
  await expect(saveTrack(db, { id: "a", name: "Nowhere" })).rejects.toThrow("no start line");
  await expect(saveTrack(db, { id: "a", name: " ", startLine })).rejects.toThrow("name");
});

test("the suggestion is the layout last driven here, else one with a line", async () => {
  const beside = lineAcross({ ...HERE, lat: 52.405 }, 0);
  await refresh(serving([venue("bare"), venue("timed", { startLine: beside })]));
  expect((await suggestTrack(db, HERE)).id).toBe("timed");
  expect(await suggestTrack(db, { ...HERE, lat: 52.5 })).toBeNull();

  await createSession(db, { track: await getTrack(db, "bare"), kind: "live", startedAt: clock });
  expect((await suggestTrack(db, HERE)).id).toBe("bare");
});
