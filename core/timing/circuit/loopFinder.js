import { planeAround } from "../../utils/geo.js";
import { createTrail } from "./trail.js";

// Every figure here is assumed.
const CRUMB_M = 8;
const SAME_PLACE_M = 15;
const SAME_WAY_COSINE = 0.75;
const SHORTEST_LOOP_CRUMBS = 250 / CRUMB_M;
const SLOWEST_LAP_MPS = 25 / 3.6;
// Taking this long over one crumb is a stop. No lap to learn from has one, so the trail restarts.
const STOP_MS = 6000;
const OUTAGE_MS = 10_000;
const LONGEST_STRIDE_M = 500;
// A pit lane runs beside a straight, so the second pass must also follow the first round a bend.
const CONFIRM = { crumbs: 150 / CRUMB_M, shareOfLoop: 0.08, bendCosine: 0.6 };
const SAME_PASS_CRUMBS = 8;
const MOST_MISSES = 10;
const CRAWL = { ms: 12_000, shareOfMeanSpeed: 0.6, straightness: 0.95 };

const cosineBetween = (a, b) => a.east * b.east + a.north * b.north;

/** The latest earlier pass of this place, in this direction. */
const findEarlierPass = (trail, crumb) => {
  let best = null;
  let bestM = 0;
  trail.forEachNear(crumb, (earlier) => {
    if (crumb.index - earlier.index < SHORTEST_LOOP_CRUMBS) return;
    if (best && earlier.index < best.index - SAME_PASS_CRUMBS) return;
    if (cosineBetween(crumb, earlier) < SAME_WAY_COSINE) return;
    const apartM = Math.hypot(crumb.x - earlier.x, crumb.y - earlier.y);
    if (apartM > SAME_PLACE_M) return;
    if (!best || earlier.index > best.index + SAME_PASS_CRUMBS || apartM < bestM) {
      best = earlier;
      bestM = apartM;
    }
  });
  return best;
};

/** The last crumb of a long, slow and straight stretch, such as a drive through the pit lane, or null. */
const findCrawlEnd = (loop, meanMps) => {
  const crumbs = Math.ceil((CRAWL.shareOfMeanSpeed * meanMps * CRAWL.ms) / 1000 / CRUMB_M);
  for (let end = loop.length - 1; end >= crumbs; end--) {
    const [from, to] = [loop[end - crumbs], loop[end]];
    if (to.tMs - from.tMs <= CRAWL.ms) continue;
    if (Math.hypot(to.x - from.x, to.y - from.y) > CRAWL.straightness * crumbs * CRUMB_M) return to;
  }
  return null;
};

/**
 * Watches a drive for its first lap of a circuit. `addFix` returns null until the car has retraced
 * its own path for long enough, and then that loop as `[{tMs, lat, lon}]`.
 */
export const createLoopFinder = () => {
  let plane, trail, previous;
  // The stretch over which the car has been following an earlier pass.
  let retrace = null;

  const restart = ({ tMs, lat, lon }) => {
    plane = planeAround({ lat, lon });
    trail = createTrail(SAME_PLACE_M);
    trail.add({ tMs, lat, lon, x: 0, y: 0, east: 0, north: 0 });
    previous = { tMs, x: 0, y: 0 };
    retrace = null;
  };

  const followEarlierPass = (crumb) => {
    const earlier = findEarlierPass(trail, crumb);
    const loopCrumbs = earlier && crumb.index - earlier.index;
    if (earlier && retrace && Math.abs(loopCrumbs - retrace.loopCrumbs) <= SAME_PASS_CRUMBS) {
      retrace.hasBend ||= cosineBetween(crumb, retrace.first) < CONFIRM.bendCosine;
      Object.assign(retrace, { loopCrumbs, misses: 0, crumbs: retrace.crumbs + 1 });
      return earlier;
    }
    if (!retrace || ++retrace.misses > Math.min(MOST_MISSES, retrace.crumbs)) {
      retrace = earlier && { first: crumb, loopCrumbs, crumbs: 1, misses: 0, waitUntil: 0 };
    }
    return null;
  };

  const confirmedLoop = (earlier, crumb) => {
    const needed = Math.max(CONFIRM.crumbs, CONFIRM.shareOfLoop * retrace.loopCrumbs);
    if (!retrace.hasBend || retrace.crumbs < needed || crumb.index < retrace.waitUntil) return null;
    const meanMps = (retrace.loopCrumbs * CRUMB_M * 1000) / (crumb.tMs - earlier.tMs);
    if (meanMps < SLOWEST_LAP_MPS) return null;
    const loop = trail.since(earlier);
    // A slow stretch is part of the circuit only if it has been driven twice.
    const crawlEnd = findCrawlEnd(loop, meanMps);
    if (!crawlEnd || crumb.index - retrace.first.index >= retrace.loopCrumbs) return loop;
    retrace.waitUntil = Math.min(crawlEnd.index, retrace.first.index) + retrace.loopCrumbs;
    return null;
  };

  const dropCrumb = (tMs, x, y) => {
    const behind = trail.back(1);
    const lengthM = Math.hypot(x - behind.x, y - behind.y) || 1;
    const { lat, lon } = plane.toLatLon(x, y);
    const [east, north] = [(x - behind.x) / lengthM, (y - behind.y) / lengthM];
    const crumb = { tMs, lat, lon, x, y, east, north };
    trail.add(crumb);
    const earlier = followEarlierPass(crumb);
    return earlier && confirmedLoop(earlier, crumb);
  };

  /** Lays evenly spaced crumbs up to `here`, so that 1 Hz and 25 Hz leave the same trail. */
  const advanceTo = (here) => {
    let loop = null;
    for (;;) {
      const last = trail.back(0);
      const toHereM = Math.hypot(here.x - last.x, here.y - last.y);
      if (toHereM < CRUMB_M) break;
      const toPreviousM = Math.hypot(previous.x - last.x, previous.y - last.y);
      const share = (CRUMB_M - toPreviousM) / (toHereM - toPreviousM);
      const between = (key) => previous[key] + share * (here[key] - previous[key]);
      previous = { tMs: between("tMs"), x: between("x"), y: between("y") };
      loop = dropCrumb(previous.tMs, previous.x, previous.y);
      if (loop) break;
    }
    previous = here;
    return loop;
  };

  const addFix = (fix) => {
    if (!trail) restart(fix);
    if (fix.tMs <= previous.tMs) return null;
    const { x, y } = plane.toXY(fix.lat, fix.lon);
    const isBroken =
      fix.tMs - previous.tMs > OUTAGE_MS ||
      previous.tMs - trail.back(0).tMs > STOP_MS ||
      !(Math.hypot(x - previous.x, y - previous.y) < LONGEST_STRIDE_M);
    const loop = isBroken ? null : advanceTo({ tMs: fix.tMs, x, y });
    if (isBroken || loop) restart(fix);
    return loop;
  };

  return { addFix };
};
