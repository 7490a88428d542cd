import { blankFrame } from "../model/frame.js";
import { lineCentre, planeAround } from "../utils/geo.js";
import { createDirection } from "./laps/direction.js";
import { gateOn } from "./laps/gate.js";
import { createLapCounter } from "./laps/lapCounter.js";
import { recordOf } from "./laps/lapRecord.js";
import { laneLengthM, tagsOf } from "./laps/lapTags.js";
import { createPitEntry } from "./laps/pitEntry.js";
import { createPitWatch } from "./laps/pitWatch.js";
import { createRunCounter } from "./laps/runCounter.js";
import { createTrace } from "./laps/trace.js";
import { mix } from "./numbers.js";
import { createMotionFilter, SAMPLE_INTERVAL_MS } from "./signal/motionFilter.js";
import { OUTAGE_MS } from "./signal/prediction.js";

// Assumed: a log that was cut at its logger's own line ends within this long, or so many steps, of ours.
const EDGE = { ms: 500, steps: 1.5, slowestMps: 5 };

/** Where the step from one point to another would have led, had the log gone on. */
const beyond = (from, to) => {
  const steps = Math.max(EDGE.steps, EDGE.ms / Math.abs(to.tMs - from.tMs));
  const at = (name) => mix(from[name], to[name], 1 + steps);
  return { tMs: at("tMs"), x: at("x"), y: at("y") };
};

/** Times guarded fixes on a circuit or a point-to-point course whose start line is known. */
export const createTrackTimer = ({ track, jobs, emit, against, isOwnLap, isDeltaWanted }) => {
  const plane = planeAround(lineCentre(track.startLine));
  const gate = gateOn(plane, track.startLine);
  const finishGate = track.finishLine ? gateOn(plane, track.finishLine) : null;
  const [motion, trace] = [createMotionFilter(plane), createTrace()];
  const route = () => direction.state.route;
  const pits = createPitWatch(gate, route, () => direction.review());
  const pitEntry = createPitEntry(route);
  let [session, directions, outside] = [null, [], null];

  /** What the directions share. Once its laps are withdrawn, nothing more is heard from it. */
  const openSession = () => {
    const own = { track, plane, gate, finishGate, trace, jobs, against, isOwnLap, isDeltaWanted };
    own.emit = (event) => own === session && emit(event);
    own.tagsOf = (record, lapM) => (finishGate ? {} : tagsOf(record, pits, lapM));
    [session, directions] = [own, []];
  };
  const directionOf = ({ reversed }) =>
    (directions[reversed ? 1 : 0] ??= createDirection(session, Boolean(reversed)));

  openSession();
  let direction = directionOf({});
  // The pass that began the lap in hand, and the record of the lap before.
  let [start, lastLap] = [null, null];
  let [before, last] = [null, null];

  const leaveLap = () => {
    direction.comparison.leaveLap();
    start = null;
  };

  const turnTo = (pass) => {
    if (directionOf(pass) === direction) return;
    leaveLap();
    direction = directionOf(pass);
    direction.comparison.follow(last.sample);
  };

  const timer = {
    route,
    lapLengthM: () => direction.lapLengthM(),
    stamp: (pass) => {
      const { inPit, trackM, stops } = pits.state;
      const isFromPits = pass.travelM - stops.at(-1)?.travelM < laneLengthM(timer.lapLengthM());
      const errorMs = pass.errorMs ?? direction.comparison.crossingErrorMs(pass.sample);
      return Object.assign(pass, { isInPit: inPit, isFromPits, trackM, errorMs });
    },
    reject: (reason) => emit({ type: "rejectedCrossing", reason }),
    beginLap: (pass) => {
      turnTo(pass);
      direction.comparison.beginLap((start = pass));
    },
    addLap: (from, to) => {
      turnTo(to);
      lastLap = recordOf((lastLap?.number ?? 0) + 1, from, to, trace.between(from.tMs, to.tMs));
      // The estimator's live track of this lap is whole only if its clock ran from the same pass.
      if (from !== start) direction.comparison.beginLap(to);
      direction.addLap(lastLap);
      if (lastLap.tag === "in" && to.usual.isInLane(to)) pits.enter(to);
    },
    leaveLap,
    withdrawLaps: () => {
      emit({ type: "lapsWithdrawn" });
      openSession();
      lastLap = null;
      turnTo({});
      setReference(outside);
    },
  };
  const headingDeg = track.headingDeg ?? track.startLine.headingDeg;
  const counter = (finishGate ? createRunCounter : createLapCounter)({
    ...session,
    headingDeg,
    timer,
  });

  const isSteadyStep = () =>
    before !== null && last.tMs - before.tMs < OUTAGE_MS && last.speed > EDGE.slowestMps;

  const addSample = (sample) => {
    const isFirstStep = before === null;
    before = last;
    last = trace.add(sample, direction.comparison.follow(sample));
    if (before === null) return;
    if (isFirstStep && isSteadyStep()) counter.follow([beyond(last, before), before], before, last);
    if (!finishGate) pits.add(before, last);
    pitEntry.add(last);
    counter.add(before, last);
    if (!pits.state.inPit) direction.comparison.callSplits(sample.tMs);
  };

  const finish = () => {
    motion.flush().forEach(addSample);
    if (!isSteadyStep()) return;
    const [earlier] = trace.between(last.tMs - SAMPLE_INTERVAL_MS);
    counter.follow([last, beyond(earlier, last)], before, last);
  };

  const addChannels = (row) => {
    direction.comparison.addMotion(row);
    if (!pits.state.inPit) direction.comparison.callSplits(row.tMs);
  };

  const setReference = (lap) => {
    outside = lap;
    const own = lap && directionOf(lap);
    directions.forEach((each) => each.comparison.setReference(each === own ? lap : null));
  };

  const frameAt = (tMs, hasFix) => {
    const { inPit, enteredMs, stintStartMs } = pits.state;
    const frame = blankFrame();
    frame.inPit = inPit;
    frame.reversed = direction.isReversed;
    frame.lapCount = lastLap?.number ?? 0;
    frame.lastLapMs = lastLap?.timeMs ?? null;
    frame.bestLapMs = direction.state.best?.timeMs ?? null;
    if (stintStartMs !== null) frame.stintMs = Math.max(0, Math.round(tMs - stintStartMs));
    if (start) {
      frame.lapNumber = frame.lapCount + 1;
      frame.lapElapsedMs = Math.max(0, Math.round(tMs - start.tMs));
      frame.distM = Math.max(0, last.travelM - start.travelM);
    }
    // For the rest of a lap with a pit stop in it, the delta would only show the length of the stop.
    direction.comparison.fillFrame(frame, tMs, hasFix && !inPit && enteredMs < start?.tMs);
    return frame;
  };

  return {
    addFix: (fix) => motion.add(fix).forEach(addSample),
    addChannels,
    finish,
    setReference,
    referenceTrace: () => direction.comparison.referenceTrace(),
    frameAt,
    pitEntryMs: pitEntry.enteredMs,
    lastLap: () => lastLap,
    speed: () => last?.speed ?? 0,
    receiver: () => motion.receiver,
  };
};
