import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Icon } from "../common/index.js";

export const DOT_SIZE = 16;
export const BADGE_TARGET = 44;

export const CarDot = ({ color, size = DOT_SIZE }) => (
  <View
    style={[
      styles.dot,
      { backgroundColor: color, width: size, height: size, borderRadius: size / 2 },
    ]}
  />
);

/** A line's number, or its flag, in a thumb-sized target. An arrow shows the direction of travel. */
export const LineBadge = ({ line: { icon, mark, color, headingDeg, isSelected } }) => {
  const theme = usePalette();
  const ring = isSelected && { borderColor: theme.text, ...styles.selected };
  return (
    <View style={styles.target}>
      {Number.isFinite(headingDeg) && (
        <View
          style={[styles.target, styles.arrow, { transform: [{ rotate: `${headingDeg}deg` }] }]}
        >
          <Icon name="triangle" size={10} color={theme.text} />
        </View>
      )}
      <View style={[styles.badge, { backgroundColor: color }, ring]}>
        {icon ? (
          <Icon name={icon} size={14} color="black" />
        ) : (
          <AppText allowFontScaling={false} style={styles.number}>
            {mark}
          </AppText>
        )}
      </View>
    </View>
  );
};

const centred = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
  dot: { borderWidth: 1, borderColor: "white" },
  target: { width: BADGE_TARGET, height: BADGE_TARGET, ...centred },
  arrow: { position: "absolute", justifyContent: "flex-start" },
  badge: { width: 20, height: 20, borderRadius: 10, ...centred },
  selected: { width: 28, height: 28, borderRadius: 14, borderWidth: 3 },
  number: { color: "black", fontSize: 12, lineHeight: 14 },
});
