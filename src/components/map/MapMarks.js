import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Icon } from "../common/index.js";

export const DOT_SIZE = 16;
export const BADGE_TARGET = 44;

export const CarDot = ({ color }) => <View style={[styles.dot, { backgroundColor: color }]} />;

/** A line's number, or the flag of the start line, in the middle of a thumb-sized target. */
export const LineBadge = ({ line: { number, color, isSelected } }) => {
  const theme = usePalette();
  const ring = isSelected && { borderColor: theme.text, ...styles.selected };
  return (
    <View style={styles.target}>
      <View style={[styles.badge, { backgroundColor: color }, ring]}>
        {number === 0 ? (
          <Icon name="flag-checkered" size={14} color="black" />
        ) : (
          <AppText allowFontScaling={false} style={styles.number}>
            {number}
          </AppText>
        )}
      </View>
    </View>
  );
};

const centred = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: "white",
  },
  target: { width: BADGE_TARGET, height: BADGE_TARGET, ...centred },
  badge: { width: 20, height: 20, borderRadius: 10, ...centred },
  selected: { width: 28, height: 28, borderRadius: 14, borderWidth: 3 },
  number: { color: "black", fontSize: 12, lineHeight: 14 },
});
