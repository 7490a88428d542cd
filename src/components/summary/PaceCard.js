import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText, Card, Row } from "../common/index.js";

export const PaceCard = ({ figures, lapCount }) => {
  const { t } = useTranslation("summary");
  const others = {
    optimal: formatLapTime(figures.optimalMs),
    average: formatLapTime(figures.averageMs),
    lapCount,
  };
  return (
    <Card size="hero">
      <View>
        <AppText variant="secondary" centered>
          {t("best")}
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
            <AppText variant="secondary">{t(name)}</AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 80, alignItems: "center", gap: 2 },
});
