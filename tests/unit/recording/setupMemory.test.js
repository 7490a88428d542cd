import { addLap, listLaps } from "../../../src/services/logbook/laps.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import { updateVehicle, vehicleNamed } from "../../../src/services/logbook/vehicles.js";
import {
  lastSetup,
  playbackChoices,
  recallSetup,
  rememberSetup,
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

test("a reference is kept by track and vehicle, and alarms by vehicle, through a renaming", async () => {
  const db = await openTestLogbook();
  const vehicle = await vehicleNamed(db, "MX-5");
  const [target, usual] = [{ reference: "target", targetMs: 90_000 }, { reference: "allTimeBest" }];
  const alarmLimits = { coolantC: 105 };
  await rememberSetup(db, { ...outing("a", "MX-5"), options: { ...target, alarmLimits } });
  await updateVehicle(db, { ...vehicle, name: "Miata" });

  expect(await recallSetup(db, outing("a", "miata"))).toEqual({ against: target, alarmLimits });
  expect(await recallSetup(db, outing("b", "Miata"))).toEqual({ against: usual, alarmLimits });
  expect(await recallSetup(db, outing("a", "Kart"))).toEqual({ against: usual, alarmLimits: {} });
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
