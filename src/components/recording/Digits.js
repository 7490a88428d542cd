import { StyleSheet, Text, View } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { LIVE_COLORS } from "./liveLook.js";

// Measures of JetBrains Mono, as shares of the font size. Its digits are 0.73 high.
const ADVANCE = 0.6;
const LINE_HEIGHT = 1.32;
/** The height that figures take up. The rest of their line is empty, and is cut off. */
export const DIGITS_BOX = 0.9;
/** Points and colons get half a cell, which leaves more of the screen to the digits. */
const PUNCTUATION = 0.5;

const isPunctuation = (part) => part === "." || part === ":";

/** The largest font size, up to `largest`, at which `text` fits into `width`. */
export const fitDigits = (text, width, largest) => {
  const cells = [...text].reduce((sum, part) => sum + (isPunctuation(part) ? PUNCTUATION : 1), 0);
  return Math.floor(Math.min(largest, width / (cells * ADVANCE)));
};

/** Fixed-width figures. They are sized to the window, so the system's font size is not applied. */
export const Digits = ({ text, size, color = LIVE_COLORS.text, testID }) => {
  const look = { color, fontSize: size, marginVertical: (size * (DIGITS_BOX - LINE_HEIGHT)) / 2 };
  const narrow = { marginHorizontal: (size * ADVANCE * (PUNCTUATION - 1)) / 2 };
  return (
    <View accessible testID={testID} style={styles.row}>
      {text.split(/([.:])/).map((part, index) => (
        <Text key={index} allowFontScaling={false} style={[styles.digits, look, isPunctuation(part) && narrow]}>
          {part}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", pointerEvents: "none" },
  digits: { fontFamily: FONTS.digits, includeFontPadding: false, flexShrink: 0 },
});
