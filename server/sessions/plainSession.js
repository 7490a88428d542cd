// A session as plain JSON, for clients that do not write the app's compact archive.
import { z } from "zod";
import { longList, MAX_LAPS, smallValue } from "../../core/api/logLimits.js";
import { summariseLog } from "../../core/api/logSummary.js";
import { CHANNEL_STREAM, FIX_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { packLog } from "../../core/logFormats/logArchive.js";
import { lapSchema } from "../../core/model/lap.js";
import { pointSchema, trackSchema } from "../../core/model/track.js";
import { HttpError } from "../http/errors.js";
import { idSchema } from "../media/routes.js";

export const MAX_PLAIN_BYTES = 8 * 1024 * 1024;
const MAX_SAMPLES = 330_000;
// A block has a cell for each channel in each row, however few of the rows name it.
const MAX_CHANNEL_CELLS = 10e6;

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

/** `checked`, described in /openapi.json as `schema`. */
const shownAs = (checked, schema) => {
  const { $schema, ...shape } = z.toJSONSchema(schema, { io: "input" });
  return checked.meta(shape);
};
const listOf = (item, max) => shownAs(longList(item, max), z.array(item).max(max));

export const plainSessionSchema = z.object({
  id: idSchema,
  track: shownAs(smallValue(trackSchema), trackSchema).nullable().default(null),
  vehicleName: z.string().max(200).nullable().default(null),
  startedAt: moment.optional(),
  endedAt: moment.nullable().default(null),
  laps: listOf(plainLapSchema, MAX_LAPS).refine(
    (laps) => new Set(laps.map((lap) => lap.number)).size === laps.length,
    "Two laps have one number.",
  ),
  samples: listOf(sampleSchema, MAX_SAMPLES).refine((samples) => {
    const names = new Set(samples.flatMap(({ channels }) => Object.keys(channels ?? {})));
    return names.size * samples.length <= MAX_CHANNEL_CELLS;
  }, "Has too many channels for this many samples."),
});

const archiveOf = ({ laps, samples, ...session }) => {
  const inOrder = samples.toSorted((a, b) => a.tMs - b.tMs);
  try {
    return packLog({
      session: { ...session, kind: "imported" },
      laps,
      gaps: [],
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

/** What the app would have sent for `body`: `{summary, bytes}`. */
export const packPlainSession = (body) => {
  const session = { startedAt: Date.now(), ...body };
  return { summary: summariseLog({ session, laps: body.laps }), bytes: archiveOf(session) };
};
