import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLogExport } from "../../hooks/useLogExport.js";
import { Button, ListRow, SheetModal } from "../common/index.js";

export const ShareLogButton = ({ sessionId, style }) => {
  const { t } = useTranslation("analysis");
  const [isOpen, setOpen] = useState(false);
  const { formats, share, isSharing } = useLogExport(sessionId);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        label={t("share.button")}
        icon="file-export-outline"
        variant="secondary"
        style={style}
        onPress={() => setOpen(true)}
      />
      {/* It stays up until the share ends: iOS cannot present over a modal that is closing. */}
      <SheetModal visible={isOpen} title={t("share.button")} onClose={close}>
        {formats.map((format) => (
          <ListRow
            key={format}
            icon="file-document-outline"
            title={format.toUpperCase()}
            subtitle={t(`share.${format}`)}
            disabled={isSharing}
            onPress={() => share(format, { onSuccess: close })}
          />
        ))}
      </SheetModal>
    </>
  );
};
