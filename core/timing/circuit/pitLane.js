import { planeAround } from "../../utils/geo.js";
import { repeat } from "../jobs.js";
import { lengthOf } from "../numbers.js";

// Every figure here is assumed.
const STEP_MS = 1900;
const PARKED = { mps: 1.5, ms: 8000 };
// The lane has ended once the car is past any limit, or up to this share of its pace on the track.
const EXIT = { mps: 25, paceShare: 0.9 };
// A start line stands about halfway along a pit lane of the usual length.
const HALF_LANE_M = 200;

/**
 * A job that finds the pit lane from which a drive `[{tMs, lat, lon}]` came to `loop`, as its
 * `middle` and its `exit`. Null if the log begins on the track.
 */
export function* findPitLane(fixes, loop, loopMps) {
  const plane = planeAround(loop[0]);
  const exitMps = Math.min(EXIT.mps, EXIT.paceShare * loopMps);
  // The way from the last stop, or from the start of the log, until the car is up to speed.
  let [lane, isOut] = [[], false];
  let last = { tMs: fixes[0].tMs, ...plane.toXY(fixes[0].lat, fixes[0].lon) };
  let [movedMs, travelM] = [last.tMs, 0];
  yield* repeat(fixes.length, 1, (i) => {
    const { tMs, lat, lon } = fixes[i];
    if (tMs - last.tMs < STEP_MS || tMs > loop.at(-1).tMs) return;
    const { x, y } = plane.toXY(lat, lon);
    const stepM = lengthOf(x - last.x, y - last.y);
    const speed = (1000 * stepM) / (tMs - last.tMs);
    if (speed > PARKED.mps) movedMs = tMs;
    if (tMs - movedMs > PARKED.ms) [lane, isOut] = [[], false];
    if (!isOut) lane.push({ lat, lon, travelM: (travelM += stepM) });
    isOut ||= speed > exitMps;
    last = { tMs, x, y };
  });
  if (!isOut || lane.length < 2) return null;
  return { middle: lane.find((place) => travelM - place.travelM < HALF_LANE_M), exit: lane.at(-1) };
}
