import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { valueAt } from "../../../core/analysis/series.js";
import { AppText, Card, Row } from "../common/index.js";
import { GraphPlot, PLOT_HEIGHT, SCALE_WIDTH } from "./GraphPlot.js";
import { formatGraphValue, lapWording } from "./labels.js";
import { LapMark } from "./LapMark.js";
import { ScrubArea } from "./ScrubArea.js";

/** One channel of every lap, with each lap's value at the cursor. */
export const GraphCard = ({ graph, cursor, cursorText, marks }) => {
  const { t } = useTranslation("analysis");
  const { from, to, x, corners } = cursor;
  const name = graph.isDelta ? t("panes.delta") : graph.label;
  const lacksLaps = graph.isDelta && graph.lines.length < 2;
  const absence = lacksLaps ? "graph.needsTwoLaps" : graph.isEmpty && "graph.noData";
  const values = graph.lines.map(({ xs, ys }) => formatGraphValue(graph, valueAt(xs, ys, x)));

  return (
    <Card testID={`graph-${name}`} style={styles.card}>
      <AppText variant="strong">
        {name}{" "}
        <AppText variant="secondary">
          {graph.isDelta ? t("graph.deltaTo", lapWording(graph.reference)) : graph.unit}
        </AppText>
      </AppText>
      {!absence && (
        <Row wrap style={styles.values}>
          {values.map((value, index) =>
            graph.isDelta && index === 0 ? null : (
              <Row key={index} style={styles.value}>
                <LapMark index={index} />
                <AppText
                  testID="cursor-value"
                  variant="secondary"
                  tone="plain"
                  style={styles.digits}
                >
                  {value}
                </AppText>
              </Row>
            ),
          )}
        </Row>
      )}
      {absence ? (
        <AppText variant="secondary">{t(absence)}</AppText>
      ) : (
        <ScrubArea
          label={t("graph.label", { name })}
          valueText={`${cursorText}: ${values.join(", ")}`}
          share={(x - from) / (to - from)}
          onScrub={cursor.scrub}
          onPinch={cursor.pinch}
          style={styles.plot}
        >
          {(width) => <GraphPlot {...{ graph, from, to, corners, marks, width }} />}
        </ScrubArea>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 6, gap: 2 },
  values: { gap: 0 },
  // A fixed share each, so that nothing moves under the finger as the figures change width.
  value: { minWidth: "25%", gap: 4, paddingRight: 4 },
  digits: { fontVariant: ["tabular-nums"] },
  plot: { height: PLOT_HEIGHT, marginLeft: SCALE_WIDTH },
});
