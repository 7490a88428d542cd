import { distanceM } from "../../../../core/utils/geo.js";

const REMEMBERED_LOCATIONS = 1200;
const STANDING_M = 2;

const placeOf = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** Passes each location on once. Its time alone does not identify it, since a clock can be set back. */
export const withoutRepeats = (onLocation) => {
  const seen = new Set();
  return (location) => {
    const key = `${location.timestamp} ${location.coords.latitude} ${location.coords.longitude}`;
    if (seen.has(key)) return;
    if (seen.add(key).size > REMEMBERED_LOCATIONS) seen.delete(seen.values().next().value);
    onLocation(location);
  };
};

/**
 * Android gives 0 for a speed, heading or accuracy that it does not know. A speed of 0 is believed
 * only while the position stands still.
 */
export const withAndroidUnknowns = (onLocation) => {
  let before = null;
  return ({ timestamp, coords }) => {
    const isStanding = before && distanceM(placeOf(before), placeOf(coords)) < STANDING_M;
    before = coords;
    const speed = coords.speed || (isStanding ? 0 : null);
    const known = { speed, heading: coords.heading || null, accuracy: coords.accuracy || null };
    onLocation({ timestamp, coords: { ...coords, ...known } });
  };
};
