// A source's points, unchecked: `trackFromVenue` says what is wrong with them.

export const fromLonLat = (pair) => ({ lat: pair?.[1], lon: pair?.[0] });
export const fromLatLon = (pair) => ({ lat: pair?.[0], lon: pair?.[1] });
export const fromNamed = (point) => ({ lat: point?.latitude, lon: point?.longitude });
export const listOf = (value, convert) => (Array.isArray(value) ? value.map(convert) : []);
