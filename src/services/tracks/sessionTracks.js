import { FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { bestLap, lapRange, samplesIn } from "../../../core/model/lap.js";
import { t } from "../../../core/text/i18n.js";
import { createThinner, sampleOf } from "../../../core/tracks/drivenShape.js";
import { linesOf, timesAlike } from "../../../core/tracks/trackLines.js";
import { listLaps } from "../logbook/laps.js";
import { findLaps, keepFindings, linesDriven, newLayout, pickLayout } from "../logbook/layouts.js";
import { forEachFixBlock, readFixes, sampleExtent } from "../logbook/samples.js";
import { getSession, listSessions, updateSession } from "../logbook/sessions.js";
import {
  forgetFindings,
  getTrack,
  isAtVenueOf,
  listLayoutsAt,
  saveTrack,
} from "../logbook/tracks.js";
import { retimeSession } from "./retimeSession.js";

// Which track a session is filed under.

const AROUND_BEST_LAP_MS = 10 * 60_000;

export const readThinned = async (db, sessionId, range) => {
  const [fixes, isKept] = [[], createThinner()];
  await forEachFixBlock(
    db,
    sessionId,
    (block) => fixes.push(...samplesIn(block, range).filter(isKept)),
    range,
  );
  return fixes;
};

/** A session's fixes, thinned: those around its best lap, or with no such lap all of them. */
export const readDrive = async (db, sessionId) => {
  const best = bestLap(await listLaps(db, sessionId));
  return readThinned(db, sessionId, best ? lapRange(best, AROUND_BEST_LAP_MS) : {});
};

/** Where the car was halfway through a session, or null if it has no fixes. */
export const placeOfSession = async (db, sessionId) => {
  const { firstMs, lastMs } = await sampleExtent(db, sessionId, FIX_STREAM);
  for (const tMs of [(firstMs + lastMs) / 2, lastMs]) {
    const [fix] = await readFixes(db, sessionId, lapRange({ startMs: tMs, timeMs: 0 }));
    if (fix) return { lat: fix.lat, lon: fix.lon };
  }
  return null;
};

export const isSessionAt = async (db, sessionId, track) => {
  const place = await placeOfSession(db, sessionId);
  return place !== null && isAtVenueOf(track, place);
};

/** `track`, with the lines that a session found where it has none. */
const asTimed = (track, timed) => ({
  ...track,
  headingDeg: track.headingDeg ?? timed.headingDeg,
  sectorLines: track.sectorLines.length > 0 ? track.sectorLines : timed.sectorLines,
  cornerLines: track.cornerLines ?? timed.cornerLines,
});

/** False, with nothing changed, if the session would lose all its laps. */
export const putOnTrack = async (db, session, track) => {
  if (timesAlike(track, session.track)) {
    await updateSession(db, session.id, { track: asTimed(track, session.track) });
  } else if (!(await retimeSession(db, session.id, track))) {
    return false;
  }
  await keepFindings(db, session.id);
  return true;
};

/** With no outline to place it on, a line that gave no lap is more likely wrong than the track. */
export const isLineInDoubt = (session, track) =>
  session.lapCount === 0 && Boolean(track?.isOwn && track.startLine) && !track.outline;

const putOnLayoutDriven = async (db, sessionId) => {
  const session = await getSession(db, sessionId);
  if (!session || session.kind === "demo") return;
  const chosen = session.trackId && (await getTrack(db, session.trackId));
  // A replay is there to show the times of the track file that it was given.
  if (session.kind === "replay" && !chosen && !session.track?.isLineLearned) return;
  const track = await pickLayout(db, await readDrive(db, sessionId), session.track);
  if (!track || (isLineInDoubt(session, chosen) && track.isLineLearned)) return;
  await putOnTrack(db, session, track);
};

/** Files a session that has ended under the layout that was driven, and keeps what it taught. */
export const fileSession = (db, sessionId) =>
  putOnLayoutDriven(db, sessionId).finally(() =>
    db.deleteFrom("unfiledSessions").where("sessionId", "=", sessionId).execute(),
  );

/** `{sessionId}` for each session that was stopped, but not filed before the app was killed. */
export const listUnfiledSessions = (db) => db.selectFrom("unfiledSessions").selectAll().execute();

/** `venue`, or else a new track, with the line and the shape of a session's own laps. */
export const trackFromDrive = async (db, session, venue) => {
  const sample = sampleOf(await readDrive(db, session.id));
  const driven = await findLaps(sample, session.track?.startLine ? [session.track] : []);
  if (!driven) return null;
  const lines = linesDriven(driven);
  return venue ? { ...venue, ...lines } : newLayout(lines, await listLayoutsAt(db, sample[0]));
};

/** Re-times a session on `target`, or with none on a new track made from its drive. */
export const moveSession = async (db, sessionId, target) => {
  const session = await getSession(db, sessionId);
  if (target && !(await isSessionAt(db, sessionId, target))) {
    throw new Error(t("tracks:faults.elsewhere", { name: target.name }));
  }
  const track = target?.startLine ? target : await trackFromDrive(db, session, target);
  if (!track) throw new Error(t("tracks:faults.noLoop"));
  if (!(await putOnTrack(db, session, track)))
    throw new Error(t("tracks:faults.neverCrosses", { name: track.name }));
  // What this session alone taught the track that it has left was not about that track.
  const left = session.trackId && (await listSessions(db, { trackId: session.trackId, limit: 1 }));
  if (left?.length === 0) await forgetFindings(db, session.trackId);
  return getSession(db, sessionId);
};

const namesIn = (track) =>
  JSON.stringify([track.name, ...linesOf(track).map(({ line }) => line.name)]);

/** Saves a track, and shows its sessions under the names that it and its corners have now. */
export const saveAndRename = async (db, input) => {
  const track = await saveTrack(db, input);
  for (const { id, track: timed } of await listSessions(db, { trackId: track.id })) {
    const renamed = timesAlike(track, timed)
      ? asTimed(track, timed)
      : { ...timed, name: track.name };
    if (namesIn(renamed) === namesIn(timed)) continue;
    await updateSession(db, id, { track: renamed, trackId: track.id });
  }
  return track;
};
