// A backed-up item is a set of named parts, such as one lap each, so that an edit moves only its own.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { strToU8 } from "fflate";

export const SESSION = "session";
export const CLIP = "clip";
/** The one item that is left after "Delete my cloud data", and tells other phones of it. */
export const ERASURE = "erasure";

/** An account's tally is the sum of its items' revisions, each modulo this. */
export const TALLY_MODULUS = 1_000_003;

export const MAX_PARTS_BYTES = 8 * 1024 * 1024;
/** The server rewrites an archive in memory, so a larger one is sent again when its laps change. */
export const MAX_EDITED_ARCHIVE_BYTES = 64e6;

// Blanks have no print, so a field that a later version adds is not taken for an edit.
const isBlank = (value) => (value ?? false) === false || value.length === 0;
const filled = (object) => Object.entries(object).filter(([, value]) => !isBlank(value));
const inOneOrder = (_, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(filled(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const hash = (value) =>
  bytesToHex(sha256(strToU8(JSON.stringify(value, inOneOrder))).subarray(0, 7));

// A session's track is most of its bytes, and is the same in one session after another.
const LARGE_PART_CHARS = 4000;
let lastLarge = {};

export const printOf = (value) => {
  const json = JSON.stringify(value);
  if (json.length < LARGE_PART_CHARS) return hash(value);
  if (json !== lastLarge.json) lastLarge = { json, print: hash(value) };
  return lastLarge.print;
};

/** Each part's print, by name. An item's version is the print of these. */
export const printsOf = (parts) =>
  Object.fromEntries(filled(parts).map(([name, value]) => [name, printOf(value)]));

export const differingNames = (prints, others) =>
  Object.keys({ ...prints, ...others }).filter((name) => prints[name] !== others[name]);

export const partsWhere = (parts, isWanted) =>
  Object.fromEntries(Object.entries(parts).filter(([name]) => isWanted(name)));

/** The changes, `{set, unset}`, that give `names` their values in `parts`. */
export const changesTo = (parts, names) => ({
  set: Object.fromEntries(names.flatMap((name) => (name in parts ? [[name, parts[name]]] : []))),
  unset: names.filter((name) => !(name in parts)),
});

/** What someone whose parts have the `known` prints needs in order to have `parts`. */
export const changesSince = (known, parts) =>
  changesTo(parts, [
    ...differingNames(known, printsOf(parts)),
    ...Object.keys(parts).filter((name) => isBlank(parts[name])),
  ]);

export const withChanges = (parts, { set, unset }) => {
  const removed = new Set(unset);
  return { ...partsWhere(parts, (name) => !removed.has(name)), ...set };
};
