import { NO_GPS_MS } from "../../../core/model/frame.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { listLaps } from "../logbook/laps.js";
import { loadReference } from "../logbook/references.js";
import { forEachFixBlock } from "../logbook/samples.js";
import { updateSession } from "../logbook/sessions.js";
import { lapFlash, splitFlash } from "./flashes.js";
import { createScoreboard } from "./scoreboard.js";
import { createSessionSaver } from "./sessionSaver.js";

/** A resumed timer sees this much before the last stored lap, so that it is up to speed by then. */
const RUN_UP_MS = 10_000;

/**
 * Takes a session's samples (tMs from its start) to the timer and the logbook. It carries on from
 * whatever the logbook holds, so a new session and a resumed one start alike.
 * Calls `onLap(lap)`, `onFlash(flash)`, `onReferenceRejected()` and `saveCorners(track)`.
 */
export const openRecorder = async ({ db, session, fallbackReference, wallClock, ...listeners }) => {
  const storedLaps = await listLaps(db, session.id);
  const board = createScoreboard(storedLaps);
  const ownBest = storedLaps.find((lap) => lap.isBest);
  const reference = (await loadReference(db, session, ownBest)) ?? fallbackReference ?? null;
  const timer = createLapTimer({ track: session.track, reference });
  const saver = createSessionSaver({ db, sessionId: session.id, wallClock });
  let { track, options } = session;
  let outside = reference;
  let lastFixMs = null;
  let heard = {};

  const changeTrack = (next) => {
    track = next;
    const changes = { track, options };
    saver.add("track", () => updateSession(db, session.id, changes));
  };

  const handlers = {
    lap: ({ lap: timed, revised }) => {
      const bestBefore = board.best();
      const lap = board.add(timed);
      if (!lap) return;
      saver.addLap(lap);
      heard.onLap?.(lap);
      if (!revised) heard.onFlash?.(lapFlash(lap, bestBefore, outside));
    },
    split: (split) => heard.onFlash?.(splitFlash(split, options.splitMode)),
    trackLearned: (event) => {
      options = { ...options, trackLearned: true };
      changeTrack(event.track);
    },
    cornersFound: ({ sectorLines }) => {
      changeTrack({ ...track, sectorLines });
      if (listeners.saveCorners) saver.add("corners", () => listeners.saveCorners(track));
    },
    rejectedCrossing: ({ reason }) => logDiagnostic("timing", "rejectedCrossing", { reason }),
    referenceRejected: () => {
      outside = null;
      listeners.onReferenceRejected?.();
    },
  };
  const handle = (event) => handlers[event.type]?.(event);

  const markLostPosition = (untilMs) => {
    if (lastFixMs === null || untilMs - lastFixMs <= NO_GPS_MS) return;
    saver.addGap({ deviceId: "gps", startMs: lastFixMs, endMs: untilMs });
  };

  const time = (fix) => {
    markLostPosition(fix.tMs);
    lastFixMs = Math.max(lastFixMs ?? -Infinity, fix.tMs);
    timer.addFix(fix).forEach(handle);
  };

  // In silence: this also finds a lap whose fixes were stored just before a kill.
  await forEachFixBlock(db, session.id, (fixes) => fixes.forEach(time), {
    fromMs: storedLaps.at(-1)?.startMs - RUN_UP_MS,
  });
  heard = listeners;

  return {
    addFix: (fix) => {
      saver.addFix(fix);
      time(fix);
      saver.saveIfDue();
    },
    addChannels: (row) => {
      saver.addChannels(row);
      saver.saveIfDue();
    },
    addGap: saver.addGap,
    saveIfDue: saver.saveIfDue,
    saveProblem: saver.problem,
    track: () => track,
    lastFixMs: () => lastFixMs,

    /** The timer's frame, with the laps from before a resume counted in. */
    frameAt: (tMs) => {
      const frame = timer.frameAt(tMs);
      frame.lapCount = board.last()?.number ?? 0;
      frame.lapNumber &&= frame.lapCount + 1;
      frame.lastLapMs = board.last()?.timeMs ?? null;
      frame.bestLapMs = board.best()?.timeMs ?? null;
      return frame;
    },

    /** Saves the session as ended at `endMs`. If it rejects, it can be called again. */
    close: (endMs) => {
      heard = { onLap: listeners.onLap };
      timer.finish().forEach(handle);
      markLostPosition(endMs);
      return saver.close(session.startedAt + endMs);
    },
  };
};
