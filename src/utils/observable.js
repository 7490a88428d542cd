/** A value that services can subscribe to, and that `useObserved` can follow. */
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

/** Follows `select` of `source`, and tells its listeners only when that changes. */
export const derive = (source, select) => {
  const { get, set, subscribe } = createObservable(select(source.get()));
  source.subscribe((value) => select(value) === get() || set(select(value)));
  return { get, subscribe };
};

/** One subscription to several sources. */
export const subscribeToAll = (sources, listener) => {
  const stops = sources.map((source) => source.subscribe(() => listener()));
  return () => stops.forEach((stop) => stop());
};
