import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";

/** A labelled TextInput. With `hideLabel` only screen readers get the label, as for a search box. */
export const TextField = ({ label, hideLabel, hint, error, style, ...props }) => {
  const { field, text, muted, border, tones, isDark } = usePalette();
  const look = {
    backgroundColor: field,
    color: text,
    borderColor: error ? tones.danger.fill : border,
  };
  return (
    <View style={[styles.group, style]}>
      {!hideLabel && (
        <AppText variant="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        style={[styles.input, props.multiline && styles.multiline, look]}
        {...props}
      />
      {error ? (
        <AppText variant="secondary" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
};

/** A TextField bound to react-hook-form. An error's message may be a key such as "tracks:noName". */
export const FormField = ({ control, name, ...props }) => {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message && i18n.exists(message) ? t(message) : message}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  group: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.row,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
});
