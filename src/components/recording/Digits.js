import { StyleSheet, Text } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { LIVE_COLORS } from "./liveLook.js";

// Measures of JetBrains Mono, as shares of the font size.
const ADVANCE = 0.6;
export const DIGIT_HEIGHT = 0.73;
/** Points and colons are set smaller, which leaves more of the screen to the digits. */
const PUNCTUATION = 0.5;

const isPunctuation = (part) => part === "." || part === ":";

/** The largest font size, up to `largest`, at which `text` fits into `width`. */
export const fitDigits = (text, width, largest) => {
  const cells = [...text].reduce((sum, part) => sum + (isPunctuation(part) ? PUNCTUATION : 1), 0);
  return Math.floor(Math.min(largest, width / (cells * ADVANCE)));
};

/** Fixed-width figures. They are sized to the window, so the system's font size is not applied. */
export const Digits = ({ text, size, color = LIVE_COLORS.text, ...props }) => (
  <Text
    allowFontScaling={false}
    numberOfLines={1}
    style={[styles.digits, { color, fontSize: size, lineHeight: size * 1.1 }]}
    {...props}
  >
    {text.split(/([.:])/).map((part, index) =>
      isPunctuation(part) ? (
        <Text key={index} style={{ fontSize: size * PUNCTUATION }}>
          {part}
        </Text>
      ) : (
        part
      ),
    )}
  </Text>
);

const styles = StyleSheet.create({
  digits: { fontFamily: FONTS.digits, includeFontPadding: false, textAlign: "center" },
});
