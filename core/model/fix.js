/**
 * @typedef {object} Fix One position from a receiver. An unknown value is null.
 * @property {number} tMs The receiver's own time for it, never its time of arrival.
 * @property {number} lat Degrees, north positive.
 * @property {number} lon Degrees, east positive.
 * @property {number|null} speedKph
 * @property {number|null} heading Degrees clockwise from north.
 * @property {number|null} accuracyM As the receiver claims it.
 */

const knownIfPositive = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/** A Fix, or null for a position that no receiver means: out of range, or 0,0. */
export const makeFix = (tMs, lat, lon, speedKph, heading, accuracyM) => {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!isOnEarth || !Number.isFinite(tMs)) return null;
  return {
    tMs,
    lat,
    lon,
    speedKph: knownIfPositive(speedKph),
    heading: heading > 360 ? null : knownIfPositive(heading),
    accuracyM: knownIfPositive(accuracyM),
  };
};
