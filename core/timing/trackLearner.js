import { planeAround } from "../utils/geo.js";
import { corneringLevel, measureLap } from "./circuit/lapShape.js";
import { learnCircuit } from "./circuit/learnCircuit.js";
import { createLoopFinder } from "./circuit/loopFinder.js";
import { findTrackEntry } from "./circuit/trackEntry.js";
import { WHOLE_BUDGET_US } from "./jobs.js";
import { createMotionFilter } from "./signal/motionFilter.js";

// Assumed: a quicker loop is the work of a jumping fix.
const SHORTEST_LAP_MS = 8000;
// Assumed: a loop as slow and as gentle as this is a paddock's.
const PADDOCK = { mps: 11, corneringMps2: 2.5 };
// Assumed: nobody corners this hard on a road, for lap after lap.
const PROVEN = { laps: 2, corneringMps2: 4.5 };
// Assumed: a loop that has given no valid lap has this share of its claim left.
const UNLAPPED_SHARE = 0.7;
// Assumed: when a lap is this late, the car may have left for the real circuit.
const OVERDUE = { share: 1.3, longestMs: 240_000 };
// Assumed: fixes this far apart time a lap as well as all of them.
const HELD_INTERVAL_MS = { moving: 90, parked: 900 };
const PARKED_KPH = 3;
// Forty minutes of driving at ten fixes a second, in blocks that are dropped whole.
const BLOCK_FIXES = 2000;
const MOST_BLOCKS = 12;

const createSearch = (firstFix) => {
  const plane = planeAround(firstFix);
  const [motion, finder] = [createMotionFilter(plane), createLoopFinder()];
  let speed = 0;
  const addFix = (fix) => {
    const sample = motion.add(fix).at(-1);
    speed = sample?.speed ?? speed;
    const loop =
      sample && finder.addFix({ tMs: sample.tMs, ...plane.toLatLon(sample.x, sample.y) });
    return loop && loop.at(-1).tMs - loop[0].tMs > SHORTEST_LAP_MS ? loop : null;
  };
  return { addFix, receiver: motion.receiver, speed: () => speed };
};

/**
 * Learns the circuit of a drive with no start line, and holds the fixes to time on it. The loop that
 * is cornered hardest is the circuit, so one of a paddock or of the roads there gives way to it.
 * `adopt(circuit, fixes)` is a job, and `fixes` grows until it is done.
 */
export const createTrackLearner = (jobs, adopt) => {
  let blocks = [[]];
  let heldMs = -Infinity;
  let [search, backlog] = [null, null];
  // The adopted loop, and what its laps have shown.
  let claim = null;

  function* weigh(loop) {
    yield WHOLE_BUDGET_US;
    const shape = measureLap(loop);
    const [cornering, loopMs] = [corneringLevel(shape), loop.at(-1).tMs - loop[0].tMs];
    const loopMps = (1000 * shape.lengthM) / loopMs;
    const isPaddock = cornering < PADDOCK.corneringMps2 && loopMps < PADDOCK.mps;
    if (!isPaddock && cornering > (claim?.hardest ?? 0)) {
      const entry = yield* findTrackEntry(backlog, loop, loopMps);
      yield WHOLE_BUDGET_US;
      const circuit = learnCircuit(loop, entry);
      yield WHOLE_BUDGET_US;
      yield* adopt(circuit, backlog);
      claim = { cornering, loopMs, hardest: UNLAPPED_SHARE * cornering, laps: 0, lap: null };
      expectLap();
    }
    backlog = null;
  }

  const expectLap = () => {
    claim.dueMs = heldMs + Math.min(OVERDUE.longestMs, OVERDUE.share * claim.loopMs);
    search = null;
  };

  const noteLap = (lap) => {
    claim.lap = lap;
    expectLap();
    if (lap.invalidReason) return;
    // Physical: on one path, cornering grows with the square of the pace.
    claim.hardest = Math.max(claim.hardest, claim.cornering * (claim.loopMs / lap.timeMs) ** 2);
    if (++claim.laps >= PROVEN.laps && claim.hardest > PROVEN.corneringMps2) blocks = null;
  };

  const hold = (fix) => {
    const isParked = fix.speedKph !== null && fix.speedKph < PARKED_KPH;
    if (fix.tMs - heldMs < HELD_INTERVAL_MS[isParked ? "parked" : "moving"]) return;
    if (blocks.at(-1).push(fix) === BLOCK_FIXES) blocks = [...blocks.slice(1 - MOST_BLOCKS), []];
    heldMs = fix.tMs;
    backlog?.push(fix);
  };

  /** `lastLap` is the latest lap on the adopted circuit, if any. */
  const addFix = (fix, lastLap) => {
    if (blocks && !backlog && lastLap && lastLap !== claim.lap) noteLap(lastLap);
    if (!blocks) return;
    hold(fix);
    if (backlog || heldMs < claim?.dueMs) return;
    const loop = (search ??= createSearch(fix)).addFix(fix);
    if (!loop) return;
    backlog = [].concat(...blocks);
    jobs.add(weigh(loop));
  };

  return { addFix, receiver: () => search?.receiver, speed: () => search.speed() };
};
