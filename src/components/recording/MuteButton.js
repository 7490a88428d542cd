import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { Icon, Touchable } from "../common/index.js";
import { LiveLabel } from "./LiveLabel.js";
import { CORNER_BUTTON, LIVE_COLORS } from "./liveLook.js";

const Face = ({ icon, label, color }) => (
  <>
    <Icon name={icon} color={color} />
    <LiveLabel size={12} color={color} selectable={false} maxFontSizeMultiplier={1}>
      {label}
    </LiveLabel>
  </>
);

/** Silences the calls, and brings them back. In a session with no voice it only says so. */
export const MuteButton = ({ session, onChange }) => {
  const { t } = useTranslation("recording");
  const isMuted = useLive((live) => live.isMuted);
  if (!session.voice || session.logOnly) {
    return (
      <View style={[CORNER_BUTTON, styles.off]}>
        <Face icon="volume-off" label={t("live.voiceOff")} color={LIVE_COLORS.label} />
      </View>
    );
  }
  const label = t(isMuted ? "live.unmute" : "live.mute");
  return (
    <Touchable
      aria-label={label}
      onPress={() => onChange(!isMuted)}
      style={[CORNER_BUTTON, isMuted && styles.muted]}
    >
      <Face
        icon={isMuted ? "volume-off" : "volume-high"}
        label={label}
        color={isMuted ? LIVE_COLORS.page : LIVE_COLORS.text}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  off: { backgroundColor: LIVE_COLORS.page },
  muted: { backgroundColor: LIVE_COLORS.label },
});
