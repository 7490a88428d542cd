import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits, DIGITS_BOX, fitDigits } from "../recording/Digits.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LIVE_COLORS } from "../recording/liveLook.js";

const GROUNDS = { wait: LIVE_COLORS.loss, served: LIVE_COLORS.gain };
const [PADDING, WORDS_HEIGHT, WORDS_SHARE] = [14, 80, 0.36];

const readPit = ({ inPit, pitMs, stopLeftMs }) => {
  const elapsed = formatClock(pitMs);
  // Rounded up, so that 0:00 is never shown with time still to serve.
  if (stopLeftMs > 0) return ["wait", formatClock(stopLeftMs + 999), elapsed];
  return [stopLeftMs === 0 ? "served" : inPit ? "pit" : "stopped", elapsed];
};

/** The time since the pit entry, or what is left of a minimum stop, as large as the box allows. */
export const PitTimer = ({ width, height }) => {
  const { t } = useTranslation("endurance");
  const [state, figure, elapsed] = useLive(readPit);
  const isWide = width > height * 1.5;
  const size = fitDigits(
    figure,
    width * (isWide ? 1 - WORDS_SHARE : 1) - 3 * PADDING,
    (height - 2 * PADDING - (isWide ? 0 : WORDS_HEIGHT)) / DIGITS_BOX,
  );
  const ground = GROUNDS[state];
  const words = { color: ground ? LIVE_COLORS.page : LIVE_COLORS.text, maxFontSizeMultiplier: 1 };
  return (
    <View
      testID="pit-timer"
      style={[styles.panel, isWide && styles.wide, { backgroundColor: ground }]}
    >
      <View style={styles.words}>
        <LiveLabel {...words} size={elapsed ? 44 : 30}>
          {t(`live.${state}`)}
        </LiveLabel>
        {elapsed && (
          <LiveLabel {...words} size={18}>
            {t("live.inPitFor", { time: elapsed })}
          </LiveLabel>
        )}
      </View>
      <Digits text={figure} size={size} color={words.color} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    ...StyleSheet.absoluteFill,
    marginVertical: 6,
    borderRadius: 16,
    alignItems: "center",
    justifyContent: "center",
    gap: PADDING,
  },
  wide: { flexDirection: "row", justifyContent: "space-evenly" },
  words: { alignItems: "center", flexShrink: 1 },
});
