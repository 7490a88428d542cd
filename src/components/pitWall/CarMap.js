import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "../common/index.js";
import { boundsOf, fittedView, pathData, toScreen } from "../map/mapView.js";

const HEIGHT = 220;
const MARGIN = 18;
const PADDING = { left: MARGIN, right: MARGIN, top: MARGIN, bottom: MARGIN };
const CAR_RADIUS = 8;

const within = (value, size) => Math.min(size - CAR_RADIUS, Math.max(CAR_RADIUS, value));

const Drawing = ({ shape, isClosed, place, isCurrent, width }) => {
  const { muted, card, tones } = usePalette();
  const { plane, view, path } = useMemo(() => {
    const bounds = boundsOf(shape);
    return {
      plane: bounds.plane,
      view: fittedView(bounds, { width, height: HEIGHT }, PADDING),
      path: pathData(bounds.plane, shape, isClosed),
    };
  }, [shape, isClosed, width]);
  const car = place && toScreen(plane, view, place);
  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <Path
        d={path}
        transform={`translate(${view.left} ${view.top}) scale(${view.scale})`}
        fill="none"
        stroke={muted}
        strokeWidth={3 / view.scale}
        strokeLinejoin="round"
      />
      {car && (
        <Circle
          cx={within(car.x, width)}
          cy={within(car.y, HEIGHT)}
          r={CAR_RADIUS}
          fill={isCurrent ? tones.info.fill : card}
          stroke={isCurrent ? card : muted}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
};

/** The car on the track's outline, or on its own trail. Drawn, so that it costs no map tiles. */
export const CarMap = ({ car }) => {
  const { t } = useTranslation("streaming");
  const { field } = usePalette();
  const [width, setWidth] = useState(0);
  const { outline, trail, place, isPointToPoint } = car;
  const shape = outline.length > 0 ? outline : trail;
  return (
    <View
      accessible
      role="img"
      aria-label={t("wall.map")}
      style={[styles.map, { backgroundColor: field }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {shape.length === 0 && <AppText variant="secondary">{t("wall.noPlace")}</AppText>}
      {shape.length > 0 && width > 0 && (
        <Drawing
          shape={shape}
          isClosed={shape === outline && !isPointToPoint}
          place={place}
          isCurrent={car.standing === "live" && car.hasFix}
          width={width}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: RADIUS.row, alignItems: "center", justifyContent: "center" },
});
