import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Touchable } from "../common/index.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LIVE_COLORS } from "../recording/liveLook.js";

const WORDS = { color: LIVE_COLORS.text, maxFontSizeMultiplier: 1, selectable: false };
/** As shares of the font size. The area allows for the space that wrapping wastes. */
const LETTER = { width: 0.75, height: 1.5, area: 1.25 };

const sizeToFit = (text, { width, height }) => {
  const longestWord = Math.max(...text.split(" ").map((word) => word.length));
  return Math.min(
    height / LETTER.height,
    // A longer word is broken.
    width / (LETTER.width * Math.min(longestWord, 14)),
    Math.sqrt((width * height) / (LETTER.area * text.length)),
  );
};

/** A pit board over the delta, while the cockpit holds a message or until it is tapped. */
export const CrewMessagePanel = () => {
  const { t } = useTranslation("streaming");
  const { button } = usePalette();
  const message = useLive((live) => live.crewMessage);
  const [dismissedId, dismiss] = useState(null);
  const [room, setRoom] = useState(null);
  if (!message || message.id === dismissedId) return null;
  const { id, from, text } = message;
  return (
    <View role="alert" style={styles.cover}>
      <Touchable
        testID="crew-message"
        onPress={() => dismiss(id)}
        style={[styles.board, { backgroundColor: button }]}
      >
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          {room?.height > 0 && (
            <LiveLabel
              {...WORDS}
              size={sizeToFit(text, room)}
              numberOfLines={0}
              style={styles.text}
            >
              {text}
            </LiveLabel>
          )}
        </View>
        <LiveLabel {...WORDS} style={styles.text}>
          {t("timer.from", { from })}
        </LiveLabel>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, paddingVertical: 6, backgroundColor: LIVE_COLORS.page },
  board: { flex: 1, paddingHorizontal: 12, paddingBottom: 6, borderRadius: 16, overflow: "hidden" },
  room: { flex: 1, justifyContent: "center" },
  text: { flexShrink: 0, textAlign: "center" },
});
