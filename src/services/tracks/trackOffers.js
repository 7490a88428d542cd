import { cornerLinesOf, trackLocation } from "../../../core/model/track.js";
import { proposeCourse } from "../../../core/timing/circuit/proposeCourse.js";
import { FIT, fitOf, shapeOf } from "../../../core/tracks/drivenShape.js";
import { isStandIn } from "../../../core/tracks/layoutName.js";
import { hasSameEnds } from "../../../core/tracks/trackLines.js";
import { newLayout } from "../logbook/layouts.js";
import { listSessions, updateSession } from "../logbook/sessions.js";
import {
  deleteTrack,
  getListedTrack,
  getTrack,
  listLayoutsAt,
  saveFindings,
  saveTrack,
} from "../logbook/tracks.js";
import { atomically } from "../logbook/writes.js";
import { retimeStaleSessions } from "./retimeSession.js";
import {
  isLineInDoubt,
  isSessionAt,
  putOnTrack,
  readDrive,
  saveAndRename,
  trackFromDrive,
} from "./sessionTracks.js";

// Changes to a driver's lines and times that are made only on a yes.

const hasRealLine = (track) => Boolean(track?.startLine) && !track.isLineLearned && !track.isOwn;

/** The catalogue's layout that a driver's own track is, if that has a real line somewhere else. */
export const findListedLine = async (db, track) => {
  if (!track.isOwn || !track.startLine) return null;
  const listed = await getListedTrack(db, track.id);
  const shape = shapeOf(track.outline ?? [], Boolean(track.finishLine));
  const others = shape && track.isLineLearned ? await listLayoutsAt(db, trackLocation(track)) : [];
  const found = [listed, ...others]
    .filter(hasRealLine)
    .find((layout) => !shape || fitOf(shape, layout) > FIT.none);
  return found && !hasSameEnds(found, track) ? found : null;
};

/** Gives up `track` for the catalogue's `listed`, which takes over its sessions and corners. */
export const adoptListedLine = (db, track, listed) =>
  atomically(db, async (transaction) => {
    for (const { id } of await listSessions(transaction, { trackId: track.id })) {
      await updateSession(transaction, id, { trackId: listed.id });
    }
    await deleteTrack(transaction, track.id);
    if (track.outline && cornerLinesOf(track).length > cornerLinesOf(listed).length) {
      await saveFindings(transaction, {
        ...track,
        id: listed.id,
        cornerLines: cornerLinesOf(track),
      });
    }
    return getTrack(transaction, listed.id);
  });

const offerForLaps = async (db, session, track) => {
  if (!track) return null;
  if (session.track.isLineLearned) {
    const listed = hasRealLine(track) ? track : await findListedLine(db, track);
    if (listed) return { kind: "listed", track, listed };
  }
  return isStandIn(track.name) ? { kind: "name", track } : null;
};

const offerForNoLaps = async (db, session, track) => {
  if (isLineInDoubt(session, track) && (await isSessionAt(db, session.id, track))) {
    const moved = await trackFromDrive(db, session, track);
    if (moved) return { kind: "misplaced", track: moved };
  }
  const course = proposeCourse(await readDrive(db, session.id));
  if (!course) return null;
  const layouts = await listLayoutsAt(db, course.location);
  return {
    kind: "course",
    track: newLayout({ sectorLines: [], ...course }, layouts),
  };
};

/** What the summary offers about a session's track, as `{kind, track}`, or null. */
export const findTrackOffer = async (db, session) => {
  const track = session.trackId && (await getTrack(db, session.trackId));
  return (session.lapCount > 0 ? offerForLaps : offerForNoLaps)(db, session, track);
};

export const acceptTrackOffer = async (db, session, { kind, track, listed }) => {
  if (kind === "name") return saveAndRename(db, track);
  if (kind !== "listed") return putOnTrack(db, session, await saveTrack(db, track));
  return retimeStaleSessions(db, track.isOwn ? await adoptListedLine(db, track, listed) : track);
};
