import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDelta, formatLapTime } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { differenceColor, LIVE_COLORS } from "./liveLook.js";

const groundOf = ({ best, even, differenceMs, decimals }) => {
  if (best) return LIVE_COLORS.best;
  return even ? LIVE_COLORS.text : differenceColor(differenceMs, decimals);
};

const wordsOf = (t, flash) => {
  const { number, context, decimals } = flash;
  if (flash.kind === "lap") {
    const label = flash.best ? `best.${flash.best}` : flash.valid ? "lap" : "invalidLap";
    return [t(`live.flash.${label}`, { number, context }), formatLapTime(flash.timeMs, decimals)];
  }
  const figure = flash.even ? t("live.flash.even") : formatDelta(flash.differenceMs, decimals);
  return [flash.isTotal ? t("live.flash.total", { context }) : flash.name, figure];
};

/** A block of colour over the bar, seen from the corner of the eye. The delta stays in view. */
export const SplitFlash = () => {
  const { t } = useTranslation("recording");
  const flash = useLive((live) => live.flash);
  if (!flash) return null;
  const [label, figure] = wordsOf(t, flash);
  const { slowest } = flash;
  return (
    <View style={styles.cover}>
      <View
        testID={`${flash.kind}-flash`}
        style={[styles.flash, { backgroundColor: groundOf(flash) }]}
      >
        <LiveLabel size={21} color={LIVE_COLORS.page} maxFontSizeMultiplier={1} numberOfLines={2}>
          {slowest
            ? t("live.flash.slowest", { ...slowest, gain: formatDelta(1000 * slowest.gain, 0) })
            : label}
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
