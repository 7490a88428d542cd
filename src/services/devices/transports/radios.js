import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import TcpSocket from "react-native-tcp-socket";
import { createBleTransport } from "./bleTransport.js";
import { createTcpTransport } from "./tcpTransport.js";
import { releaseProcess, wifi } from "./wifi.js";

const ANDROID_12 = 31;
const RELEASE_AFTER_MS = 200;
const ASK_AGAIN_AFTER_MS = 60_000;

// Made on first use, because on iOS making it shows the Bluetooth prompt.
let manager = null;
const getManager = () => (manager ??= new BleManager());

let refusedAtMs = -Infinity;
const isPermitted = async () => {
  if (Platform.OS !== "android") return true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const needed = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (Platform.Version >= ANDROID_12) {
    needed.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  const held = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
  if (held.every(Boolean)) return true;
  // A retry every few seconds must not become a prompt every few seconds.
  if (Date.now() - refusedAtMs < ASK_AGAIN_AFTER_MS) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  const isGranted = needed.every((name) => answers[name] === RESULTS.GRANTED);
  if (!isGranted) refusedAtMs = Date.now();
  return isGranted;
};

const createWifiConnection = (clock) => (options) => {
  const socket = TcpSocket.createConnection({ ...options, interface: "wifi" });
  // The library binds the process as it starts to connect, and a failing attempt takes seconds.
  clock.after(RELEASE_AFTER_MS, releaseProcess);
  socket.on("connect", releaseProcess);
  socket.on("error", releaseProcess);
  return socket;
};

export const hasRadios = true;

export const createRadios = (clock) => ({
  ble: createBleTransport({ getManager, isPermitted }),
  tcp: createTcpTransport({
    clock,
    createConnection: createWifiConnection(clock),
    asksForLocalNetwork: Platform.OS === "ios",
  }),
  wifi,
});
