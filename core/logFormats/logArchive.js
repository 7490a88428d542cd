// A session as one file: a zip of log.json and of blocks.bin, the logbook's blocks end to end.
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { z } from "zod";
import { MAX_ARCHIVE_BYTES } from "../api/logSummary.js";
import { lapSchema } from "../model/lap.js";
import { SESSION_KINDS } from "../model/session.js";
import { trackSchema } from "../model/track.js";
import { t } from "../text/i18n.js";
import { decodeChannels, decodeFixes } from "./blockCodec.js";
import { CHANNEL_STREAM, FIX_STREAM } from "./blocks.js";

const VERSION = 1;
const SIZE_LIMITS = new Map([
  ["log.json", 16e6],
  ["blocks.bin", MAX_ARCHIVE_BYTES],
]);
// The same session must give the same bytes, so that uploading it again sends nothing.
const FIXED_DATE = new Date(2000, 0, 1);

const text = z.string().max(500);
const plainId = z.string().regex(/^[\w-]{1,64}$/);
const epochMs = z.number().min(0).max(8.64e15);

const headerSchema = z.object({
  session: z.object({
    kind: z.enum(SESSION_KINDS),
    track: trackSchema.nullable(),
    vehicleName: text.nullable(),
    startedAt: epochMs,
    endedAt: epochMs.nullable(),
  }),
  laps: z.array(lapSchema),
  gaps: z.array(z.object({ deviceId: text, startMs: z.int(), endMs: z.int().nullable() })),
  clips: z.array(
    z.object({
      id: plainId,
      takeId: text,
      source: z.enum(["phone", "actioncam"]),
      name: text,
      extension: z.string().regex(/^\w{1,8}$/),
      durationMs: z.number(),
      offsetMs: z.number(),
    }),
  ),
  blocks: z.array(
    z.tuple([z.enum([FIX_STREAM, CHANNEL_STREAM]), z.int(), z.int(), z.int(), z.int().min(1)]),
  ),
});

/** Only what the schema names leaves the phone. */
export const packLog = ({ blocks, ...log }) => {
  const body = new Uint8Array(blocks.reduce((sum, { bytes }) => sum + bytes.length, 0));
  let offset = 0;
  const index = blocks.map(({ stream, firstMs, lastMs, count, bytes }) => {
    body.set(bytes, offset);
    offset += bytes.length;
    return [stream, firstMs, lastMs, count, bytes.length];
  });
  const { data, error } = headerSchema.safeParse({ ...log, blocks: index });
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(t("logs:archive.unfit", { path: path.join("."), message }));
  }
  const header = strToU8(JSON.stringify({ version: VERSION, ...data }));
  return zipSync({ "log.json": header, "blocks.bin": [body, { level: 0 }] }, { mtime: FIXED_DATE });
};

const readEntries = (bytes) => {
  const limits = new Map(SIZE_LIMITS);
  const filter = ({ name, originalSize }) =>
    originalSize <= limits.get(name) && limits.delete(name);
  const entries = unzipSync(bytes, { filter });
  return { header: JSON.parse(strFromU8(entries["log.json"])), body: entries["blocks.bin"] };
};

const readBlocks = (index, body) => {
  let offset = 0;
  return index.map(([stream, firstMs, lastMs, count, length]) => {
    const bytes = body.slice(offset, (offset += length));
    (stream === FIX_STREAM ? decodeFixes : decodeChannels)(bytes);
    return { stream, firstMs, lastMs, count, bytes };
  });
};

/** Another account wrote the file, so all of it is checked before any of it is kept. */
export const unpackLog = (bytes) => {
  try {
    const { header, body } = readEntries(bytes);
    if (!(header.version > VERSION)) {
      const log = headerSchema.parse(header);
      return { ...log, blocks: readBlocks(log.blocks, body) };
    }
  } catch (cause) {
    throw new Error(t("logs:archive.damaged"), { cause });
  }
  throw new Error(t("logs:archive.newer"));
};
