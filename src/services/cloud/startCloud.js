import { AppState } from "react-native";
import { t } from "../../../core/text/i18n.js";
import { isOnDeviceWifi, onDeviceWifiChange } from "../devices/deviceService.js";
import { showNotice } from "../noticeService.js";
import { queryClient } from "../queryClient.js";
import { account, cloudReady, ledger, network, noteFailure, onDeviceWifi } from "./cloudService.js";
import { cloudSync, transfers } from "./transferService.js";

const report = noteFailure("upkeepFailed");

const catchUp = async () => {
  await network.refresh();
  transfers.refresh();
  cloudSync.checkIfStale();
};

/** Runs the transfer queue and the backup, and keeps the data policy's facts current. */
export const startCloud = () => {
  onDeviceWifi.set(isOnDeviceWifi());
  onDeviceWifiChange(onDeviceWifi.set);
  cloudReady().then(cloudSync.start).then(cloudSync.checkIfStale).catch(report);
  AppState.addEventListener("change", (state) =>
    state === "active" ? catchUp().catch(report) : ledger.save(),
  );
  account.subscribe((now) => now || queryClient.removeQueries({ queryKey: ["cloud"] }));
  account.endedFor.subscribe((handle) => handle && showNotice(t("cloud:account.ended"), "danger"));
};
