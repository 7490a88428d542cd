import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { Digits, fitDigits } from "../recording/Digits.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LIVE_COLORS } from "../recording/liveLook.js";

const GROUNDS = { soon: LIVE_COLORS.warning, box: LIVE_COLORS.loss, over: LIVE_COLORS.loss };
const PADDING = 5;

const readStint = ({ stintMs, stintLeftMs, stintStage }) => {
  if (stintLeftMs === null) return ["stint", formatClock(stintMs ?? 0)];
  if (stintLeftMs <= 0) return ["over", `+${formatClock(-stintLeftMs)}`];
  return [stintStage === "box" ? "box" : "left", formatClock(stintLeftMs)];
};

/**
 * The stint clock under its driver's name. With a limit it counts down. A tap changes the driver.
 * `isCompact` leaves room for one line of words: the name, until there is a warning.
 */
export const StintTile = ({ width, largest, isCompact, onPress }) => {
  const { t } = useTranslation("endurance");
  const [label, figure] = useLive(readStint);
  const [driver, ground, isRun] = useLive((live) => [
    live.driver,
    GROUNDS[live.stintStage],
    live.context === "run",
  ]);
  const ink = ground ? LIVE_COLORS.page : LIVE_COLORS.text;
  const words = { color: ink, selectable: false, maxFontSizeMultiplier: 1, style: styles.words };
  const Tile = driver ? Touchable : View;
  return (
    <Tile
      testID="stint"
      {...(driver && { onPress, accessibilityHint: t("live.changeDriver") })}
      style={[styles.tile, { width, backgroundColor: ground ?? LIVE_COLORS.panel }]}
    >
      {driver && (isRun || !isCompact) && (
        <LiveLabel {...words} size={20}>
          {driver}
        </LiveLabel>
      )}
      {!isRun && (
        <>
          <Digits
            text={figure}
            size={fitDigits(figure.padStart(5, "0"), width - 2 * PADDING, largest)}
            color={ink}
          />
          <LiveLabel {...words}>{(isCompact && !ground && driver) || t(`live.${label}`)}</LiveLabel>
        </>
      )}
    </Tile>
  );
};

const styles = StyleSheet.create({
  tile: { padding: PADDING, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  words: { flexShrink: 0, maxWidth: "100%" },
});
