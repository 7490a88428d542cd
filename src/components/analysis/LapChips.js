import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText, Card, Row } from "../common/index.js";
import { originOf } from "./labels.js";
import { LapMark } from "./LapMark.js";

/** The key to the laps' colours. The first lap is the reference; a tap puts another first. */
export const LapChips = ({ traces, onMakeReference }) => {
  const { t } = useTranslation("analysis");
  const showsOrigin = traces.some(
    ({ session }) => session.kind === "shared" || session.id !== traces[0].session.id,
  );
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.chips}>
      {traces.map(({ lap, session }, index) => (
        <Card
          key={lap.id}
          testID="lap-chip"
          size="row"
          style={styles.chip}
          accessibilityHint={index > 0 ? t("laps.makeReference") : undefined}
          onPress={() => onMakeReference(lap.id)}
        >
          <Row style={styles.heading}>
            <LapMark index={index} />
            <AppText variant="secondary">{t("lap", lap)}</AppText>
          </Row>
          <AppText variant="strong" style={styles.time}>
            {formatLapTime(lap.timeMs)}
          </AppText>
          {!lap.valid && (
            <AppText variant="caption" tone="warning">
              {t("laps.invalid")}
            </AppText>
          )}
          {showsOrigin && <AppText variant="caption">{originOf(session, t)}</AppText>}
        </Card>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 6 },
  chip: { flexGrow: 1, paddingVertical: 6, paddingHorizontal: 7, gap: 0 },
  time: { fontSize: 14 },
  heading: { gap: 4 },
});
