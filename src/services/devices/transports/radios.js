import { AppState, PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import BluetoothClassic from "react-native-bluetooth-classic";
import TcpSocket from "react-native-tcp-socket";
import { askUnlessHeld } from "../phone/permissionPrompts.js";
import { createBleTransport } from "./bleTransport.js";
import { createClassicTransport } from "./classicTransport.js";
import { createTcpTransport } from "./tcpTransport.js";
import { releaseProcess, wifi } from "./wifi.js";

const isAndroid = Platform.OS === "android";
const ANDROID_12 = 31;
const RELEASE_AFTER_MS = 200;
const ASK_AGAIN_AFTER_MS = 60_000;

// Made on first use, because on iOS making it shows the Bluetooth prompt.
let manager = null;
const getManager = () => (manager ??= new BleManager());

let askedAtMs = -Infinity;
const isPermitted = async () => {
  if (!isAndroid) return true;
  const { PERMISSIONS } = PermissionsAndroid;
  const needed = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (Platform.Version >= ANDROID_12) {
    needed.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  const isHeld = async () =>
    (await Promise.all(needed.map((name) => PermissionsAndroid.check(name)))).every(Boolean);
  return askUnlessHeld(isHeld, async () => {
    // A retry every few seconds must not become a prompt every few seconds.
    if (performance.now() - askedAtMs < ASK_AGAIN_AFTER_MS) return;
    await PermissionsAndroid.requestMultiple(needed);
    askedAtMs = performance.now();
  });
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
  ble: createBleTransport({ getManager, isPermitted, mustScanFirst: isAndroid, clock }),
  // iOS lets an app use Bluetooth Classic only with the leave of each device's maker.
  classic: isAndroid
    ? createClassicTransport({
        library: BluetoothClassic,
        isPermitted,
        isInFront: () => AppState.currentState !== "background",
        clock,
      })
    : null,
  tcp: createTcpTransport({
    clock,
    createConnection: createWifiConnection(clock),
    asksForLocalNetwork: Platform.OS === "ios",
  }),
  wifi,
});
