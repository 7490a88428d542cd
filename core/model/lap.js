import { z } from "zod";

/**
 * @typedef {object} Lap From line to line, or a run from start to finish. Times are whole ms on
 * the session's clock.
 * @property {number} number From 1.
 * @property {number} startMs
 * @property {number} timeMs
 * @property {(number|null)[]} sectorMs Null where a sector line was missed.
 * @property {(number|null)[]|null} cornerMs The same between the track's `cornerLines`, if any.
 * @property {number|null} errorMs The standard error of `timeMs`, where it is known.
 * @property {boolean} reversed Driven against the track's direction.
 * @property {boolean} valid The driver's ruling if there is one, else the timer's.
 * @property {boolean} [overruled] Whether the driver's ruling differs from the timer's.
 * @property {string|null} invalidReason Why the timer found it invalid.
 * @property {"in"|"out"|"formation"|"standing"|null} tag To or from the pits; to or from the grid.
 */
export const lapSchema = z.object({
  number: z.int(),
  startMs: z.int(),
  timeMs: z.int(),
  sectorMs: z.array(z.number().nullable()).default([]),
  cornerMs: z.array(z.number().nullable()).nullable().default(null),
  errorMs: z.int().min(0).nullable().default(null),
  reversed: z.boolean().default(false),
  valid: z.boolean().default(true),
  overruled: z.boolean().default(false),
  invalidReason: z.string().max(500).nullable().default(null),
  tag: z.enum(["in", "out", "formation", "standing"]).nullable().default(null),
});

export const lapEndMs = ({ startMs, timeMs }) => startMs + timeMs;

/** The times between the lines of `cornerLinesOf(track)`. */
export const cornerTimesOf = (lap) => lap.cornerMs ?? lap.sectorMs;

/** Nineteen lap times in twenty are within this margin of the truth. In whole hundredths. */
export const marginMsOf = (errorMs) => 10 * Math.max(1, Math.ceil((2 * errorMs) / 10));

/** For sorting: valid laps first, then those in the track's own direction, each by time. */
export const fastestFirst = (a, b) =>
  b.valid - a.valid || Boolean(a.reversed) - Boolean(b.reversed) || a.timeMs - b.timeMs;

/** The fastest valid lap, the earliest of equals, or null. It is reversed only if they all are. */
export const bestLap = (laps) =>
  laps.reduce(
    (best, lap) => (lap.valid && (!best || fastestFirst(lap, best) < 0) ? lap : best),
    null,
  );

/** The laps that ran the same way round as `lap`, and so can be compared with it. */
export const lapsSameWayAs = (lap, laps) =>
  laps.filter(({ reversed }) => Boolean(reversed) === Boolean(lap?.reversed));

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
