import { fitsLayoutLength } from "../../model/track.js";
import { median } from "../../utils/statistics.js";
import { quickestCredibleMs } from "./credibleTime.js";
import { cutsShort } from "./route.js";

// From the specification.
const TOO_SHORT_SHARE = 0.5;
const TOO_SLOW_TIMES = 3;
// Fitted: a phone that rounds off the corners loses up to this many times its stray from a lap.
const LOST_LENGTH_SIGMAS = 8;
// Every other figure is assumed.
const TWO_LAPS_SHARE = 1.5;
// No line and no receiver makes a whole lap shorter than this.
const WHOLE_SHARE = 0.85;
// The latest laps vote, and their verdicts stay open. So a lap costs the same in a race's last hour.
const OPEN_LAPS = 25;
// A lap of the listed length counts for more, and one with a hole in its fixes for less.
const VOTES = { listed: 3, holed: 0.4 };
// Laps differ in length by the first for their lines alone, and agree within the second.
const SAME_LINE = { metres: 15, share: 0.005 };
const AGREE_SHARE = 0.04;
const TAG_REASONS = { in: "pit", out: "pit", formation: "grid", standing: "grid" };
const COMPARE_US_A_CRUMB = 12;

const sum = (records, valueOf) => records.reduce((total, record) => total + valueOf(record), 0);
const quicker = (one, other) => (!one || other.timeMs < one.timeMs ? other : one);

const seenFault = (record) => {
  if (record.tag) return TAG_REASONS[record.tag];
  if (record.hasStopped) return "stopped";
  if (record.hasGap) return "gap";
  return record.hasMissedLine ? "missedLine" : null;
};

/**
 * The verdicts on the laps of one direction. They rest on the usual route, that of a lap of median
 * length, so an odd first lap or a wrong listed length is outvoted as laps arrive. A record holds
 * what was seen of a lap: see lapRecord.js and lapTags.js.
 */
export const createLapBook = (listedM, isPointToPoint) => {
  // `expectedM` is the usual length by position, and `isMeasured` once two laps agree on it.
  const state = { best: null, route: null, expectedM: listedM, isMeasured: false };
  const open = [];
  let closedBest = null;

  const fitsListing = ({ lengthM, pathM, strayM }) =>
    listedM !== null &&
    [lengthM, pathM, pathM + LOST_LENGTH_SIGMAS * strayM].some((metres) =>
      fitsLayoutLength(metres, listedM),
    );

  const votesOf = ({ route, hasHole }) =>
    (fitsListing(route) ? VOTES.listed : 1) * (hasHole ? VOTES.holed : 1);

  /** The voters whose length is the weighted median, or as good as. A tie gives both sides. */
  const middling = (voters) => {
    const half = sum(voters, votesOf) / 2;
    const lengths = voters.map((voter) => ({ metres: voter.route.lengthM, votes: votesOf(voter) }));
    return voters.filter(({ route: { lengthM } }) => {
      const slackM = Math.max(SAME_LINE.metres, SAME_LINE.share * lengthM);
      const beyond = (side) =>
        sum(lengths, ({ metres, votes }) => (side * (metres - lengthM) > slackM ? votes : 0));
      return beyond(1) <= half && beyond(-1) <= half;
    });
  };

  const compare = (record) => {
    const { route, hasHole } = record;
    const isFarShort = ["lengthM", "pathM"].every(
      (name) => route[name] < WHOLE_SHARE * state.route[name],
    );
    record.isCut = (isFarShort && !hasHole) || cutsShort(route, state.route);
    record.needsComparing = false;
  };

  const elect = () => {
    const voters = open.filter((record) => record.isTraced && !seenFault(record));
    if (voters.length === 0) {
      if (open.some(({ route }) => route === state.route)) state.route = null;
      return;
    }
    // What most laps leave out was a detour, and no part of the track.
    const cut = voters.filter(({ isCut }) => isCut);
    const isDetour = sum(cut, votesOf) > sum(voters, votesOf) / 2;
    const tied = middling(isDetour ? cut : voters);
    // A day has few runs, so there may be no third to decide. A driver who gives up heads for the finish.
    const leastM = isPointToPoint
      ? WHOLE_SHARE * Math.max(...tied.map(({ drivenM }) => drivenM))
      : 0;
    const candidates = tied.filter(({ drivenM }) => drivenM >= leastM);
    if (!candidates.some(({ route }) => route === state.route)) {
      state.route = candidates.at(-1).route;
      for (const record of open) record.needsComparing = record.route !== null;
      compare(candidates.at(-1));
    }
    const agreeing = voters.filter(
      ({ route }) => Math.abs(route.lengthM / state.route.lengthM - 1) < AGREE_SHARE,
    );
    state.isMeasured = agreeing.length > 1;
    state.expectedM = median(agreeing.map(({ route }) => route.pathM));
  };

  const lengthFault = ({ route, drivenM, isCut, hasHole, needsComparing }) => {
    const isRouteProven =
      state.isMeasured || (state.route && !needsComparing && fitsListing(state.route));
    const trustsListing = listedM !== null && !isRouteProven;
    const share = drivenM / (trustsListing ? listedM : (state.route?.lengthM ?? drivenM));
    if (share < TOO_SHORT_SHARE) return hasHole ? "gap" : "tooShort";
    if (share > TWO_LAPS_SHARE) return hasHole ? "gap" : "missedLine";
    const isUnderListing = trustsListing && !hasHole && route?.pathM < listedM && share < 1;
    return isCut || (isUnderListing && !fitsListing(route)) ? "cut" : null;
  };

  /** Judges the open laps afresh. It sets each one's `invalidReason`, and returns them. */
  const review = () => {
    elect();
    for (const record of open) record.invalidReason = seenFault(record) ?? lengthFault(record);
    const clean = open.filter((record) => !record.invalidReason);
    const leastMs = Math.min(
      closedBest?.timeMs ?? Infinity,
      quickestCredibleMs(clean, state.route),
    );
    state.best = closedBest;
    for (const record of clean) {
      if (record.timeMs < leastMs) record.invalidReason = "poorFix";
      else state.best = quicker(state.best, record);
    }
    for (const record of clean) {
      if (record.timeMs > TOO_SLOW_TIMES * state.best.timeMs) record.invalidReason = "tooSlow";
    }
    return open;
  };

  const add = (record) => {
    if (open.push(record) > OPEN_LAPS) {
      const closed = open.shift();
      if (!closed.invalidReason) closedBest = quicker(closedBest, closed);
    }
    record.needsComparing = record.route !== null;
    if (record.route && state.route && !seenFault(record)) compare(record);
  };

  /** A job that holds earlier laps against a newly elected route. True if there were any. */
  function* compareAgain() {
    const due = open.filter((record) => record.needsComparing && !seenFault(record));
    for (const record of due) {
      yield COMPARE_US_A_CRUMB * record.route.crumbs.length;
      if (state.route) compare(record);
    }
    return due.length > 0;
  }

  return { add, review, compareAgain, state };
};
