const knownWithin = (value, most) => (value !== null && value >= 0 && value <= most ? value : null);

/** A Fix from one line of a file. Loggers write -1 for a speed or heading they do not know. */
export const fixAtLine = (line, { tMs, lat, lon, speedKph, heading, accuracyM = null }) => {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new Error(`Line ${line}: ${lat}, ${lon} is not a latitude and longitude in degrees.`);
  }
  return {
    tMs,
    lat,
    lon,
    speedKph: knownWithin(speedKph, Infinity),
    heading: knownWithin(heading, 360),
    accuracyM: knownWithin(accuracyM, Infinity),
  };
};
