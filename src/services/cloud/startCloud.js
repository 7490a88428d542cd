import { AppState } from "react-native";
import { isOnDeviceWifi, onDeviceWifiChange } from "../devices/deviceService.js";
import { logbookEvents } from "../logbook/database.js";
import { queryClient } from "../queryClient.js";
import { sessionRunning } from "../runningSession.js";
import {
  account,
  cloudReady,
  dataPolicy,
  ledger,
  network,
  noteFailure,
  onDeviceWifi,
} from "./cloudService.js";
import { cloudSync, transfers } from "./transferService.js";

const report = noteFailure("upkeepFailed");

const dropOrphans = () => cloudSync.dropOrphanedTransfers().catch(report);

// A "Send now" from before must not outlast a later pause of mobile data, or a new session.
const withdrawIf = (isDue) => isDue && transfers.withdrawApprovals().catch(report);

/** Runs the transfer queue, and keeps the data policy's facts current. */
export const startCloud = () => {
  onDeviceWifi.set(isOnDeviceWifi());
  onDeviceWifiChange(onDeviceWifi.set);
  cloudReady().then(transfers.start).then(dropOrphans).catch(report);
  logbookEvents.on("write", (table) => table === "sessions" && dropOrphans());
  AppState.addEventListener("change", (state) =>
    state === "active" ? network.refresh().catch(report) : ledger.save(),
  );
  sessionRunning.subscribe(withdrawIf);
  dataPolicy.subscribe((policy) => withdrawIf(policy.mobileDataPaused));
  account.subscribe((now) => now || queryClient.removeQueries({ queryKey: ["cloud"] }));
};
