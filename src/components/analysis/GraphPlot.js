import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "../common/index.js";
import { CornerBands } from "./CornerBands.js";
import { formatGraphValue } from "./labels.js";
import { plotPath } from "./plotPath.js";
import { plotScale } from "./plotScale.js";

export const PLOT_HEIGHT = 116;
// A label that needs more room runs on over the plot.
export const SCALE_WIDTH = 32;
const INSET = { top: 7, bottom: 21 };
const TICK_HEIGHT = 14;
// Dashes tell the laps apart for those who cannot tell the colours.
export const LAP_DASHES = [undefined, undefined, "6 3", "2 3"];

/**
 * A graph from `from` to `to`, with a bar at each lap's place in `marks`. It is drawn once, and the
 * cursor moves over it.
 */
export const GraphPlot = memo(function GraphPlot({ graph, from, to, corners, marks, width }) {
  const { series, border, card } = usePalette();
  const { low, high, ticks, decimals } = plotScale(graph, from, to);
  const floor = PLOT_HEIGHT - INSET.bottom;
  const toX = (x) => ((x - from) / (to - from)) * width;
  const toY = (y) => floor - ((y - low) / (high - low)) * (floor - INSET.top);
  return (
    <>
      <CornerBands {...{ corners, from, to, width }} />
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={ticks.map((y) => `M0 ${toY(y)}H${width}`).join("")} stroke={border} />
        {graph.lines.map((line, index) => (
          <Path
            key={index}
            d={
              plotPath(line, { from, to, toX, toY }) +
              (marks?.[index] ? `M${toX(marks[index])} 0V${floor}` : "")
            }
            fill="none"
            stroke={series[index]}
            strokeWidth={1.75}
            strokeLinejoin="round"
            strokeDasharray={LAP_DASHES[index]}
          />
        ))}
      </Svg>
      {ticks.map((y, index) => (
        <AppText
          key={index}
          variant="caption"
          allowFontScaling={false}
          style={[styles.tick, { top: toY(y) - TICK_HEIGHT / 2, backgroundColor: `${card}D9` }]}
        >
          {formatGraphValue({ ...graph, decimals }, y)}
        </AppText>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  tick: {
    position: "absolute",
    left: -SCALE_WIDTH,
    fontSize: 11,
    lineHeight: TICK_HEIGHT,
  },
});
