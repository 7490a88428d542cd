import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useRenderFault } from "../../hooks/shell/useRenderFault.js";
import { Button, EmptyState, Row } from "../common/index.js";

const FaultPage = ({ part, error, resetErrorBoundary, onReport, wayOut }) => {
  const { t } = useTranslation();
  const { page } = usePalette();
  const { isSessionRunning } = useRenderFault(part, error);
  const ticket = { topic: "other", context: t("fault.report", { error: `${part}, ${error}` }) };
  return (
    <ScrollView style={{ backgroundColor: page }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t("fault.title")}
        message={t(isSessionRunning ? "fault.running" : "fault.idle")}
      >
        <Row>
          <Button label={t("fault.reload")} icon="refresh" onPress={() => resetErrorBoundary()} />
          <Button
            label={t("support:reportThis")}
            variant="secondary"
            onPress={() => onReport(ticket, resetErrorBoundary)}
          />
        </Row>
        {wayOut}
      </EmptyState>
    </ScrollView>
  );
};

/**
 * Keeps a fault in drawing its children from reaching anything else. `onReport(ticket, reload)`
 * opens the ticket form, and `wayOut` is a control that must stay within reach.
 */
export const FaultBoundary = ({ children, ...page }) => (
  <ErrorBoundary fallbackRender={(fault) => <FaultPage {...fault} {...page} />}>
    {children}
  </ErrorBoundary>
);

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
