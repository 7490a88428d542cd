import { clamp, mix, square } from "../numbers.js";

const NOISE = {
  // Assumed: the scatter of a receiver that has yet to show any, and how many steps that counts for.
  firstScatterM: 0.6,
  firstSteps: 2,
  memorySteps: 150,
  leastScatterM: 0.03,
  // Assumed: the change of velocity in a step of hard driving, and how many such steps are recalled.
  hardMps: 7,
  firstHardSteps: 6,
  hardMemorySteps: 80,
  // Assumed: a step's residual is cut at this many deviations, so that a wild fix counts for little.
  mostSigmas: 3,
  // Fitted: drift cannot be seen in one step, but a signal that scatters also drifts.
  leastDriftM: 0.45,
  driftPerScatter: 1.6,
  // Fitted: the share of a swing that is left after a step, and the swing that reckoning alone shows.
  swingKept: 0.8,
  reckoningM: 1,
  // Assumed: between the swing of phones that smooth (4 to 9 m) and of those that do not (under 1 m).
  evenSwingM: 2,
  // Fitted: a slip beyond this, and so many deviations, is a sudden error and not usual noise.
  suddenM: 1.5,
  suddenSigmas: 3.5,
};
// Assumed: the longest lag, and the squared changes of velocity that move it halfway from none.
const LAG = { mostS: 1.5, priorWeight: 30, kept: 0.995 };

// Physical: the median square of a normal error, as a share of its variance.
const MEDIAN_SQUARE = 0.455;

/** A running median, which a burst hardly moves. */
const towardsMedian = (median, value, share) =>
  median * Math.exp((value > median ? 2 : -2) * share);

/** Least squares for how late a reading is: a late one falls short by its lag times its change. */
const createLag = () => {
  let [product, weight] = [0, 0];
  return (shortM, changeMps) => {
    product = LAG.kept * product + shortM * changeMps;
    weight = LAG.kept * weight + changeMps * changeMps;
    return clamp(product / (weight + LAG.priorWeight), -LAG.mostS, LAG.mostS);
  };
};

/** From 0 to 1: how surely a receiver with this variance of swing is one that smooths its track. */
export const swingShare = (swing) => square(swing) / (square(swing) + NOISE.evenSwingM ** 4);

const describe = (speedLagS, bearingLagS, scatter, swing, stepVariance) => {
  const drift = square(NOISE.leastDriftM) + square(NOISE.driftPerScatter) * scatter;
  const errorM = Math.sqrt(scatter + swing + drift);
  // A receiver that swings slips towards the truth, so none of its slips is a fresh error.
  const suddenSlip =
    swingShare(swing) > 0.5
      ? Infinity
      : square(NOISE.suddenM) + square(NOISE.suddenSigmas) * stepVariance;
  return { speedLagS, bearingLagS, scatter, swing, drift, suddenSlip, errorM };
};

/**
 * Measures one receiver from how its steps of about a second differ from what its speed and heading
 * foretell. `current()` gives the lags of those two, and the variance on one axis of three errors:
 * `scatter` is new at each fix, `swing` builds up through a corner and dies away in seconds, and
 * `drift` lasts a minute or more.
 */
export const createReceiverNoise = () => {
  const [speedLag, bearingLag] = [createLag(), createLag()];
  let [steps, hardSteps] = [NOISE.firstSteps, NOISE.firstHardSteps];
  let scatter = square(NOISE.firstScatterM);
  let [stepVariance, sumVariance] = [2 * scatter, square(NOISE.reckoningM)];
  let [sumM, lastAheadM] = [0, 0];
  let noise = describe(0, 0, scatter, 0, stepVariance);

  /**
   * The step ended `aheadM, leftM` from where it was foretold. Only the first tells of the positions,
   * since a heading may be some degrees off for minutes.
   */
  const add = ({ aheadM, leftM, speedChange, sidewaysChange }) => {
    const mostM = NOISE.mostSigmas * Math.sqrt(stepVariance) + NOISE.firstScatterM;
    const [ahead, left] = [clamp(aheadM, -mostM, mostM), clamp(leftM, -mostM, mostM)];
    steps = Math.min(NOISE.memorySteps, steps + 1);
    stepVariance = mix(stepVariance, (ahead * ahead + left * left) / 2, 1 / steps);
    // Scatter makes one residual undo the last, which the slower errors do not.
    scatter = mix(scatter, -ahead * lastAheadM, 1 / steps);
    lastAheadM = ahead;
    sumM = NOISE.swingKept * sumM + ahead;
    // Only hard driving brings a swing out.
    const effort = Math.min(
      1,
      (square(speedChange) + square(sidewaysChange)) / square(NOISE.hardMps),
    );
    hardSteps = Math.min(NOISE.hardMemorySteps, hardSteps + effort);
    sumVariance = towardsMedian(sumVariance, square(sumM) / MEDIAN_SQUARE, effort / hardSteps);

    const scattered = Math.max(square(NOISE.leastScatterM), scatter);
    noise = describe(
      speedLag(ahead + noise.speedLagS * speedChange, speedChange),
      bearingLag(left + noise.bearingLagS * sidewaysChange, sidewaysChange),
      scattered,
      sumVariance * clamp(sumVariance / (3 * scattered + square(NOISE.reckoningM)) - 1, 0, 1) ** 2,
      stepVariance,
    );
  };

  return { add, current: () => noise };
};
