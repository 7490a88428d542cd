import { createLapTimer, createResults } from "../../../core/timing/lapTimer.js";
import { createPacer } from "../../utils/pacer.js";

const ROWS_BETWEEN_PAUSES = 64;

/** Times a recorded drive from its rows `{tMs, fix, channels}`, and lets the screen draw meanwhile. */
export const createPacedTimer = (track) => {
  const timer = createLapTimer({ track, isDeltaWanted: false });
  const { add, results } = createResults(track);
  const pace = createPacer();
  let count = 0;
  return {
    add: async (rows) => {
      for (const row of rows) {
        if (row.channels) timer.addChannels?.(row).forEach(add);
        if (row.fix) timer.addFix(row.fix).forEach(add);
        if (++count % ROWS_BETWEEN_PAUSES === 0) await pace();
      }
    },
    finish: () => {
      timer.finish().forEach(add);
      return results;
    },
  };
};
