import { useState } from "react";
import { MAX_SECTOR_LINES } from "../../../core/model/track.js";
import {
  lineOf,
  lineWidthM,
  missesOutline,
  placeLine,
  removeLine,
  reshapeLine,
} from "../../services/tracks/lineEditing.js";
import { newId } from "../../utils/ids.js";

// The selection may be a line that is still to be placed; the next tap on the map places it.
const begun = (track) => ({ track, selected: track.startLine ? null : 0, isChanged: false });
const changed = (track, selected) => ({ track, selected, isChanged: true });

const withLineAt = ({ track }, number, place) => {
  const placed = placeLine(track, number, place);
  return changed(placed.track, placed.number);
};

/** Unsaved changes to a track. `track` is null while nothing is being edited. */
export const useTrackDraft = () => {
  const [draft, setDraft] = useState(null);
  const { track = null, selected = null, isChanged = false } = draft ?? {};
  // A gesture keeps its old callback for a frame after a render, so edits take the newest draft.
  const edit =
    (step) =>
    (...args) =>
      setDraft((newest) => newest && step(newest, ...args));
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
      setDraft(
        changed({ id: newId(), source: "user", startLine: null, sectorLines: [], ...details }, 0),
      ),
    end: () => setDraft(null),
    setDetails: edit((now, details) => changed({ ...now.track, ...details }, now.selected)),
    select: edit((now, number) => ({ ...now, selected: number })),
    addSector: edit((now) => ({ ...now, selected: now.track.sectorLines.length + 1 })),
    moveLine: edit(withLineAt),
    placeSelected: edit((now, place) =>
      now.selected === null ? now : withLineAt(now, now.selected, place),
    ),
    reshapeSelected: edit((now, how) =>
      changed(reshapeLine(now.track, now.selected, how), now.selected),
    ),
    removeSelected: edit((now) =>
      changed(removeLine(now.track, now.selected), now.selected === 0 ? 0 : null),
    ),
  };
};
