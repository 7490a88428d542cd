import { median } from "../../utils/statistics.js";
import { isSameApproach } from "./passes.js";

// Assumed: enough to outvote two odd passes, and few enough to follow the receiver's drift.
const VOTERS = 7;
// Assumed: cars on one straight pass this near to the usual line. A pit wall lies further off.
export const TRACK_SIDE_M = 7;
// Physical: for a normal error, the standard deviation is this many median deviations.
const SIGMAS_A_MEDIAN = 1.48;
// Assumed: the slip shows at least this share of an excursion, whose slow part it misses.
const SLIP_SEEN_SHARE = 0.6;
// Assumed: a pit lane is driven at under this share of racing speed. Physical: limits end at 80 km/h.
const LANE = { speedShare: 0.6, fastestMps: 25 };

export const isSlowBeside = (pass, speed) =>
  pass.speed < Math.min(LANE.fastestMps, LANE.speedShare * speed);

/** Where and how fast a car at racing speed passes the line: a consensus of the latest laps. */
export const createUsualCrossing = (way) => {
  const usual = { way, offsetM: 0, speed: 0 };
  let voters = [];
  let scatterM = 0;

  const add = (pass) => {
    if (pass.isUnseen) return;
    // A launch from the grid or the pits may come first, and must not stand for racing speed.
    const speed = voters.length > 2 ? usual.speed : Math.max(pass.speed, usual.speed);
    voters = [...voters, pass].filter((voter) => !isSlowBeside(voter, speed)).slice(-VOTERS);
    const speeds = voters.map((voter) => voter.speed);
    usual.speed = voters.length > 2 ? median(speeds) : Math.max(...speeds);
    usual.offsetM = median(voters.map((voter) => voter.offsetM));
    scatterM = SIGMAS_A_MEDIAN * median(voters.map(asideM));
  };

  /** How far beside the usual place a pass lies, less what an excursion of the fixes explains. */
  const asideM = ({ offsetM, slipAsideM = 0, isUnseen }) => {
    if (isUnseen) return 0;
    const seenM = offsetM - usual.offsetM;
    const explainedM = Math.max(0, (Math.sign(seenM) * slipAsideM) / SLIP_SEEN_SHARE);
    return Math.max(0, Math.abs(seenM) - explainedM);
  };
  /** How far this receiver is seen to stray at the line, as a standard deviation. */
  const strayM = (pass) => Math.max(pass.strayM, scatterM);
  const slackM = (pass) => Math.hypot(TRACK_SIDE_M, 2 * strayM(pass));
  const isAside = (pass) => asideM(pass) > slackM(pass);

  return Object.assign(usual, {
    add,
    asideM,
    strayM,
    slackM,
    isAside,
    isInLane: (pass) =>
      isSlowBeside(pass, usual.speed) &&
      (isAside(pass) || (pass.beyondM > 0 && asideM(pass) > TRACK_SIDE_M)),
    hasApproachOf: (pass) =>
      3 * voters.filter((voter) => isSameApproach(pass, voter)).length > voters.length,
  });
};
