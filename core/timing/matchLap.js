import { t } from "../text/i18n.js";
import { planeAround } from "../utils/geo.js";
import { markLap } from "./delta/alignment.js";
import { risingValueAt } from "./delta/course.js";
import { courseFromLap } from "./delta/courseBuilder.js";
import { FEWEST_SAMPLES, samplesOf } from "./delta/outsideLap.js";
import { runNow } from "./jobs.js";
import { clamp, floorIndex, mix } from "./numbers.js";

const OTHER_DAY_VARIANCE = 2 ** 2;

const keptLap = ({ fixes, startMs, timeMs }, plane) => {
  const samples = runNow(samplesOf(fixes, plane));
  if (samples.length < FEWEST_SAMPLES) throw new Error(t("analysis:errors.tooFewFixes"));
  return { samples, startMs, timeMs };
};

/**
 * Matches finished laps to a reference by position, as the live delta does but with hindsight.
 * A lap is `{fixes, startMs, timeMs}`, cut at the same line; fixes just beyond its ends help.
 * `distanceOn(lap)` gives a function from a time on that lap's clock to metres along the reference,
 * which rises from 0 at the lap's start to `lengthM` at its end.
 */
export const createLapMatcher = (reference) => {
  if (reference.fixes.length === 0) throw new Error(t("analysis:errors.tooFewFixes"));
  const plane = planeAround(reference.fixes[reference.fixes.length >> 1]);
  const course = runNow(courseFromLap(keptLap(reference, plane)));
  course.offsetVariance = OTHER_DAY_VARIANCE;
  const metresAt = (courseS) => risingValueAt(course, course.distM, clamp(courseS, 0, course.lapS));

  const distanceOn = (lap) => {
    if (lap === reference) return (tMs) => metresAt((tMs - lap.startMs) / 1000);
    const endMs = lap.startMs + lap.timeMs;
    const inside = runNow(markLap(course, keptLap(lap, plane).samples, lap.startMs))
      .map(({ sample, courseS }) => ({ tMs: sample.tMs, courseS }))
      .filter(({ tMs }) => tMs > lap.startMs + 500 && tMs < endMs - 500)
      .filter(({ courseS }) => courseS > 0 && courseS < course.lapS);
    if (inside.length < FEWEST_SAMPLES) throw new Error(t("analysis:errors.otherCircuit"));
    const marks = [
      { tMs: lap.startMs, courseS: 0 },
      ...inside,
      { tMs: endMs, courseS: course.lapS },
    ];
    return (tMs) => {
      const index = floorIndex(marks.length - 1, (i) => marks[i].tMs, tMs);
      const [from, to] = [marks[index], marks[index + 1]];
      return metresAt(mix(from.courseS, to.courseS, (tMs - from.tMs) / (to.tMs - from.tMs)));
    };
  };

  return { lengthM: course.lengthM, distanceOn };
};
