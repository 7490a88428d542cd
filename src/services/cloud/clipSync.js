import { t } from "../../../core/text/i18n.js";
import { mediaRef } from "../files/mediaFiles.js";
import { fileDownload, fileUpload } from "./transfers/fileTransfers.js";

const clipPath = (clipId) => `/clips/${clipId}`;

/** Archives a session's video and brings it back, through the transfer queue. */
export const createClipSync = ({ db, api, account, transfers, storage }) => {
  const download = fileDownload(storage);

  transfers.define("clipUpload", {
    ...fileUpload(storage),
    kind: "video",
    finish: ({ payload }) =>
      db
        .updateTable("clips")
        .set({ cloudUrl: clipPath(payload.clipId) })
        .where("id", "=", payload.clipId)
        .execute(),
    // Not awaited: out of reach, the server drops the part by itself in time.
    discard: ({ payload }) => {
      const leftAPart = payload.checksum && !payload.wasArchived;
      if (leftAPart) api.request("DELETE", clipPath(payload.clipId)).catch(() => {});
    },
  });

  transfers.define("clipDownload", {
    ...download,
    kind: "video",
    finish: async (job, ...tools) => {
      await download.finish(job, ...tools);
      await db
        .insertInto("clips")
        .values(job.payload.clip)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  });

  const archivedClips = () => api.request("GET", "/clips");

  // The clip may have been deleted from another phone, or uploaded by another account.
  const isArchived = async (clip) =>
    clip.cloudUrl !== null &&
    (await archivedClips().catch(() => [])).some(({ id }) => id === clip.id);

  return {
    /** Resolves to the transfer's id. A clip that the server holds is not queued. */
    uploadClip: async (clipId, { approved } = {}) => {
      const { user } = account.required();
      const clip = await db
        .selectFrom("clips")
        .selectAll()
        .where("id", "=", clipId)
        .executeTakeFirst();
      if (!clip) throw new Error(t("cloud:errors.videoGone"));
      const id = `clip:${clipId}`;
      if (await isArchived(clip)) return id;
      const { sessionId, fileUri: ref } = clip;
      const path = clipPath(clipId);
      return transfers.add({
        id,
        type: "clipUpload",
        title: clip.name,
        totalBytes: clip.sizeBytes,
        userId: user.id,
        sessionId,
        approved,
        payload: {
          clipId,
          wasArchived: clip.cloudUrl !== null,
          ref,
          beginPath: path,
          beginBody: { sessionId },
          chunkPath: path,
        },
      });
    },

    /** Queues those of a restored log's `clips` that the server holds. */
    restoreClips: async (sessionId, clips) => {
      if (clips.length === 0) return;
      const archived = await archivedClips();
      for (const { extension, ...described } of clips) {
        const { sizeBytes, checksum } = archived.find(({ id }) => id === described.id) ?? {};
        if (!checksum) continue;
        const ref = mediaRef(sessionId, `${described.id}.${extension}`);
        const path = clipPath(described.id);
        const clip = { ...described, sessionId, sizeBytes, fileUri: ref, cloudUrl: path };
        await transfers.add({
          id: `clip:${clip.id}`,
          type: "clipDownload",
          title: clip.name,
          totalBytes: sizeBytes,
          userId: account.required().user.id,
          sessionId,
          payload: { ref, path, checksum, clip },
        });
      }
    },
  };
};
