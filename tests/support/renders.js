import { execFileSync, spawnSync } from "node:child_process";

/** A small file that takes minutes to render: half an hour of blank 1080p. */
export const makeLongClip = (path) => {
  const piece = `${path}.piece.mp4`;
  const ffmpeg = (...args) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args]);
  ffmpeg("-f", "lavfi", "-i", "color=s=1920x1080:r=10:d=20", "-preset", "superfast", piece);
  ffmpeg("-stream_loop", "89", "-i", piece, "-c", "copy", path);
  return path;
};

/** The process ids of the renders that a test's server is running. */
export const ffmpegsOf = (server) =>
  spawnSync("pgrep", ["-P", String(server.pid()), "-f", "result.mp4"], { encoding: "utf8" })
    .stdout.split("\n")
    .filter(Boolean);
