// Copies a recording from an action camera into a session.
import { t } from "../../../core/text/i18n.js";
import { ensureRoom, mediaRef } from "../files/mediaFiles.js";
import { listCameraStarts, listClips } from "../logbook/clips.js";

const TIME_ZONE_STEP_MS = 15 * 60_000;

/**
 * Of the moments at which the app started this camera, the one that suits the recording. The
 * camera's clock may be in any time zone, so whole quarters of an hour are set aside.
 */
export const startOffsetMs = (starts, session, recording) => {
  const misfitMs = ({ offsetMs }) => {
    const apartMs = recording.cameraTime - (session.startedAt + offsetMs);
    return Math.abs(apartMs - TIME_ZONE_STEP_MS * Math.round(apartMs / TIME_ZONE_STEP_MS));
  };
  return [...starts].sort((a, b) => misfitMs(a) - misfitMs(b))[0]?.offsetMs ?? 0;
};

/**
 * `quality` is "full" or "preview". Run again after a failure, it carries on from the last byte
 * stored. `onProgress` gets 0 to 1.
 */
export const importRecording = async (
  { db, files, library, media },
  { session, deviceId, recording, quality, signal, onProgress },
) => {
  const known = new Set((await listClips(db, session.id)).map(({ name }) => name));
  const wanted = [];
  for (const file of recording.chapters
    .map((chapter) => chapter[quality])
    .filter(({ name }) => !known.has(name))) {
    // With the size in the name, a different file of the same name is never resumed into.
    const ref = mediaRef(session.id, `${file.name}-${file.sizeBytes}.mp4`);
    wanted.push({ file, ref, fromByte: (await files.fileSize(ref)) ?? 0 });
  }
  if (!wanted.length) throw new Error(t("video:errors.alreadyCopied"));

  const totalBytes = wanted.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  let storedBytes = wanted.reduce((sum, { fromByte }) => sum + fromByte, 0);
  await ensureRoom(files, totalBytes - storedBytes);
  const offsetMs = startOffsetMs(
    await listCameraStarts(db, session.id, deviceId),
    session,
    recording,
  );

  for (const { file, ref, fromByte } of wanted) {
    const otherBytes = storedBytes - fromByte;
    storedBytes = otherBytes + file.sizeBytes;
    try {
      await media.download(file, {
        fromByte,
        signal,
        append: (bytes) => files.appendBytes(ref, bytes),
        replace: (whole) => files.storeFile(whole, ref),
        onProgress: (haveBytes) => onProgress((otherBytes + haveBytes) / totalBytes),
      });
    } catch (error) {
      if (!signal?.aborted) throw error;
      await files.deleteFile(ref);
      return;
    }
    const { name } = file;
    await library.addStored({
      sessionId: session.id,
      ref,
      name,
      source: "actioncam",
      placeAt: () => offsetMs,
    });
  }
};
