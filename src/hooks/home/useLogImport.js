import { useTranslation } from "react-i18next";
import { pickFile } from "../../services/files/fileService";
import { takePickedBytes } from "../../services/files/pickedLog.js";
import { importLog } from "../../services/logbook/importLog.js";
import { showError, showNotice } from "../../services/noticeService.js";
import { useLogbookMutation } from "../common/useLogbook.js";

const importFile = async (db, file) => importLog(db, await takePickedBytes(file));

/**
 * `pickAndImport()` asks for another logger's file and saves it as a session. It shows any failure
 * itself, and calls `onImported(sessionId)` on success.
 */
export const useLogImport = ({ onImported } = {}) => {
  const { t } = useTranslation("analysis");
  const { mutate, isPending } = useLogbookMutation(importFile, {
    onSuccess: ({ id, lapCount }) => {
      showNotice(t("import.done", { count: lapCount }), lapCount > 0 ? "success" : "info");
      onImported?.(id);
    },
  });
  const pickAndImport = () => pickFile().then((file) => file && mutate(file), showError);
  return { pickAndImport, isImporting: isPending };
};
