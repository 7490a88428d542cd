import { planeAround } from "../../utils/geo.js";
import { repeat } from "../jobs.js";
import { lengthOf } from "../numbers.js";

// Every figure here is assumed.
const STEP_MS = 1900;
const MOST_LANE_STEPS = 60;
const PARKED = { mps: 1.5, ms: 8000 };
// The car is out once it is past any lane's limit, or up to this share of its pace on the track.
const EXIT = { mps: 25, paceShare: 0.9 };
// A log that begins at over this share of that pace begins on the track.
const ON_TRACK_SHARE = 0.5;
// After a longer slow drive, where the car got up to speed says nothing of where the pits are.
const LONGEST_WAY_OUT_M = 900;

/**
 * A job that finds where a drive `[{tMs, lat, lon}]` came onto `loop`: where it got up to speed after
 * its last stop, or else where its log begins. It gives `{x, y, east, north, isFromPits, lane}` on the
 * plane around the loop's start. `lane` is the route from that stop.
 */
export function* findTrackEntry(fixes, loop, loopMps) {
  const plane = planeAround(loop[0]);
  const exitMps = Math.min(EXIT.mps, EXIT.paceShare * loopMps);
  const placeOf = ({ tMs, lat, lon }) => ({ tMs, ...plane.toXY(lat, lon), pathM: 0 });
  let [entry, last, movedMs] = [null, placeOf(fixes[0]), fixes[0].tMs];
  let crumbs = [last];
  yield* repeat(fixes.length, 1, (i) => {
    if (fixes[i].tMs - last.tMs < STEP_MS || fixes[i].tMs > loop.at(-1).tMs) return;
    const next = placeOf(fixes[i]);
    const [east, north] = [next.x - last.x, next.y - last.y];
    next.pathM = last.pathM + lengthOf(east, north);
    const speed = (1000 * (next.pathM - last.pathM)) / (next.tMs - last.tMs);
    if (speed > PARKED.mps) movedMs = next.tMs;
    if (next.tMs - movedMs > PARKED.ms) [entry, crumbs] = [null, []];
    if (!entry) crumbs.push(next);
    const hasBegun = last.tMs > fixes[0].tMs;
    const isFromPits = hasBegun && last.pathM - crumbs[0].pathM < LONGEST_WAY_OUT_M;
    if (speed > (hasBegun ? exitMps : ON_TRACK_SHARE * loopMps)) {
      entry ??= {
        ...last,
        east,
        north,
        isFromPits,
        lane: { crumbs: crumbs.slice(-MOST_LANE_STEPS) },
      };
    }
    last = next;
  });
  return entry;
}
