// Stand-ins for the native halves of the radio libraries. Their own JavaScript runs on top, so the
// method names, arguments and events here are the ones that it uses.
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import "./bluetoothClassic.js";

const emit = (...event) => DeviceEventEmitter.emit(...event);
const listening = { addListener: () => {}, removeListeners: () => {} };
const bleError = (errorCode, more) => new Error(JSON.stringify({ errorCode, ...more }));
const [CANCELLED, CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED] = [2, 200, 201, 205];

/**
 * `peripheral` is a simulated device's BLE transport, which advertises at `address`. `monitors`
 * holds the open subscriptions. Android cannot reach the device until a scan has seen it.
 */
export const bluetooth = {
  state: "PoweredOn",
  peripheral: null,
  address: "AA:BB",
  isSeen: false,
  monitors: new Map(),
  monitorError: null,
};
let gatt = null;
let scanning = null;

const advertise = () => {
  bluetooth.isSeen = true;
  emit("ScanEvent", [null, { id: bluetooth.address }]);
};

const endConnection = (id) => {
  gatt?.close();
  gatt = null;
  emit("DisconnectionEvent", [null, { id }]);
  [...bluetooth.monitors.keys()].forEach((transaction) => endMonitor(transaction, DISCONNECTED));
};

const endMonitor = (transaction, errorCode) => {
  bluetooth.monitors.get(transaction)?.(bleError(errorCode));
  bluetooth.monitors.delete(transaction);
};

const device = async (id) => ({ id });

NativeModules.BlePlx = {
  ...listening,
  ...Object.fromEntries(
    ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"].map((name) => [
      name,
      name,
    ]),
  ),
  createClient: () => {},
  state: async () => bluetooth.state,
  startDeviceScan: jest.fn(async () => void (scanning = setInterval(advertise, 50))),
  stopDeviceScan: jest.fn(async () => clearInterval(scanning)),
  isDeviceConnected: async () => gatt !== null,
  connectToDevice: async (id) => {
    if (Platform.OS === "android" && !bluetooth.isSeen) throw bleError(CONNECTION_FAILED);
    gatt = await bluetooth.peripheral
      .connect(id, () => endConnection(id))
      .catch(() => Promise.reject(bleError(CONNECTION_FAILED)));
    return { id };
  },
  cancelDeviceConnection: async (id) => {
    if (!gatt) throw bleError(NOT_CONNECTED);
    endConnection(id);
    return { id };
  },
  requestMTUForDevice: jest.fn(device),
  requestConnectionPriorityForDevice: device,
  discoverAllServicesAndCharacteristicsForDevice: device,
  servicesForDevice: async () =>
    [...new Set(gatt.characteristics.map(({ service }) => service))].map((id) => ({
      id,
      uuid: id,
    })),
  characteristicsForService: async (serviceUUID) =>
    gatt.characteristics
      .filter(({ service }) => service === serviceUUID)
      .map(({ uuid, canNotify, canWrite }) => ({
        id: uuid,
        uuid,
        serviceUUID,
        isNotifiable: canNotify,
        isWritableWithoutResponse: canWrite,
      })),
  readCharacteristic: async (id) => ({
    value: Buffer.from(await gatt.read(id)).toString("base64"),
  }),
  writeCharacteristic: async (id, value, withResponse) => {
    if (withResponse) throw bleError(401);
    await gatt.write(id, Buffer.from(value, "base64"));
    return {};
  },
  monitorCharacteristic: (id, transaction) =>
    new Promise((_, reject) => {
      if (bluetooth.monitorError) throw bleError(403, bluetooth.monitorError);
      bluetooth.monitors.set(transaction, reject);
      gatt.subscribe(id, (bytes) =>
        emit("ReadEvent", [null, { value: Buffer.from(bytes).toString("base64") }, transaction]),
      );
    }),
  cancelTransaction: async (transaction) => endMonitor(transaction, CANCELLED),
};

/**
 * Like Android's, joining a network or opening a socket on Wi-Fi binds the whole process to it.
 * `crashes` lists the throws that would end the app.
 */
export const network = {
  peer: null,
  isProcessBound: false,
  connectError: "Connection timed out",
  crashes: [],
};
const sockets = new Map();
const CLOSE_MS = 200;
const DIALOG_SECONDS = 20;

NativeModules.TcpSockets = {
  ...listening,
  connect: jest.fn(async (id, host, port, options) => {
    network.isProcessBound = options.interface === "wifi";
    const onData = (bytes) => emit("data", { id, data: Buffer.from(bytes).toString("base64") });
    try {
      sockets.set(id, await network.peer.connect(host, onData, () => emit("end", { id })));
      emit("connect", { id, connection: { remoteAddress: host, remotePort: port } });
    } catch {
      emit("error", { id, error: network.connectError });
    }
  }),
  setNoDelay: () => {},
  write: (id, data, msgId) => {
    if (!sockets.has(id)) return void network.crashes.push(`No socket with id ${id}`);
    sockets.get(id).write(Buffer.from(data, "base64"));
    emit("written", { id, msgId });
  },
  destroy: (id) => {
    sockets.get(id)?.close();
    if (sockets.delete(id)) setTimeout(() => emit("close", { id }), CLOSE_MS);
  },
  end: (id) => NativeModules.TcpSockets.destroy(id),
};

NativeModules.WifiManager = {
  getCurrentWifiSSID: async () => "Paddock",
  connectToProtectedWifiSSID: async ({ password, timeout = 15 }) => {
    if (/[^ -~]/.test(password ?? "")) network.crashes.push("passphrase not ASCII encodable");
    if (timeout < DIALOG_SECONDS) throw Object.assign(new Error(), { code: "timeoutOccurred" });
    network.isProcessBound = true;
  },
  forceWifiUsageWithOptions: async (useWifi) => void (network.isProcessBound = useWifi),
};
