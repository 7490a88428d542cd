/** A message waits this long for a straight. */
const WORTH_SAYING_MS = 30_000;
const SHOWN_MS = { alone: 10_000, beforeAnother: 4000, afterWords: 3000 };

/**
 * The crew's messages in the cockpit: one at a time, shown at once and spoken on the next straight.
 * `planner` is from `createSpeechPlanner`.
 */
export const createCrewCalls = (planner, { voice, logOnly }) => {
  const waiting = [];
  let shown = null;
  let [shownAtMs, heldUntilMs] = [0, 0];

  const showNext = (tMs, isSpeaking) => {
    const message = waiting.shift();
    shown = message ? { ...message, isSpoken: false } : null;
    [shownAtMs, heldUntilMs] = [tMs, isSpeaking ? tMs + WORTH_SAYING_MS : tMs];
    if (!shown || !isSpeaking) return;
    planner.queue({ tone: "level", text: shown.text, isFromCrew: true }, heldUntilMs);
  };

  return {
    add: (message) => waiting.push(message),
    /** `call` is the planner's at `tMs`. Gives `{id, from, text, isSpoken}`, or null. */
    advance: (tMs, call, isMuted) => {
      if (call?.isFromCrew) {
        shown = { ...shown, isSpoken: !isMuted };
        heldUntilMs = tMs + call.durationMs + SHOWN_MS.afterWords;
      }
      const leastMs = waiting.length > 0 ? SHOWN_MS.beforeAnother : SHOWN_MS.alone;
      if (!shown || tMs > Math.max(heldUntilMs, shownAtMs + leastMs)) {
        showNext(tMs, voice && !logOnly && !isMuted);
      }
      return shown;
    },
  };
};
