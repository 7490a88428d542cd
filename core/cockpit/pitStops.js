const STANDING = { kph: 5, leastMs: 2000 };
/** A car that loses the sky at this speed is rolling into its garage. */
const GARAGE_KPH = 25;
/** Unless the engine still sees the car in the lane, a stop is over at this speed or this long after. */
const AWAY = { kph: 90, afterMs: 8000 };

/** A session begins as if in a stop, so that the first stint counts from when the car sets out. */
const AT_THE_START = { inMs: 0, outMs: null };

/**
 * Keeps the pit timer and the stint clock. A stop is `{inMs, outMs}`: from the pit entry until the
 * car pulls away from its box. `enteredMs()` is the engine's pit entry. `onChange(stops)` is to store
 * them, and a resumed session carries on from those `stored`, whose car was last seen at `seenMs`.
 */
export const createPitStops = ({ stored = [AT_THE_START], seenMs = 0, enteredMs, onChange }) => {
  let stops = stored;
  // The visit to the lane, or the standstill, that is under way or was the last. It joins `stops`
  // once the car has stood in the pits, or a driver is said to have got in.
  let halt = stops.at(-1);
  let [followedMs, stoodAtMs, movedAtMs] = [seenMs, seenMs, seenMs];
  let [lastKph, isStanding] = [undefined, false];
  let [hasStood, hasRaced] = [true, false];

  const isOpen = () => halt.outMs === null;
  const isStop = () => halt === stops.at(-1);
  const keep = () => onChange((stops = [...stops.filter(({ inMs }) => inMs < halt.inMs), halt]));

  const open = (tMs) => {
    const inMs = hasRaced ? Math.round(Math.max(enteredMs() ?? tMs, halt.outMs + 1)) : 0;
    [halt, hasStood] = [{ inMs, outMs: null }, false];
  };

  const close = () => {
    const wasStop = isStop();
    // A drive through the lane is forgotten, and the stint goes on.
    halt = hasStood ? { ...halt, outMs: Math.max(halt.inMs, stoodAtMs) } : stops.at(-1);
    if (wasStop) keep();
  };

  const follow = (tMs, { speedKph, inPit, lapCount }) => {
    [followedMs, lastKph] = [tMs, speedKph ?? lastKph];
    if (lastKph < (speedKph === null ? GARAGE_KPH : STANDING.kph)) stoodAtMs = tMs;
    else movedAtMs = tMs;
    isStanding = tMs - movedAtMs >= STANDING.leastMs;
    hasRaced ||= lapCount > 0 || lastKph > AWAY.kph;
    if (!isOpen() && (inPit || isStanding)) open(tMs);
    if (!isOpen()) return;
    hasStood ||= isStanding;
    if (inPit && hasStood && !isStop()) keep();
    const isAway = speedKph > AWAY.kph || (speedKph > 0 && tMs - stoodAtMs > AWAY.afterMs);
    if (isAway && !inPit) close();
  };

  return {
    /** The app was closed for so long that the car may have left, or stopped again. */
    skipBreak: () => {
      if (isOpen()) close();
      else halt = { inMs: seenMs, outMs: seenMs };
    },

    /** A driver got in, so the last standstill was a pit stop. Gives the time of its pit entry. */
    confirm: () => {
      hasStood = true;
      if (!isStop()) keep();
      return halt.inMs;
    },

    /**
     * Takes the engine's frame at `tMs`, and sets its clocks. With `stintFromMs`, the stint runs on
     * through every stop after that time.
     */
    countInto: (frame, tMs, stintFromMs = Infinity) => {
      if (tMs > followedMs) follow(tMs, frame);
      const { outMs } = stops.findLast(({ inMs }) => inMs <= stintFromMs);
      frame.isHalted = isOpen() && (isStanding || frame.inPit || (isStop() && halt.inMs > 0));
      frame.pitMs = frame.isHalted && halt.inMs > 0 ? Math.max(0, tMs - halt.inMs) : null;
      frame.inPit ||= frame.pitMs !== null && isStop();
      frame.stintMs = outMs === null ? null : Math.max(0, tMs - outMs);
      return frame;
    },
  };
};
