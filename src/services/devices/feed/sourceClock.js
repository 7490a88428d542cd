// Two clocks this close are both UTC, and differ only by how late their fixes arrive.
const SAME_CLOCK_MS = 1500;
const JUMP_MS = 10_000;
const JUMP_CONFIRMED_AFTER_MS = 2000;

/**
 * Maps one device's clock onto the session's by a fixed offset, so that the intervals between
 * its samples stay the device's own, however late they arrive.
 */
export const createSourceClock = () => {
  let oddSinceMs = null;
  const clock = {
    offsetMs: null,
    /** The session time of `deviceMs`, or null while a jump in the device's clock is in doubt. */
    map: (deviceMs, nowMs, peerOffsetMs) => {
      const seenMs = nowMs - deviceMs;
      const sharesClock = Math.abs(seenMs - (peerOffsetMs ?? Infinity)) < SAME_CLOCK_MS;
      const freshOffsetMs = sharesClock ? peerOffsetMs : seenMs;
      clock.offsetMs ??= freshOffsetMs;
      if (Math.abs(seenMs - clock.offsetMs) > JUMP_MS) {
        oddSinceMs ??= nowMs;
        if (nowMs - oddSinceMs < JUMP_CONFIRMED_AFTER_MS) return null;
        clock.offsetMs = freshOffsetMs;
      }
      oddSinceMs = null;
      return Math.round(deviceMs + clock.offsetMs);
    },
  };
  return clock;
};

const LEAD_WINDOW_MS = 10_000;

/** The phone's clock, steered so that the promptest recent fix arrived at its own time. */
export const createSessionClock = (clock) => {
  let leadMs = 0;
  let windowLeadMs = -Infinity;
  let windowEndMs = clock.now() + LEAD_WINDOW_MS;
  return {
    now: () => clock.now() + leadMs,
    follow: (fixMs) => {
      const nowMs = clock.now();
      windowLeadMs = Math.max(windowLeadMs, fixMs - nowMs);
      leadMs = Math.max(leadMs, windowLeadMs);
      if (Math.abs(nowMs - windowEndMs) > LEAD_WINDOW_MS || nowMs >= windowEndMs) {
        leadMs = windowLeadMs;
        windowLeadMs = -Infinity;
        windowEndMs = nowMs + LEAD_WINDOW_MS;
      }
    },
  };
};
