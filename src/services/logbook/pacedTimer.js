import { createLapTimer, createResults } from "../../../core/timing/lapTimer.js";

const FIXES_BETWEEN_PAUSES = 500;
const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Times a recorded drive a stretch at a time, with pauses in which the screen can draw. */
export const createPacedTimer = (track) => {
  const timer = createLapTimer({ track, isDeltaWanted: false });
  const { add, results } = createResults(track);
  let count = 0;
  return {
    add: async (fixes, channelRows = []) => {
      let next = 0;
      for (const fix of fixes) {
        while (channelRows[next]?.tMs <= fix.tMs)
          timer.addChannels?.(channelRows[next++]).forEach(add);
        timer.addFix(fix).forEach(add);
        if (++count % FIXES_BETWEEN_PAUSES === 0) await letScreenDraw();
      }
    },
    finish: () => {
      timer.finish().forEach(add);
      return results;
    },
  };
};
