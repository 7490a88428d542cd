// What a car may send.
import { z } from "zod";
import { LINK_KEY, LIVE_LIMITS } from "../../core/api/liveStream.js";
import { ALARMS } from "../../core/cockpit/alarms.js";
import { lapSchema } from "../../core/model/lap.js";
import { MAX_TRACK_NAME_LENGTH } from "../../core/model/track.js";

const sessionId = z.string().max(64);
const optional = z.number().nullish();
const name = z.string().max(LIVE_LIMITS.name);
const lapFields = { number: z.int().min(1), startMs: z.number(), timeMs: z.number().positive() };
const ALARM_NAMES = Object.keys(ALARMS);
const MAX_CHANNELS = LIVE_LIMITS.channels + ALARM_NAMES.length;

const SHAPES = {
  start: {
    sessionId,
    startedAt: z.number(),
    lastLap: z.object(lapFields).nullish(),
    tMs: optional,
    audience: z
      .object({
        teamId: z.string().max(64).nullish(),
        linkKey: z.string().regex(LINK_KEY).nullish(),
        podium: z.boolean().optional(),
      })
      .optional(),
  },
  sample: {
    sessionId,
    tMs: z.number(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    speedKph: optional,
    distM: optional,
    lap: optional,
    lapMs: optional,
    predMs: optional,
    deltaMs: optional,
  },
  lap: {
    sessionId,
    ...lapFields,
    ...lapSchema.pick({ valid: true, reversed: true, tag: true }).shape,
    invalidReason: name.nullish(),
    driver: name.nullish(),
  },
  lapsWithdrawn: { keep: z.int().min(0).max(LIVE_LIMITS.laps) },
  status: {
    tMs: z.number(),
    hasFix: z.boolean().default(true),
    driver: name.nullish(),
    stintMs: optional,
    inPit: z.boolean().default(false),
    pitMs: optional,
    channels: z
      .record(name, z.number().nullable())
      .refine((channels) => Object.keys(channels).length <= MAX_CHANNELS, "too many")
      .default({}),
    alarms: z.array(z.enum(ALARM_NAMES)).max(ALARM_NAMES.length).default([]),
  },
  details: {
    vehicleName: name.nullable().default(null),
    trackName: z.string().max(MAX_TRACK_NAME_LENGTH).nullable().default(null),
    isPointToPoint: z.boolean().default(false),
    outline: z
      .array(z.int32())
      .max(2 * LIVE_LIMITS.outlinePoints)
      .refine((steps) => steps.length % 2 === 0, "not pairs")
      .default([]),
    outlineCredit: name.nullable().default(null),
  },
  receipt: { id: z.uuid(), state: z.enum(["delivered", "spoken"]) },
  end: {},
};

const messageSchema = z.discriminatedUnion(
  "type",
  Object.entries(SHAPES).map(([type, shape]) => z.object({ type: z.literal(type), ...shape })),
);

/** `{message}`, or a `fault` that is short enough to be the reason of a close. */
export const parseCarMessage = (bytes) => {
  let json;
  try {
    json = JSON.parse(bytes);
  } catch {
    return { fault: "message: not JSON" };
  }
  const { data: message, error } = messageSchema.safeParse(json);
  if (message) return { message };
  const [{ path, message: why }] = error.issues;
  // A reason holds 123 bytes, and the path may have the sender's own text in it.
  return { fault: `${path.join(".") || "message"}: ${why}`.replace(/[^ -~]/g, "?").slice(0, 100) };
};
