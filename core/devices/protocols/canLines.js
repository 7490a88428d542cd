const [RETURN, SPACE, PROMPT] = [0x0d, 0x20, 0x3e];
const ID_DIGITS = 3;
const MAX_DIGITS = ID_DIGITS + 16;
const MAX_NOTE_LENGTH = 200;
const ALL_ID_BITS = 0x7ff;

const DIGITS = new Int8Array(256).fill(-1);
[..."0123456789ABCDEF"].forEach((digit, value) => (DIGITS[digit.charCodeAt(0)] = value));

/**
 * Reads what an ELM327 prints while it listens: lines of three id digits and up to 8 bytes.
 * `onPrompt` gets what else it has said, without spaces, such as "BUFFERFULL".
 */
export const createCanLineParser = ({ onFrame, onPrompt }) => {
  const line = new Uint8Array(MAX_DIGITS + 1);
  let length = 0;
  let isHex = true;
  let notes = "";

  const endLine = () => {
    if (isHex && length > ID_DIGITS && length % 2 === 1) {
      const bytes = [];
      for (let at = ID_DIGITS; at < length; at += 2) {
        bytes.push(DIGITS[line[at]] * 16 + DIGITS[line[at + 1]]);
      }
      onFrame(DIGITS[line[0]] * 256 + DIGITS[line[1]] * 16 + DIGITS[line[2]], bytes);
    } else if (length > 0) {
      notes = (notes + String.fromCharCode(...line.subarray(0, length))).slice(-MAX_NOTE_LENGTH);
    }
    length = 0;
    isHex = true;
  };

  return (chunk) => {
    for (let at = 0; at < chunk.length; at++) {
      const byte = chunk[at];
      if (byte === RETURN) endLine();
      else if (byte === PROMPT) {
        // A frame that the prompt cuts short is no frame.
        isHex = false;
        endLine();
        onPrompt(notes);
        notes = "";
      } else if (byte > SPACE && length <= MAX_DIGITS) {
        line[length++] = byte;
        if (DIGITS[byte] < 0) isHex = false;
      }
    }
  };
};

/** The bits that all of `ids` share. An ELM327 has one filter, which compares only such bits. */
export const sharedMask = (ids) => ids.reduce((mask, id) => mask & ~(id ^ ids[0]), ALL_ID_BITS);

/** `ids` in two lists, parted by the highest bit in which they differ. */
export const splitIds = (ids) => {
  const bit = 1 << (31 - Math.clz32(~sharedMask(ids) & ALL_ID_BITS));
  return [ids.filter((id) => !(id & bit)), ids.filter((id) => id & bit)];
};

export const idText = (id) => id.toString(16).toUpperCase().padStart(ID_DIGITS, "0");
