// An OBD adapter asks for temperatures only every few seconds, so the limit follows each channel.
const STALE = { intervals: 3, leastMs: 3000, mostMs: 10_000 };

/** The latest value of each of the named channels. */
export const createReadings = (names) => {
  const latest = new Map();

  return {
    add: ({ tMs, channels }) => {
      for (const name of names) {
        if (!Number.isFinite(channels[name])) continue;
        const intervalMs = tMs - (latest.get(name)?.tMs ?? -Infinity);
        latest.set(name, { value: channels[name], tMs, intervalMs });
      }
    },

    /** `{value, tMs, isStale}` as it stands at `nowMs`, or null if the channel was never heard. */
    read: (name, nowMs) => {
      if (!latest.has(name)) return null;
      const { value, tMs, intervalMs } = latest.get(name);
      const freshMs = Math.min(STALE.mostMs, Math.max(STALE.leastMs, STALE.intervals * intervalMs));
      return { value, tMs, isStale: nowMs - tMs > freshMs };
    },
  };
};
