import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const LOW_RATE_HZ = 5;

const warningOf = (live, logOnly) => {
  if (live.saveProblem) return live.saveProblem;
  if (live.deviceLost) return "deviceLost";
  if (!logOnly && live.hasFix && live.rateHz > 0 && live.rateHz < LOW_RATE_HZ) return "lowRate";
  return null;
};

const StintClock = () => {
  const { t } = useTranslation("recording");
  const inPit = useLive((live) => live.inPit);
  const seconds = useLive((live) => Math.floor((live.stintMs ?? 0) / 1000));
  return (
    <LiveLabel size={15} style={styles.clock}>
      {inPit ? t("live.inPit") : t("live.stint", { time: formatClock(seconds * 1000) })}
    </LiveLabel>
  );
};

/** The track's name and the stint clock. The most urgent warning takes the name's place. */
export const LiveStatusLine = ({ session, lines }) => {
  const { t } = useTranslation("recording");
  const warning = useLive((live) => warningOf(live, session.logOnly));
  const trackName = useLive((live) => live.trackName);
  const name = trackName ?? t("live.newTrack");
  return (
    <View style={styles.line}>
      {warning ? (
        <LiveLabel role="alert" size={15} color={LIVE_COLORS.warning} numberOfLines={lines}>
          {t(`live.warnings.${warning}`)}
        </LiveLabel>
      ) : (
        <LiveLabel size={15}>{t(`live.title.${session.kind}`, { name })}</LiveLabel>
      )}
      {!session.logOnly && <StintClock />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
  clock: { flexShrink: 0 },
});
