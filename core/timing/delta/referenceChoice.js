import { referenceLap } from "../../model/lap.js";
import { cornerHolders } from "./optimalLap.js";

// Assumed: laps are held beyond the one in use, in case a later verdict strikes that out.
const HELD = { fastest: 3, latest: 2 };

export const isEligible = (lap) => !lap.invalidReason && !lap.tag;

export const fastestOf = (laps, count) =>
  [...laps].sort((a, b) => isEligible(b) - isEligible(a) || a.timeMs - b.timeMs).slice(0, count);

/**
 * Chooses what to drive `against`: the "best" lap, the "previous" one, or the "optimal" one, which is
 * the best way through each corner between `gates()`. Only laps that may be chosen keep their samples.
 * In a shared car, `isOwnLap` leaves out the laps of whoever is not driving now.
 */
export const createReferenceChoice = (against, gates, isOwnLap = () => true) => {
  let held = [];
  const holdersOf = (laps) => cornerHolders(laps.filter(isEligible), gates().length + 1);

  const hold = (lap) => {
    const all = [...held, lap];
    const whole = all.filter(({ samples }) => samples).filter(isOwnLap);
    const wanted = new Set([
      ...fastestOf(whole, HELD.fastest),
      // The verdict on the latest lap may yet change, either way.
      ...whole.slice(-1),
      ...whole.filter(isEligible).slice(-HELD.latest),
      ...(against === "optimal" ? [...holdersOf(whole), ...holdersOf(held)] : []),
    ]);
    for (const other of all) if (!wanted.has(other)) other.samples = null;
    held = whole.filter((other) => wanted.has(other));
  };

  /**
   * One lap, or one for each corner, or none. A lap from `outside` the session stands until the
   * session has its own (a faster one, for "best"), and for good if it is pinned.
   */
  const choose = (outside) => {
    const own = held.filter(isEligible).filter(isOwnLap);
    const best = referenceLap(outside, fastestOf(own, 1)[0]);
    if (against === "best" || outside?.pinned || own.length === 0) return best ? [best] : [];
    if (against === "previous") return own.slice(-1);
    const isPlaced = gates().every(({ knot }, i, all) => knot > (all[i - 1]?.knot ?? 0));
    const holders = holdersOf(own);
    return isPlaced && holders.every(Boolean) ? holders : fastestOf(own, 1);
  };

  return { hold, choose };
};
