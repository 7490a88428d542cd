import { createStandbyAligner } from "./standbyAligner.js";

const KEEP_MS = 5000;
const MIN_SILENCE_MS = 1000;
const MAX_SILENCE_MS = 2500;
// A receiver that has just come back must last this long before it is trusted again.
const STEADY_MS = 1000;

/**
 * Makes one stream of fixes, in time order, from several sources. The lowest `rank` that is
 * delivering is used. Fixes come in on the session's clock.
 */
export const createPositionSelector = ({ clock, onFix, onSwitch }) => {
  const sources = new Map();
  let active = null;
  let lastMs = -Infinity;

  const silenceLimitMs = ({ recent }) => {
    const stepMs = (recent[recent.length - 1].tMs - recent[0].tMs) / (recent.length - 1);
    return Math.min(MAX_SILENCE_MS, Math.max(MIN_SILENCE_MS, 3 * stepMs || MAX_SILENCE_MS));
  };

  const pass = (source, fix) => {
    const aligned = source.aligner.align(fix);
    if (aligned.tMs <= lastMs) return;
    lastMs = aligned.tMs;
    onFix(aligned);
  };

  // Either test alone can be fooled: by a clock that is ahead, or by a pause in the app.
  const isActiveSilentAt = (tMs) =>
    Math.min(tMs - lastMs, clock.now() - active.heardAtMs) > silenceLimitMs(active);

  const shouldTakeOver = (source, fix) =>
    !active ||
    isActiveSilentAt(source.aligner.align(fix).tMs) ||
    (source.rank < active.rank && fix.tMs - source.steadySinceMs >= STEADY_MS);

  const add = (id, rank, fix) => {
    if (!sources.has(id)) {
      sources.set(id, {
        rank,
        recent: [],
        steadySinceMs: fix.tMs,
        aligner: createStandbyAligner(),
      });
    }
    const source = sources.get(id);
    const previous = source.recent[source.recent.length - 1];
    if (previous && fix.tMs <= previous.tMs) return;
    if (previous && fix.tMs - previous.tMs > MAX_SILENCE_MS) source.steadySinceMs = fix.tMs;
    source.heardAtMs = clock.now();
    source.recent.push(fix);
    while (fix.tMs - source.recent[0].tMs > KEEP_MS) source.recent.shift();

    if (source === active) pass(source, fix);
    else if (shouldTakeOver(source, fix)) {
      active = source;
      onSwitch(id);
      // The standby's fixes from the silence fill it.
      source.recent.forEach((held) => pass(source, held));
    } else if (rank > active.rank) source.aligner.compare(fix, active.recent);
  };

  return { add };
};
