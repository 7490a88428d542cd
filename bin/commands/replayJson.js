import { createCockpit } from "../../core/cockpit/cockpit.js";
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
 * timer would have shown: the events, a frame at each fix, ten frames a second between fixes, and
 * the words that the default settings speak.
 */
export const createJsonReplay = (track) => {
  const timer = createLapTimer({ track });
  const { add, results } = createResults(track);
  const { write, flush } = createJsonLines();
  const cockpit = createCockpit({ ...timer, track: () => results.track });
  let [shownMs, fixMs] = [-Infinity, -Infinity];

  const show = (tMs) => {
    const frame = timer.frameAt((shownMs = tMs));
    write({ type: "frame", tMs, ...frame });
    const { durationMs, text } = cockpit.advance(tMs, frame) ?? {};
    if (text) write({ type: "speech", tMs, durationMs, text });
  };
  const showUntil = (tMs) => {
    while (shownMs + FRAME_MS < tMs && shownMs <= fixMs + NO_GPS_MS && fixMs > -Infinity) {
      show(shownMs + FRAME_MS);
    }
  };
  const handle = (event) => {
    add(event);
    cockpit.addEvent(event);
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
      cockpit.addChannels(row);
      timer.addChannels(row).forEach(handle);
    },
    finish: () => {
      timer.finish().forEach(handle);
      // A pit stop can change the verdict on the lap before it, so laps are printed once they are final.
      for (const lap of results.laps) write({ type: "lap", ...lap });
      flush();
    },
  };
};
