import { clamp, mix, square } from "../numbers.js";

export const NOISE = {
  // Assumed: the scatter of a receiver that has yet to show any, and how many steps that counts for.
  firstScatterM: 0.5,
  firstSteps: 6,
  memorySteps: 150,
  // Physical: a step's residual is cut at this many deviations, so one wild fix counts for little.
  mostSigmas: 3.5,
  leastScatterM: 0.03,
  // Fitted: drift cannot be seen in one step, but a signal that scatters also drifts.
  leastDriftM: 0.4,
  driftPerScatter: 1.6,
  // Fitted: the share of a swing that is left after a step, and the swing that reckoning alone shows.
  swingKept: 0.8,
  reckoningM: 1.3,
};
// Assumed: the longest lag, and the squared changes of velocity that move it halfway from none.
const LAG = { mostS: 1.5, priorWeight: 30, kept: 0.995 };

/** Least squares for how late a reading is: a late one falls short by its lag times its change. */
const createLag = () => {
  let [product, weight] = [0, 0];
  return (shortM, changeMps) => {
    product = LAG.kept * product + shortM * changeMps;
    weight = LAG.kept * weight + changeMps * changeMps;
    return clamp(product / (weight + LAG.priorWeight), -LAG.mostS, LAG.mostS);
  };
};

const describe = (speedLagS, bearingLagS, scatter, swing, stepVariance) => {
  const drift = square(NOISE.leastDriftM) + square(NOISE.driftPerScatter) * scatter;
  const errorM = Math.sqrt(scatter + swing + drift);
  return { speedLagS, bearingLagS, scatter, swing, drift, stepVariance, errorM };
};

/**
 * Measures one receiver from how its steps of about a second differ from what its speed and heading
 * foretell. `current()` gives the lags of those two, and the variance on one axis of three errors:
 * `scatter` is new at each fix, `swing` builds up through a corner and dies away in seconds, and
 * `drift` lasts a minute or more.
 */
export const createReceiverNoise = () => {
  const [speedLag, bearingLag] = [createLag(), createLag()];
  let steps = NOISE.firstSteps;
  let scatter = square(NOISE.firstScatterM);
  let [stepVariance, sumVariance] = [2 * scatter, scatter];
  let [sumX, sumY, lastAheadM] = [0, 0, 0];
  let noise = describe(0, 0, scatter, 0, stepVariance);

  /** The step ran towards `east, north`, and ended `aheadM, leftM` from where it was foretold. */
  const add = ({ east, north, aheadM, leftM, speedChange, sidewaysChange }) => {
    const mostM = NOISE.mostSigmas * Math.sqrt(stepVariance) + NOISE.firstScatterM;
    const [ahead, left] = [clamp(aheadM, -mostM, mostM), clamp(leftM, -mostM, mostM)];
    steps = Math.min(NOISE.memorySteps, steps + 1);
    stepVariance = mix(stepVariance, (ahead * ahead + left * left) / 2, 1 / steps);
    // Scatter makes one residual undo the last, which the slower errors do not.
    scatter = mix(scatter, -ahead * lastAheadM, 1 / steps);
    lastAheadM = ahead;
    sumX = NOISE.swingKept * sumX + ahead * east - left * north;
    sumY = NOISE.swingKept * sumY + ahead * north + left * east;
    sumVariance = mix(sumVariance, (sumX * sumX + sumY * sumY) / 2, 1 / steps);

    const scattered = Math.max(square(NOISE.leastScatterM), scatter);
    noise = describe(
      speedLag(ahead + noise.speedLagS * speedChange, speedChange),
      bearingLag(left + noise.bearingLagS * sidewaysChange, sidewaysChange),
      scattered,
      Math.max(0, sumVariance - 2 * scattered - square(NOISE.reckoningM)),
      stepVariance,
    );
  };

  return { add, current: () => noise };
};
