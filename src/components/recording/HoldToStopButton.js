import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "../common/index.js";
import { LiveLabel } from "./LiveLabel.js";
import { CORNER_BUTTON, LIVE_COLORS } from "./liveLook.js";

const HOLD_MS = 900;
const FILL = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Fills while it is held, so a knock or a sleeve cannot end the session. */
export const HoldToStopButton = ({ onStop }) => {
  const { t } = useTranslation("recording");
  const [tapped, setTapped] = useState(false);
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ height: `${held.get() * 100}%` }));

  return (
    <Pressable
      role="button"
      aria-label={t("live.stop")}
      accessibilityHint={t("live.stopHint")}
      accessibilityActions={[{ name: "activate" }, { name: "longpress" }]}
      onAccessibilityAction={onStop}
      delayLongPress={HOLD_MS}
      onLongPress={onStop}
      onPress={() => setTapped(true)}
      onPressIn={() => held.set(withTiming(1, FILL))}
      onPressOut={() => held.set(withTiming(0, { duration: 150 }))}
      style={CORNER_BUTTON}
    >
      <Animated.View style={[styles.fill, fill]} />
      <Icon name="stop" size={24} color={LIVE_COLORS.text} />
      <LiveLabel size={12} color={LIVE_COLORS.text} selectable={false} maxFontSizeMultiplier={1}>
        {t(tapped ? "live.holdLonger" : "live.holdToStop")}
      </LiveLabel>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  fill: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: LIVE_COLORS.loss },
});
