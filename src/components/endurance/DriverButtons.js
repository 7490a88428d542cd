import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { HEADER_HEIGHT, LIVE_COLORS } from "../recording/liveLook.js";

const [GAP, LEAST_WIDTH, ONE_ROW_HEIGHT] = [8, 120, 76];

const questionOf = ({ isHalted, pitMs }) => {
  if (!isHalted) return "whoDrives";
  return pitMs === null ? "whoStarts" : "whoIsNext";
};

/** One button for each driver, sized for a glove, in as few rows as `width` allows. */
export const DriverButtons = ({ drivers, width, onChoose }) => {
  const { t } = useTranslation("endurance");
  const current = useLive((live) => live.driver);
  const question = t(`live.${useLive(questionOf)}`);
  const rows = Math.ceil(drivers.length / Math.floor(width / LEAST_WIDTH));
  const columns = Math.ceil(drivers.length / rows);
  const box = {
    width: Math.floor((width + GAP) / columns - GAP),
    height: rows > 1 ? HEADER_HEIGHT : ONE_ROW_HEIGHT,
  };
  return (
    <View role="radiogroup" aria-label={question} style={styles.group}>
      <LiveLabel maxFontSizeMultiplier={1}>{question}</LiveLabel>
      <View style={styles.buttons}>
        {drivers.map((driver) => (
          <Touchable
            key={driver}
            role="radio"
            aria-checked={driver === current}
            onPress={() => onChoose(driver)}
            style={[styles.button, box, driver === current && styles.current]}
          >
            <LiveLabel
              size={driver.length > box.width / 20 ? 17 : 26}
              color={driver === current ? LIVE_COLORS.page : LIVE_COLORS.text}
              numberOfLines={2}
              selectable={false}
              maxFontSizeMultiplier={1}
              style={styles.name}
            >
              {driver}
            </LiveLabel>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 3 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  button: {
    paddingHorizontal: 6,
    borderRadius: 16,
    justifyContent: "center",
    backgroundColor: LIVE_COLORS.rule,
  },
  current: { backgroundColor: LIVE_COLORS.text },
  name: { textAlign: "center" },
});
