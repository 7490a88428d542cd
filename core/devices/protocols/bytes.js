import { Buffer } from "buffer";

export const NO_BYTES = new Uint8Array(0);

export const joinBytes = (first, second) => {
  if (first.length === 0) return second;
  const joined = new Uint8Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
};

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** `encoding` is utf8, latin1, hex or base64. */
export const toBytes = (text, encoding = "utf8") => Buffer.from(text, encoding);

export const toText = (bytes, encoding = "utf8") =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding);

export const hexByte = (value) => value.toString(16).toUpperCase().padStart(2, "0");

export const INCOMPLETE = 0;

/**
 * Cuts a byte stream into frames, wherever its chunks break. `readAt(bytes, at)` handles what
 * starts at `at` and returns how many bytes it used, or INCOMPLETE to wait for more. It bounds
 * the memory held, by never waiting for a frame longer than its protocol allows.
 */
export const createFramer = (readAt) => {
  let held = NO_BYTES;
  return {
    push: (chunk) => {
      const bytes = joinBytes(held, chunk);
      let at = 0;
      while (at < bytes.length) {
        const used = readAt(bytes, at);
        if (used === INCOMPLETE) break;
        at += used;
      }
      held = at === bytes.length ? NO_BYTES : new Uint8Array(bytes.subarray(at));
    },
    heldBytes: () => held.length,
  };
};

/** Cuts a stream into texts that end in the byte `end`. One over `maxBytes` is dropped whole. */
export const createTextFramer = ({ end, maxBytes, onText, onOverflow }) => {
  let overflowed = false;
  return createFramer((bytes, at) => {
    const stop = bytes.indexOf(end, at);
    const length = (stop < 0 ? bytes.length : stop) - at;
    if (length > maxBytes && !overflowed) {
      overflowed = true;
      onOverflow();
    }
    if (stop < 0) return overflowed ? length : INCOMPLETE;
    if (!overflowed) onText(toText(bytes.subarray(at, stop)));
    overflowed = false;
    return length + 1;
  });
};

/** The JSON object in `text`, or null when it holds anything else. */
export const parseJsonObject = (text) => {
  try {
    const value = JSON.parse(text);
    return typeof value === "object" && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
};
