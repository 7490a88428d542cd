import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock, formatDelta, NO_VALUE } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits, DIGITS_BOX, fitDigits, widthOf } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { differenceColor, LIVE_COLORS } from "./liveLook.js";
import { TrendRail } from "./TrendRail.js";

const RAIL = { least: 24, most: 64, gap: 4 };

const waitingFor = (live) => {
  if (live.inPit) return "pit";
  if (!live.hasStartLine) return "circuit";
  if (live.lapElapsedMs === null) return "line";
  return live.refLapMs === null ? "reference" : "match";
};

const NoDelta = ({ size }) => {
  const { t } = useTranslation("recording");
  const reason = useLive(waitingFor);
  const context = useLive((live) => live.context);
  const seconds = useLive((live) => Math.floor((live.lapElapsedMs ?? 0) / 1000));
  return (
    <>
      <Digits testID="delta" text={NO_VALUE} size={size * 0.5} color={LIVE_COLORS.label} />
      <LiveLabel size={20} numberOfLines={2} style={styles.caption}>
        {t(`live.waitingFor.${reason}`, { context, time: formatClock(seconds * 1000) })}
      </LiveLabel>
    </>
  );
};

/** The delta, as large as `width` by `height` allows, or the reason why there is none. */
export const DeltaReadout = ({ width, height }) => {
  const deltaMs = useLive((live) => live.deltaMs);
  const decimals = useLive((live) => live.decimals);
  const isWide = width > height * 1.5;
  const railsRoom = 2 * (RAIL.least + RAIL.gap);
  const largest = (isWide ? height : height - railsRoom) / DIGITS_BOX;
  if (deltaMs === null) return <NoDelta size={Math.min(largest, width / 2)} />;

  // Sized for a sign even when the delta has none, so the digits hold still around zero.
  const signed = formatDelta(deltaMs, decimals).padStart(3 + decimals, "\u2007");
  const size = fitDigits(signed, isWide ? width - railsRoom : width, largest);
  const spare = isWide ? width - size * widthOf(signed) : height - size * DIGITS_BOX;
  const rail = (
    <TrendRail isUpright={isWide} thickness={Math.min(RAIL.most, spare / 2 - RAIL.gap)} />
  );
  return (
    <View style={[styles.readout, isWide && styles.wide]}>
      {rail}
      <Digits testID="delta" text={signed} size={size} color={differenceColor(deltaMs, decimals)} />
      {rail}
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { textAlign: "center" },
  readout: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "space-between" },
  wide: { flexDirection: "row" },
});
