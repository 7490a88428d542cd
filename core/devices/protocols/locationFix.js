import { makeFix } from "../../model/fix.js";

/** A Fix from a location of expo-location or of the browser. Both give speed in m/s. */
export const fixFromLocation = ({ timestamp, coords }) => {
  const speedKph = (coords.speed ?? -1) * 3.6;
  // Android gives 0 for a heading that it does not know, which it never does at a standstill.
  const heading = coords.speed === 0 ? null : coords.heading;
  const { latitude, longitude, accuracy } = coords;
  return makeFix(Math.round(timestamp), latitude, longitude, speedKph, heading, accuracy);
};
