// The Advanced SubStation (ASS) format, which ffmpeg draws through libass.
const FONT_NAME = "JetBrains Mono";

// Colours are written blue, green, red.
export const COLOURS = {
  white: "FFFFFF",
  grey: "D6D1D1",
  gain: "58D130",
  loss: "6169FF",
  warning: "0A9FFF",
  blue: "FF9C40",
};

const clock = (ms) => {
  const centis = Math.round(ms / 10);
  const minutes = Math.floor(centis / 6000);
  const two = (value) => String(value).padStart(2, "0");
  return `${Math.floor(minutes / 60)}:${two(minutes % 60)}:${two(Math.floor(centis / 100) % 60)}.${two(centis % 100)}`;
};

/** One thing on screen for a time. Higher layers are drawn over lower ones. */
export const cue = (layer, fromMs, toMs, content) =>
  `Dialogue: ${layer},${clock(fromMs)},${clock(toMs)},Gauge,${content}`;

/** Text whose top left is at `x, y`. Give it no text of a user's: braces are commands here. */
export const text = ({ x, y, size, colour = COLOURS.white }, words) =>
  `{\\pos(${x},${y})\\fs${size}\\c&H${colour}&}${words}`;

export const roundedBox = (width, height, r) => {
  // How far from a corner the control points of a quarter circle lie.
  const k = Math.round(r * 0.45);
  return [
    `m ${r} 0 l ${width - r} 0 b ${width - k} 0 ${width} ${k} ${width} ${r}`,
    `l ${width} ${height - r} b ${width} ${height - k} ${width - k} ${height} ${width - r} ${height}`,
    `l ${r} ${height} b ${k} ${height} 0 ${height - k} 0 ${height - r}`,
    `l 0 ${r} b 0 ${k} ${k} 0 ${r} 0`,
  ].join(" ");
};

export const shape = (tags, path) => `{${tags}\\p1}${path}`;

export const subtitleFile = ({ width, height }, cues) =>
  [
    "[Script Info]",
    "ScriptType: v4.00+",
    `PlayResX: ${width}`,
    `PlayResY: ${height}`,
    "ScaledBorderAndShadow: yes",
    "WrapStyle: 2",
    "[V4+ Styles]",
    "Format: Name, Fontname, Fontsize, PrimaryColour, Bold, ScaleX, ScaleY, BorderStyle, Outline, Shadow, Alignment",
    `Style: Gauge,${FONT_NAME},40,&H00FFFFFF,-1,100,100,1,0,0,7`,
    "[Events]",
    "Format: Layer, Start, End, Style, Text",
    ...cues,
    "",
  ].join("\n");
