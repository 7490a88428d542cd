import { useEffect, useEffectEvent, useState } from "react";
import { getTrack, suggestTrack } from "../../services/logbook/tracks.js";
import { useLocationAccess } from "../recording/useLocationAccess.js";
import { usePhonePosition, useTracksQuery } from "./useTracks.js";

/** Proposes the named track, or else the one that the phone is at, until the driver chooses. */
export const useTrackChoice = ({ initialTrackId, onChange }) => {
  const [hasChosen, setHasChosen] = useState(false);
  const { state: permission } = useLocationAccess();
  const position = usePhonePosition(Boolean(permission) && !initialTrackId, permission);
  const { data: proposed } = useTracksQuery(
    ["proposedTrack", initialTrackId ?? position.data],
    (db) => (initialTrackId ? getTrack(db, initialTrackId) : suggestTrack(db, position.data)),
    { enabled: Boolean(initialTrackId ?? position.data), gcTime: 0 },
  );

  const propose = useEffectEvent(onChange);
  useEffect(() => {
    if (proposed && !hasChosen) propose(proposed);
  }, [proposed, hasChosen]);

  return {
    near: position.data,
    isLocating: position.isLoading && !hasChosen,
    isSuggested: Boolean(proposed) && !hasChosen && !initialTrackId,
    choose: (track) => {
      setHasChosen(true);
      onChange(track);
    },
  };
};
