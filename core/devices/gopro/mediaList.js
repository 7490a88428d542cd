import { z } from "zod";
import { t } from "../../text/i18n.js";

// G, a quality letter, the chapter, then the recording's number.
const CHAPTER_NAME = /^G[XHML](\d\d)(\d{4})\.(?:MP4|LRV)$/i;
const SPHERICAL_NAME = /^GS(\d\d)(\d{4})\.360$/i;

const readNumbers = (pattern, name) => {
  const match = pattern.exec(name);
  return match && { chapter: Number(match[1]), recording: match[2] };
};

/** `{chapter, recording}` for a file named as a GoPro names its videos, or null. */
export const readChapterName = (name) => readNumbers(CHAPTER_NAME, name);

// The specification says integers, and cameras send strings.
const count = z.coerce.number().int();
const mediaListSchema = z.object({
  media: z.array(
    z.object({
      d: z.string().regex(/^\w+$/),
      fs: z.array(
        z.object({ n: z.string(), cre: count, s: count.optional(), glrv: count.optional() }),
      ),
    }),
  ),
});

/**
 * The camera's videos, newest first, each with its chapters in order. `preview` is a chapter's
 * low-resolution copy. `cameraTime` may be local time written as UTC, so it only helps to choose.
 * One that `isSpherical` holds two unstitched pictures, which no player shows as a video.
 */
export const readRecordings = (mediaList) => {
  const { data } = mediaListSchema.safeParse(mediaList);
  if (!data) throw new Error(t("video:errors.mediaList"));

  const recordings = new Map();
  for (const { d: folder, fs: files } of data.media) {
    for (const { n: name, cre, s: sizeBytes, glrv } of files) {
      const named = readChapterName(name) ?? readNumbers(SPHERICAL_NAME, name);
      if (!named || !sizeBytes) continue;
      const id = `${folder}-${named.recording}`;
      if (!recordings.has(id)) {
        const isSpherical = SPHERICAL_NAME.test(name);
        recordings.set(id, { id, cameraTime: cre * 1000, isSpherical, chapters: [] });
      }
      const previewName = `GL${name.slice(2, 8)}.LRV`;
      recordings.get(id).chapters.push({
        number: named.chapter,
        full: { folder, name, sizeBytes },
        preview: glrv > 0 ? { folder, name: previewName, sizeBytes: glrv } : null,
      });
    }
  }
  for (const { chapters } of recordings.values()) chapters.sort((a, b) => a.number - b.number);
  return [...recordings.values()].sort((a, b) => b.cameraTime - a.cameraTime);
};
