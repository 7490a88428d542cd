import { memo, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { CarDot, LineBadge } from "./MapMarks.js";
import { boundsOf } from "./mapView.js";

const CENTRE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const placeOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lon: coordinate.longitude,
});

const cornersOf = (places, smallestSpanM) => {
  const { plane, x, y, widthM, heightM } = boundsOf(places, smallestSpanM);
  return [-0.5, 0.5].map((side) =>
    toCoordinate(plane.toLatLon(x + side * widthM, y + side * heightM)),
  );
};

const Stroke = memo(function Stroke({ points, isClosed, color, width }) {
  const coordinates = (isClosed ? [...points, points[0]] : points).map(toCoordinate);
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={width} />;
});

/** The platform's own map, with aerial pictures to place lines by. */
export const TiledMap = (props) => {
  const { places, padding, outline, paths, lines, dots, pin, interactive, numbered } = props;
  const { isOpen, smallestSpanM, onPress, onLinePress, onLineDrag } = props;
  const theme = usePalette();
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Once the driver has moved the map, a card that changes height must not move it back.
  const pannedPlaces = useRef(null);
  const corners = useMemo(() => cornersOf(places, smallestSpanM), [places, smallestSpanM]);

  useEffect(() => {
    if (!isReady || !hasSize || pannedPlaces.current === corners) return;
    map.current.fitToCoordinates(corners, { edgePadding: padding, animated: false });
  }, [isReady, hasSize, corners, padding]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      initialRegion={{ ...toCoordinate(places[0]), latitudeDelta: 0.02, longitudeDelta: 0.02 }}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={() => setHasSize(true)}
      onPanDrag={() => (pannedPlaces.current = corners)}
      onPress={(event) => event.nativeEvent.action !== "marker-press" && onPress?.(placeOf(event))}
    >
      {outline?.length > 1 && (
        <Stroke points={outline} isClosed={!isOpen} color="#FFFFFFB0" width={5} />
      )}
      {paths.map(({ id, points, color, width = 3 }) => (
        <Stroke key={id} points={points} color={color} width={width} />
      ))}
      {lines.map(
        ({ key, ends, color }) =>
          ends && <Stroke key={key} points={ends} color={color} width={4} />,
      )}
      {numbered &&
        lines.map((line) => (
          <Marker
            key={`${line.key} ${line.isSelected} ${line.headingDeg}`}
            accessibilityLabel={line.label}
            coordinate={toCoordinate(line.centre)}
            anchor={CENTRE}
            draggable={Boolean(onLineDrag)}
            stopPropagation
            onPress={() => onLinePress?.(line.address)}
            onDragEnd={(event) => onLineDrag(line.address, placeOf(event))}
          >
            <LineBadge line={line} />
          </Marker>
        ))}
      {pin && <Marker coordinate={toCoordinate(pin)} pinColor={theme.tones.info.fill} />}
      {dots.map((dot, index) => (
        <Marker key={dot.id} coordinate={toCoordinate(dot)} anchor={CENTRE} zIndex={1 + index}>
          <CarDot color={dot.color} size={dot.size} />
        </Marker>
      ))}
    </MapView>
  );
};
