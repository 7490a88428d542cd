import { useEffect } from "react";

const scrubTargets = new WeakMap();

const seek = (player, seconds) => {
  // In scrubbing mode the system's player finishes one seek, then goes to the latest time asked.
  // On iOS it ignores the time that it was last asked for, at first 0, wherever it has played to since.
  const scrubbingModeEnabled = seconds !== (scrubTargets.get(player) ?? 0);
  scrubTargets.set(player, seconds);
  player.scrubbingModeOptions = { scrubbingModeEnabled };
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
