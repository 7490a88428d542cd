import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { verdictOf } from "../../../core/analysis/corner/verdict.js";
import { formatDelta } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Card } from "../common/index.js";

/** What the corner cost, and why. */
export const CornerVerdict = ({ closeUp }) => {
  const { t } = useTranslation("analysis");
  const units = useUnits();
  const [ownMs, rivalMs] = closeUp.timesMs;
  const isLoss = ownMs > rivalMs;
  return (
    <Card size="hero" style={styles.card}>
      <AppText testID="corner-loss" variant="figure" tone={isLoss ? "danger" : "success"}>
        {formatDelta(ownMs - rivalMs)}{" "}
        <AppText variant="secondary" style={styles.unit}>
          {t(isLoss ? "corner.lost" : "corner.gained")}
        </AppText>
      </AppText>
      <AppText testID="corner-verdict" variant="strong" aria-live="polite">
        {verdictOf(closeUp, units)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 4 }, unit: { lineHeight: undefined } });
