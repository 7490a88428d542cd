import { clamp, mix, square } from "../numbers.js";

const OFFSETS = {
  // Assumed: about a lap, over which the driver's line averages out, and the most that one fix says.
  memoryS: 50,
  mostM: 5,
  // Fitted: the shift that differing lines leave all the same.
  lineM: 0.8,
  // Fitted: how far those lines differ, and the swing for each unit of variance beyond that.
  weaveM: 1,
  swingTimes: 2,
  // Assumed: how long the swing is watched for, and for how much of that its first measure counts.
  swingMemoryS: 200,
  firstSwingS: 15,
};

/**
 * The errors that lie between a sample and the course. They are those of both, as measured from the
 * fixes alone, held against how far the fixes really lie beside the course: a receiver may wander
 * without scattering, and a swing that is the same on every lap does no harm. It uses no estimate of
 * the filter's, which would feed on itself.
 */
export const createOffsetWatch = () => {
  // The shift that best lays the recent fixes over the course.
  let [shiftX, shiftY, shiftVariance] = [0, 0, 0];
  let [leftVariance, watchedS] = [0, 0];

  const add = (point, { x, y, east, north, doubt }, stepS) => {
    const { memoryS, mostM, swingMemoryS } = OFFSETS;
    const seconds = Math.min(1, stepS) / (1 + doubt);
    const leftM = (point.y - y - shiftY) * east - (point.x - x - shiftX) * north;
    const pullM = (2 * seconds * clamp(leftM, -mostM, mostM)) / memoryS;
    shiftX -= pullM * north;
    shiftY += pullM * east;
    shiftVariance = mix(shiftVariance, (square(shiftX) + square(shiftY)) / 2, seconds / memoryS);
    watchedS = Math.min(swingMemoryS, watchedS + seconds);
    leftVariance = mix(leftVariance, square(leftM), seconds / watchedS);
  };

  const noiseBetween = ({ noise: own }, { noise: usual, swingLagS }) => {
    const swing = own.swing + usual.swing;
    return {
      swingLagS,
      offset: usual.offset,
      scatter: own.scatter + usual.scatter,
      swing: Math.min(
        swing,
        mix(
          swing,
          OFFSETS.swingTimes * Math.max(0, leftVariance - square(OFFSETS.weaveM)),
          watchedS / (watchedS + OFFSETS.firstSwingS),
        ),
      ),
      drift: Math.max(own.drift + usual.drift, shiftVariance - square(OFFSETS.lineM)),
    };
  };

  return { add, noiseBetween };
};
