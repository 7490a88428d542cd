import { clamp, mix } from "../numbers.js";

/** The speeds as the receiver reported them, which is how a frame gives the car's own. */
const reportedKph = (pieces, count) => {
  const speedKph = [];
  for (const { samples, zeroMs, timeS, toKnot = count } of pieces) {
    for (let next = 1; speedKph.length <= toKnot;) {
      const tMs = zeroMs + 1000 * timeS[speedKph.length];
      while (next < samples.length - 1 && samples[next].tMs < tMs) next++;
      const from = samples[next - 1];
      const share = clamp((tMs - from.tMs) / (samples[next].tMs - from.tMs), 0, 1);
      speedKph.push(3.6 * mix(from.speed, samples[next].speed, share));
    }
  }
  return speedKph;
};

/** The reference as columns: its time from the start, distance and speed at each knot. */
export const traceOf = ({ distM, count }, { timeS, timeMs, pieces }) => ({
  tMs: Array.from(timeS, (seconds) => Math.round((timeMs * seconds) / timeS[count])),
  distM: Array.from(distM),
  speedKph: reportedKph(pieces, count),
});
