import { useState } from "react";
import { cornerLinesOf, MAX_SECTOR_LINES } from "../../../core/model/track.js";
import {
  FINISH,
  lineAt,
  lineWidthM,
  missesPath,
  nameLine,
  nextCornerOf,
  placeLine,
  relocate,
  removeLine,
  reshapeLine,
  reverseDirection,
  START,
} from "../../services/tracks/lineEditing.js";
import { newId } from "../../utils/ids.js";

// The selection may be a line that is still to be placed; the next tap on the map places it.
const begun = (track) => ({
  track,
  selected: track.startLine && !track.isLineLearned ? null : START,
  isChanged: false,
});
const changed = (track, selected) => ({ track, selected, isChanged: true });

const withLineAt = ({ track }, address, place) => {
  const placed = placeLine(track, address, place);
  return changed(placed.track, placed.address);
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
  const editSelected = (change) =>
    edit((now, how) => changed(change(now.track, now.selected, how), now.selected));
  const line = selected && lineAt(track, selected);

  return {
    track,
    selected,
    /** The selected line, unless it has no place yet. */
    line,
    isChanged,
    widthM: line && Math.round(lineWidthM(line)),
    isOffTrack: Boolean(line) && missesPath(track, line),
    canAddSector: Boolean(track?.startLine) && cornerLinesOf(track).length < MAX_SECTOR_LINES,
    begin: (saved) => setDraft(begun(saved)),
    beginNew: (details) =>
      setDraft(
        changed(
          { id: newId(), source: "user", startLine: null, sectorLines: [], ...details },
          START,
        ),
      ),
    end: () => setDraft(null),
    setGuide: edit((now, guide) => ({ ...now, track: { ...now.track, guide } })),
    setDetails: edit((now, { location, ...details }) =>
      changed(
        { ...(location ? relocate(now.track, location) : now.track), ...details },
        now.selected,
      ),
    ),
    select: edit((now, address) => ({ ...now, selected: address })),
    addSector: edit((now) => ({ ...now, selected: nextCornerOf(now.track) })),
    addFinish: edit((now) => ({ ...now, selected: FINISH })),
    reverse: edit((now) => changed(reverseDirection(now.track), null)),
    moveLine: edit(withLineAt),
    placeSelected: edit((now, place) =>
      now.selected ? withLineAt(now, now.selected, place) : now,
    ),
    reshapeSelected: editSelected(reshapeLine),
    nameSelected: editSelected(nameLine),
    removeSelected: edit((now) => {
      const rest = removeLine(now.track, now.selected);
      return changed(rest, rest.startLine ? null : START);
    }),
  };
};
