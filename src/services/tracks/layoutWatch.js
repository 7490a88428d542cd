import { FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { hasSameEnds } from "../../../core/tracks/trackLines.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { pickLayout } from "../logbook/layouts.js";
import { sampleExtent } from "../logbook/samples.js";
import { getSession } from "../logbook/sessions.js";
import { getTrack } from "../logbook/tracks.js";
import { readThinned } from "./sessionTracks.js";

const CHECK_EVERY_MS = 45_000;
const RECENT_MS = 20 * 60_000;
// One lap may be a short cut, or a way through the pits.
const LAPS_TO_BE_SURE = 2;

const hasSavedLine = async (db, track) =>
  Boolean(track?.id && (await getTrack(db, track.id))?.startLine);

/**
 * What a running session's laps say of its layout: null if nothing yet, else `{isChanged, track}`.
 * A null `track` is a circuit with no known line, which the timer does best to learn by itself.
 */
export const checkLayout = async (db, sessionId) => {
  const { track: timed } = await getSession(db, sessionId);
  const { lastMs } = await sampleExtent(db, sessionId, FIX_STREAM);
  const fixes = await readThinned(db, sessionId, { fromMs: lastMs - RECENT_MS });
  const track = await pickLayout(db, fixes, timed, { fewestValid: LAPS_TO_BE_SURE });
  if (!track) return null;
  if (await hasSavedLine(db, track)) return { isChanged: track.id !== timed?.id, track };
  const leavesSavedTrack = await hasSavedLine(db, timed);
  if (track.isLineLearned) return { isChanged: leavesSavedTrack, track: null };
  return { isChanged: leavesSavedTrack || !hasSameEnds(track, timed), track };
};

/** Calls `onOtherLayout(track)` once if a running session is not on its track. Returns its stop. */
export const watchLayout = (db, sessionId, onOtherLayout) => {
  let timer;
  const check = async () => {
    const found = await checkLayout(db, sessionId).catch(({ code }) => {
      logDiagnostic("timing", "layoutCheckFailed", { code });
    });
    if (timer === null) return;
    if (!found) timer = setTimeout(check, CHECK_EVERY_MS);
    else if (found.isChanged) onOtherLayout(found.track);
  };
  timer = setTimeout(check, CHECK_EVERY_MS);
  return () => {
    clearTimeout(timer);
    timer = null;
  };
};
