import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { pickFiles } from "../../services/files/fileService";
import { importBatch } from "../../services/logFileService.js";
import { showError } from "../../services/noticeService.js";

const isRunning = () => importBatch.state.get().phase === "running";

/**
 * `pickAndImport()` asks for other loggers' files and opens the Import screen, or returns to it
 * while an import runs. `onImported(sessionId)` is called to show one of the new sessions.
 */
export const useLogImport = ({ onImported }) => {
  const navigation = useNavigation();
  const isImporting = useSyncExternalStore(importBatch.state.subscribe, isRunning);
  const pick = async () => {
    if (!isRunning()) {
      const files = await pickFiles();
      if (files.length === 0) return;
      importBatch.pick(files, onImported);
    }
    navigation.navigate("Import");
  };
  return { pickAndImport: () => pick().catch(showError), isImporting };
};
