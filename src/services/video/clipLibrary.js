// Brings video files into a session, and takes them out again.
import { readChapterName } from "../../../core/devices/gopro/mediaList.js";
import { t } from "../../../core/text/i18n.js";
import { ensureRoom, mediaRef } from "../files/mediaFiles.js";
import { listClips } from "../logbook/clips.js";

// The system's players go by a file's ending. A GoPro's LRV is an MP4.
const extensionOf = (name) => name.match(/\.(mov|webm|mkv|avi|ts)$/i)?.[1].toLowerCase() ?? "mp4";

const chapterOf = (fileName) => readChapterName(fileName).chapter;

/** Where a chapter goes, given the take's other chapters: after the one before it, or before the first. */
const chapterOffsetMs = (siblings, name, durationMs) => {
  const earlier = siblings.filter((clip) => chapterOf(clip.name) < chapterOf(name)).at(-1);
  return earlier ? earlier.offsetMs + earlier.durationMs : siblings[0].offsetMs - durationMs;
};

export const createClipLibrary = ({ db, files, measureClip, newId }) => {
  const takeIdOf = (name) => {
    const named = readChapterName(name);
    // The small copies that a GoPro makes are a take of their own.
    return named ? `${name.slice(0, 2).toUpperCase()}${named.recording}` : newId();
  };

  /**
   * Makes a clip of the stored file `ref`. `placeAt(durationMs)` gives its offset, unless it is a
   * further chapter of a take. A file that cannot be played is removed.
   */
  const addStored = async ({ sessionId, ref, name, source, placeAt }) => {
    const durationMs = Math.round(await measureClip(await files.playableUri(ref)));
    if (!durationMs) {
      await files.deleteFile(ref);
      throw new Error(t("video:errors.notPlayable", { name }));
    }
    const takeId = takeIdOf(name);
    const siblings = (await listClips(db, sessionId)).filter((clip) => clip.takeId === takeId);
    const offsetMs = siblings.length
      ? chapterOffsetMs(siblings, name, durationMs)
      : placeAt(durationMs);
    const clip = {
      id: newId(),
      sessionId,
      takeId,
      source,
      name,
      fileUri: ref,
      sizeBytes: await files.fileSize(ref),
      durationMs,
      offsetMs: Math.round(offsetMs),
    };
    await db.insertInto("clips").values(clip).execute();
    // A chapter that was missing from the middle makes room for itself.
    let endMs = clip.offsetMs + durationMs;
    for (const later of siblings.filter((each) => chapterOf(each.name) > chapterOf(name))) {
      await db.updateTable("clips").set({ offsetMs: endMs }).where("id", "=", later.id).execute();
      endMs += later.durationMs;
    }
    return clip;
  };

  /** Adds a file from the picker, starting with the session until the user lines it up. */
  const addPicked = async (sessionId, picked) => {
    const { name, size } = picked;
    const ref = mediaRef(sessionId, `${newId()}.${extensionOf(name)}`);
    const isChapter = readChapterName(name) !== null;
    try {
      const clips = await listClips(db, sessionId);
      if (clips.some((clip) => clip.name === name && (isChapter || clip.sizeBytes === size))) {
        throw new Error(t("video:errors.alreadyAdded", { name }));
      }
      await ensureRoom(files, size);
      await files.storeFile(picked, ref);
    } catch (error) {
      await Promise.all([files.deleteFile(picked), files.deleteFile(ref)]);
      throw error;
    }
    const source = isChapter ? "actioncam" : "phone";
    return addStored({ sessionId, ref, name, source, placeAt: () => 0 });
  };

  /** Adds what the phone's camera filmed up to session time `endMs`. */
  const addFilmed = async (sessionId, file, endMs) => {
    const ref = await files.storeFile(
      file,
      mediaRef(sessionId, `${newId()}.${extensionOf(file.name)}`),
    );
    const placeAt = (durationMs) => endMs - durationMs;
    return addStored({
      sessionId,
      ref,
      name: t("video:clipNames.phone"),
      source: "phone",
      placeAt,
    });
  };

  /** Removes a take's clips and the exports made from them. Copies in the gallery stay. */
  const removeTake = async (take) => {
    const ids = take.clips.map(({ id }) => id);
    const made = await db
      .selectFrom("exports")
      .select("outputUri")
      .where("clipId", "in", ids)
      .execute();
    const refs = [
      ...take.clips.map(({ fileUri }) => fileUri),
      ...made.map(({ outputUri }) => outputUri),
    ];
    for (const ref of refs.filter(Boolean)) await files.deleteFile(ref);
    await db.deleteFrom("exports").where("clipId", "in", ids).execute();
    await db.deleteFrom("clips").where("id", "in", ids).execute();
  };

  return { addStored, addPicked, addFilmed, removeTake };
};
