const MEMORY_MS = 1000;
/** Seconds gained or lost in each second, for each level. 0.03 is 3 km/h in 100. */
const LEVELS = [0.03, 0.06, 0.12];
/** A level is left only well below where it was entered, so that the mark does not flicker. */
const KEEP_SHARE = 0.6;
/** A faster change is the timer correcting itself, not driving. */
const STEEPEST = 0.3;

/** Takes each frame, and gives how fast the delta moves now: -3 (gaining fast) to 3 (losing fast). */
export const createTrend = () => {
  let last = null;
  let [rate, level] = [0, 0];

  return (tMs, { deltaMs, lapNumber, refLapMs }, isInDoubt) => {
    const isUnbroken = last?.lapNumber === lapNumber && last.refLapMs === refLapMs;
    if (deltaMs === null || !isUnbroken) rate = 0;
    else if (tMs > last.tMs) {
      const slope = (deltaMs - last.deltaMs) / (tMs - last.tMs);
      const weight = 1 - Math.exp((last.tMs - tMs) / (isInDoubt ? 3 * MEMORY_MS : MEMORY_MS));
      rate += weight * (Math.max(-STEEPEST, Math.min(STEEPEST, slope)) - rate);
    }
    last = deltaMs === null ? null : { tMs, deltaMs, lapNumber, refLapMs };
    while (level < LEVELS.length && Math.abs(rate) >= LEVELS[level]) level++;
    while (level > 0 && Math.abs(rate) < KEEP_SHARE * LEVELS[level - 1]) level--;
    return level && level * Math.sign(rate);
  };
};
