import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { IconSquare } from "./Icon.js";

/** Children, such as a button, say what to do next. */
export const EmptyState = ({ icon, tone, title, message, children }) => (
  <View style={styles.state}>
    {icon && <IconSquare name={icon} tone={tone} size={56} />}
    <AppText variant="strong" centered>
      {title}
    </AppText>
    {message ? (
      <AppText variant="secondary" centered>
        {message}
      </AppText>
    ) : null}
    {children}
  </View>
);

/** The loading and error states of a query. `children` is a function of its data. */
export const QueryView = ({ query, children }) => {
  const { t } = useTranslation();
  const { muted } = usePalette();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError)
    return <ActivityIndicator aria-label={t("loading")} color={muted} style={styles.state} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t("loadFailed")}
      message={query.error.message}
    >
      <Button label={t("retry")} variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ state: { alignItems: "center", gap: 12, padding: 24 } });
