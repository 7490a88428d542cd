import EventEmitter from "eventemitter3";

/**
 * What happens in the running session, for features that the recorder does not know about.
 *
 *   started {session, resumed}
 *   fix     {sessionId, fix, frame}   fix.tMs counts from session.startedAt
 *   lap     {sessionId, lap}
 *   stopped {sessionId}               everything is in the logbook by then
 */
export const sessionEvents = new EventEmitter();

let running = null;

sessionEvents.on("started", ({ session }) => {
  running = session;
});
sessionEvents.on("stopped", () => {
  running = null;
});

export const runningSession = () => running;
