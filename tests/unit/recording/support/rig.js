import EventEmitter from "eventemitter3";
import { createSessionControl } from "../../../../src/services/recording/sessionControl.js";
import { NO_SESSION } from "../../../../src/services/runningSession.js";
import { createObservable } from "../../../../src/utils/observable.js";
import { openTestLogbook } from "../../../support/logbook.js";

const START = Date.UTC(2026, 4, 1, 10);

/** Lets writes that are under way finish. Timers are faked; `setImmediate` is not. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export const withFakeClock = () => {
  beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ["setImmediate", "nextTick"] }));
  afterEach(() => jest.useRealTimers());
};

/** The real session control on real SQLite, with a feed and a voice that the test holds. */
export const openRig = async (existingDb) => {
  const db = existingDb ?? (await openTestLogbook());
  const events = new EventEmitter();
  const state = createObservable(NO_SESSION);
  const rig = { db, state, events, calls: [], displays: [], feed: null, clockSetByMs: 0 };
  rig.control = createSessionControl({
    db,
    state,
    events,
    // Jest's clock stands for the feed's, which never steps.
    wallClock: () => Date.now() + rig.clockSetByMs,
    voice: {
      prepare: async () => {},
      say: async (call) => rig.calls.push(call),
      hush: async () => rig.calls.push("hush"),
    },
    openLiveFeed: (listeners) => {
      rig.feed = listeners;
      return { now: () => Date.now(), close: () => (rig.feed = null) };
    },
  });
  rig.control.changes.on("display", (display) => rig.displays.push(display));
  rig.display = () => rig.displays.at(-1);
  rig.spoken = () => rig.calls.flatMap(({ text }) => text ?? []);
  rig.flashes = (kind) =>
    [...new Set(rig.displays.map(({ flash }) => flash))].filter((flash) => flash?.kind === kind);

  rig.start = async (track, options = {}, fields = {}) => {
    await rig.control.startLive({ track, options, ...fields });
    rig.startedAt = Date.now();
    rig.sessionId = rig.state.get().current.id;
  };

  /** Sends each fix at its own time. With `timers: false` none runs, as in Android's background. */
  rig.drive = async (fixes, { timers = true } = {}) => {
    for (const fix of fixes) {
      const tMs = rig.startedAt + fix.tMs;
      if (timers) jest.advanceTimersByTime(Math.max(0, tMs - Date.now()));
      else jest.setSystemTime(tMs);
      rig.feed?.onFix({ ...fix, tMs });
      await settle();
    }
  };

  rig.untilIdle = async () => {
    while (state.get().status !== "idle") {
      jest.advanceTimersByTime(100);
      await settle();
    }
  };

  /** A new app on the same logbook, with all that was only in memory gone. */
  rig.killAndRestart = async () => {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    const { startedAt, sessionId } = rig;
    return Object.assign(await openRig(db), { startedAt, sessionId });
  };
  return rig;
};

export const between = (fixes, fromMs, toMs = Infinity) =>
  fixes.filter(({ tMs }) => tMs >= fromMs && tMs < toMs);
