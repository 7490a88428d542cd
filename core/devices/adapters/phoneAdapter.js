import { DeviceError } from "../deviceError.js";
import { fixFromLocation } from "../protocols/locationFix.js";

const PROBLEMS = {
  denied: "locationDenied",
  undetermined: "locationNotAsked",
  approximate: "locationApproximate",
  servicesOff: "locationOff",
};
const STALE_MS = 2000;

export const phoneAdapter = async (link) => {
  const { phone } = link.transports;
  const { state } = await phone.locationPermission();
  if (PROBLEMS[state]) throw new DeviceError(PROBLEMS[state]);

  let lastMs = null;
  const onLocation = (location) => {
    const fix = fixFromLocation(location);
    if (!fix || fix.tMs <= lastMs) return;
    // A watch opens with the last known position, however old.
    const isRemembered = lastMs === null && link.clock.now() - fix.tMs > STALE_MS;
    lastMs = fix.tMs;
    if (!isRemembered) link.emit({ fix });
  };
  link.onClose(await phone.watchLocation(onLocation));
  link.onClose(phone.watchMotion((channels) => link.emit({ channels })));
};
