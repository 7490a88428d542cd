import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cornerName } from "../../../core/text/trackWording.js";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { AppText, Icon, ListRow, Row, Section } from "../common/index.js";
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
        <View key={sector}>
          <ListRow
            testID="costly-corner"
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
        </View>
      ))}
    </Section>
  );
};
