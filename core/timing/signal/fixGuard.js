const DAY_MS = 86_400_000;
const WRAP_SLACK_MS = 10_000;
const SUSPECT_LEAP_MS = 10_000;
const FASTEST_KPH = 700;
const NONE = [];

const within = (value, low, high) =>
  typeof value === "number" && value >= low && value <= high ? value : null;

const isPlace = ({ lat, lon }) =>
  within(lat, -90, 90) !== null && within(lon, -180, 180) !== null && (lat !== 0 || lon !== 0);

/**
 * Lets through the fixes that can be timed, in time order, with unknown values as null. A clock
 * that steps by whole days has wrapped (midnight, the GPS week, the week counter) and is carried on.
 */
export const createFixGuard = () => {
  let lastMs = -Infinity;
  let wrappedMs = 0;
  // One stamp far in the future would make every later fix look late, so a leap needs a second fix.
  let leap = null;

  const wrapAt = (tMs) => {
    const stepMs = tMs + wrappedMs - lastMs;
    const days = Math.round(stepMs / DAY_MS);
    return Math.abs(stepMs - days * DAY_MS) < WRAP_SLACK_MS ? days * DAY_MS : 0;
  };

  const admit = (fix) => {
    if (!Number.isFinite(fix?.tMs) || !isPlace(fix)) return NONE;
    wrappedMs -= wrapAt(fix.tMs);
    const tMs = fix.tMs + wrappedMs;
    if (tMs <= lastMs || tMs === leap?.tMs) return NONE;
    const clean = {
      tMs,
      lat: fix.lat,
      lon: fix.lon,
      speedKph: within(fix.speedKph, 0, FASTEST_KPH),
      heading: within(fix.heading, 0, 360),
      accuracyM: within(fix.accuracyM, Number.MIN_VALUE, Number.MAX_VALUE),
    };
    const held = leap;
    const confirmsLeap = held !== null && tMs > held.tMs;
    leap = !confirmsLeap && tMs - lastMs > SUSPECT_LEAP_MS && lastMs > -Infinity ? clean : null;
    if (leap) return NONE;
    lastMs = tMs;
    return confirmsLeap ? [held, clean] : [clean];
  };

  return { admit, unwrap: (tMs) => tMs + wrappedMs - wrapAt(tMs), lastMs: () => lastMs };
};
