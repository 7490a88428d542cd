import { useTranslation } from "react-i18next";
import { formatClock, formatLapTime } from "../../../core/utils/format.js";
import { AppText, ChoiceRow, ListRow, Section } from "../common/index.js";

/** Narrows a summary to one driver. `split` is from `useDriverSplit`. */
export const DriverChoice = ({ split: { shares, driver, setDriver } }) => {
  const { t } = useTranslation("endurance");
  if (shares.length < 2) return null;
  const drivers = shares.map((share) => ({ value: share.driver, label: share.driver }));
  return (
    <ChoiceRow
      options={[{ value: null, label: t("drivers.all") }, ...drivers]}
      value={driver}
      onChange={setDriver}
    />
  );
};

/** The drivers side by side: each one's laps, time in the car, average and best. */
export const DriverPace = ({ split: { shares, driver } }) => {
  const { t } = useTranslation("endurance");
  if (shares.length < 2 || driver) return null;
  return (
    <Section title={t("drivers.title")}>
      {shares.map(({ driver: name, laps, drivenMs, figures: { bestMs, averageMs } }) => (
        <ListRow
          key={name}
          testID="driver-row"
          icon="racing-helmet"
          title={name}
          subtitle={t("drivers.share", { count: laps.length, time: formatClock(drivenMs) })}
          right={<AppText variant="time">{formatLapTime(bestMs)}</AppText>}
        >
          {averageMs !== null && (
            <AppText variant="secondary">
              {t("summary:stintAverage", { time: formatLapTime(averageMs) })}
            </AppText>
          )}
        </ListRow>
      ))}
    </Section>
  );
};
