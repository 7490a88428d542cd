import { createCockpit } from "../../../core/cockpit/cockpit.js";
import { CALL_SPACING_MS } from "../../../core/cockpit/speechPlanner.js";
import { lapContext } from "../../../core/text/trackWording.js";
import { createMarks } from "./marks.js";
import { openRecorder } from "./recorder.js";

const DISPLAY_EVERY_MS = 100;
/** Android stops timers in the background. Samples then drive the cockpit, at most this often. */
const UNSEEN_EVERY_MS = 180;
const FLASH_MS = { split: 2500, lap: 5000 };

/**
 * Runs one session: samples from `openFeed` go to the recorder, and what comes of them goes to
 * `events`, to the voice (`say`) and, ten times a second, to `onDisplay`. The feed's clock is the
 * only one here; `fromMs()` is the session's time as the feed opens.
 */
export const startSessionRun = async (
  { openFeed, fromMs, whereIs, watchLayout, ...setup },
  app,
) => {
  const { db, events, emit, units, say, onDisplay, onEnd, onReferenceRejected } = app;
  const { id: sessionId, options } = setup.session;
  const marks = createMarks();
  let { speed = 1 } = options;
  let [advancedMs, spokenMs] = [-Infinity, -Infinity];
  let isSearching = true;
  let endMs = null;

  const onEvent = (event) => {
    cockpit.addEvent(event);
    if (event.type === "lap") emit("lap", { sessionId, lap: event.lap });
    if (event.type === "referenceRejected") onReferenceRejected();
  };
  const recorder = await openRecorder({ db, ...setup, fromMs: fromMs(), onEvent });
  const cockpit = createCockpit(recorder, { ...options, units });
  const resumed = recorder.lastFix() !== null;
  if (resumed) whereIs?.(recorder.lastFix(), recorder.track());

  const play = (call) => {
    // Words take real time, however fast a demo or a replay runs.
    if (speed > 1 && (!call.text || call.tMs - spokenMs < speed * CALL_SPACING_MS)) return;
    if (call.text) spokenMs = call.tMs;
    say(call);
  };

  const advance = (tMs) => {
    advancedMs = tMs;
    recorder.saveIfDue(tMs / speed);
    const call = cockpit.advance(tMs, recorder.frameAt(tMs));
    if (call) play(call);
  };

  const afterSample = () => {
    const tMs = nowMs();
    if (cockpit.hasEvents() || tMs - advancedMs >= UNSEEN_EVERY_MS) advance(tMs);
  };

  const halt = (tMs) => {
    if (endMs !== null) return;
    endMs = tMs;
    clearInterval(displayTimer);
    events.off("mark", marks.report);
    events.off("crewMessage", cockpit.addCrewMessage);
    stopLayoutWatch?.();
    feed.close();
  };

  const endAtVenue = () => {
    halt(recorder.lastFix().tMs);
    recorder.addOptions({ leftVenue: true });
    onEnd();
  };

  const onFix = (reported) => {
    if (endMs !== null) return;
    const fix = inSession(reported);
    const place = whereIs?.(fix, recorder.track()) ?? "here";
    if (place === "left") endAtVenue();
    // The road home is neither logged nor streamed.
    if (place !== "here") return;
    isSearching = false;
    recorder.addFix(fix);
    afterSample();
    if (events.listenerCount("fix") === 0) return;
    emit("fix", { sessionId, fix, nowMs: nowMs(), frame: recorder.frameAt(fix.tMs) });
  };

  const feed = openFeed({
    onFix,
    onChannels: (reported) => {
      const row = inSession(reported);
      recorder.addChannels(row);
      cockpit.addChannels(row);
      afterSample();
      emit("channels", { sessionId, row });
    },
    onGap: ({ deviceId, fromMs, toMs }) =>
      recorder.addGap({ deviceId, startMs: fromMs - zeroMs, endMs: toMs - zeroMs }),
    onStatus: ({ devices }) => {
      const isLost = devices.some(({ type, status }) => type !== "phone" && status !== "connected");
      marks.report({ name: "devices", isWorking: !isLost });
    },
    onEnd,
  });
  const zeroMs = feed.now() - fromMs();
  const nowMs = () => Math.round(feed.now() - zeroMs);
  const inSession = (sample) => ({ ...sample, tMs: Math.round(sample.tMs - zeroMs) });

  const display = () => {
    const tMs = nowMs();
    advance(tMs);
    const [view, track] = [cockpit.view(), recorder.track()];
    const { flash } = view;
    onDisplay({
      ...view,
      ...recorder.referenceOf(view),
      rateHz: view.rateHz && Math.max(1, Math.round(view.rateHz)),
      flash: flash && tMs - flash.shownAtMs < speed * FLASH_MS[flash.kind] ? flash : null,
      trackName: track?.name ?? null,
      hasStartLine: Boolean(track?.startLine),
      isLineLearned: Boolean(track?.isLineLearned),
      context: lapContext(track),
      marks: marks.get(),
      saveProblem: recorder.saveProblem(),
      isSearching,
    });
  };
  const stopLayoutWatch = watchLayout?.(recorder.moveTo);
  events.on("mark", marks.report);
  events.on("crewMessage", cockpit.addCrewMessage);
  const run = { nowMs, view: cockpit.view, laps: recorder.laps, track: recorder.track };
  emit("started", { session: setup.session, resumed, run });
  display();
  const displayTimer = setInterval(display, DISPLAY_EVERY_MS);

  return {
    setSpeed: (next) => feed.setSpeed((speed = next)),
    setMuted: cockpit.setMuted,
    dismissAlarm: cockpit.dismissAlarm,
    changeDriver: recorder.changeDriver,
    /** Stops the feed and saves. If it rejects, nothing is lost yet and it can be called again. */
    stop: async () => {
      halt(nowMs());
      await recorder.close(endMs);
    },
  };
};
