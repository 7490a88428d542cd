import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** One of a few `options`, each `{value, label}`, as segments. */
export const ChoiceRow = ({ label, options, value, onChange }) => {
  const { field, button, onButton, text } = usePalette();
  return (
    <View style={styles.group}>
      {label ? <AppText variant="secondary">{label}</AppText> : null}
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: field }]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && { backgroundColor: button }]}
            >
              <AppText
                variant="strong"
                centered
                style={[styles.label, { color: isChosen ? onButton : text }]}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 6 },
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.row, padding: 2 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.row - 2,
  },
  label: { fontSize: 14 },
});
