import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { Icon } from "../common/index.js";
import { LIVE_COLORS } from "./liveLook.js";

const LOOKS = {
  gaining: { icon: "chevron-up", backgroundColor: LIVE_COLORS.gain },
  losing: { icon: "chevron-down", backgroundColor: LIVE_COLORS.loss },
};
const LARGEST_CHEVRON = 80;

/** Lights up beside the delta while time is being gained or lost, with more chevrons for more. */
export const TrendRail = ({ isUpright, thickness }) => {
  const { t } = useTranslation("recording");
  const level = useLive((live) => live.trendLevel);
  const box = isUpright
    ? [styles.upright, { width: thickness }]
    : [styles.flat, { height: thickness }];
  if (level === 0) return <View style={box} />;

  const trend = level < 0 ? "gaining" : "losing";
  const { icon, backgroundColor } = LOOKS[trend];
  // A chevron fills only half of its icon's square.
  const size = Math.min(LARGEST_CHEVRON, Math.round(1.6 * thickness));
  return (
    <View
      accessible
      role="img"
      aria-label={t(`live.trend.${trend}`)}
      style={[styles.rail, box, { backgroundColor }]}
    >
      {Array.from({ length: Math.abs(level) }, (_, i) => (
        <View key={i} style={{ width: size, marginVertical: -size / 4 }}>
          <Icon name={icon} size={size} color={LIVE_COLORS.page} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", borderRadius: 12 },
  upright: { marginVertical: 8 },
  flat: { flexDirection: "row" },
});
