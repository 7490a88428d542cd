import { useTranslation } from "react-i18next";
import { formatClock, formatLapTime } from "../../../core/utils/format.js";
import { AppText, ListRow, Section } from "../common/index.js";

export const StintList = ({ stints }) => {
  const { t } = useTranslation("summary");
  if (stints.length < 2) return null;
  return (
    <Section title={t("stints")}>
      {stints.map(({ firstLap, lastLap, durationMs, bestMs, averageMs }, i) => (
        <ListRow
          key={firstLap}
          testID="stint-row"
          title={t("stint", { number: i + 1 })}
          subtitle={t("stintLaps", {
            first: firstLap,
            last: lastLap,
            duration: formatClock(durationMs),
          })}
          right={<AppText variant="time">{formatLapTime(bestMs)}</AppText>}
        >
          {averageMs !== null && (
            <AppText variant="secondary">
              {t("stintAverage", { time: formatLapTime(averageMs) })}
            </AppText>
          )}
        </ListRow>
      ))}
    </Section>
  );
};
