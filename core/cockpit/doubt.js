// With a standard error above this, hundredths mean nothing. It takes less to stay in doubt, so
// that the last digit does not come and go.
const DOUBT_MS = { from: 180, until: 130 };

export const isInDoubt = (errorMs, wasInDoubt) =>
  errorMs > (wasInDoubt ? DOUBT_MS.until : DOUBT_MS.from);

export const decimalsIf = (isDoubted) => (isDoubted ? 1 : 2);
