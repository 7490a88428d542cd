import { compassHeading } from "../../utils/geo.js";
import { createComparison } from "./comparison.js";
import { createLapBook } from "./lapBook.js";
import { lapOf } from "./lapRecord.js";
import { createSectorLines } from "./sectorLines.js";

// Assumed: what a lap was, and where the sectors lie, is clear within this many laps.
const RECENT_LAPS = 4;
const REVISABLE = ["tag", "invalidReason", "sectorMs"];

const US_A_POINT = 3;

/** A job that only accounts for one pass over a lap's points. */
function* pauseFor({ points }) {
  yield US_A_POINT * (points?.length ?? 0);
}

const isSameList = (one = [], other = []) =>
  one.length === other.length && one.every((item, i) => item === other[i]);

/** The laps that run one way round a track, with their own verdicts, sectors, best and reference. */
export const createDirection = (session, isReversed) => {
  const { track, plane, gate, jobs, emit, tagsOf } = session;
  const listedM = track.lengthM > 0 ? track.lengthM : null;
  const book = createLapBook(listedM, Boolean(track.finishLine));
  const sectors = createSectorLines(track, plane, isReversed);
  const comparison = createComparison(session);
  jobs.add(comparison.placeGates(sectors.calledGates()));
  const recent = [];

  const lapLengthM = () => book.state.route?.lengthM ?? listedM;

  /** True if the record is new, or has changed. */
  const publish = (record) => {
    const before = record.published;
    if (before && REVISABLE.every((name) => before[name] === record[name])) return false;
    record.published = lapOf(record);
    emit({ type: "lap", lap: record.published, revised: Boolean(before) });
    return true;
  };

  const publishLines = () => {
    const { sectorLines, cornerLines } = sectors.lines;
    const known = session.track.headingDeg ?? track.startLine.headingDeg;
    const isAsGiven =
      isSameList(sectorLines, session.track.sectorLines) &&
      isSameList(cornerLines, session.track.cornerLines ?? []);
    if (isReversed || (isAsGiven && Number.isFinite(known))) return;
    const { way } = recent.at(-1).start;
    const headingDeg = known ?? Math.round(compassHeading(way * gate.normalX, way * gate.normalY));
    const found = { sectorLines, ...(cornerLines.length > 0 && { cornerLines }), headingDeg };
    session.track = { ...track, ...found };
    emit({ type: "cornersFound", ...found });
  };

  /** A job that puts newly placed lines to use. `timed` is a lap that has been timed on them. */
  function* usePlacedLines(timed) {
    yield* comparison.placeGates(sectors.calledGates());
    for (const record of recent.filter((other) => other !== timed)) {
      yield* pauseFor(record);
      sectors.time(record);
      publish(record);
    }
  }

  /** A job that does what may follow from a lap, and takes too long to do at the line. */
  function* followUp() {
    if (yield* book.compareAgain()) review();
    const usual = recent.find(({ route }) => route === book.state.route);
    if (!usual || usual.invalidReason || !(yield* sectors.findCorners(usual))) return;
    publishLines();
    yield* pauseFor(usual);
    yield* usePlacedLines(null);
  }

  const judge = () => {
    for (const record of recent) Object.assign(record, tagsOf(record, lapLengthM()));
    return book.review();
  };

  /** Brings tags and verdicts up to date with all that is known now. */
  const review = (ended = null) => {
    const { route } = book.state;
    const open = judge();
    // The tags choose the laps that vote on the route, and the route tells the pits from the track.
    if (book.state.route !== route) judge();
    if (book.state.route && sectors.place(book.state.route)) {
      publishLines();
      jobs.add(usePlacedLines(ended));
    }
    if (ended) sectors.time(ended);
    if (open.filter(publish).length > 0) comparison.update(ended, book.state.best);
    if (ended || book.state.route !== route) jobs.add(followUp());
  };

  const addLap = (record) => {
    if (recent.push(record) > RECENT_LAPS) recent.shift().points = null;
    book.add(Object.assign(record, tagsOf(record, lapLengthM())));
    jobs.add(pauseFor(record));
    review(record);
  };

  return { isReversed, comparison, state: book.state, lapLengthM, addLap, review: () => review() };
};
