import { DeviceError } from "../../../../core/devices/deviceError.js";

const refuse = () => Promise.reject(new DeviceError("needsPhone"));

/** A page has no sockets, and no Bluetooth that reconnects unattended. It offers the simulators. */
export const hasRadios = false;

export const createRadios = () => ({
  ble: { connect: refuse, scan: () => () => {} },
  tcp: { connect: refuse },
  wifi: {
    rejoinsByItself: true,
    currentSsid: async () => null,
    join: refuse,
    leave: async () => {},
  },
});
