import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock, formatLapTime } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const WORDS = { size: 17, color: LIVE_COLORS.text, maxFontSizeMultiplier: 1.15 };

const StintClock = () => {
  const { t } = useTranslation("recording");
  const inPit = useLive((live) => live.inPit);
  const seconds = useLive((live) => Math.floor((live.stintMs ?? 0) / 1000));
  return (
    <LiveLabel size={15} maxFontSizeMultiplier={1.15} style={styles.whole}>
      {inPit ? t("live.inPit") : t("live.stint", { time: formatClock(seconds * 1000) })}
    </LiveLabel>
  );
};

/** Names what the delta is measured against, beside the stint clock. A long name gives way. */
export const ReferenceLine = ({ hasStintClock }) => {
  const { t } = useTranslation("recording");
  const [kind, driver, context, time] = useLive((live) => [
    live.referenceKind,
    live.referenceDriver,
    live.context,
    live.refLapMs && formatLapTime(live.refLapMs, live.lapDecimals),
  ]);
  return (
    <View style={styles.line}>
      {time ? (
        <View testID="reference" style={styles.reference}>
          <LiveLabel {...WORDS}>
            {t("live.versus", { name: driver ?? t(`live.references.${kind}`, { context }) })}
          </LiveLabel>
          <LiveLabel {...WORDS} style={styles.whole}>{`\u00a0${time}`}</LiveLabel>
        </View>
      ) : (
        <LiveLabel size={15}>{t("live.noReference")}</LiveLabel>
      )}
      {hasStintClock && context !== "run" && <StintClock />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
  reference: { flexDirection: "row", flexShrink: 1 },
  whole: { flexShrink: 0 },
});
