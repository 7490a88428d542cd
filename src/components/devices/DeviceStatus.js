import { useDeviceRetry } from "../../hooks/devices/useDevices.js";
import { DeviceBadges } from "./DeviceBadges.js";
import { ProblemBanner } from "./ProblemBanner.js";

/** A device's badges, and its problem if it has one. */
export const DeviceStatus = ({ device }) => {
  const retry = useDeviceRetry(device.id);
  return (
    <>
      <DeviceBadges device={device} />
      {device.problem && (
        <ProblemBanner
          problem={device.problem}
          subject={device.model}
          onRetry={device.status === "disconnected" ? retry.mutate : null}
        />
      )}
    </>
  );
};
