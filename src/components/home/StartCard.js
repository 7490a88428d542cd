import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, IconSquare, Row } from "../common/index.js";

/** The way to a session. A newcomer is also told what it is for. */
export const StartCard = ({ isFirst, onStart }) => {
  const { t } = useTranslation("home");
  const button = (
    <Button label={t("newSession")} icon="flag-checkered" style={styles.start} onPress={onStart} />
  );
  if (!isFirst) return button;
  return (
    <Card size="hero" style={styles.card}>
      <Row style={styles.card}>
        <IconSquare name="timer-outline" size={56} />
        <View style={styles.pitch}>
          <AppText variant="strong">{t("ready")}</AppText>
          <AppText variant="secondary">{t("readyWhy")}</AppText>
        </View>
      </Row>
      {button}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
  pitch: { flex: 1, gap: 4 },
  start: { minHeight: 56 },
});
