import { useEffect } from "react";

/** A browser that is given seeks faster than it can do them can end on a stale frame. */
const seekWhenFree = (video, seconds) => {
  const seek = () => (video.currentTime = seconds);
  if (video.readyState > 0 && !video.seeking) {
    seek();
    return undefined;
  }
  const event = video.seeking ? "seeked" : "loadedmetadata";
  video.addEventListener(event, seek, { once: true });
  return () => video.removeEventListener(event, seek);
};

export const useClipSeek = (player, viewRef, seconds) => {
  useEffect(() => {
    if (seconds !== null) return seekWhenFree(viewRef.current.nativeRef.current, seconds);
  }, [player, viewRef, seconds]);
};
