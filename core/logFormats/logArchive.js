// A session as one file: a zip of log.json and of blocks.bin, the logbook's blocks end to end.
import { concatBytes } from "@noble/hashes/utils.js";
import { strFromU8, strToU8, Unzip, UnzipPassThrough, unzipSync, zipSync } from "fflate";
import { z } from "zod";
import { longList, MAX_LAPS, smallValue } from "../api/logLimits.js";
import { lapSchema } from "../model/lap.js";
import { lineupSchema } from "../model/lineup.js";
import { SESSION_KINDS } from "../model/session.js";
import { trackSchema } from "../model/track.js";
import { t } from "../text/i18n.js";
import { blockBodyBytes, decodeChannels, decodeFixes } from "./blockCodec.js";
import { inflateWithin, tooLargeError } from "./blockInflate.js";
import { CHANNEL_STREAM, FIX_STREAM } from "./blocks.js";

const VERSION = 2;
// The same session must give the same bytes, so that a broken upload goes on where it stopped.
const FIXED_DATE = new Date(2000, 0, 1);

const MAX_HEADER_BYTES = 6e6;
const MAX_GAPS = 20_000;
const MAX_BLOCKS = 100_000;
const MAX_CLIPS = 100;
// How much an archive of `size` bytes may unpack to. Only data that hardly varies comes near.
const mostHeaderBytes = (size) => Math.min(MAX_HEADER_BYTES, 250_000 + 40 * size);
const mostSampleBytes = (size) => 1e6 + 64 * size;

const text = z.string().max(500);
const epochMs = z.number().min(0).max(8.64e15);

/** Only what is named here leaves the driver's account. */
const SHARED_SHAPE = {
  session: smallValue(
    z.object({
      kind: z.enum(SESSION_KINDS),
      track: trackSchema.nullable(),
      vehicleName: text.nullable(),
      startedAt: epochMs,
      endedAt: epochMs.nullable(),
      lineup: lineupSchema.nullish(),
    }),
  ),
  laps: longList(lapSchema, MAX_LAPS),
  gaps: longList(
    z.object({ deviceId: text, startMs: z.int(), endMs: z.int().nullable() }),
    MAX_GAPS,
  ),
};
const sharedSchema = z.object(SHARED_SHAPE);

/** Version 0.1.0 described a session's video here. Now each clip is an item of its own. */
export const archivedClipsSchema = longList(
  z.object({
    id: z.string().regex(/^[\w-]{1,64}$/),
    takeId: text,
    source: z.enum(["phone", "actioncam"]),
    name: text,
    extension: z.string().regex(/^\w{1,8}$/),
    durationMs: z.number(),
    offsetMs: z.number(),
  }),
  MAX_CLIPS,
);

const headerSchema = z.object({
  ...SHARED_SHAPE,
  clips: archivedClipsSchema,
  blocks: longList(
    z.tuple([z.enum([FIX_STREAM, CHANNEL_STREAM]), z.int(), z.int(), z.int(), z.int().min(1)]),
    MAX_BLOCKS,
  ),
});

const fitted = (schema, value) => {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Error(t("logs:archive.unfit", { path: path.join("."), message }));
};

/** The `{session, laps, gaps}` of a log, with only what a teammate may see. */
export const sharedLog = (log) => fitted(sharedSchema, log);

// A reader of version 1 would call such a log damaged, or credit its best to the wrong lap or driver.
const needsVersion2 = ({ session: { kind, track, lineup }, laps }) =>
  kind === "guest" ||
  Boolean(lineup || track?.finishLine) ||
  laps.some(({ tag, reversed }) => reversed || (tag && tag !== "in" && tag !== "out"));

/** The archive states the earliest version that reads it rightly, and never a lower one than it had. */
export const zipEntries = ({ header: { version: stated = 1, ...log }, body }) => {
  const version = Math.max(stated, needsVersion2(log) ? 2 : 1);
  const json = strToU8(JSON.stringify({ version, ...log }));
  if (json.length > MAX_HEADER_BYTES) throw new Error(t("cloud:errors.tooManyLaps"));
  return zipSync({ "log.json": json, "blocks.bin": [body, { level: 0 }] }, { mtime: FIXED_DATE });
};

export const packLog = ({ blocks, ...log }) => {
  const body = new Uint8Array(blocks.reduce((sum, { bytes }) => sum + bytes.length, 0));
  let offset = 0;
  const index = blocks.map(({ stream, firstMs, lastMs, count, bytes }) => {
    body.set(bytes, offset);
    offset += bytes.length;
    return [stream, firstMs, lastMs, count, bytes.length];
  });
  const header = fitted(headerSchema, { ...log, clips: [], blocks: index });
  return zipEntries({ header, body });
};

const refusal = (code, key, cause) => Object.assign(new Error(t(key), { cause }), { code });

class StillDeflated extends UnzipPassThrough {
  static compression = 8;
}

/** The archive's `{header, body}`, of a bounded size and otherwise unchecked. */
export const unzipEntries = (bytes) => {
  unzipSync(bytes, { filter: () => false }); // Throws unless the zip is whole.
  const entries = new Map();
  const unzip = new Unzip((entry) => {
    const parts = [];
    entries.set(entry.name, { parts, isDeflated: entry.compression !== 0 });
    entry.ondata = (error, part) => {
      if (error) throw error;
      parts.push(part);
    };
    entry.start();
  });
  unzip.register(StillDeflated);
  unzip.push(bytes, true);

  const read = (name, maxBytes) => {
    const { parts, isDeflated } = entries.get(name);
    const stored = parts.length === 1 ? parts[0] : concatBytes(...parts);
    return isDeflated ? inflateWithin(stored, maxBytes) : stored;
  };
  const json = read("log.json", mostHeaderBytes(bytes.length));
  // Blocks are deflated already.
  return { header: JSON.parse(strFromU8(json)), body: read("blocks.bin", 4 * bytes.length) };
};

const cutBlocks = (index, body) => {
  let offset = 0;
  return index.map(([stream, firstMs, lastMs, count, length]) => {
    if (offset + length > body.length) throw new Error(t("logs:blocks.damaged"));
    return { stream, firstMs, lastMs, count, bytes: body.slice(offset, (offset += length)) };
  });
};

/**
 * Checks all of an archive, and returns its log. It yields between steps, so that a caller can let
 * the screen draw. With `isOwn` the samples may swell by any amount, as those of a parked car do.
 */
export function* unpackLogInSteps(bytes, { isOwn = false } = {}) {
  try {
    const { header, body } = unzipEntries(bytes);
    if (header.version > VERSION) throw refusal("newerLog", "logs:archive.newer");
    const log = headerSchema.parse(header);
    const blocks = cutBlocks(log.blocks, body);
    const unpacked = blocks.reduce((sum, block) => sum + blockBodyBytes(block.bytes), 0);
    if (!isOwn && unpacked > mostSampleBytes(bytes.length)) throw tooLargeError();
    for (const block of blocks) {
      yield;
      const decode = block.stream === FIX_STREAM ? decodeFixes : decodeChannels;
      decode(block.bytes, { inflate: inflateWithin });
    }
    return { ...log, blocks };
  } catch (cause) {
    if (["newerLog", "logTooLarge"].includes(cause.code)) throw cause;
    throw refusal("damagedLog", "logs:archive.damaged", cause);
  }
}

export const unpackLog = (bytes) => {
  for (const steps = unpackLogInSteps(bytes); ;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
};
