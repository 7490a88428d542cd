import { DeviceError } from "../deviceError.js";
import { findSerialPipe } from "../protocols/gatt.js";

// The payload that every BLE link carries, whatever MTU was agreed.
const PACKET_BYTES = 20;

/** The device's byte stream, over TCP, Bluetooth Classic or a BLE serial service, as `{write, gatt}`. */
export const openByteStream = async (link, onData) => {
  const { transport, address } = link.record;
  if (transport === "wifi") return link.openTcp(address, onData);
  if (transport === "classic") return link.openClassic(address, onData);
  const gatt = await link.openGatt();
  const pipe = findSerialPipe(gatt.characteristics);
  if (!pipe) throw new DeviceError("wrongDevice");
  gatt.subscribe(pipe.notify, onData);
  const write = (bytes) =>
    link.run(async () => {
      for (let at = 0; at < bytes.length; at += PACKET_BYTES) {
        await gatt.write(pipe.write, bytes.subarray(at, at + PACKET_BYTES));
      }
    });
  return { write, gatt };
};

/** For a device that takes one request at a time: `ask` waits for the next `answer`. */
export const createConversation = (link) => {
  let resolveAnswer = null;
  return {
    answer: (value) => resolveAnswer?.(value),
    /** Resolves to null when nothing comes in time. */
    ask: async (send, timeoutMs) => {
      const answered = new Promise((resolve) => (resolveAnswer = resolve));
      send();
      try {
        return await link.within(timeoutMs, answered, "unanswered");
      } catch (error) {
        if (error.code === "unanswered") return null;
        throw error;
      }
    },
  };
};
