import { checkLogSize } from "../../../core/logFormats/readLog.js";
import { deleteFile, readBytes } from "./fileService";

/** The bytes of a picked file. The app's copy of it is deleted, whatever happens. */
export const takePickedBytes = async (file) => {
  try {
    checkLogSize(file.size ?? 0);
    return await readBytes(file);
  } finally {
    await deleteFile(file);
  }
};
