const TOO_SHORT_SHARE = 0.5;
const TOO_SLOW_TIMES = 3;
// A listed length may be a few percent off the racing line; a length that was driven is not.
const LISTED_SLACK = 0.06;
const DRIVEN_SLACK = 0.045;
const TWO_LAPS_SHARE = 1.6;

const isWithin = (value, of, slack) => Math.abs(value / of - 1) < slack;

/** The public form of a lap. */
export const lapOf = ({ number, startMs, timeMs, sectorMs, invalidReason, tag }) => ({
  number,
  startMs,
  timeMs,
  sectorMs,
  valid: invalidReason === null,
  invalidReason,
  tag,
});

/**
 * The session's laps and their validity. A record holds what was seen of a lap: `drivenM`, `tag`,
 * `missedLine`, `hasGap`, `hasSkipped` and `isCourseUnproven`. A later lap can change the verdict
 * on an earlier one.
 */
export const createLapBook = (listedM) => {
  const records = [];
  const state = { best: null, last: null, count: 0, expectedM: listedM, isMeasured: false };
  let matchesListing = false;
  let lastWhole = null;

  const isTooShort = (record) =>
    record.drivenM < TOO_SHORT_SHARE * (listedM ?? state.expectedM ?? 0);

  const seenFault = (record) => {
    if (record.tag) return "pit";
    if (record.hasGap) return "gap";
    if (record.missedLine) return "missedLine";
    if (isTooShort(record)) return "tooShort";
    return record.hasSkipped ? "cut" : null;
  };

  const lengthFault = ({ drivenM }) => {
    if (state.expectedM === null) return null;
    if (drivenM > TWO_LAPS_SHARE * state.expectedM) return "missedLine";
    const slack = state.isMeasured ? DRIVEN_SLACK : LISTED_SLACK;
    return drivenM < (1 - slack) * state.expectedM ? "cut" : null;
  };

  const agreesWithLast = ({ drivenM }) =>
    lastWhole !== null && isWithin(drivenM, lastWhole.drivenM, DRIVEN_SLACK / 2);

  // The listing may be of another layout, and a first lap may hold a detour. Two laps that agree
  // outvote either.
  const learnLength = (record) => {
    const { drivenM } = record;
    const fitsListing = listedM !== null && isWithin(drivenM, listedM, LISTED_SLACK);
    const outvotes = agreesWithLast(record) && !state.isMeasured;
    if (matchesListing && isWithin(drivenM, state.expectedM, DRIVEN_SLACK)) {
      state.expectedM += 0.3 * (drivenM - state.expectedM);
      state.isMeasured = true;
    } else if (matchesListing ? fitsListing && outvotes : fitsListing || outvotes) {
      [state.expectedM, state.isMeasured] = [drivenM, agreesWithLast(record)];
      matchesListing = fitsListing;
    }
    state.expectedM ??= drivenM;
    if (record.isCourseUnproven && record.hasSkipped && agreesWithLast(record)) {
      if (lastWhole.hasSkipped) lastWhole.hasSkipped = record.hasSkipped = false;
    }
    lastWhole = record;
  };

  /** Judges every lap afresh, and returns the records whose verdict changed. */
  const review = () => {
    const faults = records.map((record) => seenFault(record) ?? lengthFault(record));
    state.best = null;
    records.forEach((record, i) => {
      if (!faults[i] && record.timeMs < (state.best?.timeMs ?? Infinity)) state.best = record;
    });
    return records.filter((record, i) => {
      const before = record.invalidReason;
      const isTooSlow = record.timeMs > TOO_SLOW_TIMES * (state.best?.timeMs ?? Infinity);
      record.invalidReason = faults[i] ?? (isTooSlow ? "tooSlow" : null);
      return before !== undefined && before !== record.invalidReason;
    });
  };

  const add = (record) => {
    record.number = state.count = records.push(record);
    state.last = record;
    if (!record.tag && !record.hasGap && !record.missedLine && !isTooShort(record)) {
      learnLength(record);
    }
    return review();
  };

  return { add, review, state };
};
