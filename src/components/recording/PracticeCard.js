import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { practiceVerdict } from "../../../core/cockpit/practice.js";
import { cornerName } from "../../../core/text/trackWording.js";
import { formatLapTime, formatSpeed } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { usePracticeResult } from "../../hooks/recording/useCockpitData.js";
import { AppText, Card, IconSquare, Row } from "../common/index.js";

const TONES = { faster: "success", slower: "danger" };

const Stage = ({ stage: { name, firstLap, lastLap, timeMs, slowestKph } }) => {
  const { t } = useTranslation("recording");
  const context = firstLap === lastLap ? "single" : undefined;
  return (
    <Row wrap>
      <AppText style={styles.fill}>
        {t(name === "before" ? "practice.before" : "practice.laps", { firstLap, lastLap, context })}
      </AppText>
      <AppText variant="secondary">
        {t("practice.slowest", { speed: formatSpeed(slowestKph, useUnits()) })}
      </AppText>
      <AppText variant="time" style={styles.time}>
        {formatLapTime(timeMs, 2)}
      </AppText>
    </Row>
  );
};

/** Whether the practised corner improved. Draws nothing for a session that practised none. */
export const PracticeCard = ({ session }) => {
  const { t } = useTranslation("recording");
  const result = usePracticeResult(session.id);
  if (!result) return null;
  const { verdict, changeMs } = practiceVerdict(result.stages);
  return (
    <Card testID="practice-result">
      <Row style={styles.heading}>
        <IconSquare name="target" tone={TONES[verdict] ?? "info"} />
        <View style={styles.fill}>
          <AppText variant="secondary">
            {t("practice.practised", { name: cornerName(session.track, result.corner) })}
          </AppText>
          <AppText variant={verdict === "unknown" ? "strong" : "section"} tone={TONES[verdict]}>
            {t(`practice.verdicts.${verdict}`, { time: formatLapTime(Math.abs(changeMs), 2) })}
          </AppText>
        </View>
      </Row>
      {result.stages.map((stage) => (
        <Stage key={stage.name} stage={stage} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 12 },
  fill: { flex: 1 },
  time: { minWidth: 56, textAlign: "right" },
});
