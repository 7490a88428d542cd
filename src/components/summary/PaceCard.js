import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText, Card, Row } from "../common/index.js";
import { TrustNote } from "./TrustNote.js";

export const PaceCard = ({ figures, lapCount, track }) => {
  const { t } = useTranslation("summary");
  const context = lapContext(track);
  const others = {
    optimal: formatLapTime(figures.optimalMs),
    average: formatLapTime(figures.averageMs),
    lapCount,
    ...(figures.reversed && { bestReversed: formatLapTime(figures.reversed.bestMs) }),
  };
  return (
    <Card size="hero">
      <View>
        <AppText variant="secondary" centered>
          {t("best", { context })}
        </AppText>
        <AppText variant="hero" centered testID="summary-best">
          {formatLapTime(figures.bestMs)}
        </AppText>
      </View>
      <Row wrap>
        {Object.entries(others).map(([name, value]) => (
          <View key={name} style={styles.figure}>
            <AppText variant="time" testID={`summary-${name}`}>
              {value}
            </AppText>
            <AppText variant="secondary">{t(name, { context })}</AppText>
          </View>
        ))}
      </Row>
      <TrustNote name="trust" errorMs={figures.errorMs} />
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 80, alignItems: "center", gap: 2 },
});
