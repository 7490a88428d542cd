import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "../../constants/motion.js";
import { TOUCH_SIZE } from "../../constants/theme.js";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
