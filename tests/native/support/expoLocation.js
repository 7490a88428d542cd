// expo-location and expo-task-manager, refusing and pausing as their Android halves do.
import { AppState, Platform } from "react-native";
import { expoPermission, permissions } from "./phoneSystem.js";

const isAndroid = Platform.OS === "android";
const JOBS_A_MINUTE = 250;

export const { Accuracy, ActivityType } = jest.requireActual("expo-location");
export const [getForegroundPermissionsAsync, requestForegroundPermissionsAsync] =
  expoPermission("location");
export const hasServicesEnabledAsync = async () => true;

/** `task` holds the running task's options. With `heldJobs` set to a list, its fixes wait there. */
export const gps = { hasLocationAccuracy: true, task: null, isNoticeShown: false, heldJobs: null };
const watches = new Set();
let jobTimes = [];

export const defineTask = (_, run) => (gps.runTask = (locations) => run({ data: { locations } }));

export const watchPositionAsync = async ({ mayShowUserSettingsDialog = true }, listener) => {
  if (isAndroid && !gps.hasLocationAccuracy && mayShowUserSettingsDialog) {
    throw new Error("Location request failed due to unsatisfied device settings");
  }
  watches.add(listener);
  return { remove: () => watches.delete(listener) };
};

export const startLocationUpdatesAsync = async (_, options) => {
  if (isAndroid && AppState.currentState !== "active") {
    throw new Error(
      "Foreground service cannot be started when the application is in the background",
    );
  }
  gps.task = options;
  gps.isNoticeShown = !isAndroid || permissions.held.has("android.permission.POST_NOTIFICATIONS");
  jobTimes = [];
};
export const hasStartedLocationUpdatesAsync = async () => gps.task !== null;
export const stopLocationUpdatesAsync = async () => void (gps.task = null);

const isJobAllowed = () => {
  const nowMs = performance.now();
  if (nowMs - jobTimes.at(-1) < gps.task.timeInterval) return false;
  jobTimes = [...jobTimes.filter((atMs) => nowMs - atMs < 60_000), nowMs];
  return jobTimes.length <= JOBS_A_MINUTE;
};

/** The receiver has found a position. */
export const locate = (location) => {
  if (!isAndroid || AppState.currentState === "active") watches.forEach((watch) => watch(location));
  if (!gps.task || (isAndroid && !isJobAllowed())) return;
  if (gps.heldJobs) gps.heldJobs.push(location);
  else gps.runTask([location]);
};
