import { samplesOf } from "../../timing/delta/outsideLap.js";
import { runNow } from "../../timing/jobs.js";
import { floorIndex, mix } from "../../timing/numbers.js";
import { isPrecise } from "../../timing/signal/receiverWatch.js";
import { distanceM, planeAround } from "../../utils/geo.js";
import { median } from "../../utils/statistics.js";
import { speedsOf } from "../recordedColumns.js";

// Fitted: a receiver that is unsure of its place is unsure of its speed, and of when it had it.
const LEAST_SPEED_KPH = 0.2;
const KPH_PER_METRE = 0.3;
const SECONDS_PER_METRE = 0.025;
// Fitted: a phone that runs wide in corners is smoothing its speed too, and misses the peaks.
const SMOOTHED = { kphPerMetre: 1.6, mostKph: 6 };
// Physical: for noise of one deviation, a quarter of the third differences are under this.
const QUARTILE_OF_NOISE = 0.3186 * Math.sqrt(20);
// Fitted: real speed bends more gently than a kink, so it is missed by this share as much.
const KINK_SHARE = 0.25;
// Assumed: positions this far apart in time can check a speed, which is wild beyond this many medians.
const WILD = { leastIntervalS: 0.5, medians: 4, leastKph: 2 };

/** The most by which a line between two readings misses a kink that bends the speed at both. */
const kinkBetween = (before, after) =>
  before * after > 0 ? (before * after) / Math.abs(before + after) : 0;

const differences = (values) => values.slice(1).map((value, index) => value - values[index]);

/** For each interval, how much further than usual its speeds are from what its positions show. */
const wildnessOf = (fixes, speeds, kinks, lagS) => {
  const residuals = fixes.slice(1).map((to, index) => {
    const seconds = (to.tMs - fixes[index].tMs) / 1000;
    if (seconds < WILD.leastIntervalS) return 0;
    const reportedKph = mix(speeds[index], speeds[index + 1], 0.5 + lagS / seconds);
    return Math.abs((3.6 * distanceM(fixes[index], to)) / seconds - reportedKph);
  });
  const usualKph = Math.max(WILD.leastKph, WILD.medians * median(residuals));
  return residuals.map((kph, index) => Math.max(0, kph - usualKph - kinks[index] / 2));
};

/**
 * The standard errors of one lap's receiver, measured from its fixes: `placeM`, `timingS` for when
 * a speed was true, and `near(tMs)` for the speed there and the time between readings. `lagMs` is
 * how late it reports speed.
 */
export const receiverErrorOf = (fixes) => {
  const last = runNow(samplesOf(fixes, planeAround(fixes[0]))).at(-1);
  const { scatter, drift, speedLagS } = last.noise;
  // A dedicated receiver does not run wide. It seems to only when its log has no true heading.
  const swing = isPrecise(last) ? 0 : last.noise.swing;
  const errorM = Math.sqrt(scatter + drift + swing);
  const speeds = Float64Array.from(speedsOf(fixes));
  const bends = differences(differences(speeds));
  const kinks = speeds.map((_, index) => kinkBetween(bends[index - 1], bends[index]));
  const wildness = wildnessOf(fixes, speeds, kinks, speedLagS);
  // Driving is smooth for at least a quarter of a lap, so what is left there is noise.
  const roughness = differences(bends).map(Math.abs).sort();
  const noiseKph = Math.max(
    LEAST_SPEED_KPH + KPH_PER_METRE * errorM,
    Math.min(SMOOTHED.mostKph, SMOOTHED.kphPerMetre * Math.sqrt(swing)),
    roughness[roughness.length >> 2] / QUARTILE_OF_NOISE,
  );

  const near = (tMs) => {
    const index = floorIndex(fixes.length - 1, (at) => fixes[at].tMs, tMs);
    const [from, to] = [fixes[index], fixes[index + 1]];
    return {
      speedKph: Math.hypot(
        noiseKph,
        KINK_SHARE * kinks[index],
        Math.max(...wildness.slice(Math.max(0, index - 1), index + 2)),
      ),
      // A speed worked out from positions spans two intervals.
      intervalS: ((from.speedKph === null ? 2 : 1) * (to.tMs - from.tMs)) / 1000,
    };
  };
  return {
    placeM: errorM,
    timingS: SECONDS_PER_METRE * errorM,
    lagMs: 1000 * speedLagS,
    isDedicated: isPrecise(last),
    near,
  };
};
