import { randomUUID } from "node:crypto";
import { createClock } from "../../../core/devices/clock.js";
import { DeviceError } from "../../../core/devices/deviceError.js";
import { rankScanResults } from "../../../core/devices/protocolTable.js";
import { createPlayback } from "../../../core/devices/simulators/playback.js";
import { withStandardToggled } from "../../../core/model/carSetup.js";
import { createDeviceHub } from "../../../src/services/devices/deviceHub.js";
import {
  findWifiClash,
  simulatedRecord,
  wifiDeviceSchema,
  wifiRecord,
} from "../../../src/services/devices/deviceRecords.js";
import { createDeviceStore } from "../../../src/services/devices/deviceStore.js";
import { openFeed } from "../../../src/services/devices/feed/openFeed.js";
import { listGaps, markGap } from "../../../src/services/logbook/gaps.js";
import { createSession } from "../../../src/services/logbook/sessions.js";
import { simulationOf, STRAIGHT, withFakeTime } from "../../support/devices.js";
import { openTestLogbook } from "../../support/logbook.js";

const pass = withFakeTime();
const FORM = {
  name: "OBD",
  ssid: "Adapter",
  wifiPassword: "long secret",
  host: "127.0.0.1",
  port: "35000",
  user: "",
  password: "",
};

const setUp = async () => {
  const [db, clock, vault, logged] = [await openTestLogbook(), createClock(), new Map(), []];
  const secrets = {
    read: async (key) => vault.get(key),
    write: async (...pair) => vault.set(...pair),
    remove: async (key) => vault.delete(key),
  };
  const wifi = {
    join: jest.fn(async () => {}),
    leave: jest.fn(async () => {}),
    currentSsid: async () => null,
  };
  const phone = { locationPermission: async () => ({ state: "denied" }) };
  const { tcp } = simulationOf("elm327", { clock }).transports;
  const start = async () => {
    const hub = createDeviceHub({
      store: createDeviceStore({ db, secrets }),
      transports: { wifi, tcp, phone, newId: randomUUID },
      clock,
      log: (...entry) => logged.push(entry),
      playback: createPlayback(STRAIGHT, clock),
    });
    await hub.load();
    return hub;
  };
  return { db, clock, vault, wifi, logged, start, hub: await start() };
};

test("quick edits of a car setup all count, and outlive a new address and a restart", async () => {
  const { hub, start } = await setUp();
  const id = await hub.add(wifiRecord("elm327", FORM));
  const toggle = (name) => hub.changeCarSetup(id, (setup) => withStandardToggled(setup, name));
  await Promise.all(["rpm", "oilC", "coolantC", "rpm"].map(toggle));
  await hub.reconfigure(id, wifiRecord("elm327", { ...FORM, port: "35001" }));
  expect((await start()).records()[1].options.car.skipped).toEqual(["oilC", "coolantC"]);
});

test("a receiver's dropout is listed once, and a tunnel within another device's is kept", async () => {
  const db = await openTestLogbook();
  const { id } = await createSession(db, { startedAt: 0 });
  const gaps = [
    { deviceId: "receiver", startMs: 1000, endMs: 16_000 },
    { deviceId: "obd", startMs: 30_000, endMs: 90_000 },
    { deviceId: "gps", startMs: 40_000, endMs: 50_000 },
  ];
  for (const gap of [...gaps, { ...gaps[0], deviceId: "gps" }]) await markGap(db, id, gap);
  expect(await listGaps(db, id)).toEqual(gaps);
});

test("devices outlive a restart, with their passwords kept out of the database", async () => {
  const { db, vault, hub, start } = await setUp();
  const id = await hub.add(wifiRecord("elm327", FORM));
  await hub.rename(id, "Under the dash");
  expect(JSON.stringify(await db.selectFrom("devices").selectAll().execute())).not.toContain(
    "secret",
  );
  expect((await start()).records()[1]).toMatchObject({
    name: "Under the dash",
    type: "obd",
    options: { wifiPassword: "long secret" },
  });
  await expect(hub.add(wifiRecord("elm327", FORM))).rejects.toMatchObject({
    code: "alreadyAdded",
  });
  await hub.forget(id);
  expect([(await start()).records().length, vault.size]).toEqual([1, 0]);
});

test("a check measures each kind of device and stores the result", async () => {
  const { hub } = await setUp();
  const ids = [
    await hub.add(simulatedRecord("racebox")),
    await hub.add(simulatedRecord("gopro")),
    "phone",
  ];
  const checking = Promise.all(ids.map(hub.check));
  await pass(10_000);
  expect(await checking).toMatchObject([
    { status: "connected", rateHz: 25 },
    { status: "connected", problem: null },
    { status: "disconnected", problem: "locationDenied" },
  ]);
  expect(hub.records()[1]).toMatchObject({ lastStatus: "connected", rateHz: 25 });
});

test("a device's Wi-Fi is joined while it is held, kept between holders, and then left", async () => {
  const { hub, wifi, logged } = await setUp();
  const id = await hub.add(wifiRecord("elm327", FORM));
  hub.hold(id).release();
  await pass(3000);
  const { device, release } = hub.hold(id);
  await pass(15_000);
  expect([device.status(), hub.isOnDeviceWifi()]).toEqual(["connected", true]);
  expect(wifi.join.mock.calls).toEqual([[{ ssid: "Adapter", password: "long secret" }]]);
  release();
  await pass(10_100);
  expect([device.status(), hub.isOnDeviceWifi(), jest.getTimerCount()]).toEqual([
    "disconnected",
    false,
    0,
  ]);
  expect(wifi.leave).toHaveBeenCalledWith("Adapter");
  expect(JSON.stringify(logged)).not.toMatch(/Adapter|secret|127\.0/);
});

test("a declined network is not asked for again at every retry", async () => {
  const { hub, wifi } = await setUp();
  wifi.join.mockRejectedValue(new DeviceError("wifiDeclined"));
  const { device } = hub.hold(await hub.add(wifiRecord("elm327", FORM)));
  await pass(30_000);
  expect(wifi.join).toHaveBeenCalledTimes(1);
  expect(device.snapshot().problem).toBe("wifiDeclined");
});

test("a second Wi-Fi device reports the clash and does not take the first one's network", async () => {
  const { hub, wifi } = await setUp();
  const ids = [
    await hub.add(wifiRecord("elm327", FORM)),
    await hub.add(wifiRecord("racecapture", { ...FORM, ssid: "Logger" })),
  ];
  const [first, second] = ids.map((id) => hub.hold(id).device);
  await pass(12_000);
  expect([first.status(), second.snapshot().problem]).toEqual(["connected", "wifiClash"]);
  expect(wifi.join).toHaveBeenCalledTimes(1);
  expect(findWifiClash(hub.records()).map(({ id }) => id)).toEqual(ids);
});

test("devices that share a network do not clash", () => {
  const typed = (host) => wifiRecord("nmea", { ...FORM, ssid: "", host });
  expect(
    findWifiClash([typed("127.0.0.1"), typed("127.0.0.2"), wifiRecord("elm327", FORM)]),
  ).toBeNull();
  expect(findWifiClash([typed("127.0.0.1"), typed("127.0.1.1")])).toHaveLength(2);
});

test("a session's feed carries a receiver and an adapter through a power cut", async () => {
  const { hub, clock } = await setUp();
  const deviceIds = [
    await hub.add(simulatedRecord("racebox")),
    await hub.add(simulatedRecord("elm327")),
    "forgotten",
  ];
  const [onFix, onChannels, onGap] = [jest.fn(), jest.fn(), jest.fn()];
  const feed = openFeed({ hub, clock }, { deviceIds, onFix, onChannels, onGap });
  await pass(3000);
  hub.setFault(deviceIds[0], "powerOff", true);
  await pass(4000);
  hub.setFault(deviceIds[0], "powerOff", false);
  await pass(3000);
  feed.close();
  const [[gap], ...otherGaps] = onGap.mock.calls;
  expect([gap.deviceId, gap.toMs - gap.fromMs, otherGaps]).toEqual([
    deviceIds[0],
    expect.closeTo(5040, -2),
    [],
  ]);
  expect(onFix.mock.calls.filter(([{ tMs }]) => tMs >= gap.toMs).length).toBeGreaterThan(40);
  const inGap = onChannels.mock.calls.filter(([{ tMs }]) => tMs > gap.fromMs && tMs < gap.toMs);
  expect(inGap.filter(([{ channels }]) => channels.rpm).length).toBeGreaterThan(80);
});

test("a scan lists recognised models first, then by signal", () => {
  const found = (name, rssi, services = []) => ({ address: `${rssi}`, name, rssi, services });
  const ranked = rankScanResults("gnss", [
    found("Headphones", -30),
    found(null, -20),
    found("RaceBox Mini S 0123456789", -80),
    found(null, -60, ["00001819-0000-1000-8000-00805f9b34fb"]),
  ]);
  expect(ranked.map(({ rssi, protocol }) => [rssi, protocol])).toEqual([
    [-60, "nmea"],
    [-80, "racebox"],
    [-30, "nmea"],
  ]);
});

test.each([
  { host: "127.0.0.256" },
  { host: "http://localhost" },
  { host: "a\r\nb" },
  { host: "" },
  { port: "0" },
  { port: "80x" },
  { wifiPassword: "short" },
  { name: " " },
])("the Wi-Fi form refuses %j", (change) => {
  expect(wifiDeviceSchema.safeParse({ ...FORM, ...change }).error.issues[0].path).toEqual(
    Object.keys(change),
  );
});
