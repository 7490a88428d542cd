import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { formatLength, lengthIn } from "../../../core/utils/format.js";
import { usePalette, useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, IconButton } from "../common/index.js";
import { DrawnLayers } from "./DrawnLayers.js";
import { LineHandle } from "./LineHandle.js";
import { CarDot, DOT_SIZE } from "./MapMarks.js";
import { boundsOf, fittedView, fromScreen, toScreen, zoomedView } from "./mapView.js";

const SMALLEST_CELL = 48;
// In metres or feet.
const CELLS = [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000];

const MapButtons = ({ padding, cellM, onZoom, onFit }) => {
  const { t } = useTranslation("tracks");
  const theme = usePalette();
  const units = useUnits();
  return (
    <View style={[styles.buttons, { bottom: padding.bottom - 16, right: padding.right - 8 }]}>
      <AppText variant="caption">{t("map.grid", { length: formatLength(cellM, units) })}</AppText>
      <View style={[styles.pill, { backgroundColor: theme.card, borderColor: theme.border }]}>
        <IconButton repeats icon="minus" label={t("map.zoomOut")} onPress={() => onZoom(0.5)} />
        <IconButton icon="fit-to-screen-outline" label={t("map.fit")} onPress={onFit} />
        <IconButton repeats icon="plus" label={t("map.zoomIn")} onPress={() => onZoom(2)} />
      </View>
    </View>
  );
};

const Canvas = ({ size, places, padding, dots, interactive, smallestSpanM, ...scene }) => {
  const { lines, numbered, onPress, onLinePress, onLineDrag } = scene;
  const bounds = useMemo(() => boundsOf(places, smallestSpanM), [places, smallestSpanM]);
  const { plane } = bounds;
  const fitted = useMemo(() => {
    const clearOfButtons = { ...padding, bottom: padding.bottom + (interactive ? 44 : 0) };
    return fittedView(bounds, size, clearOfButtons);
  }, [bounds, size, padding, interactive]);

  // The driver's own view lasts until there is something else to show.
  const [moved, setMoved] = useState(null);
  const viewAfter = (change) => (change?.bounds === bounds ? change.view : fitted);
  const view = viewAfter(moved);
  const move = (next) => setMoved((last) => ({ bounds, view: next(viewAfter(last)) }));
  const zoom = (factor, focus) => move((old) => zoomedView(old, factor, focus));

  const gestures = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) =>
          move((old) => ({ ...old, left: old.left + changeX, top: old.top + changeY })),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY })),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd((point, isTap) => isTap && onPress?.(fromScreen(plane, view, point))),
  );

  const unitM = 1 / lengthIn(useUnits(), 1);
  const cellM = interactive
    ? unitM * (CELLS.find((cell) => cell * unitM * view.scale >= SMALLEST_CELL) ?? CELLS.at(-1))
    : null;
  const { outline, isOpen, paths, pin } = scene;
  const layers = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <DrawnLayers
        {...{ plane, view, size, cellM, outline, isOpen, paths, lines, pin, numbered }}
      />
    </View>
  );
  const selected = lines.find(({ isSelected }) => isSelected);
  const zoomFocus = selected
    ? toScreen(plane, view, selected.centre)
    : { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };

  return (
    <>
      {interactive ? <GestureDetector gesture={gestures}>{layers}</GestureDetector> : layers}
      {numbered &&
        lines.map((line) => (
          <LineHandle
            key={line.key}
            line={line}
            at={toScreen(plane, view, line.centre)}
            onPress={onLinePress && (() => onLinePress(line.address))}
            onDrop={onLineDrag && ((to) => onLineDrag(line.address, fromScreen(plane, view, to)))}
          />
        ))}
      {dots.map(({ size = DOT_SIZE, ...dot }) => {
        const { x, y } = toScreen(plane, view, dot);
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          <View
            key={dot.id}
            testID={`map-dot-${dot.id}`}
            style={[styles.dot, { transform, left: -size / 2, top: -size / 2 }]}
          >
            <CarDot color={dot.color} size={size} />
          </View>
        );
      })}
      {interactive && (
        <MapButtons
          {...{ padding, cellM }}
          onZoom={(factor) => zoom(factor, zoomFocus)}
          onFit={() => setMoved(null)}
        />
      )}
    </>
  );
};

/** The map drawn with SVG, which needs no network and no key. */
export const DrawnMap = (props) => {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={measure}>
      {size?.width > 0 && <Canvas size={size} {...props} />}
    </View>
  );
};

const styles = StyleSheet.create({
  dot: { position: "absolute", pointerEvents: "none" },
  buttons: {
    position: "absolute",
    zIndex: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    pointerEvents: "box-none",
  },
  pill: { flexDirection: "row", borderRadius: 12, borderWidth: 1 },
});
