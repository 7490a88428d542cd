import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { differencesOf, FIGURES, formatFigure } from "../../../core/analysis/corner/verdict.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { lapWording } from "../analysis/labels.js";
import { LapMark } from "../analysis/LapMark.js";
import { AppText, Card, Row } from "../common/index.js";

/** Both laps' braking points and speeds. A row says so when the two are too close to tell apart. */
export const CornerTable = ({ closeUp: { runs, figures, exitM } }) => {
  const { t } = useTranslation("analysis");
  const units = useUnits();
  if (!figures) return null;
  const differences = differencesOf(figures);
  const textOf = (name, value) =>
    formatFigure(name, name === "braking" ? exitM - value : value, units);

  return (
    <Card>
      <Row>
        <AppText style={styles.name} />
        {runs.map((run, index) => (
          <Row key={index} wrap style={[styles.cell, styles.heading]}>
            <LapMark index={index} />
            <AppText variant="caption">{t("lap", lapWording(run))}</AppText>
          </Row>
        ))}
      </Row>
      {FIGURES.map((name) => {
        const { by, isSure } = differences[name];
        return (
          <Row key={name} testID={`corner-${name}`}>
            <AppText variant="secondary" tone="plain" style={styles.name}>
              {t(`corner.${name}`)}
              {!isSure && Number.isFinite(by) && (
                <AppText variant="caption">{`\n${t("corner.withinError")}`}</AppText>
              )}
            </AppText>
            {figures.map((ofRun, index) => (
              <AppText key={index} variant={isSure ? "time" : "body"} style={styles.cell}>
                {textOf(name, ofRun[name]?.value)}
              </AppText>
            ))}
          </Row>
        );
      })}
      <AppText variant="caption">{t("corner.key")}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flex: 3 },
  cell: { flex: 2, textAlign: "right" },
  heading: { justifyContent: "flex-end", gap: 4 },
});
