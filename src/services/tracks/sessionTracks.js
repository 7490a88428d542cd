import { lapRange } from "../../../core/model/lap.js";
import { fitsLayoutLength, SAME_VENUE_M } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { learnCircuit } from "../../../core/timing/circuit/learnCircuit.js";
import { createLoopFinder } from "../../../core/timing/circuit/loopFinder.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { newId } from "../../utils/ids.js";
import { listLaps } from "../logbook/laps.js";
import { forEachFixBlock, readFixes } from "../logbook/samples.js";
import { getSession, listSessions, updateSession } from "../logbook/sessions.js";
import { getTrack, saveTrack, suggestTrack } from "../logbook/tracks.js";
import { hasSameLines, missesOutline } from "./lineEditing.js";
import { retimeSession } from "./retimeSession.js";

// What a session teaches about its track, and how that reaches the saved track.

const SHORTEST_LAP_MS = 10_000;

/** The outline and length of a session's best lap, or nothing if it has none. */
const shapeDriven = async (db, sessionId) => {
  const best = (await listLaps(db, sessionId)).find(({ isBest }) => isBest);
  if (!best) return {};
  const fixes = await readFixes(db, sessionId, lapRange(best, 0));
  if (!(fixes.at(-1)?.tMs - fixes[0]?.tMs > SHORTEST_LAP_MS)) return {};
  const { outline, lengthM } = learnCircuit(fixes);
  return { outline, lengthM };
};

const withShape = async (db, sessionId, track) => {
  if (track.outline?.length) return track;
  const { outline, lengthM } = await shapeDriven(db, sessionId);
  return { ...track, outline, lengthM: track.lengthM || lengthM };
};

/**
 * After a drive on a saved line, gives the track the corner exits and the outline that it lacked,
 * so that every later session has the same sectors.
 */
export const keepSessionFindings = async (db, sessionId) => {
  const session = await getSession(db, sessionId);
  const stored =
    session?.kind === "live" && session.trackId && (await getTrack(db, session.trackId));
  if (!stored?.startLine) return;
  const startOnly = (track) => ({ ...track, sectorLines: [] });
  if (!hasSameLines(startOnly(stored), startOnly(session.track))) return;
  const sectorLines = stored.sectorLines.length ? stored.sectorLines : session.track.sectorLines;
  const track = await withShape(db, sessionId, { ...stored, sectorLines });
  if (track.outline !== stored.outline || !hasSameLines(track, stored)) await saveTrack(db, track);
};

const couldBeSameLayout = (known, driven) => {
  if (!fitsLayoutLength(driven.lengthM, known.lengthM)) return false;
  return !known.startLine || Boolean(driven.outline && !missesOutline(driven, known.startLine));
};

const firstCircuitDriven = async (db, sessionId) => {
  const finder = createLoopFinder();
  let loop = null;
  await forEachFixBlock(db, sessionId, (fixes) => {
    for (const fix of fixes) loop ??= finder.addFix(fix);
  });
  return loop && { ...learnCircuit(loop), sectorLines: [] };
};

/** The car lapped, but not through the start line: it is misplaced, or this was another layout. */
const offerAfterMissedLine = async (db, session, chosen) => {
  const circuit = await firstCircuitDriven(db, session.id);
  if (!circuit || !missesOutline(circuit, chosen.startLine)) return null;
  // A line that was placed with no outline to go by is the likelier fault.
  const isMisplaced =
    !chosen.outline && distanceM(lineCentre(chosen.startLine), circuit.location) < SAME_VENUE_M;
  const known = isMisplaced ? { ...chosen, startLine: null } : null;
  return { driven: circuit, known, wasLineMissed: true };
};

/**
 * For a session that is not on a saved line: `{driven, known}`, the track that it was driven on and
 * the saved track or venue, if any, that this seems to be. Otherwise null.
 */
export const findTrackOffer = async (db, session) => {
  if (!session.track?.startLine || ["demo", "shared"].includes(session.kind)) return null;
  const chosen = session.trackId ? await getTrack(db, session.trackId) : null;
  if (chosen?.startLine) {
    return session.lapCount === 0 ? offerAfterMissedLine(db, session, chosen) : null;
  }
  const driven = await withShape(db, session.id, session.track);
  if (chosen) return { driven, known: chosen };
  const nearby = await suggestTrack(db, lineCentre(driven.startLine));
  return { driven, known: nearby && couldBeSameLayout(nearby, driven) ? nearby : null };
};

/** Saves a track, and shows its sessions under the name that it has now. */
export const saveAndRename = async (db, input) => {
  const track = await saveTrack(db, input);
  for (const session of await listSessions(db, { trackId: track.id })) {
    if (session.track.name === track.name) continue;
    await updateSession(db, session.id, { track: { ...session.track, name: track.name } });
  }
  return track;
};

/** Files the session under `known`, or with no `known` under a new track called `name`. */
export const acceptTrackOffer = async (db, sessionId, { driven, known, name, wasLineMissed }) => {
  if (known?.startLine) {
    if (await retimeSession(db, sessionId, known)) return known;
    throw new Error(t("tracks:faults.neverCrosses", { name: known.name }));
  }
  const { startLine, sectorLines, headingDeg, outline, lengthM, country } = driven;
  const identity = known ?? { id: newId(), name, country };
  const shape = { startLine, sectorLines, headingDeg, outline, lengthM };
  const track = await saveTrack(db, { ...identity, ...shape });
  if (wasLineMissed) await retimeSession(db, sessionId, track);
  else await updateSession(db, sessionId, { track });
  return track;
};
