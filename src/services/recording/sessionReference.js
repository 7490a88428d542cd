import { lapsDrivenBy } from "../../../core/model/lineup.js";
import { findAllTimeBest } from "../logbook/laps.js";
import { loadReference } from "../logbook/references.js";

const RECORDS = ["todayBest", "allTimeBest"];
const KEPT_BY_THE_TIMER = ["previous", "optimal"];

/**
 * What whoever drives now is measured by, after the session's `laps` so far: the timer's `outside`
 * lap and what it runs `against`, and their own `recordMs` on this track.
 */
export const readSessionReference = async (db, session, laps, fallback = null) => {
  const { kind, lineup, track, options } = session;
  const { reference: chosen = "sessionBest" } = options;
  const driver = lineup?.changes.at(-1).driver;
  const outing = {
    ...session,
    trackId: track?.id ?? null,
    // The owner's laps include those of every session with no lineup.
    driver: driver === lineup?.owner ? undefined : driver,
  };
  const outside = (await loadReference(db, outing, lapsDrivenBy(laps, lineup, driver))) ?? fallback;
  const record = kind === "live" ? await findAllTimeBest(db, outing) : null;
  let isRejected = false;

  return {
    outside,
    against: KEPT_BY_THE_TIMER.includes(chosen) ? chosen : "best",
    recordMs: record?.timeMs,
    reject: () => (isRejected = true),
    /** What a frame's reference is, and who drove it where that could be anyone else. */
    describe: ({ reversed }) => {
      const fits = !isRejected && Boolean(reversed) === Boolean(outside?.reversed);
      const isInUse =
        chosen === "lap" ? fits && outside?.pinned : fits || !RECORDS.includes(chosen);
      const referenceKind = isInUse ? chosen : "sessionBest";
      const whose = referenceKind === "sessionBest" ? driver : outside?.driver;
      return { referenceKind, referenceDriver: whose || null };
    },
  };
};
