import { t } from "../../../core/text/i18n.js";
import { formatDistance } from "../../../core/utils/format.js";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** "Monza, Italy · 5.79 km", leaving out what is not known. */
export const trackFacts = ({ town, countryName, country, lengthM, finishLine }, units) =>
  joined(
    [
      joined([town, countryName || country], ", "),
      lengthM && formatDistance(lengthM, units),
      finishLine && t("tracks:names.pointToPoint"),
    ],
    " · ",
  );
