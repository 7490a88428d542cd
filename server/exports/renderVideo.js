import { copyFile, mkdir, rm, stat, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { totalDurationMs } from "../../core/api/exportRequest.js";
import { damagedClip, probeClip, renderArguments, runFfmpeg } from "./ffmpeg.js";
import { overlaySubtitles } from "./overlay.js";

const FONT = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf",
);

export const RESULT_NAME = "result.mp4";

/** A player gives a clip the length of its sound, which can outlast the picture by this much. */
const SLACK_MS = 500;

/** Renders into `folder`, and gives the result's size. `onProgress` gets 0 to 1. */
export const renderVideo = async ({ parts: asked, overlay }, { folder, signal, onProgress }) => {
  const parts = [];
  for (const part of asked) parts.push({ ...part, ...(await probeClip(part.path, signal)) });
  const durationMs = totalDurationMs(parts);

  // ffmpeg runs inside the folder, so that no path has to be escaped for its filter syntax.
  await mkdir(join(folder, "fonts"), { recursive: true });
  await copyFile(FONT, join(folder, "fonts", "gauge.ttf"));
  await writeFile(join(folder, "overlay.ass"), overlaySubtitles(overlay, parts[0], durationMs));
  const overlayFilter = "ass=overlay.ass:fontsdir=fonts";

  const frames = await runFfmpeg(renderArguments({ parts, overlayFilter, output: RESULT_NAME }), {
    cwd: folder,
    signal,
    onRenderedMs: (renderedMs) => onProgress?.(Math.min(1, renderedMs / durationMs)),
  });
  // ffmpeg ends without complaint where a file stops short of the length that it claims.
  const result = join(folder, RESULT_NAME);
  const missingMs = durationMs - (frames > 0 ? (await probeClip(result, signal)).pictureMs : 0);
  if (frames === 0 || missingMs > SLACK_MS * parts.length) {
    throw damagedClip(`${(missingMs / 1000).toFixed(1)} s of this`);
  }

  for (const name of ["fonts", "overlay.ass"]) await rm(join(folder, name), { recursive: true });
  return (await stat(result)).size;
};
