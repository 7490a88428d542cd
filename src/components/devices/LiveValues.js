import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeChannel } from "../../../core/model/channels.js";
import { formatNumber, formatSpeed } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Card, Row, Section } from "../common/index.js";

export const LiveValues = ({ values }) => {
  const { t } = useTranslation("devices");
  const units = useUnits();
  const tiles = Object.entries(values).map(([name, value]) => {
    const { label, unit, decimals } = describeChannel(name);
    const text =
      unit === "km/h" ? formatSpeed(value, units) : `${formatNumber(value, decimals)} ${unit}`;
    return (
      <Card key={name} testID={`value-${name}`} style={styles.tile}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="figure">{text}</AppText>
      </Card>
    );
  });
  return (
    <Section title={t("values.title")}>
      {tiles.length === 0 && <AppText variant="secondary">{t("values.none")}</AppText>}
      <Row wrap style={styles.grid}>
        {tiles}
      </Row>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: "stretch" },
  tile: { flexBasis: "45%", flexGrow: 1, gap: 2 },
});
