import { z } from "zod";
import { pointSchema } from "./track.js";

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} kind One of SESSION_KINDS.
 * @property {string|null} trackId The saved track that it is filed under.
 * @property {Track|null} track A copy of the track as its laps were timed.
 * @property {string|null} vehicleId
 * @property {string} notes
 * @property {"dry"|"damp"|"wet"|null} conditions
 * @property {number} startedAt Epoch ms. Samples and laps count from here.
 * @property {number|null} endedAt
 * @property {string[]} deviceIds
 * @property {"armed"|"running"|"importing"|"saved"} state
 * @property {"local"|"uploading"|"uploaded"|"failed"} uploadState
 * @property {boolean} liveStream
 * @property {Lineup|null} lineup Who drove when, in a shared car.
 * @property {object} options As `sessionOptionsSchema` says.
 */

/** Demos, replays, guests' imports and teammates' logs never hold a driver's record. */
export const RECORD_KINDS = ["live", "imported"];
export const OWN_KINDS = [...RECORD_KINDS, "demo", "replay", "guest"];
export const SESSION_KINDS = [...OWN_KINDS, "shared"];

export const REFERENCES = [
  "sessionBest",
  "todayBest",
  "allTimeBest",
  "previous",
  "optimal",
  "target",
  "lap",
];
export const MAX_EXTRA_FIELDS = 2;

/** What the driver chooses in Session setup. */
export const driverChoicesSchema = z.object({
  voice: z.boolean(),
  /** "laps" leaves the corners out. */
  voiceCalls: z.enum(["corners", "laps"]),
  /** A smaller difference gets its tone and no words. */
  leastSpokenMs: z.number(),
  splitMode: z.enum(["corner", "total"]),
  /** Figures shown beside the delta: the timer's own, or channels. */
  fields: z.array(z.string()).max(MAX_EXTRA_FIELDS),
  logOnly: z.boolean(),
  camera: z.enum(["off", "back", "front"]),
});

export const DEFAULT_CHOICES = {
  voice: true,
  voiceCalls: "corners",
  leastSpokenMs: 0,
  splitMode: "corner",
  fields: [],
  logOnly: false,
  camera: "off",
};

/** The logbook refuses an option that is not named here. */
export const sessionOptionsSchema = z
  .strictObject({
    ...driverChoicesSchema.shape,
    reference: z.enum(REFERENCES),
    referenceLapId: z.string(),
    targetMs: z.number().positive(),
    /** The exit of the one corner to practise. A place, because a track's lines can change. */
    practiceAt: pointSchema,
    /** By channel, where the driver has changed it: the limit, or null for no alarm. */
    alarmLimits: z.record(z.string(), z.number().nullable()),
    /** A race's rules. With `stintsByDriver`, only a change of driver ends a stint. */
    stintLimitMs: z.number().positive().nullable(),
    minStopMs: z.number().positive().nullable(),
    stintsByDriver: z.boolean(),
    /** As `createPitStops` keeps them, so that its clocks go on after a resume. */
    pitStops: z.array(z.object({ inMs: z.number(), outMs: z.number().nullable() })),
    /** The session ended itself. */
    leftVenue: z.boolean(),
    /** The start line was learned from the driving, or came with the file. */
    trackLearned: z.boolean(),
    /** Of a demo or a replay: how many times faster than life it plays. */
    speed: z.number(),
    driverSeed: z.number(),
    /** Of a teammate's or a guest's log: the driver, the car, and which upload this is a copy of. */
    ownerHandle: z.string(),
    vehicleName: z.string().nullable(),
    checksum: z.string(),
  })
  .partial();

/** Whether a running session shares its car, or has a race's rules for stints and stops. */
export const isEndurance = ({ drivers, stintLimitMs, minStopMs }) =>
  Boolean(drivers || stintLimitMs || minStopMs);

export const usesPhoneCamera = ({ camera }) => camera === "back" || camera === "front";
