import { createClock } from "../../../core/devices/clock.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { createLazyPlayback } from "../../../core/devices/simulators/playback.js";
import { simulatedFixes } from "../../../core/devices/simulators/simulatedDrive.js";
import { t } from "../../../core/text/i18n.js";
import { newId } from "../../utils/ids.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { db } from "../logbook/database.js";
import { secretStore } from "../secretStore";
import { rememberCarSetup } from "./carSetupMemory.js";
import { createDeviceHub } from "./deviceHub.js";
import { createDeviceStore } from "./deviceStore.js";
import { openFeed } from "./feed/openFeed.js";
import * as phone from "./phone/phoneSensors";
import { createRadios, hasRadios } from "./transports/radios";

const clock = createClock();
const radios = createRadios(clock);

export { hasRadios };
export const scanBluetooth = radios.ble.scan;
/** Undefined where there is no Bluetooth Classic. */
export const listPairedDevices = radios.classic?.listPaired;

export const deviceHub = createDeviceHub({
  store: createDeviceStore({ db, secrets: secretStore }),
  transports: { ...radios, phone, newId },
  clock,
  log: logDiagnostic,
  onCarSetup: rememberCarSetup,
  playback: createLazyPlayback(simulatedFixes, clock),
});

/**
 * One position source and every channel of a session's devices, until `close`. Their clock, `now`,
 * starts at the wall clock's epoch ms and is not moved when that is set.
 * Calls `onFix`, `onChannels`, `onGap({deviceId, fromMs, toMs})` and
 * `onStatus({positionSourceId, devices})`.
 */
export const openSessionFeed = (options) => {
  const feed = openFeed({ hub: deviceHub, clock }, options);
  const notice = t("devices:backgroundNotice", { returnObjects: true });
  phone.startBackgroundLocation(notice);
  return {
    now: feed.now,
    close: () => {
      feed.close();
      phone.stopBackgroundLocation();
    },
  };
};

/** Whether the phone's Wi-Fi is a device's own network, which has no internet. */
export const isOnDeviceWifi = deviceHub.isOnDeviceWifi;

export const onDeviceWifiChange = (listener) => {
  let last = isOnDeviceWifi();
  const review = () => last !== isOnDeviceWifi() && listener((last = !last));
  deviceHub.events.on("wifi", review).on("status", review);
};

// Passwords stay out of the store.
const forDisplay = ({ options: { ssid, simulated, car }, ...record }) => ({
  ...record,
  model: PROTOCOLS[record.protocol].label,
  reads: PROTOCOLS[record.protocol].reads ?? [],
  options: { ssid, simulated, car },
});

/** Loads the paired devices, and reports their list and their status from then on. */
export const startDevices = ({ onDevicesListed, onDevicesMeasured }) => {
  const list = (error) =>
    onDevicesListed({
      records: deviceHub.records().map(forDisplay),
      snapshots: deviceHub.snapshots(),
      loadError: error?.message ?? null,
    });
  deviceHub.events.on("records", list).on("status", () => onDevicesMeasured(deviceHub.snapshots()));
  deviceHub.load().then(() => list(), list);
};
