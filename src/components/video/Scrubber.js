import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TOUCH_SIZE } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";

const THUMB = 20;
const SCREEN_READER_STEP_MS = 5000;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export const Scrubber = ({ label, valueText, valueMs, lengthMs, onChange }) => {
  const { border, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const follow = ({ x }) => onChange(((x - THUMB / 2) / (width - THUMB)) * lengthMs);
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-4, 4]).runOnJS(true).onUpdate(follow).onEnd(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );
  const left = (valueMs / lengthMs) * Math.max(0, width - THUMB);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lengthMs}
        aria-valuenow={Math.round(valueMs)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(
            valueMs + (nativeEvent.actionName === "increment" ? 1 : -1) * SCREEN_READER_STEP_MS,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.rail, { backgroundColor: border }]}>
          <View
            style={[styles.rail, { width: left + THUMB / 2, backgroundColor: tones.info.fill }]}
          />
        </View>
        <View style={[styles.thumb, { left, backgroundColor: tones.info.fill }]} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH_SIZE, justifyContent: "center" },
  rail: { height: 6, borderRadius: 3 },
  thumb: { position: "absolute", width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
});
