import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { networkCost } from "../../src/services/cloud/dataPolicy.js";
import { createNetworkMonitor } from "../../src/services/cloud/networkMonitor.js";
import { secretStore } from "../../src/services/secretStore";
import { createObservable } from "../../src/utils/observable.js";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDevice",
  setItemAsync: jest.fn(),
}));

const wifi = (details) => ({ type: "wifi", isConnected: true, isInternetReachable: true, details });

test("NetInfo is told not to poll an outside host", () => {
  const [[configuration]] = NetInfo.configure.mock.calls;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test("Android trusts a new Wi-Fi and iOS asks, unless it is a device's own", () => {
  const onDeviceWifi = createObservable(false);
  const network = createNetworkMonitor(onDeviceWifi);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const onChange = jest.fn();
  network.subscribe(onChange);
  const cost = () => networkCost(network.get(), { networks: {} });

  expect(cost()).toBe("metered");
  report(wifi({ ssid: "Paddock", strength: 80 }));
  report(wifi({ ssid: "Paddock", strength: 60 }));
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(cost()).toBe(Platform.OS === "ios" ? "unasked" : "unmetered");
  onDeviceWifi.set(true);
  expect(cost()).toBe("metered");
});

test("the token goes to the keychain, for this phone only", async () => {
  await secretStore.write("account", "token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("account", "token", {
    keychainAccessible: "thisDevice",
  });
});
