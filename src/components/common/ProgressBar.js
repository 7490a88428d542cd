import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";

/** `value` runs from 0 to 1. */
export const ProgressBar = ({ value, label, tone = "info" }) => {
  const { tones, border } = usePalette();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden" },
  bar: { height: "100%", borderRadius: 4 },
});
