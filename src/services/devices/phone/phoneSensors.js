import { EventEmitter } from "eventemitter3";
import * as Location from "expo-location";
import { Accelerometer, Gyroscope } from "expo-sensors";
import * as TaskManager from "expo-task-manager";
import { RADIANS_PER_DEGREE } from "../../../../core/utils/geo.js";

const BACKGROUND_TASK = "session-location";
const MOTION_INTERVAL_MS = 50;
// Any lower accuracy makes Android hold back fixes until the phone has moved 25 m or more.
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 100,
};

const background = new EventEmitter();
let isBackgroundWanted = false;

const stopBackgroundTask = async () => {
  if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_TASK)) {
    await Location.stopLocationUpdatesAsync(BACKGROUND_TASK);
  }
};

TaskManager.defineTask(BACKGROUND_TASK, async ({ data }) => {
  // The system restarts the task of an app that it killed; with no session it only drains the battery.
  if (!isBackgroundWanted) return stopBackgroundTask();
  data?.locations.forEach((location) => background.emit("location", location));
});

const describe = async ({ granted, status, canAskAgain, ios, android }) => {
  if (!granted) return { state: status === "denied" ? "denied" : "undetermined", canAskAgain };
  if (!(await Location.hasServicesEnabledAsync())) return { state: "servicesOff", canAskAgain };
  const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return { state: isApproximate ? "approximate" : "granted", canAskAgain };
};

/** `{state, canAskAgain}`; state is granted, approximate, denied, undetermined or servicesOff. */
export const locationPermission = async () =>
  describe(await Location.getForegroundPermissionsAsync());

export const requestLocationPermission = async () =>
  describe(await Location.requestForegroundPermissionsAsync());

export const readLocation = () =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });

/** A location may arrive twice: from the prompt foreground watch, and from the background task. */
export const watchLocation = async (onLocation) => {
  const watch = await Location.watchPositionAsync(EVERY_FIX, onLocation);
  background.on("location", onLocation);
  return () => {
    watch.remove();
    background.off("location", onLocation);
  };
};

/** Keeps the app and its locations running behind a phone call or a locked screen. */
export const startBackgroundLocation = (notice) => {
  isBackgroundWanted = true;
  return Location.startLocationUpdatesAsync(BACKGROUND_TASK, {
    ...EVERY_FIX,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });
};

export const stopBackgroundLocation = () => {
  isBackgroundWanted = false;
  return stopBackgroundTask();
};

export const watchMotion = (onChannels) => {
  let rotation = null;
  Accelerometer.setUpdateInterval(MOTION_INTERVAL_MS);
  Gyroscope.setUpdateInterval(MOTION_INTERVAL_MS);
  const watches = [
    Gyroscope.addListener(({ x, y, z }) => {
      rotation = {
        phoneXDps: x / RADIANS_PER_DEGREE,
        phoneYDps: y / RADIANS_PER_DEGREE,
        phoneZDps: z / RADIANS_PER_DEGREE,
      };
    }),
    Accelerometer.addListener(({ x, y, z }) =>
      onChannels({ phoneXG: x, phoneYG: y, phoneZG: z, ...rotation }),
    ),
  ];
  return () => watches.forEach((watch) => watch.remove());
};
