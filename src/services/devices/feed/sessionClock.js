const LEAD_WINDOW_MS = 10_000;
// A backlog can make every fix of one window late. A clock that has moved makes two alike.
const AGREEING_MS = 500;

/**
 * The session's time. It starts at `startMs` and runs on the steady `clock`, steered so that the
 * promptest recent fix arrived at its own time. It never goes back.
 */
export const createSessionClock = (clock, startMs) => {
  let leadMs = startMs - clock.now();
  let windowLeadMs = -Infinity;
  let earlierLeadMs = leadMs;
  let windowEndMs = clock.now() + LEAD_WINDOW_MS;
  let latestMs = startMs;

  const advanceTo = (tMs) => (leadMs = Math.max(leadMs, tMs - clock.now()));

  return {
    now: () => (latestMs = Math.max(latestMs, clock.now() + leadMs)),
    advanceTo,
    /** Takes the time that a fix says it is now. */
    follow: (tMs) => {
      const nowMs = clock.now();
      windowLeadMs = Math.max(windowLeadMs, tMs - nowMs);
      leadMs = Math.max(leadMs, windowLeadMs);
      if (nowMs < windowEndMs) return;
      if (Math.abs(windowLeadMs - earlierLeadMs) < AGREEING_MS) leadMs = windowLeadMs;
      earlierLeadMs = windowLeadMs;
      windowLeadMs = -Infinity;
      windowEndMs = nowMs + LEAD_WINDOW_MS;
    },
  };
};
