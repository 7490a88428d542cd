import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatReading } from "../../../core/cockpit/fields.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Icon } from "../common/index.js";
import { StreamNote } from "../streaming/StreamButton.js";
import { GpsMark } from "./GpsMark.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const LOW_RATE_HZ = 5;
const WORDS = { size: 14, maxFontSizeMultiplier: 1.1 };
/** Devices that work need no mark. */
const MARK_ICONS = {
  filming: { working: "video", failed: "video-off" },
  devices: { failed: "power-plug-off" },
};

const warningOf = (t, live, logOnly) => {
  const raised = live.concerns.find(({ isStale }) => !isStale);
  if (raised) {
    const { channel, value } = raised;
    return `${t(`alarms.raised.${channel}`)} · ${formatReading(channel, value)}`;
  }
  if (live.saveProblem) return t(`live.warnings.${live.saveProblem}`);
  if (live.concerns.length > 0) {
    const names = live.concerns.map(({ channel }) => t(`alarms.names.${channel}`)).join(", ");
    return t("live.warnings.stale", { names });
  }
  const isSlow = live.hasFix && live.rateHz > 0 && live.rateHz < LOW_RATE_HZ;
  return isSlow && !logOnly ? t("live.warnings.lowRate") : null;
};

const Marks = () => {
  const { t } = useTranslation("recording");
  return Object.entries(useLive((live) => live.marks)).map(([name, isWorking]) => {
    const state = isWorking ? "working" : "failed";
    const icon = MARK_ICONS[name][state];
    return (
      icon && (
        <View key={name} accessible role="img" aria-label={t(`live.marks.${name}.${state}`)}>
          <Icon name={icon} size={18} color={isWorking ? LIVE_COLORS.label : LIVE_COLORS.warning} />
        </View>
      )
    );
  });
};

/** GPS, the track's name and the quiet marks. The most urgent warning takes the name's place. */
export const LiveStatusLine = ({ session, lines }) => {
  const { t } = useTranslation("recording");
  const warning = useLive((live) => warningOf(t, live, session.logOnly));
  const name = useLive((live) => live.trackName) ?? t("live.newTrack");
  const isLineLearned = useLive((live) => live.isLineLearned);
  return (
    <View style={styles.line}>
      <GpsMark />
      <View style={styles.message}>
        {warning ? (
          <LiveLabel {...WORDS} role="alert" color={LIVE_COLORS.warning} numberOfLines={lines}>
            {warning}
          </LiveLabel>
        ) : (
          <LiveLabel {...WORDS} numberOfLines={lines}>
            {t(`live.title.${session.kind}`, { name })}
          </LiveLabel>
        )}
      </View>
      {isLineLearned && !session.logOnly && (
        <LiveLabel {...WORDS}>{t("tracks:unofficial.badge")}</LiveLabel>
      )}
      <StreamNote {...WORDS} numberOfLines={lines} />
      <Marks />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { minHeight: 20, marginTop: 3, flexDirection: "row", alignItems: "center", gap: 12 },
  message: { flex: 1 },
});
