import { summariseSession } from "../../../core/api/logSummary.js";
import { packLog, unpackLog } from "../../../core/logFormats/logArchive.js";
import { t } from "../../../core/text/i18n.js";
import { getSession, updateSession } from "../logbook/sessions.js";
import { keepDownloadedLog, localSessionId, readSessionLog } from "./logbookLogs.js";
import { fileDownload, fileUpload } from "./transfers/fileTransfers.js";

export const logUploadId = (sessionId) => `upload:${sessionId}`;
export const logDownloadId = (cloudLog) => `download:${cloudLog.id}`;

/** Uploads sessions and downloads logs, through the transfer queue. */
export const createLogSync = ({ db, account, transfers, storage, clipSync }) => {
  const { files } = storage;
  const download = fileDownload(storage);
  const findJob = (id) => transfers.get().find((job) => job.id === id);

  const endUpload = async ({ sessionId, payload }, uploadState) => {
    await updateSession(db, sessionId, { uploadState });
    await files.deleteFile(payload.ref);
  };

  transfers.define("logUpload", {
    ...fileUpload(storage),
    kind: "log",
    onState: ({ sessionId }, state) =>
      updateSession(db, sessionId, { uploadState: state === "failed" ? "failed" : "uploading" }),
    finish: (job) => endUpload(job, "uploaded"),
    discard: (job) => endUpload(job, job.payload.wasUploaded ? "uploaded" : "local"),
  });

  const isInLogbook = async (cloudLog, userId) => {
    const session = await getSession(db, localSessionId(cloudLog, userId));
    if (!session) return false;
    return session.kind !== "shared" || session.options.checksum === cloudLog.checksum;
  };

  transfers.define("logDownload", {
    ...download,
    kind: "log",
    finish: async (job, ...tools) => {
      const { userId, payload } = job;
      const { cloudLog, ref } = payload;
      await download.finish(job, ...tools);
      const log = unpackLog(await files.readBytes(ref));
      if (!(await isInLogbook(cloudLog, userId))) {
        await keepDownloadedLog(db, { cloudLog, userId, log });
      }
      if (cloudLog.ownerId === userId) await clipSync.restoreClips(cloudLog.sessionId, log.clips);
      await files.deleteFile(ref);
    },
  });

  const queueUpload = async (sessionId) => {
    const userId = account.required().user.id;
    const id = logUploadId(sessionId);
    const pending = findJob(id);
    if (pending?.userId === userId) return transfers.resume(id);
    if (pending) await transfers.cancel(id);

    const session = await getSession(db, sessionId);
    if (session?.state !== "saved") throw new Error(t("cloud:errors.notSaved"));
    const log = await readSessionLog(db, session);
    // The queue sends a copy, since laps may be edited while it is under way.
    const bytes = packLog(log);
    const ref = `upload-${sessionId}.zip`;
    await files.deleteFile(ref);
    await files.appendBytes(ref, bytes);
    await transfers.add({
      id,
      type: "logUpload",
      title: session.track?.name ?? null,
      totalBytes: bytes.length,
      userId,
      sessionId,
      payload: {
        ref,
        wasUploaded: session.uploadState === "uploaded",
        beginPath: "/sessions",
        beginBody: { id: sessionId, summary: summariseSession(session) },
        chunkPath: `/sessions/${sessionId}/log`,
      },
    });
    for (const clip of log.clips) await clipSync.uploadClip(clip.id);
  };

  let lastUpload = Promise.resolve();

  return {
    /** Queues a session's log and its video. Calls take turns, so a double tap packs it once. */
    uploadSession: (sessionId) => {
      const next = () => queueUpload(sessionId);
      lastUpload = lastUpload.then(next, next);
      return lastUpload;
    },

    /** Resolves to the id of the log's session once that is in the logbook. */
    fetchLog: async (cloudLog) => {
      const userId = account.required().user.id;
      if (!(await isInLogbook(cloudLog, userId))) {
        const id = logDownloadId(cloudLog);
        const { checksum } = cloudLog;
        const pending = findJob(id);
        if (pending && (pending.payload.checksum !== checksum || pending.userId !== userId)) {
          await transfers.cancel(id);
        }
        await transfers.add({
          id,
          type: "logDownload",
          title: cloudLog.summary.trackName,
          totalBytes: cloudLog.sizeBytes,
          userId,
          payload: {
            ref: `download-${cloudLog.id}.zip`,
            path: `/shared/${cloudLog.id}/log`,
            checksum,
            cloudLog,
          },
        });
        await transfers.whenDone(id);
      }
      return localSessionId(cloudLog, userId);
    },
  };
};
