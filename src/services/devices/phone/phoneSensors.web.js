import { STANDARD_GRAVITY } from "../../../../core/utils/geo.js";

const STATES = { granted: "granted", denied: "denied", prompt: "undetermined" };

export const locationPermission = async () => {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return { state: STATES[state], canAskAgain: state === "prompt" };
};

export const readLocation = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 60_000 }),
  );

// A browser asks when a position is first read.
export const requestLocationPermission = async () => {
  const before = await locationPermission();
  if (!before.canAskAgain) return before;
  const isRefused = await readLocation().then(
    () => false,
    (error) => error.code === error.PERMISSION_DENIED,
  );
  return { state: isRefused ? "denied" : "granted", canAskAgain: false };
};

export const watchLocation = async (onLocation) => {
  const watch = navigator.geolocation.watchPosition(onLocation, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(watch);
};

// A page cannot ask to run in the background.
export const startBackgroundLocation = async () => {};
export const stopBackgroundLocation = async () => {};

export const watchMotion = (rows) => {
  const listener = ({ timeStamp, accelerationIncludingGravity: force, rotationRate: turn }) => {
    if (typeof force?.x !== "number") return;
    rows.addForce(timeStamp, ...[force.x, force.y, force.z].map((axis) => axis / STANDARD_GRAVITY));
    if (typeof turn?.alpha === "number") rows.addRotation(turn.alpha, turn.beta, turn.gamma);
  };
  window.addEventListener("devicemotion", listener);
  return () => window.removeEventListener("devicemotion", listener);
};
