import { isStepBetween } from "./wallClockSteps.js";

// Two clocks this close are both UTC, and differ only by how late their fixes arrive.
const SAME_CLOCK_MS = 1500;
const JUMP_MS = 10_000;
const JUMP_CONFIRMED_AFTER_MS = 2000;

/**
 * Maps one device's clock onto the session's by a fixed offset, so that the intervals between
 * its samples stay the device's own, however late they arrive. `wall` is a jump watch, and
 * `mayFollowWall` is for a device that may stamp its fixes from the wall clock.
 */
export const createSourceClock = ({ sessionClock, wall, mayFollowWall }) => {
  let offsetMs = null;
  let lastDeviceMs = null;
  let lastFix = null;
  let fixBefore = null;
  let doubt = null;

  /** A new offset holds steady. A backlog's lateness shrinks as it is delivered. */
  const isConfirmed = (seenMs, nowMs) => {
    if (!doubt || Math.abs(seenMs - doubt.seenMs) > SAME_CLOCK_MS) doubt = { seenMs, nowMs };
    return nowMs - doubt.nowMs >= JUMP_CONFIRMED_AFTER_MS;
  };

  /** The session time of `deviceMs`, or null while a jump in the device's clock is in doubt. */
  const map = (deviceMs, { fix, ageMs = 0 }, peerOffsetMs) => {
    let jumpMs = wall.jumpMs();
    if (
      jumpMs &&
      mayFollowWall &&
      fix &&
      lastFix &&
      isStepBetween(fixBefore, lastFix, fix, jumpMs)
    ) {
      offsetMs -= jumpMs;
      lastDeviceMs += jumpMs;
      jumpMs = 0;
      lastFix = null;
      wall.settle();
    }

    const nowMs = sessionClock.now();
    const seenMs = nowMs - ageMs - deviceMs;
    const sharesClock = Math.abs(seenMs - (peerOffsetMs ?? Infinity)) < SAME_CLOCK_MS;
    const freshOffsetMs = sharesClock ? peerOffsetMs : seenMs;
    offsetMs ??= freshOffsetMs;
    const aheadMs = offsetMs - seenMs;

    if (jumpMs > 0 && aheadMs > SAME_CLOCK_MS && aheadMs < jumpMs + JUMP_MS) {
      // The device and the wall clock agree that more time has passed: the phone slept.
      sessionClock.advanceTo(nowMs + aheadMs);
      doubt = null;
    } else if (Math.abs(aheadMs) <= JUMP_MS) doubt = null;
    else if (isConfirmed(seenMs, nowMs)) offsetMs = freshOffsetMs;
    else if (aheadMs > 0 || deviceMs <= lastDeviceMs) return null;

    lastDeviceMs = deviceMs;
    if (fix) {
      fixBefore = lastFix;
      lastFix = fix;
    }
    return Math.round(deviceMs + offsetMs);
  };

  return { map, offsetMs: () => offsetMs };
};
