import { StyleSheet, Text } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { LIVE_COLORS } from "./liveLook.js";

/** Words on the Live timer. They follow the system's font size only until they crowd the delta. */
export const LiveLabel = ({ color = LIVE_COLORS.label, size = 14, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={1.3}
    numberOfLines={1}
    style={[styles.label, { color, fontSize: size }, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold, fontVariant: ["tabular-nums"], flexShrink: 1 },
});
