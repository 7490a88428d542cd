import { useTranslation } from "react-i18next";
import { marginMsOf } from "../../../core/model/lap.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText } from "../common/index.js";

const POOR_MARGIN_MS = 300;

/** How far times with this standard error can be trusted. Laps stored without one get no note. */
export const TrustNote = ({ name, errorMs }) => {
  const { t } = useTranslation("summary");
  if (errorMs === null) return null;
  const marginMs = marginMsOf(errorMs);
  const isPoor = marginMs >= POOR_MARGIN_MS;
  const seconds = formatLapTime(marginMs, isPoor ? 1 : 2);
  return (
    <AppText variant="secondary">
      {t(name, { seconds, context: isPoor ? "poor" : undefined })}
    </AppText>
  );
};
