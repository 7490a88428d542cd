import { t } from "../text/i18n.js";
import { planeAround } from "../utils/geo.js";
import { alignLap } from "./delta/alignment.js";
import { valueAtKnot } from "./delta/course.js";
import { courseFromLap, onAnotherDay } from "./delta/courseBuilder.js";
import { FEWEST_SAMPLES, pointAt, samplesOf } from "./delta/outsideLap.js";
import { runNow } from "./jobs.js";
import { clamp, floorIndex, lengthOf } from "./numbers.js";

// Assumed: the ends of a lap lie on one line, so ends further apart than its width are a run's.
const SAME_LINE_M = 40;
// The matched ends of a lap are brought to its timed ones over this time.
const SETTLING_MS = 3000;

const keptLap = ({ fixes, startMs, timeMs }, plane) => {
  const samples = runNow(samplesOf(fixes, plane));
  if (samples.length < FEWEST_SAMPLES) throw new Error(t("analysis:errors.tooFewFixes"));
  return { samples, startMs, timeMs };
};

const isRun = ({ samples, startMs, timeMs }) => {
  const [start, end] = [pointAt(samples, startMs), pointAt(samples, startMs + timeMs)];
  return lengthOf(end.x - start.x, end.y - start.y) > SAME_LINE_M;
};

/** The time on the lap's clock at each knot, from exactly its start to exactly its end. */
const knotTimesMs = ({ startMs, timeMs }, { timeS, zeroMs }) => {
  const spanMs = 1000 * timeS.at(-1);
  const settled = (offMs, awayMs) =>
    offMs * Math.max(0, 1 - awayMs / Math.min(spanMs, SETTLING_MS + 2 * Math.abs(offMs)));
  return timeS.map(
    (seconds) =>
      zeroMs +
      1000 * seconds +
      settled(startMs - zeroMs, 1000 * seconds) +
      settled(startMs + timeMs - zeroMs - spanMs, spanMs - 1000 * seconds),
  );
};

/**
 * Matches finished laps, or point-to-point runs, to a reference by position, as the live delta does
 * but with hindsight. A lap is `{fixes, startMs, timeMs}`, cut at the same line; fixes just beyond
 * its ends help. `distanceOn(lap)` gives a function from a time on that lap's clock to metres along
 * the reference, which rises from 0 at the lap's start to `lengthM` at its end.
 */
export const createLapMatcher = (reference) => {
  if (reference.fixes.length === 0) throw new Error(t("analysis:errors.tooFewFixes"));
  const plane = planeAround(reference.fixes[reference.fixes.length >> 1]);
  const first = keptLap(reference, plane);
  const course = onAnotherDay(runNow(courseFromLap(first, isRun(first))));

  const distanceOn = (lap) => {
    const aligned =
      lap === reference
        ? { timeS: course.timeS, zeroMs: lap.startMs }
        : runNow(alignLap(course, keptLap(lap, plane)));
    if (!aligned) throw new Error(t("analysis:errors.otherCircuit"));
    const times = knotTimesMs(lap, aligned);
    return (tMs) => {
      if (tMs <= lap.startMs) return 0;
      if (tMs >= lap.startMs + lap.timeMs) return course.lengthM;
      const index = floorIndex(course.count, (i) => times[i], tMs);
      const share = (tMs - times[index]) / (times[index + 1] - times[index]);
      return valueAtKnot(course.distM, index + clamp(share || 0, 0, 1));
    };
  };

  return { lengthM: course.lengthM, distanceOn };
};
