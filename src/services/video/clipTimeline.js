// A clip's `offsetMs` is the session time of its first frame. Clips with one `takeId` are the
// chapters of one recording, and follow each other with no gap.
import { TICK_MS, totalDurationMs } from "../../../core/api/exportRequest.js";
import { lapEndMs } from "../../../core/model/lap.js";

const endOf = (clip) => clip.offsetMs + clip.durationMs;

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

/** What a take has of a stretch of the session: `{startMs, durationMs, parts}`, or null. */
export const footageOf = (take, fromMs, toMs) => {
  const parts = take.clips
    .map((clip) => {
      const startMs = Math.max(fromMs, clip.offsetMs);
      const durationMs = Math.min(toMs, endOf(clip)) - startMs;
      return { clip, fromMs: startMs - clip.offsetMs, durationMs };
    })
    .filter(({ durationMs }) => durationMs >= TICK_MS);
  if (!parts.length) return null;
  const startMs = parts[0].clip.offsetMs + parts[0].fromMs;
  return { startMs, durationMs: totalDurationMs(parts), parts };
};

export const showsLap = ({ offsetMs, durationMs }, lap) =>
  offsetMs < lapEndMs(lap) && offsetMs + durationMs > lap.startMs;
