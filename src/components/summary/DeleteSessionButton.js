import { useTranslation } from "react-i18next";
import { useSessionDeletion } from "../../hooks/summary/useSessionSummary.js";
import { Confirmed, IconButton } from "../common/index.js";

export const DeleteSessionButton = ({ sessionId, onDeleted }) => {
  const { t } = useTranslation("summary");
  return (
    <Confirmed
      mutation={useSessionDeletion(sessionId, onDeleted)}
      title={t("deleteTitle")}
      message={t("deleteWhy")}
      confirmLabel={t("delete")}
    >
      {(ask) => (
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t("deleteSession")}
          onPress={ask}
        />
      )}
    </Confirmed>
  );
};
