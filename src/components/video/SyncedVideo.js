import { useTranslation } from "react-i18next";
import { useClipAt, useClips } from "../../hooks/video/useClips.js";
import { ClipPlayer } from "./ClipPlayer.js";
import { VideoFrame } from "./VideoFrame.js";

/** The frame of a session's video at session time `tMs`. It may be given a new time every frame. */
export const SyncedVideo = ({ sessionId, tMs, style }) => {
  const { t } = useTranslation("video");
  const { data: clips, error } = useClips(sessionId);
  const clip = useClipAt(clips ?? [], tMs);
  if (clip) return <ClipPlayer clip={clip} atMs={tMs - clip.offsetMs} style={style} />;
  const absence = clips && t("player.notFilmed");
  return <VideoFrame style={style} message={error?.message ?? absence} />;
};
