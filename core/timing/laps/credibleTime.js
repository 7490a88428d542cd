// Assumed: a receiver that strays by this much driving at the line is often seconds out.
const DOUBTFUL_STRAY_MS = 2000;
// Fitted: a receiver that swings wide slips by up to this many times its stray in any corner.
const SWING_SIGMAS = 8;
// Assumed: a smaller error than this is not worth a lap.
const TOLERATED_MS = 500;
// Assumed: of many doubtful times, this share are the quickest by luck.
const LUCKY_SHARE = 1 / 3;

const excursionM = ({ slipM, strayM, sample }) =>
  slipM ** 2 > sample.noise.suddenSlip || slipM > SWING_SIGMAS * strayM ? slipM : 0;

/** An excursion that moves the line towards the car also leaves the lap short by its speed. */
const isDoubtful = ({ start, end, drivenM }, usualRoute) => {
  const gainM = Math.min(excursionM(start) + excursionM(end), usualRoute?.lengthM - drivenM);
  const msOf = (metres) => (1000 * metres) / end.speed;
  return msOf(end.strayM) > DOUBTFUL_STRAY_MS || msOf(gainM) > TOLERATED_MS;
};

/** The time under which one of these clean laps owes its lead to the receiver. */
export const quickestCredibleMs = (records, usualRoute) => {
  const luckyCount = Math.ceil(LUCKY_SHARE * (records.length - 1));
  const credible = [...records]
    .sort((a, b) => a.timeMs - b.timeMs)
    .find((record, i) => i === luckyCount || !isDoubtful(record, usualRoute));
  return credible ? credible.timeMs - TOLERATED_MS : 0;
};
