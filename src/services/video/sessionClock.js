/**
 * The running session's time now. A session keeps the receiver's time, which can be seconds from
 * the phone's, so this counts on from the latest fix.
 */
export const followSessionClock = (sessionEvents, session) => {
  let zeroAt = performance.now() - (Date.now() - session.startedAt);
  const onFix = ({ sessionId, fix, nowMs = fix.tMs }) => {
    if (sessionId === session.id) zeroAt = performance.now() - nowMs;
  };
  sessionEvents.on("fix", onFix);
  return {
    now: () => Math.round(performance.now() - zeroAt),
    close: () => sessionEvents.off("fix", onFix),
  };
};
