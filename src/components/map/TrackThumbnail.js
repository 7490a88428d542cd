import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { Icon } from "../common/index.js";
import { boundsOf, pathData } from "./mapView.js";

const Shape = ({ track: { outline, finishLine }, size, color }) => {
  const { plane, x, y, widthM, heightM } = boundsOf(outline);
  const spanM = 1.25 * Math.max(widthM, heightM);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${x - spanM / 2} ${-y - spanM / 2} ${spanM} ${spanM}`}
    >
      <Path
        d={pathData(plane, outline, !finishLine)}
        fill="none"
        stroke={color}
        strokeWidth={(2 * spanM) / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

/** A track's shape for a list row, or a pin while its shape is unknown. */
export const TrackThumbnail = ({ track, size = 52 }) => {
  const theme = usePalette();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: theme.tones.info.tint }]}
    >
      {track?.outline?.length > 2 ? (
        <Shape track={track} size={size} color={theme.tones.info.text} />
      ) : (
        <Icon name={track?.startLine ? "flag-checkered" : "map-marker-outline"} size={size / 2.2} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { borderRadius: 12, alignItems: "center", justifyContent: "center" },
});
