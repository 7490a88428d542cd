import { addLap, listLaps } from "../../../src/services/logbook/laps.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import {
  deleteVehicle,
  mergeVehicle,
  updateVehicle,
  vehicleNamed,
} from "../../../src/services/logbook/vehicles.js";
import {
  lastSetup,
  playbackChoices,
  recallSetup,
  recallVehicleName,
  rememberSetup,
  upgradeLastSetup,
} from "../../../src/services/recording/setupMemory.js";
import { setupSchema } from "../../../src/services/recording/setupSchema.js";
import { restoreSettings } from "../../../src/services/settingsService.js";
import { openTestLogbook } from "../../support/logbook.js";

// As release 0.1.0 stored it.
const mockSetup = {
  vehicleName: "",
  deviceIds: [],
  voice: false,
  splitMode: "total",
  reference: "allTimeBest",
  logOnly: false,
  camera: "off",
  liveStream: false,
};
jest.mock("@react-native-async-storage/async-storage", () => ({
  getAllKeys: async () => ["setting:lastSetup"],
  multiGet: async ([key]) => [[key, JSON.stringify(mockSetup)]],
  setItem: async () => {},
}));

beforeEach(restoreSettings);

const outing = (trackId, vehicleName) => ({ track: { id: trackId }, vehicleName, deviceIds: [] });

test("the choices of release 0.1.0 keep their meaning", async () => {
  expect(setupSchema.parse(lastSetup.get())).toMatchObject({ voice: false, splitMode: "total" });
  expect(playbackChoices()).toMatchObject({ voice: false, voiceCalls: "corners", fields: [] });
  const { against } = await recallSetup(await openTestLogbook(), outing("a", ""));
  expect(against).toEqual({ reference: "allTimeBest" });
});

test("a reference is kept by track and vehicle, and alarms and drivers by vehicle, through a renaming", async () => {
  const db = await openTestLogbook();
  const vehicle = await vehicleNamed(db, "MX-5");
  const [target, usual] = [{ reference: "target", targetMs: 90_000 }, { reference: "allTimeBest" }];
  const alarmLimits = { coolantC: 105 };
  const race = { drivers: ["Ana", "Ben"], owner: "Ana", minStopMs: 90_000 };
  await rememberSetup(db, { ...outing("a", "MX-5"), race, options: { ...target, alarmLimits } });
  await updateVehicle(db, { ...vehicle, name: "Miata" });

  expect(await recallSetup(db, outing("a", "miata"))).toEqual({
    against: target,
    alarmLimits,
    race,
  });
  expect(await recallSetup(db, outing("b", "Miata"))).toEqual({
    against: usual,
    alarmLimits,
    race,
  });
  expect(await recallSetup(db, outing("a", "Kart"))).toEqual({
    against: usual,
    alarmLimits: {},
    race: { drivers: [], owner: null },
  });
});

test("the vehicle named in release 0.1.0 is found, though it was renamed there", async () => {
  const db = await openTestLogbook();
  const vehicle = await vehicleNamed(db, "Miata");
  await createSession(db, { startedAt: 0, state: "saved", vehicleId: vehicle.id });
  await lastSetup.set({ ...mockSetup, vehicleName: "MX-5" });
  await upgradeLastSetup(db);
  await updateVehicle(db, { ...vehicle, name: "Roadster" });
  expect(await recallVehicleName(db)).toBe("Roadster");
});

test("the last vehicle and its choices follow a merge, and go with a delete", async () => {
  const db = await openTestLogbook();
  const [typo, kart] = [await vehicleNamed(db, "Krat"), await vehicleNamed(db, "Kart")];
  const options = { reference: "target", targetMs: 45_000 };
  await rememberSetup(db, { ...outing("a", "Krat"), options });
  await mergeVehicle(db, { id: typo.id, intoId: kart.id });
  expect(await recallVehicleName(db)).toBe("Kart");
  expect((await recallSetup(db, outing("a", "Kart"))).against).toEqual(options);
  await deleteVehicle(db, kart.id);
  expect(await recallVehicleName(db)).toBe("");
});

test("a chosen lap is recalled until its session is deleted", async () => {
  const db = await openTestLogbook();
  const { id } = await createSession(db, { startedAt: 0 });
  await addLap(db, id, { number: 1, startMs: 0, timeMs: 50_000, valid: true });
  const options = { reference: "lap", referenceLapId: (await listLaps(db, id))[0].id };
  await rememberSetup(db, { ...outing("c", ""), options });
  expect((await recallSetup(db, outing("c", ""))).against.lap.timeMs).toBe(50_000);
  await deleteSession(db, id);
  expect((await recallSetup(db, outing("c", ""))).against).toEqual({ reference: "allTimeBest" });
});
