// Stand-ins for the native halves of the radio libraries. Their own JavaScript runs on top, so the
// method names, arguments and events here are the ones that it uses.
import { DeviceEventEmitter, NativeModules } from "react-native";

const emit = (...event) => DeviceEventEmitter.emit(...event);
const listening = { addListener: () => {}, removeListeners: () => {} };
const bleError = (errorCode, more) => new Error(JSON.stringify({ errorCode, ...more }));
const [CANCELLED, CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED] = [2, 200, 201, 205];

/** `peripheral` is a simulated device's BLE transport; `monitors` holds the open subscriptions. */
export const bluetooth = {
  state: "PoweredOn",
  peripheral: null,
  monitors: new Map(),
  monitorError: null,
};
let gatt = null;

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
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: async () => gatt !== null,
  connectToDevice: async (id) => {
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

/** Like Android's, joining a network or opening a socket on Wi-Fi binds the whole process to it. */
export const network = { peer: null, isProcessBound: false, connectError: "Connection timed out" };
const sockets = new Map();

NativeModules.TcpSockets = {
  ...listening,
  connect: jest.fn(async (id, host, port, options) => {
    network.isProcessBound = options.interface === "wifi";
    const onData = (bytes) => emit("data", { id, data: Buffer.from(bytes).toString("base64") });
    try {
      sockets.set(id, await network.peer.connect(host, onData, () => emit("close", { id })));
      emit("connect", { id, connection: { remoteAddress: host, remotePort: port } });
    } catch {
      emit("error", { id, error: network.connectError });
    }
  }),
  setNoDelay: () => {},
  write: (id, data, msgId) => {
    sockets.get(id).write(Buffer.from(data, "base64"));
    emit("written", { id, msgId });
  },
  destroy: (id) => {
    sockets.get(id)?.close();
    sockets.delete(id);
    Promise.resolve().then(() => emit("close", { id }));
  },
};

NativeModules.WifiManager = {
  getCurrentWifiSSID: async () => "Paddock",
  connectToProtectedWifiSSID: jest.fn(async () => void (network.isProcessBound = true)),
  forceWifiUsageWithOptions: async (useWifi) => void (network.isProcessBound = useWifi),
};
