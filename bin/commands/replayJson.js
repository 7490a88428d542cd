import { NO_GPS_MS } from "../../core/model/frame.js";
import { createLapTimer, createResults } from "../../core/timing/lapTimer.js";

const FRAME_MS = 100;
const LINES_A_WRITE = 2000;

const createJsonLines = () => {
  const lines = [];
  const flush = () => process.stdout.write(lines.splice(0).join(""));
  const write = (record) => lines.push(`${JSON.stringify(record)}\n`) >= LINES_A_WRITE && flush();
  return { write, flush };
};

/**
 * Times samples that come one at a time, in the order of their times, and prints what the Live
 * timer would have shown: the events, a frame at each fix, and ten frames a second between fixes.
 */
export const createJsonReplay = (track) => {
  const timer = createLapTimer({ track });
  const { add, results } = createResults(track);
  const { write, flush } = createJsonLines();
  let [shownMs, fixMs] = [-Infinity, -Infinity];

  const show = (tMs) => write({ type: "frame", tMs: (shownMs = tMs), ...timer.frameAt(tMs) });
  const showUntil = (tMs) => {
    while (shownMs + FRAME_MS < tMs && shownMs <= fixMs + NO_GPS_MS && fixMs > -Infinity) {
      show(shownMs + FRAME_MS);
    }
  };
  const handle = (event) => {
    add(event);
    if (event.type !== "lap") write(event);
  };

  return {
    addFix: (fix) => {
      showUntil(fix.tMs);
      timer.addFix(fix).forEach(handle);
      if (fix.tMs > shownMs) show((fixMs = fix.tMs));
    },
    addChannels: (row) => {
      showUntil(row.tMs);
      timer.addChannels?.(row);
    },
    finish: () => {
      timer.finish().forEach(handle);
      // A pit stop can change the verdict on the lap before it, so laps are printed once they are final.
      for (const lap of results.laps) write({ type: "lap", ...lap });
      flush();
    },
  };
};
