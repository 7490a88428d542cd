import { StyleSheet } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { formatLapTime } from "../../../core/utils/format.js";
import { FONTS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useContentWidth } from "../../hooks/summary/useContentWidth.js";
import { Card } from "../common/index.js";

const HEIGHT = 180;
const [PADDING, BORDER] = [8, 1];
const MOST_DOTS = 40;
const MOST_POINTS = 120;

/** With more times than the chart has room for, each run of them shows its best. */
const thinned = (times) => {
  const run = Math.ceil(times.length / MOST_POINTS);
  return Array.from({ length: Math.ceil(times.length / run) }, (_, i) =>
    times.slice(i * run, (i + 1) * run).reduce((a, b) => (b.timeMs < a.timeMs ? b : a)),
  );
};

/** Two or more `times`, each with a `timeMs`. `describe` words `{fastest, slowest}` for a screen reader. */
export const TimeChart = ({ times, labelOf, describe }) => {
  const { card, border, muted, series } = usePalette();
  const width = useContentWidth() - 2 * (PADDING + BORDER);
  const shown = thinned(times);
  const seconds = shown.map(({ timeMs }) => timeMs / 1000);
  const [fastest, slowest] = [Math.min(...seconds), Math.max(...seconds)];
  const margin = Math.max(0.1, (slowest - fastest) / 10);
  const label = (value) => formatLapTime(value * 1000, slowest - fastest < 0.5 ? 2 : 1);
  return (
    <Card testID="time-chart" style={styles.card}>
      <LineChart
        data={seconds.map((value, index) => ({ place: String(index), value }))}
        xKey="place"
        yKey="value"
        width={width}
        height={HEIGHT}
        yDomain={{ min: fastest - margin, max: slowest + margin }}
        formatXLabel={(place) => labelOf(shown[place])}
        formatYLabel={label}
        showDots={shown.length <= MOST_DOTS}
        showHorizontalGridLines
        labelStrategy="skip"
        legend={false}
        accessibilityLabel={describe({ fastest: label(fastest), slowest: label(slowest) })}
        theme={{
          background: card,
          plotBackground: card,
          grid: border,
          axis: border,
          text: muted,
          mutedText: muted,
          series,
          typography: { fontFamily: FONTS.medium },
        }}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: PADDING } });
