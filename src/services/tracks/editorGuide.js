import { bestLap, lapRange } from "../../../core/model/lap.js";
import { trackLocation } from "../../../core/model/track.js";
import { sampleOf, shapeOf } from "../../../core/tracks/drivenShape.js";
import { pathOf } from "../../../core/tracks/trackLines.js";
import { listLaps } from "../logbook/laps.js";
import { findLaps } from "../logbook/layouts.js";
import { listSessions } from "../logbook/sessions.js";
import { listLayoutsAt } from "../logbook/tracks.js";
import { isSessionAt, readDrive, readThinned } from "./sessionTracks.js";

const RECENT_SESSIONS = 20;
const BEYOND_RUN_MS = 10_000;

/** One lap of a session, or if it holds none, the whole drive. */
const pathDriven = async (db, { id, track }) => {
  const sample = sampleOf(await readDrive(db, id));
  const driven = await findLaps(sample, track?.startLine ? [track] : []);
  const shape = driven?.shapes[0] ?? shapeOf(sample, true);
  return shape && { points: shape.outline, isOpen: shape.isOpen };
};

/** A course's outline stops at its lines, which may have to move further out. */
const pathBeyondRun = async (db, track) => {
  const [session] = await listSessions(db, { trackId: track.id, limit: 1 });
  const run = session && bestLap(await listLaps(db, session.id));
  const shape =
    run && shapeOf(await readThinned(db, session.id, lapRange(run, BEYOND_RUN_MS)), true);
  return shape ? { points: shape.outline, isOpen: true } : null;
};

export const needsGuide = ({ guide, outline, finishLine }) =>
  !guide && (!outline || Boolean(finishLine));

/** Something to place a track's lines on: a drive there, or another layout of its venue. */
export const findGuide = async (db, track) => {
  if (track.outline) return pathBeyondRun(db, track);
  const sessions = [
    ...(await listSessions(db, { trackId: track.id, limit: RECENT_SESSIONS })),
    ...(await listSessions(db, { limit: RECENT_SESSIONS })),
  ];
  for (const session of sessions) {
    const path = (await isSessionAt(db, session.id, track)) && (await pathDriven(db, session));
    if (path) return path;
  }
  const other = (await listLayoutsAt(db, trackLocation(track))).find(({ outline }) => outline);
  return other ? { ...pathOf(other), credit: other.credits?.outline } : null;
};
