// The Android half of react-native-bluetooth-classic. The iOS build leaves it out.
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

/** `peer` is a simulated device's byte stream. `crashes` lists throws that would end the app. */
export const classic = { peer: null, isOn: true, bonded: [], crashes: [] };
let link = null;

const refusal = (code) => Object.assign(new Error(code), { code });
const checkOn = () => {
  if (!classic.isOn) throw refusal("BLUETOOTH_NOT_ENABLED");
};
const connected = () => {
  checkOn();
  if (!link) throw refusal("NOT_CURRENTLY_CONNECTED");
  return link;
};

const takeMessage = (from) => {
  const end = from.delimiter ? from.held.indexOf(from.delimiter) : from.held.length;
  if (end < 0) return null;
  const message = from.held.slice(0, end);
  from.held = from.held.slice(end + from.delimiter.length);
  return message;
};

const nativeHalf = {
  getBondedDevices: async () => checkOn() ?? classic.bonded,
  connectToDevice: async (address, { delimiter = "\n", charset }) => {
    checkOn();
    const opened = { delimiter, held: "" };
    const onData = (bytes) => {
      opened.held += Buffer.from(bytes).toString(charset === "ISO-8859-1" ? "latin1" : "ascii");
      const data = opened.isHeard && takeMessage(opened);
      if (data) DeviceEventEmitter.emit(`DEVICE_READ@${address}`, { data });
    };
    opened.stream = await classic.peer.connect(address, onData, () => (link = null));
    link = classic.dropsAtOnce ? null : opened;
    return { address };
  },
  readFromDevice: async () => takeMessage(connected()),
  writeToDevice: async (_, text) => connected().stream.write(Buffer.from(text, "base64")),
  disconnectFromDevice: async () => {
    connected().stream.close();
    link = null;
  },
  addListener: (event) => (link ? (link.isHeard = true) : classic.crashes.push(event)),
  removeListener: () => link && (link.isHeard = false),
};

if (Platform.OS === "android") NativeModules.RNBluetoothClassic = nativeHalf;
