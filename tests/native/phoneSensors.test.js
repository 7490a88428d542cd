import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { createClock } from "../../core/devices/clock.js";
import { PROTOCOLS } from "../../core/devices/protocolTable.js";
import * as phone from "../../src/services/devices/phone/phoneSensors";
import { createSupervisedDevice } from "../../src/services/devices/supervisedDevice.js";
import { withFakeTime } from "../support/devices.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-sensors", () => {
  const sensor = { setUpdateInterval: () => {}, addListener: () => ({ remove: () => {} }) };
  return { Accelerometer: sensor, Gyroscope: sensor };
});
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  watchPositionAsync: jest.fn(async () => ({ remove: () => {} })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

const pass = withFakeTime();
const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;

const location = (agoMs) => ({
  timestamp: Date.now() - agoMs,
  coords: { latitude: 48, longitude: 2, speed: -1, heading: -1, accuracy: 4 },
});

test.each([
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: false, status: "denied" }, "denied"],
])("the permission %j is %s", async (response, state) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(response);
  expect((await phone.locationPermission()).state).toBe(state);
});

test("fixes go on in the background, once each, without the remembered one", async () => {
  const device = createSupervisedDevice({
    record: { id: "phone" },
    protocol: PROTOCOLS.phone,
    transports: { phone },
    clock: createClock(),
    log: () => {},
  });
  const fixes = [];
  device.subscribe(({ fix }) => fixes.push(fix));
  device.connect();
  await phone.startBackgroundLocation({ title: "Recording", body: "Laps" });
  await pass(10);
  const [[, onLocation]] = Location.watchPositionAsync.mock.calls;
  onLocation(location(60_000));
  onLocation(location(1000));
  await runTask({ data: { locations: [location(1000), location(0)] } });
  device.disconnect();

  const unknown = { speedKph: null, heading: null };
  expect(fixes).toMatchObject([1000, 0].map((agoMs) => ({ tMs: Date.now() - agoMs, ...unknown })));
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Recording" },
  });
});

test("a background task with no session stops itself", async () => {
  await phone.stopBackgroundLocation();
  Location.stopLocationUpdatesAsync.mockClear();
  await runTask({ data: { locations: [location(0)] } });
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
