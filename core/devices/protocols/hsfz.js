import { createFramer, INCOMPLETE, viewOf } from "./bytes.js";

export const HSFZ = { message: 0x01, echo: 0x02, aliveCheck: 0x12, tester: 0xf4, engine: 0x12 };

const HEADER_BYTES = 6;
const MAX_BODY_BYTES = 255;
const TYPES = new Set([1, 2, 0x10, 0x11, 0x12, 0x13, 0x40, 0x41, 0x42, 0x43, 0x44, 0x45, 0xff]);

export const encodeHsfz = (type, body) => Uint8Array.of(0, 0, 0, body.length, 0, type, ...body);

/** HSFZ has no checksum or marker, so a header that makes no sense is skipped a byte at a time. */
export const createHsfzFramer = (onFrame, onBadFrame) => {
  let isLost = false;
  return createFramer((bytes, at) => {
    if (at + HEADER_BYTES > bytes.length) return INCOMPLETE;
    const view = viewOf(bytes);
    const length = view.getUint32(at);
    const type = view.getUint16(at + 4);
    if (length > MAX_BODY_BYTES || !TYPES.has(type) || (type <= HSFZ.echo && length < 3)) {
      if (!isLost) onBadFrame();
      isLost = true;
      return 1;
    }
    const end = at + HEADER_BYTES + length;
    if (end > bytes.length) return INCOMPLETE;
    isLost = false;
    onFrame(type, Array.from(bytes.subarray(at + HEADER_BYTES, end)));
    return end - at;
  });
};
