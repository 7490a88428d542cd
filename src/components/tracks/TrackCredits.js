import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { DATA_SETS } from "../../../core/tracks/dataSets.js";
import { AppText, Button, Card, Row, Section } from "../common/index.js";

export const TrackCredits = () => {
  const { t } = useTranslation("tracks", { keyPrefix: "credits" });
  const link = (label, url) => (
    <Button
      role="link"
      variant="plain"
      icon="open-in-new"
      label={label}
      onPress={() => Linking.openURL(url)}
    />
  );
  return (
    <Section title={t("title")}>
      <AppText variant="secondary">{t("modified")}</AppText>
      {Object.entries(DATA_SETS).map(([name, { credit, url, licence, licenceUrl }]) => (
        <Card key={name} size="row" style={styles.card}>
          <AppText variant="strong">{credit}</AppText>
          <AppText variant="secondary">{t(name)}</AppText>
          <Row wrap>
            {link(t("source"), url)}
            {link(licence, licenceUrl)}
          </Row>
        </Card>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({ card: { gap: 2, paddingBottom: 4 } });
