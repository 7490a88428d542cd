import { execFileSync } from "node:child_process";

let ios;
let android;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { env });
  const { modResults } = JSON.parse(json)._internal;
  [ios, android] = [modResults.ios.infoPlist, modResults.android.manifest.manifest];
});

test("iOS asks for what the app uses, says why, and asks for nothing else", () => {
  const reasons = Object.entries(ios).filter(([key]) => key.endsWith("UsageDescription"));
  expect(reasons.map(([key]) => key.replace(/^NS|UsageDescription$/g, "")).sort()).toEqual([
    "BluetoothAlways",
    "Camera",
    "LocalNetwork",
    "LocationAlwaysAndWhenInUse",
    "LocationWhenInUse",
    "Microphone",
    "Motion",
    "PhotoLibraryAdd",
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/^Lap Timer /);
});

test("iOS keeps location, speech and Bluetooth going in the background", () => {
  expect(ios.UIBackgroundModes).toEqual(
    expect.arrayContaining(["location", "audio", "bluetooth-central"]),
  );
});

test("iOS allows plain HTTP on the local network only", () => {
  expect(ios.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test("Android declares what the app uses, and strips what plugins would add", () => {
  const declared = [...android["uses-permission"], ...(android["uses-permission-sdk-23"] ?? [])];
  const namesOf = (isRemoved) =>
    declared
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(namesOf(false)).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "FOREGROUND_SERVICE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
    ]),
  );
  expect(namesOf(true)).toEqual(
    expect.arrayContaining([
      "ACCESS_BACKGROUND_LOCATION",
      "ACTIVITY_RECOGNITION",
      "READ_MEDIA_VIDEO",
    ]),
  );
});

test("a new phone gets the logbook and the settings", () => {
  expect(ios.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.application[0].$).toMatchObject({
    "android:allowBackup": "true",
    "android:dataExtractionRules": "@xml/extraction_rules",
    "android:fullBackupContent": "@xml/backup_rules",
  });
});
