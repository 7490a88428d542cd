import { distanceM } from "../../utils/geo.js";

const DAY_MS = 86_400_000;
const WRAP_SLACK_MS = 10_000;
// Assumed: a leap of the clock is believed once it has lasted this long, or the car has gone further
// than it could between two fixes.
const LEAP = { suspectMs: 10_000, fixes: 8, lastsMs: 3000, steps: 2, slackM: 10 };
// Assumed: no car stops dead from this speed between two fixes, and no parked fix wanders as fast.
const MOVING_KPH = 20;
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
  let [before, last, lastMs] = [null, null, -Infinity];
  let wrappedMs = 0;
  // Stamps far in the future would make every later fix look late, so the fixes after a leap wait.
  let leapt = NONE;

  const wrapAt = (tMs) => {
    const stepMs = tMs + wrappedMs - lastMs;
    if (stepMs > -WRAP_SLACK_MS && stepMs < WRAP_SLACK_MS) return 0;
    const days = Math.round(stepMs / DAY_MS);
    return Math.abs(stepMs - days * DAY_MS) < WRAP_SLACK_MS ? days * DAY_MS : 0;
  };

  const followLeap = (fix) => {
    leapt = [...leapt.filter(({ tMs }) => tMs < fix.tMs), fix];
    const hasLasted = leapt.length >= LEAP.fixes && fix.tMs - leapt[0].tMs >= LEAP.lastsMs;
    const nearM = LEAP.slackM + LEAP.steps * distanceM(before ?? last, last);
    const hasMoved = leapt.length > 1 && distanceM(last, leapt[0]) > nearM;
    return hasLasted || hasMoved ? leapt : NONE;
  };

  const isStillMoving = (fix) =>
    last !== null &&
    (last.speedKph ?? Infinity) > MOVING_KPH &&
    3600 * distanceM(last, fix) > MOVING_KPH * (fix.tMs - lastMs);

  const admit = (fix) => {
    if (!Number.isFinite(fix?.tMs) || !isPlace(fix)) return NONE;
    wrappedMs -= wrapAt(fix.tMs);
    const tMs = fix.tMs + wrappedMs;
    if (tMs <= lastMs) return NONE;
    const clean = {
      tMs,
      lat: fix.lat,
      lon: fix.lon,
      speedKph: within(fix.speedKph, 0, FASTEST_KPH),
      heading: within(fix.heading, 0, 360),
      accuracyM: within(fix.accuracyM, Number.MIN_VALUE, Number.MAX_VALUE),
    };
    // Android gives 0 for a speed or a heading that it does not have.
    if (clean.speedKph === 0 && isStillMoving(clean))
      [clean.speedKph, clean.heading] = [null, null];
    const isLeap = tMs - lastMs > LEAP.suspectMs && last !== null;
    const admitted = isLeap ? followLeap(clean) : [clean];
    if (admitted === NONE) return NONE;
    leapt = NONE;
    before = last;
    last = clean;
    lastMs = tMs;
    return admitted;
  };

  return { admit, unwrap: (tMs) => tMs + wrappedMs - wrapAt(tMs), lastMs: () => lastMs };
};
