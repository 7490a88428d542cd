import { newId } from "../utils/ids.js";
import { appendBytes, deleteFile, listFiles, shareFile } from "./files/fileService";
import { openPickedFile } from "./files/pickedLog.js";
import { db } from "./logbook/database.js";
import { exportLog } from "./logbook/exportLog.js";
import { createImportBatch } from "./logbook/importBatch.js";
import { deleteUnfinishedImports, importLog } from "./logbook/importLog.js";
import { catalogueReady } from "./tracks/trackService.js";

const EXPORT_PREFIX = "log-export-";

export const importBatch = createImportBatch({
  importFile: async (picked, choices) => {
    await catalogueReady();
    return importLog(db, await openPickedFile(picked), choices);
  },
  releaseFile: deleteFile,
});

/** Writes a session to a file, and offers it to other apps. */
export const shareLog = async (sessionId, format, { signal, onProgress }) => {
  const ref = `${EXPORT_PREFIX}${newId()}`;
  try {
    const append = (bytes) => appendBytes(ref, bytes);
    const file = await exportLog(db, sessionId, format, { append, signal, onProgress });
    await shareFile({ ...file, ref, isTemporary: true });
  } catch (error) {
    await deleteFile(ref);
    if (error.code !== "cancelled") throw error;
  }
};

/** Removes what an import or an export had written when the app was killed. */
export const clearUnfinishedLogFiles = async () => {
  await deleteUnfinishedImports(db);
  for (const ref of await listFiles()) if (ref.startsWith(EXPORT_PREFIX)) await deleteFile(ref);
};
