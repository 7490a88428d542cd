import { copyFile, mkdir, rm, stat, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { totalDurationMs } from "../../core/api/exportRequest.js";
import { probeClip, renderArguments, RenderError, runFfmpeg } from "./ffmpeg.js";
import { overlaySubtitles } from "./overlay.js";

const FONT = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf",
);

export const RESULT_NAME = "result.mp4";

/** Renders into `folder`, and gives the result's size. `onProgress` gets 0 to 1. */
export const renderVideo = async ({ parts, overlay }, { folder, signal, onProgress }) => {
  const formats = [];
  for (const { path } of parts) formats.push(await probeClip(path, signal));
  const format = {
    ...formats[0],
    hasSound: formats.every(({ hasSound }) => hasSound),
    sourcePixels: formats.reduce((sum, { sourcePixels }) => sum + sourcePixels, 0),
  };
  const durationMs = totalDurationMs(parts);

  // ffmpeg runs inside the folder, so that no path has to be escaped for its filter syntax.
  await mkdir(join(folder, "fonts"), { recursive: true });
  await copyFile(FONT, join(folder, "fonts", "gauge.ttf"));
  await writeFile(join(folder, "overlay.ass"), overlaySubtitles(overlay, format, durationMs));
  const overlayFilter = "ass=overlay.ass:fontsdir=fonts";

  const frames = await runFfmpeg(
    renderArguments({ parts, format, overlayFilter, output: RESULT_NAME }),
    {
      cwd: folder,
      signal,
      onRenderedMs: (renderedMs) => onProgress?.(Math.min(1, renderedMs / durationMs)),
    },
  );
  if (frames === 0) throw new RenderError("The clip has no picture at that time.");

  for (const name of ["fonts", "overlay.ass"]) await rm(join(folder, name), { recursive: true });
  return (await stat(join(folder, RESULT_NAME))).size;
};
