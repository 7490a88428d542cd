import { useEffect, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "../../constants/motion.js";
import { TOUCH_SIZE } from "../../constants/theme.js";

/** A little over the 300 ms within which a phone takes two taps as a double tap. */
const DOUBLE_TAP_MS = 400;

/** Press handlers that pass over the second tap of a double tap. */
const useSingleTap = (onPress) => {
  const pause = useRef(null);
  useEffect(() => () => clearTimeout(pause.current), []);
  const endPause = () => {
    clearTimeout(pause.current);
    pause.current = null;
  };
  return {
    // Two taps with a visit to another control between them are not a double tap.
    onBlur: ({ relatedTarget }) => relatedTarget && endPause(),
    onPress: (event) => {
      if (pause.current !== null) return;
      pause.current = setTimeout(endPause, DOUBLE_TAP_MS);
      onPress?.(event);
    },
  };
};

/**
 * Anything that can be tapped: large enough for a thumb, and dimmed while pressed. A double tap on
 * a button does the thing once, unless it `repeats`, as a zoom or a stepper does.
 */
export const Touchable = ({ role = "button", repeats, style, disabled, onPress, ...props }) => {
  const singleTap = useSingleTap(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(role === "button" && !repeats ? singleTap : { onPress })}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
