import { lapEndMs } from "../model/lap.js";
import { createLapTimer, createResults } from "../timing/lapTimer.js";

/** Whether the timer has a use for a channel. The others need not be read to time a log. */
export const isTimedOn = (name) => /^phone[XYZ](G|Dps)$/.test(name);

const sharedMs = (a, b) => Math.min(lapEndMs(a), lapEndMs(b)) - Math.max(a.startMs, b.startMs);

// On another line a lap starts a little sooner or later, but still covers most of the same time.
const withRuling = (lap, rulings) => {
  const ruling = rulings.find(
    (ruled) => 2 * sharedMs(lap, ruled) > Math.max(lap.timeMs, ruled.timeMs),
  );
  return !ruling || ruling.valid === lap.valid
    ? lap
    : { ...lap, valid: ruling.valid, overruled: true };
};

/** Times samples as they are read. `finish()` gives `{track, laps}`, with the driver's `rulings`. */
export const createLogTiming = (track, rulings = []) => {
  const timer = createLapTimer({ track, isDeltaWanted: false });
  const { add, results } = createResults(track);
  return {
    addFix: (fix) => timer.addFix(fix).forEach(add),
    addChannels: (row) => timer.addChannels(row).forEach(add),
    finish: () => {
      timer.finish().forEach(add);
      return { ...results, laps: results.laps.map((lap) => withRuling(lap, rulings)) };
    },
  };
};
