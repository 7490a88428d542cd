import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { LIVE_COLORS } from "./liveLook.js";

const FULL_SCALE_MS = 1000;
const TICKS = ["12.5%", "25%", "37.5%", "62.5%", "75%", "87.5%"];

const percentOfScale = ({ deltaMs }) =>
  Math.round(100 * Math.max(-1, Math.min(1, (deltaMs ?? 0) / FULL_SCALE_MS)));

/** Grows to the right for time gained and to the left for time lost; a notch is 0.25 s. */
export const DeltaBar = () => {
  const percent = useLive(percentOfScale);
  const side = percent < 0 ? styles.gain : styles.loss;
  return (
    <View style={styles.track} aria-hidden>
      <View
        testID="delta-bar"
        style={[styles.fill, side, { width: `${Math.abs(percent) / 2}%` }]}
      />
      {TICKS.map((left) => (
        <View key={left} style={[styles.tick, { left }]} />
      ))}
      <View style={[styles.tick, styles.centre]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 28, borderRadius: 8, overflow: "hidden", backgroundColor: LIVE_COLORS.panel },
  fill: { position: "absolute", top: 0, bottom: 0 },
  gain: { left: "50%", backgroundColor: LIVE_COLORS.gain },
  loss: { right: "50%", backgroundColor: LIVE_COLORS.loss },
  tick: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: LIVE_COLORS.page,
  },
  centre: { left: "50%", width: 4, marginLeft: -2, backgroundColor: LIVE_COLORS.text },
});
