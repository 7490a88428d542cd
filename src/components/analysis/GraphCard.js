import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Card, Row } from "../common/index.js";
import { GraphPlot, GraphScale, PLOT_HEIGHT } from "./GraphPlot.js";
import { formatGraphValue } from "./labels.js";
import { LapMark } from "./LapMark.js";
import { ScrubArea } from "./ScrubArea.js";

/** One channel of every lap, with each lap's value at the cursor. */
export const GraphCard = ({ graph, cursor, cursorText }) => {
  const { t } = useTranslation("analysis");
  const name = graph.isDelta ? t("panes.delta") : graph.label;
  const lacksLaps = graph.isDelta && graph.lines.length < 2;
  const absence = lacksLaps ? "graph.needsTwoLaps" : graph.isEmpty && "graph.noData";
  const values = cursor.valuesOf(graph).map((value) => formatGraphValue(graph, value));

  return (
    <Card testID={`graph-${name}`} style={styles.card}>
      <AppText variant="strong">
        {name}{" "}
        <AppText variant="secondary">
          {graph.isDelta ? t("graph.deltaTo", graph.reference) : graph.unit}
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
        <Row style={styles.plotRow}>
          <GraphScale graph={graph} />
          <ScrubArea
            label={t("graph.label", { name })}
            valueText={`${cursorText}: ${values.join(", ")}`}
            share={cursor.share}
            onScrub={cursor.setShare}
            style={styles.plot}
          >
            {(width) => <GraphPlot graph={graph} length={cursor.length} width={width} />}
          </ScrubArea>
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 12, gap: 4 },
  values: { gap: 0 },
  // A fixed share each, so that nothing moves under the finger as the figures change width.
  value: { width: "25%", minWidth: 64, gap: 4 },
  digits: { fontVariant: ["tabular-nums"] },
  plotRow: { gap: 0 },
  plot: { flex: 1, height: PLOT_HEIGHT },
});
