import { useTranslation } from "react-i18next";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { AppText, ListRow, Section } from "../common/index.js";

export const VehicleBests = ({ season, track, onOpen }) => {
  const { t } = useTranslation("season");
  return (
    <Section title={t("track.bests", { context: lapContext(track) })}>
      {season.map(({ vehicleId, name, best, outings }) => (
        <ListRow
          key={vehicleId}
          testID="vehicle-best"
          icon="trophy"
          tone="success"
          title={name ?? t("noVehicle")}
          subtitle={formatDateTime(best.startedAt)}
          right={<AppText variant="time">{formatLapTime(best.timeMs)}</AppText>}
          onPress={() => onOpen(best.id)}
        >
          <AppText variant="secondary">
            {t("track.sessionCount", { count: outings.length })}
          </AppText>
        </ListRow>
      ))}
    </Section>
  );
};
