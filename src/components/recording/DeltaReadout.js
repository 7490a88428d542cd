import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock, formatDelta, NO_VALUE } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Icon } from "../common/index.js";
import { Digits, DIGITS_BOX, fitDigits } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { differenceColor, LIVE_COLORS } from "./liveLook.js";

const TREND_WIDTH = 44;
const TRENDS = {
  gaining: { name: "chevron-triple-up", color: LIVE_COLORS.gain },
  losing: { name: "chevron-triple-down", color: LIVE_COLORS.loss },
};

const TrendMark = () => {
  const { t } = useTranslation("recording");
  const trend = useLive((live) => live.trend);
  if (!TRENDS[trend]) return null;
  return (
    <View style={styles.trend} accessible role="img" aria-label={t(`live.trend.${trend}`)}>
      <Icon size={TREND_WIDTH} {...TRENDS[trend]} />
    </View>
  );
};

const waitingFor = (live) => {
  if (live.inPit) return "pit";
  if (!live.hasStartLine) return "circuit";
  if (live.lapElapsedMs === null) return "line";
  return live.refLapMs === null ? "reference" : "match";
};

const NoDelta = ({ size }) => {
  const { t } = useTranslation("recording");
  const reason = useLive(waitingFor);
  const seconds = useLive((live) => Math.floor((live.lapElapsedMs ?? 0) / 1000));
  return (
    <>
      <Digits testID="delta" text={NO_VALUE} size={size * 0.5} color={LIVE_COLORS.label} />
      <LiveLabel size={20} numberOfLines={2} style={styles.caption}>
        {t(`live.waitingFor.${reason}`, { time: formatClock(seconds * 1000) })}
      </LiveLabel>
    </>
  );
};

/** The delta, as large as `width` by `height` allows, or the reason why there is none. */
export const DeltaReadout = ({ width, height }) => {
  const deltaMs = useLive((live) => live.deltaMs);
  const largest = height / DIGITS_BOX;
  if (deltaMs === null) return <NoDelta size={Math.min(largest, width / 2)} />;
  const text = formatDelta(deltaMs);
  const isWide = width > height * 1.5;
  // Sized for a sign even when the delta has none, so the digits hold still around zero.
  const signed = text.padStart(5, "\u2007");
  const size = fitDigits(signed, isWide ? width - 1.6 * TREND_WIDTH : width, largest);
  return (
    <>
      <Digits testID="delta" text={signed} size={size} color={differenceColor(deltaMs)} />
      <View style={isWide ? styles.beside : [styles.below, { marginTop: size / 2 }]}>
        <TrendMark />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  caption: { textAlign: "center" },
  trend: { width: TREND_WIDTH },
  beside: { position: "absolute", right: 0, top: 0, bottom: 0, justifyContent: "center" },
  below: { position: "absolute", top: "50%" },
});
