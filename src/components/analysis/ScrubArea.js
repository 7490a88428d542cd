import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "../../../core/timing/numbers.js";
import { usePalette } from "../../contexts/PreferencesContext.js";

const STEPS = { increment: 0.01, decrement: -0.01, ArrowRight: 0.01, ArrowLeft: -0.01 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

// Apart from the cursor, since a detector sets its gestures up again whenever it is drawn.
const TouchSurface = memo(function TouchSurface({ width, onScrub, onPinch }) {
  const shareAt = (x) => clamp(x / Math.max(1, width), 0, 1);
  const follow = ({ x }) => onScrub(shareAt(x));
  const drag = Gesture.Pan().maxPointers(1).activeOffsetX([-4, 4]).failOffsetY([-12, 12]);
  const gesture = Gesture.Race(
    drag.runOnJS(true).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onStart(follow),
    Gesture.Pinch()
      .enabled(Boolean(onPinch))
      .runOnJS(true)
      .onChange(({ scaleChange, focalX }) => onPinch(scaleChange, shareAt(focalX))),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/**
 * Carries the cursor, at `share` of its width. A sideways drag or a tap moves it, and an upward
 * drag is left to the page. A key may step it past an edge. `children` is a function of the width.
 */
export const ScrubArea = ({ label, valueText, share, onScrub, onPinch, style, children }) => {
  const { text } = usePalette();
  const [width, setWidth] = useState(0);
  const step = (action) => STEPS[action] && onScrub(share + STEPS[action]);

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * share)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={style}
    >
      <View style={styles.drawing}>{width > 0 && children(width)}</View>
      <View
        style={[
          styles.cursor,
          { backgroundColor: text, transform: [{ translateX: share * width }] },
        ]}
      />
      <TouchSurface {...{ width, onScrub, onPinch }} />
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
  cursor: { position: "absolute", top: 0, bottom: 0, left: -1, width: 2, pointerEvents: "none" },
});
