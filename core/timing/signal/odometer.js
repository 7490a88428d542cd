import { lengthOf, wrapRadians } from "../numbers.js";
import { chordShare } from "./reckoning.js";

/** Assumed: a parked receiver reports less than this. */
export const STILL_MPS = 1;
// Assumed: long beside a fix's jitter, and short beside a corner.
const STRIDE_M = 6;

/** Adds to each sample's `odometerM` in strides, since the jitter of every fix would add up. */
export const createOdometer = () => {
  let from = null;
  /** `unseenM` is how far the car went by its speed, if there was an outage before this sample. */
  return (sample, unseenM) => {
    from ??= sample;
    const strideM = lengthOf(sample.x - from.x, sample.y - from.y);
    if (unseenM !== null) {
      sample.odometerM += Math.max(strideM, unseenM);
    } else if (strideM < Math.max(STRIDE_M, 3 * sample.errorM)) {
      return;
    } else if (sample.speed > STILL_MPS) {
      const turn = wrapRadians(Math.atan2(sample.vy, sample.vx) - Math.atan2(from.vy, from.vx));
      sample.odometerM += strideM / chordShare(Math.min(2, Math.abs(turn)));
    }
    from = sample;
  };
};
