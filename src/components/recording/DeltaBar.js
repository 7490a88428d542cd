import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { LIVE_COLORS } from "./liveLook.js";

const HALF_SCALE_MS = 1000;

/** Fine near zero and ever coarser further out, so that the bar never reaches its end. */
const percentOf = (deltaMs) => (100 * deltaMs) / (Math.abs(deltaMs) + HALF_SCALE_MS);

const TICKS = [250, 500, 1000, 2000, 5000]
  .flatMap((ms) => [-ms, ms])
  .map((ms) => `${50 + percentOf(ms) / 2}%`);

/** Grows to the right for time gained and to the left for time lost. */
export const DeltaBar = () => {
  const percent = useLive(({ deltaMs }) => Math.round(2 * percentOf(deltaMs ?? 0)) / 2);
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
