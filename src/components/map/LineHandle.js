import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { BADGE_TARGET, LineBadge } from "./MapMarks.js";

const AT_REST = { x: 0, y: 0 };

/** A line's badge at the screen point `at`. It can be pressed, and dragged to another point. */
export const LineHandle = ({ line, at, onPress, onDrop }) => {
  const [drag, setDrag] = useState(AT_REST);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(onDrop))
    .minDistance(4)
    .onUpdate((event) => setDrag({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isDropped) => {
      if (isDropped) onDrop({ x: at.x + event.translationX, y: at.y + event.translationY });
    })
    .onFinalize(() => setDrag(AT_REST));

  const corner = { left: at.x - BADGE_TARGET / 2, top: at.y - BADGE_TARGET / 2 };
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.handle, corner, line.isSelected && styles.raised]}>
        <Pressable
          accessibilityRole={onPress ? "button" : "image"}
          accessibilityLabel={line.label}
          aria-selected={line.isSelected}
          onPress={onPress}
          style={{ transform: [{ translateX: drag.x }, { translateY: drag.y }] }}
        >
          <LineBadge line={line} />
        </Pressable>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: { position: "absolute" },
  raised: { zIndex: 1 },
});
