import { distanceM } from "../../../../core/utils/geo.js";

// Forward, anything shorter is the phone dozing between fixes; no system sets its clock by so little.
const MIN_FORWARD_MS = 1500;
const MIN_BACK_MS = 250;
// A fix stamped before the clock was set can arrive after it.
const SETTLE_MS = 5000;
const MIN_SPEED_KPH = 7;
const SAME_RHYTHM_MS = 50;

/**
 * Gives how far the wall clock has lately jumped against the steady one, or 0. A jump back means
 * that it was set. A jump forward means that, or that the phone slept, which stops the steady clock.
 */
export const createJumpWatch = (clock, wallClock) => {
  let settledMs = wallClock() - clock.now();
  let noticedAtMs = null;
  const settle = () => {
    settledMs = wallClock() - clock.now();
    noticedAtMs = null;
  };
  return {
    settle,
    jumpMs: () => {
      const nowMs = clock.now();
      const jumpMs = wallClock() - nowMs - settledMs;
      if (jumpMs > -MIN_BACK_MS && jumpMs < MIN_FORWARD_MS) return 0;
      noticedAtMs ??= nowMs;
      if (nowMs - noticedAtMs > SETTLE_MS) settle();
      return jumpMs;
    },
  };
};

const impliedKph = (from, to) => (distanceM(from, to) / (to.tMs - from.tMs)) * 3600;

/**
 * Whether the clock that stamps these fixes was set by `jumpMs` between `last` and `fix`. The
 * distance that the car covered tells how much time really passed.
 */
export const isStepBetween = (beforeLast, last, fix, jumpMs) => {
  const stampedMs = fix.tMs - last.tMs;
  const shorterMs = Math.min(stampedMs, stampedMs - jumpMs);
  if (shorterMs <= 0) return stampedMs - jumpMs > 0;
  const lastKph = last.speedKph ?? (beforeLast ? impliedKph(beforeLast, last) : 0);
  const speedKph = (lastKph + (fix.speedKph ?? lastKph)) / 2;
  if (!(speedKph >= MIN_SPEED_KPH)) {
    // A parked car tells nothing, but a phone that slept would not keep its fixes' rhythm.
    return Math.abs(stampedMs - jumpMs - (last.tMs - beforeLast?.tMs)) < SAME_RHYTHM_MS;
  }
  const drivenMs = (distanceM(last, fix) / speedKph) * 3600;
  // A straight line understates a winding road, so a longer time is never ruled out by it.
  const isShorter = drivenMs < shorterMs + Math.min(Math.abs(jumpMs) / 2, shorterMs / 2 + 2000);
  return isShorter === jumpMs > 0;
};
