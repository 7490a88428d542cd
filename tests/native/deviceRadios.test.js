import { mockDisk } from "expo-file-system";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createClock } from "../../core/devices/clock.js";
import { openMediaServer } from "../../core/devices/gopro/mediaServer.js";
import { createRadios } from "../../src/services/devices/transports/radios";
import { connectSimulated, withFakeTime } from "../support/devices.js";
import { classic } from "./support/bluetoothClassic.js";
import { bluetooth, network } from "./support/deviceRadios.js";
import { permissions, resetPhone, setAppState } from "./support/phoneSystem.js";

jest.mock("expo-file-system", () => require("./support/expoFileSystem.js"));

const pass = withFakeTime();
const isAndroid = Platform.OS === "android";
const NEEDED = [
  "ACCESS_FINE_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "BLUETOOTH_SCAN",
  "BLUETOOTH_CONNECT",
].map((name) => `android.permission.${name}`);
if (isAndroid) jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
let connected = null;

const connect = (protocol, transport, faults) => {
  const clock = createClock();
  const transports = ({ transports: { ble, tcp } }) => {
    [bluetooth.peripheral, network.peer, classic.peer] = [ble, tcp, tcp];
    return createRadios(clock);
  };
  const record = { transport, address: transport === "wifi" ? "127.0.0.1:35000" : "AA:BB" };
  return (connected = connectSimulated(protocol, { clock, transports, record, faults }));
};

beforeEach(() => {
  Object.assign(bluetooth, { state: "PoweredOn", monitorError: null, isSeen: false });
  Object.assign(classic, { isOn: true, dropsAtOnce: false, bonded: [{ address: "AA:BB" }] });
  resetPhone(...NEEDED);
});
afterEach(() => {
  connected?.device.disconnect();
  expect([...network.crashes.splice(0), ...classic.crashes.splice(0)]).toEqual([]);
});

test.each(["racebox", "racechrono", "elm327"])("%s is read through ble-plx", async (protocol) => {
  const { device } = connect(protocol, "ble", ["split"]);
  await pass(4000);
  expect(device.snapshot()).toMatchObject({ status: "connected", problem: null });
  expect(device.rateHz()).toBeGreaterThan(12);
});

test("100 reconnections leave no ble-plx listener or monitor behind", async () => {
  const { device, simulation } = connect("racebox", "ble");
  const listeners = () =>
    ["ReadEvent", "DisconnectionEvent", "StateChangeEvent"].map((name) =>
      DeviceEventEmitter.listenerCount(name),
    );
  for (let drop = 0; drop < 100; drop++) {
    await pass(100);
    expect([...listeners(), bluetooth.monitors.size]).toEqual([1, 1, 0, 1]);
    [true, false].forEach((isOn) => simulation.setFault("powerOff", isOn));
    await pass(5000);
  }
  device.disconnect();
  await pass(10);
  expect([...listeners(), simulation.openConnections()]).toEqual([0, 0, 0, 0]);
});

test.each([
  [{ state: "PoweredOff" }, "bluetoothOff"],
  [{ state: "Unauthorized" }, "bluetoothDenied"],
  [{ monitorError: { attErrorCode: 5 } }, "pairingRefused"],
])("%j is reported as %s", async (change, problem) => {
  Object.assign(bluetooth, change);
  const { device } = connect("racebox", "ble");
  await pass(100);
  expect(device.snapshot()).toMatchObject({ status: "disconnected", problem });
});

test("a scan reports what it finds, and stops", async () => {
  const onFound = jest.fn();
  const stop = createRadios(createClock()).ble.scan(onFound, jest.fn());
  await pass(10);
  DeviceEventEmitter.emit("ScanEvent", [
    null,
    { id: "AA", name: "OBDII", rssi: -50, serviceUUIDs: null },
  ]);
  stop();
  expect(onFound).toHaveBeenCalledWith({ address: "AA", name: "OBDII", rssi: -50, services: [] });
  expect(NativeModules.BlePlx.stopDeviceScan).toHaveBeenCalled();
});

test.each(["elm327", "wican"])(
  "%s is read through a socket that is bound to Wi-Fi",
  async (protocol) => {
    const { device } = connect(protocol, "wifi");
    await pass(3000);
    expect(device.snapshot().values.rpm).toBeCloseTo(5982, -1);
    const options = expect.objectContaining({ interface: "wifi" });
    expect(NativeModules.TcpSockets.connect).toHaveBeenLastCalledWith(
      expect.any(Number),
      "127.0.0.1",
      35000,
      options,
    );
  },
);

test("a socket with no route means a denied local network only on iOS", async () => {
  network.connectError = "No route to host";
  const { device } = connect("elm327", "wifi", ["powerOff"]);
  await pass(100);
  expect(device.snapshot().problem).toBe(isAndroid ? "wrongNetwork" : "localNetworkDenied");
});

test("nothing is written to a device that has hung up", async () => {
  let hangUp;
  network.peer = {
    connect: async (_host, _onData, onEnd) => (hangUp = onEnd) && { close: () => {} },
  };
  const onDrop = jest.fn();
  const socket = await createRadios(createClock()).tcp.connect("127.0.0.1:35000", () => {}, onDrop);
  hangUp();
  socket.write(Buffer.from("010C\r"));
  expect(onDrop.mock.calls).toMatchObject([[{ code: "dropped" }]]);
});

test("a Wi-Fi password that Android would crash on is refused", async () => {
  const joining = createRadios(createClock()).wifi.join({ ssid: "Box", password: "Nürburgring" });
  await expect(joining).rejects.toMatchObject({ code: "wifiUnjoinable" });
});

describe("a camera's video", () => {
  const video = Buffer.alloc(40e6, "0123456");
  const download = (options) =>
    openMediaServer({
      record: { options: { httpAddress: "127.0.0.1:8080" } },
      transports: createRadios(createClock()),
    }).download(
      { folder: "100GOPRO", name: "GX010001.MP4", sizeBytes: video.length },
      { onProgress: () => {}, ...options },
    );

  test("comes by Wi-Fi in ranges, and carries on after a break", async () => {
    const parts = [];
    let requests = 0;
    mockDisk.serve = (_, { Range }) => {
      if (++requests === 2 || network.isProcessBound !== isAndroid) throw new Error("unreachable");
      const [from, to] = Range.match(/\d+/g).map(Number);
      return video.subarray(from, to + 1);
    };
    network.isProcessBound = false;
    const append = (bytes) => parts.push(bytes);
    await expect(download({ append })).rejects.toMatchObject({ code: "cameraTransfer" });
    await download({ append, fromByte: parts[0].length });
    expect(video.equals(Buffer.concat(parts))).toBe(true);
    expect([network.isProcessBound, mockDisk.entries.size]).toEqual([false, 0]);
  });

  test("is not read into memory when the camera sends it whole", async () => {
    mockDisk.serve = () => video;
    const replace = jest.fn();
    await download({ replace, fromByte: 5 });
    expect(mockDisk.entries.get(replace.mock.lastCall[0].uri) === video).toBe(true);
  });
});

if (isAndroid) {
  test("the rest of the app keeps mobile data after joining, connecting, and failing to", async () => {
    await createRadios(createClock()).wifi.join({ ssid: "Adapter", password: "" });
    expect(network.isProcessBound).toBe(false);
    const { simulation } = connect("elm327", "wifi");
    await pass(10);
    expect(network.isProcessBound).toBe(false);
    simulation.setFault("powerOff", true);
    await pass(5010);
    expect(network.isProcessBound).toBe(false);
  });

  test("a denied Bluetooth permission is not asked for at every retry", async () => {
    resetPhone();
    permissions.refused = new Set(NEEDED);
    const { device } = connect("racebox", "ble");
    await pass(30_000);
    expect([device.snapshot().problem, permissions.asked]).toEqual(["bluetoothDenied", NEEDED]);
  });

  test.each(["ubx", "nmea", "elm327"])(
    "%s is read over Bluetooth Classic, in front and behind",
    async (protocol) => {
      const { device, samples } = connect(protocol, "classic", ["split"]);
      for (const state of ["active", "background"]) {
        setAppState(state);
        await pass(3000);
        expect(samples.splice(0).length).toBeGreaterThan(25);
      }
      expect(device.snapshot().counts).toMatchObject({ badFrames: 0, drops: 0 });
    },
  );

  test.each([
    [{ dropsAtOnce: true }, "dropped"],
    [{ isOn: false }, "bluetoothOff"],
    [{ bonded: [] }, "notPaired"],
  ])("Bluetooth Classic with %j is %s", async (change, problem) => {
    Object.assign(classic, change);
    setAppState("background");
    const { device } = connect("nmea", "classic");
    await pass(100);
    expect(device.snapshot()).toMatchObject({ status: "disconnected", problem });
  });
} else {
  test("a Bluetooth Classic device is said to need Android", async () => {
    const { device } = connect("nmea", "classic");
    await pass(100);
    expect(device.snapshot().problem).toBe("needsAndroid");
  });
}
