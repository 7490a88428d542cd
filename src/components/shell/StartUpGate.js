import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useStartUp } from "../../hooks/shell/useStartUp.js";
import { AppText, EmptyState } from "../common/index.js";

/** Shows its children once the app's data is open, or why it would not open. */
export const StartUpGate = ({ children }) => {
  const { t } = useTranslation();
  const { page } = usePalette();
  const { isSuccess, error } = useStartUp();
  if (isSuccess) return children;
  return (
    <View style={[styles.page, { backgroundColor: page }]}>
      {error && (
        <EmptyState
          icon="database-alert"
          tone="danger"
          title={t("startFailed")}
          message={t("startFailedAdvice")}
        >
          <AppText variant="secondary" tone="danger" centered>
            {error.message}
          </AppText>
        </EmptyState>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: "center" } });
