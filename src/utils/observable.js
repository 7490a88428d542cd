/** A value in memory with the shape of a setting, so that `useSetting` can follow it. */
export const createObservable = (initial) => {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,
    set: (next) => {
      value = next;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

/** One subscription to several sources. */
export const subscribeToAll = (sources, listener) => {
  const stops = sources.map((source) => source.subscribe(() => listener()));
  return () => stops.forEach((stop) => stop());
};
