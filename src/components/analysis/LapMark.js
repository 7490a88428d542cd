import { memo } from "react";
import Svg, { Line } from "react-native-svg";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { LAP_DASHES } from "./GraphPlot.js";

/** A piece of the line that the lap at `index` is drawn with. */
export const LapMark = memo(function LapMark({ index }) {
  const { series } = usePalette();
  return (
    <Svg aria-hidden width={15} height={4}>
      <Line
        x1={0}
        x2={15}
        y1={2}
        y2={2}
        stroke={series[index]}
        strokeWidth={4}
        strokeDasharray={LAP_DASHES[index]}
      />
    </Svg>
  );
});
