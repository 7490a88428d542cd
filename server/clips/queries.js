import { uploadPath } from "../media/mediaFiles.js";
import { findUpload } from "../media/uploads.js";

/** The path of the user's clip once it has arrived whole, else null. */
export const findClipFile = async ({ db, settings }, { userId, clipId }) => {
  const upload = await findUpload(db, { ownerId: userId, kind: "clip", itemId: clipId });
  return upload?.completedAt ? uploadPath(settings, upload) : null;
};

export const listClips = (db, userId) =>
  db
    .selectFrom("uploads")
    .select(["itemId as id", "sessionId", "sizeBytes", "checksum"])
    .where("ownerId", "=", userId)
    .where("kind", "=", "clip")
    .where("completedAt", "is not", null)
    .orderBy("completedAt", "desc")
    .execute();
