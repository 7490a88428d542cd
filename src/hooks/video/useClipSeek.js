import { useEffect } from "react";

const seek = (player, seconds) => {
  // In scrubbing mode the system's player finishes one seek, then goes to the latest time asked.
  player.scrubbingModeOptions = { scrubbingModeEnabled: true };
  player.currentTime = seconds;
};

const resume = (player) => {
  player.scrubbingModeOptions = { scrubbingModeEnabled: false };
};

/** Holds `player` on the frame at `seconds`. With null it is free to play. */
export const useClipSeek = (player, viewRef, seconds) => {
  useEffect(() => {
    if (seconds === null) return resume(player);
    if (player.status === "readyToPlay") seek(player, seconds);
    else {
      const waiting = player.addListener("statusChange", ({ status }) => {
        if (status !== "readyToPlay") return;
        waiting.remove();
        seek(player, seconds);
      });
      return () => waiting.remove();
    }
  }, [player, seconds]);
};
