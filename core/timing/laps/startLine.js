import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { lengthOf } from "../numbers.js";
import { crossingOf, pastGateM } from "./gate.js";

export const GRACE_M = 10;
const FAR_MISS_M = 150;
const APPROACH_M = 10;
const LEFT_THE_LINE_M = 45;
const SAME_STRETCH_M = 7;
const CLEARLY_NEARER_M = 3;
const RACING_SHARE = 0.6;
const DUE_SHARE = 0.93;
const TWO_LAPS_SHARE = 1.7;
const NOTHING = { passes: [] };

/**
 * Decides which crossings of the start line begin a lap. `check` answers with `passes` (each one
 * ends a lap and begins the next), `restart` (begins a lap and ends none) or `rejected` (a reason).
 */
export const createStartLine = (gate, headingDeg) => {
  const hasHeading = Number.isFinite(headingDeg);
  const east = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  let start = null;
  // The last pass on the racing line. Until a lap is done, which stretch that is remains open.
  let usual = null;
  let rival = null;
  let nearestMiss = null;
  let farthestM = 0;
  let approachedFrom = 0;

  const isRightWay = (crossing) =>
    hasHeading ? crossing.east * east + crossing.north * north > 0 : crossing.way === start.way;

  const isSameStretch = (one, other) =>
    one.way === other.way && Math.abs(one.offsetM - other.offsetM) < SAME_STRETCH_M;

  const isRacing = (crossing, like) => crossing.speed > RACING_SHARE * like.speed;

  const asMissed = (miss, like) => ({ ...miss, isMissed: true, isSlow: !isRacing(miss, like) });

  const begin = (crossing) => {
    [start, rival, nearestMiss, farthestM] = [crossing, null, null, 0];
    return crossing;
  };

  const pass = (crossing, expectedM) => {
    const like = usual ?? start;
    crossing.isMissed =
      crossing.beyondM > GRACE_M || (crossing.beyondM > 0 && !isRacing(crossing, like));
    // A formation lap is slow too, and drift alone can put it some metres aside.
    const isAside = Math.abs(crossing.offsetM - like.offsetM) > SAME_STRETCH_M + crossing.doubtM;
    crossing.isInLane = !isRacing(crossing, like) && (crossing.beyondM > 0 || isAside);
    if (!crossing.isMissed && !crossing.isInLane) usual = crossing;
    const holdsTwoLaps = crossing.odometerM - start.odometerM > TWO_LAPS_SHARE * expectedM;
    const missed =
      nearestMiss && holdsTwoLaps && crossing.odometerM - nearestMiss.odometerM > expectedM / 2;
    const passes = missed ? [asMissed(nearestMiss, like), crossing] : [crossing];
    begin(crossing);
    return { passes };
  };

  /** Before the first lap is done, the lap in hand may have begun on a stretch that clips the gate. */
  const weighRival = (crossing, expectedM) => {
    const drivenM = rival ? crossing.odometerM - rival.odometerM : 0;
    const isRepeat =
      rival?.way === crossing.way &&
      (rival.beyondM <= 0 || (isSameStretch(crossing, rival) && isRacing(rival, crossing)));
    if (isRepeat && crossing.beyondM <= 0 && drivenM > DUE_SHARE * (expectedM ?? 200)) {
      const restart = begin(rival);
      return { ...pass(crossing, expectedM), restart };
    }
    const isNearer =
      !start || Math.abs(crossing.offsetM) < Math.abs(start.offsetM) - CLEARLY_NEARER_M;
    if (crossing.beyondM <= 0 && isNearer) {
      return { passes: [], restart: begin(crossing) };
    }
    if (crossing.beyondM <= (rival?.beyondM <= 0 ? 0 : GRACE_M)) rival = crossing;
    return null;
  };

  const judge = (crossing, { expectedM, isNearEnd }) => {
    const reject = (reason) => (crossing.beyondM <= 0 ? { passes: [], rejected: reason } : NOTHING);
    if (hasHeading && !isRightWay(crossing)) return reject("wrongWay");
    if (!start) return weighRival(crossing, expectedM) ?? NOTHING;
    if (farthestM < LEFT_THE_LINE_M) {
      const isHairpin = !usual && !isRightWay(crossing);
      return (isHairpin && weighRival(crossing, expectedM)) || reject("tooSoon");
    }

    const drivenM = crossing.odometerM - start.odometerM;
    const isDue = isNearEnd ?? (expectedM !== null && drivenM > DUE_SHARE * expectedM);
    if (isRightWay(crossing)) {
      const isOwnStretch = crossing.beyondM <= 0 && isSameStretch(crossing, usual ?? start);
      // A lap begun in the pit lane, of unknown length, can only be ended on another stretch.
      const leftPits = !usual && expectedM === null && !isRacing(start, crossing);
      const isCounted = isDue ? crossing.beyondM <= GRACE_M : leftPits && crossing.beyondM <= 0;
      if (isOwnStretch || isCounted) return pass(crossing, expectedM);
      const isFirstPass = nearestMiss === null || drivenM < 1.3 * expectedM;
      const isNearest =
        isDue && isFirstPass && crossing.beyondM < (nearestMiss?.beyondM ?? Infinity);
      if (isNearest) nearestMiss = crossing;
    }
    const outcome = usual ? null : weighRival(crossing, expectedM);
    return outcome ?? reject(isRightWay(crossing) ? "otherStretch" : "wrongWay");
  };

  /** `outlook()` gives the lap's expected length, and whether the car is near its end, if known. */
  const check = (from, to, sample, outlook) => {
    const pastM = pastGateM(gate, from);
    // Jitter carries a parked car over the line, but never from this far back.
    if (Math.abs(pastM) > Math.max(APPROACH_M, 3 * sample.accuracyM))
      approachedFrom = Math.sign(pastM);
    if (farthestM < LEFT_THE_LINE_M) farthestM = lengthOf(from.x - gate.x, from.y - gate.y);
    const crossing = crossingOf(gate, from, to, FAR_MISS_M);
    if (!crossing) return NOTHING;
    const isDriven = approachedFrom === -crossing.way || (sample.reading.speed ?? 0) > 2;
    if (!isDriven) return NOTHING;
    approachedFrom = 0;
    crossing.doubtM = sample.accuracyM;
    crossing.speed = sample.dopplerSpeed ?? (sample.hasJumped ? sample.speed : crossing.speed);
    crossing.odometerM = sample.odometerM - (crossing.speed * (sample.tMs - crossing.tMs)) / 1000;
    return judge(crossing, outlook());
  };

  /** The car is in a new lap without having been seen to cross; `guess` stands in for no miss. */
  const passUnseen = (guess) =>
    begin(
      asMissed(
        nearestMiss ?? { ...guess, way: start.way, offsetM: start.offsetM, speed: 0 },
        usual ?? start,
      ),
    );

  return { check, passUnseen };
};
