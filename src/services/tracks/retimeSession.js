import { lapEndMs } from "../../../core/model/lap.js";
import { createLapTimer, createResults } from "../../../core/timing/lapTimer.js";
import { overruleLap, replaceLaps } from "../logbook/laps.js";
import { forEachFixBlock } from "../logbook/samples.js";
import { listSessions, updateSession } from "../logbook/sessions.js";
import { atomically } from "../logbook/writes.js";
import { hasSameLines } from "./lineEditing.js";

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));
const FIXES_BETWEEN_PAUSES = 1000;

const timeAgain = async (db, sessionId, track) => {
  const timer = createLapTimer({ track });
  const { add, results } = createResults(track);
  let sincePause = 0;
  await forEachFixBlock(db, sessionId, async (fixes) => {
    for (const fix of fixes) timer.addFix(fix).forEach(add);
    sincePause += fixes.length;
    if (sincePause < FIXES_BETWEEN_PAUSES) return;
    sincePause = 0;
    await letScreenDraw();
  });
  timer.finish().forEach(add);
  return results;
};

/** For each new lap, the old lap whose middle it holds. Both lists are in time order. */
const predecessorsOf = (laps, oldLaps) => {
  const middleOf = ({ startMs, timeMs }) => startMs + timeMs / 2;
  let next = 0;
  return laps.map((lap) => {
    while (next < oldLaps.length && middleOf(oldLaps[next]) < lap.startMs) next++;
    return next < oldLaps.length && middleOf(oldLaps[next]) < lapEndMs(lap) ? oldLaps[next] : null;
  });
};

/**
 * Times a saved session again on `track`. A lap keeps the id, and the driver's ruling, of the lap
 * that it mostly is. Returns false, and changes nothing, if the new start line gives no lap at all.
 */
export const retimeSession = async (db, sessionId, track) => {
  const timed = await timeAgain(db, sessionId, track);
  return atomically(db, async (transaction) => {
    const oldLaps = await transaction
      .selectFrom("laps")
      .select(["id", "startMs", "timeMs", "overruledValid"])
      .where("sessionId", "=", sessionId)
      .orderBy("number")
      .execute();
    if (timed.laps.length === 0 && oldLaps.length > 0) return false;

    const predecessors = predecessorsOf(timed.laps, oldLaps);
    const laps = timed.laps.map((lap, index) => ({ ...lap, id: predecessors[index]?.id }));
    await replaceLaps(transaction, sessionId, laps);
    for (const old of predecessors) {
      if (old && old.overruledValid !== null)
        await overruleLap(transaction, old.id, old.overruledValid);
    }
    await updateSession(transaction, sessionId, { track: timed.track });
    return true;
  });
};

// A track with no sector lines leaves each session the corner exits that it found.
const isTimedOn = (track, session) =>
  Boolean(session.track) &&
  hasSameLines(
    track,
    track.sectorLines.length ? session.track : { ...session.track, sectorLines: [] },
  );

/** The saved sessions of `track` whose laps were timed on other lines than it has now. */
export const listStaleSessions = async (db, track) => {
  if (!track.startLine) return [];
  const sessions = await listSessions(db, { trackId: track.id });
  return sessions.filter((session) => !isTimedOn(track, session));
};

/** Brings a track's sessions onto its lines. Each is saved whole, so a run can be cut off safely. */
export const retimeStaleSessions = async (db, track, onProgress) => {
  const sessions = await listStaleSessions(db, track);
  let retimed = 0;
  for (const [index, { id }] of sessions.entries()) {
    onProgress?.({ done: index, total: sessions.length });
    if (await retimeSession(db, id, track)) retimed++;
  }
  return { retimed, missed: sessions.length - retimed };
};
