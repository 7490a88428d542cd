import { execFileSync } from "node:child_process";

// The frame's number is drawn in binary as a strip of cells, halfway down the picture.
const BITS = 16;
const STRIP_CENTRE = 0.5;

const ffmpeg = (args) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args]);

const timeOfCells = (brightness, fps) =>
  (brightness.reduce((frame, value, bit) => frame + (value > 128 ? 2 ** bit : 0), 0) * 1000) / fps;

/** Writes an H.264 clip in which every frame shows its own time, in digits and in a strip. */
export const makeTimecodeClip = (
  path,
  { seconds, fps = 10, width = 320, height = 180, sound = false },
) => {
  const picture = [
    `color=black:s=${BITS}x2:r=${fps}:d=${seconds}`,
    "format=gray",
    "geq=lum='255*mod(floor(N/pow(2,X)),2)'",
    `scale=${width}:${Math.round(height / 8)}:flags=neighbor`,
    "setsar=1",
    "format=yuv420p",
    `pad=${width}:${height}:0:(oh-ih)/2:color=0x607080`,
    `drawtext=text='%{pts\\:hms}':fontsize=h/9:fontcolor=white:x=(w-tw)/2:y=h*0.3`,
  ].join(",");
  ffmpeg([
    ...["-f", "lavfi", "-i", picture],
    ...(sound ? ["-f", "lavfi", "-i", `sine=d=${seconds}:r=8000`] : []),
    ...["-c:v", "libx264", "-preset", "ultrafast", "-g", String(fps), path],
  ]);
  return path;
};

/** The time in ms that a Playwright locator's `<video>` is showing, read from its pixels. */
export const shownTimeMs = async (video, fps = 10) => {
  const brightness = await video.evaluate(
    (element, [bits, centre]) => {
      const { videoWidth: width, videoHeight: height } = element;
      if (element.readyState < 2) return null;
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(element, 0, 0);
      return Array.from(
        { length: bits },
        (_, bit) =>
          context.getImageData(((bit + 0.5) * width) / bits, height * centre, 1, 1).data[0],
      );
    },
    [BITS, STRIP_CENTRE],
  );
  return brightness && timeOfCells(brightness, fps);
};

/** One frame of a video file as raw pixels, after `filter`. */
export const framePixels = (path, atMs, filter, pixelFormat = "gray") =>
  ffmpeg([
    ...["-ss", String(atMs / 1000), "-i", path, "-frames:v", "1", "-vf", filter],
    ...["-pix_fmt", pixelFormat, "-f", "rawvideo", "-"],
  ]);

/** The original clip's time in ms that a video file shows at `atMs`. */
export const timeShownInFile = (path, atMs, fps = 10) =>
  timeOfCells([...framePixels(path, atMs, `crop=iw:4,scale=${BITS}:1:flags=area`)], fps);
