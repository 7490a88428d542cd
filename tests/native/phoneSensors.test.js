import { Accelerometer, Gyroscope } from "expo-sensors";
import { Platform } from "react-native";
import { createClock } from "../../core/devices/clock.js";
import { PROTOCOLS } from "../../core/devices/protocolTable.js";
import { createSessionFeed } from "../../src/services/devices/feed/sessionFeed.js";
import * as phone from "../../src/services/devices/phone/phoneSensors";
import { createSupervisedDevice } from "../../src/services/devices/supervisedDevice.js";
import { withFakeTime } from "../support/devices.js";
import { getForegroundPermissionsAsync, gps, locate } from "./support/expoLocation.js";
import { permissions, resetPhone, setAppState } from "./support/phoneSystem.js";

jest.mock("expo-location", () => require("./support/expoLocation.js"));
jest.mock("expo-task-manager", () => require("./support/expoLocation.js"));
jest.mock("expo-sensors", () => {
  const createSensor = () => {
    const listeners = new Set();
    return {
      setUpdateInterval: () => {},
      addListener: (added) => listeners.add(added) && { remove: () => listeners.delete(added) },
      send: (reading) => listeners.forEach((listener) => listener(reading)),
      destroyActivity: () => listeners.clear(),
    };
  };
  return { Accelerometer: createSensor(), Gyroscope: createSensor() };
});

const pass = withFakeTime();
const isAndroid = Platform.OS === "android";
if (isAndroid) jest.spyOn(Platform, "Version", "get").mockReturnValue(34);

let close = null;
beforeEach(() => resetPhone("location"));
afterEach(() => close?.());

const record = async () => {
  const clock = createClock();
  const [fixes, rows] = [[], []];
  const device = createSupervisedDevice({
    record: { id: "phone" },
    protocol: PROTOCOLS.phone,
    transports: { phone },
    clock,
    log: () => {},
  });
  const listeners = { onFix: (fix) => fixes.push(fix), onChannels: (row) => rows.push(row) };
  createSessionFeed({ clock, wallClock: clock.wallNow, ...listeners }).add(device);
  device.connect();
  phone.startBackgroundLocation({ title: "Recording", body: "Laps" });
  close = () => {
    device.disconnect();
    return phone.stopBackgroundLocation();
  };
  await pass(2000);
  return { fixes, rows };
};

const here = (coords) => ({
  timestamp: Date.now(),
  coords: {
    latitude: 48 + (performance.now() * 0.03) / 111_195,
    longitude: 2,
    speed: 30,
    ...coords,
  },
});
const drive = async (count, everyMs = 1000) => {
  for (let sent = 0; sent < count; sent++) {
    jest.advanceTimersByTime(everyMs);
    locate(here());
  }
};
const intervals = (fixes) => fixes.slice(1).map(({ tMs }, index) => tMs - fixes[index].tMs);

test.each([
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: false, status: "denied" }, "denied"],
])("the permission %j is %s", async (response, state) => {
  getForegroundPermissionsAsync.mockResolvedValueOnce(response);
  expect((await phone.locationPermission()).state).toBe(state);
});

// The first session of a run is the one that asks.
test("the recording notice shows, even if the phone was locked as the session began", async () => {
  setAppState("background");
  await record();
  expect(gps).toMatchObject({
    isNoticeShown: true,
    task: { distanceInterval: 0, foregroundService: { notificationTitle: "Recording" } },
  });
});

test("a permission that is held is not asked for", async () => {
  expect((await phone.requestLocationPermission()).state).toBe("granted");
  expect(permissions.asked).toEqual([]);
});

test("fixes come once each, without the remembered one, with Location Accuracy off", async () => {
  gps.hasLocationAccuracy = false;
  const { fixes } = await record();
  locate({ ...here(), timestamp: Date.now() - 60_000 });
  await drive(3);
  expect(intervals(fixes)).toEqual([1000, 1000]);
});

test("a 10 Hz receiver leaves no gap with the screen off", async () => {
  const { fixes } = await record();
  setAppState("background");
  await drive(700, 100);
  expect(fixes.at(-1).tMs - fixes[0].tMs).toBeGreaterThan(69_000);
  expect(Math.max(...intervals(fixes))).toBeLessThan(500);
});

test.each([-3_600_000, -15_000, 15_000])("the clock set by %i ms moves no fix", async (stepMs) => {
  const { fixes } = await record();
  await drive(20);
  jest.setSystemTime(Date.now() + stepMs);
  await drive(20);
  expect(intervals(fixes)).toEqual(Array(39).fill(1000));
});

test("fixes that the task still holds when the app returns are kept", async () => {
  const { fixes } = await record();
  await drive(5);
  setAppState("background");
  gps.heldJobs = [];
  await drive(60);
  setAppState("active");
  await drive(1);
  gps.runTask(gps.heldJobs);
  gps.heldJobs = null;
  await drive(5);
  expect(intervals(fixes)).toEqual(Array(70).fill(1000));
});

test("a background task with no session stops itself", async () => {
  gps.task = {};
  await gps.runTask([here()]);
  expect(gps.task).toBeNull();
});

test("a speed that the phone does not know is not taken for rest", async () => {
  const { fixes } = await record();
  const unknown = isAndroid ? 0 : -1;
  await drive(1);
  await pass(1000);
  const moved = here({ speed: unknown, heading: unknown });
  locate(moved);
  await pass(1000);
  locate(here({ ...moved.coords, speed: 0 }));
  expect(fixes.map(({ speedKph }) => speedKph)).toEqual([108, null, 0]);
});

test("a phone on its back reads +1 g on Z, also after the app was swiped away", async () => {
  const { rows } = await record();
  if (isAndroid) [Accelerometer, Gyroscope].forEach((sensor) => sensor.destroyActivity());
  setAppState("active");
  for (const timestamp of [100, 100.06]) {
    Gyroscope.send({ timestamp, x: 0, y: 0, z: Math.PI });
    Accelerometer.send({ timestamp, x: 0, y: 0, z: isAndroid ? 1 : -1 });
  }
  expect(rows).toMatchObject([{ channels: { phoneZG: 1, phoneZDps: 180 } }]);
});
