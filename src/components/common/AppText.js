import { StyleSheet, Text } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";

const MUTED_VARIANTS = ["secondary", "caption"];
const HEADINGS = ["title", "section"];

/** `variant` is a style below. `tone` is a tone of the theme, or "muted" or "plain". */
export const AppText = ({ variant = "body", tone, centered, style, ...props }) => {
  const theme = usePalette();
  const isMuted = tone ? tone === "muted" : MUTED_VARIANTS.includes(variant);
  const color = theme.tones[tone]?.text ?? (isMuted ? theme.muted : theme.text);
  return (
    <Text
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={variant === "hero" ? 1.2 : 2}
      style={[styles[variant], { color }, centered && styles.centered, style]}
      {...props}
    />
  );
};

const tabular = { fontVariant: ["tabular-nums"] };

const styles = StyleSheet.create({
  hero: { fontFamily: FONTS.bold, fontSize: 52, letterSpacing: -1, ...tabular },
  title: { fontFamily: FONTS.bold, fontSize: 28, letterSpacing: -0.4 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, ...tabular },
  section: { fontFamily: FONTS.semiBold, fontSize: 20 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16 },
  time: { fontFamily: FONTS.semiBold, fontSize: 16, ...tabular },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12 },
  centered: { textAlign: "center" },
});
