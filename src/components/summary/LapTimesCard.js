import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { bestLap, lapsSameWayAs } from "../../../core/model/lap.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { FONTS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { Card, Section } from "../common/index.js";

const HEIGHT = 180;
const PADDING = 8;
const MOST_DOTS = 40;
const MOST_POINTS = 160;

/** A long race has more laps than the chart has room for, so each run of them shows its best. */
const pointsOf = (laps) => {
  const valid = lapsSameWayAs(bestLap(laps), laps).filter((lap) => lap.valid);
  const run = Math.ceil(valid.length / MOST_POINTS);
  return Array.from({ length: Math.ceil(valid.length / run) }, (_, i) => {
    const best = bestLap(valid.slice(i * run, (i + 1) * run));
    return { lap: String(best.number), seconds: best.timeMs / 1000 };
  });
};

export const LapTimesCard = ({ laps }) => {
  const { t } = useTranslation("summary");
  const { card, border, muted, series } = usePalette();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => pointsOf(laps), [laps]);
  if (points.length < 2) return null;

  const times = points.map(({ seconds }) => seconds);
  const [fastest, slowest] = [Math.min(...times), Math.max(...times)];
  const margin = Math.max(0.1, (slowest - fastest) / 10);
  const label = (seconds) => formatLapTime(seconds * 1000, 1);
  return (
    <Section title={t("lapTimes")}>
      <Card
        style={styles.card}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * PADDING - 2)}
      >
        {width > 0 && (
          <LineChart
            data={points}
            xKey="lap"
            yKey="seconds"
            width={width}
            height={HEIGHT}
            yDomain={{ min: fastest - margin, max: slowest + margin }}
            formatYLabel={label}
            showDots={points.length <= MOST_DOTS}
            showHorizontalGridLines
            labelStrategy="skip"
            legend={false}
            accessibilityLabel={t("chartLabel", {
              fastest: label(fastest),
              slowest: label(slowest),
            })}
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
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { padding: PADDING, minHeight: HEIGHT + 2 * PADDING + 2 },
});
