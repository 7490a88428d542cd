import { useTranslation } from "react-i18next";
import { useLogExport } from "../../hooks/summary/useLogExport.js";
import { Button, ListRow, ProgressBar, SheetModal } from "../common/index.js";

/** It stays up until the share ends: iOS cannot present over a modal that is closing. */
export const ExportLogModal = ({ sessionId, onClose }) => {
  const { t } = useTranslation("summary");
  const { formats, share, isSharing, progress } = useLogExport(sessionId);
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
      {isSharing && <ProgressBar value={progress} label={t("exportLog")} />}
      {isSharing && <Button variant="plain" label={t("cancel")} onPress={onClose} />}
    </SheetModal>
  );
};
