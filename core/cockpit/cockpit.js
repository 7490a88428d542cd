import { createCrewCalls } from "../live/crewCalls.js";
import { blankFrame } from "../model/frame.js";
import { DEFAULT_CHOICES } from "../model/session.js";
import { ALARM_CHANNELS, createAlarmWatch } from "./alarms.js";
import { createAnnouncer } from "./announcer.js";
import { createBestPace } from "./bestPace.js";
import { createLastMinimum } from "./cornerSpeed.js";
import { decimalsIf, isInDoubt } from "./doubt.js";
import { TIMER_FIELDS } from "./fields.js";
import { createLineWatch } from "./lineWatch.js";
import { cornerAt } from "./practice.js";
import { createRaceRules } from "./raceRules.js";
import { createReadings } from "./readings.js";
import { createRoadAhead } from "./roadAhead.js";
import { createSpeechPlanner } from "./speechPlanner.js";
import { frameAgainstTarget } from "./target.js";
import { createTrend } from "./trend.js";

/** By then the driver is in the next corner, and would take the news to be about that one. */
const TOO_LATE_MS = { split: 2500, lap: 8000 };

const blankOwn = () => ({
  /** Of the delta and of lap times: 1 while the engine is in doubt of them. */
  decimals: 2,
  lapDecimals: 2,
  /** From -3, gaining fast, to 3. */
  trendLevel: 0,
  /** The best that this lap is heading for: "personal", "session" or null. */
  bestPace: null,
  cornerMinimumKph: null,
  /** The latest one, with `shownAtMs`. */
  flash: null,
  /** The chosen fields, each `{value, isStale}` or null. */
  fields: [],
  /** What `createAlarmWatch` gives, and the first raised one that the driver has not dismissed. */
  concerns: [],
  alarm: null,
  /** The pit crew's, as `createCrewCalls` gives it. */
  crewMessage: null,
  /** Against the race's rules. The stage is "soon", "box", "over" or null. */
  stintLeftMs: null,
  stintStage: null,
  stopLeftMs: null,
  isMuted: false,
});

/** A View is the engine's Frame as the driver chose to see it, with the cockpit's own figures. */
export const blankView = () => ({ ...blankFrame(), ...blankOwn() });

/**
 * Turns the engine's events and frames into what the driver sees and hears. It reads no clock.
 * `timing` has `track()` and `referenceTrace()`, and may have the driver's `recordMs()` there.
 * `choices` are a session's options, with the driver's `units`.
 */
export const createCockpit = (timing, choices = {}) => {
  const options = { ...DEFAULT_CHOICES, ...choices };
  const { targetMs } = options;
  const readings = createReadings([...new Set([...ALARM_CHANNELS, ...options.fields])]);
  const concernsAt = createAlarmWatch(readings, options.alarmLimits);
  const [road, lines] = [createRoadAhead(), createLineWatch(timing, options)];
  const planner = createSpeechPlanner(road);
  const announce = createAnnouncer(planner, options);
  const crew = createCrewCalls(planner, options);
  const rules = createRaceRules(planner, options);
  const [trendAt, lastMinimum] = [createTrend(), createLastMinimum()];
  const dismissed = new Map();
  const events = [];
  let bestPace = createBestPace();
  let [shown, shownAtMs] = [blankFrame(), 0];
  let doubtMs = 0;
  const own = blankOwn();

  const recordFor = ({ reversed }) => (!reversed && timing.recordMs?.()) || null;

  const flashOf = (event, tMs, frame) => {
    if (event.type === "lapsWithdrawn") bestPace = createBestPace();
    if (event.type === "split") return lines.split(event, tMs, frame);
    if (event.type !== "lap" || event.revised) return null;
    bestPace.endLap(event.lap);
    rules.addLap(event.lap);
    own.lapDecimals = decimalsIf(isInDoubt(event.lap.errorMs, own.lapDecimals === 1));
    return lines.lap(event.lap, { ...shown, recordMs: recordFor(event.lap) });
  };

  const tell = (news, tMs) => {
    if (!news || options.logOnly || tMs - news.tMs > TOO_LATE_MS[news.kind]) return;
    const decimals = news.kind === "lap" ? own.lapDecimals : own.decimals;
    const flash = (own.flash = { ...news, decimals, shownAtMs: tMs });
    if (flash.isPractised) announce.practice(flash);
    if (cornerAt(timing.track(), options.practiceAt) !== null) return;
    if (flash.kind === "lap") announce.lap(flash);
    else announce.corner(flash, doubtMs);
  };

  const isDemanding = ({ channel, raisedAtMs }) =>
    raisedAtMs !== null && dismissed.get(channel) !== raisedAtMs;

  const watchAlarms = (tMs, speedKph) => {
    own.concerns = concernsAt(tMs, speedKph);
    const alarms = own.concerns.filter(isDemanding);
    own.alarm = alarms[0] ?? null;
    for (const alarm of alarms) announce.alarm(alarm, tMs);
  };

  /** Moves on to `tMs`, where the engine shows `frame`. Gives the Call to start now, or null. */
  const advance = (tMs, frame) => {
    const { deltaMs, deltaErrorMs, speedKph } = frame;
    const trace = timing.referenceTrace();
    if (deltaMs !== null) doubtMs = isInDoubt(deltaErrorMs, doubtMs > 0) ? deltaErrorMs : 0;
    if (frame.reversed !== shown.reversed || frame.driver !== shown.driver) {
      bestPace = createBestPace();
    }
    own.decimals = decimalsIf(doubtMs > 0);
    road.follow(tMs, frame, trace);
    lines.addSpeed(speedKph);
    for (const event of events.splice(0)) tell(flashOf(event, tMs, frame), tMs);
    watchAlarms(tMs, speedKph);
    Object.assign(own, rules.follow(tMs, frame));

    shown = targetMs ? frameAgainstTarget(frame, targetMs) : frame;
    shownAtMs = tMs;
    own.trendLevel = trendAt(tMs, shown, doubtMs > 0);
    own.bestPace = bestPace.follow(frame, trace, recordFor(frame));
    own.cornerMinimumKph = lastMinimum(speedKph);
    const planned = planner.next(tMs);
    own.crewMessage = crew.advance(tMs, planned, own.isMuted);
    return own.isMuted && !planned?.isVital ? null : planned;
  };

  const readField = (name) =>
    TIMER_FIELDS.includes(name)
      ? { value: own[name] ?? shown[name] }
      : readings.read(name, shownAtMs);

  return {
    /** An event of the engine's takes effect at the next `advance`. */
    addEvent: (event) => events.push(event),
    hasEvents: () => events.length > 0,
    addChannels: readings.add,
    addCrewMessage: crew.add,
    advance,
    view: () => ({ ...shown, ...own, fields: options.fields.map(readField) }),
    setMuted: (isMuted) => (own.isMuted = isMuted),
    /** Leaves the alarm that is shown as a quiet warning, until it clears and is raised again. */
    dismissAlarm: () => own.alarm && dismissed.set(own.alarm.channel, own.alarm.raisedAtMs),
  };
};
