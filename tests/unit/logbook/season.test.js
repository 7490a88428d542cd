import { findAllTimeBest, replaceLaps } from "../../../src/services/logbook/laps.js";
import { readSeason } from "../../../src/services/logbook/season.js";
import { saveSessionDetails } from "../../../src/services/logbook/sessionDetails.js";
import { createSession, getSession } from "../../../src/services/logbook/sessions.js";
import { readSessionIndex, searchSessions } from "../../../src/services/logbook/sessionSearch.js";
import {
  deleteVehicle,
  findVehicle,
  listVehicles,
  mergeVehicle,
  updateVehicle,
  vehicleNamed,
} from "../../../src/services/logbook/vehicles.js";
import { openTestLogbook } from "../../support/logbook.js";

const RING = { id: "ring", name: "Nürburgring" };
let db;
let startedAt = 0;
beforeEach(async () => (db = await openTestLogbook()));

const drive = async (vehicleName, laps, fields) => {
  startedAt += 1;
  const { id } = await createSession(db, { track: RING, startedAt, state: "saved", ...fields });
  const lapOf = (lap, i) => ({ number: i + 1, startMs: 0, valid: true, timeMs: lap, ...lap });
  await replaceLaps(db, id, laps.map(lapOf));
  await saveSessionDetails(db, id, { vehicleName });
  return id;
};
const bests = async () =>
  (await readSeason(db, "ring")).map(({ name, best }) => [name, best.timeMs]);

test("a track's page has each vehicle's all-time best, and only laps that can hold one", async () => {
  await drive("MX-5", [91_000, { timeMs: 60_000, valid: false }, { timeMs: 1, reversed: true }]);
  await drive("", [99_000]);
  await drive("MX-5", [92_000]);
  await drive("MX-5", [70_000], { track: { id: "other" } });
  await drive("Van", []);
  for (const kind of ["demo", "replay", "guest"]) await drive("MX-5", [50_000], { kind });
  expect(await bests()).toEqual([
    ["MX-5", 91_000],
    [null, 99_000],
  ]);
  for (const { vehicleId, best } of await readSeason(db, "ring")) {
    expect((await findAllTimeBest(db, { trackId: "ring", vehicleId })).sessionId).toBe(best.id);
  }
});

test("progress leaves out the rain once there are two dry sessions", async () => {
  const progress = async () =>
    (await readSeason(db, "ring"))[0].progress.map(({ timeMs }) => timeMs);
  await drive("Kart", [50_000]);
  await drive("Kart", [61_000], { conditions: "wet" });
  expect(await progress()).toEqual([50_000, 61_000]);
  await drive("Kart", [49_000], { conditions: "dry" });
  expect(await progress()).toEqual([50_000, 49_000]);
});

test("bests follow a change of vehicle, a renaming, a merge and a delete", async () => {
  const id = await drive("MX-5", [90_000]);
  await drive("MX-5", [91_000]);
  await saveSessionDetails(db, id, { vehicleName: "GT3" });
  const [gt3, mx5] = await listVehicles(db);
  await updateVehicle(db, { ...mx5, name: "Miata", notes: "30 psi" });
  expect(await bests()).toEqual([
    ["Miata", 91_000],
    ["GT3", 90_000],
  ]);
  await expect(updateVehicle(db, { ...mx5, name: "gt3" })).rejects.toMatchObject({
    code: "nameTaken",
  });

  await mergeVehicle(db, { id: mx5.id, intoId: gt3.id });
  await mergeVehicle(db, { id: gt3.id, intoId: mx5.id });
  expect(await bests()).toEqual([["GT3", 90_000]]);
  expect(await listVehicles(db)).toMatchObject([{ id: gt3.id, notes: "30 psi" }]);

  await deleteVehicle(db, gt3.id);
  expect(await bests()).toEqual([[null, 90_000]]);
  expect((await vehicleNamed(db, "GT3")).id).not.toBe(gt3.id);
});

test("a guest's car can be named without becoming one of the driver's", async () => {
  const id = await drive("Cayman", [], { kind: "guest", options: { ownerHandle: "Sam" } });
  expect((await getSession(db, id)).options).toEqual({ ownerHandle: "Sam", vehicleName: "Cayman" });
  expect(await listVehicles(db)).toEqual([]);
});

test("sessions are found by their words, and filtered by track and vehicle", async () => {
  const wet = await drive("MX-5", [], { conditions: "wet", notes: "New pads, 100% better" });
  const spa = await drive("MX-5", [], { track: { id: "spa", name: "Spa" } });
  const unfiled = await drive("", [], { track: { name: "Airfield" } });
  const [index, { id: vehicleId }] = [await readSessionIndex(db), await findVehicle(db, "MX-5")];
  expect(index.tracks.map(({ name }) => name)).toEqual(["Spa", "Nürburgring"]);
  for (const [filter, ids] of [
    [{ text: "NURBURG" }, [wet]],
    [{ text: "mx5" }, [spa, wet]],
    [{ text: " pads  wet 100%" }, [wet]],
    [{ text: "air" }, [unfiled]],
    [{ text: "pads spa" }, []],
    [{ trackId: "spa", vehicleId }, [spa]],
    [{ vehicleId: null }, [unfiled]],
  ]) {
    expect([filter, searchSessions(index, filter)]).toEqual([filter, ids]);
  }
});
