import { isAnothers } from "../../../core/analysis/comparison.js";
import { chooseCornerLaps, timeAtViewersLines } from "../../../core/analysis/corner/choice.js";
import { cornerCloseUp } from "../../../core/analysis/corner/closeUp.js";
import {
  cornerLabels,
  linesOfStretches,
  stretchesOf,
} from "../../../core/analysis/corner/stretches.js";
import { fastestFirst, lapRange, lapsSameWayAs } from "../../../core/model/lap.js";
import { withSamples } from "./chosenLaps.js";
import { listLaps } from "./laps.js";
import { listReferenceSessions } from "./references.js";
import { readFixes } from "./samples.js";
import { getSession } from "./sessions.js";

// A search of a session reads only this many of its fastest laps.
const SEARCHED_LAPS = 8;

const validLapsOf = async (db, sessionId) =>
  (await listLaps(db, sessionId)).filter(({ valid }) => valid).sort(fastestFirst);

const bestThrough = async (db, sessionId, viewer, corner) => {
  const valid = await validLapsOf(db, sessionId);
  const sameWay = lapsSameWayAs(viewer.lap, valid);
  const laps = (sameWay.length > 0 ? sameWay : valid).slice(0, SEARCHED_LAPS);
  const timesMs = await Promise.all(
    laps.map(async (lap) => {
      const fixes = await readFixes(db, sessionId, lapRange(lap));
      return timeAtViewersLines({ lap, fixes }, viewer, corner);
    }),
  );
  return laps[timesMs.indexOf(Math.min(...timesMs))];
};

/**
 * A corner of a session's lap against the best run through it, of that session or of `rivalId`:
 * `{laps, own, rival}`, with the `closeUp` or the `fault` that prevents one. Null if it has no times.
 */
export const openCorner = async (db, { sessionId, corner, lapId, rivalId }) => {
  const [session, sessionLaps, other] = await Promise.all([
    getSession(db, sessionId),
    listLaps(db, sessionId),
    rivalId && getSession(db, rivalId),
  ]);
  const { laps, lap, best } = chooseCornerLaps(sessionLaps, corner, lapId);
  if (!session || !lap) return null;
  const own = { lap, session };
  const rival = other
    ? { lap: await bestThrough(db, rivalId, own, corner), session: other }
    : { lap: best, session };
  const chosen = {
    ...cornerLabels(own, corner),
    order: stretchesOf(lap).map((stretch) => stretch.corner),
    isTypical: lap.id !== lapId,
    laps,
    own,
    rival,
  };
  if (!rival.lap) return chosen;

  const recorded = await Promise.all([own, rival].map((each) => withSamples(db, each)));
  try {
    return { ...chosen, closeUp: cornerCloseUp(...recorded, corner) };
  } catch (error) {
    return { ...chosen, fault: error.message };
  }
};

/** The other sessions on a session's track: teammates' and guests' first, then by best lap. */
export const listRivals = async (db, session) =>
  (await listReferenceSessions(db, session.track))
    .filter(({ id }) => id !== session.id)
    .sort((a, b) => isAnothers(b) - isAnothers(a) || a.bestLapMs - b.bestLapMs);

/** The line of a session's fastest lap that missed the fewest corners, as `{corner, points}`. */
export const readCornerLines = async (db, sessionId) => {
  const [lap] = (await validLapsOf(db, sessionId))
    .slice(0, SEARCHED_LAPS)
    .sort((a, b) => stretchesOf(b).length - stretchesOf(a).length || fastestFirst(a, b));
  if (!lap) return [];
  const fixes = await readFixes(db, sessionId, lapRange(lap));
  return linesOfStretches({ lap, fixes, session: await getSession(db, sessionId) });
};
