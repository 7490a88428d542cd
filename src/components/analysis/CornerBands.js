import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "../../../core/timing/numbers.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "../common/index.js";

const LETTER_WIDTH = 7.5;

/** Shades every other corner from `from` to `to`. Each has its name if that fits, else its number. */
export const CornerBands = memo(function CornerBands({ corners, from, to, width }) {
  const { field } = usePalette();
  const toX = (x) => width * clamp((x - from) / (to - from), 0, 1);
  return corners.map((corner) => {
    const left = toX(corner.from);
    const box = { left, width: toX(corner.to) - left };
    if (box.width <= 0) return null;
    const label = [corner.name, corner.mark].find((text) => LETTER_WIDTH * text.length < box.width);
    return (
      <View
        key={corner.corner}
        style={[styles.band, box, corner.corner % 2 === 1 && { backgroundColor: field }]}
      >
        <AppText variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    );
  });
});

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, bottom: 0, justifyContent: "flex-end" },
  label: { fontSize: 11, lineHeight: 16, textAlign: "center" },
});
