/**
 * The running session's time now. A session keeps the receiver's time, which can be seconds from
 * the phone's, so this counts on from the latest fix.
 */
export const followSessionClock = (sessionEvents, session) => {
  let zeroAt = session.startedAt;
  const onFix = ({ sessionId, fix }) => {
    if (sessionId === session.id) zeroAt = Date.now() - fix.tMs;
  };
  sessionEvents.on("fix", onFix);
  return {
    /** The session time of a moment on the phone's clock. */
    at: (epochMs) => epochMs - zeroAt,
    close: () => sessionEvents.off("fix", onFix),
  };
};
