import { CHANNEL_STREAM, FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { lapEndMs } from "../../../core/model/lap.js";
import { timesAlike } from "../../../core/tracks/trackLines.js";
import { overruleLap, replaceLaps } from "../logbook/laps.js";
import { keepFindings } from "../logbook/layouts.js";
import { createPacedTimer } from "../logbook/pacedTimer.js";
import { listSessions, updateSession } from "../logbook/sessions.js";
import { forEachStoredRows } from "../logbook/storedRows.js";
import { getTrack } from "../logbook/tracks.js";
import { atomically } from "../logbook/writes.js";

const timeAgain = async (db, sessionId, track) => {
  const timer = createPacedTimer(track);
  await forEachStoredRows(db, sessionId, [FIX_STREAM, CHANNEL_STREAM], timer.add);
  return timer.finish();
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

/** The saved sessions of `track` whose laps were timed on other lines than it has now. */
export const listStaleSessions = async (db, track) => {
  if (!track.startLine) return [];
  const sessions = await listSessions(db, { trackId: track.id });
  return sessions.filter((session) => !timesAlike(track, session.track));
};

/** Brings a track's sessions onto its lines. Each is saved whole, so a run can be cut off safely. */
export const retimeStaleSessions = async (db, track, onProgress) => {
  const sessions = await listStaleSessions(db, track);
  let retimed = 0;
  for (const [index, { id }] of sessions.entries()) {
    onProgress?.({ done: index, total: sessions.length });
    // The first session may find corner exits, which the rest then share.
    if (!(await retimeSession(db, id, retimed ? await getTrack(db, track.id) : track))) continue;
    await keepFindings(db, id);
    retimed++;
  }
  return { retimed, missed: sessions.length - retimed };
};
