import { Platform } from "react-native";
import { account, addressOptions, network, serverUrl, traffic } from "../cloudService.js";
import { addressProblem } from "../serverAddress.js";
import { openLiveSocket } from "./liveSocket.js";

/** The app's own account, data policy and ledger, as `createLiveLink` takes them. */
export const liveNetwork = (path) => ({
  traffic,
  isOnline: () => network.get().online,
  now: () => performance.now(),
  connect: (handlers, query = "") => {
    const token = account.get()?.token;
    if (!token || addressProblem(serverUrl.get(), addressOptions)) return null;
    const url = serverUrl.get() + path + query;
    const canSetHeaders = Platform.OS !== "web";
    return openLiveSocket({ WebSocket, canSetHeaders, url, token, ...handlers });
  },
});
