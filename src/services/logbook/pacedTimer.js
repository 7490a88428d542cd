import { createLogTiming } from "../../../core/logFormats/logTiming.js";
import { createPacer } from "../../utils/pacer.js";

// After a lap, each fix carries a few milliseconds of the timer's deferred work.
const ROWS_BETWEEN_PAUSES = 8;

/** Times a recorded drive from its rows `{tMs, fix, channels}`, and lets the screen draw meanwhile. */
export const createPacedTimer = (track, { rulings, pace = createPacer() } = {}) => {
  const { addChannels, addFix, finish } = createLogTiming(track, rulings);
  let count = 0;
  return {
    add: async (rows) => {
      for (const row of rows) {
        if (count++ % ROWS_BETWEEN_PAUSES === 0) await pace();
        if (row.channels) addChannels(row);
        if (row.fix) addFix(row.fix);
      }
    },
    finish,
  };
};
