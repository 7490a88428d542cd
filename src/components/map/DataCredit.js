import { DATA_SETS } from "../../../core/tracks/dataSets.js";
import { AppText } from "../common/index.js";

/** Names those of `dataSets` that ask for credit, or draws nothing. */
export const DataCredit = ({ dataSets, ...props }) => {
  const credits = Object.keys(DATA_SETS)
    .filter((name) => dataSets.includes(name))
    .map((name) => DATA_SETS[name].credit);
  if (credits.length === 0) return null;
  return (
    <AppText variant="caption" {...props}>
      {credits.join(" · ")}
    </AppText>
  );
};
