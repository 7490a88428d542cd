import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { Overlay } from "./Overlay.js";

/** A question in the middle of the screen. `destructive` makes the confirming button red. */
export const ConfirmModal = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Overlay onClose={onCancel} style={styles.centred}>
      <Card size="hero" style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <AppText variant="section">{title}</AppText>
          {message ? <AppText tone="muted">{message}</AppText> : null}
          {children}
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("cancel")} variant="plain" onPress={onCancel} />
        </ScrollView>
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  centred: { justifyContent: "center", paddingHorizontal: 24 },
  dialog: { width: "100%", maxWidth: 400, maxHeight: "90%", padding: 20, paddingBottom: 8 },
  body: { gap: 12 },
});
