import { z } from "zod";

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} kind One of SESSION_KINDS.
 * @property {string|null} trackId The saved track that it is filed under.
 * @property {Track|null} track A copy of the track as its laps were timed.
 * @property {string|null} vehicleId
 * @property {number} startedAt Epoch ms. Samples and laps count from here.
 * @property {number|null} endedAt
 * @property {string[]} deviceIds
 * @property {"armed"|"running"|"saved"} state
 * @property {"local"|"uploading"|"uploaded"|"failed"} uploadState
 * @property {boolean} liveStream
 * @property {object} options As `sessionOptionsSchema` says.
 */

/** Demos, replays and teammates' logs never hold a driver's record. */
export const RECORD_KINDS = ["live", "imported"];
export const OWN_KINDS = [...RECORD_KINDS, "demo", "replay"];
export const SESSION_KINDS = [...OWN_KINDS, "shared"];

/** What the driver chooses in Session setup. */
export const driverChoicesSchema = z.object({
  voice: z.boolean(),
  splitMode: z.enum(["corner", "total"]),
  reference: z.enum(["sessionBest", "allTimeBest", "lap"]),
  logOnly: z.boolean(),
  camera: z.enum(["off", "back", "front"]),
});

/** The logbook refuses an option that is not named here. */
export const sessionOptionsSchema = z
  .strictObject({
    ...driverChoicesSchema.shape,
    referenceLapId: z.string(),
    /** The start line was learned from the driving, or came with the file. */
    trackLearned: z.boolean(),
    /** Of a demo or a replay: how many times faster than life it plays. */
    speed: z.number(),
    driverSeed: z.number(),
    /** Of a teammate's log: the driver, the car, and which upload this is a copy of. */
    ownerHandle: z.string(),
    vehicleName: z.string().nullable(),
    checksum: z.string(),
  })
  .partial();

export const usesPhoneCamera = ({ camera }) => camera === "back" || camera === "front";
