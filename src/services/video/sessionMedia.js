import { transfers } from "../cloud/transferService.js";
import * as files from "../files/fileService";
import { deleteSessionFiles } from "../files/mediaFiles.js";
import { deleteSession } from "../logbook/sessions.js";
import { clipLibrary, exporter } from "./videoService.js";

/** Deletes a session with its clips and exports, and their files. */
export const deleteSessionWithMedia = async (db, sessionId) => {
  await exporter.cancel(sessionId);
  await transfers.cancelWhere((job) => job.sessionId === sessionId && job.direction !== "remove");
  await deleteSessionFiles(files, sessionId);
  await deleteSession(db, sessionId);
};

/** Removes one recording, after ending any export or upload that may be reading it. */
export const deleteTake = async (take) => {
  await exporter.cancel(take.clips[0].sessionId);
  await transfers.cancelWhere(({ payload }) => take.clips.some(({ id }) => id === payload.key));
  await clipLibrary.removeTake(take);
};
