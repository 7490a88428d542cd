/**
 * Runs `job(signal)` now, again `waitMs()` after each run, and at once when woken. Runs never
 * overlap.
 */
export const startRepeatingJob = ({ job, waitMs, onError }) => {
  const stopping = new AbortController();
  let timer;
  let running = null;
  let wokenMeanwhile = false;

  const runUntilSettled = async () => {
    do {
      wokenMeanwhile = false;
      await job(stopping.signal).catch(onError);
    } while (wokenMeanwhile && !stopping.signal.aborted);
    running = null;
    if (!stopping.signal.aborted) timer = setTimeout(wake, waitMs());
  };

  /** Resolves when a run that began after this call has ended. */
  const wake = () => {
    if (stopping.signal.aborted) return running;
    clearTimeout(timer);
    wokenMeanwhile = true;
    return (running ??= runUntilSettled());
  };
  wake();

  return {
    wake,
    stop: async () => {
      stopping.abort();
      clearTimeout(timer);
      await running;
    },
  };
};
