import { t } from "../../../core/text/i18n.js";
import { formatDistance } from "../../../core/utils/format.js";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** "Stavelot, Belgium · 6.99 km", leaving out what is not known or is in the name. */
export const trackFacts = ({ name, town, countryName, country, lengthM, finishLine }, units) =>
  joined(
    [
      joined([!name?.includes(town) && town, countryName || country], ", "),
      lengthM && formatDistance(lengthM, units),
      finishLine && t("tracks:names.pointToPoint"),
    ],
    " · ",
  );
