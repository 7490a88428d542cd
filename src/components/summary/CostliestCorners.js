import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { cornerName } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { RADIUS } from "../../constants/theme.js";
import { AppText, ListRow, Section } from "../common/index.js";
import { TrackMap } from "../map/TrackMap.js";
import { PractiseButton } from "../recording/PractiseButton.js";

export const CostliestCorners = ({ figures: { costliest, bestCornerMs }, track, session }) => {
  const { t } = useTranslation("summary");
  if (costliest.length === 0) return null;
  return (
    <Section title={t("costliest")}>
      <AppText variant="secondary">{t("costliestWhy")}</AppText>
      {track?.outline && <TrackMap track={track} numbered style={styles.map} />}
      {costliest.map(({ sector, bestMs, lossMs }) => (
        <ListRow
          key={sector}
          testID="costly-corner"
          icon="arrow-u-right-top"
          tone="danger"
          title={cornerName(track, sector, bestCornerMs.length)}
          subtitle={t("cornerBest", { time: formatLapTime(bestMs, 2) })}
          right={
            <AppText variant="time" tone="danger">
              {formatDelta(lossMs)}
            </AppText>
          }
        >
          {session && <PractiseButton session={session} corner={sector} />}
        </ListRow>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADIUS.tile } });
