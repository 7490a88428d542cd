// A session as plain JSON, for clients that do not write the app's compact archive.
import { z } from "zod";
import { blockChecksum } from "../../core/api/checksum.js";
import { summariseSession } from "../../core/api/logSummary.js";
import { CHANNEL_STREAM, FIX_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { packLog } from "../../core/logFormats/logArchive.js";
import { bestLap, lapSchema } from "../../core/model/lap.js";
import { pointSchema, trackSchema } from "../../core/model/track.js";
import { HttpError } from "../http/errors.js";
import { sha256 } from "../media/mediaFiles.js";
import { idSchema } from "../media/routes.js";

export const MAX_PLAIN_BYTES = 8 * 1024 * 1024;

const sessionMs = z.number().min(0).max(1e13).transform(Math.round);
const moment = z.union([sessionMs, z.iso.datetime({ offset: true }).transform(Date.parse)]);

const plainLapSchema = lapSchema.pick({ sectorMs: true, valid: true }).extend({
  number: z.int().min(0),
  startMs: sessionMs,
  timeMs: z.number().min(1).max(1e10).transform(Math.round),
});

const sampleSchema = pointSchema.extend({
  tMs: sessionMs,
  speedKph: z.number().nullish(),
  heading: z.number().nullish(),
  channels: z.record(z.string().max(64), z.number().nullable()).nullish(),
});

export const plainSessionSchema = z.object({
  id: idSchema,
  track: trackSchema.nullable().default(null),
  vehicleName: z.string().max(200).nullable().default(null),
  startedAt: moment.optional(),
  endedAt: moment.nullable().default(null),
  laps: z
    .array(plainLapSchema)
    .refine(
      (laps) => new Set(laps.map((lap) => lap.number)).size === laps.length,
      "Two laps have one number.",
    ),
  samples: z.array(sampleSchema),
});

const archiveOf = ({ laps, samples, ...session }) => {
  const inOrder = samples.toSorted((a, b) => a.tMs - b.tMs);
  try {
    return packLog({
      session: { ...session, kind: "imported" },
      laps,
      gaps: [],
      clips: [],
      blocks: [
        ...toBlocks(FIX_STREAM, inOrder),
        ...toBlocks(
          CHANNEL_STREAM,
          inOrder.filter(({ channels }) => channels),
        ),
      ],
    });
  } catch (error) {
    throw new HttpError(400, "invalid", error.message);
  }
};

/** What the app would have sent for `body`: `{id, summary, sizeBytes, checksum, bytes}`. */
export const packPlainSession = async (body) => {
  const session = { startedAt: Date.now(), ...body };
  const bytes = archiveOf(session);
  const read = (offset, length) => bytes.subarray(offset, offset + length);
  return {
    id: body.id,
    summary: summariseSession({
      ...session,
      lapCount: body.laps.length,
      bestLapMs: bestLap(body.laps)?.timeMs ?? null,
    }),
    sizeBytes: bytes.length,
    checksum: await blockChecksum({ sizeBytes: bytes.length, read, sha256 }),
    bytes,
  };
};
