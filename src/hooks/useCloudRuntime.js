import { useEffect } from "react";
import { AppState } from "react-native";
import {
  account,
  cloudReady,
  dataPolicy,
  ledger,
  network,
  noteFailure,
  onDeviceWifi,
  sessionRunning,
} from "../services/cloud/cloudService.js";
import { cloudSync, transfers } from "../services/cloud/transferService.js";
import { isOnDeviceWifi, onDeviceWifiChange } from "../services/devices/deviceService.js";
import { logbookEvents } from "../services/logbook/database.js";
import { queryClient } from "../services/queryClient.js";

const report = noteFailure("upkeepFailed");

const dropOrphans = () => cloudSync.dropOrphanedTransfers().catch(report);

const onWrite = (table) => table === "sessions" && dropOrphans();

// A "Send now" from before must not outlast a later pause of mobile data, or a new session.
const withdrawIf = (isDue) => isDue && transfers.withdrawApprovals().catch(report);

const onAppState = (state) =>
  state === "active" ? network.refresh().catch(report) : ledger.save();

/** Runs the transfer queue, and keeps the data policy's facts current. */
export const useCloudRuntime = () => {
  useEffect(() => {
    onDeviceWifi.set(isOnDeviceWifi());
    cloudReady().then(transfers.start).then(dropOrphans).catch(report);
    logbookEvents.on("write", onWrite);
    const appState = AppState.addEventListener("change", onAppState);
    const stops = [
      onDeviceWifiChange(onDeviceWifi.set),
      sessionRunning.subscribe(withdrawIf),
      dataPolicy.subscribe((policy) => withdrawIf(policy.mobileDataPaused)),
      account.subscribe((now) => now || queryClient.removeQueries({ queryKey: ["cloud"] })),
    ];
    return () => {
      stops.forEach((stop) => stop());
      appState.remove();
      logbookEvents.off("write", onWrite);
      transfers.stop();
    };
  }, []);
};
