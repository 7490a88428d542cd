import { Platform } from "react-native";
import WifiManager from "react-native-wifi-reborn";
import { DeviceError } from "../../../../core/devices/deviceError.js";

const isAndroid = Platform.OS === "android";
const PROBLEMS = {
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

export const wifi = {
  /** iOS rejoins a network that comes back; Android forgets one that an app asked for. */
  rejoinsByItself: !isAndroid,
  currentSsid: () => WifiManager.getCurrentWifiSSID().catch(() => null),
  join: async ({ ssid, password }) => {
    try {
      await WifiManager.connectToProtectedWifiSSID({ ssid, password: password || null });
    } catch (error) {
      throw new DeviceError(PROBLEMS[error.code] ?? "wifiNotFound", error);
    } finally {
      await releaseProcess();
    }
  },
  leave: (ssid) => (isAndroid ? WifiManager.disconnect() : WifiManager.disconnectFromSSID(ssid)),
};
