import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import WifiManager from "react-native-wifi-reborn";
import { DeviceError } from "../../../../core/devices/deviceError.js";
import { wifiNetworkSchema } from "../deviceRecords.js";

const isAndroid = Platform.OS === "android";
// Android counts the time that its approval dialog is open.
const JOIN_SECONDS = 90;
const PROBLEMS = {
  couldNotEnableWifi: "wifiOff",
  userDenied: "wifiDeclined",
  invalidPassphrase: "wifiPassword",
  authenticationErrorOccurred: "wifiPassword",
  locationPermissionMissing: "locationDenied",
  locationPermissionDenied: "locationDenied",
  locationServicesOff: "locationOff",
};

/**
 * Joining a network, and opening a socket on Wi-Fi, each bind the whole Android process to it,
 * which cuts off mobile data. This undoes that; a socket that is already bound stays on Wi-Fi.
 */
export const releaseProcess = async () => {
  if (isAndroid) await WifiManager.forceWifiUsageWithOptions(false, { noInternet: false });
};

/**
 * Fetches `url` from the joined network, in native code: the socket library decodes every byte in
 * JavaScript, which is too slow for video. Gives `{sizeBytes, bytes}`, or `{sizeBytes, file}` for
 * more than `maxHeldBytes`.
 */
const download = async (url, { maxHeldBytes, onProgress, ...options }) => {
  const part = new File(Paths.cache, "device-download");
  let isKept = false;
  try {
    if (isAndroid) await WifiManager.forceWifiUsageWithOptions(true, { noInternet: true });
    await File.downloadFileAsync(url, part, {
      ...options,
      idempotent: true,
      onProgress: (progress) => {
        releaseProcess();
        onProgress(progress);
      },
    });
    isKept = part.size > maxHeldBytes;
    const content = isKept ? { file: { uri: part.uri } } : { bytes: await part.bytes() };
    return { sizeBytes: part.size, ...content };
  } finally {
    if (!isKept && part.exists) part.delete();
    await releaseProcess();
  }
};

export const wifi = {
  download,
  /** iOS rejoins a network that comes back; Android forgets one that an app asked for. */
  rejoinsByItself: !isAndroid,
  currentSsid: () => WifiManager.getCurrentWifiSSID().catch(() => null),
  join: async ({ ssid, password }) => {
    // Android throws on a name or password that it does not like, where nothing can catch it.
    if (!wifiNetworkSchema.safeParse({ ssid, wifiPassword: password ?? "" }).success) {
      throw new DeviceError("wifiUnjoinable");
    }
    try {
      await WifiManager.connectToProtectedWifiSSID({
        ssid,
        password: password || null,
        timeout: JOIN_SECONDS,
      });
    } catch (error) {
      throw new DeviceError(PROBLEMS[error.code] ?? "wifiNotFound", error);
    } finally {
      await releaseProcess();
    }
  },
  leave: (ssid) => (isAndroid ? WifiManager.disconnect() : WifiManager.disconnectFromSSID(ssid)),
};
