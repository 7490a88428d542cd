import * as files from "../files/fileService";
import { deleteSessionFiles } from "./mediaFiles.js";

/** Removes a session's clips and exports, and their files. Call it before deleting the session. */
export const deleteSessionMedia = async (db, sessionId) => {
  await deleteSessionFiles(files, sessionId);
  await db.deleteFrom("clips").where("sessionId", "=", sessionId).execute();
};
