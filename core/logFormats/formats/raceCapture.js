import { createUnwrapper } from "../../utils/unwrapper.js";
import { DAY_MS, hhmmssToMs } from "../dates.js";
import { csvFormat } from "../table/csvTable.js";

const OLDEST_READING_MS = 1000;

// Early firmware counted rows in place of time, and so falls behind the receiver's time of day.
const keepUpWithReceiver = (addRow) => {
  const overMidnight = createUnwrapper(DAY_MS);
  let [firstLeadMs, lostMs, lastReading] = [null, 0, 0];
  return {
    add: (row) => {
      if (row.aid > 0 && row.aid !== lastReading) {
        lastReading = row.aid;
        const leadMs = overMidnight(hhmmssToMs(row.aid)) - row.tMs;
        const behindMs = leadMs - (firstLeadMs ??= leadMs);
        // A reading may be a little stale, but is never early.
        if (behindMs > lostMs || behindMs < lostMs - OLDEST_READING_MS)
          lostMs = Math.max(0, behindMs);
      }
      row.tMs += lostMs;
      addRow(row);
    },
  };
};

export const raceCapture = csvFormat({
  id: "racecapture",
  name: "RaceCapture .log",
  keys: ["interval", "utc lapcount"],
  // Its Utc steps backwards now and then, so it only dates the log.
  roles: { time: "interval", aid: "time" },
  mend: keepUpWithReceiver,
});
