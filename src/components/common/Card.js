import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { Touchable } from "./Touchable.js";

/** `size` is "hero", "tile" or "row". With `onPress` the whole card is a button. */
export const Card = ({ size = "tile", style, ...props }) => {
  const { card, border, isDark } = usePalette();
  const Surface = props.onPress ? Touchable : View;
  const look = {
    backgroundColor: card,
    borderColor: isDark ? card : border,
    borderRadius: RADIUS[size],
  };
  return <Surface style={[styles.card, look, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12, borderWidth: 1, boxShadow: "0 1px 6px rgba(0, 0, 0, 0.06)" },
});
