import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button, ConfirmModal, EmptyState } from "../common/index.js";
import { LIVE_COLORS } from "./liveLook.js";

/** Stop could not write everything. What is missing is still in memory, so this waits. */
export const UnsavedSession = ({ problem, isSaving, onRetry, onLeave }) => {
  const { t } = useTranslation("recording");
  const [isLeaving, setLeaving] = useState(false);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="content-save-alert"
        tone="danger"
        title={t("unsaved.title")}
        message={t(`unsaved.${problem}`)}
      >
        <Button label={t("unsaved.retry")} busy={isSaving} onPress={onRetry} />
        <Button label={t("unsaved.leave")} variant="plain" onPress={() => setLeaving(true)} />
      </EmptyState>
      <ConfirmModal
        destructive
        visible={isLeaving}
        title={t("unsaved.leaveTitle")}
        message={t("unsaved.leaveMessage")}
        confirmLabel={t("unsaved.leaveConfirm")}
        onConfirm={onLeave}
        onCancel={() => setLeaving(false)}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: LIVE_COLORS.page },
  content: { flexGrow: 1, justifyContent: "center", alignSelf: "center", maxWidth: 520 },
});
