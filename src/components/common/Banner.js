import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

export const TONE_ICONS = {
  info: "information",
  success: "check-circle",
  warning: "alert",
  danger: "alert-circle",
  neutral: "information",
};

/** A message that stays on the page. Children, such as a button, go under its text. */
export const Banner = ({ tone = "info", title, message, children }) => {
  const { tones } = usePalette();
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={TONE_ICONS[tone]} tone={tone} size={20} />
      <View style={styles.body}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {message ? (
          <AppText variant="secondary" tone="plain">
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: 14, borderRadius: RADIUS.row },
  body: { flex: 1, gap: 6 },
});
