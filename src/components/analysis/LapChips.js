import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isAnothers } from "../../../core/analysis/comparison.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText, Card, Row } from "../common/index.js";
import { lapWording, shortOriginOf } from "./labels.js";
import { LapMark } from "./LapMark.js";

// Four chips share the width of a small phone.
const ChipText = (props) => <AppText variant="caption" maxFontSizeMultiplier={1.1} {...props} />;

/** The key to the laps' colours. The first lap is the reference; a tap puts another first. */
export const LapChips = ({ traces, isInHeader, onMakeReference }) => {
  const { t } = useTranslation("analysis");
  const showsOrigin = traces.some(
    ({ session }) => isAnothers(session) || session.lineup || session.id !== traces[0].session.id,
  );
  return (
    <View style={[styles.chips, isInHeader && styles.inHeader]}>
      {traces.map(({ lap, session }, index) => (
        <Card
          key={lap.id}
          testID="lap-chip"
          size="row"
          style={styles.chip}
          accessibilityHint={index > 0 ? t("laps.makeReference") : undefined}
          onPress={() => onMakeReference(lap.id)}
        >
          <Row wrap style={styles.heading}>
            <LapMark index={index} />
            <ChipText>{t("lap", lapWording({ lap, session }))}</ChipText>
          </Row>
          <ChipText variant="strong" style={styles.time}>
            {formatLapTime(lap.timeMs)}
          </ChipText>
          {!lap.valid && <ChipText tone="warning">{t("laps.invalid")}</ChipText>}
          {lap.reversed && <ChipText>{t("laps.reversed")}</ChipText>}
          {showsOrigin && (
            <ChipText numberOfLines={2} style={styles.origin}>
              {shortOriginOf({ lap, session }, t)}
            </ChipText>
          )}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: 4 },
  inHeader: { flex: 2.4 },
  chip: { flex: 1, paddingVertical: 5, paddingLeft: 6, paddingRight: 0, gap: 0 },
  heading: { columnGap: 3, rowGap: 0 },
  time: { fontSize: 13.5 },
  origin: { fontSize: 11 },
});
