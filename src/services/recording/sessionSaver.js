import { logDiagnostic } from "../diagnosticLog.js";
import { markGap } from "../logbook/gaps.js";
import { addLap, replaceLaps } from "../logbook/laps.js";
import { createSampleWriter } from "../logbook/sampleWriter.js";
import { updateSession } from "../logbook/sessions.js";

/** Leaves room for a slow write within the one second that a kill may cost. */
const SAVE_EVERY_MS = 400;
const RETRY_EVERY_MS = 2000;
/** About an hour of 25 Hz fixes and channels. Holding more could get the app killed. */
export const MAX_UNSAVED_SAMPLES = 200_000;

export const saveProblemOf = (error) =>
  /disk is full|SQLITE_FULL|no space|quota/i.test(error.message) ? "diskFull" : "saveFailed";

/**
 * Everything that a running session writes. Nothing here throws at the recorder or makes it wait:
 * what cannot be written stays in memory, is tried again, and shows as `problem()`.
 */
export const createSessionSaver = ({ db, sessionId }) => {
  const samples = createSampleWriter(db, sessionId);
  // By what they write, so that a newer version of a lap replaces one that is still waiting.
  const waiting = new Map();
  let unsavedCount = 0;
  let dropped = null;
  let problem = null;
  let triedAt = -Infinity;
  let underWay = null;

  const addGap = (gap) =>
    waiting.set(`gap ${gap.deviceId} ${gap.startMs}`, () => markGap(db, sessionId, gap));

  const hold = (add) => (sample) => {
    if (unsavedCount < MAX_UNSAVED_SAMPLES) {
      unsavedCount++;
      add(sample);
      return;
    }
    dropped = { deviceId: "storage", startMs: dropped?.startMs ?? sample.tMs, endMs: sample.tMs };
    addGap(dropped);
  };

  // Samples go first, so that a stored lap always has its fixes.
  const write = async (writeSamples) => {
    const count = unsavedCount;
    const writes = [...waiting];
    await writeSamples();
    unsavedCount -= count;
    dropped = null;
    for (const [key, run] of writes) {
      await run();
      if (waiting.get(key) === run) waiting.delete(key);
    }
    problem = null;
  };

  const noteFailure = (error) => {
    if (!problem) logDiagnostic("recording", saveProblemOf(error), { code: error.code });
    problem = saveProblemOf(error);
  };

  return {
    addFix: hold(samples.addFix),
    addChannels: hold(samples.addChannels),
    addGap,
    addLap: (lap) => waiting.set(`lap ${lap.number}`, () => addLap(db, sessionId, lap)),
    keepOnlyLaps: (laps) => {
      for (const key of waiting.keys()) if (key.startsWith("lap")) waiting.delete(key);
      waiting.set("laps", () => replaceLaps(db, sessionId, laps));
    },
    /** Queues any other write. It replaces the one with the same `key`, if that still waits. */
    add: (key, run) => waiting.set(key, run),
    flushSamples: samples.flush,
    problem: () => problem,

    /** `nowMs` runs at the pace of real time. A jump in it only brings one save forward. */
    saveIfDue: (nowMs) => {
      const sinceMs = Math.abs(nowMs - triedAt);
      if (underWay || sinceMs < (problem ? RETRY_EVERY_MS : SAVE_EVERY_MS)) return;
      if (unsavedCount === 0 && waiting.size === 0) return;
      triedAt = nowMs;
      underWay = write(samples.flush)
        .catch(noteFailure)
        .finally(() => {
          underWay = null;
        });
    },

    /** Writes the rest and marks the session saved. If it rejects, it can be called again. */
    close: async (endedAt) => {
      await underWay;
      await write(samples.close);
      await updateSession(db, sessionId, { state: "saved", endedAt: Math.round(endedAt) });
    },
  };
};
