import { compareLaps, isAnothers, MAX_LAPS } from "../../../core/analysis/comparison.js";
import { bestLap, fastestFirst, lapRange, lapsSameWayAs } from "../../../core/model/lap.js";
import { lapsDrivenBy } from "../../../core/model/lineup.js";
import { SESSION_KINDS } from "../../../core/model/session.js";
import { getLap, listLaps } from "./laps.js";
import { listReferenceSessions } from "./references.js";
import { readChannels, readFixes } from "./samples.js";
import { getSession, listSessions } from "./sessions.js";

/** Sessions that have a lap to analyse, the driver's and teammates', newest first. */
export const listSessionsWithLaps = async (db) => {
  const sessions = await listSessions(db, { kinds: SESSION_KINDS });
  return sessions.filter(({ lapCount }) => lapCount > 0);
};

/** A session's two fastest laps. A teammate's best is set against the driver's own best there. */
const suggestLaps = async (db, session) => {
  const laps = await listLaps(db, session.id);
  laps.sort(fastestFirst);
  const isTeammates = isAnothers(session) && session.track?.startLine;
  const atTrack = isTeammates
    ? await listReferenceSessions(db, session.track, { byOwner: true })
    : [];
  const own = atTrack.find((other) => !isAnothers(other));
  const ownBest = own ? [bestLap(lapsDrivenBy(await listLaps(db, own.id), own.lineup))] : [];
  return [...ownBest, ...lapsSameWayAs(laps[0], laps)].slice(0, 2);
};

/**
 * The `{lap, session}` of each of `lapIds` that still exists. Failing those, laps suggested from
 * `sessionId` or from the newest session.
 */
export const findChosenLaps = async (db, { sessionId, lapIds = [] }) => {
  const wanted = [...new Set(lapIds)].slice(0, MAX_LAPS);
  let laps = (await Promise.all(wanted.map((id) => getLap(db, id)))).filter(Boolean);
  if (laps.length === 0) {
    const asked = sessionId ? await getSession(db, sessionId) : null;
    const session = asked ?? (await listSessionsWithLaps(db))[0];
    laps = session ? await suggestLaps(db, session) : [];
  }
  return Promise.all(
    laps.map(async (lap) => ({ lap, session: await getSession(db, lap.sessionId) })),
  );
};

/** A lap with only its own samples, however long its session. */
export const withSamples = async (db, { lap, session }) => {
  const [fixes, channels] = await Promise.all(
    [readFixes, readChannels].map((read) => read(db, session.id, lapRange(lap))),
  );
  return { lap, session, fixes, channels };
};

export const openComparison = async (db, chosen) =>
  compareLaps(await Promise.all(chosen.map((each) => withSamples(db, each))));
