import { logDiagnostic } from "../diagnosticLog.js";
import { createAnnouncer, SPLIT_TOO_LATE_MS } from "./announcer.js";
import { openRecorder } from "./recorder.js";

const DISPLAY_EVERY_MS = 100;
const FLASH_MS = { split: 2500, lap: 5000 };

/**
 * Runs one session: samples from `openFeed` go to the recorder, and what comes of them goes to
 * `events`, to the voice (`say`) and, ten times a second, to `onDisplay`.
 */
export const startSessionRun = async ({ openFeed, ...setup }, app) => {
  const { db, events, say, t, wallClock, onDisplay, onEnd, onReferenceRejected } = app;
  const { id: sessionId, startedAt, options } = setup.session;
  const announce = createAnnouncer({ say, t, wallClock });
  let feed = null;
  let shown = null;
  let deviceLost = false;
  let isSearching = true;
  let endMs = null;

  const nowMs = () => (feed?.now() ?? wallClock()) - startedAt;
  const inSession = (sample) => ({ ...sample, tMs: Math.round(sample.tMs - startedAt) });

  const emit = (name, payload) => {
    try {
      events.emit(name, payload);
    } catch (error) {
      // A fault in streaming or filming must not cost the driver the session.
      logDiagnostic("recording", "listenerFailed", { name, code: error.name });
    }
  };

  const onFlash = (flash) => {
    if (options.logOnly) return;
    const ageMs = nowMs() - flash.tMs;
    if (options.voice) announce(flash, ageMs);
    if (flash.kind === "split" && ageMs > SPLIT_TOO_LATE_MS) return;
    shown = { flash, untilAt: wallClock() + FLASH_MS[flash.kind] };
  };

  const recorder = await openRecorder({
    db,
    ...setup,
    wallClock,
    onFlash,
    onLap: (lap) => emit("lap", { sessionId, lap }),
    onReferenceRejected,
  });
  const resumed = recorder.lastFixMs() !== null;

  feed = await openFeed({
    onFix: (reported) => {
      const fix = inSession(reported);
      isSearching = false;
      recorder.addFix(fix);
      if (events.listenerCount("fix") === 0) return;
      emit("fix", { sessionId, fix, frame: recorder.frameAt(fix.tMs) });
    },
    onChannels: (row) => recorder.addChannels(inSession(row)),
    onGap: ({ deviceId, fromMs, toMs }) =>
      recorder.addGap({ deviceId, startMs: fromMs - startedAt, endMs: toMs - startedAt }),
    onStatus: ({ devices }) => {
      deviceLost = devices.some(({ type, status }) => type !== "phone" && status !== "connected");
    },
    onEnd,
  });
  emit("started", { session: setup.session, resumed });

  const display = () => {
    recorder.saveIfDue();
    const frame = recorder.frameAt(nowMs());
    onDisplay({
      ...frame,
      rateHz: frame.rateHz && Math.max(1, Math.round(frame.rateHz)),
      flash: shown && wallClock() < shown.untilAt ? shown.flash : null,
      trackName: recorder.track()?.name ?? null,
      hasStartLine: Boolean(recorder.track()?.startLine),
      saveProblem: recorder.saveProblem(),
      deviceLost,
      isSearching,
    });
  };
  display();
  const displayTimer = setInterval(display, DISPLAY_EVERY_MS);

  return {
    setSpeed: (speed) => feed.setSpeed(speed),
    /** Stops the feed and saves. If it rejects, nothing is lost yet and it can be called again. */
    stop: async () => {
      if (endMs === null) {
        endMs = nowMs();
        clearInterval(displayTimer);
        feed.close();
      }
      await recorder.close(endMs);
    },
    announceStopped: () => emit("stopped", { sessionId }),
  };
};
