const EARTH_RADIUS_M = 6371008.8;
/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** An angle or a difference of longitudes, brought into -180 to 180. */
export const wrapDegrees = (degrees) => degrees - 360 * Math.round(degrees / 360);

/** A flat grid in metres around `origin`, x east and y north. Good over the size of a circuit. */
export const planeAround = (origin) => {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    toXY: (lat, lon) => ({
      x: wrapDegrees(lon - origin.lon) * metresPerDegreeEast,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toLatLon: (x, y) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: wrapDegrees(origin.lon + x / metresPerDegreeEast),
    }),
  };
};

/** Great-circle distance between two `{lat, lon}`. */
export const distanceM = (from, to) => {
  const haversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = haversine(to.lat - from.lat) + cosines * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
};

/** Degrees clockwise from north, 0 to 360. */
export const compassHeading = (east, north) =>
  (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;

export const headingBetween = (from, to) => {
  const { x, y } = planeAround(from).toXY(to.lat, to.lon);
  return compassHeading(x, y);
};

export const lineCentre = ({ aLat, aLon, bLat, bLon }) => ({
  lat: (aLat + bLat) / 2,
  lon: wrapDegrees(aLon + wrapDegrees(bLon - aLon) / 2),
});

export const GATE_WIDTH_M = 30;

/** A timing line through `centre`, square to a car that drives at `headingDeg`. */
export const lineAcross = (centre, headingDeg, widthM = GATE_WIDTH_M) => {
  const plane = planeAround(centre);
  const x = (widthM / 2) * Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const y = (-widthM / 2) * Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const [a, b] = [plane.toLatLon(-x, -y), plane.toLatLon(x, y)];
  return { aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon };
};
