import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LETTER_WIDTH, LIVE_COLORS } from "../recording/liveLook.js";

const [GAP, PADDING, HEIGHT] = [6, 4, 76];
const NAME_SIZE = { least: 14, most: 28 };

const questionOf = ({ isHalted, pitMs }) => {
  if (!isHalted) return "whoDrives";
  return pitMs === null ? "whoStarts" : "whoIsNext";
};

/** What the buttons ask. */
export const DriverQuestion = () => {
  const { t } = useTranslation("endurance");
  return (
    <LiveLabel size={24} color={LIVE_COLORS.text} maxFontSizeMultiplier={1} style={styles.name}>
      {t(`live.${useLive(questionOf)}`)}
    </LiveLabel>
  );
};

const nameLook = (name, width) => {
  const words = name.split(" ");
  const fitting = width / (LETTER_WIDTH * Math.max(...words.map(({ length }) => length)));
  return {
    size: Math.min(NAME_SIZE.most, Math.max(NAME_SIZE.least, fitting)),
    // A word that is too long is cut short, not broken.
    numberOfLines: fitting < NAME_SIZE.least ? 1 : 2,
  };
};

/** One button for each driver, sized for a glove, in rows of at most `mostAcross`. */
export const DriverButtons = ({ drivers, width, mostAcross, onChoose }) => {
  const { t } = useTranslation("endurance");
  const current = useLive((live) => live.driver);
  const columns = Math.ceil(drivers.length / Math.ceil(drivers.length / mostAcross));
  const each = Math.floor((width + GAP) / columns - GAP);
  return (
    <View role="radiogroup" aria-label={t("drivers.title")} style={styles.buttons}>
      {drivers.map((driver) => (
        <Touchable
          key={driver}
          role="radio"
          aria-checked={driver === current}
          onPress={() => onChoose(driver)}
          style={[styles.button, { width: each }, driver === current && styles.current]}
        >
          <LiveLabel
            {...nameLook(driver, each - 2 * PADDING)}
            color={driver === current ? LIVE_COLORS.page : LIVE_COLORS.text}
            selectable={false}
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {driver}
          </LiveLabel>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  button: {
    height: HEIGHT,
    paddingHorizontal: PADDING,
    borderRadius: 16,
    justifyContent: "center",
    backgroundColor: LIVE_COLORS.rule,
  },
  current: { backgroundColor: LIVE_COLORS.text },
  name: { textAlign: "center" },
});
