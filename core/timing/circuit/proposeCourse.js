import { compassHeading, lineAcross, planeAround } from "../../utils/geo.js";
import { samplesOf } from "../delta/outsideLap.js";
import { runNow } from "../jobs.js";
import { lengthOf } from "../numbers.js";
import { outlineOf } from "./learnCircuit.js";

// Every figure here is assumed.
const AT_REST_MPS = 1;
const LONGEST_GAP_MS = 8000;
// A timed run averages more than this in any direction, and the way there and back less.
const HARD_DRIVING_MPS2 = 2.5;
const BASELINE_MS = 900;
const SHORTEST_COURSE_M = 150;
// Hard driving that begins this soon after a stop is a standing start.
const LAUNCH_MS = 3000;
// Another run began where the car reached this speed from rest more briskly than a queue moves up.
const LAUNCHED_MPS = 10;
const GENTLE_LAUNCH_MPS2 = 1;
const STAGING = { lengthM: 100, asideM: 15 };
// The finish goes this long before the last braking, so that a slower run is not braking yet.
const BEFORE_BRAKING_MS = 500;
const HEADING_BASELINE_M = 10;

const apartM = (one, other) => lengthOf(one.x - other.x, one.y - other.y);

/** The stretch without a stop whose acceleration exceeds that of gentle driving by the most in sum. */
const hardestStretch = (samples) => {
  let best = { effort: 0, first: 0, last: 0 };
  let [effort, first, rest, earlier] = [0, 0, null, 0];
  samples.forEach((sample, i) => {
    while (earlier < i && sample.tMs - samples[earlier + 1].tMs >= BASELINE_MS) earlier++;
    const { tMs, vx, vy } = samples[earlier];
    const stepMs = sample.tMs - (samples[i - 1]?.tMs ?? -Infinity);
    const acceleration = (1000 * lengthOf(sample.vx - vx, sample.vy - vy)) / (sample.tMs - tMs);
    effort += ((acceleration - HARD_DRIVING_MPS2) * stepMs) / 1000;
    if (sample.speed < AT_REST_MPS) rest = i;
    if (rest === i || stepMs > LONGEST_GAP_MS || effort < 0) [effort, first] = [0, i];
    if (effort <= best.effort) return;
    const isFromRest = samples[first].tMs - samples[rest]?.tMs < LAUNCH_MS;
    best = { effort, first: isFromRest ? rest : first, last: i };
  });
  return samples.slice(best.first, best.last + 1);
};

const withoutLastBraking = (run) => {
  let peak = run.at(-1);
  for (let i = run.length - 1; i >= 0 && peak.tMs - run[i].tMs < 2 * BASELINE_MS; i--) {
    if (run[i].speed > peak.speed) peak = run[i];
  }
  return run.filter(({ tMs }) => tMs <= peak.tMs - BEFORE_BRAKING_MS);
};

/** Cars stage at different places. Every run must pass the start, so it goes at the foremost. */
const fromForemostLaunch = (run, samples) => {
  let [rest, first] = [null, 0];
  for (const sample of samples) {
    if (sample.speed < AT_REST_MPS) rest = sample;
    if (!rest || sample.speed < LAUNCHED_MPS) continue;
    if (1000 * sample.speed > GENTLE_LAUNCH_MPS2 * (sample.tMs - rest.tMs)) {
      const staging = run.filter(({ odometerM }) => odometerM - run[0].odometerM < STAGING.lengthM);
      const awayM = staging.map((place) => apartM(place, rest));
      const nearestM = Math.min(...awayM);
      if (nearestM < STAGING.asideM) first = Math.max(first, awayM.indexOf(nearestM));
    }
    rest = null;
  }
  return run.slice(first);
};

/** A point-to-point course along the hardest run of a drive, as fields of a Track; null if none. */
export const proposeCourse = (fixes) => {
  if (fixes.length === 0) return null;
  const plane = planeAround(fixes[fixes.length >> 1]);
  const samples = runNow(samplesOf(fixes, plane));
  const run = fromForemostLaunch(withoutLastBraking(hardestStretch(samples)), samples);
  const lengthM = run.slice(1).reduce((sum, sample, i) => sum + apartM(sample, run[i]), 0);
  const [start, finish] = [run[0], run.at(-1)];
  const ahead = run.find((sample) => apartM(sample, start) > HEADING_BASELINE_M);
  const behind = run.findLast((sample) => apartM(sample, finish) > HEADING_BASELINE_M);
  if (lengthM < SHORTEST_COURSE_M || !ahead || !behind) return null;

  const placeOf = ({ x, y }) => plane.toLatLon(x, y);
  const lineAt = (centre, from, to) => {
    const headingDeg = Math.round(compassHeading(to.x - from.x, to.y - from.y)) % 360;
    return { ...lineAcross(placeOf(centre), headingDeg), headingDeg };
  };
  const startLine = lineAt(start, start, ahead);
  return {
    startLine,
    isLineLearned: true,
    finishLine: lineAt(finish, behind, finish),
    headingDeg: startLine.headingDeg,
    lengthM: Math.round(lengthM),
    outline: outlineOf(run.length, (i) => placeOf(run[i])),
    location: placeOf(start),
  };
};
