import EventEmitter from "eventemitter3";
import { createVenueWatch } from "../../../core/cockpit/venue.js";
import { usesPhoneCamera } from "../../../core/model/session.js";
import { t } from "../../../core/text/i18n.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { createSession, deleteSession, updateSession } from "../logbook/sessions.js";
import { vehicleNamed } from "../logbook/vehicles.js";
import { demoDrive } from "./demoDrive.js";
import { openPlaybackFeed } from "./playbackFeed.js";
import { openRecorder } from "./recorder.js";
import { breakIn, carryOnAtMs } from "./resuming.js";
import { startSessionRun } from "./sessionRun.js";
import { saveProblemOf } from "./sessionSaver.js";

const fromZero = (samples, zeroMs) =>
  samples.map((sample) => ({ ...sample, tMs: sample.tMs - zeroMs }));

/**
 * Starts, stops and resumes sessions, one at a time, and keeps `state` (see runningSession.js).
 * `changes` emits `display` and `referenceRejected`. The `wallClock` only dates a session.
 */
export const createSessionControl = (app) => {
  const { db, state, events, openLiveFeed, watchLayout, voice, units, wallClock } = app;
  const changes = new EventEmitter();
  let run = null;

  const change = (fields) => state.set({ ...state.get(), ...fields });
  const isIn = (...statuses) => statuses.includes(state.get().status);

  const noteVoiceFailure = ({ code }) => logDiagnostic("recording", "voiceFailed", { code });

  const emit = (name, payload) => {
    try {
      events.emit(name, payload);
    } catch (error) {
      // A fault in streaming or filming must not cost the driver the session.
      logDiagnostic("recording", "listenerFailed", { name, code: error.name });
    }
  };

  const end = (savedId) => {
    emit("stopped", { sessionId: state.get().current.id });
    run = null;
    change({ status: "idle", current: null, savedId, problem: null });
  };

  const stop = async () => {
    if (!isIn("running", "unsaved")) return;
    change({ status: "saving" });
    try {
      await run.stop();
    } catch (error) {
      logDiagnostic("recording", "stopFailed", { code: error.code });
      change({ status: "unsaved", problem: saveProblemOf(error) });
      return;
    }
    logDiagnostic("recording", "stopped");
    end(state.get().current.id);
  };

  /** `source` is where the samples come from: see `liveSource` and `playbackSource`. */
  const launch = async (session, source) => {
    const { id, kind, startedAt, lineup, options } = session;
    // With the voice off too, for the alarms.
    await voice.prepare({ isFilming: usesPhoneCamera(options) }).catch(noteVoiceFailure);
    await updateSession(db, id, { state: "running" });
    run = await startSessionRun(
      { session: { ...session, state: "running" }, ...source },
      {
        db,
        events,
        emit,
        units: units?.get(),
        say: (call) => voice.say(call).catch(noteVoiceFailure),
        onDisplay: (display) => changes.emit("display", display),
        onReferenceRejected: () => changes.emit("referenceRejected"),
        onEnd: stop,
      },
    );
    logDiagnostic("recording", "started", { kind });
    change({
      status: "running",
      current: { id, kind, startedAt, drivers: lineup?.drivers, ...options },
    });
  };

  const exclusively =
    (start) =>
    async (...inputs) => {
      if (!isIn("idle")) throw new Error(t("recording:errors.alreadyRunning"));
      change({ status: "starting", savedId: null });
      try {
        await start(...inputs);
      } catch (error) {
        change({ status: "idle" });
        throw error;
      }
    };

  const launchNew = async (fields, sourceOf) => {
    const session = await createSession(db, { startedAt: wallClock(), ...fields });
    try {
      await launch(session, sourceOf(session));
    } catch (error) {
      await deleteSession(db, session.id);
      throw error;
    }
  };

  const liveSource = ({ id, startedAt, deviceIds }, lastMs = 0) => ({
    fromMs: () => carryOnAtMs(lastMs, wallClock() - startedAt),
    watchLayout: (onOtherLayout) => watchLayout?.(db, id, onOtherLayout),
    whereIs: createVenueWatch(),
    openFeed: (listeners) => openLiveFeed({ deviceIds, ...listeners }),
  });

  const playbackSource = ({ startedAt, options }, log, afterMs) => ({
    fromMs: () => afterMs ?? 0,
    fallbackReference: log.reference,
    openFeed: (listeners) =>
      openPlaybackFeed({ ...log, startedAt, speed: options.speed, afterMs }, listeners),
  });

  return {
    changes,
    stop,

    startLive: exclusively(async ({ vehicleName, ...fields }) => {
      const vehicle = await vehicleNamed(db, vehicleName);
      await launchNew({ ...fields, kind: "live", vehicleId: vehicle?.id }, liveSource);
    }),

    /** `options` holds the `driverSeed` and the playback `speed`. */
    startDemo: exclusively((options) => {
      const drive = demoDrive(options.driverSeed);
      const fields = { kind: "demo", track: drive.track, options };
      return launchNew(fields, (session) => playbackSource(session, drive));
    }),

    startReplay: exclusively(({ log, track, options }) => {
      const zeroMs = log.fixes[0].tMs;
      const samples = {
        fixes: fromZero(log.fixes, zeroMs),
        channelRows: fromZero(log.channelRows, zeroMs),
      };
      const fields = { kind: "replay", track, options };
      return launchNew(fields, (session) => playbackSource(session, samples));
    }),

    resume: exclusively(async (session) => {
      const { canResume, lastMs } = await breakIn(db, session, wallClock());
      if (!canResume) throw new Error(t("recording:errors.tooLateToResume"));
      if (session.kind === "live") return launch(session, liveSource(session, lastMs));
      const drive = demoDrive(session.options.driverSeed);
      return launch(session, playbackSource(session, drive, lastMs));
    }),

    /** Saves an interrupted session as it stands, with any lap that its fixes still complete. */
    closeUnfinished: async (session) => {
      const { lastMs } = await breakIn(db, session, wallClock());
      const recorder = await openRecorder({ db, session });
      await recorder.close(lastMs);
      emit("stopped", { sessionId: session.id });
    },

    /** Gives up on what could not be written. The rest stays, as an unfinished session. */
    leaveUnsaved: () => isIn("unsaved") && end(null),

    setMuted: (isMuted) => {
      run?.setMuted(isMuted);
      if (isMuted) voice.hush().catch(noteVoiceFailure);
    },
    dismissAlarm: () => run?.dismissAlarm(),
    changeDriver: (driver) => isIn("running") && run.changeDriver(driver),

    setSpeed: (speed) => {
      if (!isIn("running")) return;
      run.setSpeed(speed);
      change({ current: { ...state.get().current, speed } });
    },
  };
};
