import { sampleExtent } from "../logbook/samples.js";

/** After a break this long, the lap that was in hand is over, and the next starts at the line. */
export const LONG_BREAK_MS = 120_000;
/** As long as a stint in an endurance race. Anything later is another outing. */
const RESUMABLE_FOR_MS = 2 * 3_600_000;

/** A receiver's clock can run this far ahead of the phone's with no one having set either. */
const CLOCKS_DIFFER_MS = 2000;

/** Where an interrupted session stops (`lastMs`), and whether it makes sense to go on at `nowMs`. */
export const breakIn = async (db, { id, kind, startedAt }, nowMs) => {
  const lastMs = (await sampleExtent(db, id)).lastMs ?? 0;
  const isRecent = Math.abs(nowMs - startedAt - lastMs) <= RESUMABLE_FOR_MS;
  // A replay cannot go on without its file, which the app does not keep.
  return { lastMs, canResume: isRecent && kind !== "replay" };
};

/**
 * The time at which a session carries on. Only the wall clock can say how long the app was closed.
 * If it has been set back since, the break is of unknown length, and is taken as a long one.
 */
export const carryOnAtMs = (lastMs, byWallClockMs) =>
  byWallClockMs < lastMs - CLOCKS_DIFFER_MS
    ? lastMs + LONG_BREAK_MS
    : Math.max(lastMs, byWallClockMs);
