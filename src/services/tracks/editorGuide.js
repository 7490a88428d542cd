import { trackLocation } from "../../../core/model/track.js";
import { sampleOf, shapeOf } from "../../../core/tracks/drivenShape.js";
import { pathOf } from "../../../core/tracks/trackLines.js";
import { findLaps } from "../logbook/layouts.js";
import { listSessions } from "../logbook/sessions.js";
import { listLayoutsAt } from "../logbook/tracks.js";
import { isSessionAt, readDrive } from "./sessionTracks.js";

const RECENT_SESSIONS = 20;

/** One lap of a session, or if it holds none, the whole drive. */
const pathDriven = async (db, { id, track }) => {
  const sample = sampleOf(await readDrive(db, id));
  const driven = await findLaps(sample, track?.startLine ? [track] : []);
  const shape = driven?.shapes[0] ?? shapeOf(sample, true);
  return shape && { points: shape.outline, isOpen: shape.isOpen };
};

/** Something to place lines on, for a track with no outline: a drive there, or another layout. */
export const findGuide = async (db, track) => {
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
