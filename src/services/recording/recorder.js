import { CHANNEL_STREAM, FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { NO_GPS_MS } from "../../../core/model/frame.js";
import { createLapTimer, trackAfter } from "../../../core/timing/lapTimer.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { findAllTimeBest, listLaps } from "../logbook/laps.js";
import { loadReference } from "../logbook/references.js";
import { updateSession } from "../logbook/sessions.js";
import { forEachStoredRows } from "../logbook/storedRows.js";
import { LONG_BREAK_MS } from "./resuming.js";
import { createScoreboard } from "./scoreboard.js";
import { createSessionSaver } from "./sessionSaver.js";

/** A resumed timer sees this much before the last stored lap, so that it is up to speed by then. */
const RUN_UP_MS = 10_000;
const RECORDS = ["todayBest", "allTimeBest"];
const KEPT_BY_THE_TIMER = ["previous", "optimal"];

/**
 * Takes a session's samples (tMs from its start) to the timer and the logbook. It carries on at
 * `fromMs` from whatever the logbook holds, so a new session and a resumed one start alike.
 * `onEvent` hears the timer's events from then on, with each lap numbered in the session.
 */
export const openRecorder = async ({ db, session, fromMs, fallbackReference, onEvent }) => {
  const saver = createSessionSaver({ db, sessionId: session.id });
  const { reference: chosen = "sessionBest" } = session.options;
  let { track, options } = session;
  let [board, timer, outside, record] = [null, null, null, null];
  let isOutsideRejected = false;
  let lastFix = null;
  let listener = null;
  // Live samples that wait while the stored ones are timed again.
  let [held, moving] = [null, null];

  const startTimer = async (laps) => {
    const onTrack = { ...session, trackId: track?.id ?? null };
    outside = (await loadReference(db, onTrack, laps)) ?? fallbackReference ?? null;
    record = session.kind === "live" ? await findAllTimeBest(db, onTrack) : null;
    const against = KEPT_BY_THE_TIMER.includes(chosen) ? chosen : "best";
    timer = createLapTimer({ track, reference: outside, against });
    [board, isOutsideRejected] = [createScoreboard(laps), false];
  };

  const changeSession = (nextTrack, addedOptions) => {
    [track, options] = [nextTrack, { ...options, ...addedOptions }];
    const changes = { track, options };
    saver.add("session", () => updateSession(db, session.id, changes));
  };

  const handle = (event) => {
    const { type } = event;
    if (type === "lap") {
      const lap = board.add(event.lap);
      if (!lap) return;
      saver.addLap(lap);
      return listener?.({ ...event, lap });
    }
    if (type === "lapsWithdrawn") {
      // A resumed timer can speak only for its own laps.
      board = createScoreboard(board.storedLaps);
      saver.keepOnlyLaps(board.storedLaps);
    }
    if (type === "rejectedCrossing") logDiagnostic("timing", type, { reason: event.reason });
    if (type === "referenceRejected") isOutsideRejected = true;
    const next = trackAfter(track, event);
    if (next !== track) changeSession(next, type === "trackLearned" && { trackLearned: true });
    listener?.(event);
  };

  const markLostPosition = (untilMs) => {
    if (!lastFix || untilMs - lastFix.tMs <= NO_GPS_MS) return;
    saver.addGap({ deviceId: "gps", startMs: lastFix.tMs, endMs: untilMs });
  };

  const timeFix = (fix) => {
    markLostPosition(fix.tMs);
    if (!lastFix || fix.tMs > lastFix.tMs) lastFix = fix;
    timer.addFix(fix).forEach(handle);
  };
  const timeRow = (row) => {
    if (row.channels) timer.addChannels(row).forEach(handle);
    if (row.fix) timeFix(row.fix);
  };
  const timeLive = (row) => (held ? held.push(row) : timeRow(row));
  const timeStored = ({ sinceMs, untilMs = Infinity }) => {
    const visit = (rows) => rows.forEach((row) => row.tMs <= untilMs && timeRow(row));
    return forEachStoredRows(db, session.id, [FIX_STREAM, CHANNEL_STREAM], visit, sinceMs);
  };

  /** Times the session again from its start, on the layout that is really being driven. */
  const moveTo = async (otherTrack) => {
    held = [];
    try {
      await saver.flushSamples();
      changeSession(otherTrack, { trackLearned: false });
      await startTimer([]);
      handle({ type: "lapsWithdrawn" });
      await timeStored({ untilMs: lastFix.tMs });
    } catch ({ code }) {
      logDiagnostic("timing", "moveFailed", { code });
    }
    held.forEach(timeRow);
    held = null;
  };

  const storedLaps = await listLaps(db, session.id);
  await startTimer(storedLaps);
  // In silence: this also finds a lap whose fixes were stored just before a kill.
  await timeStored(storedLaps.length > 0 ? { sinceMs: storedLaps.at(-1).startMs - RUN_UP_MS } : {});
  if (lastFix && fromMs - lastFix.tMs >= LONG_BREAK_MS) {
    timer.finish().forEach(handle);
    await startTimer(board.laps);
  }
  listener = onEvent;

  /** What a frame's reference is, and who drove it if that was someone else. */
  const referenceOf = ({ reversed }) => {
    const fits = !isOutsideRejected && Boolean(reversed) === Boolean(outside?.reversed);
    const isInUse = chosen === "lap" ? fits && outside?.pinned : fits || !RECORDS.includes(chosen);
    return {
      referenceKind: isInUse ? chosen : "sessionBest",
      referenceDriver: (isInUse && outside?.driver) || null,
    };
  };

  return {
    addFix: (fix) => {
      saver.addFix(fix);
      timeLive({ fix });
    },
    addChannels: (row) => {
      saver.addChannels(row);
      timeLive(row);
    },
    addGap: saver.addGap,
    addOptions: (added) => changeSession(track, added),
    saveIfDue: saver.saveIfDue,
    saveProblem: saver.problem,
    moveTo: (otherTrack) => (moving = moveTo(otherTrack)),
    track: () => track,
    /** A lap that changes is replaced by a new object. */
    laps: () => board.laps,
    recordMs: () => record?.timeMs,
    lastFix: () => lastFix,
    frameAt: (tMs) => board.countInto(timer.frameAt(tMs)),
    referenceTrace: () => timer.referenceTrace(),
    referenceOf,

    /** Saves the session as ended at `endMs`. If it rejects, it can be called again. */
    close: async (endMs) => {
      await moving;
      timer.finish().forEach(handle);
      markLostPosition(endMs);
      return saver.close(session.startedAt + endMs);
    },
  };
};
