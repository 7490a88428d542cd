import { FIX_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { upgradeLogbook } from "../../../src/services/logbook/createLogbook.js";
import { markGap } from "../../../src/services/logbook/gaps.js";
import {
  findAllTimeBest,
  listLaps,
  overruleLap,
  replaceLaps,
} from "../../../src/services/logbook/laps.js";
import { insertBlocks } from "../../../src/services/logbook/samples.js";
import {
  createSession,
  deleteSession,
  findUnfinishedSession,
  listSessions,
} from "../../../src/services/logbook/sessions.js";
import { vehicleNamed } from "../../../src/services/logbook/vehicles.js";
import { openTestLogbook } from "../../support/logbook.js";

const track = { id: "ring", name: "Ring" };
let db;
beforeEach(async () => {
  db = await openTestLogbook();
});

const addSession = async (times, fields) => {
  const session = await createSession(db, { track, startedAt: 0, state: "saved", ...fields });
  const laps = times.map((timeMs, i) => ({ number: i + 1, startMs: i * 1e5, timeMs, valid: true }));
  await replaceLaps(db, session.id, laps);
  return session;
};

test("the all-time best is per track and vehicle, and never a demo's or a teammate's", async () => {
  const vehicleId = (await vehicleNamed(db, "MX-5")).id;
  await addSession([91_000, 90_000], { vehicleId: (await vehicleNamed(db, " mx-5 ")).id });
  await addSession([80_000], { vehicleId: (await vehicleNamed(db, "GT3")).id });
  await addSession([70_000], { vehicleId, track: { id: "other" } });
  for (const kind of ["demo", "replay", "shared"]) await addSession([60_000], { vehicleId, kind });

  expect((await findAllTimeBest(db, { trackId: "ring", vehicleId })).timeMs).toBe(90_000);
  expect(await findAllTimeBest(db, { trackId: "ring", vehicleId: null })).toBeNull();
});

test("overruling a lap moves the best lap, and can be undone", async () => {
  const { id } = await addSession([91_000, 90_000]);
  const [, fastest] = await listLaps(db, id);
  await overruleLap(db, fastest.id, false);
  expect(await listLaps(db, id)).toMatchObject([
    { isBest: true, overruled: false },
    { isBest: false, valid: false, overruled: true },
  ]);
  expect(await listSessions(db)).toMatchObject([{ bestLapMs: 91_000, lapCount: 2 }]);

  await overruleLap(db, fastest.id, true);
  expect((await listLaps(db, id))[1]).toMatchObject({ isBest: true, overruled: false });
});

test("a session that was never closed is found, and is not listed as saved", async () => {
  const { id } = await addSession([], { state: "running" });
  expect(await findUnfinishedSession(db)).toMatchObject({ id, track });
  expect(await listSessions(db)).toEqual([]);
});

test("deleting a session removes its laps, samples and gaps, and no other's", async () => {
  const [gone, kept] = [await addSession([90_000]), await addSession([91_000])];
  for (const { id } of [gone, kept]) {
    await insertBlocks(db, id, toBlocks(FIX_STREAM, [{ tMs: 0, lat: 1, lon: 2 }]));
    await markGap(db, id, { deviceId: "phone", startMs: 5 });
  }
  await deleteSession(db, gone.id);
  for (const table of ["laps", "sampleBlocks", "gaps"]) {
    expect(await db.selectFrom(table).select("sessionId").execute()).toEqual([
      { sessionId: kept.id },
    ]);
  }
});

test("a logbook from a newer version is refused", async () => {
  const future = { name: "999_future", timestamp: "2999-01-01T00:00:00Z" };
  await db.insertInto("kysely_migration").values(future).execute();
  await expect(upgradeLogbook(db)).rejects.toThrow(/newer version/);
});
