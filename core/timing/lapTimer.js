import { blankFrame, NO_GPS_MS } from "../model/frame.js";
import { t } from "../text/i18n.js";
import { learnCircuit } from "./circuit/learnCircuit.js";
import { createCircuitTimer } from "./circuitTimer.js";
import { createJobs, WHOLE_BUDGET_US } from "./jobs.js";
import { createFixGuard } from "./signal/fixGuard.js";
import { isPrecise } from "./signal/receiverWatch.js";
import { createTrackLearner } from "./trackLearner.js";

const CATCH_UP_US = 60;
const FAIR_ACCURACY_M = 8;
const UNNAMED_TRACK = { name: t("tracks:names.new"), country: "", source: "user", sectorLines: [] };

const qualityOf = (receiver) => {
  if (isPrecise(receiver)) return "good";
  return receiver.accuracyM <= FAIR_ACCURACY_M ? "fair" : "poor";
};

/**
 * The timing engine: fixes in, events and display frames out. With no start line it learns the
 * track first. `reference` is a lap from elsewhere, `{fixes, startMs, timeMs, pinned}`.
 * docs/timing.md lists the events and the frame's fields.
 */
export const createLapTimer = ({ track = null, reference = null } = {}) => {
  const [guard, jobs, events] = [createFixGuard(), createJobs(), []];
  let circuit = track?.startLine ? createCircuitTimer({ track, reference, jobs, events }) : null;
  let learner = null;
  // The fixes still to be timed on a track that has just been learned.
  let backlog = null;
  jobs.finish();

  function* adoptLoop(loop) {
    yield WHOLE_BUDGET_US;
    const learned = { ...UNNAMED_TRACK, ...track, ...learnCircuit(loop) };
    events.push({ type: "trackLearned", track: learned });
    yield WHOLE_BUDGET_US;
    const timer = createCircuitTimer({ track: learned, reference, jobs, events });
    for (let i = 0; i < backlog.length; i++) {
      timer.addFix(backlog[i]);
      yield CATCH_UP_US;
    }
    [circuit, learner, backlog] = [timer, null, null];
  }

  const learnFrom = (fix) => {
    if (backlog) return backlog.push(fix);
    learner ??= createTrackLearner(fix);
    const loop = learner.addFix(fix);
    if (!loop) return;
    backlog = learner.heldFixes();
    jobs.add(adoptLoop(loop));
  };

  const addFix = (reported) => {
    for (const fix of guard.admit(reported)) {
      if (circuit) circuit.addFix(fix);
      else learnFrom(fix);
      jobs.work();
    }
    return events.splice(0);
  };

  const frameAt = (clockMs) => {
    const tMs = guard.unwrap(clockMs);
    const hasFix = tMs - guard.lastMs() <= NO_GPS_MS;
    const receiver = (circuit ?? learner)?.receiver;
    const frame = circuit ? circuit.frameAt(tMs, hasFix) : blankFrame();
    frame.hasFix = hasFix;
    frame.rateHz =
      hasFix && receiver.intervalMs ? Math.round(10_000 / receiver.intervalMs) / 10 : null;
    frame.quality = hasFix ? qualityOf(receiver) : "none";
    return frame;
  };

  /** Completes the work that later fixes would have carried, and returns its events. */
  const finish = () => {
    jobs.finish();
    return events.splice(0);
  };

  return { addFix, frameAt, finish };
};

/** Gathers a timer's events into the track as it ended up, and the final form of each lap. */
export const createResults = (givenTrack) => {
  const results = { track: givenTrack ?? null, laps: [] };
  const add = (event) => {
    if (event.type === "lap") results.laps[event.lap.number - 1] = event.lap;
    if (event.type === "trackLearned") results.track = event.track;
    if (event.type === "cornersFound") {
      results.track = { ...results.track, sectorLines: event.sectorLines };
    }
  };
  return { add, results };
};

/** Times a whole log. The track comes back with any line and corner gates that were learned. */
export const timeLaps = (fixes, track) => {
  const timer = createLapTimer({ track });
  const { add, results } = createResults(track);
  for (const fix of fixes) timer.addFix(fix).forEach(add);
  timer.finish().forEach(add);
  return results;
};
