import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLapTime } from "../../../core/utils/format.js";
import { AppText, Button, Card, IconSquare } from "../common/index.js";
import { UnofficialBadge } from "../tracks/UnofficialBadge.js";

/** Home's large card: the last session's best lap, and the way to the next one. */
export const StartCard = ({ lastSession, onStart }) => {
  const { t } = useTranslation("home");
  const hasTime = lastSession?.bestLapMs && !lastSession.options.logOnly;
  return (
    <Card size="hero" style={styles.card}>
      {hasTime ? (
        <View style={styles.result}>
          <AppText variant="secondary" centered>
            {t("lastSession")}
          </AppText>
          <AppText variant="hero" centered>
            {formatLapTime(lastSession.bestLapMs)}
          </AppText>
          <AppText variant="strong" centered numberOfLines={2}>
            {lastSession.track?.name}
          </AppText>
          <View>
            <UnofficialBadge track={lastSession.track} />
          </View>
        </View>
      ) : (
        <View style={styles.pitch}>
          <IconSquare name="timer-outline" size={56} />
          <AppText variant="section" centered>
            {t("ready")}
          </AppText>
          <AppText variant="secondary" centered>
            {t("readyWhy")}
          </AppText>
        </View>
      )}
      <Button label={t("newSession")} icon="flag-checkered" onPress={onStart} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 20, gap: 16 },
  result: { alignItems: "center", gap: 2 },
  pitch: { alignItems: "center", gap: 8 },
});
