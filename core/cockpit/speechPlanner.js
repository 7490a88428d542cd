import { callDurationMs } from "./phrases.js";

export const CALL_SPACING_MS = 5000;
/** Waiting words that no straight can hold take the best one, if it holds this share of them. */
const LEAST_SHARE = 0.5;

/**
 * @typedef {object} Call What the driver hears: a tone, then the words if there are any.
 * @property {"rising"|"falling"|"level"|"alarm"} tone
 * @property {string} [text]
 * @property {boolean} [isVital] Heard even when muted, and never dropped for want of a straight.
 */

/** Decides when each Call is heard. `road` is from `createRoadAhead`. */
export const createSpeechPlanner = (road) => {
  const urgent = [];
  let waiting = [];
  let passing = null;
  let [spokenAtMs, busyUntilMs, urgentUntilMs] = [-Infinity, -Infinity, -Infinity];

  const play = (call, tMs) => {
    const durationMs = callDurationMs(call.text);
    busyUntilMs = tMs + durationMs;
    if (call.text) spokenAtMs = tMs;
    return { ...call, tMs, durationMs };
  };

  const endLongWaits = (tMs) => {
    for (const { call, untilMs } of waiting) if (tMs > untilMs && call.isVital) urgent.push(call);
    waiting = waiting.filter(({ untilMs }) => tMs <= untilMs);
  };

  const wordsThatFit = (call, tMs) => {
    const roomMs = road.roomMs();
    if (waiting.length > 0) {
      const [{ durationMs, untilMs }] = waiting;
      const bestMs = Math.max(LEAST_SHARE * durationMs, road.mostRoomWithin(untilMs - tMs));
      return roomMs >= Math.min(durationMs, bestMs) && waiting.shift().call;
    }
    // The lap time matters more than the last corner, and must not have to wait for it.
    const isClearOfLine = road.toLineMs() >= CALL_SPACING_MS;
    return call?.text && isClearOfLine && roomMs >= callDurationMs(call.text) && call;
  };

  return {
    /** For this moment only. Where its words do not fit, its tone is played alone. */
    offer: (call) => {
      passing = call;
    },
    /** Keeps a call for the next straight, until `untilMs`. It comes back with all its fields. */
    queue: (call, untilMs) => {
      waiting.push({ call, untilMs, durationMs: callDurationMs(call.text) });
    },
    /** Heard at once, wherever the car is, over anything but another such call. */
    interrupt: (call) => {
      urgent.push(call);
    },

    /** The Call to start now, with its `tMs` and `durationMs`, or null. */
    next: (tMs) => {
      const offered = passing;
      passing = null;
      if (waiting.length > 0) endLongWaits(tMs);
      if (urgent.length > 0 && tMs >= urgentUntilMs) {
        const call = play(urgent.shift(), tMs);
        urgentUntilMs = busyUntilMs;
        return call;
      }
      if (tMs < busyUntilMs || (!offered && waiting.length === 0)) return null;
      const words = tMs - spokenAtMs >= CALL_SPACING_MS && wordsThatFit(offered, tMs);
      if (words) return play(words, tMs);
      return offered && play({ tone: offered.tone }, tMs);
    },
  };
};
