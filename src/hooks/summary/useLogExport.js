import { shareFile } from "../../services/files/fileService";
import { EXPORT_FORMATS, exportLog } from "../../services/logbook/exportLog.js";
import { useLogbookMutation } from "../common/useLogbook.js";

export const useLogExport = (sessionId) => {
  const { mutate, isPending } = useLogbookMutation(async (db, format) =>
    shareFile(await exportLog(db, sessionId, format)),
  );
  return { formats: EXPORT_FORMATS, share: mutate, isSharing: isPending };
};
