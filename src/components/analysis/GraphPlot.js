import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "../common/index.js";
import { formatGraphValue } from "./labels.js";
import { plotPath } from "./plotPath.js";

export const PLOT_HEIGHT = 112;
const INSET = 8;
const SCALE_WIDTH = 44;
// Dashes tell the laps apart for those who cannot tell the colours.
export const LAP_DASHES = [undefined, undefined, "6 3", "2 3"];

/** The lines of a graph. They are drawn once, and the cursor moves over them. */
export const GraphPlot = memo(function GraphPlot({ graph, length, width }) {
  const { series, border } = usePalette();
  const { low, high } = graph;
  const toX = (x) => (x / length) * width;
  const toY = (y) =>
    INSET + (PLOT_HEIGHT - 2 * INSET) * (high > low ? (high - y) / (high - low) : 0.5);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {[...new Set([low, high])].map((y) => (
        <Line key={y} x1={0} x2={width} y1={toY(y)} y2={toY(y)} stroke={border} />
      ))}
      {graph.lines.map((line, index) => (
        <Path
          key={index}
          d={plotPath(line, toX, toY)}
          fill="none"
          stroke={series[index]}
          strokeWidth={1.75}
          strokeLinejoin="round"
          strokeDasharray={LAP_DASHES[index]}
        />
      ))}
    </Svg>
  );
});

export const GraphScale = memo(function GraphScale({ graph }) {
  const ends = graph.high > graph.low ? [graph.high, graph.low] : [graph.low];
  return (
    <View style={[styles.scale, ends.length === 1 && styles.flat]}>
      {ends.map((value) => (
        <AppText key={value} variant="caption" maxFontSizeMultiplier={1} numberOfLines={1}>
          {formatGraphValue(graph, value)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  scale: { width: SCALE_WIDTH, height: PLOT_HEIGHT, justifyContent: "space-between" },
  flat: { justifyContent: "center" },
});
