import { repeat } from "../jobs.js";
import { learnMotion } from "../motion/usualMotion.js";
import { clamp, mix, square, wrapRadians } from "../numbers.js";
import { STILL_MPS } from "../signal/odometer.js";
import { completeCourse } from "./course.js";
import { profileOf } from "./lapProfile.js";

// Physical: a racing line is straight to within 8 cm over this time.
const KNOT_MS = 200;
// Assumed: the limit keeps a long lap's course ready within seconds, and a seam is about 2 s long.
const MOST_KNOTS = 1600;
const SEAM_KNOTS = 10;
// Assumed: on another day a receiver may sit this far off, however steady it is.
const OTHER_DAY_M = 2;
const CONSENSUS = {
  // Assumed: the course goes on following the driver, as the track and the line change.
  leastShare: 0.12,
  // Fitted: the usual pace leaves a slow lap behind, by this share for each share that a lap is faster.
  catchUp: 12,
  // Assumed: two laps took the same way if they lie within this, and so many deviations.
  sameWayM: 10,
  sigmas: 5,
  // Assumed: however many laps took one way, this many that take another replace it.
  mostVotes: 2,
  // Assumed: lap times follow a move of the course slowly, so that no one lap takes all of it.
  movedKept: 0.8,
};

/**
 * Leads the end of a circuit into its start. If it falls short or overshoots, the line was crossed
 * at a wrong moment, so its time changes too. The start stays, since every reference counts from it.
 */
const closeSeam = ({ x, y, bearing, speed, timeS }) => {
  const last = timeS.length - 1;
  const first = last - Math.min(SEAM_KNOTS, last >> 1);
  const [gapX, gapY] = [x[0] - x[last], y[0] - y[last]];
  const [fromS, spanS] = [timeS[first], timeS[last] - timeS[first]];
  const shortM = gapX * Math.cos(bearing[0]) + gapY * Math.sin(bearing[0]);
  const addedS = clamp(shortM / speed[last], -spanS / 2, spanS / 2);
  for (let knot = first; knot <= last; knot++) {
    const share = (timeS[knot] - fromS) / spanS;
    x[knot] += share * gapX;
    y[knot] += share * gapY;
    timeS[knot] += share * addedS;
  }
};

const closeCourse = (parts) => {
  if (!parts.isOpen) closeSeam(parts);
  return completeCourse(parts);
};

/** How far the end of a course has moved forwards in the columns `x, y`, in seconds. */
const endMovedS = (course, { x, y }) => {
  const { count } = course;
  const [dx, dy] = [x[count] - course.x[count], y[count] - course.y[count]];
  const bearing = course.bearing[count];
  return (dx * Math.cos(bearing) + dy * Math.sin(bearing)) / course.speed[count];
};

// Hindsight smooths away most of the scatter.
const noiseOf = (samples) => {
  const { scatter, swing, drift } = samples.at(-1).noise;
  return { scatter: scatter / 3, swing, drift, offset: 0 };
};

const totalOf = ({ scatter, swing, drift, offset }) => scatter + swing + drift + offset;

/** Even times through a lap, but none while the car stands still. */
function* knotTimesOf({ samples, startMs, timeMs }) {
  const steps = clamp(Math.round(timeMs / KNOT_MS), 8, MOST_KNOTS);
  const times = [];
  let next = 0;
  yield* repeat(steps + 1, 0.4, (step) => {
    const sinceMs = (timeMs * step) / steps;
    while (next < samples.length - 1 && samples[next].tMs < startMs + sinceMs) next++;
    if (step % steps === 0 || samples[next].speed > STILL_MPS) times.push(sinceMs / 1000);
  });
  return new Float64Array(times);
}

/** A job that makes a course of one lap, or of one run if it `isOpen`. */
export function* courseFromLap(lap, isOpen) {
  const { samples, startMs } = lap;
  const timeS = yield* knotTimesOf(lap);
  return yield* closeCourse({
    ...(yield* profileOf(samples, startMs, timeS)),
    timeS,
    votes: new Float64Array(timeS.length),
    noise: noiseOf(samples),
    motion: null,
    isOpen,
    movedS: 0,
    lapCount: 1,
  });
}

/** The course as it stands to a lap of another session, when the receiver may have sat elsewhere. */
export const onAnotherDay = (course) => ({
  ...course,
  noise: { ...course.noise, offset: square(OTHER_DAY_M) },
});

/**
 * A job that takes one more aligned lap into the course. Where the two agree they are averaged, each
 * by the inverse of its variance. Where they part, the way with more votes stands, and the faster lap
 * breaks a tie.
 */
export function* refineCourse(course, samples, aligned) {
  const lap = yield* profileOf(samples, aligned.zeroMs, aligned.timeS);
  const { leastShare, catchUp, sameWayM, sigmas, mostVotes } = CONSENSUS;
  const lapNoise = noiseOf(samples);
  const lapVariance = totalOf(lapNoise);
  const variance = Math.max(totalOf(course.noise), (lapVariance * leastShare) / (1 - leastShare));
  const gained = 1 - aligned.timeS.at(-1) / course.lapS;
  const pace = clamp(catchUp * gained, Math.max(leastShare, 1 / (course.lapCount + 1)), 1);
  const [timeS, votes] = [course.timeS.slice(), course.votes.slice()];
  const { x, y, speed, bearing, doubt } = lap;

  yield* repeat(timeS.length, 3, (knot) => {
    const own = variance + course.doubt[knot];
    const both = own + lapVariance + doubt[knot];
    const apart = square(x[knot] - course.x[knot]) + square(y[knot] - course.y[knot]);
    const parted = clamp(apart / (square(sameWayM) + square(sigmas) * both) - 1, 0, 1);
    const overrules = votes[knot] + (gained > 0 ? 0 : 1) < 0.5;
    const share = mix(own / both, overrules ? 1 : 0, parted);
    votes[knot] = Math.min(
      mostVotes - 1,
      mix(votes[knot] + 1, overrules ? 0 : votes[knot] - 1, parted),
    );
    x[knot] = mix(course.x[knot], x[knot], share);
    y[knot] = mix(course.y[knot], y[knot], share);
    bearing[knot] =
      course.bearing[knot] + share * wrapRadians(bearing[knot] - course.bearing[knot]);
    doubt[knot] = square(1 - share) * course.doubt[knot] + square(share) * doubt[knot];
    // Times are averaged, so speeds are by their inverses.
    speed[knot] = 1 / mix(1 / course.speed[knot], 1 / speed[knot], pace);
    if (knot === 0) return;
    timeS[knot] = Math.max(timeS[knot - 1] + 0.001, mix(timeS[knot], aligned.timeS[knot], pace));
  });

  const share = variance / (variance + lapVariance);
  const averaged = (key) => square(1 - share) * course.noise[key] + square(share) * lapNoise[key];
  return yield* closeCourse({
    ...lap,
    timeS,
    votes,
    noise: Object.fromEntries(Object.keys(lapNoise).map((key) => [key, averaged(key)])),
    swingLagS: mix(course.swingLagS, lap.swingLagS, share),
    isOpen: course.isOpen,
    motion: yield* learnMotion(course.motion, samples, aligned, pace),
    movedS: CONSENSUS.movedKept * course.movedS + endMovedS(course, lap),
    lapCount: course.lapCount + 1,
  });
}
