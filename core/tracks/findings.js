import { cornerLinesOf, startHeadingOf } from "../model/track.js";
import { runsAgainst } from "./drivenShape.js";
import { orderAlongOutline } from "./outline.js";
import { hasSameEnds } from "./trackLines.js";

/**
 * `track`, with what it lacks filled in from `learned`: the track as a drive there was timed, with
 * that drive's outline. Kept apart like this, findings never stand in the way of an update.
 */
export const withFindings = (track, learned) => {
  const outline = track.outline ?? learned.outline;
  // No corner lines: the sector lines are the corner exits, and the timer looks for no others.
  const shaped = { ...track, outline, lengthM: track.lengthM ?? learned.lengthM, cornerLines: [] };
  if (!track.startLine) {
    const { startLine, finishLine, isLineLearned, headingDeg, sectorLines, lengthM } = learned;
    return { ...shaped, startLine, finishLine, isLineLearned, headingDeg, sectorLines, lengthM };
  }
  if (!learned.outline) return track;
  const headingDeg = startHeadingOf(hasSameEnds(track, learned) ? learned : track);
  const path = { outline: learned.outline, isOpen: Boolean(learned.finishLine) };
  const points = runsAgainst(path, { ...track, headingDeg })
    ? [...path.outline].reverse()
    : path.outline;
  const inOrder = (lines) => orderAlongOutline(points, track.startLine, lines, path.isOpen);
  if (track.sectorLines.length === 0) {
    return { ...shaped, headingDeg, sectorLines: inOrder(cornerLinesOf(learned)) };
  }
  const cornerLines = track.cornerLines ?? (learned.cornerLines && inOrder(learned.cornerLines));
  return { ...shaped, headingDeg, sectorLines: inOrder(track.sectorLines), cornerLines };
};
