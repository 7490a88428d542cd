const LOW_LATENCY = 2;
const LOOK_MS = 4000;
// Android ignores an app's scans once it has started five in 30 s.
const MIN_START_GAP_MS = 8000;

/** Shares ble-plx's one scan among the Add device list and the devices that are being looked for. */
export const createBleScanner = (clock) => {
  const listeners = new Set();
  let startedAtMs = -Infinity;

  const tellAll = (error, device) => [...listeners].forEach((listener) => listener(error, device));

  /** Calls `listener(error, device)` until the returned function is called. */
  const listen = (manager, listener) => {
    if (listeners.add(listener).size === 1) {
      startedAtMs = clock.now();
      manager.startDeviceScan(null, { scanMode: LOW_LATENCY }, tellAll).catch(tellAll);
    }
    return () => {
      const wasLast = listeners.delete(listener) && listeners.size === 0;
      if (wasLast) manager.stopDeviceScan().catch(() => {});
    };
  };

  /** Resolves when `address` has advertised, or after a few seconds. */
  const lookFor = (manager, address) =>
    new Promise((resolve) => {
      if (listeners.size === 0 && clock.now() - startedAtMs < MIN_START_GAP_MS) return resolve();
      const end = () => {
        stopTimer();
        stopListening();
        resolve();
      };
      const stopTimer = clock.after(LOOK_MS, end);
      const stopListening = listen(manager, (error, device) => {
        if (error || device.id === address) end();
      });
    });

  return { listen, lookFor };
};
