import { DeviceError } from "../deviceError.js";
import { fixFromLocation } from "../protocols/locationFix.js";
import { createMotionRows } from "../protocols/motionRows.js";

const PROBLEMS = {
  denied: "locationDenied",
  undetermined: "locationNotAsked",
  approximate: "locationApproximate",
  servicesOff: "locationOff",
};
const STALE_MS = 2000;
// An age past this, or below zero, is more likely a wall clock that differs from GPS time.
const MAX_AGE_MS = 1000;

export const phoneAdapter = async (link) => {
  const { phone } = link.transports;
  const { state } = await phone.locationPermission();
  if (PROBLEMS[state]) throw new DeviceError(PROBLEMS[state]);

  let isFirst = true;
  const onLocation = (location) => {
    const fix = fixFromLocation(location);
    if (!fix) return;
    const ageMs = link.clock.wallNow() - fix.tMs;
    // A watch opens with the last known position, however old.
    const isRemembered = isFirst && ageMs > STALE_MS;
    isFirst = false;
    if (!isRemembered) link.emit({ fix, ageMs: ageMs > 0 && ageMs < MAX_AGE_MS ? ageMs : 0 });
  };
  link.onClose(await phone.watchLocation(onLocation));
  link.onClose(phone.watchMotion(createMotionRows(link.clock, link.emit)));
};
