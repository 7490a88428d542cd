import { DeviceError } from "../../../core/devices/deviceError.js";
import { createHttpClient } from "./transports/httpClient.js";

/**
 * One attempt at talking to a device: what an adapter is given to work with. Whatever is opened,
 * started or awaited through the link ends with it, so an adapter has no clean-up of its own.
 */
export const createLink = ({ record, transports, clock, onEnd, onBytes, ...supervisor }) => {
  const cleanUps = new Set();
  let endedBy = null;

  const fail = (error) => {
    if (endedBy) return;
    endedBy = error;
    const closing = [...cleanUps].map(async (cleanUp) => cleanUp());
    cleanUps.clear();
    onEnd(error, Promise.allSettled(closing));
  };

  /** Runs `cleanUp` when the link ends. Returns a function that withdraws it. */
  const onClose = (cleanUp) => {
    if (endedBy) cleanUp();
    else cleanUps.add(cleanUp);
    return () => cleanUps.delete(cleanUp);
  };

  /** `promise`, unless `ms` pass or the link ends first. */
  const within = (ms, promise, problem = "noAnswer") =>
    new Promise((resolve, reject) => {
      const stopTimer = clock.after(ms, () => settle(reject)(new DeviceError(problem)));
      const abort = () => settle(reject)(endedBy);
      const settle = (finish) => (value) => {
        stopTimer();
        cleanUps.delete(abort);
        finish(value);
      };
      promise.then(settle(resolve), settle(reject));
      onClose(abort);
    });

  const wait = (ms) =>
    within(ms, new Promise(() => {})).catch(() => {
      if (endedBy) throw endedBy;
    });

  const whileOpen =
    (action) =>
    (...args) => {
      if (!endedBy) action(...args);
    };

  /** Wraps a receiver of bytes: they prove the device alive, and a throw ends only this link. */
  const receiving = (onData) =>
    whileOpen((bytes) => {
      onBytes();
      try {
        onData(bytes);
      } catch (error) {
        fail(error);
      }
      clock.catchUp();
    });

  const openGatt = async () => {
    const gatt = await transports.ble.connect(record.address, fail);
    if (endedBy) {
      await gatt.close();
      throw endedBy;
    }
    onClose(gatt.close);
    return { ...gatt, subscribe: (uuid, onData) => gatt.subscribe(uuid, receiving(onData)) };
  };

  const opener =
    (transport) =>
    async (address, onData, onDrop = fail) => {
      if (endedBy) throw endedBy;
      if (!transport) throw new DeviceError("needsAndroid");
      const socket = await transport.connect(address, receiving(onData), onDrop);
      const withdraw = onClose(socket.close);
      if (endedBy) throw endedBy;
      return { write: socket.write, close: () => withdraw() && socket.close() };
    };

  const link = {
    record,
    transports,
    clock,
    emit: whileOpen(supervisor.emit),
    report: whileOpen(supervisor.report),
    count: supervisor.count,
    excuseSilence: whileOpen(supervisor.excuseSilence),
    fail,
    onClose,
    within,
    wait,
    run: (task) => void task().catch(fail),
    openGatt,
    openTcp: opener(transports.tcp),
    openClassic: opener(transports.classic),
  };
  return { ...link, httpGet: createHttpClient(link) };
};
