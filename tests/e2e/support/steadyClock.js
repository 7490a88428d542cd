/** Runs in the page, before a stand-in for `Date.now`. The app's steady clock then follows that. */
export const tieSteadyClockToDate = () => {
  const realNow = performance.now.bind(performance);
  const originMs = Date.now() - realNow();
  performance.now = () => Date.now() - originMs;
  // Reanimated compares this with the browser's frame times, which stay real.
  Object.defineProperty(window, "_getAnimationTimestamp", { get: () => realNow, set: () => {} });
};
