import { StyleSheet, Text } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { LIVE_COLORS } from "./liveLook.js";

// Measures of Inter's tabular figures, as shares of the font size. Digits are 0.73 high.
const [DIGIT_WIDTH, POINT_WIDTH, LINE_HEIGHT] = [0.66, 0.3, 1.21];
const TRACKING = -0.03;
/** The height that figures take up. The rest of their line is empty, and is cut off. */
export const DIGITS_BOX = 0.92;

/** The width of figures, as a share of their font size. */
export const widthOf = (text) =>
  [...text].reduce(
    (sum, part) => sum + TRACKING + (".:".includes(part) ? POINT_WIDTH : DIGIT_WIDTH),
    0,
  );

/** The largest font size, up to `largest`, at which `text` fits into `width`. */
export const fitDigits = (text, width, largest) =>
  Math.floor(Math.min(largest, width / widthOf(text)));

/** Fixed-width figures. They are sized to the window, so the system's font size is not applied. */
export const Digits = ({ text, size, color = LIVE_COLORS.text, testID }) => {
  const look = {
    color,
    fontSize: size,
    letterSpacing: size * TRACKING,
    marginVertical: (size * (DIGITS_BOX - LINE_HEIGHT)) / 2,
    // Room to spare on both sides, so that a rounding never wraps a figure or cuts it short.
    width: size * (widthOf(text) + 2),
    marginHorizontal: -size,
  };
  return (
    <Text testID={testID} allowFontScaling={false} style={[styles.digits, look]}>
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  digits: {
    fontFamily: FONTS.bold,
    fontVariant: ["tabular-nums"],
    flexShrink: 0,
    includeFontPadding: false,
    textAlign: "center",
    pointerEvents: "none",
  },
});
