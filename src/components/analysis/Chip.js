import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Icon, Touchable } from "../common/index.js";

/** A small button among many. With `selected` given, it is a checkbox. */
export const Chip = ({ label, selected, onPress }) => {
  const { field, tones } = usePalette();
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: selected ? tones.info.tint : field }]}
    >
      {selected && <Icon name="check" size={16} />}
      <AppText variant="secondary" tone={selected ? "info" : "plain"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
  },
  label: { flexShrink: 1 },
});
