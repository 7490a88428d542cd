import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeChannel } from "../../../core/model/channels.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Card, Row, Section } from "../common/index.js";
import { formatChannel } from "./deviceLooks.js";

export const LiveValues = ({ values }) => {
  const { t } = useTranslation("devices");
  const units = useUnits();
  const tiles = Object.entries(values).map(([name, value]) => (
    <Card key={name} testID={`value-${name}`} style={styles.tile}>
      <AppText variant="secondary">{describeChannel(name).label}</AppText>
      <AppText variant="figure">{formatChannel(name, value, units)}</AppText>
    </Card>
  ));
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
