import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { cornerName } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { AppText, Card, Icon, ListRow, Row, Section } from "../common/index.js";
import { CostlyCornersMap } from "../corner/CostlyCornersMap.js";
import { PractiseButton } from "../recording/PractiseButton.js";

export const CostliestCorners = ({ figures: { costliest, bestCornerMs }, track, session }) => {
  const { t } = useTranslation("summary");
  const navigation = useNavigation();
  if (costliest.length === 0) return null;
  const open = (corner) => navigation.navigate("Corner", { sessionId: session.id, corner });
  return (
    <Section title={t("costliest")}>
      <AppText variant="secondary">{t("costliestWhy")}</AppText>
      <CostlyCornersMap session={session} costliest={costliest} onOpen={open} />
      {costliest.map(({ sector, bestMs, lossMs }) => (
        <Card key={sector} size="row" style={styles.card}>
          <ListRow
            testID="costly-corner"
            style={styles.row}
            icon="arrow-u-right-top"
            tone="danger"
            title={cornerName(track, sector, bestCornerMs.length)}
            subtitle={t("cornerBest", { time: formatLapTime(bestMs, 2) })}
            right={
              <Row>
                <AppText variant="time" tone="danger">
                  {formatDelta(lossMs)}
                </AppText>
                <Icon name="chevron-right" tone="neutral" />
              </Row>
            }
            onPress={() => open(sector)}
          />
          <PractiseButton session={session} corner={sector} />
        </Card>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  row: { borderWidth: 0, boxShadow: "none", paddingVertical: 0, paddingHorizontal: 0 },
});
