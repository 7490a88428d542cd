import { median } from "../../utils/statistics.js";
import { GRACE_M, wayOfHeading } from "./gate.js";
import { missedPasses } from "./missedPasses.js";
import { createPassWatch } from "./passes.js";
import { placeOfCar, routeOf, senseOf, valueAt } from "./route.js";
import { createUsualCrossing, isSlowBeside } from "./usualCrossing.js";

// Assumed: no lap is shorter, or spends less time away from the line.
const SHORTEST_LAP = { metres: 150, awayMs: 5000 };
// Assumed: a line that was placed in the pit lane misses the track by less, and no paddock road is
// driven at this speed.
const MISPLACED_LINE = { metres: 45, slowestMps: 11 };
// Assumed: a lap is due within this share of its length, and a car has been round after this share.
const DUE_SLACK = 0.07;
const ROUND_SHARE = 0.7;
// Assumed: no hairpin brings the track back to the line within this distance.
const LINE_STRETCH_M = 60;
// Assumed: in choosing between stretches, being outside the gate, against the track's direction or
// half as fast each count as this much further from the gate's middle.
const HANDICAP_M = 5;
// Assumed: one poor fix can make the wrong stretch seem nearer, but not for this many laps.
const TRIAL_LAPS = 5;
// Assumed: more than a kart track gives in the laps that it takes to close a loop.
const MOST_LOOSE_PASSES = 60;

const isLapApart = (from, to) =>
  to.travelM - from.travelM > SHORTEST_LAP.metres && to.awayMs - from.awayMs > SHORTEST_LAP.awayMs;

const isDue = (from, to, lengthM) =>
  Math.abs((to.travelM - from.travelM) / lengthM - 1) < DUE_SLACK;

/**
 * Decides which passes of a circuit's start line bound its laps. Those like the usual crossing do.
 * The rest stay loose until two of them close a loop, which makes a new usual crossing: at the
 * first lap, after a change of direction, or when the old one was a mistake.
 *
 * `timer` hears `beginLap(pass)`, which a later call may take back, and `addLap(start, end)`. A
 * counted pass carries its `usual` crossing, and whether it is `reversed`.
 */
export const createLapCounter = ({ gate, headingDeg, trace, timer }) => {
  const listedWay = wayOfHeading(gate, headingDeg);
  let forwardWay = listedWay;
  let usual = null;
  // The last pass that counted, and the one that the lap clock runs from.
  let [start, shown] = [null, null];
  let loose = [];
  // The loop that made the usual crossing. It stands in for the usual route until a lap is clean.
  let loop = null;
  // Until the choice of stretch is settled: every pass, and by how much a rival beat it on each lap.
  let trial = { passes: [], leadsM: [] };

  const isReversed = ({ way }) => forwardWay !== null && way !== forwardWay;

  const show = (pass) => {
    pass.reversed = isReversed(pass);
    timer.beginLap((shown = pass));
  };

  const count = (pass, from) => {
    Object.assign(pass, { usual, way: usual.way, reversed: isReversed(usual) });
    if (from) timer.addLap(from, pass);
    start = pass;
  };

  const offCentreM = ({ offsetM, beyondM, way, speed }) =>
    Math.abs(offsetM) +
    HANDICAP_M * (Number(beyondM > 0) + Number(way === -listedWay) - Math.log2(1 + speed));

  const usualRoute = () => timer.route() ?? loop;
  const hasBeenRound = (pass) => pass.trackM - start.trackM > ROUND_SHARE * usualRoute().lengthM;

  const isOnOtherStretch = (pass) => {
    const route = usualRoute();
    const place = placeOfCar(route, pass);
    const alongM = place && valueAt(route, place, "travelM");
    return Boolean(place) && Math.min(alongM, route.lengthM - alongM) > LINE_STRETCH_M;
  };

  const isOnLineStretch = (pass) => {
    if (pass.isOnRoute) return true;
    if (pass.way !== usual.way) return false;
    const isNear = usual.asideM(pass) < MISPLACED_LINE.metres;
    const isOnTime = isDue(start, pass, usualRoute().lengthM);
    if (!isOnTime && (isOnOtherStretch(pass) || !(isNear || hasBeenRound(pass)))) return false;
    if (usual.hasApproachOf(pass)) return true;
    if (senseOf(loop, pass) < 0) return false;
    const mayBeLane = isSlowBeside(pass, usual.speed) && hasBeenRound(pass);
    return (isNear && (isOnTime || !usual.isAside(pass))) || (mayBeLane && !isOnOtherStretch(pass));
  };

  const closesLoop = (first, pass) => {
    if (first.way !== pass.way || !isLapApart(first, pass)) return false;
    if (pass.travelM - first.travelM < ROUND_SHARE * timer.route()?.lengthM) return false;
    const [senseBefore, sense] = [first, pass].map((each) => (loop ? senseOf(loop, each) : 0));
    const hasTurnedRound = senseBefore * sense < 0;
    if (hasTurnedRound || (sense > 0 && isOnOtherStretch(pass))) return false;
    if (first.isUnseen || pass.isUnseen) return (first.isUnseen ? pass : first).beyondM <= GRACE_M;
    const alone = createUsualCrossing(first.way);
    alone.add(first);
    const [slower, faster] = first.speed < pass.speed ? [first, pass] : [pass, first];
    const isNear = Math.min(first.beyondM, pass.beyondM) <= 0;
    const { metres, slowestMps } = MISPLACED_LINE;
    if (!isNear && (faster.beyondM > metres || faster.speed < slowestMps)) return false;
    // A pit lane that passes outside the gate may end a first lap, but begins none.
    if (isSlowBeside(first, pass.speed)) return first.beyondM <= 0 && pass.beyondM <= GRACE_M;
    return (
      (first.isAtEdge && pass.isAtEdge) ||
      Math.abs(pass.offsetM - first.offsetM) < Math.min(metres, alone.slackM(pass)) ||
      alone.hasApproachOf(pass) ||
      isDue(first, pass, timer.lapLengthM()) ||
      (first.isFromPits && slower === first && pass.beyondM <= 0 && first.beyondM <= 0)
    );
  };

  /** How much nearer the gate's middle another stretch of this loop passed. The nearest is meant. */
  const rivalLeadM = (first, pass, pick = median) => {
    const speed = Math.max(first.speed, pass.speed);
    const own = [first, pass].filter((one) => !isSlowBeside(one, speed));
    const rivals = loose.filter(
      ({ tMs, isInPit, isUnseen }) => tMs > first.tMs && !isInPit && !isUnseen,
    );
    return pick(own.map(offCentreM)) - Math.min(...rivals.map(offCentreM));
  };

  /** Counts all passes again, but for those on the stretch that was taken for the line's. */
  const recount = () => {
    const passes = trial.passes.filter((pass) => !pass.usual);
    [forwardWay, usual, start, shown, loose] = [listedWay, null, null, null, []];
    trial = { passes: [], leadsM: [] };
    timer.withdrawLaps();
    passes.forEach(judge);
  };

  const isOutvoted = (pass) => {
    if (!trial || pass.isUnseen || start.isUnseen) return false;
    // Each lap is judged by its better end, or one stray pass would vote twice.
    const laps = trial.leadsM.push(rivalLeadM(start, pass, (ends) => Math.min(...ends)));
    if (laps > 1 && median(trial.leadsM) > HANDICAP_M) return true;
    if (laps === TRIAL_LAPS) trial = null;
    return false;
  };

  const countOn = (pass) => {
    if (!trial) trace.forgetBefore(start.tMs);
    // A car that was counted in the pit lane may come back out before the line.
    const isRestart = usual.isInLane(start) && !hasBeenRound(pass);
    if (pass.trackM - start.trackM > (1 + ROUND_SHARE) * usualRoute().lengthM) {
      for (const missed of missedPasses(start, pass, loose, trace)) count(missed, start);
    }
    usual.add(pass);
    count(pass, isRestart ? null : start);
  };

  const adopt = (first, pass) => {
    forwardWay ??= pass.way;
    usual = createUsualCrossing(pass.way);
    const missed = missedPasses(first, pass, loose, trace);
    const passes = [first, ...missed, pass];
    loop = routeOf(trace.between(passes.at(-2).tMs, pass.tMs), passes.at(-2), pass);
    // Now that the lap's length is known, it may account for passes that were too far out before.
    for (const earlier of [...loose].reverse()) {
      const isLaneOutside = earlier.beyondM > 0 && isSlowBeside(earlier, pass.speed);
      if (earlier.way !== pass.way || isLaneOutside || senseOf(loop, earlier) < 0) continue;
      if (isDue(earlier, passes[0], loop.lengthM)) passes.unshift(earlier);
    }
    passes.filter((each) => !missed.includes(each)).forEach(usual.add);
    passes.forEach((each, i) => count(each, passes[i - 1]));
  };

  /** Until a loop is closed, the lap clock runs from the likeliest pass. */
  const isLikelyStart = (pass) => {
    if (pass.beyondM > (isSlowBeside(pass, Infinity) ? 0 : GRACE_M)) return false;
    if (!usual) return !shown || offCentreM(pass) < offCentreM(shown);
    const isRacingOnLine = !usual.isAside(pass) && !isSlowBeside(pass, usual.speed);
    return isRacingOnLine && pass.way !== usual.way && senseOf(loop, pass) < 0;
  };

  const judge = (pass) => {
    const reject = (reason) => pass.beyondM <= 0 && timer.reject(reason);
    if (start && !isLapApart(start, pass)) return reject("tooSoon");
    trial?.passes.push(pass);
    if (usual && isOnLineStretch(pass)) {
      pass.usual = usual;
      if (isOutvoted(pass)) return recount();
      countOn(pass);
    } else {
      const from = loose.findLast((first) => closesLoop(first, pass));
      if (!from || rivalLeadM(from, pass) > 0) {
        loose = [...loose, pass].slice(-MOST_LOOSE_PASSES);
        if (isLikelyStart(pass)) return show(pass);
        return reject(pass.way === shown?.way ? "otherStretch" : "wrongWay");
      }
      adopt(from, pass);
    }
    loose = [];
    return show(pass);
  };

  const watch = createPassWatch(gate, trace, (pass) => judge(timer.stamp(pass)));
  return { add: (from, to) => watch.add(from, to, timer.route()), follow: watch.follow };
};
