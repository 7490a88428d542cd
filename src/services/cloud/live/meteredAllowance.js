// 1.40 MB an hour. With the balance's whole range, and the server's pings, no hour passes 1.5 MB.
const BYTES_PER_MS = 0.39;
const MOST_BYTES = 20_000;
/** How far each use may overdraw. A new connection thus always has something left to send with. */
const CREDIT_BYTES = { connecting: 20_000, sending: 30_000 };
const SAMPLE_INTERVAL_MS = 950;

/** What a stream may spend on a metered network: on samples, laps, resends and reconnecting alike. */
export const createMeteredAllowance = (now) => {
  let bytes = MOST_BYTES;
  let toppedUpAt = now();
  let [lastMs, newestMs] = [-Infinity, -Infinity];

  const balance = () => {
    bytes = Math.min(MOST_BYTES, bytes + (now() - toppedUpAt) * BYTES_PER_MS);
    toppedUpAt = now();
    return bytes;
  };

  return {
    allows: (use) => balance() > -CREDIT_BYTES[use],
    /** One sample a second. While a debt is paid off, half as many, and none from a backlog. */
    admits: ({ tMs }) => {
      const isAdmitted =
        balance() > 0
          ? Math.abs(tMs - lastMs) >= SAMPLE_INTERVAL_MS
          : tMs - newestMs >= 2 * SAMPLE_INTERVAL_MS;
      if (isAdmitted) [lastMs, newestMs] = [tMs, Math.max(tMs, newestMs)];
      return isAdmitted;
    },
    spend: (spent) => {
      bytes = balance() - spent;
    },
  };
};
