const STANDING = { kph: 5, leastMs: 2000 };
/** A car that loses the sky at this speed is rolling into its garage. */
const GARAGE_KPH = 25;
/** Unless the engine still sees the car in the lane, a stop is over at this speed or this long after. */
const AWAY = { kph: 90, afterMs: 8000 };

/** A session begins as if in a stop, so that the first stint counts from when the car moves off. */
const AT_THE_START = [{ inMs: 0, outMs: null }];

/**
 * Keeps the pit timer and the stint clock. A stop is `{inMs, outMs}`: from the pit entry until the
 * car pulls away from its box. `enteredMs()` is the engine's pit entry. `onChange(stops)` is to store
 * them, and a resumed session carries on from those `stored`, last seen at `seenMs`.
 */
export const createPitStops = ({ stored = AT_THE_START, seenMs = 0, enteredMs, onChange }) => {
  let stops = stored;
  // The visit to the lane, or the standstill, that is under way or was the last. It is one of `stops`
  // once the car has stood in the pits, or a driver has been chosen during it.
  let halt = stops.at(-1);
  let [stoodAtMs, movedAtMs, lastKph] = [seenMs, seenMs, 0];
  let [isInLane, hasStood] = [false, true];

  const isOpen = () => halt.outMs === null;
  const isStop = () => halt.inMs === stops.at(-1).inMs;
  const keep = () => onChange((stops = [...stops.filter(({ inMs }) => inMs < halt.inMs), halt]));

  const close = (outMs) => {
    halt = hasStood ? { ...halt, outMs } : stops.at(-1);
    if (hasStood && isStop()) keep();
  };

  const open = (tMs) => {
    halt = { inMs: Math.round(Math.max(enteredMs() ?? tMs, halt.outMs + 1)), outMs: null };
    hasStood = false;
  };

  return {
    /** Takes the engine's frame at `tMs`. */
    follow: (tMs, { speedKph, inPit }) => {
      lastKph = speedKph ?? lastKph;
      isInLane = inPit;
      if (lastKph < (speedKph === null ? GARAGE_KPH : STANDING.kph)) stoodAtMs = tMs;
      else movedAtMs = tMs;
      const isStanding = tMs - movedAtMs >= STANDING.leastMs;
      if (!isOpen() && (inPit || isStanding)) open(tMs);
      if (!isOpen()) return;
      hasStood ||= isStanding;
      if (inPit && hasStood && !isStop()) keep();
      if (!inPit && (lastKph > AWAY.kph || tMs - stoodAtMs > AWAY.afterMs)) close(stoodAtMs);
    },

    /** The app was closed until `tMs`, for long enough that the car may have left or stopped again. */
    skipTo: (tMs) => {
      if (isOpen()) close(seenMs);
      halt = { inMs: seenMs + 1, outMs: seenMs + 1 };
      movedAtMs = tMs;
    },

    /** A driver got in, so the last standstill was a pit stop. Gives the time of its pit entry. */
    confirm: () => {
      hasStood = true;
      if (!isStop()) keep();
      return halt.inMs;
    },

    /** Sets a frame's clocks. With `sinceMs`, the stint runs on through every stop after that time. */
    countInto: (frame, tMs, sinceMs = Infinity) => {
      const { outMs } = stops.findLast(({ inMs }) => inMs <= sinceMs);
      const hasStarted = halt.inMs > 0;
      frame.isHalted = isOpen();
      frame.inPit = isInLane || (isOpen() && isStop() && hasStarted);
      frame.pitMs = isOpen() && hasStarted ? Math.max(0, tMs - halt.inMs) : null;
      frame.stintMs = outMs === null ? null : Math.max(0, tMs - outMs);
      return frame;
    },
  };
};
