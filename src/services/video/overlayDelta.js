import { RESULT_HOLD_MS } from "../../../core/api/exportRequest.js";
import { CHANNEL_STREAM, FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { lapEndMs, lapRange, lapsSameWayAs } from "../../../core/model/lap.js";
import { createLapTimer } from "../../../core/timing/lapTimer.js";
import { createPacer } from "../../utils/pacer.js";
import { readFixes } from "../logbook/samples.js";
import { forEachStoredRows } from "../logbook/storedRows.js";

/** From this much driving before the first lap, the timer learns the receiver and the phone's mount. */
const WARM_UP_MS = 5 * 60_000;

const pinnedLap = async (db, lap) => ({
  ...lap,
  fixes: await readFixes(db, lap.sessionId, lapRange(lap)),
  pinned: true,
});

/**
 * What the Live timer would have shown at `times`, against the one of `references` that ran the
 * same way round. A lap's result stays for a moment.
 */
export const deltaGauge = async ({ db, session, references, laps, times }) => {
  const pinned = await Promise.all(references.map((lap) => pinnedLap(db, lap)));
  const referenceOf = (lap) => lapsSameWayAs(lap, pinned)[0] ?? null;
  let reference = referenceOf(laps[0]);
  const timer = createLapTimer({ track: session.track, reference });

  const deltaAt = (tMs) => {
    const lap = laps.find((each) => tMs < lapEndMs(each) + RESULT_HOLD_MS);
    if (!referenceOf(lap)) return null;
    if (tMs >= lapEndMs(lap)) return lap.timeMs - referenceOf(lap).timeMs;
    const { deltaMs } = timer.frameAt(tMs);
    return deltaMs === null ? null : Math.round(deltaMs);
  };

  const valuesMs = [];
  const tickUntil = (untilMs) => {
    while (times[valuesMs.length] < untilMs) {
      const tMs = times[valuesMs.length];
      const next = referenceOf(laps.find((lap) => tMs < lapEndMs(lap)) ?? laps.at(-1));
      if (next !== reference) timer.setReference((reference = next));
      valuesMs.push(deltaAt(tMs));
    }
  };

  const pace = createPacer();
  const drive = async (rows) => {
    for (const row of rows) {
      tickUntil(row.tMs);
      if (row.channels) timer.addChannels(row);
      if (!row.fix) continue;
      timer.addFix(row.fix);
      await pace();
    }
  };
  const [fromMs, toMs] = [laps[0].startMs - WARM_UP_MS, times.at(-1)];
  await forEachStoredRows(db, session.id, [FIX_STREAM, CHANNEL_STREAM], drive, fromMs, toMs);
  tickUntil(Infinity);
  return { valuesMs };
};
