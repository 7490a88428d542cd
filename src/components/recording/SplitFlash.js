import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { differenceColor, LIVE_COLORS } from "./liveLook.js";

const groundOf = (flash) => {
  if (flash.isBest) return LIVE_COLORS.best;
  return flash.even ? LIVE_COLORS.text : differenceColor(flash.differenceMs);
};

const wordsOf = (t, flash) => {
  const { number } = flash;
  if (flash.kind === "lap") {
    const label = flash.isBest ? "bestLap" : flash.valid ? "lap" : "invalidLap";
    return [t(`live.flash.${label}`, { number }), formatLapTime(flash.timeMs, 2)];
  }
  const figure = flash.even ? t("live.flash.even") : formatDelta(flash.differenceMs);
  return [t(flash.isTotal ? "live.flash.total" : "live.flash.corner", { number }), figure];
};

/** A block of colour over the bar, seen from the corner of the eye. The delta stays in view. */
export const SplitFlash = () => {
  const { t } = useTranslation("recording");
  const flash = useLive((live) => live.flash);
  if (!flash) return null;
  const [label, figure] = wordsOf(t, flash);
  return (
    <View style={styles.cover}>
      <View
        testID={`${flash.kind}-flash`}
        style={[styles.flash, { backgroundColor: groundOf(flash) }]}
      >
        <LiveLabel size={22} color={LIVE_COLORS.page} maxFontSizeMultiplier={1}>
          {label}
        </LiveLabel>
        <Digits text={figure} size={54} color={LIVE_COLORS.page} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: LIVE_COLORS.page },
  flash: {
    flex: 1,
    borderRadius: 16,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
  },
});
