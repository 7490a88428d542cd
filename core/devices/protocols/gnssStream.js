import { createFramer, INCOMPLETE } from "./bytes.js";
import { createNmeaReader } from "./nmea.js";
import { createUbxReader, ubxChecksum } from "./ubx.js";

const DOLLAR = 0x24;
const STAR = 0x2a;
const MAX_SENTENCE_BYTES = 256;
const MAX_PAYLOAD_BYTES = 504;
// How many samples of another kind must arrive alone before the stream changes over to it.
const CHANGEOVER_SAMPLES = 25;

/**
 * Reads NMEA 0183, UBX NAV-PVT and RaceBox frames from one byte stream. `onSample` gets
 * `{tMs, utcMs, fix, channels, info}`: `tMs` is the receiver's own clock, which runs on over
 * midnight and the week's end, and `fix` is null while it has no position.
 */
export const createGnssParser = ({ onSample, onBadFrame = () => {}, isMicro = false }) => {
  let kindInUse = null;
  let othersSinceLast = 0;
  let lastMs = null;

  // A receiver may send each fix in two formats, on two clocks. Using both would double the rate.
  const offer = (kind, sample) => {
    if (kind !== (kindInUse ??= kind) && ++othersSinceLast < CHANGEOVER_SAMPLES) return;
    kindInUse = kind;
    othersSinceLast = 0;
    if (sample.tMs === lastMs) return;
    lastMs = sample.tMs ?? null;
    onSample(sample);
  };

  const nmea = createNmeaReader((sample) => offer("nmea", sample));
  const readUbx = createUbxReader({ isMicro });

  const reject = () => {
    onBadFrame();
    return 1;
  };

  // A sentence ends at its checksum, so it does not matter what line end follows.
  const readSentence = (bytes, at) => {
    let checksum = 0;
    let end = at + 1;
    for (; bytes[end] !== STAR; end++) {
      if (end === bytes.length) return INCOMPLETE;
      const byte = bytes[end];
      const isText = byte >= 0x20 && byte < 0x7f && byte !== DOLLAR;
      if (!isText || end - at > MAX_SENTENCE_BYTES) return end - at > 6 ? reject() : 1;
      checksum ^= byte;
    }
    if (end + 2 >= bytes.length) return INCOMPLETE;
    if (Number(`0x${String.fromCharCode(bytes[end + 1], bytes[end + 2])}`) !== checksum) {
      return reject();
    }
    nmea.read(String.fromCharCode.apply(null, bytes.subarray(at + 1, end)));
    return end + 3 - at;
  };

  const readFrame = (bytes, at) => {
    if (at + 1 < bytes.length && bytes[at + 1] !== 0x62) return 1;
    if (at + 6 > bytes.length) return INCOMPLETE;
    const length = bytes[at + 4] | (bytes[at + 5] << 8);
    if (length > MAX_PAYLOAD_BYTES) return 1;
    const end = at + 6 + length;
    if (end + 2 > bytes.length) return INCOMPLETE;
    if (ubxChecksum(bytes, at + 2, end) !== (bytes[end] | (bytes[end + 1] << 8))) return reject();
    const message = (bytes[at + 2] << 8) | bytes[at + 3];
    const sample = readUbx(message, new DataView(bytes.buffer, bytes.byteOffset + at + 6, length));
    if (sample) offer(message, sample);
    return length + 8;
  };

  const framer = createFramer((bytes, at) => {
    if (bytes[at] === DOLLAR) return readSentence(bytes, at);
    return bytes[at] === 0xb5 ? readFrame(bytes, at) : 1;
  });

  return { ...framer, flush: nmea.flush };
};
