import { EventEmitter } from "eventemitter3";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import { logDiagnostic } from "../../diagnosticLog.js";
import { askUnlessHeld } from "./permissionPrompts.js";

const TASK = "session-location";
const ANDROID_13 = 33;
// On Android each of the task's fixes is a scheduled job, and an app may schedule 250 a minute.
const TASK_INTERVAL_MS = 400;

// Any lower accuracy makes Android hold back fixes until the phone has moved 25 m or more.
export const EVERY_FIX = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0 };

/** Emits `location` for each of the task's fixes. */
export const backgroundFixes = new EventEmitter();

let wanted = null;
let isRunning = false;
let turn = Promise.resolve();
let hasAskedToNotify = false;

export const isBackgroundRunning = () => isRunning;

const matchTaskToWish = async () => {
  if (wanted) {
    const { title, body } = wanted.notice;
    await Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_FIX,
      timeInterval: TASK_INTERVAL_MS,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    isRunning = true;
  } else {
    isRunning = false;
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  }
};

const noteFailure = ({ code }) => logDiagnostic("device phone", "backgroundFailed", { code });

// In turn, so that a quick Stop cannot overtake the start and leave the service running.
const update = () => (turn = turn.then(matchTaskToWish).catch(noteFailure));

TaskManager.defineTask(TASK, async ({ data }) => {
  // The system restarts the task of an app that it killed; with no session it only drains the battery.
  if (!wanted) return update();
  data?.locations.forEach((location) => backgroundFixes.emit("location", location));
});

/** Android hides the recording notice until this is allowed, and shows it when it is posted again. */
const askToNotify = async () => {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13 || hasAskedToNotify) return;
  hasAskedToNotify = true;
  const { POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
  await askUnlessHeld(
    () => PermissionsAndroid.check(POST_NOTIFICATIONS),
    async () => {
      await PermissionsAndroid.request(POST_NOTIFICATIONS);
      isRunning = false;
      if (AppState.currentState === "active") await update();
    },
  );
};

/** Keeps the app and its locations running behind a phone call or a locked screen. */
export const startBackgroundLocation = (notice) => {
  wanted?.returns.remove();
  // Android refuses to start the service from the background, so it is tried again on return.
  const returns = AppState.addEventListener("change", (state) => {
    if (state === "active" && !isRunning) update();
  });
  wanted = { notice, returns };
  return update().then(askToNotify).catch(noteFailure);
};

export const stopBackgroundLocation = () => {
  wanted?.returns.remove();
  wanted = null;
  return update();
};
