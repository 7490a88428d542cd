import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { strToU8 } from "fflate";

export const LAPS_PER_DIGEST = 10;
const FIELDS = ["number", "timeMs", "valid", "invalidReason", "reversed", "tag", "driver"];

/** A short digest of each ten laps. With the server's, a car finds those that it must send again. */
export const digestLaps = (laps) =>
  Array.from({ length: Math.ceil(laps.length / LAPS_PER_DIGEST) }, (_, index) => {
    const block = laps.slice(index * LAPS_PER_DIGEST, (index + 1) * LAPS_PER_DIGEST);
    const text = JSON.stringify(block.map((lap) => FIELDS.map((name) => lap[name] || null)));
    return bytesToHex(sha256(strToU8(text))).slice(0, 6);
  });
