import { t } from "../../../core/text/i18n.js";
import { ensureRoom, MIN_FREE_BYTES } from "../files/mediaFiles.js";
import { followSessionClock } from "./sessionClock.js";

// Android's camera module reads the size limit as a 32-bit number.
const MAX_CLIP_BYTES = 2 ** 31 - 1;
/** A recording that ends sooner than this by itself is a fault, and is not tried again. */
const SHORTEST_HEALTHY_MS = 10_000;

/**
 * Films `session` with a phone camera until `stop()`. When a clip reaches its size limit the next
 * one begins. `finished` rejects with the reason if filming ends early; clips so far are kept.
 */
export const filmSession = ({ session, camera, library, files, sessionEvents }) => {
  const clock = followSessionClock(sessionEvents, session);
  let stoppedAt = null;

  const filmOneClip = async () => {
    await ensureRoom(files);
    const maxBytes = Math.min(MAX_CLIP_BYTES, (await files.freeBytes()) - MIN_FREE_BYTES);
    if (stoppedAt !== null) return;
    const startedAt = performance.now();
    const file = await camera.record(maxBytes);
    // A camera is slow to start and quick to stop, so the end places the clip better.
    const endMs = stoppedAt ?? clock.now();
    const failed = stoppedAt === null && performance.now() - startedAt < SHORTEST_HEALTHY_MS;
    await library.addFilmed(session.id, file, endMs);
    if (failed) throw new Error(t("video:errors.cameraStopped"));
  };

  const film = async () => {
    try {
      while (stoppedAt === null) await filmOneClip();
    } finally {
      clock.close();
    }
  };

  return {
    finished: film(),
    stop: () => {
      if (stoppedAt !== null) return;
      stoppedAt = clock.now();
      camera.stop();
    },
  };
};
