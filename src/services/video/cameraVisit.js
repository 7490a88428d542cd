import { DeviceError } from "../../../core/devices/deviceError.js";

/** Time for a sleeping camera to wake, or one out of reach to be tried again. */
const CONNECT_MS = 20_000;

/** A held camera's controls, once it is connected. */
export const controlsOf = (device) =>
  new Promise((resolve, reject) => {
    const settle = () => {
      clearTimeout(timer);
      stopListening();
      if (device.controls()) resolve(device.controls());
      else reject(new DeviceError(device.snapshot().problem ?? "dropped"));
    };
    const timer = setTimeout(settle, CONNECT_MS);
    const stopListening = device.onStatus(() => device.controls() && settle());
    if (device.controls()) settle();
  });

/** Access to a camera's files until `close`. After a failure, the next `use` joins afresh. */
export const createCameraVisit = (deviceHub, deviceId) => {
  let held = null;
  let opening = null;

  const leave = async () => {
    const opened = opening;
    opening = null;
    // A camera that has gone away has already been left.
    await opened?.then((media) => media.close()).catch(() => {});
  };

  return {
    use: async (work) => {
      held ??= deviceHub.hold(deviceId);
      opening ??= controlsOf(held.device).then((controls) => controls.openMedia());
      try {
        return await work(await opening);
      } catch (error) {
        if (error instanceof DeviceError) await leave();
        throw error;
      }
    },
    close: async () => {
      const closing = held;
      held = null;
      await leave();
      closing?.release();
    },
  };
};
