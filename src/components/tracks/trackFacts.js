import { formatDistance } from "../../../core/utils/format.js";

/** "Italy · 5.79 km", leaving out what is not known. */
export const trackFacts = ({ countryName, country, lengthM }, units) =>
  [countryName || country, lengthM && formatDistance(lengthM, units)].filter(Boolean).join(" · ");
