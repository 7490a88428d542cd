import { StyleSheet } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Row } from "./Section.js";

export const Badge = ({ label, tone = "neutral", icon }) => (
  <Row style={[styles.badge, { backgroundColor: usePalette().tones[tone].tint }]}>
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <AppText variant="caption" tone={tone} style={styles.label}>
      {label}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
