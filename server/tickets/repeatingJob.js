/** Runs `job` now, `everyMs` after each run, and at once when woken. Runs never overlap. */
export const startRepeatingJob = ({ job, everyMs, onError }) => {
  const stopping = new AbortController();
  let timer;
  let running = null;
  let wokenMeanwhile = false;

  const wake = () => {
    if (stopping.signal.aborted) return;
    wokenMeanwhile = running !== null;
    if (running) return;
    clearTimeout(timer);
    running = job(stopping.signal)
      .catch(onError)
      .finally(() => {
        running = null;
        timer = setTimeout(wake, wokenMeanwhile ? 0 : everyMs).unref();
      });
  };
  wake();

  return {
    wake,
    stop: async () => {
      stopping.abort();
      await running;
      clearTimeout(timer);
    },
  };
};
