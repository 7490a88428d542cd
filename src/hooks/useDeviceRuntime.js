import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { PROTOCOLS } from "../../core/devices/protocolTable.js";
import { deviceHub } from "../services/devices/deviceService.js";
import { devicesListed, devicesMeasured } from "../store/devicesSlice.js";

// Passwords stay out of the store.
const forDisplay = ({ options: { ssid, simulated }, ...record }) => ({
  ...record,
  model: PROTOCOLS[record.protocol].label,
  options: { ssid, simulated },
});

/** Loads the paired devices, and keeps their list and status in the store. */
export const useDeviceRuntime = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const list = (error) =>
      dispatch(
        devicesListed({
          records: deviceHub.records().map(forDisplay),
          snapshots: deviceHub.snapshots(),
          loadError: error?.message ?? null,
        }),
      );
    const measure = () => dispatch(devicesMeasured(deviceHub.snapshots()));
    deviceHub.events.on("records", list).on("status", measure);
    deviceHub.load().then(() => list(), list);
    return () => void deviceHub.events.off("records", list).off("status", measure);
  }, [dispatch]);
};
