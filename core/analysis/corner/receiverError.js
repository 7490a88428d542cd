import { samplesOf } from "../../timing/delta/outsideLap.js";
import { runNow } from "../../timing/jobs.js";
import { floorIndex, lengthOf } from "../../timing/numbers.js";
import { planeAround } from "../../utils/geo.js";
import { speedsOf } from "../recordedColumns.js";

// Fitted: a receiver that is unsure of its place is unsure of its speed, and of when it had it.
const LEAST_SPEED_KPH = 0.2;
const KPH_PER_METRE = 0.3;
const SECONDS_PER_METRE = 0.025;
// Fitted: a phone that runs wide in corners is smoothing its speed too, and misses the peaks.
const SMOOTHED = { kphPerMetre: 1.6, mostKph: 6 };
// Physical: for noise of one deviation, a quarter of the third differences are under this.
const QUARTILE_OF_NOISE = 0.3186 * Math.sqrt(20);
// Physical: a line between readings misses a kink by anything from none to a quarter of their
// second differences, which is this deviation.
const ERROR_PER_KINK = 1 / 14;

const differences = (values) => values.slice(1).map((value, index) => value - values[index]);

/**
 * The standard errors of one lap's receiver, measured from its fixes: `placeM`, `timingS` for when
 * a speed was true, and `near(tMs)` for the speed there and the time between readings. `lagMs` is
 * how late it reports speed.
 */
export const receiverErrorOf = (fixes) => {
  const { errorM, swing, speedLagS } = runNow(samplesOf(fixes, planeAround(fixes[0]))).at(-1).noise;
  const bends = differences(differences(Float64Array.from(speedsOf(fixes))));
  // Driving is smooth for at least a quarter of a lap, so what is left there is noise.
  const roughness = differences(bends).map(Math.abs).sort();
  const noiseKph = Math.max(
    LEAST_SPEED_KPH + KPH_PER_METRE * errorM,
    Math.min(SMOOTHED.mostKph, SMOOTHED.kphPerMetre * Math.sqrt(swing)),
    roughness[roughness.length >> 2] / QUARTILE_OF_NOISE,
  );

  const near = (tMs) => {
    const index = floorIndex(fixes.length - 1, (at) => fixes[at].tMs, tMs);
    const around = bends.subarray(Math.max(0, index - 2), index + 2);
    const kinkKph = Math.abs(around.reduce((sum, bend) => sum + bend, 0));
    return {
      speedKph: lengthOf(noiseKph, ERROR_PER_KINK * kinkKph),
      intervalS: (fixes[index + 1].tMs - fixes[index].tMs) / 1000,
    };
  };
  return { placeM: errorM, timingS: SECONDS_PER_METRE * errorM, lagMs: 1000 * speedLagS, near };
};
