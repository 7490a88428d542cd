// Reads the entries of a zip side by side, a little of each at a time. fflate's own readers take
// the whole archive, or its entries one after another.
import { concatBytes } from "@noble/hashes/utils.js";
import { Inflate, strFromU8 } from "fflate";
import { t } from "../text/i18n.js";
import { checkLogSize } from "./limits.js";

const END_RECORD = { signature: 0x06054b50, bytes: 22, longestComment: 65_535 };
const [DIRECTORY_ENTRY_BYTES, LOCAL_HEADER_BYTES] = [46, 30];
const MAX_DIRECTORY_BYTES = 1_000_000;
const STORED = 0;
// Deflate can expand a thousandfold, so the step is set by what it should give.
const STEP_BYTES = { inflated: 32_768, leastRead: 64, mostRead: 8192 };

export const damagedZipError = (cause) => new Error(t("logs:errors.zipDamaged"), { cause });

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function* readExactly(offset, length) {
  const bytes = yield { offset, length };
  if (bytes.length < length) throw damagedZipError();
  return bytes;
}

/** The archive's entries by name. It is refused if they add up to more than a log may be. */
export function* readZipDirectory({ size }) {
  const tailBytes = Math.min(size, END_RECORD.bytes + END_RECORD.longestComment);
  const tail = viewOf(yield* readExactly(size - tailBytes, tailBytes));
  let end = tailBytes - END_RECORD.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) end -= 1;
  if (end < 0 || tail.getUint32(end + 12, true) > MAX_DIRECTORY_BYTES) throw damagedZipError();

  const bytes = yield* readExactly(tail.getUint32(end + 16, true), tail.getUint32(end + 12, true));
  const view = viewOf(bytes);
  const entries = new Map();
  let total = 0;
  for (let at = 0; at + DIRECTORY_ENTRY_BYTES <= bytes.length;) {
    const [method, nameBytes, extraBytes, commentBytes] = [10, 28, 30, 32].map((field) =>
      view.getUint16(at + field, true),
    );
    const [packedBytes, byteCount, offset] = [20, 24, 42].map((field) =>
      view.getUint32(at + field, true),
    );
    at += DIRECTORY_ENTRY_BYTES;
    entries.set(strFromU8(bytes.subarray(at, at + nameBytes)), {
      method,
      packedBytes,
      byteCount,
      offset,
    });
    at += nameBytes + extraBytes + commentBytes;
    total += byteCount;
  }
  checkLogSize(total, "logs:errors.zipTooLarge");
  return entries;
}

/** Gives `take(count)`, a reader of the entry's next `count` bytes, or of fewer at its end. */
export function* openZipEntry({ method, packedBytes, byteCount, offset }) {
  const header = viewOf(yield* readExactly(offset, LOCAL_HEADER_BYTES));
  const start =
    offset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const { inflated, leastRead, mostRead } = STEP_BYTES;
  const stepBytes = Math.min(
    mostRead,
    leastRead + Math.floor((inflated * packedBytes) / (byteCount + 1)),
  );
  let [ready, readBytes, givenBytes] = [new Uint8Array(0), 0, 0];

  const keep = (bytes) => {
    // An entry that is longer than the directory says would get round the limit on size.
    if ((givenBytes += bytes.length) > byteCount) throw damagedZipError();
    ready = concatBytes(ready, bytes);
  };
  const inflater = new Inflate(keep);

  return function* take(count) {
    while (ready.length < count && readBytes < packedBytes) {
      const bytes = yield* readExactly(
        start + readBytes,
        Math.min(stepBytes, packedBytes - readBytes),
      );
      readBytes += bytes.length;
      try {
        if (method === STORED) keep(bytes);
        else inflater.push(bytes, readBytes === packedBytes);
      } catch (cause) {
        throw damagedZipError(cause);
      }
    }
    const taken = ready.subarray(0, count);
    ready = ready.subarray(count);
    return taken;
  };
}
