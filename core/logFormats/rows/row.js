/**
 * What every format's reader gives: one moment of a log, as the file has it. `speed` is in the
 * file's unit, `lap` is its lap number, `utcMs` its date, and `line` its place for messages.
 */
export const blankRow = (tMs, line = null) => ({
  tMs,
  line,
  lat: null,
  lon: null,
  speed: null,
  heading: null,
  accuracyM: null,
  lap: null,
  utcMs: null,
  channels: null,
});

/** Gives a row its position. False if it is none on Earth. Receivers write 0, 0 for "no fix". */
export const placeRow = (row, lat, lon, damage) => {
  if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
    damage.dropRow("notAPlace", row.line, { lat, lon });
    return false;
  }
  if (lat !== 0 || lon !== 0) {
    row.lat = lat;
    row.lon = lon;
  }
  return true;
};

/** A heading from -180 to 180 as one from 0 to 360. Phones write -1 for none. */
export const compassDegrees = (heading) =>
  heading < 0 ? (heading === -1 ? null : heading + 360) : heading;
