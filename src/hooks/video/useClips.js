import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { playableUri } from "../../services/files/fileService";
import { listClips } from "../../services/logbook/clips.js";
import { clipAt } from "../../services/video/clipTimeline.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const useClips = (sessionId) =>
  useLogbookQuery(["clips", "sessions"], ["clips", sessionId], (db) => listClips(db, sessionId));

/** The clip among `clips` that shows session time `tMs`, or null. */
export const useClipAt = (clips, tMs) => {
  const [shownId, setShownId] = useState(null);
  const clip = clipAt(clips, tMs, shownId);
  if (clip && clip.id !== shownId) setShownId(clip.id);
  return clip;
};

export const useClipUri = ({ fileUri }) =>
  useQuery({ queryKey: ["clipUri", fileUri], queryFn: () => playableUri(fileUri) });
