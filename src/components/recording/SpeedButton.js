import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

/** Steps a demo or a replay through its speeds. */
export const SpeedButton = ({ speed, onPress }) => {
  const { t } = useTranslation("recording");
  return (
    <Touchable
      repeats
      aria-label={t("live.speed", { speed })}
      onPress={onPress}
      style={styles.button}
    >
      <LiveLabel color={LIVE_COLORS.text} maxFontSizeMultiplier={1.1}>
        {t("speed", { speed })}
      </LiveLabel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: LIVE_COLORS.panel,
  },
});
