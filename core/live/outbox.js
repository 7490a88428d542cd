export const BACKLOG_MS = 10 * 60_000;
const PRUNE_EVERY = 100;

/**
 * A stream's messages in order, each kept until it is confirmed. Only samples older than
 * `backlogMs`, and each status but the newest, are ever dropped.
 */
export const createOutbox = (backlogMs = BACKLOG_MS) => {
  let waiting = [];
  let unconfirmed = [];
  let [addedCount, confirmedCount] = [0, 0];
  const newest = { sample: null, status: null };

  const isKept = (message) => {
    if (message.type === "sample") return message.tMs >= newest.sample.tMs - backlogMs;
    return message.type !== "status" || message === newest.status;
  };

  return {
    add: (message) => {
      const { type, tMs } = message;
      waiting.push(message);
      if (type in newest && tMs >= (newest[type]?.tMs ?? -Infinity)) newest[type] = message;
      if (++addedCount % PRUNE_EVERY === 0) waiting = waiting.filter(isKept);
    },
    /** For a new connection: the present first, then all that the last one left in doubt. */
    rewind: () => {
      const kept = [...unconfirmed, ...waiting].filter(isKept);
      const isPresent = (message) => message === newest[message.type];
      waiting = [...kept.filter(isPresent), ...kept.filter((message) => !isPresent(message))];
      [unconfirmed, confirmedCount] = [[], 0];
    },
    next: () => waiting.shift(),
    markSent: (message) => unconfirmed.push(message),
    /** `count` is the total confirmed on this connection. Gives the messages that it adds. */
    confirm: (count) => {
      const confirmed = unconfirmed.splice(0, count - confirmedCount);
      confirmedCount += confirmed.length;
      return confirmed;
    },
    has: (message) => waiting.includes(message) || unconfirmed.includes(message),
    isAwaitingConfirmation: () => unconfirmed.length > 0,
    size: () => waiting.length + unconfirmed.length,
  };
};
