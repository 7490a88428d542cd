import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatBytes } from "../../../core/utils/format.js";
import { useUsage } from "../../hooks/cloud/useDataUse.js";
import { AppText, Card, QueryView, Row, Section } from "../common/index.js";

const MONTHS_SHOWN = 12;

const monthName = (month) =>
  new Date(`${month}-15T12:00`).toLocaleDateString(undefined, { month: "long", year: "numeric" });

const Line = ({ cells: [name, ...figures], variant }) => (
  <Row accessible>
    <AppText variant={variant} style={styles.name}>
      {name}
    </AppText>
    {figures.map((figure, column) => (
      <AppText key={column} variant={variant} style={styles.figure}>
        {figure}
      </AppText>
    ))}
  </Row>
);

const sizes = (row) => [formatBytes(row.mobileBytes), formatBytes(row.unmeteredBytes)];

export const UsageLedger = () => {
  const { t } = useTranslation("cloud");
  return (
    <Section title={t("usage.title")}>
      <QueryView query={useUsage()}>
        {(months) =>
          months.slice(0, MONTHS_SHOWN).map((month) => (
            <Card key={month.month}>
              <Line
                variant="secondary"
                cells={[monthName(month.month), t("usage.mobile"), t("network.unmetered")]}
              />
              {month.kinds.map((row) => (
                <Line key={row.kind} cells={[t(`kinds.${row.kind}`), ...sizes(row)]} />
              ))}
              <Line variant="strong" cells={[t("usage.total"), ...sizes(month)]} />
            </Card>
          ))
        }
      </QueryView>
      <AppText variant="secondary">{t("usage.note")}</AppText>
    </Section>
  );
};

const styles = StyleSheet.create({
  name: { flex: 3 },
  figure: { flex: 2, textAlign: "right" },
});
