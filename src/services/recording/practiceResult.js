import { slowestOf } from "../../../core/cockpit/cornerSpeed.js";
import {
  cornerAt,
  firstAndLast,
  isSameStretch,
  passesOf,
  usualPass,
} from "../../../core/cockpit/practice.js";
import { lapsDrivenBy } from "../../../core/model/lineup.js";
import { RECORD_KINDS } from "../../../core/model/session.js";
import { listLaps } from "../logbook/laps.js";
import { readFixes } from "../logbook/samples.js";
import { getSession, listSessions } from "../logbook/sessions.js";

const measure = async (db, sessionId, passes) => {
  const measured = [];
  for (const pass of passes) {
    const fixes = await readFixes(db, sessionId, pass);
    measured.push({ ...pass, slowestKph: slowestOf(fixes.map(({ speedKph }) => speedKph)) });
  }
  return usualPass(measured);
};

const findSessionBefore = async (db, { trackId, vehicleId, startedAt }) =>
  (await listSessions(db, { kinds: RECORD_KINDS, trackId })).find(
    (other) => other.startedAt < startedAt && other.vehicleId === vehicleId && other.bestLapMs,
  );

/**
 * How the practised `corner` went, or null if there was none. `stages` are the `first` laps and the
 * `last`, after the end of the session `before` where that timed the same stretch.
 */
export const readPracticeResult = async (db, sessionId) => {
  const session = await getSession(db, sessionId);
  const corner = cornerAt(session?.track, session?.options.practiceAt);
  if (corner === null) return null;

  const stages = [];
  const ends = async ({ id, lineup }) =>
    firstAndLast(passesOf(lapsDrivenBy(await listLaps(db, id), lineup), corner));
  const add = async (name, { id }, passes) =>
    passes.length > 0 && stages.push({ name, ...(await measure(db, id, passes)) });

  const { first, last } = await ends(session);
  const before = last.length > 0 && (await findSessionBefore(db, session));
  if (before && isSameStretch(session.track, before.track, corner)) {
    await add("before", before, (await ends(before)).last);
  }
  await add("first", session, first);
  await add("last", session, last);
  return { corner, stages };
};
