import { blankFrame } from "../model/frame.js";
import { lineCentre, planeAround } from "../utils/geo.js";
import { findCornerGates } from "./circuit/cornerGates.js";
import { knotOfGate, valueAtKnot } from "./delta/course.js";
import { createLiveDelta } from "./delta/liveDelta.js";
import { createReferenceKeeper } from "./delta/referenceKeeper.js";
import { createSplitCaller } from "./delta/splitCaller.js";
import { repeat, WHOLE_BUDGET_US } from "./jobs.js";
import { gateOn, pastGateM } from "./laps/gate.js";
import { createLapBook, lapOf } from "./laps/lapBook.js";
import { createLapRun } from "./laps/lapRun.js";
import { createPitWatch } from "./laps/pitWatch.js";
import { createSectorClock, sectorsBetween } from "./laps/sectorClock.js";
import { createStartLine, GRACE_M } from "./laps/startLine.js";
import { createTimedPath } from "./laps/timedPath.js";
import { createMotionFilter } from "./signal/motionFilter.js";

// A pit box lies no further than this beyond the line, in metres and as a share of the lap.
const LONGEST_LANE = { metres: 600, share: 0.4 };

/** Times guarded fixes on a track whose start line is known. Events are pushed onto `events`. */
export const createCircuitTimer = ({ track, reference, jobs, events }) => {
  const plane = planeAround(lineCentre(track.startLine));
  const gate = gateOn(plane, track.startLine);
  const motion = createMotionFilter(plane);
  const startLine = createStartLine(gate, track.headingDeg ?? track.startLine.headingDeg);
  const book = createLapBook(track.lengthM > 0 ? track.lengthM : null);
  const [run, pits, live] = [createLapRun(), createPitWatch(), createLiveDelta(gate)];
  const [splits, pathTo] = [createSplitCaller(live), createTimedPath(live)];
  let sectors = createSectorClock(plane, track.sectorLines ?? []);
  let last = null;

  const emitLap = (record, revised) => events.push({ type: "lap", lap: lapOf(record), revised });
  const skippedM = () => live.view()?.skippedM ?? 0;

  function* placeGates(course, clock) {
    const knots = [];
    for (const sectorGate of clock.gates)
      knots.push(yield* knotOfGate(course, sectorGate, GRACE_M));
    clock.place(knots);
  }

  function* findCorners(course, lap) {
    const points = [];
    yield* repeat(course.count + 1, 1, (knot) => {
      points.push({
        tMs: 1000 * course.timeS[knot],
        ...plane.toLatLon(course.x[knot], course.y[knot]),
      });
    });
    yield WHOLE_BUDGET_US;
    const sectorLines = findCornerGates(points);
    yield WHOLE_BUDGET_US;
    if (sectorLines.length === 0) return;
    const clock = createSectorClock(plane, sectorLines);
    yield* placeGates(course, clock);
    // The car is into its next lap by now, and may be past the first gate.
    run.samples.reduce(
      (from, to) => (clock.add(from, to, to.odometerM, () => true), to),
      run.samples[0],
    );
    sectors = clock;
    events.push({ type: "cornersFound", sectorLines });
    if (!lap.number) return;
    const timeAt = ({ knot }) =>
      knot === null ? null : lap.startMs + 1000 * valueAtKnot(course.timeS, knot);
    lap.sectorMs = sectorsBetween(lap.startMs, clock.gates.map(timeAt), lap.startMs + lap.timeMs);
    emitLap(lap, true);
  }

  const keeper = createReferenceKeeper(book, function* useReference(change) {
    live.use(change, run.samples);
    if (!change.isNewCourse || !change.course) return;
    if (sectors.gates.length > 0) yield* placeGates(change.course, sectors);
    else yield* findCorners(change.course, change.reference.lap);
  });

  function* adoptOutside() {
    if (yield* keeper.adoptOutside(reference, plane, gate)) return;
    events.push({ type: "referenceRejected" });
  }
  if (reference) jobs.add(adoptOutside());

  const beginLap = (crossing, tag) => {
    run.begin(crossing, tag, skippedM());
    live.beginLap(Math.round(crossing.tMs), run.samples, !crossing.isMissed);
    splits.beginLap();
  };

  const endLap = (crossing, sample) => {
    if (crossing.isInLane && !pits.state.inPit) pits.enter(sample);
    // A missed line is only counted later, when the car may have left the pits again.
    const isInPit = pits.state.inPit || (crossing.isSlow && run.tag === "in");
    if (isInPit) run.tag = "in";
    const record = run.close(crossing, skippedM());
    record.isCourseUnproven = live.courseLapCount() === 1;
    record.sectorMs = sectors.close(run.start.tMs, crossing.tMs);
    for (const revised of book.add(record)) emitLap(revised, true);
    emitLap(record, false);
    jobs.add(keeper.update(record, live.trail()));
    beginLap(crossing, isInPit ? "out" : null);
  };

  /** A stop has shown that the car is in the pits. It may have crossed the line in the lane. */
  const tagPitVisit = (sample) => {
    const { last: previous, expectedM } = book.state;
    const laneM = Math.min(LONGEST_LANE.metres, LONGEST_LANE.share * (expectedM ?? Infinity));
    const crossedInLane =
      pits.state.racedAtMs < run.start.tMs && sample.odometerM - run.start.odometerM < laneM;
    run.tag = crossedInLane ? "out" : (run.tag ?? "in");
    if (!crossedInLane || !previous || previous.tag === "in") return;
    previous.tag = "in";
    for (const revised of new Set([previous, ...book.review()])) emitLap(revised, true);
    jobs.add(keeper.update(null));
  };

  const outlook = () => ({ expectedM: book.state.expectedM, isNearEnd: live.isNearEnd() });
  const isNear = (knot, seconds) =>
    Math.abs(live.secondsPast(knot) ?? 0) < seconds + last.gapMs / 1000 + 1;

  const crossGates = (from, to, sample) => {
    sectors.add(from, to, sample.odometerM, isNear);
    const { passes, restart, rejected } = startLine.check(from, to, sample, outlook);
    if (rejected) events.push({ type: "rejectedCrossing", reason: rejected });
    if (!restart && passes.length === 0) return;
    for (const crossing of restart ? [restart, ...passes] : passes) {
      crossing.sinceStopM ??= crossing.odometerM - pits.state.stoppedAtM;
    }
    if (restart) beginLap({ ...restart, isFirst: true }, pits.state.inPit ? "out" : null);
    for (const crossing of passes) endLap(crossing, sample);
  };

  /** The car is on the next lap of the course, yet no crossing was counted. */
  const catchMissedLine = (sample) => {
    const overrunS = run.start && live.overrunS();
    if (!overrunS) return;
    const tMs = sample.tMs - 1000 * overrunS;
    // No lap is over this soon: the car was placed on the wrong stretch for a while.
    if (tMs - run.start.tMs < live.usualLapMs() / 2)
      return live.beginLap(Math.round(run.start.tMs), run.samples, false);
    const guess = { tMs, odometerM: sample.odometerM - overrunS * sample.speed };
    endLap(startLine.passUnseen(guess), sample);
  };

  const isAcrossLine = (from, to) =>
    Boolean(from) && pastGateM(gate, from) < 0 !== pastGateM(gate, to) < 0;

  const addSample = (sample) => {
    const isTracked = live.add(sample, isAcrossLine(last, sample));
    const points = pathTo(sample, isTracked);
    run.add(sample, isAcrossLine(points[0], points[points.length - 1]));
    for (let i = 1; i < points.length; i++) crossGates(points[i - 1], points[i], sample);
    if (isTracked) {
      catchMissedLine(sample);
      if (!pits.state.inPit) splits.check(sectors.gates, events);
    }
    if (pits.add(sample, live.view()) && run.start) tagPitVisit(sample);
    last = sample;
  };

  const frameAt = (tMs, hasFix) => {
    const { inPit, stintStartMs } = pits.state;
    const frame = blankFrame();
    const against = live.reference();
    const deltaMs = hasFix && !inPit ? live.deltaAt(tMs) : null;
    frame.inPit = inPit;
    frame.lapCount = book.state.count;
    frame.lastLapMs = book.state.last?.timeMs ?? null;
    frame.bestLapMs = book.state.best?.timeMs ?? null;
    if (stintStartMs !== null) frame.stintMs = Math.max(0, Math.round(tMs - stintStartMs));
    if (against) {
      frame.refStartMs = against.startMs ?? null;
      frame.refLapMs = against.timeMs;
    }
    if (deltaMs !== null) {
      frame.deltaMs = Math.round(deltaMs) + 0;
      frame.predictedMs = against.timeMs + frame.deltaMs;
      frame.trend = live.trend();
    }
    if (run.start) {
      frame.lapNumber = frame.lapCount + 1;
      frame.lapElapsedMs = Math.max(0, Math.round(tMs - run.start.tMs));
      frame.distM = live.distM() ?? Math.max(0, last.odometerM - run.start.odometerM);
    }
    return frame;
  };

  return {
    addFix: (fix) => motion.add(fix).forEach(addSample),
    frameAt,
    receiver: motion.receiver,
  };
};
