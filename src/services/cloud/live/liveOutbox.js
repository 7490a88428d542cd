const BUFFER_MS = 10 * 60_000;
// A little under a tenth of a second, so that a 10 Hz receiver's jitter drops nothing.
const SAMPLE_INTERVAL_MS = 95;

/** A session's messages in order, each kept until it is confirmed. Laps are never dropped. */
export const createLiveOutbox = () => {
  let waiting = [];
  let unconfirmed = [];
  let confirmedCount = 0;
  let newestMs = -Infinity;
  let prunedAtMs = -Infinity;
  let lastLap = null;

  const isKept = ({ type, tMs }) => type === "lap" || tMs >= newestMs - BUFFER_MS;
  const prune = () => {
    waiting = waiting.filter(isKept);
    prunedAtMs = newestMs;
  };

  return {
    wantsSampleAt: (tMs) => tMs - newestMs >= SAMPLE_INTERVAL_MS,
    add: (message) => {
      waiting.push(message);
      if (message.type === "sample") newestMs = message.tMs;
      if (newestMs - prunedAtMs > 10_000) prune();
    },
    /** For a new connection: the current position first, then all that the last one left in doubt. */
    rewind: () => {
      waiting = [...unconfirmed, ...waiting];
      [unconfirmed, confirmedCount] = [[], 0];
      prune();
      const current = waiting.findLastIndex(({ tMs }) => tMs === newestMs);
      if (current > 0) waiting.unshift(...waiting.splice(current, 1));
    },
    next: () => waiting.shift(),
    markSent: (message) => unconfirmed.push(message),
    /** `count` is the total confirmed on this connection. True if that is more than before. */
    confirm: (count) => {
      const confirmed = unconfirmed.splice(0, count - confirmedCount);
      confirmedCount += confirmed.length;
      lastLap = confirmed.findLast(({ type }) => type === "lap") ?? lastLap;
      return confirmed.length > 0;
    },
    lastConfirmedLap: () => lastLap,
    isAwaitingConfirmation: () => unconfirmed.length > 0,
    isEmpty: () => waiting.length === 0 && unconfirmed.length === 0,
  };
};
