import { DeviceError } from "../../../../core/devices/deviceError.js";
import { fixFromLocation } from "../../../../core/devices/protocols/locationFix.js";
import { locationPermission, readLocation, requestLocationPermission } from "./phoneSensors";

export { locationPermission, requestLocationPermission };

const POSITION_TIMEOUT_MS = 15_000;

/**
 * Where the phone is now, as a Fix. Asks for permission if need be; approximate is enough.
 * Rejects with `error.code` locationDenied, locationOff or noFix.
 */
export const currentPosition = async () => {
  const { state } = await requestLocationPermission();
  if (state === "servicesOff") throw new DeviceError("locationOff");
  if (state !== "granted" && state !== "approximate") throw new DeviceError("locationDenied");
  const fix = await new Promise((resolve) => {
    const timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
    readLocation()
      .then(fixFromLocation, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
  if (!fix) throw new DeviceError("noFix");
  return fix;
};
