import { blankFrame, NO_GPS_MS } from "../model/frame.js";
import { t } from "../text/i18n.js";
import { createJobs } from "./jobs.js";
import { createFixGuard } from "./signal/fixGuard.js";
import { createTrackLearner } from "./trackLearner.js";
import { createTrackTimer } from "./trackTimer.js";

// Fitted: what one held fix costs to time on a phone.
const CATCH_UP_US = 60;
// Assumed: with a clear view of the sky, a receiver's measured and claimed errors stay under these.
const CLEAR_SKY = { errorM: 3, accuracyM: 8 };
const UNNAMED_TRACK = { name: t("tracks:names.new"), country: "", source: "user", sectorLines: [] };
const NO_EVENTS = Object.freeze([]);

const qualityOf = ({ isFast, errorM, accuracyM }) => {
  if (errorM > CLEAR_SKY.errorM || accuracyM > CLEAR_SKY.accuracyM) return "poor";
  return isFast ? "good" : "fair";
};

/**
 * The timing engine: fixes in, events and display frames out. With no start line it learns the
 * track first. docs/laps.md lists the options, the events and the frame's fields.
 */
export const createLapTimer = ({
  track = null,
  reference = null,
  against = "best",
  isOwnLap,
  isDeltaWanted = true,
} = {}) => {
  const [guard, jobs, events] = [createFixGuard(), createJobs(), []];
  let [timer, outside] = [null, reference];
  // The track being timed. What the timer of an earlier one has left to say is dropped.
  let timed = null;

  const timerFor = (own) => {
    timed = own;
    const emit = (event) => own === timed && events.push(event);
    const made = createTrackTimer({ track: own, jobs, emit, against, isOwnLap, isDeltaWanted });
    if (outside) made.setReference(outside);
    return made;
  };

  function* adopt(circuit, fixes) {
    const learned = { ...UNNAMED_TRACK, ...track, ...circuit };
    if (timer?.lastLap()) events.push({ type: "lapsWithdrawn" });
    events.push({ type: "trackLearned", track: learned });
    const [next, given] = [timerFor(learned), outside];
    for (let i = 0; i < fixes.length; i++) {
      next.addFix(fixes[i]);
      yield CATCH_UP_US;
    }
    timer = next;
    if (outside !== given) timer.setReference(outside);
  }

  const learner = track?.startLine ? null : createTrackLearner(jobs, adopt);
  if (!learner) timer = timerFor(track);
  jobs.finish();

  const takeEvents = () => (events.length > 0 ? events.splice(0) : NO_EVENTS);

  const addGuarded = (fix) => {
    timer?.addFix(fix);
    learner?.addFix(fix, timer?.lastLap());
    jobs.work();
  };

  const addFix = (reported) => {
    guard.admit(reported).forEach(addGuarded);
    return takeEvents();
  };

  const addChannels = ({ tMs, channels }) => {
    timer?.addChannels({ tMs: guard.unwrap(tMs), channels });
    return takeEvents();
  };

  const frameAt = (clockMs) => {
    const tMs = guard.unwrap(clockMs);
    const hasFix = tMs - guard.lastMs() <= NO_GPS_MS;
    const receiver = (timer ?? learner).receiver();
    const frame = timer ? timer.frameAt(tMs, hasFix) : blankFrame();
    frame.hasFix = hasFix;
    if (hasFix) frame.speedKph = Math.round(36 * (timer ?? learner).speed()) / 10;
    frame.rateHz =
      hasFix && receiver.intervalMs ? Math.round(10_000 / receiver.intervalMs) / 10 : null;
    frame.quality = hasFix ? qualityOf(receiver) : "none";
    return frame;
  };

  const setReference = (lap) => {
    outside = lap;
    timer?.setReference(lap);
  };

  /** Completes the work that later fixes would have carried, and returns its events. */
  const finish = () => {
    jobs.finish();
    timer?.finish();
    jobs.finish();
    return takeEvents();
  };

  const referenceTrace = () => timer?.referenceTrace() ?? null;
  const pitEntryMs = () => timer?.pitEntryMs() ?? null;
  return { addFix, addChannels, frameAt, setReference, referenceTrace, pitEntryMs, finish };
};

/** The track as an event leaves it. */
export const trackAfter = (track, { type, ...found }) => {
  if (type === "trackLearned") return found.track;
  return type === "cornersFound" ? { ...track, ...found } : track;
};

/** Gathers a timer's events into the track as it ended up, and the final form of each lap. */
export const createResults = (givenTrack) => {
  const results = { track: givenTrack ?? null, laps: [] };
  const add = (event) => {
    if (event.type === "lap") results.laps[event.lap.number - 1] = event.lap;
    if (event.type === "lapsWithdrawn") results.laps = [];
    results.track = trackAfter(results.track, event);
  };
  return { add, results };
};

/** Times a whole log. The track comes back with any line and corner gates that were learned. */
export const timeLaps = (fixes, track, channelRows = []) => {
  const timer = createLapTimer({ track, isDeltaWanted: false });
  const { add, results } = createResults(track);
  let row = 0;
  for (const fix of fixes) {
    for (; channelRows[row]?.tMs <= fix?.tMs; row++) timer.addChannels(channelRows[row]);
    timer.addFix(fix).forEach(add);
  }
  timer.finish().forEach(add);
  return results;
};
