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

/** PQ and HLG. A phone's Dolby Vision is HLG underneath. */
const HDR_TRANSFERS = ["smpte2084", "arib-std-b67"];
// ITU-R BT.2408 puts white paper at 203 nits, on a display that peaks at 1,000.
const [WHITE_NITS, PEAK_NITS] = [203, 1000];
/** Light up to this share of white is kept as it is, and the highlights are rolled off above it. */
const KNEE = 0.5;

const EXPLAINED_FAILURES = [
  [
    /allocate memory|get_buffer\(\) failed|malloc/,
    `This needs over ${MAX_MEMORY_MB} MB to render. Use a smaller picture or fewer clips.`,
  ],
  [/No such filter: 'zscale'/, "This clip is HDR, and the server's ffmpeg lacks libzimg for it."],
];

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

export const damagedClip = (stretch = "this") =>
  new RenderError(
    `The clip has no picture for ${stretch}. Its file is cut off or damaged: remove it and add it again, or choose other laps.`,
  );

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

/** The size that a clip is rendered at, and what else decides how it is rendered. */
export const probeClip = async (path, signal) => {
  const args = ["-v", "error", "-of", "json", "-show_streams", ...onlyTheFile(path)];
  const streams = await run("ffprobe", args, { signal, timeout: PROBE_TIMEOUT_MS }).then(
    ({ stdout }) => JSON.parse(stdout).streams,
    () => [],
  );
  const video = streams.find((stream) => stream.codec_type === "video" && stream.width > 0);
  if (!video) {
    throw new RenderError("The clip is cut off, or not an MP4, MOV, WebM, MKV, AVI or TS video.");
  }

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
    hdrTransfer: HDR_TRANSFERS.find((transfer) => transfer === video.color_transfer),
    pictureMs: 1000 * video.duration,
  };
};

const seconds = (ms) => (ms / 1000).toFixed(3);

const toneMapping = (transfer) => [
  `setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc`,
  `zscale=t=linear:p=bt709:npl=${WHITE_NITS}`,
  "format=gbrpf32le",
  `tonemap=mobius:param=${KNEE}:desat=0:peak=${PEAK_NITS / WHITE_NITS}`,
  "zscale=t=bt709:m=bt709:r=tv",
  "format=yuv420p",
  "sidedata=delete",
];

/** A part of another shape than the `frame` gets black bars. */
const fittingFilters = ({ width, height, hdrTransfer }, frame) => {
  const scale = Math.min(frame.width / width, frame.height / height);
  return [
    `scale=${even(width * scale)}:${even(height * scale)}`,
    ...(hdrTransfer ? toneMapping(hdrTransfer) : []),
    `pad=${frame.width}:${frame.height}:-1:-1`,
    "setsar=1",
  ];
};

/**
 * Joins `parts` at the first one's size, and draws `overlayFilter`, if any, over them. A part is
 * `{path, fromMs, durationMs}` with what `probeClip` found.
 */
export const renderArguments = ({ parts, overlayFilter, output }) => {
  const hasSound = parts.every((part) => part.hasSound);
  const sourcePixels = parts.reduce((sum, part) => sum + part.sourcePixels, 0);
  const decoders = Math.min(MOST_THREADS, Math.floor(DECODED_PIXELS / sourcePixels) || 1);
  const scaled = parts.map(
    (part, n) => `[${n}:v:0]${fittingFilters(part, parts[0]).join(",")}[v${n}]`,
  );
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
  for (const [sign, message] of EXPLAINED_FAILURES) {
    if (sign.test(errors)) throw new RenderError(message);
  }
  if (code !== 0 && /Invalid data found|partial file/.test(errors)) throw damagedClip();
  if (code !== 0) throw new Error(`ffmpeg ended with ${code}: ${errors}`);
  return frames;
};
