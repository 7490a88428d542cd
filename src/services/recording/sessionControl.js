import EventEmitter from "eventemitter3";
import { usesPhoneCamera } from "../../../core/model/session.js";
import { logDiagnostic } from "../diagnosticLog.js";
import { sampleExtent } from "../logbook/samples.js";
import { createSession, deleteSession, updateSession } from "../logbook/sessions.js";
import { vehicleNamed } from "../logbook/vehicles.js";
import { keepCornerGates } from "./cornerGates.js";
import { demoDrive } from "./demoDrive.js";
import { openPlaybackFeed } from "./playbackFeed.js";
import { openRecorder } from "./recorder.js";
import { startSessionRun } from "./sessionRun.js";
import { saveProblemOf } from "./sessionSaver.js";

/** A replay cannot go on without its file, which the app does not keep. */
export const canResume = (session) => session.kind !== "replay";

const fromZero = (samples, zeroMs) =>
  samples.map((sample) => ({ ...sample, tMs: sample.tMs - zeroMs }));

/**
 * Starts, stops and resumes sessions, one at a time, and keeps `state` (see runningSession.js).
 * `changes` emits `display` and `referenceRejected`.
 */
export const createSessionControl = ({ db, state, events, openLiveFeed, voice, t, wallClock }) => {
  const changes = new EventEmitter();
  let run = null;

  const change = (fields) => state.set({ ...state.get(), ...fields });
  const isIn = (...statuses) => statuses.includes(state.get().status);

  const noteVoiceFailure = ({ code }) => logDiagnostic("recording", "voiceFailed", { code });

  const end = (savedId) => {
    run.announceStopped();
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

  /** `source` is `{openFeed}`, with `fallbackReference` or `saveCorners` for the recorder. */
  const launch = async (session, source) => {
    const { id, kind, startedAt, options } = session;
    const isFilming = usesPhoneCamera(options);
    if (options.voice) await voice.prepare({ isFilming }).catch(noteVoiceFailure);
    await updateSession(db, id, { state: "running" });
    run = await startSessionRun(
      { session: { ...session, state: "running" }, ...source },
      {
        db,
        events,
        t,
        wallClock,
        say: (call) => voice.say(call).catch(noteVoiceFailure),
        onDisplay: (display) => changes.emit("display", display),
        onReferenceRejected: () => changes.emit("referenceRejected"),
        onEnd: stop,
      },
    );
    logDiagnostic("recording", "started", { kind });
    change({ status: "running", current: { id, kind, startedAt, ...options } });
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

  const liveSource = ({ deviceIds }) => ({
    openFeed: (listeners) => openLiveFeed({ deviceIds, ...listeners }),
    saveCorners: (track) => keepCornerGates(db, track),
  });

  const playbackSource = ({ startedAt, options }, log, afterMs) => ({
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
      if (session.kind === "live") return launch(session, liveSource(session));
      const { lastMs } = await sampleExtent(db, session.id);
      const drive = demoDrive(session.options.driverSeed);
      return launch(session, playbackSource(session, drive, lastMs ?? undefined));
    }),

    /** Saves an interrupted session as it stands, with any lap that its fixes still complete. */
    closeUnfinished: async (session) => {
      const recorder = await openRecorder({ db, session, wallClock });
      const { lastMs } = await sampleExtent(db, session.id);
      await recorder.close(lastMs ?? 0);
    },

    /** Gives up on what could not be written. The rest stays, as an unfinished session. */
    leaveUnsaved: () => isIn("unsaved") && end(null),

    setSpeed: (speed) => {
      if (!isIn("running")) return;
      run.setSpeed(speed);
      change({ current: { ...state.get().current, speed } });
    },
  };
};
