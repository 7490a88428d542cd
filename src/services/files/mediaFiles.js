import { t } from "../../../core/text/i18n.js";

// Every video file is named after its session, so that unfinished ones can be found too.
const PREFIX = "video-";

export const MIN_FREE_BYTES = 500e6;

const sessionFilePrefix = (sessionId) => `${PREFIX}${sessionId}-`;

export const mediaRef = (sessionId, name) => `${sessionFilePrefix(sessionId)}${name}`;

/** Video never takes the last of the storage, which the lap log needs. */
export const ensureRoom = async (files, neededBytes = 0, reserveBytes = MIN_FREE_BYTES) => {
  const freeBytes = await files.freeBytes();
  if (freeBytes - neededBytes >= reserveBytes) return;
  const megabytes = (bytes) => `${Math.round(bytes / 1e6)} MB`;
  throw new Error(
    t("video:errors.noRoom", {
      freeBytes: megabytes(freeBytes),
      neededBytes: megabytes(reserveBytes + neededBytes),
    }),
  );
};

export const deleteSessionFiles = async (files, sessionId) => {
  const refs = await files.listFiles();
  for (const ref of refs)
    if (ref.startsWith(sessionFilePrefix(sessionId))) await files.deleteFile(ref);
};

/** Removes the files of sessions that no longer exist. */
export const deleteOrphanedFiles = async (db, files) => {
  const refs = (await files.listFiles()).filter((ref) => ref.startsWith(PREFIX));
  if (!refs.length) return;
  const sessions = await db.selectFrom("sessions").select("id").execute();
  const prefixes = sessions.map(({ id }) => sessionFilePrefix(id));
  for (const ref of refs) {
    if (!prefixes.some((prefix) => ref.startsWith(prefix))) await files.deleteFile(ref);
  }
};
