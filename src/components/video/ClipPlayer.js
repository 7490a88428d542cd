import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useClipUri } from "../../hooks/video/useClips.js";
import { useClipSeek } from "../../hooks/video/useClipSeek";
import { VideoFrame } from "./VideoFrame.js";

const REPORT_EVERY_MS = 100;

const Picture = ({ uri, atMs, isPlaying, onTime, onEnd, style }) => {
  const { t } = useTranslation("video");
  const view = useRef(null);
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useClipSeek(player, view, isPlaying ? null : atMs / 1000);
  useEventListener(player, "playToEnd", () => isPlaying && onEnd());

  const reportTime = useEffectEvent(() => onTime(player.currentTime * 1000));
  useEffect(() => {
    if (!isPlaying) return void player.pause();
    player.play();
    const timer = setInterval(() => reportTime(), REPORT_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);

  return (
    <VideoFrame style={style} message={status === "error" && t("player.unplayable")}>
      <VideoView
        ref={view}
        player={player}
        style={styles.picture}
        contentFit="contain"
        nativeControls={false}
        playsInline
        // Android's default surface ignores rounded corners and scrolls out of step.
        surfaceType="textureView"
      />
    </VideoFrame>
  );
};

/** Shows `clip` at `atMs` from its own start. While `isPlaying` it tells `onTime` and `onEnd`. */
export const ClipPlayer = ({ clip, ...props }) => {
  const { data: uri, error } = useClipUri(clip);
  if (!uri) return <VideoFrame style={props.style} message={error?.message} />;
  return <Picture key={uri} uri={uri} {...props} />;
};

const styles = StyleSheet.create({
  picture: { position: "absolute", width: "100%", height: "100%" },
});
