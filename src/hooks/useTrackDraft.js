import { useState } from "react";
import {
  lineOf,
  lineWidthM,
  missesOutline,
  placeLine,
  removeLine,
  reshapeLine,
} from "../services/tracks/lineEditing.js";
import { MAX_SECTOR_LINES } from "../services/timing/trackSchema.js";
import { newId } from "../utils/ids.js";

// The selection may be a line that is still to be placed; the next tap on the map places it.
const begun = (track) => ({ track, selected: track.startLine ? null : 0, isChanged: false });

/** Unsaved changes to a track. `track` is null while nothing is being edited. */
export const useTrackDraft = () => {
  const [draft, setDraft] = useState(null);
  const { track = null, selected = null, isChanged = false } = draft ?? {};
  const change = (edited, next = selected) =>
    setDraft({ track: edited, selected: next, isChanged: true });
  const select = (number) => setDraft({ ...draft, selected: number });
  const moveLine = (number, place) => {
    const placed = placeLine(track, number, place);
    change(placed.track, placed.number);
  };
  const line = selected === null ? null : lineOf(track, selected);

  return {
    track,
    selected,
    isChanged,
    /** Null when no line is selected, or the selected one has no place yet. */
    widthM: line ? Math.round(lineWidthM(line)) : null,
    isOffTrack: Boolean(line) && missesOutline(track, line),
    canAddSector: Boolean(track?.startLine) && track.sectorLines.length < MAX_SECTOR_LINES,
    begin: (saved) => setDraft(begun(saved)),
    beginNew: (details) =>
      change({ id: newId(), source: "user", startLine: null, sectorLines: [], ...details }, 0),
    end: () => setDraft(null),
    setDetails: (details) => change({ ...track, ...details }),
    select,
    addSector: () => select(track.sectorLines.length + 1),
    moveLine,
    placeSelected: (place) => selected !== null && moveLine(selected, place),
    reshapeSelected: (how) => change(reshapeLine(track, selected, how)),
    removeSelected: () => change(removeLine(track, selected), selected === 0 ? 0 : null),
  };
};
