import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, TOUCH_SIZE } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const coloursOf = ({ button, onButton, tones }) => ({
  primary: [button, onButton],
  secondary: [tones.info.tint, tones.info.text],
  danger: [tones.danger.tint, tones.danger.text],
  plain: ["transparent", tones.info.text],
});

/** `variant` is "primary", "secondary", "danger" or "plain". */
export const Button = ({ label, icon, variant = "primary", busy, disabled, style, ...props }) => {
  const [backgroundColor, color] = coloursOf(usePalette())[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={color} />}
      {!busy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="strong" centered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
};

/** `label` is what a screen reader says. */
export const IconButton = ({ icon, label, tone, color, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
    <Icon name={icon} tone={tone} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
  label: { flexShrink: 1 },
  iconButton: { width: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
