import * as Location from "expo-location";
import { AppState, Platform } from "react-native";
import { backgroundFixes, EVERY_FIX, isBackgroundRunning } from "./backgroundLocation.js";
import { withAndroidUnknowns, withoutRepeats } from "./locationStream.js";
import { askUnlessHeld } from "./permissionPrompts.js";

export { startBackgroundLocation, stopBackgroundLocation } from "./backgroundLocation.js";
export { watchMotion } from "./phoneMotion.js";

const isAndroid = Platform.OS === "android";
// GPS needs none of Google's "Location Accuracy", and refusing its dialog would end the request.
const NO_DIALOG = { mayShowUserSettingsDialog: false };
const BACKLOG_FIRST_MS = 1500;

const describe = async ({ granted, status, canAskAgain, ios, android }) => {
  if (!granted) return { state: status === "denied" ? "denied" : "undetermined", canAskAgain };
  if (!(await Location.hasServicesEnabledAsync())) return { state: "servicesOff", canAskAgain };
  const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return { state: isApproximate ? "approximate" : "granted", canAskAgain };
};

/** `{state, canAskAgain}`; state is granted, approximate, denied, undetermined or servicesOff. */
export const locationPermission = async () =>
  describe(await Location.getForegroundPermissionsAsync());

export const requestLocationPermission = async () => {
  const isHeld = async () =>
    ["granted", "servicesOff"].includes((await locationPermission()).state);
  await askUnlessHeld(isHeld, Location.requestForegroundPermissionsAsync);
  return locationPermission();
};

// A lower accuracy leaves GPS out on Android, and finds nothing without "Location Accuracy".
export const readLocation = () =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, ...NO_DIALOG });

/** Joins the prompt foreground watch and the background task into one stream. */
export const watchLocation = async (onLocation) => {
  const take = withoutRepeats(isAndroid ? withAndroidUnknowns(onLocation) : onLocation);
  // Android's watch starts again with the app, and would overtake the fixes that the task still holds.
  let returnedAtMs = -Infinity;
  const isBacklogFirst = () =>
    isAndroid && isBackgroundRunning() && performance.now() - returnedAtMs < BACKLOG_FIRST_MS;

  const watch = await Location.watchPositionAsync(
    { ...EVERY_FIX, ...NO_DIALOG, timeInterval: 100 },
    (location) => isBacklogFirst() || take(location),
  );
  const returns = AppState.addEventListener("change", () => (returnedAtMs = performance.now()));
  backgroundFixes.on("location", take);
  return () => {
    watch.remove();
    returns.remove();
    backgroundFixes.off("location", take);
  };
};
