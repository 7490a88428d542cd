import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";

export const Icon = ({ name, size = 24, tone = "info", color }) => {
  const { tones } = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />
  );
};

/** An icon on a tinted square. */
export const IconSquare = ({ name, tone = "info", size = 40 }) => {
  const { tones } = usePalette();
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
};

const styles = StyleSheet.create({
  square: { borderRadius: RADIUS.row, alignItems: "center", justifyContent: "center" },
});
