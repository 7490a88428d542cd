import { isPrecise } from "../signal/receiverWatch.js";
import { offsetOnGateM } from "./gate.js";
import { isSlowBeside, TRACK_SIDE_M } from "./usualCrossing.js";

const TAGS = { pit: { to: "in", from: "out" }, grid: { to: "formation", from: "standing" } };

// Every figure here is assumed.
// A pit box or a grid slot lies no further than this from the line.
const LONGEST_LANE = { metres: 600, lapShare: 0.4 };
// A stop that leaves the car more than this share of its usual speed at the line has cost little.
const UP_TO_SPEED_SHARE = 0.75;
// The grid is on the line's own straight, which may bend by this much for each metre.
const GRID = { asideM: 12, bend: 0.05 };
// A car that is slow at the line this soon after its log began is leaving the pits, aside or not.
const SETTING_OUT_M = 250;
// A spin stops a car for less.
const LONGEST_SPIN_MS = 20_000;
// A car this far beside the usual crossing took another road. Only a dedicated receiver can show it.
const MISSED_LINE_M = 45;

const isMissed = (pass) => isPrecise(pass.sample) && pass.usual.asideM(pass) > MISSED_LINE_M;

export const laneLengthM = (lapM) =>
  Math.min(LONGEST_LANE.metres, LONGEST_LANE.lapShare * (lapM ?? Infinity));

/** How the car came over the line: `via` the "pit" lane, the "grid" or neither, and its stops there. */
const passageOf = (pass, pits, lapM) => {
  const { usual } = pass;
  const awayM = (stop) => Math.abs(stop.travelM - pass.travelM);
  const isSlowed = pass.speed < UP_TO_SPEED_SHARE * usual.speed;
  const stops = isSlowed ? pits.state.stops.filter((stop) => awayM(stop) < laneLengthM(lapM)) : [];
  const isOnGrid = (stop) =>
    stop.isLaunch &&
    Math.max(usual.asideM(pass), usual.asideM({ offsetM: offsetOnGateM(pits.gate, stop) })) <
      GRID.asideM + usual.strayM(pass) + GRID.bend * awayM(stop);
  if (stops.some(isOnGrid)) return { via: "grid", stops };
  const isSettingOut =
    isSlowed && usual.asideM(pass) > TRACK_SIDE_M
      ? pass.travelM < laneLengthM(lapM)
      : pass.travelM < SETTING_OUT_M && isSlowBeside(pass, usual.speed);
  const isInLane = isSettingOut || usual.isInLane(pass) || stops.some(pits.isPitStop);
  return isInLane ? { via: "pit", stops } : { stops: [] };
};

/** What the stops and the two passes of the line say of a lap. */
export const tagsOf = ({ start, end }, pits, lapM) => {
  const [opening, closing] = [start, end].map((pass) => passageOf(pass, pits, lapM));
  const halts = pits.state.stops.filter((stop) => stop.toMs > start.tMs && stop.fromMs < end.tMs);
  const stops = halts.filter(
    (stop) => !opening.stops.includes(stop) && !closing.stops.includes(stop),
  );
  const endsVia = stops.some(pits.isPitStop) ? "pit" : closing.via;
  return {
    tag: TAGS[endsVia]?.to ?? TAGS[opening.via]?.from ?? null,
    hasHalted: halts.length > 0,
    hasStopped: stops.some(({ fromMs, toMs }) => toMs - fromMs > LONGEST_SPIN_MS),
    hasMissedLine: isMissed(start) || isMissed(end),
  };
};
