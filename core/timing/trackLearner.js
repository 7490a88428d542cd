import { planeAround } from "../utils/geo.js";
import { createLoopFinder } from "./circuit/loopFinder.js";
import { createMotionFilter } from "./signal/motionFilter.js";

// A quicker loop is the work of a jumping fix.
const SHORTEST_LAP_MS = 8000;
const HELD_INTERVAL_MS = 90;
// Forty minutes of driving at ten fixes a second, in blocks that are dropped whole.
const BLOCK_FIXES = 2000;
const MOST_BLOCKS = 12;

/** Watches a drive with no start line for its first loop, and holds the fixes to time afterwards. */
export const createTrackLearner = (firstFix) => {
  const plane = planeAround(firstFix);
  const motion = createMotionFilter(plane);
  const loopFinder = createLoopFinder();
  const blocks = [[]];
  let heldMs = -Infinity;

  /** Returns the loop once there is one. */
  const addFix = (fix) => {
    const sample = motion.add(fix).at(-1);
    if (!sample || fix.tMs - heldMs < (sample.speed < 1 ? 900 : HELD_INTERVAL_MS)) return null;
    if (blocks.at(-1).length === BLOCK_FIXES) blocks.push([]);
    if (blocks.length > MOST_BLOCKS) blocks.shift();
    blocks.at(-1).push(fix);
    heldMs = fix.tMs;
    const loop = loopFinder.addFix({ tMs: fix.tMs, ...plane.toLatLon(sample.x, sample.y) });
    return loop && loop.at(-1).tMs - loop[0].tMs > SHORTEST_LAP_MS ? loop : null;
  };

  return { addFix, heldFixes: () => [].concat(...blocks), receiver: motion.receiver };
};
