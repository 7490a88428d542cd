const SAMPLE_INTERVAL_MS = 950;
// 1.44 MB an hour. It bounds resends and reconnections too, which thinning alone would not.
const BYTES_PER_MS = 0.4;
const FIRST_BYTES = 20_000;
const MOST_BYTES = BYTES_PER_MS * 10 * 60_000;

/** Decides which samples a metered network carries: one a second, while the allowance lasts. */
export const createMeteredAllowance = (now) => {
  let bytes = FIRST_BYTES;
  let toppedUpAt = now();
  let lastSampleMs = -Infinity;

  const balance = () => {
    bytes = Math.min(MOST_BYTES, bytes + Math.max(0, now() - toppedUpAt) * BYTES_PER_MS);
    toppedUpAt = now();
    return bytes;
  };

  return {
    admits: ({ tMs }) => {
      if (Math.abs(tMs - lastSampleMs) < SAMPLE_INTERVAL_MS || balance() <= 0) return false;
      lastSampleMs = tMs;
      return true;
    },
    spend: (spent) => {
      bytes = Math.max(-FIRST_BYTES, balance() - spent);
    },
  };
};
