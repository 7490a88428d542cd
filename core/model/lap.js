import { z } from "zod";

/**
 * @typedef {object} Lap From line to line. Times are whole ms on the session's clock.
 * @property {number} number From 1.
 * @property {number} startMs
 * @property {number} timeMs
 * @property {(number|null)[]} sectorMs Null where a sector line was missed.
 * @property {boolean} valid The driver's ruling if there is one, else the timer's.
 * @property {boolean} [overruled] Whether the driver's ruling differs from the timer's.
 * @property {string|null} invalidReason Why the timer found it invalid.
 * @property {"in"|"out"|null} tag
 */
export const lapSchema = z.object({
  number: z.int(),
  startMs: z.int(),
  timeMs: z.int(),
  sectorMs: z.array(z.number().nullable()).default([]),
  valid: z.boolean().default(true),
  overruled: z.boolean().default(false),
  invalidReason: z.string().max(500).nullable().default(null),
  tag: z.enum(["in", "out"]).nullable().default(null),
});

export const lapEndMs = ({ startMs, timeMs }) => startMs + timeMs;

/** For sorting: valid laps before invalid ones, each by time. */
export const fastestFirst = (a, b) => b.valid - a.valid || a.timeMs - b.timeMs;

/** The fastest valid lap, the earliest of equals, or null. */
export const bestLap = (laps) =>
  laps.reduce((best, lap) => (lap.valid && !(best?.timeMs <= lap.timeMs) ? lap : best), null);

/** The lap to drive against. One from elsewhere holds until it is beaten, or for good if pinned. */
export const referenceLap = (outside, ownBest) =>
  outside && (outside.pinned || !ownBest || outside.timeMs <= ownBest.timeMs) ? outside : ownBest;

/** Samples from this far beyond a lap let its ends be placed exactly. */
const MARGIN_MS = 3000;

export const lapRange = (lap, marginMs = MARGIN_MS) => ({
  fromMs: lap.startMs - marginMs,
  toMs: lapEndMs(lap) + marginMs,
});

export const samplesIn = (samples, { fromMs = -Infinity, toMs = Infinity }) =>
  samples.filter(({ tMs }) => tMs >= fromMs && tMs <= toMs);
