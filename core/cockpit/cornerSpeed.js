/** A smaller change of speed is noise, or a gear change. */
const SWING_KPH = 4;

/**
 * The minimum speed of a stretch that ends at a corner's exit. The stretch begins at the exit of
 * the corner before, which may be slower, so only speeds that the car slowed down to count.
 */
export const createSlowestPoint = () => {
  let [peakKph, slowestKph, lastKph] = [0, null, null];
  return {
    add: (speedKph) => {
      if (speedKph === null) return;
      lastKph = speedKph;
      peakKph = Math.max(peakKph, speedKph);
      if (peakKph - speedKph >= SWING_KPH) slowestKph = Math.min(slowestKph ?? Infinity, speedKph);
    },
    /** For a corner taken flat, its exit speed. */
    kph: () => slowestKph ?? lastKph,
  };
};

export const slowestOf = (speedsKph) => {
  const point = createSlowestPoint();
  speedsKph.forEach(point.add);
  return point.kph();
};

/** Takes each speed in turn, and gives the minimum of the last corner that the car slowed for. */
export const createLastMinimum = () => {
  let [turnKph, isSlowing, minimumKph] = [0, false, null];
  return (speedKph) => {
    if (speedKph === null) return minimumKph;
    turnKph = isSlowing ? Math.min(turnKph, speedKph) : Math.max(turnKph, speedKph);
    if (Math.abs(speedKph - turnKph) >= SWING_KPH) {
      if (isSlowing) minimumKph = turnKph;
      [turnKph, isSlowing] = [speedKph, !isSlowing];
    }
    return minimumKph;
  };
};
