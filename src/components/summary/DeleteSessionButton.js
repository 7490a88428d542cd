import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSessionDeletion } from "../../hooks/useSessionSummary.js";
import { ConfirmModal, IconButton } from "../common/index.js";

export const DeleteSessionButton = ({ sessionId, onDeleted }) => {
  const { t } = useTranslation("summary");
  const [isAsking, setAsking] = useState(false);
  const deletion = useSessionDeletion(sessionId, () => {
    setAsking(false);
    onDeleted();
  });
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={t("deleteSession")}
        onPress={() => setAsking(true)}
      />
      <ConfirmModal
        visible={isAsking}
        destructive
        title={t("deleteTitle")}
        message={t("deleteWhy")}
        confirmLabel={t("delete")}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};
