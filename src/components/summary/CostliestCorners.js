import { useTranslation } from "react-i18next";
import { formatDelta, formatLapTime } from "../../utils/format.js";
import { AppText, ListRow, Section } from "../common/index.js";
import { sectorName } from "./sectorName.js";

export const CostliestCorners = ({ figures: { costliest, bestSectorMs } }) => {
  const { t } = useTranslation("summary");
  if (costliest.length === 0) return null;
  return (
    <Section title={t("costliest")}>
      <AppText variant="secondary">{t("costliestWhy")}</AppText>
      {costliest.map(({ sector, bestMs, lossMs }) => (
        <ListRow
          key={sector}
          testID="costly-corner"
          icon="arrow-u-right-top"
          tone="danger"
          title={sectorName(t, sector, bestSectorMs.length)}
          subtitle={t("cornerBest", { time: formatLapTime(bestMs, 2) })}
          right={
            <AppText variant="time" tone="danger">
              {formatDelta(lossMs)}
            </AppText>
          }
        />
      ))}
    </Section>
  );
};
