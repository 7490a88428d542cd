import { differencePhrase, lapPhrase } from "./phrases.js";

const CALL_SPACING_MS = 5000;
/** By then the driver is in the next corner, and would take the call to be about that one. */
export const SPLIT_TOO_LATE_MS = 2500;
const LAP_TOO_LATE_MS = 8000;

const toneOf = ({ differenceMs, even }) => {
  if (even || differenceMs === null) return "level";
  return differenceMs < 0 ? "rising" : "falling";
};

/**
 * Decides which flashes are spoken. `ageMs` is how long ago the car passed the line.
 * `wallClock` spaces the calls, because speech takes real time even in a fast replay.
 */
export const createAnnouncer = ({ say, t, wallClock }) => {
  let lastCallAt = -Infinity;
  let lastLapCallAt = -Infinity;

  const call = (flash, text) => {
    lastCallAt = wallClock();
    say({ tone: toneOf(flash), text });
  };

  return (flash, ageMs) => {
    if (flash.kind === "split") {
      if (ageMs > SPLIT_TOO_LATE_MS || wallClock() - lastCallAt < CALL_SPACING_MS) return;
      call(flash, differencePhrase(t, flash));
    } else if (flash.valid) {
      if (ageMs > LAP_TOO_LATE_MS || wallClock() - lastLapCallAt < CALL_SPACING_MS) return;
      // The lap time matters more than the last corner, so it does not wait for a gap.
      lastLapCallAt = wallClock();
      call(flash, lapPhrase(t, flash));
    }
  };
};
