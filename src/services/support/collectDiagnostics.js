import Constants from "expo-constants";
import { PermissionsAndroid, Platform } from "react-native";
import { account, dataPolicy, network, traffic } from "../cloud/cloudService.js";
import { locationPermission } from "../devices/phone/phoneSensors";
import { readDiagnostics } from "../diagnosticLog.js";
import { db } from "../logbook/database.js";
import { writeDiagnostics } from "./diagnosticsReport.js";
import { readLogbookFacts } from "./logbookFacts.js";

const ANDROID_12 = 31;

// Elsewhere these show among the events, once the app has tried to use them.
const androidPermissions = async () => {
  const { PERMISSIONS } = PermissionsAndroid;
  const isHeld = (permission) => PermissionsAndroid.check(permission);
  return {
    camera: await isHeld(PERMISSIONS.CAMERA),
    microphone: await isHeld(PERMISSIONS.RECORD_AUDIO),
    bluetooth: Platform.Version < ANDROID_12 || (await isHeld(PERMISSIONS.BLUETOOTH_CONNECT)),
  };
};

/** The diagnostics of this phone as they are now. It asks for no permission. */
export const collectDiagnostics = async () => {
  const logbook = await readLogbookFacts(db);
  const { online, type, name } = network.get();
  const { rules, mobileDataPaused, networks } = dataPolicy.get();
  const permissions = {
    location: (await locationPermission()).state,
    ...(Platform.OS === "android" && (await androidPermissions())),
  };
  return writeDiagnostics({
    sections: {
      App: [
        {
          version: Constants.expoConfig?.version,
          platform: Platform.OS,
          osVersion: Platform.OS === "web" ? null : Platform.Version,
          signedIn: account.get() !== null,
        },
      ],
      Permissions: [permissions],
      "Network and data policy": [
        { online, type, metered: traffic.isMetered(), mobileDataPaused },
        rules,
      ],
      ...logbook.sections,
    },
    events: readDiagnostics(),
    privateTexts: [
      account.get()?.token,
      name,
      ...Object.keys(networks).map((id) => id.match(/^wifi:(.+)/s)?.[1]),
      ...logbook.privateTexts,
    ],
  });
};
