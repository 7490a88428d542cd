import { lengthOf, mix } from "../../timing/numbers.js";
import { stepsCovering, valueAt } from "../series.js";

// A run is a trace with its `speedKph` column and its `receiver`'s errors. A figure is
// `{value, error}`, where the error is one standard deviation.

// Assumed: a smaller fall in speed, or one under 0.2 g, is a lift and has no braking point.
const LEAST_BRAKING_KPH = 8;
const LEAST_BRAKING_KPH_PER_S = 7;
// The braking line is drawn through these shares of the fall: past the lift, and before turn-in.
const BRAKING_LINE = [0.2, 0.55];
// Fitted: the share of the time between readings by which the start of braking is in doubt.
const BRAKING_PER_INTERVAL = 0.1;
// Assumed: this long before the braking point, or one reading if that is longer, nothing has slowed.
const UNBRAKED_MS = 300;

const stepsOf = (run, fromM, toM) => stepsCovering(run.distM, fromM, toM);

/** The step from `first` to `last` with the highest of `sign` times the speed. */
const extremeStep = ({ speedKph }, [first, last], sign) => {
  let found = first;
  for (let step = first; step <= last; step++) {
    if (sign * speedKph[step] > sign * speedKph[found]) found = step;
  }
  return found;
};

/**
 * The largest fall in the runs' mean speed, so that all are measured at the same bend of a stretch
 * that holds several. Braking is sought from `approachM`, and the slowest point from `slowingM`.
 */
const slowingOf = (runs, { fromM, toM }) => {
  const [{ distM }] = runs;
  const meanKph = (step) =>
    runs.reduce((sum, run) => sum + valueAt(run.distM, run.speedKph, distM[step]), 0) / runs.length;
  const [atLine, last] = stepsOf(runs[0], fromM, toM);
  // Braking may have begun before the stretch did.
  let first = atLine;
  while (first > 0 && meanKph(first - 1) > meanKph(first)) first--;

  let [peak, fall] = [first, { kph: 0 }];
  for (let step = first; step <= last; step++) {
    const kph = meanKph(peak) - meanKph(step);
    if (kph < 0) peak = step;
    if (kph > fall.kph) fall = { kph, peak };
  }
  return fall.kph < LEAST_BRAKING_KPH / 2
    ? { approachM: fromM, slowingM: fromM }
    : { approachM: distM[first], slowingM: distM[fall.peak] };
};

const speedAt = (run, atM) => {
  const lapMs = valueAt(run.distM, run.tMs, atM);
  const kphAt = (ms) => valueAt(run.tMs, run.speedKph, ms);
  const [before, after] = [kphAt(lapMs) - kphAt(lapMs - 500), kphAt(lapMs + 500) - kphAt(lapMs)];
  // Doubt about the place matters on a slope, and not at a peak or a dip.
  const kphPerS = before * after > 0 ? before + after : 0;
  const { near, timingS, placeM } = run.receiver;
  const doubtS = lengthOf(timingS, Math.min(1, (3.6 * placeM) / kphAt(lapMs)));
  const error = lengthOf(near(run.sessionMsAt(lapMs)).speedKph, kphPerS * doubtS);
  return { value: kphAt(lapMs), error, atM };
};

/** Where the line of falling speed meets the speed before it, which can lie between two fixes. */
const brakingPoint = (run, first, slowest) => {
  const { tMs, speedKph, receiver } = run;
  const peak = extremeStep(run, [first, slowest], 1);
  const fallKph = speedKph[peak] - speedKph[slowest];
  if (fallKph < LEAST_BRAKING_KPH || peak === 0) return null;

  const [earlyMs, lateMs] = BRAKING_LINE.map((share) => {
    const kph = speedKph[peak] - share * fallKph;
    let step = slowest;
    while (speedKph[step] < kph) step--;
    const past = (speedKph[step] - kph) / (speedKph[step] - speedKph[step + 1]);
    return mix(tMs[step], tMs[step + 1], past);
  });
  const fallMs = (lateMs - earlyMs) / (BRAKING_LINE[1] - BRAKING_LINE[0]);
  const kphPerS = (1000 * fallKph) / fallMs;
  if (!(kphPerS >= LEAST_BRAKING_KPH_PER_S)) return null;
  const lapMs = Math.max(tMs[peak], earlyMs - BRAKING_LINE[0] * fallMs);

  const reading = receiver.near(run.sessionMsAt(earlyMs));
  const doubtS = Math.hypot(
    receiver.timingS,
    BRAKING_PER_INTERVAL * reading.intervalS,
    reading.speedKph / kphPerS,
  );
  return {
    value: valueAt(tMs, run.distM, lapMs),
    error: lengthOf(receiver.placeM, (doubtS * speedKph[peak]) / 3.6),
    unbrakedM: valueAt(tMs, run.distM, lapMs - Math.max(UNBRAKED_MS, 1000 * reading.intervalS)),
  };
};

/**
 * Each run's `braking` point and its `entry`, `minimum` and `exit` speeds in a stretch, or null if
 * GPS was lost there. Entry is read at one place for all, just before the first of them brakes.
 */
export const cornerFigures = (runs, stretch) => {
  const hasGap = (run) => {
    const [first, last] = stepsOf(run, stretch.fromM, stretch.toM);
    return run.speedKph.subarray(first, last + 1).some(Number.isNaN);
  };
  if (runs.some(hasGap)) return null;

  const { approachM, slowingM } = slowingOf(runs, stretch);
  const found = runs.map((run) => {
    const slowest = extremeStep(run, stepsOf(run, slowingM, stretch.toM), -1);
    return {
      braking: brakingPoint(run, stepsOf(run, approachM, slowingM)[0], slowest),
      minimum: { ...speedAt(run, run.distM[slowest]), value: run.speedKph[slowest] },
      exit: speedAt(run, stretch.toM),
    };
  });
  const unbrakedM = found.flatMap(({ braking }) => braking?.unbrakedM ?? []);
  const entryM = unbrakedM.length > 0 ? Math.min(...unbrakedM) : slowingM;
  return runs.map((run, index) => ({ ...found[index], entry: speedAt(run, entryM) }));
};
