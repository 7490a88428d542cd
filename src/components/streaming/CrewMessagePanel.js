import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LIVE_COLORS } from "../recording/liveLook.js";

const WORDS = { color: LIVE_COLORS.page, maxFontSizeMultiplier: 1, selectable: false };
/** A message of this many letters gets the full size. A longer one fills the same area. */
const FEW_LETTERS = 12;

/** A pit board over the delta, while the cockpit holds a message or until it is tapped. */
export const CrewMessagePanel = ({ size }) => {
  const { t } = useTranslation("streaming");
  const message = useLive((live) => live.crewMessage);
  const [dismissedId, dismiss] = useState(null);
  if (!message || message.id === dismissedId) return null;
  const { id, from, text } = message;
  return (
    <View role="alert" style={styles.cover}>
      <Touchable testID="crew-message" onPress={() => dismiss(id)} style={styles.board}>
        <LiveLabel
          {...WORDS}
          size={size * Math.min(1, Math.sqrt(FEW_LETTERS / text.length))}
          numberOfLines={5}
          style={styles.text}
        >
          {text}
        </LiveLabel>
        <LiveLabel {...WORDS} style={styles.text}>
          {t("timer.from", { from })}
        </LiveLabel>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, paddingVertical: 6, backgroundColor: LIVE_COLORS.page },
  board: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 16,
    overflow: "hidden",
    backgroundColor: LIVE_COLORS.text,
  },
  text: { flexShrink: 0, textAlign: "center" },
});
