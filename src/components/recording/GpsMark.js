import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const LIT_BARS = { none: 0, poor: 1, fair: 2, good: 3 };
const BAR_HEIGHTS = [6, 10, 14];

/** Signal bars and the fix rate. It takes a colour only when the signal is poor or gone. */
export const GpsMark = () => {
  const { t } = useTranslation("recording");
  const quality = useLive((live) => (live.hasFix ? live.quality : "none"));
  const rateHz = useLive((live) => (live.hasFix ? live.rateHz : null));
  const color = LIT_BARS[quality] < 2 ? LIVE_COLORS.warning : LIVE_COLORS.label;
  return (
    <View style={styles.mark} accessible role="img" aria-label={t(`live.quality.${quality}`)}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => {
          const backgroundColor = index < LIT_BARS[quality] ? color : LIVE_COLORS.rule;
          return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <LiveLabel size={13} color={color} maxFontSizeMultiplier={1.1}>
        {rateHz ? t("live.gpsRate", { rateHz }) : t("live.gps")}
      </LiveLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: 6 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
