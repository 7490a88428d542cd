import { useNavigation } from "@react-navigation/native";
import { useObserved } from "../../contexts/useObserved.js";
import { pickFiles } from "../../services/files/fileService";
import { importBatch } from "../../services/logFileService.js";
import { showError } from "../../services/noticeService.js";
import { derive } from "../../utils/observable.js";

const batchPhase = derive(importBatch.state, ({ phase }) => phase);

/**
 * `pickAndImport()` asks for other loggers' files and opens the Import screen, or returns to an
 * import that was left running. `onImported(sessionId)` is called to show a single new session.
 */
export const useLogImport = ({ onImported }) => {
  const navigation = useNavigation();
  const phase = useObserved(batchPhase);
  const pick = async () => {
    if (phase === "empty") {
      const files = await pickFiles();
      if (files.length === 0) return;
      importBatch.pick(files, onImported);
    }
    navigation.navigate("Import");
  };
  return { pickAndImport: () => pick().catch(showError), phase, isImporting: phase === "running" };
};
