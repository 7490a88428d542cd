import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatReading } from "../../../core/cockpit/fields.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const WORDS = { color: LIVE_COLORS.page, maxFontSizeMultiplier: 1, selectable: false };

/** Covers the delta while an alarm is raised, until it is tapped. `size` is that of the reading. */
export const AlarmPanel = ({ size, onDismiss }) => {
  const { t } = useTranslation("recording");
  const alarm = useLive((live) => live.alarm);
  if (!alarm) return null;
  const { channel, value, isStale } = alarm;
  return (
    <View role="alert" style={styles.cover}>
      <Touchable testID="alarm" onPress={onDismiss} style={styles.panel}>
        <LiveLabel {...WORDS} size={size * 0.3} style={styles.whole}>
          {t(`alarms.raised.${channel}`)}
        </LiveLabel>
        <LiveLabel {...WORDS} size={size * (isStale ? 0.5 : 0.8)} style={styles.whole}>
          {isStale ? t("alarms.noReading") : formatReading(channel, value)}
        </LiveLabel>
        <LiveLabel {...WORDS} style={styles.whole}>
          {t("alarms.dismiss")}
        </LiveLabel>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, paddingVertical: 6, backgroundColor: LIVE_COLORS.page },
  panel: {
    flex: 1,
    borderRadius: 16,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: LIVE_COLORS.alarm,
  },
  whole: { flexShrink: 0 },
});
