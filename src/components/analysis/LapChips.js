import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { formatLapTime } from "../../utils/format.js";
import { AppText, Card, Icon, Row } from "../common/index.js";
import { originOf } from "./labels.js";
import { LapMark } from "./LapMark.js";

/** The key to the laps' colours. The first lap is the reference; a tap puts another first. */
export const LapChips = ({ traces, onMakeReference }) => {
  const { t } = useTranslation("analysis");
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
            <AppText variant="strong">{formatLapTime(lap.timeMs)}</AppText>
          </Row>
          <Row style={styles.heading}>
            {!lap.valid && <Icon name="alert" tone="warning" size={14} />}
            <AppText variant="caption">
              {[!lap.valid && t("laps.invalid"), index === 0 && t("laps.reference")]
                .concat(index > 0 || session.kind === "shared" ? originOf(session, t) : [])
                .filter(Boolean)
                .join(" · ")}
            </AppText>
          </Row>
        </Card>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8 },
  chip: { paddingVertical: 6, paddingHorizontal: 10, gap: 0 },
  heading: { gap: 6 },
});
