import { lapRange, samplesIn } from "../../../core/model/lap.js";
import { startHeadingOf, trackLocation } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import {
  createThinner,
  FIT,
  fitOf,
  followsOutline,
  hasLengthOf,
  headingThrough,
  runsAgainst,
  sampleOf,
  shapesOf,
  tellingLaps,
} from "../../../core/tracks/drivenShape.js";
import { distinctName, isStandIn, venueName } from "../../../core/tracks/layoutName.js";
import { nearestOnOutline } from "../../../core/tracks/outline.js";
import { hasSameEnds, linesOf } from "../../../core/tracks/trackLines.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";
import { newId } from "../../utils/ids.js";
import { createPacer } from "../../utils/pacer.js";
import { listLaps } from "./laps.js";
import { createPacedTimer } from "./pacedTimer.js";
import { readFixes } from "./samples.js";
import { getSession } from "./sessions.js";
import { getTrack, listLayoutsAt, saveFindings } from "./tracks.js";

// Which layout a drive was on, and what it teaches. Live sessions and imports both come here.

const NEAR_LINE_M = 100;
// A venue with no line is listed at its gate or its paddock.
const NEAR_VENUE_M = 1000;

const linesAlone = ({ startLine, finishLine, headingDeg, isLineLearned }) => ({
  ...{ startLine, finishLine, headingDeg, isLineLearned },
  sectorLines: [],
});

const lapsAt = async (sample, track, pace) => {
  // Without the length, two laps with a missed crossing between them would pass for a long layout.
  const lines = track && { ...linesAlone(track), lengthM: track.lengthM };
  const timer = createPacedTimer(lines, { pace });
  await timer.add(sample.map((fix) => ({ fix })));
  const timed = timer.finish();
  await pace();
  const laps = tellingLaps(timed.laps).map((lap) => samplesIn(sample, lapRange(lap, 0)));
  return {
    track: track ?? timed.track,
    shapes: shapesOf(laps, Boolean(track?.finishLine)),
    validCount: timed.laps.filter(({ valid }) => valid).length,
  };
};

/**
 * `{track, shapes, validCount}` of the laps at the first of `tracks` that has valid ones, else at a
 * learned line. Invalid laps are the last resort, unless `fewestValid` rules them out.
 */
export const findLaps = async (sample, tracks, { fewestValid = 0, pace = createPacer() } = {}) => {
  const isFirstOnLine = (track) => track === tracks.find((other) => hasSameEnds(track, other));
  let doubtful = null;
  for (const track of [...tracks.filter(isFirstOnLine), null]) {
    await pace();
    const centre = track && lineCentre(track.startLine);
    if (centre && !sample.some((fix) => distanceM(fix, centre) < NEAR_LINE_M)) continue;
    const driven = await lapsAt(sample, track, pace);
    if (driven.shapes.length === 0 || driven.validCount < fewestValid) continue;
    if (driven.validCount > 0) return driven;
    doubtful ??= driven;
  }
  return doubtful;
};

/** The layout that the laps fit best; of equals, one that runs their way, then the earlier. */
const bestFitting = async (shapes, layouts, chosen, pace) => {
  const fits = [];
  for (const track of layouts) {
    await pace();
    const fit = Math.max(...shapes.map((shape) => fitOf(shape, track)));
    if (fit === FIT.none) continue;
    const isConfirmed = track === chosen && fit === FIT.length;
    const isAgainst = runsAgainst(shapes[0], track);
    fits.push({ track, fit: isConfirmed ? FIT.outline : fit, isAgainst });
  }
  return fits.sort((a, b) => b.fit - a.fit || a.isAgainst - b.isAgainst)[0]?.track;
};

/** A catalogue's direction may be wrong, so it gives way to the first valid laps driven there. */
const facingTheLaps = (track, { shapes: [shape], validCount }) => {
  if (!track.isAsListed || validCount === 0 || !runsAgainst(shape, track)) return track;
  const sectorLines = [...track.sectorLines].reverse();
  return { ...track, sectorLines, headingDeg: headingThrough(shape, track.startLine) };
};

/** The lines and the shape of laps that `findLaps` found, as fields of a Track. */
export const linesDriven = ({ track, shapes: [{ outline, lengthM }] }) => ({
  ...linesAlone(track),
  ...{ outline, lengthM },
});

const isBeside = ({ outline }, track) =>
  nearestOnOutline(outline, trackLocation(track)).awayM < NEAR_VENUE_M;

/** A track that is not among the `layouts` at its place. With no real `name` it takes their venue's. */
export const newLayout = (lines, layouts, name = t("tracks:names.new")) => {
  const neighbour =
    layouts.find((track) => hasSameEnds(track, lines)) ??
    layouts.find((track) => isBeside(lines, track));
  const { town, country = "", countryName } = neighbour ?? {};
  const track = { id: newId(), name, source: "user", town, country, countryName, ...lines };
  if (!neighbour || !isStandIn(name)) return { ...track, name: distinctName(track, layouts) };
  const ofVenue = { ...track, name: venueName(neighbour) };
  return { ...track, name: distinctName(ofVenue, [ofVenue, ...layouts]) };
};

/**
 * The Track to time a drive on: the known layout that its laps fit, or else a new one, which
 * `keepFindings` saves. `given` is what the drive came with: the driver's choice, a learned line, or
 * a file's line or name. Null if the drive holds no lap, or under `fewestValid` valid ones.
 */
export const pickLayout = async (db, fixes, given = null, options = {}) => {
  const { fewestValid, pace = createPacer() } = options;
  await pace();
  const sample = sampleOf(fixes);
  if (sample.length === 0) return null;
  await pace();
  const here = await listLayoutsAt(db, sample[sample.length >> 1]);
  const chosen = here.find(({ id }) => id === given?.id);
  const layouts = here.sort(
    (a, b) => (b === chosen) - (a === chosen) || !b.finishLine - !a.finishLine || b.isOwn - a.isOwn,
  );
  const timed = layouts.filter(({ startLine }) => startLine);
  const brought = given?.startLine && !chosen?.startLine ? [given] : [];

  // A line from a file is tried first, and a learned one only where no real line is crossed.
  const driven = await findLaps(
    sample,
    given?.isLineLearned ? [...timed, ...brought] : [...brought, ...timed],
    { fewestValid, pace },
  );
  if (!driven) return null;
  const fitting = await bestFitting(driven.shapes, timed, chosen, pace);
  if (fitting) return facingTheLaps(fitting, driven);
  // Laps through the pits, or cut short, are no proof of another layout.
  if (driven.validCount === 0 && timed.includes(driven.track)) return driven.track;

  const { sectorLines = [], cornerLines } = driven.track === given ? given : {};
  const lines = { ...linesDriven(driven), sectorLines, cornerLines };
  const venue = layouts.find(
    (track) => !track.startLine && hasLengthOf(driven.shapes[0], track) && isBeside(lines, track),
  );
  if (venue) return { ...venue, ...lines };
  const isAnotherTrack = given?.id && (await getTrack(db, given.id));
  return newLayout(lines, layouts, isAnotherTrack ? undefined : given?.name);
};

/** The path of a session's typical quick lap, in its track's own direction, or null. */
const shapeOfSession = async (db, { id, track }) => {
  const [paths, pace] = [[], createPacer()];
  for (const lap of tellingLaps(await listLaps(db, id)).filter(({ valid }) => valid)) {
    const fixes = (await readFixes(db, id, lapRange(lap, 0))).filter(createThinner());
    paths.push(lap.reversed ? fixes.reverse() : fixes);
    await pace();
  }
  return shapesOf(paths, Boolean(track.finishLine))[0] ?? null;
};

const lacksFindings = (stored, timed) =>
  !stored.outline ||
  startHeadingOf(stored) === null ||
  startHeadingOf(stored) !== startHeadingOf(timed) ||
  linesOf(stored).length < linesOf(timed).length;

/**
 * Keeps what a session's track was missing: a start line, corner exits, an outline, or the whole
 * track. What one drive has taught stays, so that every later session has the same sectors.
 */
export const keepFindings = async (db, sessionId) => {
  const session = await getSession(db, sessionId);
  if (!session?.trackId || session.lapCount === 0) return;
  const timed = { ...session.track, id: session.trackId };
  const stored = await getTrack(db, timed.id);
  if (stored?.startLine && !(hasSameEnds(stored, timed) && lacksFindings(stored, timed))) return;

  const shape = await shapeOfSession(db, session);
  if (stored?.startLine && !(shape && followsOutline(shape, stored.outline ?? shape.outline)))
    return;
  const headingDeg = startHeadingOf(timed) ?? (shape && headingThrough(shape, timed.startLine));
  // Corner exits stay as such if the catalogue later gains timing sectors.
  const cornerLines = stored?.sectorLines.length === 0 ? timed.sectorLines : timed.cornerLines;
  await saveFindings(db, { ...timed, ...shape, headingDeg, cornerLines });
};
