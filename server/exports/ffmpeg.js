import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { AUDIO_KBPS, MAX_VIDEO_KBPS } from "../../core/api/exportRequest.js";

const run = promisify(execFile);

const PROBE_TIMEOUT_MS = 30_000;
const MAX_INPUT_PIXELS = 8192 * 4608;
const [MAX_LONG_SIDE, MAX_SHORT_SIDE] = [1920, 1080];
const MAX_FPS = 60;
const KEPT_ERROR_CHARACTERS = 2000;
// Each decoding thread holds frames of its own, so large pictures get few threads.
const DECODED_PIXELS = 40e6;
const MOST_THREADS = Math.min(8, availableParallelism() + 1);
const MAX_MEMORY_MB = 1500;

// Our end of its input closes however this process ends, even by SIGKILL, and ffmpeg goes with it.
const SUPERVISED_FFMPEG = `exec 3<&0; (read _ <&3; kill -9 0) >&- 2>&- &
ulimit -d ${MAX_MEMORY_MB * 1000}; exec ffmpeg "$@"`;

// An upload may be a playlist that names other files or addresses. Only containers that hold
// their own media are opened, and only from disk.
const onlyTheFile = (path) => [
  ...["-protocol_whitelist", "file", "-format_whitelist", "mov,matroska,avi,mpegts"],
  ...["-max_pixels", String(MAX_INPUT_PIXELS), "-i", `file:${path}`],
];

/** An error whose message is fit to show to the user. */
export class RenderError extends Error {}

/** Whether this machine has ffprobe, and an ffmpeg with H.264 and subtitles. */
export const canRender = async () => {
  try {
    const [{ stdout }] = await Promise.all([
      run("ffmpeg", ["-version"]),
      run("ffprobe", ["-version"]),
    ]);
    return stdout.includes("--enable-libx264") && stdout.includes("--enable-libass");
  } catch {
    return false;
  }
};

const even = (value) => Math.max(2, 2 * Math.round(value / 2));

/** The size that a clip is rendered at, and whether it has sound. */
export const probeClip = async (path, signal) => {
  const args = ["-v", "error", "-of", "json", "-show_streams", ...onlyTheFile(path)];
  const streams = await run("ffprobe", args, { signal, timeout: PROBE_TIMEOUT_MS }).then(
    ({ stdout }) => JSON.parse(stdout).streams,
    () => [],
  );
  const video = streams.find((stream) => stream.codec_type === "video" && stream.width > 0);
  if (!video) throw new RenderError("The clip is not an MP4, MOV, WebM, MKV, AVI or TS video.");

  const rotation = video.side_data_list?.find((data) => "rotation" in data)?.rotation ?? 0;
  const [pixelWidth, pixelHeight] = (video.sample_aspect_ratio ?? "").split(":").map(Number);
  const stored = [video.width * (pixelWidth / pixelHeight || 1), video.height];
  const [width, height] = Math.abs(rotation) % 180 === 90 ? stored.reverse() : stored;
  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(width, height),
    MAX_SHORT_SIDE / Math.min(width, height),
  );
  return {
    width: even(width * scale),
    height: even(height * scale),
    sourcePixels: video.width * video.height,
    hasSound: streams.some((stream) => stream.codec_type === "audio"),
  };
};

const seconds = (ms) => (ms / 1000).toFixed(3);

/** Joins `parts` ({path, fromMs, durationMs}) and draws `overlayFilter`, if any, over them. */
export const renderArguments = ({ parts, format, overlayFilter, output }) => {
  const { width, height, hasSound, sourcePixels } = format;
  const decoders = Math.min(MOST_THREADS, Math.floor(DECODED_PIXELS / sourcePixels) || 1);
  const scaled = parts.map((_, n) => `[${n}:v:0]scale=${width}:${height},setsar=1[v${n}]`);
  const pieces = parts.map((_, n) => `[v${n}]${hasSound ? `[${n}:a:0]` : ""}`).join("");
  const graph = [
    ...scaled,
    `${pieces}concat=n=${parts.length}:v=1:a=${Number(hasSound)}[joined]${hasSound ? "[sound]" : ""}`,
    `[joined]${["format=yuv420p", overlayFilter].filter(Boolean).join(",")}[picture]`,
  ];
  return [
    ...parts.flatMap(({ path, fromMs, durationMs }) => [
      ...["-threads", String(decoders), "-ss", seconds(fromMs), "-t", seconds(durationMs)],
      ...onlyTheFile(path),
    ]),
    ...["-threads", String(MOST_THREADS), "-filter_complex_threads", String(MOST_THREADS)],
    ...["-filter_complex", graph.join(";"), "-map", "[picture]"],
    ...(hasSound ? ["-map", "[sound]", "-c:a", "aac", "-b:a", `${AUDIO_KBPS}k`] : []),
    ...["-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-fpsmax", String(MAX_FPS)],
    ...["-maxrate", `${MAX_VIDEO_KBPS}k`, "-bufsize", `${MAX_VIDEO_KBPS}k`],
    // A camera's own metadata can hold the place where it was filmed.
    ...["-map_metadata", "-1", "-movflags", "+faststart", output],
  ];
};

/** Gives the frames written. Settles only once ffmpeg has exited, so its files can be removed. */
export const runFfmpeg = async (args, { cwd, signal, onRenderedMs }) => {
  signal?.throwIfAborted();
  const quietly = ["-v", "error", "-nostdin", "-y", "-progress", "pipe:1"];
  const child = spawn("sh", ["-c", SUPERVISED_FFMPEG, "sh", ...quietly, ...args], {
    cwd,
    detached: true,
  });
  const kill = () => child.kill("SIGKILL");
  signal?.addEventListener("abort", kill);

  let errors = "";
  let frames = 0;
  child.stderr.on("data", (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARACTERS)));
  createInterface({ input: child.stdout }).on("line", (line) => {
    const [key, value] = line.split("=");
    if (key === "frame") frames = Number(value);
    if (key === "out_time_us" && value > 0) onRenderedMs?.(value / 1000);
  });

  const [code] = await once(child, "close");
  signal?.removeEventListener("abort", kill);
  signal?.throwIfAborted();
  if (/allocate memory|get_buffer\(\) failed|malloc/.test(errors)) {
    throw new RenderError(
      `This needs over ${MAX_MEMORY_MB} MB to render. Use a smaller picture or fewer clips.`,
    );
  }
  if (code !== 0) throw new Error(`ffmpeg ended with ${code}: ${errors}`);
  return frames;
};
