import { knotOfGate } from "../delta/course.js";
import { createLiveDelta } from "../delta/liveDelta.js";
import { createReferenceKeeper } from "../delta/referenceKeeper.js";
import { createSplitCaller } from "../delta/splitCaller.js";
import { isPrecise } from "../signal/receiverWatch.js";
import { createTimedPath } from "./timedPath.js";

// Assumed: a course made of one lap on a poor phone may miss a line by this much.
const GATE_REACH_M = 25;

/** Joins the laps of one direction to the estimator: the reference, the delta and the corner calls. */
export const createComparison = (session) => {
  const { plane, gate, finishGate, trace, jobs, emit, against, isOwnLap, isDeltaWanted } = session;
  const live = createLiveDelta(finishGate ?? gate);
  const [splits, pathTo] = [createSplitCaller(live), createTimedPath(live)];
  let [course, startMs, standIn] = [null, null, null];
  let [wantedGates, gates] = [[], []];
  // Lap times need the estimator only to take a poor receiver's drift out of them.
  let isNeeded = true;

  const lapSamples = () => (startMs === null ? [] : trace.between(startMs).map((p) => p.sample));
  const calls = { push: (split) => emit({ ...split, index: gates[split.index].index }) };

  /** A job that lays the gates of the calls along the course. Each brings the `index` of its line. */
  function* placeGates(wanted) {
    const placed = [];
    for (const each of course ? wanted : []) {
      const knot = yield* knotOfGate(course, each, GATE_REACH_M);
      if (knot !== null) placed.push({ ...each, knot });
    }
    [wantedGates, gates] = [wanted, placed.sort((a, b) => a.knot - b.knot)];
  }

  function* useReference(change) {
    live.use(change, lapSamples());
    course = change.course;
    if (change.isNewCourse) yield* placeGates(wantedGates);
  }
  const options = { against, isOwnLap, isOpen: Boolean(finishGate), gates: () => gates };
  const keeper = createReferenceKeeper(useReference, options);

  function* adoptOutside(lap) {
    const isAdopted = yield* keeper.adoptOutside(lap, plane, gate, finishGate);
    if (lap && !isAdopted) emit({ type: "referenceRejected" });
  }

  /** The timed path from the last sample to this one. */
  const follow = (sample) => {
    isNeeded = isDeltaWanted || !isPrecise(sample);
    if (isNeeded) live.add(sample);
    return pathTo(sample);
  };

  const beginLap = (pass) => {
    startMs = pass.tMs;
    const samples = lapSamples();
    const isOnTime = samples[0].tMs < startMs && !pass.isUnseen && pass.speed > 0;
    live.beginLap(Math.round(startMs), samples, isOnTime);
    splits.beginLap();
  };

  /** After `ended` is added to the book or, with none, after a verdict has changed. */
  const update = (ended, best) => {
    if (!isNeeded) return;
    if (standIn && best) standIn.invalidReason = "pit";
    // A session that opens with a run from the pit exit has nothing better for its first flying lap.
    const isStandIn =
      ended?.number === 1 && ended.tag === "out" && !ended.hasHalted && !ended.hasHole;
    if (isStandIn) standIn = { ...ended, tag: null, invalidReason: null };
    jobs.add(keeper.update(isStandIn ? standIn : ended, ended && live.trail()));
  };

  const fillFrame = (frame, tMs, isDeltaShown) => {
    const reference = live.reference();
    frame.refStartMs = reference?.startMs ?? null;
    frame.refLapMs = reference?.timeMs ?? null;
    if (startMs === null) return;
    frame.distM = live.distM() ?? frame.distM;
    if (isDeltaShown) Object.assign(frame, live.readingAt(tMs));
  };

  return {
    follow,
    beginLap,
    leaveLap: () => {
      startMs = null;
      live.endLap();
    },
    update,
    placeGates,
    callSplits: (tMs) => isDeltaWanted && startMs !== null && splits.check(gates, calls, tMs),
    addMotion: live.addMotion,
    setReference: (lap) => jobs.add(adoptOutside(lap)),
    referenceTrace: live.referenceTrace,
    crossingErrorMs: live.crossingErrorMs,
    fillFrame,
  };
};
