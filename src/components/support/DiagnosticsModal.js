import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { AppText, SheetModal } from "../common/index.js";

/** Shown while `text` is set. */
export const DiagnosticsModal = ({ text, ...props }) => {
  const { t } = useTranslation("support");
  return (
    <SheetModal visible={Boolean(text)} title={t("diagnostics.previewTitle")} {...props}>
      <AppText variant="secondary">{t("diagnostics.previewNote")}</AppText>
      <AppText selectable testID="diagnostics-text" style={styles.report}>
        {text}
      </AppText>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  report: {
    fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace",
    fontSize: 13,
    lineHeight: 19,
  },
});
