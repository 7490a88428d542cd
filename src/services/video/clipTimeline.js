// A clip's `offsetMs` is the session time of its first frame. Clips with one `takeId` are the
// chapters of one recording, and follow each other with no gap.
import { lapEndMs } from "../../../core/model/lap.js";

export const endOf = (clip) => clip.offsetMs + clip.durationMs;

/** The clip that shows session time `tMs`. Where two do, the one already on screen stays. */
export const clipAt = (clips, tMs, shownClipId) => {
  const covering = clips.filter((clip) => clip.offsetMs <= tMs && tMs < endOf(clip));
  return covering.find(({ id }) => id === shownClipId) ?? covering[0] ?? null;
};

export const takesOf = (clips) => {
  const takes = new Map();
  for (const clip of [...clips].sort((a, b) => a.offsetMs - b.offsetMs)) {
    takes.set(clip.takeId, [...(takes.get(clip.takeId) ?? []), clip]);
  }
  return [...takes].map(([id, chapters]) => ({
    id,
    name: chapters[0].name,
    clips: chapters,
    offsetMs: chapters[0].offsetMs,
    durationMs: endOf(chapters.at(-1)) - chapters[0].offsetMs,
    sizeBytes: chapters.reduce((sum, clip) => sum + clip.sizeBytes, 0),
  }));
};

export const showsLap = ({ offsetMs, durationMs }, lap) =>
  offsetMs < lapEndMs(lap) && offsetMs + durationMs > lap.startMs;
