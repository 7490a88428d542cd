import { useEffect, useEffectEvent } from "react";
import { findGuide, needsGuide } from "../../services/tracks/editorGuide.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useTrackDraft } from "./useTrackDraft.js";

/** A draft with something to place its lines on. `opensAtOnce` begins it as soon as `saved` is read. */
export const useTrackEditor = (saved, opensAtOnce) => {
  const draft = useTrackDraft();
  const { track } = draft;
  const lacksPath = Boolean(track) && needsGuide(track);
  const guide = useLogbookQuery(
    [],
    ["editorGuide", track?.id, track?.location],
    (db) => findGuide(db, track),
    { enabled: lacksPath, gcTime: 0 },
  );

  const showGuide = useEffectEvent(() => draft.setGuide(guide.data));
  const isGuideDue = lacksPath && Boolean(guide.data);
  useEffect(() => {
    if (isGuideDue) showGuide();
  }, [isGuideDue]);

  const open = useEffectEvent(() => draft.begin(saved));
  const isOpeningDue = Boolean(opensAtOnce && saved);
  useEffect(() => {
    if (isOpeningDue) open();
  }, [isOpeningDue]);

  return { ...draft, hasNoPath: lacksPath && !track.outline && guide.data === null };
};
