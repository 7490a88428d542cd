import { CLIP } from "../../core/api/backupParts.js";
import { createItemFiles } from "../backup/itemFiles.js";

/** Video. An upload's `details` are `{base, parts}`, the parts being its name and its timing. */
export const createClipFiles = (app) =>
  createItemFiles(app, {
    kind: "clip",
    itemKind: CLIP,
    describe: (_, { details }) => ({
      partsFrom: (old) => details?.parts ?? old,
      about: { title: details?.title },
    }),
  });

export const listClips = async (db, userId) => {
  const clips = await db
    .selectFrom("backupItems")
    .select(["key", "sessionId", "about"])
    .where("ownerId", "=", userId)
    .where("kind", "=", CLIP)
    .where("version", "is not", null)
    .orderBy("firstRevision", "desc")
    .execute();
  return clips.map(({ key, sessionId, about }) => {
    const { sizeBytes, checksum } = JSON.parse(about);
    return { id: key, sessionId, sizeBytes, checksum };
  });
};
