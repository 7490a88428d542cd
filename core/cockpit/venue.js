import { cornerLinesOf, SAME_VENUE_M, trackLocation } from "../model/track.js";
import { distanceM, lineCentre } from "../utils/geo.js";

/** Paddocks and return roads lie within this of a track's furthest point. */
const GROUNDS_M = 1000;
/** Room for the Nordschleife around a bare start line, and for any closed road with no track. */
const UNKNOWN_REACH_M = { track: 8000, noTrack: 25_000 };
/** A car that is still being raced may be on a longer layout than the one that was chosen. */
const RACING = { brakingKphPerS: 16, withinMs: 120_000, reachM: 8000 };
const USABLE_ACCURACY_M = 100;
const CHECK_EVERY_MS = 900;
/** About ten seconds of fixes, which outlasts a receiver's glitch. */
const CHECKS_TO_LEAVE = 10;

const reachOf = (track, centre) => {
  const { outline, finishLine, lengthM } = track;
  const lines = [...cornerLinesOf(track), ...(finishLine ? [finishLine] : [])];
  const points = [...lines.map(lineCentre), ...(outline ?? [])];
  const furthestM = points.reduce((most, point) => Math.max(most, distanceM(centre, point)), 0);
  if (outline?.length) return furthestM;
  if (lengthM > 0) return Math.max(furthestM, finishLine ? lengthM : lengthM / 2);
  return furthestM || UNKNOWN_REACH_M.track;
};

const venueOf = (track, firstFix) => {
  const centre = track && trackLocation(track);
  if (!centre) return { track, centre: firstFix, radiusM: UNKNOWN_REACH_M.noTrack };
  return { track, centre, radiusM: Math.max(SAME_VENUE_M, reachOf(track, centre) + GROUNDS_M) };
};

/**
 * Takes each fix with the session's track, and says where the car is: "here" (which includes the
 * way there), "away" while it seems to have left the venue, and then "left".
 */
export const createVenueWatch = () => {
  let [venue, checked] = [null, null];
  let racedAtMs = -Infinity;
  let hasArrived = false;
  let checksAway = 0;

  const check = (fix) => {
    const slowedKph = fix.speedKph === null ? 0 : checked?.speedKph - fix.speedKph;
    if ((1000 * slowedKph) / (fix.tMs - checked?.tMs) > RACING.brakingKphPerS) racedAtMs = fix.tMs;
    checked = fix;
    const beyondM = distanceM(venue.centre, fix) - venue.radiusM;
    hasArrived ||= beyondM <= 0;
    const allowedM = fix.tMs - racedAtMs < RACING.withinMs ? RACING.reachM : 0;
    checksAway = hasArrived && beyondM > allowedM ? checksAway + 1 : 0;
  };

  return (fix, track) => {
    const isDue = !checked || fix.tMs - checked.tMs >= CHECK_EVERY_MS;
    if (isDue && !(fix.accuracyM > USABLE_ACCURACY_M)) {
      if (!venue || venue.track !== track) venue = venueOf(track, fix);
      check(fix);
    }
    return checksAway === 0 ? "here" : checksAway < CHECKS_TO_LEAVE ? "away" : "left";
  };
};
