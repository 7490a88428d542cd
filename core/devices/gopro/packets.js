// Open GoPro's framing: a message is cut into BLE packets of up to 20 bytes.
const PACKET_BYTES = 20;
const CONTINUATION = 0x80;
const COUNTER_MASK = 0x0f;
const LENGTH_MASK = 0x1f;
const EXTENDED_13 = 0x20;
/** Far above any answer that this app asks for. */
export const MAX_MESSAGE_BYTES = 8191;

export const toPackets = (message) => {
  const { length } = message;
  const header = length <= LENGTH_MASK ? [length] : [EXTENDED_13 | (length >> 8), length & 0xff];
  let taken = PACKET_BYTES - header.length;
  const packets = [Uint8Array.from([...header, ...message.slice(0, taken)])];
  for (let counter = 0; taken < length; counter += 1) {
    const body = message.slice(taken, (taken += PACKET_BYTES - 1));
    packets.push(Uint8Array.from([CONTINUATION | (counter & COUNTER_MASK), ...body]));
  }
  return packets;
};

const readStart = (packet) => {
  const form = packet[0] >> 5;
  const high = packet[0] & LENGTH_MASK;
  if (form === 0) return { length: high, headerBytes: 1 };
  if (form === 1) return { length: (high << 8) | packet[1], headerBytes: 2 };
  if (form === 2) return { length: (packet[1] << 8) | packet[2], headerBytes: 3 };
  return { length: 0 };
};

/**
 * Gives a function that takes one characteristic's packets, and returns each message as it
 * completes. A message with a packet missing is dropped, and `onFault` is told.
 */
export const createReassembler = (onFault = () => {}) => {
  let pending = null;
  const drop = (reason) => {
    pending = null;
    onFault(reason);
    return null;
  };

  return (packet) => {
    if (packet.length === 0) return null;
    let body;
    if (packet[0] & CONTINUATION) {
      if (!pending) return drop("continuation with no start");
      // A lost packet shows as a message that never reaches its length.
      body = packet.subarray(1);
    } else {
      if (pending) drop("message cut short");
      const { length, headerBytes } = readStart(packet);
      if (length === 0 || length > MAX_MESSAGE_BYTES) return drop("bad length");
      pending = { message: new Uint8Array(length), filled: 0 };
      body = packet.subarray(headerBytes);
    }

    const { message, filled } = pending;
    if (filled + body.length > message.length) return drop("message too long");
    message.set(body, filled);
    pending.filled += body.length;
    if (pending.filled < message.length) return null;
    pending = null;
    return message;
  };
};
