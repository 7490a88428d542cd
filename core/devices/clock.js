/**
 * Time and timers for everything that supervises a device. Android stops JavaScript timers in the
 * background but still delivers positions and bytes, so each of those calls `catchUp`.
 *
 * `now` is steady: setting the phone's clock does not move it, and it stands still while the phone
 * sleeps. `wallNow` is the opposite in both.
 */
export const createClock = () => {
  const originMs = Date.now() - performance.now();
  const now = () => Math.round(originMs + performance.now());
  const waiting = new Set();
  let nextDueMs = Infinity;

  const cancel = (timer) => {
    clearTimeout(timer.handle);
    return waiting.delete(timer);
  };
  const fire = (timer) => cancel(timer) && timer.action();

  /** Runs `action` once. Returns a function that cancels it. */
  const after = (ms, action) => {
    const timer = { action, dueMs: now() + ms, handle: setTimeout(() => fire(timer), ms) };
    waiting.add(timer);
    nextDueMs = Math.min(nextDueMs, timer.dueMs);
    return () => void cancel(timer);
  };

  const every = (ms, action) => {
    const tick = () => {
      stop = after(ms, tick);
      action();
    };
    let stop = after(ms, tick);
    return () => stop();
  };

  const catchUp = () => {
    const nowMs = now();
    if (nowMs <= nextDueMs) return;
    nextDueMs = Infinity;
    for (const timer of [...waiting]) {
      if (timer.dueMs < nowMs) fire(timer);
      else nextDueMs = Math.min(nextDueMs, timer.dueMs);
    }
  };

  return { now, wallNow: () => Date.now(), after, every, catchUp };
};
