import { useTranslation } from "react-i18next";
import { useLogExport } from "../../hooks/summary/useLogExport.js";
import { ListRow, SheetModal } from "../common/index.js";

/** It stays up until the share ends: iOS cannot present over a modal that is closing. */
export const ExportLogModal = ({ sessionId, onClose }) => {
  const { t } = useTranslation("summary");
  const { formats, share, isSharing } = useLogExport(sessionId);
  return (
    <SheetModal visible title={t("exportLog")} onClose={onClose}>
      {formats.map((format) => (
        <ListRow
          key={format}
          icon="file-document-outline"
          title={format.toUpperCase()}
          subtitle={t(`formats.${format}`)}
          disabled={isSharing}
          onPress={() => share(format, { onSuccess: onClose })}
        />
      ))}
    </SheetModal>
  );
};
