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
    <Card size="hero" style={styles.card}>
      <Row wrap style={styles.halves}>
        <View style={styles.half}>
          <AppText variant="secondary">{t("best", { context })}</AppText>
          <AppText variant="hero" style={styles.best} testID="summary-best">
            {formatLapTime(figures.bestMs)}
          </AppText>
        </View>
        <View style={styles.half}>
          {Object.entries(others).map(([name, value]) => (
            <Row key={name} style={styles.figure}>
              <AppText variant="secondary">{t(name, { context })}</AppText>
              <AppText variant="time" testID={`summary-${name}`}>
                {value}
              </AppText>
            </Row>
          ))}
        </View>
      </Row>
      <TrustNote name="trust" errorMs={figures.errorMs} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 6 },
  halves: { columnGap: 12 },
  half: { flexGrow: 1, gap: 2 },
  best: { fontSize: 34 },
  figure: { justifyContent: "space-between" },
});
