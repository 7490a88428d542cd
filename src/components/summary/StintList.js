import { useTranslation } from "react-i18next";
import { formatClock, formatLapTime } from "../../../core/utils/format.js";
import { AppText, ListRow, Section } from "../common/index.js";
import { StintDriverButton } from "../endurance/StintDriverButton.js";

/** `split` is from `useDriverSplit`. */
export const StintList = ({ split }) => {
  const { t } = useTranslation("summary");
  if (split.stints.length < 2 && !split.session.lineup) return null;
  return (
    <Section title={t("stints")}>
      {split.stints.map((stint) => (
        <ListRow
          key={stint.firstLap}
          testID="stint-row"
          title={t("stint", { number: stint.number })}
          subtitle={t("stintLaps", {
            first: stint.firstLap,
            last: stint.lastLap,
            duration: formatClock(stint.durationMs),
          })}
          right={<AppText variant="time">{formatLapTime(stint.bestMs)}</AppText>}
        >
          {stint.averageMs !== null && (
            <AppText variant="secondary">
              {t("stintAverage", { time: formatLapTime(stint.averageMs) })}
            </AppText>
          )}
          <StintDriverButton split={split} stint={stint} />
        </ListRow>
      ))}
    </Section>
  );
};
