import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { createClock } from "../../core/devices/clock.js";
import { createRadios } from "../../src/services/devices/transports/radios";
import { connectSimulated, withFakeTime } from "../support/devices.js";
import { bluetooth, network } from "./support/deviceRadios.js";

const pass = withFakeTime();
const isAndroid = Platform.OS === "android";
let connected = null;

const connect = (protocol, transport, faults) => {
  const clock = createClock();
  const transports = ({ transports: { ble, tcp } }) => {
    [bluetooth.peripheral, network.peer] = [ble, tcp];
    return createRadios(clock);
  };
  const record = { transport, address: transport === "wifi" ? "127.0.0.1:35000" : "AA:BB" };
  return (connected = connectSimulated(protocol, { clock, transports, record, faults }));
};

beforeEach(() => {
  Object.assign(bluetooth, { state: "PoweredOn", monitorError: null });
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
});
afterEach(() => connected?.device.disconnect());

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
    PermissionsAndroid.check.mockResolvedValue(false);
    const ask = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
    const { device } = connect("racebox", "ble");
    await pass(30_000);
    expect([device.snapshot().problem, ask.mock.calls.length]).toEqual(["bluetoothDenied", 1]);
  });
}
