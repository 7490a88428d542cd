import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Card, Icon, Touchable } from "../common/index.js";
import { ExportLogModal } from "./ExportLogModal.js";

/** A bar under the laps, so that they come first and the actions stay in reach. */
export const SessionActions = ({ session, onAnalyse }) => {
  const { t } = useTranslation("summary");
  const navigation = useNavigation();
  const [isExporting, setExporting] = useState(false);
  const opens = (route) => () => navigation.navigate(route, { sessionId: session.id });
  const actions = {
    analyse: { icon: "chart-line", onPress: onAnalyse, disabled: session.lapCount === 0 },
    video: { icon: "video", onPress: opens("SessionVideo") },
    exportVideo: { icon: "movie-open", onPress: opens("ExportVideo") },
    exportLog: { icon: "file-export", onPress: () => setExporting(true) },
  };
  return (
    <Card size="hero" style={styles.bar}>
      {Object.entries(actions).map(([name, { icon, ...press }]) => (
        <Touchable key={name} aria-label={t(name)} style={styles.action} {...press}>
          <Icon name={icon} />
          <AppText variant="caption" tone="info" centered maxFontSizeMultiplier={1.3}>
            {t(name)}
          </AppText>
        </Touchable>
      ))}
      {isExporting && <ExportLogModal sessionId={session.id} onClose={() => setExporting(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 0, padding: 0 },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, paddingVertical: 10 },
});
