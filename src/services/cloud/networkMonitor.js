import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";
import { createObservable } from "../../utils/observable.js";
import { UNKNOWN_NETWORK, describeNetwork } from "./describeNetwork.js";

// Left alone, NetInfo polls a Google address. Our own calls show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

/** The phone's connection. `onDeviceWifi` holds whether its Wi-Fi is a device's own. */
export const createNetworkMonitor = (onDeviceWifi) => {
  const network = createObservable(UNKNOWN_NETWORK);
  let latest = null;
  let connectionId = null;

  const publish = () => {
    if (!latest) return;
    const context = { platform: Platform.OS, connectionId, onDeviceWifi: onDeviceWifi.get() };
    const next = describeNetwork(latest, context);
    // Android also reports each change of signal strength.
    if (JSON.stringify(next) !== JSON.stringify(network.get())) network.set(next);
  };

  const accept = (state) => {
    const moved =
      state.type !== latest?.type || state.details?.ipAddress !== latest.details?.ipAddress;
    if (moved) connectionId = Date.now();
    latest = state;
    publish();
  };

  NetInfo.addEventListener(accept);
  onDeviceWifi.subscribe(publish);

  return {
    get: network.get,
    subscribe: network.subscribe,
    /** Asks the system anew: iOS sends no event for a change from one Wi-Fi to another. */
    refresh: async () => accept(await NetInfo.refresh()),
  };
};
