import EventEmitter from "eventemitter3";
import { createObservable, derive } from "../utils/observable.js";

/**
 * What happens in the running session, for features that the recorder does not know about.
 *
 *   started {session, resumed, run}          `run` has nowMs(), view(), laps() and track()
 *   fix     {sessionId, fix, nowMs, frame}   times count from the session's start
 *   channels {sessionId, row}
 *   lap     {sessionId, lap}
 *   stopped {sessionId}                      everything is in the logbook by then
 *
 * Those features emit `mark {name, source, isWorking}` to light their mark on the Live timer.
 * `name` is "filming", and `source` tells one camera from another.
 * They emit `crewMessage {id, from, text}` to have it shown, and spoken on a straight.
 */
export const sessionEvents = new EventEmitter();

/**
 * `status` is idle, starting, running, saving or unsaved. `current` is the session, as
 * `{id, kind, startedAt, drivers, ...options}`, from its start until it is saved or given up.
 */
export const NO_SESSION = { status: "idle", current: null, savedId: null, problem: null };

/** The one source of whether a session is running. Only the session control sets it. */
export const sessionState = createObservable(NO_SESSION);

export const sessionRunning = derive(sessionState, ({ current }) => current !== null);
